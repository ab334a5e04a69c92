import { Logger, parseCronItems, run } from 'graphile-worker';
import sql from 'sql-template-tag';

const CONCURRENCY = 2;

/** Given a transaction, the job exists only if that commits. A `key` replaces a waiting twin. */
export const addJob = (db, task, payload, { runAt = null, key = null } = {}) =>
  db.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${task}, ${JSON.stringify(payload)}::json, run_at := ${runAt}, job_key := ${key})`);

/**
 * Runs the features' `tasks`, each `(context, payload)`, and their `cron` items, which are in UTC.
 * Resolves to a function that finishes the jobs under way and stops.
 */
export const startJobs = async (context, features) => {
  const tasks = features.flatMap((feature) => Object.entries(feature.tasks ?? {}));
  const pgPool = context.db.createDedicatedPool(CONCURRENCY + 1);
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error(message);
    }),
    taskList: Object.fromEntries(
      tasks.map(([name, task]) => [
        name,
        async (payload) => {
          await task(context, payload);
        },
      ]),
    ),
    parsedCronItems: parseCronItems(features.flatMap((feature) => feature.cron ?? [])),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
};
