import { commonErrors } from '@takkyu/core/common/errors.js';
import { messageErrors } from '@takkyu/core/messages/errors.js';
import { startTestServer } from '../../support/server.js';
import { createPopulatedClub, createSecrets } from './club.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import { buildRouteTable, OK } from './routeTable.js';

const SOCKET_ERRORS = { ...commonErrors, ...messageErrors };

/** A socket's error has no status, so it gets that of the HTTP error with the same code. */
const toSocketResponse = (result) => ({
  status: result.error ? SOCKET_ERRORS[result.error.code]().status : 200,
  text: JSON.stringify(result),
});

const emitEvent = async (server, user, { path, body }) => {
  let socket;
  try {
    socket = await server.connect(user);
  } catch ({ data }) {
    return toSocketResponse({ error: data });
  }
  const result = await socket.emitWithAck(path, body);
  socket.close();
  return toSocketResponse(result);
};

const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value ?? null));

const buildUrl = ({ path, params, query = {} }) => {
  const pathname = path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(toText(params[name]).toWellFormed()),
  );
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    // An array becomes a repeated key.
    .flatMap(([key, value]) => [value].flat().map((item) => [key, toText(item)]));
  return `${pathname}?${new URLSearchParams(pairs)}`;
};

const buildContent = ({ body, file }) => {
  if (file) {
    const data = new FormData();
    data.append('photo', new Blob([file]), 'photo.jpg');
    return { data };
  }
  return { data: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
};

const sendHttpRequest = async (user, request) => {
  const { status, data } = await user.http.request({
    method: request.method,
    url: buildUrl(request),
    responseType: 'text',
    ...buildContent(request),
  });
  return { status, text: data };
};

const populateServer = async (server) => {
  const club = await createPopulatedClub(server, 'Urawa TTC');
  const otherClub = await createPopulatedClub(server, 'Omiya TTC');
  const secrets = await createSecrets(server, club.member);
  const { removed, member, treasurer, admin } = club;
  const callers = {
    anonymous: server.anonymous,
    outsider: otherClub.admin,
    removed,
    member,
    treasurer,
    admin,
  };
  const snapshot = await createDatabaseSnapshot(server.context.db);

  /** Resolves to `{status, text}`. */
  const sendRequest = (user, request) =>
    request.method === 'EMIT' ? emitEvent(server, user, request) : sendHttpRequest(user, request);

  /** Like `sendRequest`, and restores the database after a successful write. */
  const sendAndRestore = async (user, request) => {
    const response = await sendRequest(user, request);
    if (request.method !== 'GET' && response.status < 400) await snapshot.restore();
    return response;
  };

  return {
    club,
    otherClub,
    callers,
    snapshot,
    routeTable: buildRouteTable({ ...club, secrets }),
    getAllowedCaller: ({ expected }) => (expected.admin === OK ? admin : member),
    sendRequest,
    sendAndRestore,
    stop: server.stop,
  };
};

/** Starts a server with two populated clubs. The outsider is the admin of `otherClub`. */
export const startAccessFixture = async () => {
  const server = await startTestServer();
  try {
    return await populateServer(server);
  } catch (error) {
    await server.stop();
    throw error;
  }
};
