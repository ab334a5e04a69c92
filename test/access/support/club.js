import { buildLeaguesInput } from '../../support/leagues.js';
import { requestConfirmationCode, requestResetCode } from '../../support/mail.js';
import { buildMatchInput } from '../../support/matches.js';
import { sendMessage } from '../../support/messages.js';
import { createImage, uploadPhoto } from '../../support/photos.js';
import { buildOccurrence } from '../../support/practices.js';

/** Only the treasurer's payment line has these values. */
export const TREASURER_LINE = { amount: 987_654, note: 'Pays in two parts' };

const createEventRecords = async ({ team, admin, treasurer }) => {
  const event = await admin.post('/events', {
    ...buildOccurrence('2027-01-09'),
    calendarId: team.calendarId,
    title: team.name,
    attendanceEnabled: true,
    expense: { label: team.name, amount: 1000 },
    otherOccurrences: [buildOccurrence('2027-01-16')],
  });
  const events = await admin.get('/events?from=2027-01-15T00:00:00Z&to=2027-01-17T00:00:00Z');
  const { visitors } = await admin.post(`/events/${event.id}/visitors`, { displayName: team.name });
  await admin.put(`/expenses/${event.expenseId}/payments/${treasurer.id}`, TREASURER_LINE);
  return {
    event: event.id,
    laterEvent: events.items[0].id,
    expense: event.expenseId,
    visitor: visitors[0].userId,
  };
};

const createMatchRecords = async ({ team, admin, treasurer, member }) => {
  const match = await admin.post(
    '/matches',
    buildMatchInput([admin], [member], { teamId: team.id }),
  );
  const leaguesInput = buildLeaguesInput(team, [admin, treasurer, member], { name: team.name });
  const [league] = (await admin.post('/leagues', leaguesInput)).items;
  const { results } = await admin.post(`/leagues/${league.id}/forfeits`, { indexA: 1, indexB: 2 });
  return { match: match.id, league: league.id, forfeit: results[0].id };
};

const createTeamRecords = async ({ team, admin }) => {
  const postRecord = (path, body) => admin.post(`/teams/${team.id}/${path}`, body);
  const label = team.name;
  const dues = await postRecord('monthly-dues', { label, amount: 2000, dueDay: 1 });
  const [duesExpense] = (await admin.get(`/expenses?teamId=${team.id}`)).items;
  return {
    team: team.id,
    teamCalendar: team.calendarId,
    memberWithoutAccount: (await postRecord('members', { names: [label] })).items[0].userId,
    announcement: (await postRecord('announcements', { text: label })).id,
    dues: dues.id,
    duesExpense: duesExpense.id,
    entry: (await postRecord('cashbook', { label, amount: -500, date: '2027-01-05' })).id,
  };
};

const createPersonalRecords = async (server, { team, admin, member }) => {
  const { message } = await sendMessage(await server.connect(admin), member, team.name);
  const { photoUrl } = await uploadPhoto(member, await createImage().jpeg().toBuffer());
  return {
    conversation: message.conversationId,
    message: message.id,
    photo: photoUrl.split('/').at(-1),
    memberCalendar: (await member.get('/calendars')).items[0].id,
  };
};

/**
 * Creates a club with one record of each kind, whose `ids` are keyed by kind. The admin creates the
 * team's records, and the text of each is `name`.
 */
export const createPopulatedClub = async (server, name) => {
  const club = await server.createClub(name);
  const { team, admin, treasurer, member } = club;
  // An admin before the removal, so that a check of the role alone would let them through.
  const removed = await club.join('Sora Abe');
  await admin.patch(`/teams/${team.id}/members/${removed.id}`, { role: 'admin' });
  const ids = {
    admin: admin.id,
    treasurer: treasurer.id,
    member: member.id,
    ...(await createTeamRecords(club)),
    ...(await createEventRecords(club)),
    ...(await createMatchRecords(club)),
    ...(await createPersonalRecords(server, club)),
  };
  await admin.delete(`/teams/${team.id}/members/${removed.id}`);
  return { ...club, removed, ids };
};

/** Resolves to unused mailed codes and the feed secret of `user`. */
export const createSecrets = async (server, user) => ({
  resetCode: await requestResetCode(server, user.email),
  confirmationCode: await requestConfirmationCode(server, user),
  feedSecret: (await user.post('/me/feed')).url.split('/').at(-2),
});
