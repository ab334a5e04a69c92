/** Reads of calendars, events and rosters, as the API serializes them for one user. */
import { requireFound } from '@takkyu/core/common/errors.js';
import { countPayments } from '@takkyu/core/fees/payments.js';
import { getAnswersCloseAt } from '@takkyu/core/schedule/attendance.js';
import { getEventInstants } from '@takkyu/core/schedule/events.js';
import { buildRoster, countAnswers } from '@takkyu/core/schedule/tally.js';
import { findEventExpense, listEventPayments, serializeExpenseDetail } from './expenseRows.js';
import { findRole, listMembers, listTeams } from './memberships.js';
import { listRows, sortRows } from './store.js';
import { zone } from './zone.js';

export const listCalendars = (store, userId) => {
  const personal = listRows(store.calendars).find((calendar) => calendar.userId === userId);
  const shared = listTeams(store, userId).map((team) => store.calendars.get(team.calendarId));
  return [personal, ...shared].map(({ id, teamId, color }) => ({
    id,
    ownerType: teamId ? 'team' : 'user',
    ownerId: teamId ?? userId,
    teamId,
    name: teamId ? store.teams.get(teamId).name : store.users.get(userId).displayName,
    color,
    role: findRole(store, userId, teamId) ?? null,
  }));
};

export const requireCalendar = (store, userId, calendarId) =>
  requireFound(listCalendars(store, userId).find(({ id }) => id === calendarId));

export const findAnswer = (store, eventId, userId) =>
  store.answersByEventId.get(eventId).get(userId);

const listRoster = (store, event, teamId) => {
  const members = listMembers(store, teamId).map(({ userId, displayName, photoUrl, joinedAt }) => {
    const stored = findAnswer(store, event.id, userId) ?? {};
    const { answer = null, note = '', answeredAt = null, answeredBy = null } = stored;
    const answeredByName = store.users.get(answeredBy)?.displayName ?? null;
    return {
      userId,
      displayName,
      photoUrl,
      joinedAt,
      answer,
      note,
      answeredAt,
      answeredBy,
      answeredByName,
    };
  });
  return buildRoster(members, getEventInstants(event, zone).endsAt);
};

const listVisitors = (store, eventId) =>
  listRows(store.visitorsByUserId)
    .filter((visitor) => visitor.eventId === eventId)
    .map(({ userId, addedBy }) => ({
      userId,
      displayName: store.users.get(userId).displayName,
      addedBy,
    }));

export const listLaterEvents = (store, event) => {
  const getStart = (other) => getEventInstants(other, zone).startsAt;
  const laterEvents = listRows(store.events).filter(
    (other) =>
      other.seriesId && other.seriesId === event.seriesId && getStart(other) > getStart(event),
  );
  return sortRows(laterEvents, 'start', 'id');
};

export const getEventDetail = (store, userId, eventId) => {
  const event = requireFound(store.events.get(eventId));
  const { teamId, name, color, role } = requireCalendar(store, userId, event.calendarId);
  const roster = event.attendanceEnabled ? listRoster(store, event, teamId) : [];
  const expense = findEventExpense(store, eventId);
  const payments = listEventPayments(store, eventId);
  const visitors = listVisitors(store, eventId);
  return {
    ...event,
    answersCloseAt: getAnswersCloseAt(event, zone),
    teamId,
    calendarName: name,
    calendarColor: color,
    role,
    tally: event.attendanceEnabled ? countAnswers(roster) : null,
    myAnswer: roster.find((member) => member.userId === userId)?.answer ?? null,
    expenseId: expense ? expense.id : null,
    unpaid: countPayments(payments).unpaid,
    owes: countPayments(payments.filter((payment) => payment.userId === userId)).unpaid,
    visitorCount: visitors.length,
    roster,
    visitors,
    laterCount: listLaterEvents(store, event).length,
    expense: expense ? serializeExpenseDetail(store, userId, expense) : null,
  };
};
