import { ENTRY_KINDS } from '@takkyu/core/books/kinds.js';
import { addDays } from '@takkyu/core/common/dates.js';
import sql, { empty } from 'sql-template-tag';
import { toZonedInstant } from '../../platform/timeZone.js';
import { selectCollectedPayments } from '../fees/balanceQueries.js';

// A `period` is `{teamId, from, to, timeZone}`. Both days are inclusive.
const getStartInstant = ({ from, timeZone }) => toZonedInstant(from, timeZone);
const getEndInstant = ({ to, timeZone }) => toZonedInstant(addDays(to, 1), timeZone);

const selectPaidDate = ({ timeZone }) => sql`(paid_at AT TIME ZONE ${timeZone})::date`;

const isPaidWithin = (period) =>
  sql`(paid_at >= ${getStartInstant(period)} AND paid_at < ${getEndInstant(period)})`;

/** `openingBalance` is null until someone enters it. */
export const findSettings = (db, teamId) =>
  db.queryRow(sql`
    SELECT name AS "teamName", fiscal_start_month AS "fiscalStartMonth",
      opening_balance AS "openingBalance"
    FROM teams WHERE id = ${teamId}`);

export const updateSettings = (db, teamId, { fiscalStartMonth, openingBalance }) =>
  db.execute(sql`
    UPDATE teams SET fiscal_start_month = ${fiscalStartMonth}, opening_balance = ${openingBalance}
    WHERE id = ${teamId}`);

/** Resolves to the `totals` that `buildStatement` takes. */
export const listMonthlyTotals = (db, period) =>
  db.queryRows(sql`
    SELECT date_trunc('month', date::timestamp)::date AS month, kind, sum(amount) AS amount
    FROM (
      SELECT CASE WHEN ${isPaidWithin(period)} THEN ${selectPaidDate(period)} END AS date, kind,
        sum(amount) AS amount
      FROM (${selectCollectedPayments(period.teamId)}) collected
      WHERE paid_at < ${getEndInstant(period)} GROUP BY 1, 2
      UNION ALL
      SELECT CASE WHEN date >= ${period.from} THEN date END, kind, amount
      FROM cashbook_entries WHERE team_id = ${period.teamId} AND date <= ${period.to}
    ) movement
    GROUP BY 1, 2`);

/** Sums the lines that were due, and not yet paid, at the end of the period or of `today`. */
export const sumArrears = async (db, period, today) => {
  const { arrears } = await db.queryRow(sql`
    SELECT coalesce(sum(p.amount), 0) AS arrears
    FROM expenses x JOIN payments p ON p.expense_id = x.id
    WHERE x.team_id = ${period.teamId} AND x.due_date <= least(${period.to}::date, ${today}::date)
      AND (p.status = 'unpaid' OR (p.status = 'paid' AND p.paid_at >= ${getEndInstant(period)}))`);
  return arrears;
};

/** The cashbook entries, and one row for each expense and day on which fees were collected. */
const selectLedger = (period) => sql`
  SELECT id, 'cashbook' AS source, date, kind, label, amount, NULL AS "paymentCount",
    updated_at AS "updatedAt", NULL AS "eventTitle", NULL AS "eventDate"
  FROM cashbook_entries
  WHERE team_id = ${period.teamId} AND date BETWEEN ${period.from} AND ${period.to}
  UNION ALL
  SELECT expense_id, CASE WHEN x.id IS NULL THEN 'deletedExpense' ELSE 'expense' END,
    daily.date, daily.kind, daily.label, daily.amount, daily.count, NULL, e.title,
    coalesce(e.start_date, (e.starts_at AT TIME ZONE ${period.timeZone})::date,
      CASE WHEN daily.kind = 'participation' THEN daily.due_date END)
  FROM (
    SELECT expense_id, ${selectPaidDate(period)} AS date, kind, label, due_date,
      sum(amount) AS amount, count(*)
    FROM (${selectCollectedPayments(period.teamId)}) collected
    WHERE ${isPaidWithin(period)} GROUP BY 1, 2, 3, 4, 5
  ) daily
  LEFT JOIN expenses x ON x.id = daily.expense_id
  LEFT JOIN events e ON e.id = x.event_id`;

/** Resolves to up to `limit + 1` rows that sort after `sortKey`, latest first. */
export const listLedgerPage = (db, period, { limit, sortKey }) =>
  db.queryRows(sql`
    SELECT * FROM (${selectLedger(period)}) ledger
    ${sortKey ? sql`WHERE (date, id) < (${sortKey.date}, ${sortKey.id})` : empty}
    ORDER BY date DESC, id DESC LIMIT ${limit + 1}`);

/** A day's income sorts before its spending, so that the running balance has no false deficit. */
export const listLedger = (db, period) =>
  db.queryRows(sql`
    SELECT * FROM (${selectLedger(period)}) ledger
    ORDER BY date, kind = ANY(${ENTRY_KINDS.spending}), "eventDate", id`);

/** The lines that fall due or were paid within the period, retained ones included. */
export const listPaymentLines = (db, period) =>
  db.queryRows(sql`
    SELECT line.due_date AS "dueDate", line.label, u.display_name AS "displayName", line.status,
      line.amount, ${selectPaidDate(period)} AS "paidDate", line.method, line.note
    FROM (
      SELECT x.id, x.due_date, x.label, p.user_id, p.status, p.amount, p.paid_at, p.method, p.note
      FROM expenses x JOIN payments p ON p.expense_id = x.id WHERE x.team_id = ${period.teamId}
      UNION ALL
      SELECT expense_id, due_date, label, user_id, 'paid', amount, paid_at, method, ''
      FROM retained_payments WHERE team_id = ${period.teamId}
    ) line
    JOIN users u ON u.id = line.user_id
    WHERE line.due_date BETWEEN ${period.from} AND ${period.to} OR ${isPaidWithin(period)}
    ORDER BY line.due_date, line.id, u.display_name, u.id`);
