import { toZonedDay } from '../../server/src/platform/timeZone.js';

/** Returns the ISO instant of `time` (HH:MM) on `day` in Japan. */
export const toJapanInstant = (day, time) => new Date(`${day}T${time}+09:00`).toISOString();

/** Collects the dated actions of every area, and runs those up to `now` in chronological order. */
export const createTimeline = (now) => {
  const actions = [];
  let currentTimestamp = now.getTime();

  return {
    today: toZonedDay(now, 'Asia/Tokyo'),
    /** The server's clock. It returns the instant of the running action. */
    clock: { now: () => new Date(currentTimestamp) },
    /** Actions at the same instant run in insertion order. An action after `now` is discarded. */
    addAction: (day, time, run) => {
      const timestamp = Date.parse(toJapanInstant(day, time));
      if (timestamp <= now.getTime()) actions.push({ timestamp, run });
    },
    runActions: async (signal) => {
      for (const { timestamp, run } of actions.toSorted((a, b) => a.timestamp - b.timestamp)) {
        signal.throwIfAborted();
        currentTimestamp = timestamp;
        await run();
      }
    },
  };
};
