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
  const createRequestLimitError = () =>
    commonErrors.tooManyRequests({ details: { max: settings.REQUESTS_PER_MINUTE } });
  const limiters = new Map();

  const getLimiter = ({ name, times, minutes }) => {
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

  const count = (limit, key) => consume(getLimiter(limit), hashKey(key), limit.createError);
  const refundPoint = (limit, key) => getLimiter(limit).reward(hashKey(key));

  return {
    countRequest: (userId) => consume(requests, userId, createRequestLimitError),
    count,
    /**
     * Counts an attempt only if `checkGuess` resolves to a falsy value. The point is consumed
     * first and refunded otherwise, so that concurrent attempts cannot exceed the limit.
     */
    countIfWrong: async (limit, key, checkGuess) => {
      await count(limit, key);
      const result = await checkGuess().catch(async (error) => {
        await refundPoint(limit, key);
        throw error;
      });
      if (result) await refundPoint(limit, key);
      return result;
    },
    forget: (limit, key) => getLimiter(limit).delete(hashKey(key)),
  };
};
