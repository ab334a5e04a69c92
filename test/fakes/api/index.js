import { ApiError } from '@takkyu/core/common/ApiError.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { AxiosError } from 'axios';
import { accountRoutes } from './account.js';
import { createAdapter } from './adapter.js';
import { announcementsRoutes } from './announcements.js';
import { authRoutes } from './auth.js';
import { feesRoutes } from './fees.js';
import { leaguesRoutes } from './leagues.js';
import { createLive } from './live.js';
import { matchesRoutes } from './matches.js';
import { messagesRoutes } from './messages.js';
import { socketHandlers } from './messageSending.js';
import { notificationsRoutes } from './notifications.js';
import { profileRoutes } from './profile.js';
import { createRouter, validateRequest } from './router.js';
import { scheduleRoutes } from './schedule.js';
import { createStore } from './store.js';
import { teamsRoutes } from './teams.js';

const MODES = ['online', 'offline', 'timeout', 'unauthorized', 'forbidden'];

const healthRoute = { handle: () => undefined, isPublic: true };

const matchRoute = createRouter({
  'GET /health': healthRoute,
  'HEAD /health': healthRoute,
  ...authRoutes,
  ...profileRoutes,
  ...notificationsRoutes,
  ...teamsRoutes,
  ...messagesRoutes,
  ...announcementsRoutes,
  ...feesRoutes,
  ...scheduleRoutes,
  ...matchesRoutes,
  ...leaguesRoutes,
  ...accountRoutes,
});

/**
 * An in-memory implementation of the HTTP API.
 * - `adapter`: an axios adapter.
 * - `setMode(mode)`: one of MODES. "unauthorized" and "forbidden" do not affect public routes.
 * - `subscribe(listener)`: reports `{userId, event, payload}`, and returns its unsubscribe function.
 * - `connect(user)`: a socket with `emitWithAck` and `receivedEvents`, as the test server gives.
 * - `handleSocketEvent(userId, event, payload)`: returns the acknowledgement.
 * - `requests`: `{method, url, query, body}` of each call. `url` is the path without the query.
 * - `inbox`: `{to, text}` of each mail. `text` is the mailed code.
 */
export const createFakeApi = ({ clock = { now: () => new Date() } } = {}) => {
  const store = createStore();
  const context = { store, clock, live: createLive(store), inbox: [] };
  const requests = [];
  let mode = 'online';

  const setMode = (nextMode) => {
    if (!MODES.includes(nextMode)) throw new Error(`mode must be one of ${MODES}: ${nextMode}`);
    mode = nextMode;
  };

  const authenticateRequest = ({ method, token }) => {
    const userId = store.userIdsByToken.get(token);
    if (!userId || mode === 'unauthorized') throw commonErrors.signedOut();
    if (mode === 'forbidden' && method !== 'GET') throw commonErrors.forbidden();
    return userId;
  };

  const dispatchRequest = (request) => {
    const { route, params } = matchRoute(request);
    const userId = route.isPublic ? null : authenticateRequest(request);
    const input = validateRequest(route, params, request);
    const body = route.handle(context, { ...input, userId, token: request.token });
    return { status: body === undefined ? 204 : (route.status ?? 200), body };
  };

  const adapter = createAdapter((request, config) => {
    const { method, path, query, body } = request;
    requests.push({ method, url: path, query, body });
    if (mode === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, request);
    }
    if (mode === 'timeout') {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config, request);
    }
    try {
      return dispatchRequest(request);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.status, body: { error } };
    }
  });

  const handleSocketEvent = (userId, event, payload) => {
    const { schema, handle } = socketHandlers[event];
    try {
      return handle(context, userId, validateInput(schema, payload));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { error: error.toJSON() };
    }
  };

  const connect = (user) => {
    const receivedEvents = [];
    context.live.subscribe(({ userId, event, payload }) => {
      if (userId === user.id) receivedEvents.push([event, payload]);
    });
    const emitWithAck = async (event, payload) => handleSocketEvent(user.id, event, payload);
    return { receivedEvents, emitWithAck };
  };

  return {
    adapter,
    setMode,
    connect,
    handleSocketEvent,
    subscribe: context.live.subscribe,
    requests,
    inbox: context.inbox,
  };
};
