import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestServer } from '../../../test/support/server.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { addJob, startJobs } from './jobs.js';

const server = await startTestServer();
const { db } = server.context;
after(server.stop);

const findJob = (key) =>
  db.queryRow(sql`SELECT attempts FROM graphile_worker.jobs WHERE key = ${key}`);

const addFailedJob = async (key, { attempts, ageInDays }) => {
  await addJob(db, 'unregisteredTask', {}, { key });
  await db.execute(sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY[id], attempts := ${attempts},
      run_at := now() - make_interval(days := ${ageInDays}))
    FROM graphile_worker.jobs WHERE key = ${key}`);
};

test("keepExisting preserves a failing job's attempt count", async () => {
  await addFailedJob('failing', { attempts: 3, ageInDays: 0 });
  await addJob(db, 'unregisteredTask', {}, { key: 'failing', keepExisting: true });
  assert.deepEqual(await findJob('failing'), { attempts: 3 });
});

test('only a job that exhausted its attempts over a week ago is deleted', async () => {
  await addFailedJob('recent', { attempts: 25, ageInDays: 6 });
  await addFailedJob('retryable', { attempts: 24, ageInDays: 8 });
  await addFailedJob('expired', { attempts: 25, ageInDays: 8 });
  await waitUntil(async () => !(await findJob('expired')));
  assert.ok(await findJob('recent'));
  assert.ok(await findJob('retryable'));
});

test("a task's failed cast is logged without the rejected value", async (t) => {
  const messages = [];
  const log = { error: (message) => messages.push(message) };
  const castText = (context, { text }) => context.db.execute(sql`SELECT ${text}::integer`);
  t.after(await startJobs({ ...server.context, log }, [{ tasks: { castText } }]));
  await addJob(db, 'castText', { text: 'private text' });

  const message = await waitUntil(() => messages[0]);
  assert.match(message, /22P02/);
  assert.doesNotMatch(message, /private text/);
});
