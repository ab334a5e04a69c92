import { Logger, parseCronItems, run } from 'graphile-worker';
import sql from 'sql-template-tag';
import { openDatabase } from './database.js';
import { serializeError } from './logging.js';

const CONCURRENCY = 2;
// A job's statement may cover every team, so it gets longer than a request's.
const STATEMENT_TIMEOUT_MS = 60_000;
const MAINTENANCE_INTERVAL_MS = 5000;

// Without batching, a database error while recording a job's result is an unhandled rejection that
// ends the process. With it, the runner stops instead.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

// graphile-worker itself keeps the jobs of a killed process locked for four hours.
const UNLOCK_ABANDONED_JOBS = `
  SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
  WHERE locked_at < now() - interval '2 minutes' HAVING count(*) > 0`;

const DELETE_EXHAUSTED_JOBS = `
  SELECT FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs
    WHERE attempts >= max_attempts AND run_at < now() - interval '7 days'))`;

/**
 * Given a transaction, the job exists only if that commits. With a `key`, it replaces a waiting job
 * with the same key, or with `keepExisting` is dropped if one is waiting or running.
 */
export const addJob = (db, task, payload, { key = null, keepExisting = false } = {}) =>
  db.execute(sql`
    SELECT FROM graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
      job_key := ${key}, job_key_mode := ${keepExisting ? 'unsafe_dedupe' : 'replace'})`);

// graphile-worker logs and stores an error's message, which can quote a user's text.
const runTask = async (context, task, payload) => {
  try {
    await task(context, payload);
  } catch (error) {
    throw Object.assign(new Error(`Task failed with code ${error.code}`), serializeError(error));
  }
};

const buildRunnerOptions = (context, features) => {
  const tasks = features.flatMap((feature) => Object.entries(feature.tasks ?? {}));
  return {
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    preset: PRESET,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error(message);
    }),
    taskList: Object.fromEntries(
      tasks.map(([name, task]) => [name, (payload) => runTask(context, task, payload)]),
    ),
    parsedCronItems: parseCronItems(features.flatMap((feature) => feature.cron ?? [])),
  };
};

/**
 * Runs the features' `tasks`, each `(context, payload)`, and their `cron` items, which are in UTC.
 * A task must be idempotent, since a failure can make it run twice, even concurrently.
 * Resolves to a function that finishes the running jobs and stops.
 */
export const startJobs = async (context, features) => {
  const queuePool = context.db.createDedicatedPool(CONCURRENCY + 1);
  const db = openDatabase(context.settings.DATABASE_URL, {
    poolSize: CONCURRENCY,
    timeoutMs: STATEMENT_TIMEOUT_MS,
  });
  let runner;
  let maintenance;

  const startRunner = async () => {
    runner = await run({ ...buildRunnerOptions({ ...context, db }, features), pgPool: queuePool });
    runner.events.once('stop', () => {
      runner = undefined;
    });
  };

  const maintainQueue = async () => {
    await queuePool.query(UNLOCK_ABANDONED_JOBS);
    await queuePool.query(DELETE_EXHAUSTED_JOBS);
    if (!runner) await startRunner();
  };

  await startRunner();
  const maintenanceTimer = setInterval(() => {
    maintenance ??= maintainQueue()
      .catch((err) => context.log.warn({ err }))
      .finally(() => {
        maintenance = undefined;
      });
  }, MAINTENANCE_INTERVAL_MS);

  return async () => {
    clearInterval(maintenanceTimer);
    await maintenance;
    await runner?.stop();
    await Promise.all([queuePool.end(), db.close()]);
  };
};
