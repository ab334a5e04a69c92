import { MAX_PLANNED_EVENTS } from '@takkyu/core/notifications/reminders.js';
import sql from 'sql-template-tag';
import { selectIsoInstant } from '../../platform/database.js';

/** One row for each user with an unpaid line. `data` describes the one that is due first. */
const EARLIEST_UNPAID = sql`
  SELECT DISTINCT ON (p.user_id) p.user_id, x.team_id,
    jsonb_build_object('expenseId', x.id, 'label', x.label, 'amount', p.amount,
      'dueDate', x.due_date, 'otherCount', count(*) OVER (PARTITION BY p.user_id) - 1) AS data
  FROM payments p
  JOIN expenses x ON x.id = p.expense_id
  JOIN memberships m ON m.team_id = x.team_id AND m.user_id = p.user_id AND m.status = 'active'
  WHERE p.status = 'unpaid'
  ORDER BY p.user_id, x.due_date, x.id`;

export const findEarliestUnpaid = (db, userId) =>
  db.queryRow(sql`SELECT data FROM (${EARLIEST_UNPAID}) unpaid WHERE user_id = ${userId}`);

/** The locks skip a team or an account that is being deleted, in the order of an account deletion. */
export const addUnpaidNotices = (db, key, now) =>
  db.queryRows(sql`
    INSERT INTO notices (user_id, key, team_id, kind, data, created_at)
    SELECT user_id, ${key}, team_id, 'unpaidFees', data, ${now}
    FROM (${EARLIEST_UNPAID}) unpaid
    JOIN teams t ON t.id = unpaid.team_id
    JOIN accounts a USING (user_id)
    WHERE a.unpaid_reminder
    FOR KEY SHARE OF t, a
    ON CONFLICT DO NOTHING
    RETURNING user_id AS "userId"`);

const selectTeamIds = (userId) =>
  sql`SELECT team_id FROM memberships WHERE user_id = ${userId} AND status = 'active'`;

export const listUpcomingEvents = (db, userId, now) =>
  db.queryRows(sql`
    SELECT e.id AS "eventId", e.title, e.place, e.start_date IS NOT NULL AS "allDay",
      coalesce(e.start_date::text, ${selectIsoInstant('e.starts_at')}) AS start,
      coalesce(e.end_date::text, ${selectIsoInstant('e.ends_at')}) AS "end",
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
