/** A `link` is `{teamId, memberId, accountUserId}`. `memberId` belongs to `teamId` only. */
import sql from 'sql-template-tag';

export const findSharedMatch = (db, { memberId, accountUserId }) =>
  db.queryRow(sql`
    SELECT match_id AS "matchId", member.date
    FROM match_players member JOIN match_players account USING (match_id)
    WHERE member.user_id = ${memberId} AND account.user_id = ${accountUserId}
    ORDER BY member.date DESC, match_id LIMIT 1`);

export const findSharedLeague = (db, { memberId, accountUserId }) =>
  db.queryRow(sql`
    SELECT l.id AS "leagueId", l.date
    FROM league_players member
    JOIN league_players account USING (league_id)
    JOIN leagues l ON l.id = league_id
    WHERE member.user_id = ${memberId} AND account.user_id = ${accountUserId}
    ORDER BY l.date DESC, l.id LIMIT 1`);

export const mergeMemberships = (db, { teamId, memberId, accountUserId }) =>
  db.execute(sql`
    WITH member AS (DELETE FROM memberships WHERE user_id = ${memberId} RETURNING joined_at)
    UPDATE memberships m SET joined_at = least(m.joined_at, member.joined_at)
    FROM member WHERE m.team_id = ${teamId} AND m.user_id = ${accountUserId}`);

/** Where both have answered, the account's answer stays. */
export const moveAnswers = (db, { memberId, accountUserId }) =>
  db.execute(sql`
    WITH moved AS (DELETE FROM attendance WHERE user_id = ${memberId} RETURNING *)
    INSERT INTO attendance (event_id, user_id, answer, note, answered_at, answered_by)
    SELECT event_id, ${accountUserId}, answer, note, answered_at, answered_by FROM moved
    ON CONFLICT DO NOTHING`);

export const lockPayments = (db, teamId, userId) =>
  db.queryRows(sql`
    SELECT p.expense_id AS "expenseId", p.status, p.amount,
      p.has_custom_amount AS "hasCustomAmount", p.paid_at AS "paidAt", p.method,
      p.marked_by AS "markedBy", p.note
    FROM payments p JOIN expenses x ON x.id = p.expense_id
    WHERE p.user_id = ${userId} AND x.team_id = ${teamId} FOR UPDATE OF p`);

/** payment_log is append-only, so the member's entries are copied instead of updated. */
export const copyPaymentLog = (db, { teamId, memberId, accountUserId }) =>
  db.execute(sql`
    INSERT INTO payment_log (team_id, expense_id, user_id, action, status, amount, paid_at, method,
      note, changed_by, changed_at)
    SELECT team_id, expense_id, ${accountUserId}, action, status, amount, paid_at, method,
      note, changed_by, changed_at
    FROM payment_log WHERE team_id = ${teamId} AND user_id = ${memberId} ORDER BY id`);

/** Where both have a line, the account's line stays. */
export const movePayments = (db, { memberId, accountUserId }) =>
  db.execute(sql`
    WITH moved AS (DELETE FROM payments WHERE user_id = ${memberId} RETURNING *)
    INSERT INTO payments
      (expense_id, user_id, status, amount, has_custom_amount, paid_at, method, marked_by, note)
    SELECT expense_id, ${accountUserId}, status, amount, has_custom_amount, paid_at, method,
      marked_by, note
    FROM moved
    ON CONFLICT DO NOTHING`);

export const moveRetainedPayments = (db, { teamId, memberId, accountUserId }) =>
  db.execute(sql`
    UPDATE retained_payments SET user_id = ${accountUserId}
    WHERE team_id = ${teamId} AND user_id = ${memberId}`);

export const moveLeagueEntries = (db, { memberId, accountUserId }) =>
  db.execute(sql`UPDATE league_players SET user_id = ${accountUserId} WHERE user_id = ${memberId}`);

const replaceMemberId = (column, { memberId, accountUserId }) =>
  sql`${column} = CASE ${column} WHEN ${memberId} THEN ${accountUserId} ELSE ${column} END`;

export const moveMatchEntries = (db, link) =>
  db.execute(sql`
    UPDATE match_players
    SET ${replaceMemberId(sql`user_id`, link)}, ${replaceMemberId(sql`partner_id`, link)},
      ${replaceMemberId(sql`opponent_id`, link)}
    WHERE match_id IN (SELECT match_id FROM match_players WHERE user_id = ${link.memberId})`);

export const deleteNameMatchNotices = (db, { teamId, memberId }) =>
  db.execute(sql`
    DELETE FROM notices
    WHERE team_id = ${teamId} AND kind = 'memberNameMatched' AND data->>'memberId' = ${memberId}`);
