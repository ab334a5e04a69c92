import { notificationsRoutes } from './notifications.js';
import { listRows, sortRows } from './store.js';

const getNotificationSettings = notificationsRoutes['GET /me/notification-settings'].handle;

const pickFields = (row, ...names) =>
  Object.fromEntries(names.map((name) => [name, row[name] ?? null]));

const listMemberships = (store, userId) =>
  listRows(store.teams)
    .filter(({ memberships }) => memberships.has(userId))
    .map(({ id, name, memberships }) => {
      const { role, isActive, joinedAt } = memberships.get(userId);
      return {
        teamId: id,
        teamName: name,
        role,
        status: isActive ? 'active' : 'removed',
        joinedAt,
      };
    });

const listPersonalEvents = (store, userId) =>
  listRows(store.events)
    .filter(({ calendarId }) => store.calendars.get(calendarId)?.userId === userId)
    .map((event) => pickFields(event, 'title', 'start', 'end', 'place', 'note', 'isPractice'));

const listAnswers = (store, userId) =>
  listRows(store.events).flatMap(({ id, title, start }) => {
    const row = store.answersByEventId.get(id)?.get(userId);
    return row ? { title, start, answer: row.answer, note: row.note } : [];
  });

const listPayments = (store, userId) =>
  listRows(store.expenses).flatMap(({ id, teamId, label, dueDate }) => {
    const row = store.paymentsByExpenseId.get(id)?.get(userId);
    if (!row) return [];
    return {
      teamId,
      label,
      dueDate,
      ...pickFields(row, 'amount', 'status', 'paidAt', 'method', 'note'),
    };
  });

const toPlayer = (player) => pickFields(player, 'userId', 'guestName');

const listMatches = (store, userId) =>
  listRows(store.matches)
    .filter(({ teamId, recordedBy, sideA, sideB }) =>
      teamId
        ? [...sideA, ...sideB].some((player) => player.userId === userId)
        : recordedBy === userId,
    )
    .map((match) => ({
      ...pickFields(match, 'teamId', 'date', 'format', 'games'),
      sideA: match.sideA.map(toPlayer),
      sideB: match.sideB.map(toPlayer),
    }));

const listSentMessages = (store, userId) =>
  listRows(store.conversations)
    .flatMap(({ messages }) => messages)
    .filter(({ senderId }) => senderId === userId)
    .map((message) => pickFields(message, 'recipientId', 'text', 'sentAt'));

const listBlocks = (store, userId) =>
  Array.from(store.blockKeys, (key) => key.split('/'))
    .filter(([blockerId]) => blockerId === userId)
    .map(([, blockedId]) => ({ userId: blockedId }));

const listReports = (store, userId) =>
  listRows(store.reports)
    .filter(({ reporterId }) => reporterId === userId)
    .map((report) => pickFields(report, 'userId', 'reason', 'note', 'createdAt'));

export const exportAccount = ({ store, clock }, { userId }) => ({
  exportedAt: clock.now().toISOString(),
  profile: store.users.get(userId),
  // The fake stores no image data.
  photoJpegBase64: null,
  notificationSettings: getNotificationSettings({ store }, { userId }),
  memberships: sortRows(listMemberships(store, userId), 'joinedAt', 'teamName'),
  personalEvents: sortRows(listPersonalEvents(store, userId), 'start'),
  answers: sortRows(listAnswers(store, userId), 'start'),
  payments: sortRows(listPayments(store, userId), 'dueDate'),
  matches: sortRows(listMatches(store, userId), 'date'),
  sentMessages: sortRows(listSentMessages(store, userId), 'sentAt'),
  blocks: sortRows(listBlocks(store, userId), 'userId'),
  reports: sortRows(listReports(store, userId), 'createdAt'),
});
