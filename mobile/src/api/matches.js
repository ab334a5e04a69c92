export const listMatches = (api, filter) => api.get('/matches', filter);

export const getMatch = (api, id) => api.get(`/matches/${id}`);

export const createMatch = (api, match) => api.post('/matches', match);

export const updateMatch = (api, { id, ...changes }) => api.patch(`/matches/${id}`, changes);

export const deleteMatch = (api, { id }) => api.delete(`/matches/${id}`);

export const listRecentPlayers = async (api, teamId) =>
  (await api.get('/recent-players', { teamId })).items;

export const getRankings = (api, teamId, filter) => api.get(`/teams/${teamId}/rankings`, filter);

export const getRecord = (api, userId, teamId) => api.get(`/players/${userId}/record`, { teamId });
