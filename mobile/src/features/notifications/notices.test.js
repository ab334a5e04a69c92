import { act, render, screen } from '@testing-library/react-native';
import { doublePress, pressButton, pressRole } from '../../../../test/screens/actions';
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

test('a tap on one notice does not replace the queued read marks of others', async () => {
  await announcePractice();
  await announcePractice();
  await phone.setOnline(false);
  await pressButton(/^Notices/);
  await tapLastNotification();
  await phone.setOnline(true);
  await waitForSync();
  expect(await listNotices(club.member)).toMatchObject([{ isRead: true }, { isRead: true }]);
});

test('a double tap on a notice opens its event once', async () => {
  await announcePractice();
  await pressButton(/^Notices/);
  const noticeCard = await screen.findByText('Please reply: Practice');
  await doublePress(noticeCard);
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Notices' })).toBeOnTheScreen();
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

test('a message shows no notification if its conversation opens while the sender loads', async () => {
  let resolvePlayer;
  const playerResponse = new Promise((resolve) => {
    resolvePlayer = resolve;
  });
  const { get } = phone.api;
  jest
    .spyOn(phone.api, 'get')
    .mockImplementation((url, params) =>
      url === `/players/${club.admin.id}` ? playerResponse : get(url, params),
    );
  await receiveMessage();
  await pressRole('tab', /^Messages/);
  await pressButton(/^Aoi Mori/);
  await act(async () => resolvePlayer({ displayName: 'Aoi Mori' }));
  await waitForSync();
  expect(listShownTitles()).toEqual([]);
});
