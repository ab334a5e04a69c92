import sql from 'sql-template-tag';
import { PERSON_COLUMNS } from '../auth/queries.js';

// The active account holders of the `announcements` row aliased `a`, each with their read row `r`.
const RECIPIENTS = sql`
  active_memberships recipient
  JOIN accounts USING (user_id)
  LEFT JOIN announcement_reads r ON r.announcement_id = a.id AND r.user_id = recipient.user_id
  WHERE recipient.team_id = a.team_id`;

const selectAnnouncements = (userId) => sql`
  SELECT a.id, a.team_id AS "teamId", t.name AS "teamName", a.text,
    author.display_name AS "authorName", a.created_at AS "createdAt",
    own_read.read_at IS NOT NULL AS "isRead", counts."readCount", counts."recipientCount"
  FROM active_memberships m
  JOIN teams t ON t.id = m.team_id
  JOIN announcements a ON a.team_id = m.team_id
  JOIN users author ON author.id = a.created_by
  LEFT JOIN announcement_reads own_read
    ON own_read.announcement_id = a.id AND own_read.user_id = m.user_id
  LEFT JOIN LATERAL (
    SELECT count(r.read_at) AS "readCount", count(*) AS "recipientCount"
    FROM ${RECIPIENTS} HAVING m.role = 'admin'
  ) counts ON true
  WHERE m.user_id = ${userId}`;

export const listUnreadAnnouncements = (db, userId) =>
  db.queryRows(
    sql`${selectAnnouncements(userId)} AND own_read.read_at IS NULL ORDER BY a.seq DESC`,
  );

export const listTeamAnnouncements = (db, userId, teamId) =>
  db.queryRows(sql`${selectAnnouncements(userId)} AND a.team_id = ${teamId} ORDER BY a.seq DESC`);

export const findAnnouncement = (db, userId, id) =>
  db.queryRow(sql`${selectAnnouncements(userId)} AND a.id = ${id}`);

export const listRecipients = (db, id) =>
  db.queryRows(sql`
    SELECT ${PERSON_COLUMNS}, receipt.read_at AS "readAt"
    FROM announcements a
    CROSS JOIN LATERAL (SELECT recipient.user_id, r.read_at FROM ${RECIPIENTS}) receipt
    JOIN users u ON u.id = receipt.user_id
    WHERE a.id = ${id}
    ORDER BY receipt.read_at DESC NULLS FIRST, u.display_name, u.id`);

export const countAnnouncements = (db, teamId) =>
  db.execute(sql`SELECT FROM announcements WHERE team_id = ${teamId}`);

export const insertAnnouncement = (db, { id, teamId, text }, userId, now) =>
  db.execute(sql`
    INSERT INTO announcements (id, team_id, text, created_by, created_at)
    VALUES (${id}, ${teamId}, ${text}, ${userId}, ${now})`);

/** Keeps an earlier `read_at`. The locks make it a no-op after a concurrent delete of either row. */
export const insertRead = (db, id, userId, now) =>
  db.execute(sql`
    INSERT INTO announcement_reads (announcement_id, user_id, read_at)
    SELECT a.id, account.user_id, ${now} FROM announcements a, accounts account
    WHERE a.id = ${id} AND account.user_id = ${userId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);

export const deleteAnnouncement = (db, id) =>
  db.execute(sql`DELETE FROM announcements WHERE id = ${id}`);
