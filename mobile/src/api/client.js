import { ApiError } from '@takkyu/core/common/ApiError.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import axios from 'axios';
import { createEmitter } from '../utils/createEmitter';
import { createResponseCache } from './responseCache';

const REQUEST_TIMEOUT_MS = 15_000;
const NOT_MODIFIED = 304;
const ABORT_CODES = ['ERR_CANCELED', 'ECONNABORTED'];

const validateStatus = (status) => (status >= 200 && status < 300) || status === NOT_MODIFIED;

const toApiError = (error) => {
  if (!axios.isAxiosError(error)) return error;
  const { response, code } = error;
  if (!response)
    return ABORT_CODES.includes(code) ? commonErrors.timeout() : commonErrors.offline();
  const body = response.data?.error;
  if (body?.code) return new ApiError({ ...body, status: response.status });
  // A response without the API's error body comes from a proxy.
  return response.status === 413 ? commonErrors.tooLarge() : commonErrors.unavailable();
};

/** Each request method resolves to the response body or rejects with an ApiError. */
export const createApiClient = ({ serverUrl, tokenStore, network, adapter }) => {
  const sessionExpiry = createEmitter();
  const http = axios.create({ baseURL: serverUrl, validateStatus, adapter });
  let session;

  const addBearerToken = (config) => {
    const token = tokenStore.getToken();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  };
  http.interceptors.request.use(addBearerToken, undefined, { synchronous: true });

  // axios's own `timeout` arrives as a network error on Android, and limits only idle time on iOS.
  const sendWithTimeout = async (config) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return { response: await http.request({ ...config, signal: controller.signal }) };
    } catch (error) {
      return { error: toApiError(error) };
    } finally {
      clearTimeout(timer);
    }
  };

  const sendRequest = async (config) => {
    const token = tokenStore.getToken();
    const { response, error } = await sendWithTimeout(config);
    // A response for a previous session must not reach the current account's cache.
    if (token !== tokenStore.getToken()) throw commonErrors.signedOut();
    if (!error) return response;
    if (error.code === 'signedOut') sessionExpiry.emit();
    if (error.status === 0) network.checkReachability();
    throw error;
  };

  const getResponseCache = () => {
    const token = tokenStore.getToken();
    if (session?.token !== token) session = { token, responseCache: createResponseCache() };
    return session.responseCache;
  };

  const sendConditionalGet = async (url, params) => {
    const { findResponse, storeResponse } = getResponseCache();
    const fullUrl = http.getUri({ url, params });
    const cached = findResponse(fullUrl);
    const { status, headers, data } = await sendRequest({
      method: 'GET',
      url,
      params,
      headers: cached && { 'If-None-Match': cached.etag },
    });
    const response = status === NOT_MODIFIED ? cached : { etag: headers.get('etag'), data };
    storeResponse(fullUrl, response);
    return response.data;
  };

  const createWriteMethod = (method) => async (url, data, params) => {
    if (!network.isOnline()) throw commonErrors.offline();
    const response = await sendRequest({ method, url, data: data ?? {}, params });
    return response.data;
  };

  return {
    get: sendConditionalGet,
    post: createWriteMethod('POST'),
    put: createWriteMethod('PUT'),
    patch: createWriteMethod('PATCH'),
    delete: createWriteMethod('DELETE'),
    resolveUrl: (path) => http.getUri({ url: path }),
    onSessionExpired: sessionExpiry.subscribe,
  };
};
