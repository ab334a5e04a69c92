import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 15_000;

/** Resolves to the first truthy result of `look`, for things that happen after a reply. */
export const eventually = async (look) => {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const result = await look();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`This never came true: ${look}`);
};
