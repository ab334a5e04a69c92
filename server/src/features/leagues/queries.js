import sql, { empty } from 'sql-template-tag';
import { selectPlayerJson } from '../matches/queries.js';

/** The leagues l that `userId` may see and that meet `condition`, newest first. */
const selectLeagues = (userId, condition) => sql`
  SELECT l.id, l.seq, l.label, l.name, l.team_id AS "teamId", l.event_id AS "eventId", l.date,
    l.best_of AS "bestOf", l.table_count AS "tableCount", l.created_by AS "createdBy", caller.role,
    (SELECT title FROM events WHERE id = l.event_id) AS "eventTitle",
    (SELECT json_agg(${selectPlayerJson(sql`l.team_id`)} ORDER BY p.player_index)
      FROM league_players p LEFT JOIN users u ON u.id = p.user_id
      WHERE p.league_id = l.id) AS players,
    (SELECT coalesce(json_agg(json_build_object('id', r.id, 'indexA', r.index_a,
        'indexB', r.index_b, 'games', (SELECT games FROM matches WHERE id = r.match_id),
        'recordedBy', r.recorded_by) ORDER BY r.index_a, r.index_b), '[]')
      FROM league_results r WHERE r.league_id = l.id) AS results
  FROM leagues l
  JOIN active_memberships caller ON caller.team_id = l.team_id AND caller.user_id = ${userId}
  WHERE ${condition}
  ORDER BY l.date DESC, l.seq DESC`;

export const findLeague = (db, userId, leagueId) =>
  db.queryRow(selectLeagues(userId, sql`l.id = ${leagueId}`));

export const listBatchLeagues = (db, userId, batchId) =>
  db.queryRows(selectLeagues(userId, sql`l.batch_id = ${batchId}`));

/** Resolves to up to `limit + 1` rows that sort after `sortKey`. */
export const listLeagues = (db, userId, { teamId, eventId, limit }, sortKey) => {
  const condition = sql`
    l.team_id = ${teamId}
    ${eventId ? sql`AND l.event_id = ${eventId}` : empty}
    ${sortKey ? sql`AND (l.date, l.seq) < (${sortKey.date}, ${sortKey.seq})` : empty}`;
  return db.queryRows(sql`${selectLeagues(userId, condition)} LIMIT ${limit + 1}`);
};

/** Inserts the last label first, so that a newest-first list reads A, B, C. */
export const insertLeagues = (db, leagues) =>
  db.execute(sql`
    WITH input AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(leagues)}) AS league(id uuid,
        "batchId" uuid, label text, "teamId" uuid, "eventId" uuid, date date, "bestOf" int,
        "tableCount" int, "createdBy" uuid, name text, players json)
    ), inserted_leagues AS (
      INSERT INTO leagues (id, batch_id, label, team_id, event_id, date, best_of, table_count,
        created_by, name)
      SELECT id, "batchId", label, "teamId", "eventId", date, "bestOf", "tableCount", "createdBy",
        name
      FROM input ORDER BY label DESC
    )
    INSERT INTO league_players (league_id, player_index, user_id, guest_name, guest_style)
    SELECT id, number - 1, (player->>'userId')::uuid, player->>'guestName',
      CASE WHEN player->>'userId' IS NULL THEN player->>'playStyle' END
    FROM input, json_array_elements(players) WITH ORDINALITY AS entry(player, number)`);

export const deleteLeague = (db, leagueId) =>
  db.execute(sql`DELETE FROM leagues WHERE id = ${leagueId}`);

export const insertResult = (db, leagueId, { id, indexA, indexB, matchId, recordedBy }) =>
  db.execute(sql`
    INSERT INTO league_results (id, league_id, index_a, index_b, match_id, recorded_by)
    VALUES (${id}, ${leagueId}, ${indexA}, ${indexB}, ${matchId}, ${recordedBy})`);

export const deleteResult = (db, resultId) =>
  db.execute(sql`DELETE FROM league_results WHERE id = ${resultId}`);
