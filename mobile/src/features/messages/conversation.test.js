import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { sendMessage, sendMessages } from '../../../../test/support/messages';
import authTexts from '../../i18n/en/auth';

const ACK_TIMEOUT_MS = 10_000;

let server;
let aoi;
let mei;
let phone;

beforeEach(async () => {
  server = createFakeServer();
  ({ admin: aoi, member: mei } = await server.createClub());
  phone = await launchApp(server, aoi);
});

const startConversation = async () => {
  await pressRole('tab', /^Messages/);
  await pressButton('New');
  await pressButton(/Mei Kudo/);
};

const openConversation = async () => {
  await pressRole('tab', /^Messages/);
  await pressButton(/^Mei Kudo/);
};

const typeAndSend = async (text) => {
  await fillField('Message', text);
  await pressButton('Send');
};

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const receiveMessage = (text) => act(() => sendMessage(server.connect(mei), aoi, text));

const listStoredTexts = async () =>
  (await mei.get(`/players/${aoi.id}/thread`)).messages.items.map(({ text }) => text);

const sendWithoutAcknowledgement = async (text) => {
  await startConversation();
  phone.chat.setReceiving(false);
  // A prefetch over HTTP would find the stored message and mark it sent.
  server.setMode('timeout');
  await typeAndSend(text);
  await advanceTime(ACK_TIMEOUT_MS);
  await screen.findByText('Not sent');
  phone.chat.setReceiving(true);
  server.setMode('online');
};

test('Retry after a lost acknowledgement leaves one message', async () => {
  await sendWithoutAcknowledgement('Hello');
  await pressButton('Retry');
  await screen.findByText(/· Sent$/);
  expect(await listStoredTexts()).toEqual(['Hello']);
});

test('a catch-up turns a failed message that had arrived into a sent one', async () => {
  await sendWithoutAcknowledgement('Hello');
  await phone.setOnline(true);
  await screen.findByText(/· Sent$/);
  await pressButton('Back');
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('messages queued offline survive a restart and are sent in order', async () => {
  await startConversation();
  await phone.setOnline(false);
  await typeAndSend('First');
  await typeAndSend('Second');
  await phone.restartApp();
  await openConversation();
  expect(screen.getAllByText('Pending')).toHaveLength(2);
  await phone.setOnline(true);
  await advanceTime(100);
  expect(await listStoredTexts()).toEqual(['First', 'Second']);
});

test('a double tap on Send sends once', async () => {
  await startConversation();
  await fillField('Message', 'Hello');
  const sendButton = screen.getByRole('button', { name: 'Send' });
  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await advanceTime(100);
  expect(await listStoredTexts()).toEqual(['Hello']);
});

test('a refused message shows the reason and can be edited', async () => {
  await mei.put(`/blocks/${aoi.id}`);
  await startConversation();
  await typeAndSend('Hello');
  await screen.findByText('Messages cannot be sent to this player.');
  await pressButton('Edit');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('an overlong message names the limit and stays in the input', async () => {
  const text = '🏓'.repeat(2001);
  await startConversation();
  await typeAndSend(text);
  await screen.findByText('Use at most 2000 characters.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('a draft survives a restart', async () => {
  await startConversation();
  await fillField('Message', 'あしたの練習');
  await phone.restartApp();
  await startConversation();
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('あしたの練習');
});

test('a gap in the numbers fetches the missed message', async () => {
  await startConversation();
  await screen.findByText('Say hello');
  phone.chat.setReceiving(false);
  await receiveMessage('Missed');
  phone.chat.setReceiving(true);
  await receiveMessage('Delivered');
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('scrolling to the top requests the older page', async () => {
  phone.chat.setReceiving(false);
  await sendMessages(server.connect(mei), aoi, 60);
  await startConversation();
  const newestMessage = await screen.findByText('Message 60');
  await act(async () => fireEvent(newestMessage, 'endReached'));
  await advanceTime(100);
  expect(server.requests.flatMap(({ query }) => query.before ?? [])).toEqual(['11']);
  expect(screen.queryByRole('button', { name: 'Show older messages' })).toBeNull();
});

test('the tab badge stops at 99+', async () => {
  await act(() => sendMessages(server.connect(mei), aoi, 100));
  expect(await screen.findByRole('tab', { name: 'Messages, 100 unread' })).toHaveTextContent(
    /99\+/,
  );
});

test('reading on another device clears the badge', async () => {
  const { message } = await receiveMessage('Hello');
  await screen.findByLabelText('Messages, 1 unread');
  await act(() => aoi.put(`/conversations/${message.conversationId}/read`, { seq: 1 }));
  expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
});

const readMessageOffline = async () => {
  await receiveMessage('Hello');
  await screen.findByLabelText('Messages, 1 unread');
  await phone.setOnline(false);
  await openConversation();
  await screen.findByText('Hello');
  await pressButton('Back');
};

test('reading offline clears the badge, and reaches the server after reconnecting', async () => {
  await readMessageOffline();
  expect(screen.queryByLabelText(/unread/)).toBeNull();
  await phone.setOnline(true);
  await advanceTime(100);
  expect((await aoi.get('/conversations')).unreadTotal).toBe(0);
});

test('sign-out does not count a queued read marker as unsent', async () => {
  await readMessageOffline();
  await pressRole('tab', 'Me');
  await pressButton(/Sign out/);
  expect(await screen.findByText(authTexts.signOut.message)).toBeOnTheScreen();
});
