export const searchPlayers = (api, filters, cursor) => api.get('/players', { ...filters, cursor });

export const getPlayer = (api, playerId) => api.get(`/players/${playerId}`);

export const listBlockedPlayers = (api, cursor) => api.get('/blocks', { cursor });

export const setBlocked = (api, { playerId, blocked }) =>
  blocked ? api.put(`/blocks/${playerId}`) : api.delete(`/blocks/${playerId}`);

export const createReport = (api, report) => api.post('/reports', report);
