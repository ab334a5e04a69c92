import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { buildMatchInput, CHOPPER } from '../../../../test/support/matches.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const users = await Promise.all(
  ['Aoi', 'Kenji', 'Mei', 'Ren', 'Yui'].map((name) => server.signUp(name)),
);
const [admin] = users;
const DATES = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];

const getGameDifference = (games) => games.reduce((sum, { a, b }) => sum + Math.sign(a - b), 0);

const gameArbitrary = fc.tuple(fc.nat(14), fc.boolean()).map(([loser, isWonByA]) => {
  const winner = Math.max(11, loser + 2);
  return isWonByA ? { a: winner, b: loser } : { a: loser, b: winner };
});

const matchArbitrary = fc
  .record({
    players: fc.shuffledSubarray(
      [...users.map(({ id }) => ({ id })), CHOPPER, { guestName: 'Emi' }],
      { minLength: 4 },
    ),
    sideSize: fc.constantFrom(1, 2),
    date: fc.constantFrom(...DATES),
    games: fc
      .array(gameArbitrary, { minLength: 1, maxLength: 7 })
      .filter((games) => getGameDifference(games) !== 0),
  })
  .map(({ players, sideSize, date, games }) =>
    buildMatchInput(players.slice(0, sideSize), players.slice(-sideSize), { date, games }),
  );

const operationArbitrary = fc.record({
  type: fc.constantFrom('create', 'create', 'create', 'replace', 'rescore', 'delete'),
  index: fc.nat(),
  input: matchArbitrary,
});

const filterArbitrary = fc.record(
  {
    from: fc.constantFrom(...DATES.slice(0, 2)),
    to: fc.constantFrom(...DATES.slice(1)),
    format: fc.constantFrom('singles', 'doubles'),
    minMatches: fc.integer({ min: 1, max: 3 }),
  },
  { requiredKeys: [] },
);

/** Applies `operations` through the API, and resolves to the inputs of the remaining matches. */
const applyOperations = async (teamId, operations) => {
  const inputsById = new Map();
  for (const { type, index, input } of operations) {
    const id = Array.from(inputsById.keys())[index % inputsById.size];
    if (type === 'create' || !id) {
      inputsById.set((await admin.post('/matches', { ...input, teamId })).id, input);
    } else if (type === 'delete') {
      await admin.delete(`/matches/${id}`);
      inputsById.delete(id);
    } else {
      const changes = type === 'rescore' ? { games: input.games } : input;
      await admin.patch(`/matches/${id}`, changes);
      inputsById.set(id, { ...inputsById.get(id), ...changes });
    }
  }
  return Array.from(inputsById.values());
};

/** The reference count, which shares no code with core/matches. */
const countRankings = (matches, members, { from = '0', to = '9', format, minMatches = 1 }) => {
  const rows = members.map(({ id }) => ({ userId: id, wins: 0, losses: 0, gameDifference: 0 }));
  for (const match of matches) {
    if (match.date < from || match.date > to || (format && match.format !== format)) continue;
    for (const [side, sign] of [
      [match.sideA, 1],
      [match.sideB, -1],
    ]) {
      const difference = sign * getGameDifference(match.games);
      for (const row of rows.filter(({ userId }) =>
        side.some((player) => player.userId === userId),
      )) {
        row[difference > 0 ? 'wins' : 'losses'] += 1;
        row.gameDifference += difference;
      }
    }
  }
  const ranked = rows.filter(({ wins, losses }) => wins + losses >= minMatches);
  const isAhead = (left, right) =>
    (left.wins * right.losses - right.wins * left.losses ||
      left.gameDifference - right.gameDifference) > 0;
  return ranked
    .map((row) => ({ ...row, rank: 1 + ranked.filter((other) => isAhead(other, row)).length }))
    .sort((left, right) => left.rank - right.rank);
};

const createTeam = async () => {
  const { id } = await admin.post('/teams', { name: 'Urawa TTC' });
  const { inviteCode } = await admin.post(`/teams/${id}/invite`);
  for (const user of users.slice(1)) await user.post('/teams/join', { code: inviteCode });
  return id;
};

test('rankings equal a plain count after random matches, edits, deletions and a removal', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 6, maxLength: 20 }),
      fc.array(filterArbitrary, { minLength: 3, maxLength: 3 }),
      async (operations, filters) => {
        const teamId = await createTeam();
        try {
          const matches = await applyOperations(teamId, operations);
          await admin.delete(`/teams/${teamId}/members/${users.at(-1).id}`);
          for (const filter of [{}, ...filters]) {
            const { items } = await admin.get(
              `/teams/${teamId}/rankings?${new URLSearchParams(filter)}`,
            );
            const actual = items.map(({ displayName, photoUrl, ...row }) => row);
            assert.deepEqual(actual, countRankings(matches, users.slice(0, -1), filter));
          }
        } finally {
          // Shrinking a failure would otherwise reach the limit of teams per user.
          await admin.delete(`/teams/${teamId}`, { name: 'Urawa TTC' });
        }
      },
    ),
    { seed: 20270107, numRuns: 25 },
  ));
