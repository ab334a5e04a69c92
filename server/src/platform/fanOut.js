import { createAdapter } from '@socket.io/postgres-adapter';

// NOTIFY takes fewer than 8,000 bytes, and the adapter's default lets exactly 8,000 through.
const PAYLOAD_THRESHOLD = 7900;
const POOL_SIZE = 3;

/**
 * Carries socket broadcasts between processes through PostgreSQL. What is broadcast while this
 * process is not listening is lost, so `onGap` is called once it listens again.
 */
export const createFanOut = ({ db, log, onGap }) => {
  const pool = db.createDedicatedPool(POOL_SIZE);
  let hasListened = false;
  let releaseListener = () => {};

  const runningQueries = new Set();
  const runQuery = (...queryArguments) => {
    const query = pool.query(...queryArguments).finally(() => runningQueries.delete(query));
    runningQueries.add(query);
    return query;
  };

  // The adapter never releases a listener whose connection dropped, which would drain the pool.
  const connectListener = async () => {
    const client = await pool.connect();
    const { release } = client;
    let isHeld = true;
    releaseListener = () => {
      if (isHeld) release(true);
      isHeld = false;
    };
    client.release = releaseListener;
    client.once('end', releaseListener);
    // "drain" follows the adapter's LISTEN, its only statement on this connection.
    if (hasListened) client.once('drain', onGap);
    hasListened = true;
    return client;
  };

  return {
    adapter: createAdapter(
      { query: runQuery, connect: connectListener },
      { payloadThreshold: PAYLOAD_THRESHOLD, errorHandler: (err) => log.warn({ err }) },
    ),
    close: async () => {
      releaseListener();
      // pool.end() would drop the broadcasts that are still waiting for a connection.
      await Promise.allSettled(runningQueries);
      return pool.end();
    },
  };
};
