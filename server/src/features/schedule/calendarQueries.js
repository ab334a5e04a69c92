import sql from 'sql-template-tag';

/** The personal calendar of `userId` and the calendars of their teams. */
export const selectCalendars = (userId) => sql`
  SELECT c.id, c.team_id, u.display_name AS name, c.color, NULL AS role, NULL AS joined_at
  FROM calendars c JOIN users u ON u.id = c.user_id
  WHERE c.user_id = ${userId}
  UNION ALL
  SELECT c.id, c.team_id, t.name, c.color, m.role, m.joined_at
  FROM active_memberships m
  JOIN teams t ON t.id = m.team_id
  JOIN calendars c ON c.team_id = m.team_id
  WHERE m.user_id = ${userId}`;

const selectCalendarRows = (userId) => sql`
  SELECT id, CASE WHEN team_id IS NULL THEN 'user' ELSE 'team' END AS "ownerType",
    coalesce(team_id, ${userId}) AS "ownerId", team_id AS "teamId", name, color, role
  FROM (${selectCalendars(userId)}) c`;

export const listCalendars = (db, userId) =>
  db.queryRows(sql`${selectCalendarRows(userId)} ORDER BY joined_at NULLS FIRST, name, id`);

export const findCalendar = (db, userId, calendarId) =>
  db.queryRow(sql`${selectCalendarRows(userId)} WHERE id = ${calendarId}`);

export const lockCalendar = (db, calendarId) =>
  db.execute(sql`SELECT FROM calendars WHERE id = ${calendarId} FOR NO KEY UPDATE`);

export const updateCalendarColor = (db, calendarId, color) =>
  db.execute(sql`UPDATE calendars SET color = ${color} WHERE id = ${calendarId}`);
