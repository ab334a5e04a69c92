import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';

/**
 * Runs `create(transaction, id)` unless that id was used before, and resolves to the id. The
 * caller then reads the thing as any reader would, so a repeat gets the first result, while a
 * deleted thing or someone else's gets a 404.
 */
export const createOnce = async (db, givenId, create) => {
  const id = givenId ?? randomUUID();
  await db.runTransaction(async (tx) => {
    const isNew = await tx.execute(sql`INSERT INTO used_ids VALUES (${id}) ON CONFLICT DO NOTHING`);
    if (isNew) await create(tx, id);
  });
  return id;
};

/** Records the server-generated ids of `rows`, so that `createOnce` never accepts one of them. */
export const reserveIds = (tx, rows) =>
  tx.execute(sql`
    INSERT INTO used_ids SELECT unnest(${rows.map(({ id }) => id)}::uuid[]) ON CONFLICT DO NOTHING`);
