import assert from 'node:assert/strict';
import { requestResetCode } from '../support/mail.js';
import { confirmEmail, listNoticeKinds, listNotices } from '../support/notifications.js';
import { createClubWithPractice, GYM_FEE } from '../support/practices.js';
import { testContract, testParity } from './testContract.js';

const SETTINGS_PATH = '/me/notification-settings';

testContract('a new event notifies the members but not its author', async (backend) => {
  const { admin, member } = await createClubWithPractice(backend);
  assert.deepEqual(await listNoticeKinds(member), ['eventCreated']);
  assert.deepEqual(await listNoticeKinds(admin), []);
});

testContract(
  'an event without attendance notifies when attendance is turned on',
  async (backend) => {
    const { admin, member, eventPath } = await createClubWithPractice(backend, {
      attendanceEnabled: false,
    });
    assert.deepEqual(await listNoticeKinds(member), []);
    await admin.patch(eventPath, { attendanceEnabled: true });
    assert.deepEqual(await listNoticeKinds(member), ['eventCreated']);
  },
);

testContract('a past event notifies nobody', async (backend) => {
  const { member } = await createClubWithPractice(backend, {
    allDay: true,
    start: '2027-01-05',
    end: '2027-01-06',
  });
  assert.deepEqual(await listNoticeKinds(member), []);
});

for (const [expected, changes] of [
  ['time', { end: '2027-01-09T20:00:00+09:00' }],
  ['place', { place: 'East gym' }],
  ['both', { start: '2027-01-09T18:00:00+09:00', place: 'East gym' }],
]) {
  testContract(`an edit reports the change "${expected}"`, async (backend) => {
    const { admin, member, eventPath } = await createClubWithPractice(backend);
    await admin.patch(eventPath, changes);
    const [{ kind, data }] = await listNotices(member);
    assert.deepEqual([kind, data.change], ['eventChanged', expected]);
  });
}

testContract('an edited note notifies nobody', async (backend) => {
  const { admin, member, eventPath } = await createClubWithPractice(backend);
  await admin.patch(eventPath, { note: 'Bring balls' });
  assert.deepEqual(await listNoticeKinds(member), ['eventCreated']);
});

testContract('a deleted event leaves a notice', async (backend) => {
  const { admin, member, eventPath } = await createClubWithPractice(backend);
  await admin.delete(eventPath);
  assert.deepEqual(await listNoticeKinds(member), ['eventDeleted', 'eventCreated']);
});

testContract('reading a notice marks it for the reader only', async (backend) => {
  const { member, treasurer } = await createClubWithPractice(backend);
  const [{ key }] = await listNotices(member);
  await member.post('/notices/read', { keys: [key] });
  assert.equal((await listNotices(member))[0].isRead, true);
  assert.equal((await listNotices(treasurer))[0].isRead, false);
});

testContract('answering an event reads its notice', async (backend) => {
  const { member, getAnswerPath } = await createClubWithPractice(backend);
  await member.put(getAnswerPath(member), { answer: 'yes' });
  assert.equal((await listNotices(member))[0].isRead, true);
});

testContract('a member who left has no notices or reminders of the team', async (backend) => {
  const { team, member } = await createClubWithPractice(backend, { expense: GYM_FEE });
  await member.delete(`/teams/${team.id}/members/${member.id}`);
  assert.deepEqual(await listNotices(member), []);
  assert.deepEqual(await member.get('/me/reminders'), {
    events: [],
    unpaid: null,
    hasContacts: false,
  });
});

testContract('unpaidDay "off" turns unpaidReminder off', async (backend) => {
  const user = await backend.signUp();
  await user.patch(SETTINGS_PATH, { unpaidDay: 'off' });
  assert.equal((await user.get(SETTINGS_PATH)).unpaidReminder, false);
});

testContract('the profile reports pushEnabled', async (backend) => {
  const user = await backend.signUp();
  await user.patch(SETTINGS_PATH, { pushEnabled: false });
  assert.equal((await user.get('/me')).pushEnabled, false);
});

testContract('a negative lead time responds 400', async (backend) => {
  const user = await backend.signUp();
  await assert.rejects(user.patch(SETTINGS_PATH, { eventLeadMinutes: -1 }), { status: 400 });
});

testContract('a mailed code confirms the address', async (backend) => {
  const user = await backend.signUp();
  await confirmEmail(backend, user);
  assert.equal((await user.get(SETTINGS_PATH)).emailConfirmed, true);
});

testContract('a reset code does not confirm the address', async (backend) => {
  const user = await backend.signUp();
  const code = await requestResetCode(backend, user.email);
  await assert.rejects(user.post('/auth/confirm', { code }), { code: 'wrongCode' });
});

for (const path of ['/notices', '/me/reminders', SETTINGS_PATH]) {
  testParity(`GET ${path}`, async (backend) => {
    const { member } = await createClubWithPractice(backend, { expense: GYM_FEE });
    return member.get(path);
  });
}
