import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildMatchInput, CHOPPER, createMatchClub, parseGames } from '../support/matches.js';
import { PRACTICE } from '../support/practices.js';
import { waitForChange } from '../support/server.js';
import { testContract, testParity } from './testContract.js';

const createClubWithMatch = async (backend) => {
  const club = await createMatchClub(backend);
  const event = await club.admin.post('/events', { ...PRACTICE, calendarId: club.team.calendarId });
  const match = await club.recordMatch([club.treasurer], [CHOPPER], { eventId: event.id });
  return { ...club, event, match, matchPath: `/matches/${match.id}` };
};

const assertFieldError = (request, field, expectedCode) =>
  assert.rejects(request, ({ status, fields }) => {
    assert.deepEqual([status, fields?.[field]?.code], [400, expectedCode]);
    return true;
  });

testParity('POST /matches', async (backend) => (await createClubWithMatch(backend)).match);

testParity('PATCH /matches/:id', async (backend) => {
  const { admin, matchPath } = await createClubWithMatch(backend);
  return admin.patch(matchPath, { games: parseGames('10-12') });
});

testContract('createdAt is accepted as updatedAt for the first edit only', async (backend) => {
  const { admin, match, matchPath } = await createClubWithMatch(backend);
  const games = parseGames('10-12');
  const { createdAt } = await admin.patch(matchPath, { games, updatedAt: match.createdAt });
  await assert.rejects(admin.patch(matchPath, { games, updatedAt: createdAt }), {
    code: 'staleEdit',
  });
});

testContract('an invalid match is rejected with the field and the cause', async ({ signUp }) => {
  const user = await signUp();
  for (const [overrides, field, expectedCode] of [
    [{ games: parseGames('11-10') }, 'games[0]', 'marginTooSmall'],
    [{ games: parseGames('11-5 5-11') }, 'games', 'matchTied'],
    [{ games: [] }, 'games', 'wrongCount'],
    [{ games: Array(8).fill({ a: 11, b: 0 }) }, 'games', 'wrongCount'],
    [{ games: [null] }, 'games[0]', 'required'],
    [{ games: [{ a: '11', b: 5 }] }, 'games[0].a', 'invalid'],
    [{ format: 'doubles' }, 'sideA', 'wrongSideSize'],
    [{ sideA: 'me' }, 'sideA', 'invalid'],
    [{ sideA: undefined }, 'sideA', 'required'],
    [{ sideB: [{}] }, 'sideB[0]', 'invalid'],
    [{ sideB: [null] }, 'sideB[0]', 'required'],
    [{ sideB: [{ guestName: '　' }] }, 'sideB[0].guestName', 'required'],
    [{ sideB: [{ userId: user.id }] }, 'sideB', 'playerRepeated'],
    [{ sideA: [{ guestName: 'ＪＵＮ　ＨＡＲＡ' }] }, 'sideB', 'playerRepeated'],
    [{ sideB: [{ userId: randomUUID() }] }, 'sideB', 'playerNotMember'],
  ]) {
    await assertFieldError(
      user.post('/matches', buildMatchInput([user], [CHOPPER], overrides)),
      field,
      expectedCode,
    );
  }
});

testContract('a team match rejects a user from outside the team', async (backend) => {
  const { member, recordMatch } = await createMatchClub(backend);
  await assertFieldError(
    recordMatch([member], [await backend.signUp()]),
    'sideB',
    'playerNotMember',
  );
});

testContract('a personal match rejects a team event', async (backend) => {
  const { member, event } = await createClubWithMatch(backend);
  const input = buildMatchInput([member], [CHOPPER], { eventId: event.id });
  await assertFieldError(member.post('/matches', input), 'eventId', 'eventUnavailable');
});

testContract(
  'a member who is neither recorder nor admin cannot change a match',
  async (backend) => {
    const { treasurer, matchPath } = await createClubWithMatch(backend);
    await assert.rejects(treasurer.patch(matchPath, { date: '2027-01-01' }), { status: 403 });
    await assert.rejects(treasurer.delete(matchPath), { status: 403 });
  },
);

testContract('an outsider gets 404 for every read of a team', async (backend) => {
  const { team, member, matchPath, matchesPath, rankingsPath } = await createClubWithMatch(backend);
  const outsider = await backend.signUp();
  for (const path of [
    matchPath,
    matchesPath,
    rankingsPath,
    `/recent-players?teamId=${team.id}`,
    `/players/${member.id}/record`,
  ]) {
    await assert.rejects(outsider.get(path), { status: 404 });
  }
});

testContract('a personal match is hidden from teammates', async ({ createClub }) => {
  const { admin, member } = await createClub();
  const { id } = await member.post('/matches', buildMatchInput([member], [CHOPPER]));
  await assert.rejects(admin.get(`/matches/${id}`), { status: 404 });
});

testContract('a late repeat does not revive a deleted match', async (backend) => {
  const { admin, member, match, matchPath, recordMatch } = await createClubWithMatch(backend);
  await admin.delete(matchPath);
  await assert.rejects(recordMatch([member], [CHOPPER], { id: match.id }), { status: 404 });
});

testContract('an edit from a stale copy is rejected', async (backend) => {
  const { admin, member, match, matchPath } = await createClubWithMatch(backend);
  await admin.patch(matchPath, { date: '2027-01-01' });
  await assert.rejects(member.patch(matchPath, match), { code: 'staleEdit' });
});

testContract('a match stays editable after its player is removed', async (backend) => {
  const { team, admin, treasurer, match, matchPath } = await createClubWithMatch(backend);
  await admin.delete(`/teams/${team.id}/members/${treasurer.id}`);
  const { winner } = await admin.patch(matchPath, { ...match, games: parseGames('3-11') });
  assert.equal(winner, 'B');
});

testContract('deleting an event unlinks its matches', async (backend) => {
  const { admin, event, matchPath } = await createClubWithMatch(backend);
  await admin.delete(`/events/${event.id}`);
  assert.equal((await admin.get(matchPath)).eventId, null);
});

testContract('the list pages by date and then by entry, newest first', async (backend) => {
  const { member, matchesPath, recordMatch } = await createMatchClub(backend);
  const first = await recordMatch([member], [CHOPPER]);
  const older = await recordMatch([member], [CHOPPER], { date: '2026-12-01' });
  const last = await recordMatch([member], [CHOPPER]);
  const firstPage = await member.get(`${matchesPath}&limit=1`);
  const secondPage = await member.get(`${matchesPath}&limit=2&cursor=${firstPage.next}`);
  assert.deepEqual(firstPage.items, [last]);
  assert.deepEqual(secondPage, { items: [first, older], next: null });
});

testContract(
  'recent players are own opponents first, then the guests of others',
  async (backend) => {
    const { team, admin, member, recordMatch } = await createMatchClub(backend);
    await recordMatch([member], [admin]);
    await recordMatch([admin], [{ guestName: 'JunHara' }]);
    await recordMatch([admin], [CHOPPER]);
    const { items } = await member.get(`/recent-players?teamId=${team.id}`);
    assert.deepEqual(
      items.map(({ displayName, playStyle }) => [displayName, playStyle]),
      [
        ['Aoi Mori', null],
        ['Jun Hara', 'shakehand_cut'],
      ],
    );
  },
);

testContract('teammates are notified of a new match', async (backend) => {
  const { admin, member, recordMatch } = await createMatchClub(backend);
  const socket = await backend.connect(admin);
  const { id } = await recordMatch([member], [CHOPPER]);
  await assert.doesNotReject(waitForChange(socket, 'matches', id));
});
