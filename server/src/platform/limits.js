import { createHash } from 'node:crypto';
import { commonErrors } from '@takkyu/core/common/errors.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

const consume = (limiter, key, createError) =>
  limiter.consume(key).catch((reason) => {
    throw reason instanceof RateLimiterRes ? createError() : reason;
  });

// Keys are e-mail and network addresses, which need not be readable in the table.
const hashKey = (key) => createHash('sha256').update(key).digest('base64url');

/** A `limit` is `{name, times, minutes, createError}`, declared by the feature that it guards. */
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

  const count = (limit, key) => consume(limiterFor(limit), hashKey(key), limit.createError);

  return {
    countRequest: (userId) => consume(requests, userId, commonErrors.tooManyRequests),
    count,
    /**
     * Counts a guess that resolves to nothing. It is counted first and given back when right, so
     * that simultaneous guesses cannot slip past the limit.
     */
    countIfWrong: async (limit, key, guess) => {
      await count(limit, key);
      const result = await guess();
      if (result) await limiterFor(limit).reward(hashKey(key));
      return result;
    },
    forget: (limit, key) => limiterFor(limit).delete(hashKey(key)),
  };
};
