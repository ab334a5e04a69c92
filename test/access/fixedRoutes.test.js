/** Installed phones and operators depend on these fields, although the app itself uses others. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildMatchInput, CHOPPER } from '../support/matches.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { team, admin, treasurer, member } = await server.createClub();
const teamPath = `/teams/${team.id}`;

const addEntry = (date, label, amount) =>
  treasurer.post(`${teamPath}/cashbook`, { date, label, amount });

const createLeague = (overrides) =>
  member.post('/leagues', {
    teamId: team.id,
    name: 'New Year Cup',
    date: '2027-01-07',
    players: [{ userId: admin.id }, { userId: member.id }, { guestName: CHOPPER.guestName }],
    ...overrides,
  });

test('a cashbook entry keeps the sign of its amount', async () => {
  const { date, label, amount } = await addEntry('2027-03-01', 'Balls', -800);
  assert.deepEqual({ date, label, amount }, { date: '2027-03-01', label: 'Balls', amount: -800 });
});

test('a cashbook entry of 0 yen is refused', async () => {
  await assert.rejects(addEntry('2027-03-01', 'Balls', 0), { status: 400 });
});

test('the statement sums the entries before and within its period', async () => {
  await addEntry('2026-12-31', 'Carried over', 10_000);
  await addEntry('2027-01-01', 'Subsidy', 5000);
  await addEntry('2027-01-31', 'Gym', -3000);
  const period = { from: '2027-01-01', to: '2027-01-31' };
  assert.deepEqual(await treasurer.get(`${teamPath}/statement?${new URLSearchParams(period)}`), {
    ...period,
    opening: 10_000,
    income: 5000,
    spending: 3000,
    closing: 12_000,
  });
});

test("the statement's CSV has a row for an entry", async () => {
  await addEntry('2027-02-02', 'Nets', -4000);
  const csv = await treasurer.get(`${teamPath}/statement.csv?from=2027-02-01&to=2027-02-28`);
  assert.match(csv, /^"2027-02-02",.*"Nets",,4000,/m);
});

test('a league created from players has the given id and name', async () => {
  const id = randomUUID();
  const league = await createLeague({ id });
  assert.deepEqual([league.id, league.name], [id, 'New Year Cup']);
});

test('a league with a repeated player is refused', async () => {
  await assert.rejects(createLeague({ players: [CHOPPER, CHOPPER, { userId: admin.id }] }), {
    fields: { players: { code: 'leaguePlayerRepeated' } },
  });
});

test('matches with leagueId decide the standings', async () => {
  const league = await createLeague();
  for (const [winner, loser] of [
    [CHOPPER, admin],
    [CHOPPER, member],
    [member, admin],
  ]) {
    await member.post(
      '/matches',
      buildMatchInput([winner], [loser], { teamId: team.id, leagueId: league.id }),
    );
  }
  const { standings } = await admin.get(`/leagues/${league.id}`);
  assert.deepEqual(
    standings.map(({ rank, player }) => [rank, player.displayName]),
    [
      [1, CHOPPER.guestName],
      [2, member.displayName],
      [3, admin.displayName],
    ],
  );
});

test('a match with leagueId is refused for a player outside the league', async () => {
  const league = await createLeague();
  const input = buildMatchInput([treasurer], [admin], { teamId: team.id, leagueId: league.id });
  await assert.rejects(member.post('/matches', input), {
    fields: { leagueId: { code: 'invalid' } },
  });
});

test('PATCH /me sets pushEnabled', async () => {
  assert.equal((await member.patch('/me', { pushEnabled: false })).pushEnabled, false);
});

test('PATCH /me stores equipment as racket and rubber', async () => {
  const { equipment, racket, rubber } = await member.patch('/me', {
    equipment: 'Viscaria / Tenergy',
  });
  assert.deepEqual([equipment, racket, rubber], ['Viscaria / Tenergy', 'Viscaria', 'Tenergy']);
});

test('PATCH /me ignores equipment beside racket', async () => {
  const user = await admin.patch('/me', { racket: 'Viscaria', equipment: 'x'.repeat(203) });
  assert.equal(user.equipment, 'Viscaria');
});
