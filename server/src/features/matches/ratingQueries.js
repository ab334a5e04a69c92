import { getMonthEnd } from '@takkyu/core/common/dates.js';
import { replayOutcomes } from '@takkyu/core/matches/ratings.js';
import sql from 'sql-template-tag';

// A checkpoint ends with the month before last, so late entries and corrections rarely reach it.
const CHECKPOINT_MONTH_OFFSET = -2;

/** Resolves to `{teamId, teamName, checkpoint, outcomes}` for each of `teamIds`, up to the day `to`. */
export const listRatedTeams = (db, teamIds, to = 'infinity') =>
  db.queryRows(sql`
    SELECT t.id AS "teamId", t.name AS "teamName", c.checkpoint, array_to_json(ARRAY(
      SELECT json_build_object('date', p.date, 'winnerId', p.user_id, 'loserId', p.opponent_id)
      FROM match_players p
      WHERE p.team_id = t.id AND p.breakdown = 'styles' AND p.wins = 1
        AND p.date BETWEEN coalesce(c.date + 1, '-infinity') AND ${to}
      ORDER BY p.date, (SELECT seq FROM matches WHERE id = p.match_id)
    )) AS outcomes
    FROM teams t LEFT JOIN rating_checkpoints c ON c.team_id = t.id AND c.date <= ${to}
    WHERE t.id = ANY(${teamIds}) ORDER BY t.name, t.id`);

/** Rebuilds the checkpoint if it is missing or outdated at `instant`. The caller holds the team's lock. */
export const refreshRatingCheckpoint = async (tx, teamId, instant) => {
  const date = getMonthEnd(new Date(instant).toISOString().slice(0, 10), CHECKPOINT_MONTH_OFFSET);
  const isCurrent = await tx.execute(sql`
    SELECT FROM rating_checkpoints WHERE team_id = ${teamId} AND date = ${date}`);
  if (isCurrent) return;
  const [{ outcomes, checkpoint }] = await listRatedTeams(tx, [teamId], date);
  await tx.execute(sql`
    INSERT INTO rating_checkpoints (team_id, date, checkpoint)
    VALUES (${teamId}, ${date}, ${JSON.stringify(replayOutcomes(outcomes, checkpoint))})
    ON CONFLICT (team_id) DO UPDATE SET date = excluded.date, checkpoint = excluded.checkpoint`);
};
