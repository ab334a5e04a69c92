import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildLeagueMatch, createLeagueClub } from '../../../../test/support/leagues.js';
import { createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const buildGuests = (count) =>
  Array.from({ length: count }, (_, index) => ({ guestName: `Guest ${index}` }));

test('a split turnout becomes labelled leagues, listed before older ones', async () => {
  const { member, input, team } = await createLeagueClub(server);
  await member.post('/leagues', { ...input, groups: [...input.groups, buildGuests(12)] });
  const firstPage = await member.get(`/leagues?teamId=${team.id}&limit=2`);
  const secondPage = await member.get(`/leagues?teamId=${team.id}&cursor=${firstPage.next}`);
  const labels = [...firstPage.items, ...secondPage.items].map(({ label }) => label);
  assert.deepEqual(labels, ['A', 'B', null]);
});

test('a repeated create returns the same leagues', async () => {
  const { member, input } = await createLeagueClub(server);
  const body = { ...input, id: randomUUID() };
  assert.deepEqual(await member.post('/leagues', body), await member.post('/leagues', body));
});

test('invalid settings are refused with the field and its cause', async () => {
  const { member, input } = await createLeagueClub(server);
  const { admin: outsider, event } = await createClubWithPractice(server);
  for (const [overrides, field, expectedCode] of [
    [{ groups: [buildGuests(2)] }, 'groups[0]', 'wrongCount'],
    [{ groups: [buildGuests(13)] }, 'groups[0]', 'wrongCount'],
    [{ groups: [null] }, 'groups[0]', 'required'],
    [{ groups: [[...buildGuests(2), null]] }, 'groups[0][2]', 'required'],
    [{ groups: [buildGuests(3), buildGuests(3)] }, 'groups', 'leaguePlayerRepeated'],
    [{ groups: [[...buildGuests(2), { userId: outsider.id }]] }, 'groups', 'playerNotMember'],
    [{ eventId: event.id }, 'eventId', 'eventUnavailable'],
    [{ bestOf: 4 }, 'bestOf', 'invalid'],
  ]) {
    await assert.rejects(
      member.post('/leagues', { ...input, ...overrides }),
      ({ fields }) => fields?.[field]?.code === expectedCode,
    );
  }
});

test('an outsider can neither read nor write a league', async () => {
  const { input, team, leaguePath } = await createLeagueClub(server);
  const outsider = await server.signUp();
  for (const [method, path, body] of [
    ['get', leaguePath],
    ['get', `/leagues?teamId=${team.id}`],
    ['post', '/leagues', input],
    ['post', `${leaguePath}/matches`, buildLeagueMatch(0, 1)],
    ['post', `${leaguePath}/forfeits`, { indexA: 0, indexB: 1 }],
    ['delete', leaguePath],
  ]) {
    await assert.rejects(outsider[method](path, body), { code: 'notFound' });
  }
});

test('a member who did not start a league cannot delete it', async () => {
  const { treasurer, leaguePath } = await createLeagueClub(server);
  await assert.rejects(treasurer.delete(leaguePath), { code: 'forbidden' });
});

test('deleting a league keeps its matches', async () => {
  const { member, leaguePath } = await createLeagueClub(server);
  const match = await member.post(`${leaguePath}/matches`, buildLeagueMatch(0, 1));
  await member.delete(leaguePath);
  assert.deepEqual(await member.get(`/matches/${match.id}`), { ...match, leagueId: null });
});
