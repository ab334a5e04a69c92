import { ApiError } from '@takkyu/core/common/ApiError.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import { isDatabaseUnavailable } from './database.js';

/** Maps any error to the ApiError sent over HTTP or a socket. Logs unexpected errors. */
export const toApiError = (error, log) => {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return commonErrors.tooLarge();
  if (error.statusCode >= 400 && error.statusCode < 500) return commonErrors.invalidInput();
  // Without a message of its own, pino would copy error.message past the serializer.
  log.error({ err: error }, 'Request failed');
  return isDatabaseUnavailable(error) ? commonErrors.unavailable() : commonErrors.serverFault();
};

export const replyWithError = (error, request, reply) => {
  const apiError = toApiError(error, request.log);
  return reply.code(apiError.status).send({ error: apiError.toJSON() });
};
