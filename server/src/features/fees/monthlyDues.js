import { randomUUID } from 'node:crypto';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { buildExpense } from '@takkyu/core/fees/expenses.js';
import { buildDuesInput } from '@takkyu/core/fees/monthlyDues.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { createOnce, reserveIds } from '../../platform/createOnce.js';
import { toSinglePage } from '../../platform/pagination.js';
import { lockTeamAs, requireRole } from '../teams/access.js';
import { lockTeam } from '../teams/queries.js';
import { runAsFeeHandler } from './access.js';
import { insertExpensesWithPayments } from './expenseWrites.js';
import * as queries from './monthlyDuesQueries.js';
import { getToday } from './today.js';

/**
 * Creates the team's missing expenses up to the current month. The caller holds the team's lock,
 * and `next_month` advances in the same transaction, so no month is billed twice.
 */
const billTeamDues = async (context, tx, teamId) => {
  const today = getToday(context);
  for (const dues of await queries.listUnbilledDues(tx, teamId, today)) {
    const actor = { userId: dues.createdBy, now: context.clock.now() };
    for (let month = dues.nextMonth; month <= today; month = getMonthStart(month, 1)) {
      const input = { ...buildDuesInput(dues, month), id: randomUUID() };
      const expenses = [buildExpense(input, null, actor)];
      await reserveIds(tx, expenses);
      await insertExpensesWithPayments(tx, expenses, actor);
    }
    await queries.setNextMonth(tx, dues.id, getMonthStart(today, 1));
  }
};

/** The cron task. It also catches up on months that passed while the server was down. */
export const billMonthlyDues = async (context) => {
  const { db, live } = context;
  for (const { teamId } of await queries.listTeamsWithUnbilledDues(db, getToday(context))) {
    await db.runTransaction(async (tx) => {
      await lockTeam(tx, teamId);
      await billTeamDues(context, tx, teamId);
    });
    live.notifyTeam(teamId, 'fees', teamId);
  }
};

export const listMonthlyDues = async ({ db }, userId, teamId) => {
  await requireRole(db, userId, teamId, handlesFees);
  return toSinglePage(await queries.listDues(db, teamId));
};

export const createMonthlyDues = async (context, userId, teamId, input) => {
  const { db, live } = context;
  // A repeated id skips the callback below, and with it the role check.
  await requireRole(db, userId, teamId, handlesFees);
  const nextMonth = getMonthStart(getToday(context), input.start === 'nextMonth' ? 1 : 0);
  const duesId = await createOnce(db, input.id, async (tx, id) => {
    await lockTeamAs(tx, userId, teamId, handlesFees);
    await queries.insertDues(tx, { ...input, id, teamId, nextMonth, createdBy: userId });
    await billTeamDues(context, tx, teamId);
  });
  live.notifyTeam(teamId, 'fees', teamId);
  return requireFound(await queries.findDues(db, teamId, duesId));
};

export const updateMonthlyDues = async ({ db, live }, userId, { teamId, id }, input) => {
  const dues = await runAsFeeHandler(db, userId, teamId, async (tx) =>
    requireFound(await queries.updateDues(tx, teamId, id, input)),
  );
  live.notifyTeam(teamId, 'fees', teamId);
  return dues;
};

export const stopMonthlyDues = async ({ db, live }, userId, { teamId, id }) => {
  await runAsFeeHandler(db, userId, teamId, (tx) => queries.deleteDues(tx, teamId, id));
  live.notifyTeam(teamId, 'fees', teamId);
};
