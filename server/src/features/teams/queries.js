import sql from 'sql-template-tag';
import { PERSON_COLUMNS, selectPhotoUrl } from '../auth/queries.js';

const selectTeams = (userId, now) => sql`
  SELECT t.id, t.name, c.color, t.region, c.id AS "calendarId", m.role,
    t.created_by AS "createdBy", t.created_at AS "createdAt",
    invite.invite_code AS "inviteCode", invite.invite_expires_at AS "inviteExpiresAt",
    (SELECT count(*) FROM active_memberships WHERE team_id = t.id) AS "memberCount"
  FROM active_memberships m
  JOIN teams t ON t.id = m.team_id
  JOIN calendars c ON c.team_id = t.id
  LEFT JOIN LATERAL (
    SELECT t.invite_code, t.invite_expires_at WHERE m.role = 'admin' AND t.invite_expires_at > ${now}
  ) invite ON true
  WHERE m.user_id = ${userId}`;

export const listTeams = (db, userId, now) =>
  db.queryRows(sql`${selectTeams(userId, now)} ORDER BY m.joined_at, t.name, t.id`);

export const findTeam = (db, userId, teamId, now) =>
  db.queryRow(sql`${selectTeams(userId, now)} AND t.id = ${teamId}`);

export const lockTeam = (db, teamId) =>
  db.execute(sql`SELECT FROM teams WHERE id = ${teamId} FOR NO KEY UPDATE`);

export const insertTeam = (db, { id, name, color, region }, userId, now) =>
  db.execute(sql`
    WITH team AS (
      INSERT INTO teams (id, name, region, created_by, created_at)
      VALUES (${id}, ${name}, ${region}, ${userId}, ${now})
    )
    INSERT INTO calendars (team_id, color) VALUES (${id}, ${color})`);

export const updateTeam = (db, { id, name, color, region }) =>
  db.execute(sql`
    WITH calendar AS (UPDATE calendars SET color = ${color} WHERE team_id = ${id})
    UPDATE teams SET name = ${name}, region = ${region} WHERE id = ${id}`);

/** Also erases the names of the teams' members without accounts. */
export const deleteTeams = (db, teamIds) =>
  db.execute(sql`
    WITH deleted_teams AS (DELETE FROM teams WHERE id = ANY(${teamIds}))
    UPDATE users u SET display_name = DEFAULT
    WHERE NOT EXISTS (SELECT FROM accounts WHERE user_id = u.id) AND u.id IN (
      SELECT user_id FROM memberships WHERE team_id = ANY(${teamIds})
      UNION SELECT user_id FROM payment_log WHERE team_id = ANY(${teamIds}))`);

export const updateInvite = (db, teamId, { inviteCode, inviteExpiresAt }) =>
  db.execute(sql`
    UPDATE teams SET invite_code = ${inviteCode}, invite_expires_at = ${inviteExpiresAt}
    WHERE id = ${teamId}`);

export const lockTeamByInviteCode = (db, code, now) =>
  db.queryRow(sql`
    SELECT id FROM teams WHERE invite_code = ${code} AND invite_expires_at > ${now}
    FOR NO KEY UPDATE`);

export const findBarredInviteCode = async (db, userId, teamId) => {
  const membership = await db.queryRow(sql`
    SELECT barred_invite_code AS code FROM memberships
    WHERE team_id = ${teamId} AND user_id = ${userId}`);
  return membership?.code;
};

export const findRole = async (db, userId, teamId) => {
  const membership = await db.queryRow(sql`
    SELECT role FROM active_memberships WHERE team_id = ${teamId} AND user_id = ${userId}`);
  return membership?.role;
};

/** The photo of the users row u in a team's records: null once they have left `teamId`. */
export const selectMemberPhotoUrl = (teamId) => sql`
  CASE WHEN u.photo_id IS NOT NULL AND (${teamId} IS NULL OR (
    SELECT true FROM active_memberships WHERE team_id = ${teamId} AND user_id = u.id
  )) THEN ${selectPhotoUrl('u')} END`;

export const listMembers = (db, teamId) =>
  db.queryRows(sql`
    SELECT ${PERSON_COLUMNS}, u.play_style AS "playStyle", m.role, m.joined_at AS "joinedAt",
      a.user_id IS NOT NULL AS "hasAccount"
    FROM active_memberships m
    JOIN users u ON u.id = m.user_id
    LEFT JOIN accounts a ON a.user_id = u.id
    WHERE m.team_id = ${teamId}
    ORDER BY m.joined_at, u.display_name, u.id`);

/** Leaves an active member as they are. Someone who returns keeps their first joining date. */
export const activateMembership = (db, { teamId, userId, role }, now) =>
  db.execute(sql`
    INSERT INTO memberships (team_id, user_id, role, joined_at)
    VALUES (${teamId}, ${userId}, ${role}, ${now})
    ON CONFLICT (team_id, user_id) DO UPDATE
    SET status = 'active', role = excluded.role, barred_invite_code = NULL
    WHERE memberships.status = 'removed'`);

export const insertMembersWithoutAccounts = (db, teamId, names, now) =>
  db.execute(sql`
    WITH new_users AS (
      INSERT INTO users (id, display_name, created_at)
      SELECT gen_random_uuid(), name, ${now} FROM unnest(${names}::text[]) AS name
      RETURNING id
    )
    INSERT INTO memberships (team_id, user_id, role, joined_at)
    SELECT ${teamId}, id, 'member', ${now} FROM new_users`);

export const updateDisplayName = (db, userId, displayName) =>
  db.execute(sql`UPDATE users SET display_name = ${displayName} WHERE id = ${userId}`);

export const countMemberships = (db, { teamId, userId }) =>
  db.queryRow(sql`
    SELECT
      (SELECT count(*) FROM active_memberships WHERE team_id = ${teamId}) AS "memberCount",
      (SELECT count(*) FROM active_memberships WHERE user_id = ${userId}) AS "teamCount"`);

export const updateRole = (db, teamId, userId, role) =>
  db.execute(sql`
    UPDATE memberships SET role = ${role} WHERE team_id = ${teamId} AND user_id = ${userId}`);

export const endMembership = (db, teamId, userId, { barCurrentCode }) =>
  db.execute(sql`
    UPDATE memberships m
    SET status = 'removed', barred_invite_code = CASE WHEN ${barCurrentCode} THEN t.invite_code END
    FROM teams t
    WHERE t.id = ${teamId} AND m.team_id = t.id AND m.user_id = ${userId} AND m.status = 'active'`);
