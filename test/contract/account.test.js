import assert from 'node:assert/strict';
import { buildMatchInput, CHOPPER, createMatchClub } from '../support/matches.js';
import { createStrangers, sendMessage } from '../support/messages.js';
import { createClubWithPractice, GYM_FEE, PRACTICE } from '../support/practices.js';
import { testContract, testParity } from './testContract.js';

const deleteAccount = (user) => user.delete('/me', { password: user.password });

testContract('a wrong password deletes nothing', async (backend) => {
  const user = await backend.signUp();
  await assert.rejects(user.delete('/me', { password: 'wrong' }), { code: 'wrongPassword' });
  assert.equal((await user.get('/me')).id, user.id);
});

testContract('a deleted account has no session and cannot sign in', async (backend) => {
  const user = await backend.signUp();
  await user.post('/matches', buildMatchInput([user], [CHOPPER]));
  await deleteAccount(user);
  await assert.rejects(user.get('/me'), { code: 'signedOut' });
  await assert.rejects(backend.signIn(user), { code: 'wrongCredentials' });
});

testContract('the refusal of a last admin names the teams', async (backend) => {
  const { admin, team } = await backend.createClub();
  await admin.post('/teams', { name: 'Solo' });
  await assert.rejects(deleteAccount(admin), {
    status: 409,
    code: 'handOverTeams',
    details: { teams: [{ id: team.id, name: team.name }] },
  });
});

testContract('a team with no other account holder is deleted', async (backend) => {
  const [admin, stranger] = await createStrangers(backend);
  const team = await admin.post('/teams', { name: 'Solo' });
  const { inviteCode: code } = await admin.post(`/teams/${team.id}/invite`);
  await deleteAccount(admin);
  await assert.rejects(stranger.post('/teams/join', { code }), { code: 'inviteInvalid' });
});

testContract('each deleted member keeps a nameless payment line', async (backend) => {
  const { admin, treasurer, member, expensePath } = await createClubWithPractice(backend, {
    expense: GYM_FEE,
  });
  await deleteAccount(treasurer);
  await deleteAccount(member);
  const { payments } = await admin.get(expensePath);
  assert.deepEqual(payments.map(({ displayName }) => displayName).sort(), ['', '', 'Aoi Mori']);
});

testContract('a team match keeps its deleted player', async (backend) => {
  const { admin, member, recordMatch } = await createMatchClub(backend);
  const { id } = await recordMatch([member], [admin]);
  await deleteAccount(member);
  const [player] = (await admin.get(`/matches/${id}`)).sideA;
  assert.deepEqual([player.userId, player.displayName], [member.id, '']);
});

testContract('sent messages leave the preview and the unread count', async (backend) => {
  const [user, contact] = await createStrangers(backend);
  await sendMessage(contact.socket, user, 'Question');
  await sendMessage(user.socket, contact, 'Reply');
  await deleteAccount(user);
  const { items, unreadTotal } = await contact.get('/conversations');
  assert.deepEqual([items[0].lastMessageText, unreadTotal], ['Question', 0]);
});

const exportActiveMember = async (backend) => {
  const club = await createClubWithPractice(backend, { expense: GYM_FEE });
  const { admin, treasurer: user, team } = club;
  const calendar = (await user.get('/calendars')).items.find(({ teamId }) => !teamId);
  await user.post('/events', { ...PRACTICE, title: 'Serve drills', calendarId: calendar.id });
  await user.put(club.getAnswerPath(user), { answer: 'yes' });
  await user.post('/matches', buildMatchInput([user], [admin], { teamId: team.id }));
  await sendMessage(await backend.connect(user), admin, 'Sent text');
  await sendMessage(await backend.connect(admin), user, 'Received text');
  await user.post('/reports', { userId: admin.id, reason: 'spam' });
  return { ...club, data: await user.get('/me/export') };
};

const SERVER_ONLY_SECTIONS = [
  'addedVisitors',
  'retainedPayments',
  'paymentHistory',
  'leagues',
  'announcements',
  'announcementReads',
];

testParity('an export', async (backend) => {
  const { data } = await exportActiveMember(backend);
  for (const section of SERVER_ONLY_SECTIONS) delete data[section];
  return { ...data, profile: { ...data.profile, email: null } };
});

testContract('an export has the caller’s data and nobody else’s', async (backend) => {
  const { data, admin, treasurer, member } = await exportActiveMember(backend);
  const ownValues = [treasurer.email, 'Serve drills', 'Gym fee', 'Sent text'];
  const otherValues = [admin.email, admin.displayName, member.id, 'Received text'];
  const exportedValues = [...ownValues, ...otherValues].filter((value) =>
    JSON.stringify(data).includes(value),
  );
  assert.deepEqual(exportedValues, ownValues);
});
