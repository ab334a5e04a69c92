import {
  checkScreen,
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  selectRadio,
  signUp,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const openTeam = async (page) => {
  await openTab(page, /^Me$/);
  await tapButton(page, /^My teams/);
  await tapButton(page, /^Urawa TTC/);
};

const joinWithCode = async (page, text) => {
  await openTab(page, /^Me$/);
  await tapButton(page, /^Join with code/);
  await fillField(page, 'Invite code', text);
  await tapButton(page, 'Join');
};

test('a player joins a new team by pasting its invite', async ({ server, openPhone }) => {
  const adminPage = await openPhone(await server.signUp('Aoi Mori'));
  await openTab(adminPage, /^Me$/);
  await tapButton(adminPage, /^Create team/);
  await fillField(adminPage, 'Team name', 'Morning Club');
  await checkScreen(adminPage, 'team-editor');
  await tapButton(adminPage, 'Save');
  await tapButton(adminPage, /^Invite members/);
  await tapButton(adminPage, 'Create invite code');
  await expect(adminPage.getByRole('img', { name: 'QR code of the invite' })).toBeVisible();
  await checkScreen(adminPage, 'invite');
  await tapButton(adminPage, 'Share invite');
  const shareSheet = getButton(adminPage, /^Join Morning Club/);
  const inviteText = await shareSheet.textContent();
  await shareSheet.click();
  await tapButton(adminPage, 'Back');

  await joinWithCode(await openPhone(await server.signUp('Haru Sano')), inviteText);

  await expect(getButton(adminPage, /^Haru Sano/)).toBeVisible();
});

test('acceptance check 11: a revoked code is no longer valid', async ({ server, openPhone }) => {
  const { admin, inviteCode } = await server.createClub();
  const adminPage = await openPhone(admin);
  await openTeam(adminPage);
  await tapButton(adminPage, /^Invite members/);
  await tapButton(adminPage, 'Revoke code');
  await confirmDialog(adminPage, 'Revoke code');
  await expect(getButton(adminPage, 'Create invite code')).toBeVisible();

  const page = await openPhone(await server.signUp('Haru Sano'));
  await joinWithCode(page, inviteCode);

  await expect(page.getByRole('alert')).toContainText('This invite is no longer valid');
  await checkScreen(page, 'join-team');
});

test('an invite link opened before sign-up leads to the team', async ({ server, openPhone }) => {
  const { inviteCode } = await server.createClub();
  const link = `takkyubiyori://join/${inviteCode}`;
  const page = await openPhone(null, { link });
  await signUp(page);
  await fillField(page, 'Display name', 'Haru Sano');
  await tapButton(page, 'Get started');
  await tapButton(page, 'Join');
  await expect(getText(page, 'You joined Urawa TTC.')).toBeVisible();
});

test('an admin changes a member’s role', async ({ server, openPhone }) => {
  const page = await openPhone((await server.createClub()).admin);
  await openTeam(page);
  await tapButton(page, /^Mei Kudo/);
  await checkScreen(page, 'member-sheet');
  await selectRadio(page, 'Treasurer');
  await expect(getButton(page, /^Mei Kudo/)).toContainText('Treasurer');
  await checkScreen(page, 'team');
});

test('a removed member loses the open team screen', async ({ server, openPhone }) => {
  const { admin, member, team } = await server.createClub();
  const page = await openPhone(member);
  await openTeam(page);
  await expect(getText(page, 'Kenji Ono')).toBeVisible();
  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  await expect(getText(page, 'No longer available')).toBeVisible();
});
