const CHECK_INTERVAL_MS = 2000;

const INSERT_LISTENER = `
  INSERT INTO broadcast_listeners DEFAULT VALUES
  RETURNING id, pg_advisory_lock(hashtext('broadcast_listeners'), id)`;

const DELETE_LOST_LISTENERS = `
  DELETE FROM broadcast_listeners
  WHERE id <> $1 AND pg_try_advisory_xact_lock(hashtext('broadcast_listeners'), id)`;

const DELETE_LISTENER = 'DELETE FROM broadcast_listeners WHERE id = $1';

/**
 * Opens the connection on which the Socket.IO adapter listens, and registers it in
 * broadcast_listeners. `onProcessLost` is called when another listener ends without `unregister`.
 */
export const openBroadcastListener = async (pool, onProcessLost) => {
  const client = await pool.connect();
  const { release } = client;
  let isOpen = true;
  let checkTimer;

  const close = () => {
    clearTimeout(checkTimer);
    if (isOpen) release(true);
    isOpen = false;
  };
  // The adapter never releases a client whose connection dropped, which would drain the pool.
  client.once('end', close);
  client.release = close;

  const { rows } = await client.query(INSERT_LISTENER).catch((error) => {
    close();
    throw error;
  });
  const listenerId = rows[0].id;

  // The check is also a heartbeat: an idle connection cannot tell that its peer is unreachable.
  const scheduleCheck = () => {
    checkTimer = setTimeout(() => checkListeners().catch(close), CHECK_INTERVAL_MS);
  };
  const checkListeners = async () => {
    const { rowCount } = await client.query(DELETE_LOST_LISTENERS, [listenerId]);
    if (rowCount > 0) onProcessLost();
    if (isOpen) scheduleCheck();
  };
  scheduleCheck();

  return {
    client,
    close,
    isOpen: () => isOpen,
    unregister: () => pool.query(DELETE_LISTENER, [listenerId]),
  };
};
