import sql, { raw } from 'sql-template-tag';
import { waitUntil } from '../../support/waitUntil.js';

const listTables = (db) =>
  db.queryRows(sql`
    SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    GROUP BY table_name`);

const countMailCodeJobs = (db) =>
  db.execute(sql`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'mailCode'`);

/** Copies every table. Restoring the copy is far faster than creating a club through the API. */
export const createDatabaseSnapshot = async (db) => {
  const tables = await listTables(db);
  await db.execute(sql`CREATE SCHEMA snapshot`);
  for (const { name } of tables)
    await db.execute(raw(`CREATE TABLE snapshot.${name} AS TABLE ${name}`));

  // teams and accounts come first, as their cascades remove the rows that refer to users.
  const deletions = ['teams', 'accounts', ...tables.map(({ name }) => name)].map(
    (name) => `DELETE FROM ${name}`,
  );
  const insertions = tables.map(
    ({ name, columns }) => `restored_${name} AS (
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name})`,
  );
  const differences = tables.map(
    ({ name }) =>
      `(SELECT r::text AS text FROM snapshot.${name} r EXCEPT SELECT r::text FROM ${name} r)`,
  );

  return {
    restore: async () => {
      // A running job would replace a restored code.
      await waitUntil(async () => (await countMailCodeJobs(db)) === 0);
      await db.pool.query(deletions.join(';'));
      // Foreign keys are checked at the end of a statement, so one statement needs no table order.
      await db.execute(raw(`WITH ${insertions.join(',')} SELECT`));
    },
    /** Resolves to the text of each copied row that has since been updated or deleted. */
    listChangedRows: async () => {
      const rows = await db.queryRows(raw(differences.join(' UNION ALL ')));
      return rows.map(({ text }) => text);
    },
  };
};
