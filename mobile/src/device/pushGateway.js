import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createTapQueue } from './tapQueue';
import { selectUpcomingNotifications } from './upcomingNotifications';

const CHANNEL_ID = 'default';
const REGISTERED_KEY = 'notifications:registered';
const LAUNCH_DELIVERY_KEY = 'notifications:launchDeliveryId';

const isAndroid = () => Platform.OS === 'android';

// Android renders the title and the body as HTML.
const formatText = (text) => (isAndroid() ? escapeHtml(text).replaceAll('\n', '<br>') : text);

const toNotifeeNotification = ({ id, title, body, payload, at = Date.now() }) => ({
  id,
  title: formatText(title),
  body: formatText(body),
  // An id can be displayed again later, so deliveryId identifies one appearance.
  data: { deliveryId: `${id}/${at}`, payload: JSON.stringify(payload) },
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    ...(body && { style: { type: AndroidStyle.BIGTEXT, text: formatText(body) } }),
  },
  ios: { sound: 'default' },
});

// Android silently drops an exact alarm that the user has not allowed.
const getAlarmType = async () => {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
};

const reconcileTriggers = async (notifications) => {
  const upcomingNotifications = selectUpcomingNotifications(notifications);
  const upcomingIds = new Set(upcomingNotifications.map(({ id }) => id));
  const staleIds = (await notifee.getTriggerNotificationIds()).filter((id) => !upcomingIds.has(id));
  for (const id of staleIds) await notifee.cancelTriggerNotification(id);

  // A trigger replaces the one with the same id. Unchanged ones are written too, because a force
  // stop on Android cancels their alarms.
  const alarmManager = { type: await getAlarmType() };
  for (const notification of upcomingNotifications) {
    // notifee throws on a timestamp that has passed during the preceding calls.
    if (notification.at <= Date.now()) continue;
    const trigger = { type: TriggerType.TIMESTAMP, timestamp: notification.at, alarmManager };
    await notifee.createTriggerNotification(toNotifeeNotification(notification), trigger);
  }
};

/** Calls `onTap` once for each tap, which notifee can report through more than one source. */
const listenForTaps = async (storage, onTap) => {
  const handledDeliveryIds = new Set();

  const handleTap = ({ deliveryId, payload }) => {
    if (handledDeliveryIds.has(deliveryId)) return;
    handledDeliveryIds.add(deliveryId);
    onTap(JSON.parse(payload));
  };
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) handleTap(detail.notification.data);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // iOS reports the launching tap as an event.
  if (!isAndroid()) return;
  const data = (await notifee.getInitialNotification())?.notification.data;
  // Android repeats the launch intent when it restores the app from the recent apps list.
  if (!data || data.deliveryId === (await storage.getItem(LAUNCH_DELIVERY_KEY))) return;
  handleTap(data);
  await storage.setItem(LAUNCH_DELIVERY_KEY, data.deliveryId);
};

/**
 * The local PushGateway. A notification is `{id, title, body, payload}`, plus `at` (epoch
 * milliseconds) when scheduled. Create it at the entry point, where notifee requires its
 * background handler.
 */
export const createPushGateway = ({ storage, reportError }) => {
  const { runTask } = createTaskQueue();
  const taps = createTapQueue();
  listenForTaps(storage, taps.emit).catch(reportError);

  const getPermission = async () => {
    // Until `register`, Android has no channel, and from version 13 it reports DENIED.
    if (isAndroid() && (await storage.getItem(REGISTERED_KEY)) === null) return 'undetermined';
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  };

  return {
    /** Creates or renames the Android channel, and requests permission if it is undetermined. */
    register: async ({ channelName }) => {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      if ((await getPermission()) === 'undetermined') {
        await notifee.requestPermission();
        await storage.setItem(REGISTERED_KEY, 'true');
      }
      return getPermission();
    },
    getPermission,
    openSystemSettings: () =>
      isAndroid() ? notifee.openNotificationSettings() : Linking.openSettings(),
    /** Local notifications have no remote token, so the listener is never called. */
    onToken: () => () => {},
    onOpen: taps.subscribe,
    showNotification: (notification) =>
      runTask(() => notifee.displayNotification(toNotifeeNotification(notification))),
    /** Replaces the whole schedule with `notifications`. */
    scheduleNotifications: (notifications) => runTask(() => reconcileTriggers(notifications)),
    clearNotifications: () => {
      taps.clear();
      return runTask(() => notifee.cancelAllNotifications());
    },
  };
};
