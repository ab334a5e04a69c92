import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ScrollBody from '../../../components/ScrollBody';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';

/** Links to the `teams` that need another admin before the account can be deleted. */
const HandOverSheet = ({ teams, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTeam = (teamId) => {
    onClose();
    navigation.navigate('Team', { teamId });
  };
  return (
    <Sheet title={t('account.handOver.title')} onClose={onClose}>
      <ScrollBody>
        <AppText>{t('account.handOver.message')}</AppText>
        <Column>
          {teams.map(({ id, name }) => (
            <SettingsRow key={id} icon="account-group" title={name} onPress={() => openTeam(id)} />
          ))}
        </Column>
      </ScrollBody>
    </Sheet>
  );
};

export default HandOverSheet;
