import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import ICAL from 'ical.js';
import { createClubWithPractice, PRACTICE } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const createFeedPath = async (user) => new URL((await user.post('/me/feed')).url).pathname;

const readEvents = async (path) =>
  ICAL.Component.fromString(await server.anonymous.get(path))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));

const createClubWithFeed = async (eventOverrides) => {
  const club = await createClubWithPractice(server, eventOverrides);
  return { ...club, path: await createFeedPath(club.member) };
};

const readEventRange = async (path) => {
  const [{ startDate, endDate }] = await readEvents(path);
  return [startDate.toString(), endDate.toString()];
};

for (const hostZone of ['America/Los_Angeles', 'Asia/Tokyo', 'UTC']) {
  test(`a timed event keeps its instants on a host in ${hostZone}`, async () => {
    process.env.TZ = hostZone;
    const { path } = await createClubWithFeed();
    assert.deepEqual(await readEventRange(path), ['2027-01-09T10:00:00Z', '2027-01-09T12:00:00Z']);
  });

  test(`an all-day event keeps its dates on a host in ${hostZone}`, async () => {
    process.env.TZ = hostZone;
    const { path } = await createClubWithFeed({
      allDay: true,
      start: '2027-02-01',
      end: '2027-02-03',
    });
    assert.deepEqual(await readEventRange(path), ['2027-02-01', '2027-02-03']);
  });
}

test('without PUBLIC_URL, the URL has the port that PORT=0 selected', async () => {
  const { url } = await (await server.signUp()).post('/me/feed');
  assert.equal(new URL(url).origin, server.url);
});

test('emoji, commas and line breaks are intact', async () => {
  const fields = {
    title: '練習🏓, A; B \\n',
    place: '駒場体育館, "2F"',
    note: `${'🏓あ'.repeat(60)}\nEND:VEVENT\nBEGIN:VEVENT`,
  };
  const { path } = await createClubWithFeed(fields);
  const texts = (await readEvents(path)).map((event) => [
    event.summary,
    event.location,
    event.description,
  ]);
  assert.deepEqual(texts, [[fields.title, fields.place, `Urawa TTC\n${fields.note}`]]);
});

test('an edit keeps the UID and increases the sequence', async () => {
  const { admin, eventPath, path } = await createClubWithFeed();
  const [original] = await readEvents(path);
  server.clock.advance(1000);
  await admin.patch(eventPath, { title: 'Drills' });
  const [{ uid, summary, sequence }] = await readEvents(path);
  assert.deepEqual([uid, summary, sequence], [original.uid, 'Drills', original.sequence + 1]);
});

test('a cancelled event has the cancelled status and the reason', async () => {
  const { admin, eventPath, path } = await createClubWithFeed();
  await admin.put(`${eventPath}/cancellation`, { reason: 'Snow' });
  const [{ component, summary, description }] = await readEvents(path);
  assert.deepEqual(
    [component.getFirstPropertyValue('status'), summary, description],
    ['CANCELLED', 'Cancelled: Practice', 'Urawa TTC\nSnow'],
  );
});

test("after leaving a team, only the owner's personal events remain", async () => {
  const { team, admin, member, path } = await createClubWithFeed();
  for (const user of [admin, member]) {
    const calendar = (await user.get('/calendars')).items.find(({ teamId }) => !teamId);
    await user.post('/events', { ...PRACTICE, calendarId: calendar.id, title: user.displayName });
  }
  await member.delete(`/teams/${team.id}/members/${member.id}`);
  assert.deepEqual(
    (await readEvents(path)).map(({ summary }) => summary),
    [member.displayName],
  );
});

const REVOCATIONS = {
  'a new address': (user) => user.post('/me/feed'),
  'deleting the feed': (user) => user.delete('/me/feed'),
  'deleting the account': (user) => user.delete('/me', { password: user.password }),
};

for (const [description, revokeFeed] of Object.entries(REVOCATIONS)) {
  test(`${description} revokes the address`, async () => {
    const user = await server.signUp();
    const path = await createFeedPath(user);
    await revokeFeed(user);
    await assert.rejects(server.anonymous.get(path), { status: 404 });
  });
}

test('an unchanged feed responds with 304', async () => {
  const { path } = await createClubWithFeed();
  const { headers } = await server.anonymous.http.get(path);
  server.clock.advance(60_000);
  const response = await server.anonymous.http.get(path, {
    headers: { 'if-none-match': headers.etag },
  });
  assert.equal(response.status, 304);
});
