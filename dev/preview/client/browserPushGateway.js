import { createTapQueue } from '../../../mobile/src/device/tapQueue';
import { selectUpcomingNotifications } from '../../../mobile/src/device/upcomingNotifications';
import { showSystemBanner } from './systemBanner';

// setTimeout fires immediately when its delay exceeds a 32-bit integer, about 25 days.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** A PushGateway of on-page banners. Scheduled notifications fire only while the page is open. */
export const createBrowserPushGateway = (permission) => {
  const taps = createTapQueue();
  const bannersById = new Map();
  let timerIds = [];

  const showNotification = async ({ id, title, body, payload }) => {
    if (permission !== 'granted') return;
    bannersById.get(id)?.remove();
    const banner = showSystemBanner(`${title}\n${body}`, () => taps.emit(payload));
    bannersById.set(id, banner);
  };

  const scheduleNotifications = async (notifications) => {
    timerIds.forEach((timerId) => clearTimeout(timerId));
    timerIds = selectUpcomingNotifications(notifications)
      .filter(({ at }) => at - Date.now() <= MAX_TIMEOUT_MS)
      .map((notification) =>
        setTimeout(showNotification, notification.at - Date.now(), notification),
      );
  };

  return {
    register: async () => permission,
    getPermission: async () => permission,
    openSystemSettings: async () => {
      showSystemBanner('A phone opens its notification settings here.');
    },
    onToken: () => () => {},
    onOpen: taps.subscribe,
    showNotification,
    scheduleNotifications,
    clearNotifications: async () => {
      taps.clear();
      bannersById.forEach((banner) => banner.remove());
      bannersById.clear();
      await scheduleNotifications([]);
    },
  };
};
