import { HOUR_MS } from '@takkyu/core/common/dates.js';
import {
  createPractice,
  listGatewayCalls,
  waitForSync,
} from '../../../../test/screens/notifications';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { GYM_FEE } from '../../../../test/support/practices';

const REMINDER_TITLE = 'Unpaid fee: Gym fee';

let club;
let phone;

beforeEach(async () => {
  const server = createFakeServer();
  club = await server.createClub();
  phone = await launchApp(server, club.admin);
  await waitForSync();
});

/** Moves the clock past Monday 09:00 and serves the job's notice, since the API fake runs no jobs. */
const runMondayJob = async () => {
  const { at, ...notice } = (await club.admin.get('/me/reminders')).unpaid;
  jest.setSystemTime(new Date(at).getTime() + HOUR_MS);
  const items = [{ ...notice, isRead: false, createdAt: new Date(at).toISOString() }];
  const { get } = phone.api;
  jest
    .spyOn(phone.api, 'get')
    .mockImplementation(async (url, params) =>
      url === '/notices' ? { items, next: null } : get(url, params),
    );
};

const listTitles = (notifications) => notifications.map(({ title }) => title);

test('the server’s notice is not shown after the phone’s own reminder', async () => {
  await createPractice(club, { expense: GYM_FEE });
  await waitForSync();
  const scheduledNotifications = listGatewayCalls(phone, 'scheduleNotifications').at(-1);
  expect(listTitles(scheduledNotifications)).toContain(REMINDER_TITLE);

  await phone.restartApp(runMondayJob);
  await waitForSync();
  expect(listGatewayCalls(phone, 'showNotification')).toEqual([]);
});

test('the server’s notice is shown once if the fee was added while the app was closed', async () => {
  await phone.restartApp(async () => {
    await createPractice(club, { expense: GYM_FEE });
    await runMondayJob();
  });
  await waitForSync();
  expect(listTitles(listGatewayCalls(phone, 'showNotification'))).toEqual([REMINDER_TITLE]);
});
