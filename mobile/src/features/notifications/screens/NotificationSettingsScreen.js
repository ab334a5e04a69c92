import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SettingsForm from '../components/SettingsForm';
import { useNotificationSettings } from '../queries';

const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <Screen offlineMessage={t('notifications.settings.offline')}>
      <Header title={t('notifications.settings.title')} />
      <ScrollBody>
        <QueryState query={query}>{(settings) => <SettingsForm settings={settings} />}</QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default NotificationSettingsScreen;
