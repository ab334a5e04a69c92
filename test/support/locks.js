import sql from 'sql-template-tag';
import { waitUntil } from './waitUntil.js';

// Ignores the brief locks of unrelated work: every NOTIFY in the cluster takes one "object" lock.
const countBlockedStatements = (db) =>
  db.execute(sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
      AND wait_event NOT IN ('object', 'extend')`);

/** Resolves once a statement in the database of `db` is waiting for a lock. */
export const waitForBlockedStatement = (db) => waitUntil(() => countBlockedStatements(db));

/**
 * Starts each of `operations` once the previous one is blocked, then releases the lock that
 * `acquireLock(tx)` took. Resolves to "ok" or the error code of each.
 */
export const raceOperations = async (db, acquireLock, operations) => {
  const outcomes = [];
  await db.runTransaction(async (tx) => {
    await acquireLock(tx);
    for (const runOperation of operations) {
      outcomes.push(
        runOperation().then(
          () => 'ok',
          ({ code }) => code,
        ),
      );
      await waitUntil(async () => (await countBlockedStatements(db)) === outcomes.length);
    }
  });
  return Promise.all(outcomes);
};
