import { useGatewayRegistration } from '../permission';
import { useNotificationSettings } from '../queries';
import { useMessageBanners } from './useMessageBanners';
import { useNoticeBanners } from './useNoticeBanners';
import { useNotificationTaps } from './useNotificationTaps';
import { useReminderSchedule } from './useReminderSchedule';

const PermittedDelivery = ({ settings }) => {
  useNoticeBanners(settings.pushEnabled);
  useMessageBanners(settings.pushEnabled);
  useReminderSchedule(settings);
  return null;
};

/** Connects the account to the PushGateway. Mount it after the stack, which a tap navigates. */
const NotificationDelivery = () => {
  const { data: settings } = useNotificationSettings();
  const { isGatewayReady } = useGatewayRegistration();
  useNotificationTaps();
  return isGatewayReady && settings ? <PermittedDelivery settings={settings} /> : null;
};

export default NotificationDelivery;
