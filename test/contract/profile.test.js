import assert from 'node:assert/strict';
import { createImage, uploadPhoto } from '../support/photos.js';
import { waitForChange } from '../support/server.js';
import { testContract } from './testContract.js';

const createJpeg = () => createImage().jpeg().toBuffer();

testContract('PATCH /me stores every profile field', async ({ signUp }) => {
  const user = await signUp();
  const changes = {
    displayName: '山田 太郎🏓',
    playStyle: 'penhold_attack',
    racket: "Cypress'); --",
    equipment: "Cypress'); -- / <b>Tenergy 05</b>",
    rubber: '<b>Tenergy 05</b>',
    region: 'JP-11',
    regionDetail: 'さいたま市',
    discoverable: true,
    language: 'ja',
  };
  const expected = { ...(await user.get('/me')), ...changes };
  assert.deepEqual(await user.patch('/me', changes), expected);
  assert.deepEqual(await user.get('/me'), expected);
});

testContract('null clears a field and omitted fields are kept', async ({ signUp }) => {
  const user = await signUp('Aoi Mori', { playStyle: 'all_round', region: 'JP-11' });
  const expected = { ...(await user.get('/me')), region: null };
  assert.deepEqual(await user.patch('/me', { region: null }), expected);
});

testContract('read-only fields are ignored', async ({ signUp }) => {
  const user = await signUp();
  const expected = await user.get('/me');
  const changes = { id: (await signUp()).id, email: 'other@example.com', photoUrl: '/photos/1' };
  assert.deepEqual(await user.patch('/me', changes), expected);
});

testContract('a display name of spaces is empty', async ({ signUp }) => {
  const user = await signUp();
  await assert.rejects(user.patch('/me', { displayName: ' \u3000' }), {
    fields: { displayName: { code: 'required' } },
  });
});

testContract('racket and the stored rubber share 200 characters', async ({ signUp }) => {
  const user = await signUp('Aoi Mori', { racket: '🏓'.repeat(100), rubber: 'x'.repeat(100) });
  await assert.rejects(user.patch('/me', { racket: '🏓'.repeat(101) }), {
    fields: { rubber: { code: 'equipmentTooLong', max: 200 } },
  });
});

testContract('teammates see an uploaded photo', async ({ createClub }) => {
  const { team, admin, member } = await createClub();
  const { photoUrl } = await uploadPhoto(member, await createJpeg());
  const { items } = await admin.get(`/teams/${team.id}/members`);
  assert.match(photoUrl, /^\/photos\/[0-9a-f-]{36}$/);
  assert.equal(items.find(({ userId }) => userId === member.id).photoUrl, photoUrl);
});

testContract('removing the photo clears photoUrl', async ({ signUp }) => {
  const user = await signUp();
  await uploadPhoto(user, await createJpeg());
  assert.equal((await user.delete('/me/photo')).photoUrl, null);
});

testContract('a photo upload must be multipart', async ({ signUp }) => {
  const user = await signUp();
  await assert.rejects(user.put('/me/photo', { photo: 'x' }), { status: 400, code: 'notAPhoto' });
});

testContract('teammates are notified of a profile change', async ({ createClub, connect }) => {
  const { admin, member } = await createClub();
  const socket = await connect(admin);
  await member.patch('/me', { displayName: 'Mei Sato' });
  await assert.doesNotReject(waitForChange(socket, 'profile', member.id));
});
