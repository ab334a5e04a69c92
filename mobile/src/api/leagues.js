export const listLeagues = (api, filter) => api.get('/leagues', filter);

export const getLeague = (api, id) => api.get(`/leagues/${id}`);

export const createLeagues = async (api, input) => (await api.post('/leagues', input)).items;

export const deleteLeague = (api, { id }) => api.delete(`/leagues/${id}`);

export const createLeagueMatch = (api, { leagueId, id, indexA, indexB, date, games }) =>
  api.post(`/leagues/${leagueId}/matches`, { id, indexA, indexB, date, games });

export const createForfeit = (api, { leagueId, id, indexA, indexB }) =>
  api.post(`/leagues/${leagueId}/forfeits`, { id, indexA, indexB });

export const deleteForfeit = (api, { leagueId, id }) =>
  api.delete(`/leagues/${leagueId}/forfeits/${id}`);
