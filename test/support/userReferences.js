import sql, { raw } from 'sql-template-tag';

/**
 * Resolves to "table.column" for each column that may hold a user's id: those with a foreign key
 * to a user column, and the uuid columns other than `id` that have no foreign key.
 */
export const listUserColumns = async (db) => {
  const rows = await db.queryRows(sql`
    SELECT c.relname || '.' || a.attname AS name
    FROM pg_class c
    JOIN pg_attribute a ON a.attrelid = c.oid
    LEFT JOIN pg_constraint fk
      ON fk.conrelid = c.oid AND fk.contype = 'f' AND a.attnum = ANY (fk.conkey)
    LEFT JOIN pg_attribute target ON target.attrelid = fk.confrelid
      AND target.attnum = fk.confkey[array_position(fk.conkey, a.attnum)]
    WHERE c.relnamespace = 'public'::regnamespace AND c.relkind = 'r' AND a.attname <> 'id'
      AND a.atttypid IN ('uuid'::regtype, 'uuid[]'::regtype)
      AND (fk.oid IS NULL OR fk.confrelid = 'users'::regclass OR target.attname = 'user_id')
    GROUP BY name`);
  return rows.map(({ name }) => name).sort();
};

/** Resolves to the columns of `listUserColumns` in which some row has `userId`. */
export const listColumnsContaining = async (db, userId) => {
  const names = [];
  for (const name of await listUserColumns(db)) {
    const [table] = name.split('.');
    const statement = sql`SELECT FROM ${raw(table)} WHERE strpos(${raw(name)}::text, ${userId}) > 0`;
    if ((await db.execute(statement)) > 0) names.push(name);
  }
  return names;
};
