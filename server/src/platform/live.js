const CHANGE_BATCH_MS = 100;

export const rooms = {
  session: (sessionId) => `session:${sessionId}`,
  user: (userId) => `user:${userId}`,
  team: (teamId) => `team:${teamId}`,
};

/** Broadcasts to connected clients on every process. Call these only after the commit. */
export const createLive = (io) => {
  const pendingChanges = new Map();

  const emitChange = (key) => {
    const { room, change, timer } = pendingChanges.get(key);
    clearTimeout(timer);
    pendingChanges.delete(key);
    io.to(room).emit('changed', change);
  };

  // Identical changes within CHANGE_BATCH_MS are coalesced into one "changed" event.
  const notifyRoom = (room, area, id) => {
    const key = `${room} ${area} ${id}`;
    if (pendingChanges.has(key)) return;
    const timer = setTimeout(() => emitChange(key), CHANGE_BATCH_MS).unref();
    pendingChanges.set(key, { room, change: { area, id }, timer });
  };

  return {
    notifyTeam: (teamId, area, id) => notifyRoom(rooms.team(teamId), area, id),
    notifyUser: (userId, area, id) => notifyRoom(rooms.user(userId), area, id),
    /** Emits the batched changes now. */
    flushChanges: () => {
      for (const key of pendingChanges.keys()) emitChange(key);
    },
    emitToUser: (userId, event, payload) => io.to(rooms.user(userId)).emit(event, payload),
    joinTeam: (userId, teamId) => io.in(rooms.user(userId)).socketsJoin(rooms.team(teamId)),
    leaveTeam: (userId, teamId) => io.in(rooms.user(userId)).socketsLeave(rooms.team(teamId)),
    closeSessions: (sessionIds) => {
      for (const id of sessionIds) io.in(rooms.session(id)).disconnectSockets(true);
    },
  };
};
