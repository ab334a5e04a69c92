import sql from 'sql-template-tag';
import { waitUntil } from './waitUntil.js';

/** Resolves once a statement in the database of `db` is waiting for a lock. */
export const waitForBlockedStatement = (db) =>
  waitUntil(() =>
    db.execute(sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`),
  );
