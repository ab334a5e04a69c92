import { GUEST_APPEARANCE_COUNT, RECENT_MATCH_COUNT } from '@takkyu/core/matches/limits.js';
import { listPlayerResults } from '@takkyu/core/matches/results.js';
import sql, { empty } from 'sql-template-tag';
import { selectMemberPhotoUrl } from '../teams/queries.js';
import { refreshRatingCheckpoint } from './ratingQueries.js';

/** The match_players row p, left-joined to its users row u, as the API's player. */
export const selectPlayerJson = (teamId = sql`p.team_id`) => sql`
  json_build_object('userId', p.user_id, 'guestName', p.guest_name,
    'displayName', coalesce(p.guest_name, u.display_name),
    'photoUrl', ${selectMemberPhotoUrl(teamId)},
    'playStyle', coalesce(p.guest_style, u.play_style))`;

/** Matches the row m of `teamId`, or without one a personal match of `userId`. */
const buildScopeCondition = (userId, teamId) =>
  teamId ? sql`m.team_id = ${teamId}` : sql`m.owner_id = ${userId}`;

const selectSide = (side) => sql`
  SELECT json_agg(${selectPlayerJson()} ORDER BY p.side_index)
  FROM match_players p LEFT JOIN users u ON u.id = p.user_id
  WHERE p.match_id = m.id AND p.side = ${side}`;

/** Those of `matchRows` that `userId` may see. */
const selectVisibleMatches = (userId, matchRows) => sql`
  SELECT m.id, m.seq, m.team_id AS "teamId", m.event_id AS "eventId", m.date, m.format, m.games,
    m.recorded_by AS "recordedBy", m.created_at AS "createdAt", m.updated_at AS "updatedAt",
    caller.role,
    (SELECT name FROM teams WHERE id = m.team_id) AS "teamName",
    (SELECT title FROM events WHERE id = m.event_id) AS "eventTitle",
    (SELECT league_id FROM league_results WHERE match_id = m.id) AS "leagueId",
    (SELECT display_name FROM users WHERE id = m.recorded_by) AS "recordedByName",
    (${selectSide('A')}) AS "sideA", (${selectSide('B')}) AS "sideB"
  FROM (${matchRows}) m
  LEFT JOIN active_memberships caller ON caller.team_id = m.team_id AND caller.user_id = ${userId}
  WHERE m.owner_id = ${userId} OR caller.role IS NOT NULL`;

export const findMatch = (db, userId, matchId) =>
  db.queryRow(selectVisibleMatches(userId, sql`SELECT * FROM matches WHERE id = ${matchId}`));

/** Resolves to up to `limit + 1` rows that sort after `sortKey`, newest first. */
export const listMatches = (db, userId, { teamId, limit }, sortKey) => {
  const pageRows = sql`
    SELECT * FROM matches m
    WHERE ${buildScopeCondition(userId, teamId)}
      ${sortKey ? sql`AND (date, seq) < (${sortKey.date}, ${sortKey.seq})` : empty}
    ORDER BY date DESC, seq DESC LIMIT ${limit + 1}`;
  return db.queryRows(
    sql`${selectVisibleMatches(userId, pageRows)} ORDER BY m.date DESC, m.seq DESC`,
  );
};

/** The players in the latest matches of `userId`, then the latest guests, with duplicates. */
export const listRecentPlayers = async (db, userId, teamId) => {
  const scope = buildScopeCondition(userId, teamId);
  const rows = await db.queryRows(sql`
    WITH own_matches AS (
      SELECT id, seq FROM matches m
      WHERE ${scope} AND id IN (SELECT match_id FROM match_players WHERE user_id = ${userId})
      ORDER BY date DESC, seq DESC LIMIT ${RECENT_MATCH_COUNT}
    ), appearances AS (
      SELECT 1 AS priority, m.seq, p.* FROM own_matches m JOIN match_players p ON p.match_id = m.id
      WHERE p.user_id IS DISTINCT FROM ${userId}
      UNION ALL (
        SELECT 2, m.seq, p.* FROM matches m JOIN match_players p ON p.match_id = m.id
        WHERE ${scope} AND p.user_id IS NULL
        ORDER BY m.date DESC, m.seq DESC LIMIT ${GUEST_APPEARANCE_COUNT}
      )
    )
    SELECT ${selectPlayerJson()} AS player FROM appearances p LEFT JOIN users u ON u.id = p.user_id
    ORDER BY p.priority, p.date DESC, p.seq DESC, p.side, p.side_index`);
  return rows.map(({ player }) => player);
};

/** Resolves to true if the event is in the match's calendar, and blocks its deletion until commit. */
export const lockMatchEvent = async (db, { eventId, teamId, recordedBy }) => {
  const rowCount = await db.execute(sql`
    SELECT FROM events e JOIN calendars c ON c.id = e.calendar_id
    WHERE e.id = ${eventId}
      AND ${teamId ? sql`c.team_id = ${teamId}` : sql`c.user_id = ${recordedBy}`}
    FOR KEY SHARE OF e`);
  return rowCount > 0;
};

export const insertPlayerResults = (db, results) =>
  db.execute(sql`
    INSERT INTO match_players (match_id, side, side_index, user_id, guest_name, guest_style,
      team_id, date, format, breakdown, partner_id, opponent_id, opponent_guest_style, wins, losses,
      game_difference, deuce_wins, deuce_losses, deciding_wins, deciding_losses)
    SELECT * FROM json_to_recordset(${JSON.stringify(results)}) AS result("matchId" uuid, side text,
      "sideIndex" int, "userId" uuid, "guestName" text, "guestStyle" text, "teamId" uuid, date date,
      format text, breakdown text, "partnerId" uuid, "opponentId" uuid, "opponentGuestStyle" text,
      wins int, losses int, "gameDifference" int, "deuceWins" int, "deuceLosses" int,
      "decidingWins" int, "decidingLosses" int)`);

export const saveMatch = async (tx, match) => {
  await tx.execute(sql`
    WITH deleted_players AS (DELETE FROM match_players WHERE match_id = ${match.id})
    INSERT INTO matches (id, team_id, owner_id, event_id, date, format, games, recorded_by,
      created_at, updated_at)
    VALUES (${match.id}, ${match.teamId}, ${match.teamId ? null : match.recordedBy},
      ${match.eventId}, ${match.date}, ${match.format}, ${JSON.stringify(match.games)},
      ${match.recordedBy}, ${match.createdAt}, ${match.updatedAt})
    ON CONFLICT (id) DO UPDATE
    SET event_id = excluded.event_id, date = excluded.date, format = excluded.format,
      games = excluded.games, updated_at = excluded.updated_at`);
  await insertPlayerResults(tx, listPlayerResults(match));
  if (match.teamId) await refreshRatingCheckpoint(tx, match.teamId, match.updatedAt);
};

export const deleteMatch = (db, matchId) =>
  db.execute(sql`DELETE FROM matches WHERE id = ${matchId}`);
