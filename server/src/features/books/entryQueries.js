import sql from 'sql-template-tag';

export const findEntry = (db, teamId, entryId) =>
  db.queryRow(sql`
    SELECT id, date, kind, label, amount, updated_at AS "updatedAt"
    FROM cashbook_entries WHERE team_id = ${teamId} AND id = ${entryId}`);

export const saveEntry = (db, teamId, { id, date, kind, label, amount, updatedAt }) =>
  db.execute(sql`
    INSERT INTO cashbook_entries (id, team_id, date, kind, label, amount, updated_at)
    VALUES (${id}, ${teamId}, ${date}, ${kind}, ${label}, ${amount}, ${updatedAt})
    ON CONFLICT (id) DO UPDATE
    SET date = excluded.date, kind = excluded.kind, label = excluded.label,
      amount = excluded.amount, updated_at = excluded.updated_at`);

export const deleteEntry = (db, teamId, entryId) =>
  db.execute(sql`DELETE FROM cashbook_entries WHERE team_id = ${teamId} AND id = ${entryId}`);
