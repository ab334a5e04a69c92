export const loggerOptions = ({ LOG_LEVEL }) => ({
  level: LOG_LEVEL,
  serializers: {
    // A database error's other fields quote the row, which may be someone's message.
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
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
