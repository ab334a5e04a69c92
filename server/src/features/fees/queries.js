import { ROLES, handlesFees } from '@takkyu/core/teams/roles.js';
import sql, { empty } from 'sql-template-tag';

const FEE_ROLES = ROLES.filter(handlesFees);

const EXPENSE_COLUMNS = sql`
  x.id, x.team_id AS "teamId", x.event_id AS "eventId", x.label, x.amount, x.kind,
  x.due_date AS "dueDate", x.due_date_follows_event AS "dueDateFollowsEvent",
  x.created_by AS "createdBy", x.updated_at AS "updatedAt",
  x.role, t.name AS "teamName", c.color AS "teamColor",
  e.title AS "eventTitle", e.start_date AS "eventDate", e.starts_at AS "eventStartsAt",
  e.cancelled_at IS NOT NULL AS "eventCancelled"`;

const EXPENSE_JOINS = sql`
  JOIN teams t ON t.id = x.team_id
  JOIN calendars c ON c.team_id = x.team_id
  LEFT JOIN events e ON e.id = x.event_id`;

const SUMMARY_COLUMNS = sql`
  coalesce(sum(p.amount) FILTER (WHERE p.status = 'paid'), 0) AS collected,
  coalesce(sum(p.amount) FILTER (WHERE p.status = 'unpaid'), 0) AS outstanding,
  count(*) FILTER (WHERE p.status = 'unpaid') AS "unpaidCount"`;

/** The expenses of the teams of `userId`, each with that user's role. */
const selectExpenses = (userId) => sql`
  SELECT x.*, m.role FROM active_memberships m JOIN expenses x ON x.team_id = m.team_id
  WHERE m.user_id = ${userId}`;

const selectFilteredExpenses = (userId, { teamId, from, to }) => sql`
  ${selectExpenses(userId)}
  AND x.due_date BETWEEN ${from ?? '-infinity'} AND ${to ?? 'infinity'}
  ${teamId ? sql`AND m.team_id = ${teamId}` : empty}`;

/**
 * `filterVisiblePayments` in SQL, for the `selectExpenses` row aliased `x`. With OR instead of
 * UNION ALL, a plain member's request would read every teammate's line.
 */
const selectVisiblePayments = (userId) => sql`
  SELECT status, amount FROM payments WHERE expense_id = x.id AND x.role = ANY(${FEE_ROLES})
  UNION ALL
  SELECT status, amount FROM payments
  WHERE expense_id = x.id AND x.role <> ALL(${FEE_ROLES}) AND user_id = ${userId}`;

const hasArrears = (userId, today) => sql`
  x.due_date <= ${today}
  AND EXISTS (SELECT FROM (${selectVisiblePayments(userId)}) p WHERE p.status = 'unpaid')`;

const selectExpenseRows = (userId) =>
  sql`SELECT ${EXPENSE_COLUMNS} FROM (${selectExpenses(userId)}) x ${EXPENSE_JOINS}`;

export const findExpense = (db, userId, expenseId) =>
  db.queryRow(sql`${selectExpenseRows(userId)} WHERE x.id = ${expenseId}`);

export const listExpensesByIds = (db, userId, expenseIds) =>
  db.queryRows(sql`${selectExpenseRows(userId)} WHERE x.id = ANY(${expenseIds})`);

/** Resolves to up to `filter.limit + 1` rows that sort after `sortKey`, latest due date first. */
export const listExpenses = (db, userId, filter, { sortKey, today }) =>
  db.queryRows(sql`
    SELECT ${EXPENSE_COLUMNS}, totals.*, totals."unpaidCount" > 0 AS unpaid
    FROM (
      SELECT * FROM (${selectFilteredExpenses(userId, filter)}) x
      WHERE EXISTS (${selectVisiblePayments(userId)})
        ${filter.arrearsOnly ? sql`AND ${hasArrears(userId, today)}` : empty}
        ${sortKey ? sql`AND (due_date, id) < (${sortKey.dueDate}, ${sortKey.id})` : empty}
      ORDER BY due_date DESC, id DESC LIMIT ${filter.limit + 1}
    ) x
    ${EXPENSE_JOINS}
    CROSS JOIN LATERAL (
      SELECT ${SUMMARY_COLUMNS},
        count(*) FILTER (WHERE p.status = 'paid') AS "paidCount",
        count(*) FILTER (WHERE p.status <> 'waived') AS "totalCount"
      FROM (${selectVisiblePayments(userId)}) p
    ) totals
    ORDER BY x.due_date DESC, x.id DESC`);

export const summarizeExpenses = (db, userId, filter, today) =>
  db.queryRow(sql`
    SELECT ${SUMMARY_COLUMNS},
      coalesce(sum(p.amount) FILTER (WHERE p.status = 'unpaid' AND x.due_date > ${today}), 0)
        AS upcoming
    FROM (${selectFilteredExpenses(userId, filter)}) x
    CROSS JOIN LATERAL (${selectVisiblePayments(userId)}) p`);

export const saveExpenses = (db, expenses) =>
  db.execute(sql`
    INSERT INTO expenses (id, team_id, event_id, label, amount, kind, due_date,
      due_date_follows_event, created_by, updated_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(expenses)}) AS expense (id uuid,
      "teamId" uuid, "eventId" uuid, label text, amount integer, kind text, "dueDate" date,
      "dueDateFollowsEvent" boolean, "createdBy" uuid, "updatedAt" timestamptz)
    ON CONFLICT (id) DO UPDATE
    SET label = excluded.label, amount = excluded.amount, kind = excluded.kind,
      due_date = excluded.due_date, due_date_follows_event = excluded.due_date_follows_event,
      updated_at = excluded.updated_at`);

export const deleteExpenses = (db, expenseIds) =>
  db.execute(sql`DELETE FROM expenses WHERE id = ANY(${expenseIds})`);

/** Resolves to the `{id, amount}` of those `expenses` whose amount differs from the stored one. */
export const listRepricedExpenses = (db, expenses) =>
  db.queryRows(sql`
    SELECT edited.*
    FROM json_to_recordset(${JSON.stringify(expenses)}) AS edited (id uuid, amount integer)
    WHERE edited.amount <> (SELECT amount FROM expenses WHERE id = edited.id)`);

/** The visitors of the expense's event, and the active members who answered Yes. */
export const listAttendees = (db, { teamId, eventId }) =>
  db.queryRows(sql`
    SELECT u.id AS "userId", u.display_name AS "displayName", attendee.is_visitor AS "isVisitor"
    FROM (
      SELECT a.user_id, false AS is_visitor
      FROM attendance a
      JOIN events e ON e.id = a.event_id AND e.attendance_enabled
      JOIN active_memberships m ON m.team_id = ${teamId} AND m.user_id = a.user_id
      WHERE a.event_id = ${eventId} AND a.answer = 'yes'
      UNION ALL
      SELECT user_id, true FROM visitors WHERE event_id = ${eventId}
    ) attendee
    JOIN users u ON u.id = attendee.user_id
    ORDER BY u.created_at, u.display_name, u.id`);

export const findTeamEvent = (db, { teamId, eventId }) =>
  db.queryRow(sql`
    SELECT e.start_date AS "eventDate", e.starts_at AS "eventStartsAt",
      e.updated_at AS "updatedAt", x.id AS "expenseId"
    FROM events e
    JOIN calendars c ON c.id = e.calendar_id
    LEFT JOIN expenses x ON x.event_id = e.id
    WHERE e.id = ${eventId} AND c.team_id = ${teamId}`);

export const updateEventVersion = (db, eventId, updatedAt) =>
  db.execute(sql`UPDATE events SET updated_at = ${updatedAt} WHERE id = ${eventId}`);
