import { Refusal } from '@takkyu/core/common/refusal.js';
import { commonRefusals } from '@takkyu/core/common/refusals.js';
import { isDatabaseAway } from './database.js';

/** What to tell the caller about any error, over HTTP or a socket. Logs those that are ours. */
export const refusalFor = (error, log) => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return commonRefusals.tooLarge();
  if (error.statusCode >= 400 && error.statusCode < 500) return commonRefusals.invalidInput();
  log.error({ err: error });
  return isDatabaseAway(error) ? commonRefusals.unavailable() : commonRefusals.serverFault();
};

export const replyWithError = (error, request, reply) => {
  const refusal = refusalFor(error, request.log);
  return reply.code(refusal.status).send({ error: refusal.toJSON() });
};
