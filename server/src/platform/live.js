const CHANGE_BATCH_MS = 100;

export const rooms = {
  session: (sessionId) => `session:${sessionId}`,
  user: (userId) => `user:${userId}`,
  team: (teamId) => `team:${teamId}`,
};

/** Broadcasts to connected clients on every process. Call these only after the commit. */
export const createLive = (io) => {
  const pendingKeys = new Set();

  // Identical changes within CHANGE_BATCH_MS are coalesced into one "changed" event.
  const notifyRoom = (room, area, id) => {
    const key = `${room} ${area} ${id}`;
    if (pendingKeys.has(key)) return;
    pendingKeys.add(key);
    setTimeout(() => {
      pendingKeys.delete(key);
      io.to(room).emit('changed', { area, id });
    }, CHANGE_BATCH_MS).unref();
  };

  return {
    notifyTeam: (teamId, area, id) => notifyRoom(rooms.team(teamId), area, id),
    notifyUser: (userId, area, id) => notifyRoom(rooms.user(userId), area, id),
    emitToUser: (userId, event, payload) => io.to(rooms.user(userId)).emit(event, payload),
    joinTeam: (userId, teamId) => io.in(rooms.user(userId)).socketsJoin(rooms.team(teamId)),
    leaveTeam: (userId, teamId) => io.in(rooms.user(userId)).socketsLeave(rooms.team(teamId)),
    closeSessions: (sessionIds) => {
      for (const id of sessionIds) io.in(rooms.session(id)).disconnectSockets(true);
    },
  };
};
