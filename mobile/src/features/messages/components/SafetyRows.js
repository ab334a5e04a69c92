import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SettingsRow from '../../../components/SettingsRow';
import { useFormat } from '../../../i18n/useFormat';
import { useBlockActions } from '../useBlockActions';

/** Block and Report, for an account holder. `onSelect` runs before either action. */
const SafetyRows = ({ player, onSelect }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const navigation = useNavigation();
  const { blockPlayer } = useBlockActions();
  if (player.hasAccount === false) return null;

  const confirmBlock = () => {
    onSelect?.();
    return blockPlayer(player);
  };

  const openReport = () => {
    onSelect?.();
    navigation.navigate('Report', {
      userId: player.id,
      displayName: formatName(player.displayName),
    });
  };

  return (
    <>
      {!player.blocked && (
        <SettingsRow
          icon="cancel"
          destructive
          title={t('messages.block.label')}
          onPress={confirmBlock}
        />
      )}
      <SettingsRow
        icon="flag-outline"
        destructive
        title={t('messages.report.title')}
        onPress={openReport}
      />
    </>
  );
};

export default SafetyRows;
