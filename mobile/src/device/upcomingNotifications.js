// Android holds 50 pending triggers and iOS 64.
const MAX_TRIGGER_COUNT = 45;

/** Returns the nearest future `notifications` that the system can hold, earliest first. */
export const selectUpcomingNotifications = (notifications) =>
  notifications
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_TRIGGER_COUNT);
