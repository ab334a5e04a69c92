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

/** Accepts sockets with a valid session token and joins them to the rooms from `listRooms`. */
export const authenticateSockets = (io, context, features) => {
  const authenticateSocket = async (socket) => {
    const { id, userId } = await resumeSession(context, socket.handshake.auth.token);
    const featureRooms = await Promise.all(
      features.map((feature) => feature.listRooms?.(context, userId) ?? []),
    );
    socket.data.userId = userId;
    socket.join([rooms.session(id), rooms.user(userId), ...featureRooms.flat()]);
  };

  io.use((socket, next) =>
    authenticateSocket(socket).then(next, (error) => {
      const apiError = toApiError(error, context.log);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }),
  );
};
