const CHANGE_BATCH_MS = 100;

export const rooms = {
  session: (sessionId) => `session:${sessionId}`,
  user: (userId) => `user:${userId}`,
  team: (teamId) => `team:${teamId}`,
};

/** What services tell open phones, on whichever process. Call it after the commit. */
export const createLive = (io) => {
  const waiting = new Set();

  // Thirty answers to one event within a moment are one piece of news.
  const announce = (room, area, id) => {
    const key = `${room} ${area} ${id}`;
    if (waiting.has(key)) return;
    waiting.add(key);
    setTimeout(() => {
      waiting.delete(key);
      io.to(room).emit('changed', { area, id });
    }, CHANGE_BATCH_MS).unref();
  };

  return {
    changedForTeam: (teamId, area, id) => announce(rooms.team(teamId), area, id),
    changedForUser: (userId, area, id) => announce(rooms.user(userId), area, id),
    joinTeam: (userId, teamId) => io.in(rooms.user(userId)).socketsJoin(rooms.team(teamId)),
    leaveTeam: (userId, teamId) => io.in(rooms.user(userId)).socketsLeave(rooms.team(teamId)),
    closeSessions: (sessionIds) => {
      for (const id of sessionIds) io.in(rooms.session(id)).disconnectSockets(true);
    },
  };
};
