import sql from 'sql-template-tag';

const DUES_COLUMNS = sql`
  d.id, d.team_id AS "teamId", d.label, d.amount, d.due_day AS "dueDay", d.next_month AS "nextMonth"`;

export const listDues = (db, teamId) =>
  db.queryRows(sql`
    SELECT ${DUES_COLUMNS} FROM monthly_dues d WHERE team_id = ${teamId} ORDER BY label, id`);

export const findDues = (db, teamId, duesId) =>
  db.queryRow(sql`
    SELECT ${DUES_COLUMNS} FROM monthly_dues d WHERE team_id = ${teamId} AND id = ${duesId}`);

export const insertDues = (db, dues) =>
  db.execute(sql`
    INSERT INTO monthly_dues (id, team_id, label, amount, due_day, next_month, created_by)
    VALUES (${dues.id}, ${dues.teamId}, ${dues.label}, ${dues.amount}, ${dues.dueDay},
      ${dues.nextMonth}, ${dues.createdBy})`);

export const updateDues = (db, teamId, duesId, { label, amount, dueDay }) =>
  db.queryRow(sql`
    UPDATE monthly_dues d SET label = ${label}, amount = ${amount}, due_day = ${dueDay}
    WHERE team_id = ${teamId} AND id = ${duesId} RETURNING ${DUES_COLUMNS}`);

export const deleteDues = (db, teamId, duesId) =>
  db.execute(sql`DELETE FROM monthly_dues WHERE team_id = ${teamId} AND id = ${duesId}`);

export const listTeamsWithUnbilledDues = (db, today) =>
  db.queryRows(sql`
    SELECT DISTINCT team_id AS "teamId" FROM monthly_dues WHERE next_month <= ${today}`);

export const listUnbilledDues = (db, teamId, today) =>
  db.queryRows(sql`
    SELECT ${DUES_COLUMNS}, d.created_by AS "createdBy", u.language
    FROM monthly_dues d JOIN users u ON u.id = d.created_by
    WHERE d.team_id = ${teamId} AND d.next_month <= ${today}`);

export const updateNextMonth = (db, duesId, nextMonth) =>
  db.execute(sql`UPDATE monthly_dues SET next_month = ${nextMonth} WHERE id = ${duesId}`);
