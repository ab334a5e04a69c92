import { randomUUID } from 'node:crypto';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { buildExpense } from '@takkyu/core/fees/expenses.js';
import { buildDuesInput } from '@takkyu/core/fees/monthlyDues.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { reserveIds } from '../../platform/createOnce.js';
import { toSinglePage } from '../../platform/pagination.js';
import { getToday } from '../../platform/timeZone.js';
import { createInTeam, requireRole, runTeamWrite } from '../teams/access.js';
import { lockTeam } from '../teams/queries.js';
import { insertExpensesWithPayments } from './expenseWrites.js';
import * as queries from './monthlyDuesQueries.js';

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
    await queries.updateNextMonth(tx, dues.id, getMonthStart(today, 1));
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
  const nextMonth = getMonthStart(getToday(context), input.start === 'nextMonth' ? 1 : 0);
  const duesId = await createInTeam(db, userId, teamId, handlesFees, input.id, async (tx, id) => {
    await queries.insertDues(tx, { ...input, id, teamId, nextMonth, createdBy: userId });
    await billTeamDues(context, tx, teamId);
  });
  live.notifyTeam(teamId, 'fees', teamId);
  return requireFound(await queries.findDues(db, teamId, duesId));
};

export const updateMonthlyDues = async ({ db, live }, userId, teamId, duesId, input) => {
  const dues = await runTeamWrite(db, userId, teamId, handlesFees, async (tx) =>
    requireFound(await queries.updateDues(tx, teamId, duesId, input)),
  );
  live.notifyTeam(teamId, 'fees', teamId);
  return dues;
};

export const stopMonthlyDues = async ({ db, live }, userId, teamId, duesId) => {
  await runTeamWrite(db, userId, teamId, handlesFees, (tx) =>
    queries.deleteDues(tx, teamId, duesId),
  );
  live.notifyTeam(teamId, 'fees', teamId);
};
