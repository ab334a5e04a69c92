import { useTranslation } from 'react-i18next';
import { usePermission } from './permission';
import { useNotificationSettings } from './queries';

const MINUTES_BY_UNIT = { days: 1440, hours: 60, minutes: 1 };

export const formatLeadTime = (t, leadMinutes) => {
  const [unit, unitMinutes] = Object.entries(MINUTES_BY_UNIT).find(
    ([, minutes]) => leadMinutes % minutes === 0,
  );
  return t(`notifications.lead.${unit}`, { count: leadMinutes / unitMinutes });
};

/** Describes the current settings in one line. Returns undefined until they have loaded. */
export const useSettingsSummary = () => {
  const { t } = useTranslation();
  const { data: settings } = useNotificationSettings();
  const permission = usePermission();
  if (!settings) return undefined;
  if (!settings.pushEnabled) return t('notifications.summary.off');
  if (permission === 'denied') return t('notifications.summary.denied');
  return t('notifications.summary.on', { leadTime: formatLeadTime(t, settings.eventLeadMinutes) });
};
