import sql from 'sql-template-tag';
import { EVENT_END, EVENT_START } from '../notifications/eventColumns.js';

export const findPhoto = (db, userId) =>
  db.queryRow(sql`SELECT jpeg FROM photos WHERE user_id = ${userId}`);

export const listMemberships = (db, userId) =>
  db.queryRows(sql`
    SELECT t.id AS "teamId", t.name AS "teamName", m.role, m.status, m.joined_at AS "joinedAt"
    FROM memberships m JOIN teams t ON t.id = m.team_id
    WHERE m.user_id = ${userId} ORDER BY m.joined_at, t.name`);

export const listPersonalEvents = (db, userId) =>
  db.queryRows(sql`
    SELECT e.title, ${EVENT_START} AS start, ${EVENT_END} AS "end", e.place, e.note,
      e.is_practice AS "isPractice"
    FROM events e JOIN calendars c ON c.id = e.calendar_id
    WHERE c.user_id = ${userId} ORDER BY e.starts_at, e.id`);

export const listAnswers = (db, userId) =>
  db.queryRows(sql`
    SELECT e.title, ${EVENT_START} AS start, a.answer, a.note
    FROM attendance a JOIN events e ON e.id = a.event_id
    WHERE a.user_id = ${userId} ORDER BY e.starts_at, e.id`);

export const listPayments = (db, userId) =>
  db.queryRows(sql`
    SELECT x.team_id AS "teamId", x.label, x.due_date AS "dueDate", p.amount, p.status,
      p.paid_at AS "paidAt", p.method, p.note
    FROM payments p JOIN expenses x ON x.id = p.expense_id
    WHERE p.user_id = ${userId} ORDER BY x.due_date, x.id`);

export const listRetainedPayments = (db, userId) =>
  db.queryRows(sql`
    SELECT team_id AS "teamId", label, due_date AS "dueDate", amount, paid_at AS "paidAt", method
    FROM retained_payments JOIN memberships USING (team_id, user_id)
    WHERE user_id = ${userId} ORDER BY id`);

/** `label` is null for a deleted expense. */
export const listPaymentHistory = (db, userId) =>
  db.queryRows(sql`
    SELECT l.team_id AS "teamId", x.label, l.action, l.status, l.amount, l.paid_at AS "paidAt",
      l.method, l.note, l.changed_at AS "changedAt"
    FROM payment_log l
    JOIN memberships USING (team_id, user_id)
    LEFT JOIN expenses x ON x.id = l.expense_id
    WHERE l.user_id = ${userId} ORDER BY l.changed_at, l.id`);

export const listAnnouncements = (db, userId) =>
  db.queryRows(sql`
    SELECT a.team_id AS "teamId", a.text, a.created_at AS "createdAt"
    FROM announcements a JOIN memberships m ON m.team_id = a.team_id AND m.user_id = a.created_by
    WHERE a.created_by = ${userId} ORDER BY a.seq`);

export const listAnnouncementReads = (db, userId) =>
  db.queryRows(sql`
    SELECT announcement_id AS "announcementId", read_at AS "readAt"
    FROM announcement_reads WHERE user_id = ${userId} ORDER BY read_at, announcement_id`);

export const listAddedVisitors = (db, userId) =>
  db.queryRows(sql`
    SELECT e.title, ${EVENT_START} AS start, u.display_name AS "displayName"
    FROM visitors v JOIN events e ON e.id = v.event_id JOIN users u ON u.id = v.user_id
    WHERE v.added_by = ${userId} ORDER BY e.starts_at, e.id, u.display_name`);

export const listLeagues = (db, userId) =>
  db.queryRows(sql`
    SELECT l.team_id AS "teamId", l.date, l.label
    FROM league_players p JOIN leagues l ON l.id = p.league_id
    WHERE p.user_id = ${userId} ORDER BY l.date, l.seq`);

const selectSide = (side) => sql`(
  SELECT json_agg(json_build_object('userId', user_id, 'guestName', guest_name) ORDER BY side_index)
  FROM match_players WHERE match_id = m.id AND side = ${side})`;

/** The user's personal matches, and the team matches that they played in. */
export const listMatches = (db, userId) =>
  db.queryRows(sql`
    SELECT m.team_id AS "teamId", m.date, m.format, m.games, ${selectSide('A')} AS "sideA",
      ${selectSide('B')} AS "sideB"
    FROM matches m
    WHERE m.id IN (
      SELECT id FROM matches WHERE owner_id = ${userId}
      UNION SELECT match_id FROM match_players WHERE user_id = ${userId})
    ORDER BY m.date, m.seq`);

export const listSentMessages = (db, userId) =>
  db.queryRows(sql`
    SELECT recipient_id AS "recipientId", text, sent_at AS "sentAt"
    FROM messages WHERE sender_id = ${userId} ORDER BY sent_at, seq`);

export const listBlocks = (db, userId) =>
  db.queryRows(sql`
    SELECT blocked_user_id AS "userId" FROM blocks
    WHERE user_id = ${userId} ORDER BY blocked_user_id`);

/** Omits the report's copies of the other person's profile and messages. */
export const listReports = (db, userId) =>
  db.queryRows(sql`
    SELECT reported_user_id AS "userId", reason, note, created_at AS "createdAt"
    FROM reports WHERE reporter_id = ${userId} ORDER BY created_at, id`);
