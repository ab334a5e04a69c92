/**
 * Runs `main({signal, addCleanup})`, then its cleanups in reverse order. `signal` aborts on SIGINT
 * or SIGTERM. Any other failure prints one line and sets the exit code to 1.
 */
export const runScript = async (main) => {
  const shutdown = new AbortController();
  process.on('SIGINT', () => shutdown.abort()).on('SIGTERM', () => shutdown.abort());
  const cleanups = [];
  try {
    await main({ signal: shutdown.signal, addCleanup: (cleanup) => cleanups.unshift(cleanup) });
  } catch (error) {
    if (!shutdown.signal.aborted) {
      console.error(error.message);
      process.exitCode = 1;
    }
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
};
