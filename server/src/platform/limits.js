import { createHash } from 'node:crypto';
import { commonRefusals } from '@takkyu/core/common/refusals.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

const consume = (limiter, key, refusal) =>
  limiter.consume(key).catch((reason) => {
    throw reason instanceof RateLimiterRes ? refusal() : reason;
  });

// Keys are e-mail and network addresses, which need not be readable in the table.
const hidden = (key) => createHash('sha256').update(key).digest('base64url');

/** A `limit` is `{name, times, minutes, refusal}`, declared by the feature that it guards. */
export const createLimits = (db, settings) => {
  // Counted in each process: a shared count would add a write to every request.
  const requests = new RateLimiterMemory({ points: settings.REQUESTS_PER_MINUTE, duration: 60 });
  const limiters = new Map();

  const limiterFor = ({ name, times, minutes }) => {
    if (!limiters.has(name)) {
      const limiter = new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: times,
        duration: minutes * 60,
      });
      limiters.set(name, limiter);
    }
    return limiters.get(name);
  };

  const count = (limit, key) => consume(limiterFor(limit), hidden(key), limit.refusal);

  return {
    countRequest: (userId) => consume(requests, userId, commonRefusals.tooManyRequests),
    count,
    /**
     * Counts a guess that resolves to nothing. It is counted first and given back when right, so
     * that simultaneous guesses cannot slip past the limit.
     */
    countIfWrong: async (limit, key, guess) => {
      await count(limit, key);
      const result = await guess();
      if (result) await limiterFor(limit).reward(hidden(key));
      return result;
    },
    forget: (limit, key) => limiterFor(limit).delete(hidden(key)),
  };
};
