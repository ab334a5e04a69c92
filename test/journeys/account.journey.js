import { sendMessage } from '../support/messages.js';
import {
  checkScreen,
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const submitDeletion = async (page, { password }) => {
  await openTab(page, /^Me$/);
  await tapButton(page, /Account and privacy/);
  await checkScreen(page, 'account');
  await tapButton(page, /Delete account/);
  await fillField(page, 'Current password', password);
  await checkScreen(page, 'delete-account');
  await tapButton(page, 'Delete my account');
  await confirmDialog(page, 'Delete for good');
};

test('a deleted account becomes a former member on a contact’s phone', async ({
  server,
  openPhone,
}) => {
  const { admin, member } = await server.createClub();
  await sendMessage(await server.connect(admin), member, 'Are you coming?');
  await sendMessage(await server.connect(member), admin, 'I am moving away');
  const [adminPage, memberPage] = await Promise.all([openPhone(admin), openPhone(member)]);
  await openTab(adminPage, 'Messages');
  await tapButton(adminPage, /Mei Kudo/);
  await expect(getText(adminPage, 'I am moving away')).toBeVisible();

  await submitDeletion(memberPage, member);

  await expect(getButton(memberPage, 'Sign in')).toBeVisible();
  await expect(getText(adminPage, 'Former member')).toBeVisible();
  await expect(getText(adminPage, 'Are you coming?')).toBeVisible();
  await expect(getText(adminPage, 'I am moving away')).toBeHidden();
  await checkScreen(adminPage, 'former-member');
});

test('a last admin is led to the team to hand over', async ({ server, openPhone }) => {
  const { admin } = await server.createClub();
  const page = await openPhone(admin);
  await submitDeletion(page, admin);
  await expect(getText(page, 'Hand over your teams first')).toBeVisible();
  await checkScreen(page, 'hand-over');
  await tapButton(page.getByRole('dialog').last(), /Urawa TTC/);
  await expect(getText(page, 'Kenji Ono')).toBeVisible();
});

test('the privacy page opens before sign-up', async ({ openPhone }) => {
  const page = await openPhone(null, { viewport: { width: 320, height: 640 }, locale: 'ja-JP' });
  await getButton(page, '利用規約').scrollIntoViewIfNeeded();
  await checkScreen(page, 'legal-links');
  await tapButton(page, 'プライバシー');
  await expect(getText(page, '保存する情報')).toBeVisible();
  await checkScreen(page, 'privacy');
});
