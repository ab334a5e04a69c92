// SQLSTATE class 22. Its message quotes the rejected value.
const DATA_EXCEPTION = /^22\w{3}$/;

/** Omits a database error's other fields, which quote the row and so users' text. */
export const serializeError = ({ name, code, message, stack }) =>
  DATA_EXCEPTION.test(code)
    ? { type: name, code, stack: stack.replace(message, 'data exception') }
    : { type: name, code, message, stack };

export const loggerOptions = ({ LOG_LEVEL }) => ({
  level: LOG_LEVEL,
  serializers: { err: serializeError },
});

/** One line a request. It names the route, since an address can hold a secret or a search. */
export const logRequest = (request, reply, done) => {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
};
