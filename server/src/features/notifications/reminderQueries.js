import { MAX_PLANNED_EVENTS } from '@takkyu/core/notifications/reminders.js';
import sql from 'sql-template-tag';
import { selectTeamIds } from '../profile/queries.js';
import { EVENT_SUMMARY_COLUMNS } from './eventColumns.js';

/**
 * One row for each user with an unpaid line whose expense, aliased `x`, meets `condition`. `data` is
 * that of an unpaidFees notice, and describes the line that is due first.
 */
export const selectEarliestUnpaid = (condition = sql`true`) => sql`
  SELECT DISTINCT ON (p.user_id) p.user_id, x.team_id,
    jsonb_build_object('expenseId', x.id, 'label', x.label, 'amount', p.amount,
      'dueDate', x.due_date, 'otherCount', count(*) OVER (PARTITION BY p.user_id) - 1) AS data
  FROM payments p
  JOIN expenses x ON x.id = p.expense_id
  JOIN active_memberships m ON m.team_id = x.team_id AND m.user_id = p.user_id
  WHERE p.status = 'unpaid' AND ${condition}
  ORDER BY p.user_id, x.due_date, x.id`;

export const findEarliestUnpaid = (db, userId) =>
  db.queryRow(sql`SELECT data FROM (${selectEarliestUnpaid()}) unpaid WHERE user_id = ${userId}`);

/** The locks skip a team or an account that is being deleted, in the order of an account deletion. */
export const addUnpaidNotices = (db, key, now) =>
  db.queryRows(sql`
    INSERT INTO notices (user_id, key, team_id, kind, data, created_at)
    SELECT user_id, ${key}, team_id, 'unpaidFees', data, ${now}
    FROM (${selectEarliestUnpaid()}) unpaid
    JOIN teams t ON t.id = unpaid.team_id
    JOIN accounts a USING (user_id)
    WHERE a.unpaid_reminder
    FOR KEY SHARE OF t, a
    ON CONFLICT DO NOTHING
    RETURNING user_id AS "userId"`);

export const listUpcomingEvents = (db, userId, now) =>
  db.queryRows(sql`
    SELECT e.id AS "eventId", ${EVENT_SUMMARY_COLUMNS},
      (SELECT answer FROM attendance
        WHERE e.attendance_enabled AND event_id = e.id AND user_id = ${userId}) AS "myAnswer"
    FROM calendars c
    CROSS JOIN LATERAL (
      SELECT * FROM events WHERE calendar_id = c.id AND starts_at > ${now} AND cancelled_at IS NULL
      ORDER BY starts_at LIMIT ${MAX_PLANNED_EVENTS}
    ) e
    WHERE c.user_id = ${userId} OR c.team_id = ANY(ARRAY(${selectTeamIds(userId)}))
    ORDER BY e.starts_at, e.id LIMIT ${MAX_PLANNED_EVENTS}`);

export const hasContacts = async (db, userId) => {
  const { found } = await db.queryRow(sql`
    SELECT EXISTS (${selectTeamIds(userId)})
      OR EXISTS (SELECT FROM conversation_members WHERE user_id = ${userId}) AS found`);
  return found;
};
