import { MAX_PLANNED_EVENTS } from '@takkyu/core/notifications/reminders.js';
import {
  MAX_LISTED_NOTICES,
  noticeKeysSchema,
  settingsChangesSchema,
} from '@takkyu/core/notifications/schemas.js';
import { applySettingsChanges } from '@takkyu/core/notifications/settings.js';
import { getEventInstants } from '@takkyu/core/schedule/events.js';
import { getNextUnpaidReminder } from '../../../server/src/features/notifications/unpaidSchedule.js';
import { toSinglePage } from '../../../server/src/platform/pagination.js';
import { findAnswer, getEventDetail, listCalendars } from './eventRows.js';
import { findRole, listMembers, listTeams } from './memberships.js';
import { listRows, sortRows } from './store.js';
import { TIME_ZONE, zone } from './zone.js';

const DEFAULT_SETTINGS = {
  pushEnabled: true,
  eventLeadMinutes: 60,
  unpaidReminder: true,
  unpaidDay: 'weekly_mon',
  emailEnabled: true,
};

/** Takes the same notice and actor as the server's `addNotices`. */
export const addNotices = (store, { userIds, ...notice }, actor) => {
  for (const { userId } of listMembers(store, notice.teamId)) {
    const id = `${userId}/${notice.key}`;
    const isRecipient = userId !== actor.userId && (userIds?.includes(userId) ?? true);
    if (!isRecipient || store.notices.has(id)) continue;
    store.notices.set(id, { ...notice, userId, isRead: false, createdAt: actor.now.toISOString() });
  }
};

const listOwnNotices = (store, userId) =>
  listRows(store.notices).filter(
    (notice) => notice.userId === userId && findRole(store, userId, notice.teamId),
  );

const isAnswered = (store, userId, { data: { eventId }, createdAt }) => {
  const answer = store.events.has(eventId) ? findAnswer(store, eventId, userId) : undefined;
  return answer?.answeredBy === userId && answer.answeredAt >= createdAt;
};

const listNotices = ({ store }, request) => {
  const items = listOwnNotices(store, request.userId)
    .reverse()
    .slice(0, MAX_LISTED_NOTICES)
    .map(({ userId, ...notice }) => ({
      ...notice,
      isRead: notice.isRead || isAnswered(store, userId, notice),
      teamName: store.teams.get(notice.teamId).name,
    }));
  return toSinglePage(items);
};

const markNoticesRead = ({ store, live }, { userId, body: { keys } }) => {
  for (const notice of listOwnNotices(store, userId)) notice.isRead ||= keys.includes(notice.key);
  live.notifyUser(userId, 'notices', userId);
};

const getSettings = ({ store }, { userId }) => ({
  ...(store.notificationSettingsByUserId.get(userId) ?? DEFAULT_SETTINGS),
  pushEnabled: store.users.get(userId).pushEnabled,
  emailConfirmed: store.confirmedUserIds.has(userId),
});

const updateSettings = ({ store, live }, { userId, body }) => {
  const settings = applySettingsChanges(getSettings({ store }, { userId }), body);
  store.notificationSettingsByUserId.set(userId, settings);
  store.users.get(userId).pushEnabled = settings.pushEnabled;
  live.notifyUser(userId, 'notificationSettings', userId);
  return settings;
};

const listUpcomingEvents = (store, userId, now) => {
  const calendarIds = listCalendars(store, userId).map(({ id }) => id);
  const upcomingEvents = listRows(store.events)
    .filter(({ cancelledAt }) => !cancelledAt)
    .map((event) => ({ ...event, ...getEventInstants(event, zone) }))
    .filter(
      ({ calendarId, startsAt }) => calendarIds.includes(calendarId) && new Date(startsAt) > now,
    );
  return sortRows(upcomingEvents, 'startsAt', 'id')
    .slice(0, MAX_PLANNED_EVENTS)
    .map(({ id: eventId }) => {
      const { title, place, allDay, start, end, myAnswer } = getEventDetail(store, userId, eventId);
      return { eventId, title, place, allDay, start, end, myAnswer };
    });
};

const findEarliestUnpaid = (store, userId) => {
  const findPayment = (expenseId) => store.paymentsByExpenseId.get(expenseId).get(userId);
  const expenses = listRows(store.expenses).filter(
    ({ id, teamId }) => findRole(store, userId, teamId) && findPayment(id)?.status === 'unpaid',
  );
  if (expenses.length === 0) return null;
  const [{ id: expenseId, label, dueDate }] = sortRows(expenses, 'dueDate', 'id');
  const { amount } = findPayment(expenseId);
  return { expenseId, label, amount, dueDate, otherCount: expenses.length - 1 };
};

const getReminders = ({ store, clock }, { userId }) => {
  const data = findEarliestUnpaid(store, userId);
  const hasConversation = listRows(store.conversations).some(({ readSeqs }) => userId in readSeqs);
  return {
    events: listUpcomingEvents(store, userId, clock.now()),
    unpaid: data && { ...getNextUnpaidReminder(clock.now(), TIME_ZONE), data },
    hasContacts: hasConversation || listTeams(store, userId).length > 0,
  };
};

export const notificationsRoutes = {
  'GET /notices': { handle: listNotices },
  'POST /notices/read': { handle: markNoticesRead, bodySchema: noticeKeysSchema },
  'GET /me/reminders': { handle: getReminders },
  'GET /me/notification-settings': { handle: getSettings },
  'PATCH /me/notification-settings': { handle: updateSettings, bodySchema: settingsChangesSchema },
};
