import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  doublePressButton,
  fillField,
  pressButton,
  pressRole,
} from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { sendMessage, sendMessages } from '../../../../test/support/messages';
import authTexts from '../../i18n/en/auth';

const ACK_TIMEOUT_MS = 10_000;
const PREFETCH_BACKOFF_MS = 20_000;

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
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

test('a catch-up clears "Not sent" from the list while the conversation is closed', async () => {
  await sendWithoutAcknowledgement('Hello');
  await pressButton('Back');
  await phone.setOnline(true);
  await advanceTime(PREFETCH_BACKOFF_MS);
  expect(screen.getByRole('button', { name: /^Mei Kudo/ })).not.toHaveTextContent(/Not sent/);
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
  await doublePressButton('Send');
  await advanceTime(100);
  expect(await listStoredTexts()).toEqual(['Hello']);
});

const sendRefusedMessage = async (text) => {
  await mei.put(`/blocks/${aoi.id}`);
  await startConversation();
  await typeAndSend(text);
  await screen.findByText('Not sent');
};

test('a refused message shows the reason', async () => {
  await sendRefusedMessage('Hello');
  expect(screen.getByText('Messages cannot be sent to this player.')).toBeOnTheScreen();
});

test('Edit puts a refused message in the input once, even on a double tap', async () => {
  await sendRefusedMessage('Hello');
  await doublePressButton('Edit');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

const blockPlayer = async () => {
  await act(() => aoi.put(`/blocks/${mei.id}`));
  await screen.findByText('You have blocked this player.');
};

test('a refused message has no Edit while the conversation has no input', async () => {
  await sendRefusedMessage('Hello');
  await blockPlayer();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('an empty conversation with a blocked player does not ask for a message', async () => {
  await startConversation();
  await blockPlayer();
  expect(screen.queryByText('Say hello')).toBeNull();
});

test('the menu of a deleted account offers neither Block nor Report', async () => {
  await startConversation();
  await typeAndSend('Hello');
  await screen.findByText(/· Sent$/);
  await act(() => mei.delete('/me', { password: mei.password }));
  await phone.setOnline(true);
  await screen.findByText('This player cannot receive messages.');
  await pressButton('More options');
  expect(screen.queryByRole('button', { name: /Block|Report/ })).toBeNull();
});

test('a new conversation opens offline without a load error', async () => {
  await pressRole('tab', /^Messages/);
  await pressButton('New');
  await screen.findByText('Mei Kudo');
  await phone.setOnline(false);
  await pressButton(/Mei Kudo/);
  await advanceTime(100);
  expect(screen.getByText('Say hello')).toBeOnTheScreen();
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

test('the list shows a draft in place of the last message', async () => {
  await receiveMessage('Hello');
  await openConversation();
  await fillField('Message', 'See you');
  await pressButton('Back');
  expect(await screen.findByText('Draft: See you')).toBeOnTheScreen();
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

describe('with more than one page of messages', () => {
  beforeEach(async () => {
    phone.chat.setReceiving(false);
    await sendMessages(server.connect(mei), aoi, 60);
    await startConversation();
    await screen.findByText('Message 60');
  });

  const listOlderPageRequests = () => server.requests.filter(({ query }) => query.before);

  const scrollToTop = async () => {
    await act(async () => fireEvent(screen.getByText('Message 60'), 'endReached'));
    await advanceTime(100);
  };

  test('scrolling to the top requests the older page', async () => {
    await scrollToTop();
    expect(listOlderPageRequests()).toMatchObject([{ query: { before: '11' } }]);
  });

  test('the oldest page offers no older one', async () => {
    await scrollToTop();
    expect(screen.queryByRole('button', { name: 'Show older messages' })).toBeNull();
  });

  test('an older page that fails to load shows the reason', async () => {
    await phone.setOnline(false);
    await scrollToTop();
    expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
  });

  test('a failed older page is requested again only by its button', async () => {
    server.setMode('timeout');
    await scrollToTop();
    await scrollToTop();
    expect(listOlderPageRequests()).toHaveLength(1);
    await pressButton('Show older messages');
    await advanceTime(100);
    expect(listOlderPageRequests()).toHaveLength(2);
  });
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

test('reading offline clears the badge', async () => {
  await readMessageOffline();
  expect(screen.queryByLabelText(/unread/)).toBeNull();
});

test('an offline read reaches the server after reconnecting', async () => {
  await readMessageOffline();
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
