import { act, render, screen } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import {
  createPractice,
  listGatewayCalls,
  waitForSync,
} from '../../../../test/screens/notifications';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { sendMessage } from '../../../../test/support/messages';
import { listNotices } from '../../../../test/support/notifications';
import App from '../../../App';

let server;
let club;
let phone;

beforeEach(async () => {
  server = createFakeServer();
  club = await server.createClub();
  phone = await launchApp(server, club.member);
  await waitForSync();
});

const listShownTitles = () => listGatewayCalls(phone, 'showNotification').map(({ title }) => title);

const tapLastNotification = () =>
  act(async () =>
    phone.device.pushGateway.emitOpen(listGatewayCalls(phone, 'showNotification').at(-1).payload),
  );

const announcePractice = async () => {
  const event = await createPractice(club, { note: 'Bring balls' });
  await waitForSync();
  return event;
};

const receiveMessage = async () => {
  await act(() => sendMessage(server.connect(club.admin), club.member));
  await waitForSync();
};

test('a notice shows once, even after a restart', async () => {
  await announcePractice();
  await phone.restartApp();
  await waitForSync();
  expect(listShownTitles()).toEqual(['Please reply: Practice']);
});

test('a backlog shows as one summary', async () => {
  await Promise.all(Array.from({ length: 5 }, () => createPractice(club)));
  await waitForSync();
  expect(listShownTitles()).toEqual(['5 new notices']);
});

test('with the master switch off, a notice reaches only the bell', async () => {
  await club.member.patch('/me/notification-settings', { pushEnabled: false });
  await waitForSync();
  await announcePractice();
  expect(screen.getByRole('button', { name: /^Notices.*1 unread/ })).toBeOnTheScreen();
  expect(listShownTitles()).toEqual([]);
});

test('a tap that launches the app opens the event', async () => {
  await announcePractice();
  await screen.unmountAsync();
  await tapLastNotification();
  render(<App services={phone} />);
  expect(await screen.findByText('Bring balls')).toBeOnTheScreen();
  await waitForSync();
});

test('a tap on a deleted event says that it is gone', async () => {
  const event = await announcePractice();
  await club.admin.delete(`/events/${event.id}`);
  await tapLastNotification();
  await waitForSync();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('notices viewed offline are marked read on reconnect', async () => {
  await announcePractice();
  await phone.setOnline(false);
  await pressButton(/^Notices/);
  await phone.setOnline(true);
  await waitForSync();
  expect(await listNotices(club.member)).toMatchObject([{ isRead: true }]);
});

test('an incoming message shows with its sender', async () => {
  await receiveMessage();
  expect(listShownTitles()).toEqual(['Message from Aoi Mori']);
});

test('a message in the open conversation shows no notification', async () => {
  await receiveMessage();
  await tapLastNotification();
  await receiveMessage();
  expect(listShownTitles()).toHaveLength(1);
});

test('denied permission shows a banner that opens the system settings', async () => {
  phone.device.pushGateway.setPermission('denied');
  await phone.restartApp();
  await pressRole('tab', 'Me');
  await pressButton(/Notification settings/);
  await pressButton('Open phone settings');
  expect(listGatewayCalls(phone, 'openSystemSettings')).toHaveLength(1);
});

test('a setting that fails to save reverts', async () => {
  await pressRole('tab', 'Me');
  await pressButton(/Notification settings/);
  server.setMode('timeout');
  await pressRole('switch', 'Unpaid fee reminder');
  await waitForSync();
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Unpaid fee reminder' })).toBeChecked();
});
