import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ScrollBody from '../../../components/ScrollBody';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';

/** Lists the `teams` that need another admin before the account can be deleted. */
const HandOverSheet = ({ teams, onSelect, onClose }) => {
  const { t } = useTranslation();
  const selectTeam = (teamId) => {
    onClose();
    onSelect(teamId);
  };
  return (
    <Sheet title={t('account.handOver.title')} onClose={onClose}>
      <ScrollBody>
        <AppText>{t('account.handOver.message')}</AppText>
        <Column>
          {teams.map(({ id, name }) => (
            <SettingsRow
              key={id}
              icon="account-group"
              title={name}
              onPress={() => selectTeam(id)}
            />
          ))}
        </Column>
      </ScrollBody>
    </Sheet>
  );
};

export default HandOverSheet;
