import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { buildMatchInput, CHOPPER } from '../support/matches.js';
import { sendMessage, sendMessages } from '../support/messages.js';
import { createImage, uploadPhoto } from '../support/photos.js';
import { listEvents } from '../support/practices.js';
import { startMonitoredServer } from './support/monitoredServer.js';

const MEGABYTE = 1024 ** 2;
const MAX_RESIDENT_MEGABYTES = 512;
const PHOTO_TOO_LARGE = { status: 413, details: { megabytes: 10, megapixels: 50 } };

const server = await startMonitoredServer();
after(server.stop);

// The heap cap does not cover buffers or the image decoder.
afterEach(async () => {
  const peakMegabytes = await server.getPeakMegabytes();
  assert.ok(peakMegabytes < MAX_RESIDENT_MEGABYTES, `Peak resident memory: ${peakMegabytes} MB`);
});

const user = await server.signUp();

const repeatAction = async (count, action) => {
  for (let index = 0; index < count; index += 1) await action();
};

test('the 501st member of a team is refused', async () => {
  const team = await user.post('/teams', { name: 'Full' });
  const names = Array.from({ length: 499 }, (_, index) => `Member ${index}`);
  await user.post(`/teams/${team.id}/members`, { names });
  const { inviteCode } = await user.post(`/teams/${team.id}/invite`);
  const expected = { status: 409, code: 'teamFull', details: { max: 500 } };
  await assert.rejects(user.post(`/teams/${team.id}/members`, { names: ['Ai'] }), expected);
  await assert.rejects((await server.signUp()).post('/teams/join', { code: inviteCode }), expected);
});

test("a person's 51st team is refused", async () => {
  const founder = await server.signUp();
  const createTeam = () => founder.post('/teams', { name: 'Team' });
  await repeatAction(50, createTeam);
  await assert.rejects(createTeam(), { status: 409, code: 'tooManyTeams', details: { max: 50 } });
});

test("the 201st event of a calendar's month is refused", async () => {
  const [calendar] = (await user.get('/calendars')).items;
  const [first, ...otherOccurrences] = Array.from({ length: 50 }, (_, minute) => ({
    start: new Date(Date.UTC(2027, 0, 9, 0, minute)).toISOString(),
    end: '2027-01-09T02:00:00Z',
  }));
  const event = { ...first, title: 'Practice', calendarId: calendar.id };
  await repeatAction(4, () => user.post('/events', { ...event, otherOccurrences }));
  await assert.rejects(user.post('/events', event), { code: 'monthFull', details: { max: 200 } });
});

test('a schedule request for 401 days is refused', async () => {
  await listEvents(user, '2027-01-01T00:00:00Z', '2028-02-05T00:00:00Z');
  await assert.rejects(listEvents(user, '2027-01-01T00:00:00Z', '2028-02-06T00:00:00Z'), {
    fields: { to: { code: 'rangeTooLong', max: 400 } },
  });
});

test('a page of 201 rows is refused', async () => {
  await user.get('/matches?limit=200');
  await assert.rejects(user.get('/matches?limit=201'), {
    fields: { limit: { code: 'outOfRange', min: 1, max: 200 } },
  });
});

test('a JSON body above 256 KB is refused', async () => {
  await user.patch('/me', { padding: 'x'.repeat(255 * 1024) });
  await assert.rejects(user.patch('/me', { padding: 'x'.repeat(256 * 1024) }), {
    status: 413,
    code: 'tooLarge',
  });
});

for (const [description, json] of [
  ['100,000 nested arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['80,000 objects', JSON.stringify(Array(80_000).fill({}))],
]) {
  for (const field of ['date', 'games']) {
    test(`a match with ${description} as its ${field} is refused`, async () => {
      // Substituted as text, since JSON.stringify overflows the stack on the nested arrays.
      const input = buildMatchInput([user], [CHOPPER], { [field]: 'placeholder' });
      const body = JSON.stringify(input).replace('"placeholder"', json);
      const headers = { 'content-type': 'application/json' };
      assert.equal((await user.http.post('/matches', body, { headers })).status, 400);
    });
  }
}

test('a socket event above 256 KB closes the socket', async () => {
  const socket = await server.connect(user);
  await assert.rejects(sendMessage(socket, user, 'x'.repeat(256 * 1024)), /disconnected/);
});

test('a photo above 10 MB is refused', async () => {
  await assert.rejects(uploadPhoto(user, Buffer.alloc(10 * MEGABYTE + 1)), PHOTO_TOO_LARGE);
});

test('a photo above 50 megapixels is refused', async () => {
  const png = await createImage(10_000, 5001).png({ compressionLevel: 1 }).toBuffer();
  await assert.rejects(uploadPhoto(user, png), PHOTO_TOO_LARGE);
});

test('concurrent progressive photos are accepted', async () => {
  const jpeg = await createImage(4800, 4800)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const profiles = await Promise.all(Array.from({ length: 4 }, () => uploadPhoto(user, jpeg)));
  assert.ok(profiles.every(({ photoUrl }) => photoUrl));
});

test('an SVG uploaded as a JPEG is refused', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="7000" height="7000"/>';
  await assert.rejects(uploadPhoto(user, svg), { status: 400, code: 'notAPhoto' });
});

test('a sign-in after 10 wrong passwords is refused', async () => {
  await repeatAction(10, () =>
    assert.rejects(server.signIn({ ...user, password: 'not-the-password' }), { status: 401 }),
  );
  await assert.rejects(server.signIn(user), { status: 429, code: 'tooManyPasswords' });
});

test('a join after 10 wrong invite codes is refused', async () => {
  const joinTeam = () => user.post('/teams/join', { code: 'ABCD2345' });
  await repeatAction(10, () => assert.rejects(joinTeam(), { status: 410 }));
  await assert.rejects(joinTeam(), { status: 429, code: 'tooManyInviteTries' });
});

test('the 21st unanswered message to a stranger is refused', async () => {
  const stranger = await server.signUp('Mei Kudo', { discoverable: true });
  const socket = await server.connect(await server.signUp());
  assert.equal((await sendMessages(socket, stranger, 20)).message.seq, 20);
  assert.equal((await sendMessage(socket, stranger)).error.code, 'tooManyUnanswered');
});

test('the 21st conversation with a stranger is refused', async () => {
  const socket = await server.connect(user);
  const sendToNewContact = async () =>
    sendMessage(socket, await server.signUp('Mei Kudo', { discoverable: true }));
  await repeatAction(20, async () => assert.equal((await sendToNewContact()).message.seq, 1));
  assert.equal((await sendToNewContact()).error.code, 'tooManyNewContacts');
});
