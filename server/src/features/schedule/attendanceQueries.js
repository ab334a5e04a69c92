import sql from 'sql-template-tag';
import { PERSON_COLUMNS } from '../auth/queries.js';

/**
 * `countAnswers(buildRoster(…))` in SQL, for the event aliased `e`. `answer` is the expression
 * for the answer of membership `m`, whose stored attendance is `a`.
 */
export const selectTally = (answer) => sql`
  SELECT json_build_object(
    'yes', count(*) FILTER (WHERE ${answer} = 'yes'),
    'no', count(*) FILTER (WHERE ${answer} = 'no'),
    'maybe', count(*) FILTER (WHERE ${answer} = 'maybe'),
    'noReply', count(*) FILTER (WHERE ${answer} IS NULL AND m.joined_at <= e.ends_at))
  FROM active_memberships m
  LEFT JOIN attendance a ON a.event_id = e.id AND a.user_id = m.user_id
  WHERE m.team_id = e.team_id`;

// A statement's snapshot excludes its own write, so the saved answer is substituted.
const TALLY_AFTER_SAVE = selectTally(
  sql`(CASE WHEN m.user_id = saved.user_id THEN saved.answer ELSE a.answer END)`,
);

/**
 * Checks, stores and tallies an answer in one statement. Its conditions mirror `assertCanAnswer`,
 * `isNewerAnswer` and `getAnswerNote`. Resolves to undefined if nothing was stored.
 */
export const saveAnswer = (db, { eventId, memberId, answer, note = null, version }, actor) =>
  db.queryRow(sql`
    WITH e AS (
      SELECT events.id, events.ends_at, c.team_id
      FROM events
      JOIN calendars c ON c.id = events.calendar_id
      JOIN active_memberships caller
        ON caller.team_id = c.team_id AND caller.user_id = ${actor.userId}
      JOIN active_memberships target
        ON target.team_id = c.team_id AND target.user_id = ${memberId}
      WHERE events.id = ${eventId} AND events.attendance_enabled AND events.cancelled_at IS NULL
        AND (caller.role = 'admin'
          OR (caller.user_id = target.user_id AND events.answers_close_at > ${actor.now}))
      FOR KEY SHARE OF events
    ), saved AS (
      INSERT INTO attendance AS stored
        (event_id, user_id, answer, note, answered_at, answered_by, outbox_id, outbox_seq)
      SELECT id, ${memberId}, ${answer}, coalesce(${note}, ''), ${version.answeredAt},
        ${actor.userId}, ${version.outboxId}, ${version.seq}
      FROM e
      ON CONFLICT (event_id, user_id) DO UPDATE
      SET answer = excluded.answer, answered_at = excluded.answered_at,
        answered_by = excluded.answered_by, outbox_id = excluded.outbox_id,
        outbox_seq = excluded.outbox_seq,
        note = coalesce(${note}, CASE WHEN excluded.answer = stored.answer THEN stored.note ELSE '' END)
      WHERE CASE WHEN excluded.outbox_id = stored.outbox_id
        THEN excluded.outbox_seq > stored.outbox_seq
        ELSE excluded.answered_at >= stored.answered_at END
      RETURNING *
    )
    SELECT e.team_id AS "teamId", e.id AS "eventId", saved.user_id AS "userId", saved.answer,
      saved.note, saved.answered_at AS "answeredAt", saved.answered_by AS "answeredBy",
      (${TALLY_AFTER_SAVE}) AS tally
    FROM e, saved`);

export const findAnswerVersion = (db, eventId, userId) =>
  db.queryRow(sql`
    SELECT outbox_id AS "outboxId", outbox_seq AS seq, answered_at AS "answeredAt"
    FROM attendance WHERE event_id = ${eventId} AND user_id = ${userId}`);

export const listMemberAnswers = (db, event) =>
  db.queryRows(sql`
    SELECT ${PERSON_COLUMNS}, m.joined_at AS "joinedAt", a.answer, coalesce(a.note, '') AS note,
      a.answered_at AS "answeredAt", a.answered_by AS "answeredBy",
      author.display_name AS "answeredByName"
    FROM active_memberships m
    JOIN users u ON u.id = m.user_id
    LEFT JOIN attendance a ON a.event_id = ${event.id} AND a.user_id = m.user_id
    LEFT JOIN users author ON author.id = a.answered_by
    WHERE m.team_id = ${event.teamId}
    ORDER BY m.joined_at, u.display_name, u.id`);
