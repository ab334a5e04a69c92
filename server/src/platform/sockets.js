import { validateInput } from '@takkyu/core/common/validation.js';
import { Server } from 'socket.io';
import { toApiError } from './errors.js';
import { createFanOut } from './fanOut.js';
import { rooms } from './live.js';
import { resumeSession } from './sessions.js';

/** Attaches Socket.IO to the app's HTTP server, and closes it with the app. */
export const openSockets = (app, db) => {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: app.initialConfig.bodyLimit,
  });
  // A phone whose transport drops connects again, proves its session again and catches up.
  const dropTransports = () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  };
  const fanOut = createFanOut({ db, log: app.log, onGap: dropTransports });
  io.adapter(fanOut.adapter);

  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await fanOut.close();
  });
  return io;
};

/** Resolves to the rooms that `socket` belongs in. Rejects if its session has ended. */
const listSocketRooms = async (socket, context, features) => {
  const { id, userId } = await resumeSession(context, socket.handshake.auth.token);
  const featureRooms = await Promise.all(
    features.map((feature) => feature.listRooms?.(context, userId) ?? []),
  );
  return [rooms.session(id), rooms.user(userId), ...featureRooms.flat()];
};

/** Accepts sockets with a valid session token and joins them to the rooms from `listRooms`. */
export const authenticateSockets = (io, context, features) => {
  const authenticateSocket = async (socket) => {
    socket.data.handshakeRooms = await listSocketRooms(socket, context, features);
    socket.join(socket.data.handshakeRooms);
  };

  // Broadcast operations reach only connected sockets, so a sign-out or a membership change
  // during the handshake is missed.
  const reauthenticateSocket = async (socket) => {
    const { handshakeRooms } = socket.data;
    const currentRooms = await listSocketRooms(socket, context, features);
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
  // The client reconnects after this disconnect, and that handshake reports the error.
  io.on('connection', (socket) =>
    reauthenticateSocket(socket).catch(() => socket.disconnect(true)),
  );
};

/**
 * Serves the features' `socketHandlers`: `{schema, handle(context, userId, input)}` by event name.
 * An event is acknowledged with the result of `handle`, or with `{error}`.
 */
export const handleSocketEvents = (io, context, features) => {
  const handlers = features.flatMap((feature) => Object.entries(feature.socketHandlers ?? {}));

  const runHandler = async (socket, { schema, handle }, payload) => {
    try {
      const { userId } = await resumeSession(context, socket.handshake.auth.token);
      await context.limits.countRequest(userId);
      return await handle(context, userId, validateInput(schema, payload));
    } catch (error) {
      return { error: toApiError(error, context.log).toJSON() };
    }
  };

  io.on('connection', (socket) => {
    // The events of one socket run one at a time, so they commit in the order sent.
    let lastEvent = Promise.resolve();
    for (const [event, handler] of handlers) {
      socket.on(event, (...eventArguments) => {
        const hasCallback = typeof eventArguments.at(-1) === 'function';
        const acknowledge = hasCallback ? eventArguments.pop() : undefined;
        lastEvent = lastEvent.then(async () => {
          if (socket.disconnected) return;
          const result = await runHandler(socket, handler, eventArguments[0]);
          acknowledge?.(result);
        });
      });
    }
  });
};
