import { HOUR_MS, MINUTE_MS } from '@takkyu/core/common/dates.js';
import { act } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import {
  createPractice,
  listGatewayCalls,
  waitForSync,
} from '../../../../test/screens/notifications';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { GYM_FEE } from '../../../../test/support/practices';

const listScheduled = (phone) => listGatewayCalls(phone, 'scheduleNotifications').at(-1);

test('permission is not requested while there is nothing to notify about', async () => {
  const server = createFakeServer();
  const user = await server.signUp();
  const phone = await launchApp(server, user, { notificationPermission: 'undetermined' });
  await waitForSync();
  expect(listGatewayCalls(phone, 'register')).toHaveLength(0);
  await user.post('/teams', { name: 'Urawa TTC' });
  await waitForSync();
  expect(listGatewayCalls(phone, 'register')).toHaveLength(1);
});

describe('with an upcoming event and an unpaid fee', () => {
  let server;
  let club;
  let event;
  let phone;

  beforeEach(async () => {
    server = createFakeServer();
    club = await server.createClub();
    event = await createPractice(club, { expense: GYM_FEE });
    phone = await launchApp(server, club.admin);
    await waitForSync();
  });

  const listScheduledTitles = () => listScheduled(phone).map(({ title }) => title);

  test('both reminders are scheduled', () => {
    expect(listScheduled(phone)).toMatchObject([
      { title: 'Coming up: Practice', at: Date.parse(event.start) - HOUR_MS },
      { title: 'Unpaid fee: Gym fee', at: Date.parse('2027-01-11T09:00:00+09:00') },
    ]);
  });

  test('a new lead time moves the reminder', async () => {
    await pressRole('tab', 'Me');
    await pressButton(/Notification settings/);
    await pressButton('Event reminder: 1 hour before');
    await pressRole('radio', '30 minutes before');
    await waitForSync();
    expect(listScheduled(phone)[0].at).toBe(Date.parse(event.start) - 30 * MINUTE_MS);
  });

  test('a No that is still in the outbox cancels the reminder', async () => {
    await act(async () => phone.device.pushGateway.emitOpen(listScheduled(phone)[0].payload));
    await waitForSync();
    await phone.setOnline(false);
    await pressRole('radio', /^No\b/);
    await waitForSync();
    expect(listScheduledTitles()).toEqual(['Unpaid fee: Gym fee']);
  });

  test('a No that has been sent cancels the reminder', async () => {
    await act(async () => phone.device.pushGateway.emitOpen(listScheduled(phone)[0].payload));
    await pressRole('radio', /^No\b/);
    await waitForSync();
    expect(listScheduledTitles()).toEqual(['Unpaid fee: Gym fee']);
  });

  test.each([
    ['pushEnabled', []],
    ['unpaidReminder', ['Coming up: Practice']],
  ])('turning %s off leaves %j', async (setting, expected) => {
    await club.admin.patch('/me/notification-settings', { [setting]: false });
    await waitForSync();
    expect(listScheduledTitles()).toEqual(expected);
  });

  test('leaving the team cancels its reminders', async () => {
    const membersPath = `/teams/${club.team.id}/members`;
    await club.admin.patch(`${membersPath}/${club.member.id}`, { role: 'admin' });
    await club.admin.delete(`${membersPath}/${club.admin.id}`);
    await waitForSync();
    expect(listScheduledTitles()).toEqual([]);
  });

  test('signing out clears every notification', async () => {
    await pressRole('tab', 'Me');
    await pressButton(/Sign out/);
    await pressButton('Sign out');
    await waitForSync();
    expect(phone.device.pushGateway.calls.at(-1).method).toBe('clearNotifications');
  });

  test('closing the app keeps the reminders', async () => {
    await phone.restartApp();
    await waitForSync();
    expect(listGatewayCalls(phone, 'clearNotifications')).toHaveLength(0);
  });

  test('an ended session clears every notification', async () => {
    server.setMode('unauthorized');
    await phone.restartApp();
    await waitForSync();
    expect(phone.device.pushGateway.calls.at(-1).method).toBe('clearNotifications');
  });
});
