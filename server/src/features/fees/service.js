import { requireFound } from '@takkyu/core/common/errors.js';
import { day, id, record, required } from '@takkyu/core/common/fields.js';
import { getNextUpdatedAt } from '@takkyu/core/common/versions.js';
import { feeErrors } from '@takkyu/core/fees/errors.js';
import {
  applyExpenseChanges,
  buildExpense,
  buildExpenseDetail,
} from '@takkyu/core/fees/expenses.js';
import { handlesFees, isMember } from '@takkyu/core/teams/roles.js';
import { createOnce } from '../../platform/createOnce.js';
import { decodeCursor, toPage } from '../../platform/pagination.js';
import { getToday, toZonedDay } from '../../platform/timeZone.js';
import { lockTeamAs, requireRole } from '../teams/access.js';
import { listMembers } from '../teams/queries.js';
import * as expenseWrites from './expenseWrites.js';
import { listPayments } from './paymentQueries.js';
import * as queries from './queries.js';

const sortKeySchema = record({ dueDate: required(day()), id: required(id()) });

/** Only an all-day event stores its date. A timed event's is its start in TIME_ZONE. */
const resolveEventDate = ({ eventDate, eventStartsAt, ...row }, { TIME_ZONE }) => ({
  ...row,
  eventDate: eventDate ?? (eventStartsAt && toZonedDay(eventStartsAt, TIME_ZONE)),
});

/** The event editor includes the expense, so a change to the expense makes its copy stale. */
export const bumpEventVersion = async (tx, expense, now) => {
  if (!expense.eventId) return;
  const event = await queries.findTeamEvent(tx, expense);
  await queries.updateEventVersion(tx, expense.eventId, getNextUpdatedAt(event, now));
};

/** Locks the expense's team, checks the caller's role, and reads the expense under the lock. */
export const lockExpense = async (tx, userId, expenseId) => {
  const { teamId } = requireFound(await queries.findExpense(tx, userId, expenseId));
  await lockTeamAs(tx, userId, teamId, handlesFees);
  return requireFound(await queries.findExpense(tx, userId, expenseId));
};

export const notifyExpenseChange = ({ live }, expense) => {
  live.notifyTeam(expense.teamId, 'fees', expense.id);
  if (expense.eventId) live.notifyTeam(expense.teamId, 'schedule', expense.eventId);
};

export const listExpenses = async (context, userId, filter) => {
  const { db, settings } = context;
  const today = getToday(context);
  const sortKey = decodeCursor(filter.cursor, sortKeySchema);
  if (filter.teamId) await requireRole(db, userId, filter.teamId, isMember);
  const [rows, summary] = await Promise.all([
    queries.listExpenses(db, userId, filter, { sortKey, today }),
    // The summary reads every line of the period, so later pages omit it.
    sortKey ? null : queries.summarizeExpenses(db, userId, filter, today),
  ]);
  const expenses = rows.map((row) => resolveEventDate(row, settings));
  return { ...toPage(expenses, filter.limit, sortKeySchema), summary };
};

/** Resolves to null if the expense does not exist or is not visible to `userId`. */
export const findExpenseDetail = async ({ db, settings }, userId, expenseId) => {
  const row = await queries.findExpense(db, userId, expenseId);
  if (!row) return null;
  const expense = resolveEventDate(row, settings);
  const [payments, members, attendees] = await Promise.all([
    listPayments(db, expense),
    listMembers(db, expense.teamId),
    expense.eventId && handlesFees(expense.role) ? queries.listAttendees(db, expense) : [],
  ]);
  return buildExpenseDetail({ expense, payments, members, attendees }, userId);
};

export const getExpense = async (context, userId, expenseId) =>
  requireFound(await findExpenseDetail(context, userId, expenseId));

/** Notifies the team of a committed write, and resolves to the expense's detail. */
export const publishExpense = async (context, userId, expenseId) => {
  const detail = await getExpense(context, userId, expenseId);
  notifyExpenseChange(context, detail);
  return detail;
};

/** Resolves to the date of `input.eventId`, which must be the team's and have no expense yet. */
const getAttachableEventDate = async (tx, input, settings) => {
  const event = requireFound(await queries.findTeamEvent(tx, input));
  if (event.expenseId) throw feeErrors.eventHasExpense();
  return resolveEventDate(event, settings).eventDate;
};

export const createExpense = async (context, userId, input) => {
  const { db, clock, settings } = context;
  const actor = { userId, now: clock.now() };
  const expenseId = await createOnce(db, input.id, async (tx, newId) => {
    await lockTeamAs(tx, userId, input.teamId, handlesFees);
    const eventDate = input.eventId && (await getAttachableEventDate(tx, input, settings));
    const expense = buildExpense({ ...input, id: newId }, eventDate, actor);
    await expenseWrites.insertExpensesWithPayments(tx, [expense], actor);
    await bumpEventVersion(tx, expense, actor.now);
  });
  return publishExpense(context, userId, expenseId);
};

export const updateExpense = async (context, userId, expenseId, changes) => {
  const actor = { userId, now: context.clock.now() };
  await context.db.runTransaction(async (tx) => {
    const stored = await lockExpense(tx, userId, expenseId);
    const expense = applyExpenseChanges(stored, changes, actor.now);
    if (expense === stored) return;
    await expenseWrites.updateExpensesWithPayments(tx, [expense], actor);
    await bumpEventVersion(tx, expense, actor.now);
  });
  return publishExpense(context, userId, expenseId);
};

export const deleteExpense = async (context, userId, expenseId, options) => {
  const actor = { userId, now: context.clock.now() };
  const deleted = await context.db.runTransaction(async (tx) => {
    const expense = await lockExpense(tx, userId, expenseId);
    await expenseWrites.deleteExpensesWithPayments(tx, [expense], actor, options);
    await bumpEventVersion(tx, expense, actor.now);
    return expense;
  });
  notifyExpenseChange(context, deleted);
};
