import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@takkyu/core/common/dates.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import sql from 'sql-template-tag';

const LIFETIME_MS = 180 * DAY_MS;
// Recording each use would turn every read into a write.
const RENEW_AFTER_MS = HOUR_MS;

const hashOf = (token) => createHash('sha256').update(token).digest();
const oldestLiveUse = (now) => new Date(now - LIFETIME_MS);

export const startSession = async (db, userId, now) => {
  const token = randomBytes(32).toString('base64url');
  await db.execute(sql`
    INSERT INTO sessions (token_hash, user_id, last_used_at)
    VALUES (${hashOf(token)}, ${userId}, ${now})`);
  return token;
};

/** The session that a token opens. Throws if there is none. */
export const resumeSession = async ({ db, clock }, token) => {
  if (typeof token !== 'string') throw commonErrors.signedOut();
  const now = clock.now();
  const session = await db.queryRow(sql`
    SELECT id, user_id AS "userId", last_used_at AS "lastUsedAt"
    FROM sessions WHERE token_hash = ${hashOf(token)}`);
  const idleMs = session ? now - Date.parse(session.lastUsedAt) : Infinity;
  if (idleMs > LIFETIME_MS) throw commonErrors.signedOut();
  if (idleMs > RENEW_AFTER_MS) {
    await db.execute(sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${session.id}`);
  }
  return session;
};

export const endSession = (db, sessionId) =>
  db.execute(sql`DELETE FROM sessions WHERE id = ${sessionId}`);

/** Resolves to the ids of the sessions ended, for closing their sockets after the commit. */
export const endOtherSessions = async (db, userId, keptSessionId = null) => {
  const ended = await db.queryRows(sql`
    DELETE FROM sessions WHERE user_id = ${userId} AND id IS DISTINCT FROM ${keptSessionId}
    RETURNING id`);
  return ended.map(({ id }) => id);
};

export const deleteExpiredSessions = ({ db, clock }) =>
  db.execute(sql`DELETE FROM sessions WHERE last_used_at < ${oldestLiveUse(clock.now())}`);

/** A route needs a session unless it has `config: {public: true}`. */
export const requireSession = (context) => async (request) => {
  if (request.is404 || request.routeOptions.config.public) return;
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = await resumeSession(context, token);
  await context.limits.countRequest(session.userId);
  request.userId = session.userId;
  request.sessionId = session.id;
};
