import sql from 'sql-template-tag';
import { selectMemberPhotoUrl } from '../teams/queries.js';

const selectPayments = (teamId) => sql`
  SELECT p.expense_id AS "expenseId", u.id AS "userId", u.display_name AS "displayName",
    ${selectMemberPhotoUrl(sql`x.team_id`)} AS "photoUrl", p.status, p.amount,
    p.has_custom_amount AS "hasCustomAmount", p.paid_at AS "paidAt", p.marked_by AS "markedBy",
    marker.display_name AS "markedByName", p.method, p.note
  FROM payments p
  JOIN expenses x ON x.id = p.expense_id AND x.team_id = ${teamId}
  JOIN users u ON u.id = p.user_id
  LEFT JOIN users marker ON marker.id = p.marked_by
  LEFT JOIN memberships m ON m.team_id = x.team_id AND m.user_id = p.user_id`;

export const listPaymentsOfExpenses = (db, teamId, expenseIds) =>
  db.queryRows(sql`${selectPayments(teamId)} WHERE p.expense_id = ANY(${expenseIds})`);

export const listPayments = (db, expense) =>
  db.queryRows(sql`
    ${selectPayments(expense.teamId)} WHERE p.expense_id = ${expense.id}
    ORDER BY m.joined_at, u.display_name, u.id`);

export const findPayment = (db, expense, userId) =>
  db.queryRow(sql`
    ${selectPayments(expense.teamId)} WHERE p.expense_id = ${expense.id} AND p.user_id = ${userId}`);

/** `keys` is a list of `{expenseId, userId}`. Keys of other teams match nothing. */
export const listPaymentsByKeys = (db, teamId, keys) =>
  db.queryRows(sql`
    ${selectPayments(teamId)}
    WHERE (p.expense_id, p.user_id) IN (
      SELECT * FROM json_to_recordset(${JSON.stringify(keys)}) AS key ("expenseId" uuid, "userId" uuid))`);

export const listPaymentHistory = (db, expense, userId) =>
  db.queryRows(sql`
    SELECT l.id, l.action, l.status, l.amount, l.paid_at AS "paidAt", l.method, l.note,
      u.display_name AS "changedByName", l.changed_at AS "changedAt"
    FROM payment_log l JOIN users u ON u.id = l.changed_by
    WHERE l.team_id = ${expense.teamId} AND l.expense_id = ${expense.id} AND l.user_id = ${userId}
    ORDER BY l.id DESC`);

/** Runs `statement`, a write to payments, and appends each affected row to payment_log. */
const executeWithLog = (db, statement, { teamId, action, actor }) =>
  db.execute(sql`
    WITH affected AS (${statement} RETURNING *)
    INSERT INTO payment_log
      (team_id, expense_id, user_id, action, status, amount, paid_at, method, note, changed_by,
        changed_at)
    SELECT ${teamId}, expense_id, user_id, ${action}, status, amount, paid_at, method, note,
      ${actor.userId}, ${actor.now}
    FROM affected`);

export const savePayments = (db, payments, { teamId, action, actor }) => {
  const statement = sql`
    INSERT INTO payments
      (expense_id, user_id, status, amount, has_custom_amount, paid_at, method, marked_by, note)
    SELECT * FROM json_to_recordset(${JSON.stringify(payments)}) AS payment (
      "expenseId" uuid, "userId" uuid, status text, amount integer, "hasCustomAmount" boolean,
      "paidAt" timestamptz, method text, "markedBy" uuid, note text)
    ON CONFLICT (expense_id, user_id) DO UPDATE
    SET status = excluded.status, amount = excluded.amount,
      has_custom_amount = excluded.has_custom_amount, paid_at = excluded.paid_at,
      method = excluded.method, marked_by = excluded.marked_by, note = excluded.note`;
  return executeWithLog(db, statement, { teamId, action, actor });
};

export const deletePayments = (db, teamId, expenseIds, actor) => {
  const statement = sql`DELETE FROM payments WHERE expense_id = ANY(${expenseIds})`;
  return executeWithLog(db, statement, { teamId, action: 'deleted', actor });
};

export const retainPaidPayments = (db, expenseIds) =>
  db.execute(sql`
    INSERT INTO retained_payments
      (team_id, expense_id, label, kind, due_date, user_id, amount, paid_at, method)
    SELECT x.team_id, x.id, x.label, x.kind, x.due_date, p.user_id, p.amount, p.paid_at, p.method
    FROM expenses x JOIN payments p ON p.expense_id = x.id
    WHERE x.id = ANY(${expenseIds}) AND p.status = 'paid'`);
