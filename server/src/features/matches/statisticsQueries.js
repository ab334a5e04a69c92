/** These only select and sum stored results. core/matches turns them into statistics. */
import sql, { empty } from 'sql-template-tag';
import { PERSON_COLUMNS } from '../auth/queries.js';
import { selectCalendars } from '../schedule/calendarQueries.js';
import { selectPlayerJson } from './queries.js';

const TOTALS = sql`
  sum(wins) AS wins, sum(losses) AS losses, sum(game_difference) AS "gameDifference"`;

/** Resolves to the `results` argument of `buildRankings`, from one snapshot. */
export const sumTeamResults = (db, teamId, { from, to, format }) => {
  const filter = sql`
    team_id = ${teamId} AND date BETWEEN ${from ?? '-infinity'} AND ${to ?? 'infinity'}
    ${format ? sql`AND format = ${format}` : empty}`;
  const players = sql`
    SELECT user_id AS "userId", ${TOTALS} FROM match_players WHERE ${filter} GROUP BY user_id`;
  const outsiders = sql`
    SELECT format, opponent_guest_style AS "opponentStyle", ${TOTALS},
      sum(deuce_wins) AS "deuceWins", sum(deuce_losses) AS "deuceLosses",
      sum(deciding_wins) AS "decidingWins", sum(deciding_losses) AS "decidingLosses"
    FROM match_players WHERE ${filter} AND breakdown = 'outsiders'
    GROUP BY format, opponent_guest_style`;
  const styles = sql`
    SELECT player.play_style AS "playStyle", opponent.play_style AS "opponentStyle", ${TOTALS}
    FROM match_players
    JOIN users player ON player.id = user_id
    JOIN users opponent ON opponent.id = opponent_id
    WHERE ${filter} AND breakdown = 'styles'
    GROUP BY player.play_style, opponent.play_style ORDER BY player.play_style`;
  const pairs = sql`
    SELECT user_id AS "userId", partner_id AS "partnerId", ${TOTALS}
    FROM match_players WHERE ${filter} AND breakdown = 'pairs'
    GROUP BY user_id, partner_id ORDER BY user_id, partner_id`;
  const selectJsonList = (rows) => sql`(SELECT coalesce(json_agg(r), '[]') FROM (${rows}) r)`;
  return db.queryRow(sql`
    SELECT ${selectJsonList(players)} AS players, ${selectJsonList(outsiders)} AS outsiders,
      ${selectJsonList(styles)} AS styles, ${selectJsonList(pairs)} AS pairs`);
};

/** Resolves to the player, with the `sharedTeamIds` in which both they and `userId` are active. */
export const findPlayer = (db, userId, playerId) =>
  db.queryRow(sql`
    SELECT ${PERSON_COLUMNS}, u.play_style AS "playStyle",
      ARRAY(
        SELECT team_id FROM active_memberships WHERE user_id = u.id
        INTERSECT
        SELECT team_id FROM active_memberships WHERE user_id = ${userId}
      ) AS "sharedTeamIds"
    FROM users u WHERE u.id = ${playerId}`);

/** The results of `playerId` in `teamIds` and in the personal matches of `ownerId`, newest first. */
export const listResults = (db, playerId, { teamIds, ownerId }) =>
  db.queryRows(sql`
    SELECT r.match_id AS "matchId", r.date, r.format, r.wins, r.losses,
      r.game_difference AS "gameDifference",
      r.deuce_wins AS "deuceWins", r.deuce_losses AS "deuceLosses",
      r.deciding_wins AS "decidingWins", r.deciding_losses AS "decidingLosses",
      (SELECT json_agg(${selectPlayerJson()} ORDER BY p.side_index)
        FROM match_players p LEFT JOIN users u ON u.id = p.user_id
        WHERE p.match_id = r.match_id AND p.side <> r.side) AS opponents
    FROM match_players r JOIN matches m ON m.id = r.match_id
    WHERE r.user_id = ${playerId} AND (m.team_id = ANY(${teamIds}) OR m.owner_id = ${ownerId})
    ORDER BY m.date DESC, m.seq DESC`);

/** The timed practices from `firstDay` that ended by `now`: personal ones, and those answered Yes. */
export const listPractices = (db, userId, { firstDay, now, timeZone }) =>
  db.queryRows(sql`
    SELECT (e.starts_at AT TIME ZONE ${timeZone})::date AS date,
      round(extract(epoch FROM e.ends_at - e.starts_at) / 60) AS minutes
    FROM (${selectCalendars(userId)}) c
    CROSS JOIN LATERAL (
      SELECT * FROM events
      WHERE calendar_id = c.id AND starts_at >= ${firstDay}::timestamp AT TIME ZONE ${timeZone}
      OFFSET 0 -- Keeps this an index scan per calendar. Flattened, it reads every team's events.
    ) e
    LEFT JOIN attendance a ON a.event_id = e.id AND a.user_id = ${userId}
    WHERE e.is_practice AND e.cancelled_at IS NULL AND e.start_date IS NULL
      AND e.ends_at <= ${now}
      AND (c.team_id IS NULL OR (e.attendance_enabled AND a.answer = 'yes'))`);
