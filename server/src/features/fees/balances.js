import { addDays } from '@takkyu/core/common/dates.js';
import { PAYMENT_METHODS } from '@takkyu/core/fees/schemas.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { getToday, toZonedInstant } from '../../platform/timeZone.js';
import { addNotices } from '../notifications/queries.js';
import { requireRole, runTeamWrite } from '../teams/access.js';
import { requireLineAccess } from './access.js';
import * as queries from './balanceQueries.js';

const sumCollectedOn = async ({ db, settings }, teamId, day) => {
  const rows = await queries.sumCollectedByMethod(db, teamId, {
    start: toZonedInstant(day, settings.TIME_ZONE),
    end: toZonedInstant(addDays(day, 1), settings.TIME_ZONE),
  });
  const getAmount = (method) => rows.find((row) => row.method === method)?.amount ?? 0;
  return Object.fromEntries(PAYMENT_METHODS.map((method) => [method, getAmount(method)]));
};

export const getBalances = async (context, userId, teamId) => {
  const { db } = context;
  await requireRole(db, userId, teamId, handlesFees);
  const today = getToday(context);
  const [members, collectedToday, { paymentNote }] = await Promise.all([
    queries.listBalances(db, teamId, today),
    sumCollectedOn(context, teamId, today),
    queries.findPaymentNote(db, teamId),
  ]);
  return { members, collectedToday, paymentNote };
};

export const getMemberBalance = async (context, userId, teamId, memberId) => {
  const { db } = context;
  await requireLineAccess(db, userId, teamId, memberId);
  const today = getToday(context);
  const [lines, { paymentNote }] = await Promise.all([
    queries.listUnpaidLines(db, teamId, memberId),
    queries.findPaymentNote(db, teamId),
  ]);
  return {
    paymentNote,
    due: lines.filter(({ dueDate }) => dueDate <= today),
    upcoming: lines.filter(({ dueDate }) => dueDate > today),
  };
};

export const setPaymentNote = async ({ db, live }, userId, teamId, { paymentNote }) => {
  await runTeamWrite(db, userId, teamId, handlesFees, (tx) =>
    queries.updatePaymentNote(tx, teamId, paymentNote),
  );
  live.notifyTeam(teamId, 'fees', teamId);
  return { paymentNote };
};

export const sendPaymentReminders = async (context, userId, teamId) => {
  const actor = { userId, now: context.clock.now() };
  const today = getToday(context);
  // A person receives a key once, which limits reminders to one a day.
  const notice = { teamId, kind: 'unpaidFees', key: `paymentReminder:${teamId}:${today}` };
  const remindedCount = await runTeamWrite(context.db, userId, teamId, handlesFees, async (tx) => {
    const reminders = await queries.listReminders(tx, teamId, today);
    const dataByUserId = Object.fromEntries(reminders.map((row) => [row.userId, row.data]));
    return addNotices(tx, { ...notice, dataByUserId, userIds: Object.keys(dataByUserId) }, actor);
  });
  if (remindedCount > 0) context.live.notifyTeam(teamId, 'notices', teamId);
  return { remindedCount };
};
