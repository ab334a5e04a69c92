import { requireFound } from '@takkyu/core/common/errors.js';
import { day, id, record, required } from '@takkyu/core/common/fields.js';
import { isDayInRange } from '@takkyu/core/common/periods.js';
import { getNextUpdatedAt } from '@takkyu/core/common/versions.js';
import { feeErrors } from '@takkyu/core/fees/errors.js';
import { applyExpenseChanges, buildExpense } from '@takkyu/core/fees/expenses.js';
import {
  applyPaymentChanges,
  assertDeletionConfirmed,
  buildPayment,
  summarizePayments,
} from '@takkyu/core/fees/payments.js';
import * as schemas from '@takkyu/core/fees/schemas.js';
import { getEventDate } from '@takkyu/core/schedule/events.js';
import { handlesFees, isMember } from '@takkyu/core/teams/roles.js';
import { decodeCursor, toPage } from '../../../server/src/platform/pagination.js';
import * as rows from './expenseRows.js';
import { findRole, requireTeam } from './memberships.js';
import { createOnce, listRows, sortRows } from './store.js';
import { zone } from './zone.js';

const sortKeySchema = record({ dueDate: required(day()), id: required(id()) });
const formatSortKey = (expense) => `${expense.dueDate} ${expense.id}`;

const requireExpense = (store, { userId, params }, isAllowed) => {
  const expense = requireFound(store.expenses.get(params.id));
  requireTeam(store, userId, expense.teamId, isAllowed);
  return expense;
};

const findPayment = (store, expense, userId) =>
  rows.listPayments(store, expense.id).find((payment) => payment.userId === userId);

const bumpEventVersion = ({ store, clock }, { eventId }) => {
  const event = store.events.get(eventId);
  if (event) event.updatedAt = getNextUpdatedAt(event, clock.now());
};

const notifyExpenseChange = ({ live }, expense) => {
  live.notifyTeam(expense.teamId, 'fees', expense.id);
  if (expense.eventId) live.notifyTeam(expense.teamId, 'schedule', expense.eventId);
};

const summarizeExpenses = (details) =>
  summarizePayments(details.flatMap(({ payments }) => payments));

const listExpenses = ({ store, clock }, { userId, query }) => {
  const isUpcoming = ({ dueDate }) => dueDate > zone.toDay(clock.now());
  const sortKey = decodeCursor(query.cursor, sortKeySchema);
  if (query.teamId) requireTeam(store, userId, query.teamId, isMember);
  const details = listRows(store.expenses)
    .filter(({ teamId }) => findRole(store, userId, teamId))
    .filter(({ teamId }) => !query.teamId || teamId === query.teamId)
    .filter(({ dueDate }) => isDayInRange(dueDate, query))
    .map((expense) => rows.serializeExpenseDetail(store, userId, expense))
    .filter(({ payments }) => payments.length > 0);
  const items = sortRows(details, 'dueDate', 'id')
    .reverse()
    .filter((detail) => !query.arrearsOnly || (detail.unpaid && !isUpcoming(detail)))
    .filter((detail) => !sortKey || formatSortKey(detail) < formatSortKey(sortKey))
    .map(({ payments, attendeeIds, membersWithoutLine, ...item }) => item);
  const upcoming = summarizeExpenses(details.filter(isUpcoming)).outstanding;
  const summary = sortKey ? null : { ...summarizeExpenses(details), upcoming };
  return { ...toPage(items, query.limit, sortKeySchema), summary };
};

const getExpense = ({ store }, request) =>
  rows.serializeExpenseDetail(store, request.userId, requireExpense(store, request, isMember));

const getAttachableEventDate = (store, team, eventId) => {
  const event = store.events.get(eventId);
  requireFound(event?.calendarId === team.calendarId);
  if (rows.findEventExpense(store, eventId)) throw feeErrors.eventHasExpense();
  return getEventDate(event, zone);
};

const createExpense = (context, { userId, body }) => {
  const { store, clock } = context;
  const expenseId = createOnce(store, body.id, (newId) => {
    const team = requireTeam(store, userId, body.teamId, handlesFees);
    const eventDate = body.eventId && getAttachableEventDate(store, team, body.eventId);
    const expense = buildExpense({ ...body, id: newId }, eventDate, { userId, now: clock.now() });
    rows.insertExpense(store, expense);
    bumpEventVersion(context, expense);
    notifyExpenseChange(context, expense);
  });
  return getExpense(context, { userId, params: { id: expenseId } });
};

const updateExpense = (context, request) => {
  const stored = requireExpense(context.store, request, handlesFees);
  const expense = applyExpenseChanges(stored, request.body, context.clock.now());
  rows.replaceExpense(context.store, expense);
  if (expense !== stored) bumpEventVersion(context, expense);
  notifyExpenseChange(context, expense);
  return getExpense(context, request);
};

const deleteExpense = (context, request) => {
  const expense = requireExpense(context.store, request, handlesFees);
  assertDeletionConfirmed(rows.listPayments(context.store, expense.id), request.query);
  rows.removeExpense(context.store, expense.id);
  bumpEventVersion(context, expense);
  notifyExpenseChange(context, expense);
};

const savePaymentAndNotify = (context, expense, payment) => {
  rows.savePayment(context.store, payment);
  notifyExpenseChange(context, expense);
  return rows.serializePayment(context.store, payment);
};

const addPayment = (context, request) => {
  const { store } = context;
  const memberId = request.body.userId;
  const expense = requireExpense(store, request, handlesFees);
  const isAttendee = rows.listAttendees(store, expense).some(({ userId }) => userId === memberId);
  if (!isAttendee) requireTeam(store, memberId, expense.teamId, isMember);
  const payment = findPayment(store, expense, memberId) ?? buildPayment(expense, memberId);
  return savePaymentAndNotify(context, expense, payment);
};

const updatePayment = (context, request) => {
  const { userId, params, body } = request;
  const expense = requireExpense(context.store, request, handlesFees);
  const stored = requireFound(findPayment(context.store, expense, params.userId));
  const payment = applyPaymentChanges(stored, body, { userId, now: context.clock.now() });
  return savePaymentAndNotify(context, expense, payment);
};

export const feesRoutes = {
  'GET /expenses': { handle: listExpenses, querySchema: schemas.expenseQuerySchema },
  'POST /expenses': { handle: createExpense, bodySchema: schemas.newExpenseSchema, status: 201 },
  'GET /expenses/:id': { handle: getExpense },
  'PATCH /expenses/:id': { handle: updateExpense, bodySchema: schemas.expenseChangesSchema },
  'DELETE /expenses/:id': { handle: deleteExpense, querySchema: schemas.confirmationQuerySchema },
  'POST /expenses/:id/payments': {
    handle: addPayment,
    bodySchema: schemas.newPaymentSchema,
    status: 201,
  },
  'PUT /expenses/:id/payments/:userId': {
    handle: updatePayment,
    bodySchema: schemas.paymentChangesSchema,
  },
};
