import { validateInput } from '@takkyu/core/common/validation.js';
import { Server } from 'socket.io';
import { toApiError } from './errors.js';
import { createFanOut } from './fanOut.js';
import { rooms } from './live.js';
import { createPromiseTracker } from './promiseTracker.js';
import { resumeSession } from './sessions.js';

const DROP_TRANSPORTS_EVENT = 'dropTransports';

/** Attaches Socket.IO to the app's HTTP server, and closes it with the app. */
export const openSockets = (app, db) => {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: app.initialConfig.bodyLimit,
  });
  // Engine.IO otherwise keeps each socket's HTTP request in memory for as long as it is open.
  io.engine.on('connection', (engineSocket) => {
    engineSocket.request = null;
  });
  // A phone whose transport drops connects again, proves its session again and catches up.
  const dropTransports = () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  };
  const dropTransportsOnAllProcesses = () => {
    io.serverSideEmit(DROP_TRANSPORTS_EVENT);
    dropTransports();
  };
  const fanOut = createFanOut({
    db,
    log: app.log,
    onReconnect: dropTransports,
    onProcessLost: dropTransportsOnAllProcesses,
  });
  io.adapter(fanOut.adapter);
  io.on(DROP_TRANSPORTS_EVENT, dropTransports);
  io.runningHandlers = createPromiseTracker();

  app.addHook('preClose', async () => {
    io.engine.close();
    await io.runningHandlers.waitForAll();
  });
  app.addHook('onClose', async () => fanOut.close(io.sockets.adapter));
  return io;
};

/** Resolves to the user of `socket` and the rooms that it belongs in. Rejects if its session has ended. */
const loadSocketAccess = async (socket, context, features) => {
  const { id, userId } = await resumeSession(context, socket.handshake.auth.token);
  const featureRooms = await Promise.all(
    features.map((feature) => feature.listRooms?.(context, userId) ?? []),
  );
  return { userId, roomNames: [rooms.session(id), rooms.user(userId), ...featureRooms.flat()] };
};

/** Accepts sockets with a valid session token and joins them to the rooms from `listRooms`. */
export const authenticateSockets = (io, context, features) => {
  const authenticateSocket = async (socket) => {
    const { userId, roomNames } = await loadSocketAccess(socket, context, features);
    socket.data = { userId, handshakeRooms: roomNames };
    socket.join(roomNames);
  };

  // Broadcast operations reach only connected sockets, so a sign-out or a membership change
  // during the handshake is missed.
  const reauthenticateSocket = async (socket) => {
    const { handshakeRooms } = socket.data;
    const { roomNames: currentRooms } = await loadSocketAccess(socket, context, features);
    for (const room of handshakeRooms) {
      if (!currentRooms.includes(room)) socket.leave(room);
    }
    socket.join(currentRooms.filter((room) => !handshakeRooms.includes(room)));
  };

  io.use((socket, next) =>
    authenticateSocket(socket).then(next, (error) => {
      const apiError = toApiError(error, context.log);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }),
  );
  // A client reconnects after its transport closes, and that handshake reports the error.
  io.on('connection', (socket) => reauthenticateSocket(socket).catch(() => socket.conn.close()));
};

/**
 * Serves the features' `socketHandlers`: `{schema, handle(context, userId, input)}` by event name.
 * An event is acknowledged with the result of `handle`, or with `{error}`.
 */
export const handleSocketEvents = (io, context, features) => {
  const handlers = features.flatMap((feature) => Object.entries(feature.socketHandlers ?? {}));

  io.on('connection', (socket) => {
    const { userId } = socket.data;
    let lastEvent = Promise.resolve();

    // The events of one socket run one at a time, so they commit in the order sent. The request
    // limit is checked first, which bounds the queue.
    const runHandler = async ({ schema, handle }, payload) => {
      await context.limits.countRequest(userId);
      const result = lastEvent.then(async () => {
        await resumeSession(context, socket.handshake.auth.token);
        return handle(context, userId, validateInput(schema, payload));
      });
      lastEvent = Promise.allSettled([result]);
      return io.runningHandlers.trackPromise(result);
    };

    for (const [event, handler] of handlers) {
      socket.on(event, async (...eventArguments) => {
        const hasCallback = typeof eventArguments.at(-1) === 'function';
        const acknowledge = hasCallback ? eventArguments.pop() : undefined;
        const result = await runHandler(handler, eventArguments[0]).catch((error) => ({
          error: toApiError(error, context.log).toJSON(),
        }));
        acknowledge?.(result);
      });
    }
  });
};
