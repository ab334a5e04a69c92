import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@takkyu/core/common/dates.js';

// Longer than the two minutes after which a job's lock expires.
const TIMEOUT_MS = 3 * MINUTE_MS;
const POLL_INTERVAL_MS = 200;

/** Repeats `attempt` until it resolves, to its result. After TIMEOUT_MS, rejects with its error. */
export const retryUntilSuccess = async (attempt) => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await attempt();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return attempt();
};
