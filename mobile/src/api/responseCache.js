const MAX_RESPONSE_COUNT = 100;

/**
 * Keeps the most recent `{etag, data}` responses in memory. The platform's HTTP cache is no
 * substitute: OkHttp and NSURLSession keep responses on disk after sign-out.
 */
export const createResponseCache = () => {
  const responses = new Map();
  return {
    findResponse: (url) => responses.get(url),
    /** A response without an `etag` only removes the previous one. */
    storeResponse: (url, response) => {
      // A Map iterates in insertion order, so the first key is the least recently stored.
      responses.delete(url);
      if (response.etag) responses.set(url, response);
      if (responses.size > MAX_RESPONSE_COUNT) responses.delete(responses.keys().next().value);
    },
  };
};
