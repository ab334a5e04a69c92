import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createFakeStorage } from '../../../test/fakes/storage';
import { createPushGateway } from './pushGateway';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const { AUTHORIZED, DENIED } = AuthorizationStatus;
const { ENABLED, DISABLED } = AndroidNotificationSetting;
const NOTIFICATION = { id: 'a', title: 'Practice', body: '19:00', payload: { eventId: 'e1' } };

let storage;
let triggers;

const createGateway = () => createPushGateway({ storage, reportError: console.error });
const createReminder = (id, minutes) => ({
  ...NOTIFICATION,
  id,
  at: Date.now() + minutes * 60_000,
});
const mockSettings = (authorizationStatus, alarm = DISABLED) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });

const displayNotification = async (overrides) => {
  await createGateway().showNotification({ ...NOTIFICATION, ...overrides });
  return notifee.displayNotification.mock.lastCall[0];
};

const collectTaps = async (gateway) => {
  await jest.advanceTimersByTimeAsync(0);
  const payloads = [];
  gateway.onOpen((payload) => payloads.push(payload));
  return payloads;
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  storage = createFakeStorage();
  triggers = new Map();
  mockSettings(AUTHORIZED);
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...triggers.keys()]);
  notifee.cancelTriggerNotification.mockImplementation(async (id) => triggers.delete(id));
  notifee.createTriggerNotification.mockImplementation(async ({ id }, trigger) =>
    triggers.set(id, trigger),
  );
});

describe('permission', () => {
  test('is undetermined on Android before the first request', async () => {
    mockSettings(DENIED);

    expect(await createGateway().getPermission()).toBe('undetermined');
  });

  test('is denied after the user refuses', async () => {
    mockSettings(DENIED);

    expect(await createGateway().register({ channelName: 'Reminders' })).toBe('denied');
  });

  test('is denied when the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await createGateway().register({ channelName: 'Reminders' })).toBe('denied');
  });

  test('is granted after the user accepts', async () => {
    expect(await createGateway().register({ channelName: 'Reminders' })).toBe('granted');
  });

  test('is not requested again after a restart', async () => {
    await createGateway().register({ channelName: 'Reminders' });
    await createGateway().register({ channelName: 'Reminders' });

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['android', '&lt;b&gt;A&amp;B<br>C'],
  ['ios', '<b>A&B\nC'],
])('markup is displayed as text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const notification = await displayNotification({ title: '<b>A&B\nC', body: '<b>A&B\nC' });

  expect(notification).toMatchObject({ title: expected, body: expected });
});

describe('scheduleNotifications', () => {
  test('schedules the nearest 45 future notifications', async () => {
    const reminders = Array.from({ length: 60 }, (_, index) => createReminder(`r${index}`, index));
    await createGateway().scheduleNotifications(reminders.toReversed());

    expect([...triggers.keys()]).toEqual(reminders.slice(1, 46).map(({ id }) => id));
  });

  test('cancels only the triggers that are no longer listed', async () => {
    const gateway = createGateway();
    await gateway.scheduleNotifications([createReminder('a', 1), createReminder('b', 2)]);
    await gateway.scheduleNotifications([createReminder('b', 2)]);

    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['a']]);
  });

  test('applies the last of two overlapping calls', async () => {
    const gateway = createGateway();
    await Promise.all([
      gateway.scheduleNotifications([createReminder('a', 1)]),
      gateway.scheduleNotifications([createReminder('b', 1)]),
    ]);

    expect([...triggers.keys()]).toEqual(['b']);
  });

  test('does not block clearNotifications by failing', async () => {
    const gateway = createGateway();
    notifee.getTriggerNotificationIds.mockRejectedValueOnce(new Error('database is locked'));
    await expect(gateway.scheduleNotifications([])).rejects.toThrow('locked');
    await gateway.clearNotifications();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  });

  test.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', ENABLED],
    ['SET_AND_ALLOW_WHILE_IDLE', DISABLED],
  ])('uses %s when the alarm setting is %i', async (expectedType, alarm) => {
    mockSettings(AUTHORIZED, alarm);
    await createGateway().scheduleNotifications([createReminder('a', 1)]);

    expect(triggers.get('a').alarmManager.type).toBe(AlarmType[expectedType]);
  });
});

describe('onOpen', () => {
  test('delivers a tap once when several sources report it', async () => {
    const detail = { notification: await displayNotification() };
    notifee.getInitialNotification.mockResolvedValue(detail);
    const gateway = createGateway();
    await notifee.onBackgroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail });

    expect(await collectTaps(gateway)).toEqual([NOTIFICATION.payload]);
  });

  test('delivers a launching tap only in the first launch that reports it', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: await displayNotification() });

    expect(await collectTaps(createGateway())).toEqual([NOTIFICATION.payload]);
    expect(await collectTaps(createGateway())).toEqual([]);
  });

  test.each([
    ['PRESS', [NOTIFICATION.payload]],
    ['DISMISSED', []],
  ])('a %s event delivers %j', async (eventName, expected) => {
    const detail = { notification: await displayNotification() };
    const gateway = createGateway();
    await notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType[eventName], detail });

    expect(await collectTaps(gateway)).toEqual(expected);
  });
});
