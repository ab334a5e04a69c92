import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MAX_ANNOUNCEMENTS } from '@takkyu/core/announcements/limits.js';
import { waitForChange } from '../support/server.js';
import { testContract, testParity } from './testContract.js';

const createClubWithAnnouncement = async ({ createClub }) => {
  const club = await createClub();
  const listPath = `/teams/${club.team.id}/announcements`;
  const input = { id: randomUUID(), text: 'Bring indoor shoes 🏓' };
  await club.admin.post(listPath, input);
  return { ...club, input, listPath, path: `/announcements/${input.id}` };
};

const listUnreadTexts = async (user) =>
  (await user.get('/me/announcements')).items.map(({ text }) => text);

testParity('an announcement, for an admin and for a member', async (backend) => {
  const { admin, member, listPath } = await createClubWithAnnouncement(backend);
  return [await admin.get(listPath), await member.get(listPath)];
});

testContract('unread announcements are listed newest first', async (backend) => {
  const { admin, member, listPath, input } = await createClubWithAnnouncement(backend);
  await admin.post(listPath, { text: 'New balls' });
  assert.deepEqual(await listUnreadTexts(member), ['New balls', input.text]);
});

testContract('reading unpins an announcement for that member only', async (backend) => {
  const { member, treasurer, path, input } = await createClubWithAnnouncement(backend);
  await member.put(`${path}/read`);
  assert.deepEqual(await listUnreadTexts(member), []);
  assert.deepEqual(await listUnreadTexts(treasurer), [input.text]);
});

testContract('the read count includes the author and each reader once', async (backend) => {
  const { admin, member, path, listPath } = await createClubWithAnnouncement(backend);
  await member.put(`${path}/read`);
  await member.put(`${path}/read`);
  const [{ readCount, recipientCount }] = (await admin.get(listPath)).items;
  assert.deepEqual([readCount, recipientCount], [2, 3]);
});

testContract('only an admin posts or deletes', async (backend) => {
  const { treasurer, path, listPath } = await createClubWithAnnouncement(backend);
  await assert.rejects(treasurer.post(listPath, { text: 'Hello' }), { status: 403 });
  await assert.rejects(treasurer.delete(path), { status: 403 });
});

testContract('a removed member has no access', async (backend) => {
  const { team, admin, member, path, listPath } = await createClubWithAnnouncement(backend);
  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  assert.deepEqual(await listUnreadTexts(member), []);
  await assert.rejects(member.get(listPath), { status: 404 });
  await assert.rejects(member.put(`${path}/read`), { status: 404 });
});

testContract('a repeated post does not restore a deleted announcement', async (backend) => {
  const { admin, member, path, listPath, input } = await createClubWithAnnouncement(backend);
  await admin.delete(path);
  await assert.rejects(admin.post(listPath, input), { status: 404 });
  assert.deepEqual(await listUnreadTexts(member), []);
});

testContract('an announcement over the limit is rejected', async (backend) => {
  const { admin, listPath } = await createClubWithAnnouncement(backend);
  for (let count = 1; count < MAX_ANNOUNCEMENTS; count++) await admin.post(listPath, { text: 'A' });
  await assert.rejects(admin.post(listPath, { text: 'A' }), { code: 'tooManyAnnouncements' });
});

testContract('a post emits a change to members', async (backend) => {
  const { team, admin, member, listPath } = await createClubWithAnnouncement(backend);
  const socket = await backend.connect(member);
  await admin.post(listPath, { text: 'New balls' });
  await assert.doesNotReject(waitForChange(socket, 'announcements', team.id));
});
