import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { buildMatchInput } from '../../../../test/support/matches.js';
import { GYM_FEE, PRACTICE } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';
import { listColumnsContaining } from '../../../../test/support/userReferences.js';
import { retainPaidPayments } from '../fees/paymentQueries.js';

const server = await startTestServer();
const { db } = server.context;
const startTime = server.clock.now().toISOString();
beforeEach(() => server.clock.set(startTime));
after(server.stop);

/** `listed` has no account, and `newcomer` is the same person. Both have a line for one fee. */
const createClub = async () => {
  const club = await server.createClub();
  const { admin, team } = club;
  const membersPath = `/teams/${team.id}/members`;
  const { items } = await admin.post(membersPath, { names: ['Haru Sano'] });
  const listed = { id: items[0].userId };
  server.clock.advance(60_000);
  const newcomer = await club.join('Haru');
  const event = await admin.post('/events', {
    ...PRACTICE,
    calendarId: team.calendarId,
    attendanceEnabled: true,
    expense: GYM_FEE,
  });
  return {
    ...club,
    event,
    listed,
    newcomer,
    setAnswer: (user, body) => admin.put(`/events/${event.id}/attendance/${user.id}`, body),
    markPaid: (user, method) =>
      admin.put(`/expenses/${event.expenseId}/payments/${user.id}`, { status: 'paid', method }),
    recordMatch: (sideA, sideB) =>
      admin.post('/matches', buildMatchInput(sideA, sideB, { teamId: team.id })),
    linkMember: ({ caller = admin, source = listed, target = newcomer } = {}) =>
      caller.post(`${membersPath}/${source.id}/link`, { accountUserId: target.id }),
  };
};

const linkAndExport = async ({ linkMember, newcomer }) => {
  await linkMember();
  return newcomer.get('/me/export');
};

const createLeague = ({ team, admin }, players) =>
  admin.post('/leagues', {
    teamId: team.id,
    date: '2027-01-07',
    players: players.map(({ id }) => ({ userId: id })),
  });

test('the account takes the earlier joining date', async () => {
  const { memberships } = await linkAndExport(await createClub());
  assert.equal(memberships[0].joinedAt, startTime);
});

test('an answer moves with its note', async () => {
  const club = await createClub();
  await club.setAnswer(club.listed, { answer: 'yes', note: 'From 19:30' });
  const [{ answer, note }] = (await linkAndExport(club)).answers;
  assert.deepEqual([answer, note], ['yes', 'From 19:30']);
});

test("of two answers, the account's stays", async () => {
  const club = await createClub();
  await club.setAnswer(club.newcomer, { answer: 'no' });
  await club.setAnswer(club.listed, { answer: 'yes' });
  assert.equal((await linkAndExport(club)).answers[0].answer, 'no');
});

test('a paid line moves with its method', async () => {
  const club = await createClub();
  await club.markPaid(club.listed, 'paypay');
  const [{ status, amount, method }] = (await linkAndExport(club)).payments;
  assert.deepEqual([status, amount, method], ['paid', 1000, 'paypay']);
});

test('two paid lines add up once, although the request is repeated', async () => {
  const club = await createClub();
  await club.markPaid(club.listed);
  await club.markPaid(club.newcomer);
  await Promise.allSettled([club.linkMember(), club.linkMember()]);
  assert.equal((await club.newcomer.get('/me/export')).payments[0].amount, 2000);
});

test("a merged line's history has both lines' entries and then the merge", async () => {
  const club = await createClub();
  await club.markPaid(club.listed);
  const { paymentHistory } = await linkAndExport(club);
  assert.deepEqual(
    paymentHistory.map(({ action, status }) => `${action} ${status}`),
    ['created unpaid', 'created unpaid', 'updated paid', 'updated paid'],
  );
});

test('singles and doubles count for the account in the rankings', async () => {
  const { team, admin, member, treasurer, listed, newcomer, ...club } = await createClub();
  await club.recordMatch([listed], [admin]);
  await club.recordMatch([admin, member], [treasurer, listed]);
  await club.recordMatch([newcomer], [member]);
  await club.linkMember();
  const { items } = await admin.get(`/teams/${team.id}/rankings`);
  const { wins, losses } = items.find(({ userId }) => userId === newcomer.id);
  assert.deepEqual([wins, losses], [2, 1]);
});

test('only the append-only log still refers to the linked member', async () => {
  const club = await createClub();
  const { admin, member, treasurer, listed, event } = club;
  await club.setAnswer(listed, { answer: 'yes' });
  await club.markPaid(listed);
  await retainPaidPayments(db, [event.expenseId]);
  await club.recordMatch([listed], [admin]);
  await club.recordMatch([admin, member], [treasurer, listed]);
  await createLeague(club, [listed, admin, member]);
  await club.linkMember();
  assert.deepEqual(await listColumnsContaining(db, listed.id), ['payment_log.user_id']);
});

test('two players of one match cannot be linked', async () => {
  const { listed, newcomer, recordMatch, linkMember } = await createClub();
  const { id: matchId, date } = await recordMatch([listed], [newcomer]);
  await assert.rejects(linkMember(), { code: 'sharedMatch', details: { matchId, date } });
});

test('two players of one league cannot be linked', async () => {
  const club = await createClub();
  await createLeague(club, [club.listed, club.newcomer, club.admin]);
  await assert.rejects(club.linkMember(), { code: 'sharedLeague' });
});

test('only an admin links', async () => {
  const { newcomer, linkMember } = await createClub();
  await assert.rejects(linkMember({ caller: newcomer }), { status: 403 });
});

test('the source must have no account', async () => {
  const { member, linkMember } = await createClub();
  await assert.rejects(linkMember({ source: member }), { code: 'memberHasAccount' });
});

test('the target must have an account', async () => {
  const { listed, linkMember } = await createClub();
  await assert.rejects(linkMember({ target: listed }), { code: 'memberHasNoAccount' });
});

test('the target must be in the team', async () => {
  const { linkMember } = await createClub();
  await assert.rejects(linkMember({ target: await server.signUp() }), { status: 404 });
});
