export const LEAD_MINUTE_OPTIONS = [15, 30, 60, 120, 180, 1440];
export const MAIL_DELAY_MINUTES = 10;

/** Returns `settings` after `changes`. `unpaidReminder` and `unpaidDay` are one switch. */
export const applySettingsChanges = (settings, changes) => {
  const isEnabledByDay = changes.unpaidDay && changes.unpaidDay !== 'off';
  const unpaidReminder = changes.unpaidReminder ?? isEnabledByDay ?? settings.unpaidReminder;
  const unpaidDay = unpaidReminder ? 'weekly_mon' : 'off';
  return { ...settings, ...changes, unpaidReminder, unpaidDay };
};
