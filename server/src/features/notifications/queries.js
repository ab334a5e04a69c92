import { MAX_LISTED_NOTICES } from '@takkyu/core/notifications/schemas.js';
import sql from 'sql-template-tag';

/** The notices, aliased `n`, whose recipient is still a member of their team `t`. */
export const VISIBLE_NOTICES = sql`
  notices n
  JOIN active_memberships m ON m.team_id = n.team_id AND m.user_id = n.user_id
  JOIN teams t ON t.id = n.team_id`;

/** Answering an event counts as reading its earlier notices, and costs the answer no write. */
export const IS_READ = sql`(n.is_read OR EXISTS (
  SELECT FROM attendance
  WHERE event_id = (n.data->>'eventId')::uuid AND user_id = n.user_id AND answered_by = n.user_id
    AND answered_at >= n.created_at))`;

/**
 * Adds a notice for the active members of `teamId` who have an account, except the actor.
 * `userIds`, if given, narrows the recipients, and `dataByUserId` overrides `data` for each user
 * in it. Resolves to the number added.
 */
export const addNotices = (
  db,
  { teamId, key, kind, data, dataByUserId = {}, userIds = null },
  actor,
) =>
  db.execute(sql`
    INSERT INTO notices (user_id, key, team_id, kind, data, created_at)
    SELECT m.user_id, ${key}, m.team_id, ${kind},
      coalesce(${JSON.stringify(dataByUserId)}::jsonb -> m.user_id::text, ${JSON.stringify(data)}),
      ${actor.now}
    FROM active_memberships m JOIN accounts a ON a.user_id = m.user_id
    WHERE m.team_id = ${teamId} AND m.user_id IS DISTINCT FROM ${actor.userId}
      AND (${userIds}::uuid[] IS NULL OR m.user_id = ANY(${userIds}))
    FOR KEY SHARE OF a
    ON CONFLICT DO NOTHING`);

export const listNotices = (db, userId) =>
  db.queryRows(sql`
    SELECT n.key, n.kind, n.data, n.team_id AS "teamId", t.name AS "teamName",
      ${IS_READ} AS "isRead", n.created_at AS "createdAt"
    FROM ${VISIBLE_NOTICES}
    WHERE n.user_id = ${userId}
    ORDER BY n.seq DESC LIMIT ${MAX_LISTED_NOTICES}`);

export const markNoticesRead = (db, userId, keys) =>
  db.execute(sql`
    UPDATE notices SET is_read = true WHERE user_id = ${userId} AND key = ANY(${keys})`);

export const deleteNoticesBefore = (db, instant) =>
  db.execute(sql`DELETE FROM notices WHERE created_at < ${instant}`);

const selectSettings = (userId) => sql`
  SELECT push_enabled AS "pushEnabled", event_lead_minutes AS "eventLeadMinutes",
    unpaid_reminder AS "unpaidReminder", email_enabled AS "emailEnabled",
    email_confirmed AS "emailConfirmed"
  FROM accounts WHERE user_id = ${userId}`;

export const findSettings = (db, userId) => db.queryRow(selectSettings(userId));

export const lockSettings = (db, userId) =>
  db.queryRow(sql`${selectSettings(userId)} FOR NO KEY UPDATE`);

export const updateSettings = (db, userId, settings) =>
  db.execute(sql`
    UPDATE accounts
    SET push_enabled = ${settings.pushEnabled}, event_lead_minutes = ${settings.eventLeadMinutes},
      unpaid_reminder = ${settings.unpaidReminder}, email_enabled = ${settings.emailEnabled}
    WHERE user_id = ${userId}`);
