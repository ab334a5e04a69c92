import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

test('every foreign key has an index, so that no deletion scans a whole table', async () => {
  const unindexedKeys = await server.context.db.queryRows(sql`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace
      AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`);
  assert.deepEqual(unindexedKeys, []);
});
