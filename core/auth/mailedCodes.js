import { MINUTE_MS } from '../common/dates.js';
import { MAILED_CODE } from './schemas.js';

/** `randomInt(n)` returns a cryptographically random integer below n. */
export const createMailedCode = (randomInt, now) => ({
  code: Array.from({ length: MAILED_CODE.digits }, () => randomInt(10)).join(''),
  expiresAt: new Date(now.getTime() + MAILED_CODE.minutes * MINUTE_MS),
});
