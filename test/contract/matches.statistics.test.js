import assert from 'node:assert/strict';
import { buildMatchInput, CHOPPER, createMatchClub, parseGames } from '../support/matches.js';
import { createClubWithPractice, PRACTICE } from '../support/practices.js';
import { testContract, testParity } from './testContract.js';

const createSeason = async (backend) => {
  const club = await createMatchClub(backend);
  const { admin, treasurer, member, recordMatch } = club;
  const newcomer = await club.join('Ren Abe', { playStyle: 'all_round' });
  await admin.patch('/me', { playStyle: 'all_round' });
  await member.patch('/me', { playStyle: 'penhold_attack' });
  await recordMatch([member], [CHOPPER], { games: parseGames('12-10 5-11 11-13') });
  await recordMatch([CHOPPER, { guestName: 'Emi' }], [admin, member]);
  await recordMatch([member], [admin], { date: '2026-12-31' });
  await recordMatch([newcomer], [admin]);
  await recordMatch([member, admin], [treasurer, newcomer]);
  await member.post('/matches', buildMatchInput([member], [CHOPPER]));
  return { ...club, recordPath: `/players/${member.id}/record` };
};

testParity('GET /teams/:id/rankings', async (backend) => {
  const { member, rankingsPath } = await createSeason(backend);
  return member.get(rankingsPath);
});

testParity('GET /players/:userId/record', async (backend) => {
  const { member, recordPath } = await createSeason(backend);
  return member.get(recordPath);
});

testContract('each match against outsiders counts once for the team', async (backend) => {
  const { member, rankingsPath } = await createSeason(backend);
  assert.deepEqual((await member.get(rankingsPath)).outsiders.splits, [
    { key: 'singles', wins: 0, losses: 1 },
    { key: 'doubles', wins: 0, losses: 1 },
    { key: 'deuce', wins: 1, losses: 1 },
    { key: 'deciding', wins: 0, losses: 1 },
    { key: 'shakehand_cut', wins: 0, losses: 1 },
  ]);
});

testContract('styles ignore a match between members of the same style', async (backend) => {
  const { member, rankingsPath } = await createSeason(backend);
  assert.deepEqual((await member.get(rankingsPath)).styles, [
    { playStyle: 'penhold_attack', wins: 1, losses: 0, gameDifference: 3 },
    { playStyle: 'all_round', wins: 0, losses: 1, gameDifference: -3 },
  ]);
});

testContract('a pair is the same in either order', async (backend) => {
  const { admin, treasurer, member, join, recordMatch, rankingsPath } = await createSeason(backend);
  await recordMatch([admin, member], [treasurer, await join('Yui Ito')]);
  const [best] = (await member.get(rankingsPath)).pairs;
  assert.deepEqual(
    [best.players.map(({ userId }) => userId), best.wins],
    [[admin.id, member.id], 2],
  );
});

testContract('recent form covers team and personal matches', async (backend) => {
  const { member, recordPath } = await createSeason(backend);
  const { recentForm } = await member.get(recordPath);
  assert.deepEqual(
    recentForm.map(({ isWin }) => isWin),
    [true, true, false, false, true],
  );
});

testContract('a record has the totals of each month', async (backend) => {
  const { member, recordPath } = await createSeason(backend);
  const { months } = await member.get(recordPath);
  assert.deepEqual(months.slice(-2), [
    { month: '2026-12-01', wins: 1, losses: 0, gameDifference: 3 },
    { month: '2027-01-01', wins: 2, losses: 2, gameDifference: 2 },
  ]);
});

testContract('head-to-head covers team and personal matches', async (backend) => {
  const { member, recordPath } = await createSeason(backend);
  const [{ opponent, wins, losses }] = (await member.get(recordPath)).headToHead;
  assert.deepEqual([opponent.displayName, wins, losses], ['Jun Hara', 1, 2]);
});

testContract(
  "a teammate's record omits personal matches, other teams and practice",
  async (backend) => {
    const { admin, member, recordPath } = await createSeason(backend);
    const otherTeam = await member.post('/teams', { name: 'Morning Club' });
    await member.post('/matches', buildMatchInput([member], [CHOPPER], { teamId: otherTeam.id }));
    const { wins, losses, practice } = await admin.get(recordPath);
    assert.deepEqual({ wins, losses, practice }, { wins: 2, losses: 2, practice: null });
  },
);

testContract(
  'practice counts ended events that are marked and, in a team, attended',
  async (backend) => {
    const { team, admin } = await backend.createClub();
    const [personal] = (await admin.get('/calendars')).items;
    const addPersonalEvent = (overrides) =>
      admin.post('/events', { ...PRACTICE, calendarId: personal.id, ...overrides });
    const addTeamEvent = async (answer, overrides) => {
      const { id } = await admin.post('/events', {
        ...PRACTICE,
        calendarId: team.calendarId,
        attendanceEnabled: true,
        ...overrides,
      });
      await admin.put(`/events/${id}/attendance/${admin.id}`, { answer });
    };
    await addPersonalEvent({
      isPractice: true,
      start: '2027-01-01T00:00:00+09:00',
      end: '2027-01-01T00:30:00+09:00',
    });
    await addTeamEvent('yes');
    await addPersonalEvent();
    await addPersonalEvent({
      isPractice: true,
      allDay: true,
      start: '2027-01-02',
      end: '2027-01-03',
    });
    await addTeamEvent('maybe');
    await addTeamEvent('yes', { isPractice: false });
    await addTeamEvent('yes', { end: '2027-01-09T23:00:00+09:00' });
    backend.clock.set(PRACTICE.end);

    const { practice } = await admin.get(`/players/${admin.id}/record`);
    assert.deepEqual(practice.at(-1), { month: '2027-01-01', minutes: 150 });
  },
);

testContract('a cancelled practice adds no practice hours', async (backend) => {
  const { admin, eventPath, getAnswerPath } = await createClubWithPractice(backend, {
    start: '2027-01-05T19:00:00+09:00',
    end: '2027-01-05T21:00:00+09:00',
    isPractice: true,
  });
  await admin.put(getAnswerPath(admin), { answer: 'yes' });
  const getMinutes = async () =>
    (await admin.get(`/players/${admin.id}/record`)).practice.at(-1).minutes;
  assert.equal(await getMinutes(), 120);
  await admin.put(`${eventPath}/cancellation`, {});
  assert.equal(await getMinutes(), 0);
});
