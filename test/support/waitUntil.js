import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getResult` and resolves to its first truthy result. Rejects after TIMEOUT_MS. */
export const waitUntil = async (getResult) => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${getResult}`);
};
