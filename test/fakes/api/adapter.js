import { URL } from 'node:url';
import axios, { AxiosError, AxiosHeaders } from 'axios';

const parseRequest = (config) => {
  const { pathname, searchParams } = new URL(axios.getUri(config), 'http://fake.invalid');
  return {
    method: config.method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    // axios has already serialized a JSON body. FormData arrives unchanged.
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: /^Bearer (.+)$/i.exec(config.headers.get('authorization') ?? '')?.[1],
  };
};

/** Builds an axios adapter from `handleRequest(request, config)`, which returns `{status, body}`. */
export const createAdapter = (handleRequest) => async (config) => {
  const request = parseRequest(config);
  const { status, body } = handleRequest(request, config);
  // Serializing keeps the caller from sharing objects with the store. axios parses it again.
  const data = JSON.stringify(body) ?? '';
  const response = { status, data, headers: new AxiosHeaders(), config, request };
  if (!config.validateStatus || config.validateStatus(status)) return response;

  const message = `Request failed with status code ${status}`;
  const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
  throw new AxiosError(message, code, config, request, response);
};
