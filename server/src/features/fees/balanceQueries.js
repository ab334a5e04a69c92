import sql from 'sql-template-tag';
import { selectEarliestUnpaid } from '../notifications/reminderQueries.js';
import { selectMemberPhotoUrl } from '../teams/queries.js';

/** All money collected from fees: paid lines, and those retained from deleted expenses. */
export const selectCollectedPayments = (teamId) => sql`
  SELECT x.id AS expense_id, x.label, x.kind, x.due_date, p.amount, p.paid_at, p.method
  FROM expenses x JOIN payments p ON p.expense_id = x.id AND p.status = 'paid'
  WHERE x.team_id = ${teamId}
  UNION ALL
  SELECT expense_id, label, kind, due_date, amount, paid_at, method
  FROM retained_payments WHERE team_id = ${teamId}`;

const selectUnpaidLines = (teamId) => sql`
  SELECT p.expense_id, p.user_id, p.amount, x.label, x.due_date, x.event_id
  FROM expenses x JOIN payments p ON p.expense_id = x.id AND p.status = 'unpaid'
  WHERE x.team_id = ${teamId}`;

/** One row for each person with an unpaid line, former members and visitors included. */
export const listBalances = (db, teamId, today) =>
  db.queryRows(sql`
    SELECT u.id AS "userId", u.display_name AS "displayName",
      ${selectMemberPhotoUrl(sql`${teamId}::uuid`)} AS "photoUrl",
      coalesce(m.status, 'visitor') AS membership, b.arrears, b."arrearsCount", b.upcoming
    FROM (
      SELECT user_id, count(*) FILTER (WHERE due_date <= ${today}) AS "arrearsCount",
        coalesce(sum(amount) FILTER (WHERE due_date <= ${today}), 0) AS arrears,
        coalesce(sum(amount) FILTER (WHERE due_date > ${today}), 0) AS upcoming
      FROM (${selectUnpaidLines(teamId)}) line GROUP BY user_id
    ) b
    JOIN users u ON u.id = b.user_id
    LEFT JOIN memberships m ON m.team_id = ${teamId} AND m.user_id = u.id
    ORDER BY b.arrears DESC, b.upcoming DESC, u.display_name, u.id`);

export const listUnpaidLines = (db, teamId, userId) =>
  db.queryRows(sql`
    SELECT line.expense_id AS "expenseId", line.user_id AS "userId", line.amount, line.label,
      line.due_date AS "dueDate", e.title AS "eventTitle"
    FROM (${selectUnpaidLines(teamId)}) line LEFT JOIN events e ON e.id = line.event_id
    WHERE line.user_id = ${userId}
    ORDER BY line.due_date, line.label, line.expense_id`);

/** Resolves to `{userId, data}` of an unpaidFees notice for each person in arrears. */
export const listReminders = (db, teamId, today) => {
  const isDue = sql`x.team_id = ${teamId} AND x.due_date <= ${today}`;
  return db.queryRows(sql`
    SELECT user_id AS "userId", data FROM (${selectEarliestUnpaid(isDue)}) unpaid`);
};

/** `start` is inclusive and `end` is exclusive. */
export const sumCollectedByMethod = (db, teamId, { start, end }) =>
  db.queryRows(sql`
    SELECT method, sum(amount) AS amount FROM (${selectCollectedPayments(teamId)}) collected
    WHERE paid_at >= ${start} AND paid_at < ${end} GROUP BY method`);

export const findPaymentNote = (db, teamId) =>
  db.queryRow(sql`SELECT payment_note AS "paymentNote" FROM teams WHERE id = ${teamId}`);

export const updatePaymentNote = (db, teamId, paymentNote) =>
  db.execute(sql`UPDATE teams SET payment_note = ${paymentNote} WHERE id = ${teamId}`);
