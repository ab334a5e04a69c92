import { sendMessage, sendMessages } from '../support/messages.js';
import {
  checkScreen,
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  selectOption,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getTab = (page, name) => page.getByRole('tab', { name, exact: true });

const typeAndSend = async (page, text) => {
  await fillField(page, 'Message', text);
  await tapButton(page, 'Send');
};

const openConversation = async (page, name) => {
  await openTab(page, 'Messages');
  await tapButton(page, new RegExp(`^${name}`));
};

/**
 * Reloads an offline page, and resolves to a function that reconnects it. The browser must download
 * the app again, unlike a phone, so only the API stays unreachable.
 */
const reloadWithoutServer = async (page) => {
  let isReachable = false;
  await page.route('**/api/**', (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  const url = page.url();
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(url);
  return () => {
    isReachable = true;
  };
};

test('acceptance check 9: a message to a found player shows a badge until it is read', async ({
  server,
  openPhone,
}) => {
  const profile = { discoverable: true, region: 'JP-11', regionDetail: 'Urawa', racket: 'Cypress' };
  const mei = await server.signUp('Mei Kudo', { ...profile, playStyle: 'penhold_attack' });
  await server.signUp('Ren Abe', { ...profile, playStyle: 'shakehand_cut' });
  const aoi = await server.signUp('Aoi Mori');
  const [aoiPage, meiPage] = await Promise.all([openPhone(aoi), openPhone(mei)]);

  await openTab(aoiPage, 'Messages');
  await tapButton(aoiPage, 'New');
  await tapButton(aoiPage, /^Find players/);
  await selectOption(aoiPage, 'Region', 'Saitama');
  await selectOption(aoiPage, 'Playing style', 'Penhold attack');
  await expect(getButton(aoiPage, /^Ren Abe/)).toBeHidden();
  await checkScreen(aoiPage, 'player-search');
  await tapButton(aoiPage, /^Mei Kudo/);
  await checkScreen(aoiPage, 'player-profile');
  await tapButton(aoiPage, 'Message');
  await typeAndSend(aoiPage, 'Could I visit a practice?');

  await getTab(meiPage, 'Messages, 1 unread').click();
  await checkScreen(meiPage, 'messages');
  await tapButton(meiPage, /^Aoi Mori, 1 unread/);
  await expect(getText(meiPage, 'Could I visit a practice?')).toBeVisible();
  await tapButton(meiPage, 'Back');
  await expect(getTab(meiPage, 'Messages')).toBeVisible();
  await expect.poll(async () => (await mei.get('/conversations')).unreadTotal).toBe(0);
});

const queueReplyOffline = async (server, openPhone) => {
  const { admin, member } = await server.createClub();
  await sendMessage(await server.connect(member), admin, 'What should I bring tonight?');
  const page = await openPhone(admin);
  await openConversation(page, 'Mei Kudo');
  await page.context().setOffline(true);
  await typeAndSend(page, 'Indoor shoes and ¥500.');
  await expect(getText(page, 'Pending')).toBeVisible();
  const listReplies = async () => {
    const { messages } = await member.get(`/players/${admin.id}/thread`);
    return messages.items.slice(1).map(({ text }) => text);
  };
  return { page, listReplies };
};

test('acceptance check 10: an offline message is pending, then sent', async ({
  server,
  openPhone,
}) => {
  const { page, listReplies } = await queueReplyOffline(server, openPhone);
  await checkScreen(page, 'conversation-offline');

  await page.context().setOffline(false);

  await expect(getText(page, /· Sent$/)).toBeVisible();
  expect(await listReplies()).toEqual(['Indoor shoes and ¥500.']);
});

test('acceptance check 10: a pending message survives a reload', async ({ server, openPhone }) => {
  const { page, listReplies } = await queueReplyOffline(server, openPhone);
  const reconnect = await reloadWithoutServer(page);
  await openConversation(page, 'Mei Kudo');
  await expect(getText(page, 'Pending')).toBeVisible();

  reconnect();

  await expect(getText(page, /· Sent$/)).toBeVisible();
  expect(await listReplies()).toEqual(['Indoor shoes and ¥500.']);
});

test('scrolling up loads older messages', async ({ server, openPhone }) => {
  const { admin, member } = await server.createClub();
  await sendMessages(await server.connect(member), admin, 60);
  const page = await openPhone(admin);
  await openTab(page, 'Messages');
  await tapButton(page, 'New');
  await expect(getButton(page, 'Mei Kudo')).toBeVisible();
  await checkScreen(page, 'new-message');
  await tapButton(page, 'Mei Kudo');
  await getText(page, 'Message 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getText(page, 'Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a player is reported, blocked and unblocked', async ({ server, openPhone }) => {
  const { admin, member } = await server.createClub();
  await sendMessage(await server.connect(member), admin, 'Buy my rubbers');
  const page = await openPhone(admin);
  await openConversation(page, 'Mei Kudo');

  await tapButton(page, 'More options');
  await tapButton(page, 'Report');
  await selectRadio(page, 'Spam or selling');
  await checkScreen(page, 'report');
  await tapButton(page, 'Send report');
  await expect(getText(page, 'Your report was sent.')).toBeVisible();

  await tapButton(page, 'More options');
  await tapButton(page, 'Block');
  await confirmDialog(page, 'Block');
  await expect(getText(page, 'You have blocked this player.')).toBeVisible();

  await tapButton(page, 'Back');
  await getTab(page, 'Me').click();
  await tapButton(page, /^Account and privacy/);
  await tapButton(page, /^Blocked players/);
  await checkScreen(page, 'blocked-players');
  await tapButton(page, 'Unblock: Mei Kudo');
  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
});
