/** What must hold after the faults. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createThrowawayDatabase } from '../../dev/postgres.js';
import { readClubResponses, runDocumentedRestore } from './backup.js';
import { listUnfinishedJobs, UNPAID_REMINDER } from './jobs.js';
import { retryUntilSuccess } from './retryUntilSuccess.js';
import { startProxiedServer } from './proxiedServer.js';
import { retryTimedOutItems } from './workload.js';

const listIds = (items) => items.map(({ id }) => id);

/** The sort is stable, so rows with the same `field` keep their order. */
const sortByField = (rows, field) => rows.toSorted((a, b) => a[field].localeCompare(b[field]));

const assertCacheIsCurrent = async ({ club, user, partner, getCachedData }) => {
  const { messages } = await user.get(`/players/${partner.id}/thread`);
  assert.deepEqual(getCachedData('thread').messages.slice(-messages.items.length), messages.items);
  assert.deepEqual(getCachedData('event'), await user.get(club.eventPath));
  assert.deepEqual(getCachedData('expense'), await user.get(club.expensePath));
  const matches = await user.get(`/matches?teamId=${club.team.id}`);
  assert.deepEqual(listIds(getCachedData('matches').pages[0].items), listIds(matches.items));
};

export const defineOutcomeTests = ({ cluster, clubs, clients, mailRecipients, workload }) => {
  const { db } = cluster;

  const countIdleUserNotices = (condition) =>
    Promise.all(
      clubs.map(({ idleUser }) =>
        db.execute(sql`SELECT FROM notices WHERE user_id = ${idleUser.id} AND ${condition}`),
      ),
    );
  const onceForEachClub = clubs.map(() => 1);
  const retriedIds = [];
  let writes;

  test('every outbox empties', async (t) => {
    writes = await workload.stop();
    const { messages, matchIds, payments } = writes;
    t.diagnostic(
      `${messages.length} messages, ${matchIds.length} matches, ${payments.length} payments`,
    );
    await retryUntilSuccess(async () => {
      for (const client of clients) retriedIds.push(...(await retryTimedOutItems(client)));
      for (const { outbox } of clients) assert.equal(outbox.listItems()[0], undefined);
    });
  });

  test('every message is stored once', async () => {
    const rows = await db.queryRows(sql`SELECT id FROM messages`);
    assert.deepEqual(listIds(rows).sort(), listIds(writes.messages).sort());
  });

  test("messages that needed no manual retry keep their sender's order", async () => {
    const rows = await db.queryRows(sql`
      SELECT id, sender_id AS "senderId" FROM messages WHERE id <> ALL(${retriedIds}) ORDER BY seq`);
    const expected = writes.messages.filter(({ id }) => !retriedIds.includes(id));
    assert.deepEqual(sortByField(rows, 'senderId'), sortByField(expected, 'senderId'));
  });

  test('every match is stored once', async () => {
    const rows = await db.queryRows(sql`SELECT id FROM matches`);
    assert.deepEqual(listIds(rows).sort(), writes.matchIds.toSorted());
  });

  test("every user's last answer is stored", async () => {
    const rows = await db.queryRows(sql`SELECT user_id AS "userId", answer FROM attendance`);
    const answersByUserId = Object.fromEntries(rows.map(({ userId, answer }) => [userId, answer]));
    assert.deepEqual(answersByUserId, writes.answersByUserId);
  });

  test('every payment change is logged once', async () => {
    const rows = await db.queryRows(sql`
      SELECT user_id AS "userId", status FROM payment_log WHERE action = 'updated' ORDER BY id`);
    assert.deepEqual(sortByField(rows, 'userId'), sortByField(writes.payments, 'userId'));
  });

  test("every job finishes, including the killed process's", () =>
    retryUntilSuccess(async () => assert.deepEqual(await listUnfinishedJobs(cluster), [])));

  test('every mail is delivered at least once', () => {
    const isUndelivered = (email) => !cluster.inbox.some(({ to }) => to === email);
    assert.notEqual(mailRecipients.length, 0);
    assert.deepEqual(mailRecipients.filter(isUndelivered), []);
  });

  test('monthly dues are billed once', async () => {
    const countDuesExpenses = ({ team }) =>
      db.execute(sql`SELECT FROM expenses WHERE team_id = ${team.id} AND event_id IS NULL`);
    assert.deepEqual(await Promise.all(clubs.map(countDuesExpenses)), onceForEachClub);
  });

  test('a missing answer is requested once', async () => {
    assert.deepEqual(await countIdleUserNotices(sql`kind = 'replyRequested'`), onceForEachClub);
  });

  test('an unpaid member is reminded once', async () => {
    // By key, since the real cron adds its own reminder if the drill runs on Monday at 09:00.
    const counts = await countIdleUserNotices(sql`key = ${UNPAID_REMINDER.key}`);
    assert.deepEqual(counts, onceForEachClub);
  });

  test("every client's cache catches up without a manual refresh", async () => {
    for (const client of clients) await retryUntilSuccess(() => assertCacheIsCurrent(client));
  });

  test('a dump restored by the steps in docs/server.md serves the same responses', async (t) => {
    const newDatabase = await createThrowawayDatabase();
    t.after(newDatabase.drop);
    await runDocumentedRestore(cluster.databaseUrl, newDatabase.url);
    const server = await startProxiedServer({ ...cluster.settings, DATABASE_URL: newDatabase.url });
    t.after(server.stop);
    for (const club of clubs) {
      const expected = await readClubResponses(cluster.servers[0], club);
      assert.deepEqual(await readClubResponses(server, club), expected);
    }
  });
};
