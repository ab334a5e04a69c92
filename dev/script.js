/** Runs `task({signal, addCleanup})`, then its cleanups in reverse order. */
export const runWithCleanups = async (task, signal) => {
  const cleanups = [];
  try {
    await task({ signal, addCleanup: (cleanup) => cleanups.unshift(cleanup) });
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
};

/**
 * Runs `main` with cleanups and a `signal` that aborts on SIGINT or SIGTERM. Any other failure
 * prints one line and sets the exit code to 1.
 */
export const runScript = async (main) => {
  const shutdown = new AbortController();
  process.on('SIGINT', () => shutdown.abort()).on('SIGTERM', () => shutdown.abort());
  try {
    await runWithCleanups(main, shutdown.signal);
  } catch (error) {
    if (shutdown.signal.aborted) return;
    console.error(error.message);
    process.exitCode = 1;
  }
};
