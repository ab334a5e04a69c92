import { createAdapter } from '@socket.io/postgres-adapter';
import { openBroadcastListener } from './broadcastListener.js';
import { isDatabaseUnavailable } from './database.js';
import { createPromiseTracker } from './promiseTracker.js';

// NOTIFY takes fewer than 8,000 bytes, and the adapter's default lets exactly 8,000 through.
const PAYLOAD_THRESHOLD = 7900;
const POOL_SIZE = 3;

/**
 * Carries socket broadcasts between processes through PostgreSQL, and reports when some may be lost:
 * - `onReconnect`: this process was not listening, so its own sockets may have missed broadcasts.
 * - `onProcessLost`: a process was killed or disconnected, possibly between a commit and its
 *   broadcast, so the sockets of every process may have missed one.
 */
export const createFanOut = ({ db, log, onReconnect, onProcessLost }) => {
  const pool = db.createDedicatedPool(POOL_SIZE);
  const operations = createPromiseTracker();
  const logError = (err) => log.warn({ err });
  let listener;
  let isClosed = false;

  const runQuery = (...queryArguments) =>
    pool.query(...queryArguments).catch((error) => {
      // Closing the listener without unregistering it reports the lost broadcast to every process.
      if (isDatabaseUnavailable(error)) listener?.close();
      throw error;
    });

  const connectListener = async () => {
    const isReconnect = listener !== undefined;
    listener = await openBroadcastListener(pool, onProcessLost);
    // The next "drain" follows the adapter's LISTEN.
    if (isReconnect) listener.client.once('drain', onReconnect);
    return listener.client;
  };

  const adapterPool = {
    query: (...queryArguments) => operations.trackPromise(runQuery(...queryArguments)),
    // An adapter closed while connecting retries every rejection, so this promise never settles.
    connect: () => (isClosed ? new Promise(() => {}) : operations.trackPromise(connectListener())),
  };

  return {
    adapter: createAdapter(adapterPool, {
      payloadThreshold: PAYLOAD_THRESHOLD,
      errorHandler: logError,
    }),
    /** Sends the pending broadcasts, then closes `namespaceAdapter` and the connections. */
    close: async (namespaceAdapter) => {
      isClosed = true;
      await operations.waitForAll();
      if (listener?.isOpen()) await listener.unregister().catch(logError);
      await namespaceAdapter.close();
      listener?.close();
      await operations.waitForAll();
      await pool.end();
    },
  };
};
