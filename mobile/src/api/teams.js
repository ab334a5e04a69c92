export const listTeams = async (api) => (await api.get('/teams')).items;

export const createTeam = (api, team) => api.post('/teams', team);

export const updateTeam = (api, { id, ...changes }) => api.patch(`/teams/${id}`, changes);

export const deleteTeam = (api, { id, name }) => api.delete(`/teams/${id}`, { name });

export const createInvite = (api, teamId) => api.post(`/teams/${teamId}/invite`);

export const revokeInvite = (api, teamId) => api.delete(`/teams/${teamId}/invite`);

export const joinTeam = (api, input) => api.post('/teams/join', input);

export const listMembers = async (api, teamId) => (await api.get(`/teams/${teamId}/members`)).items;

export const addMembers = async (api, { teamId, ...input }) =>
  (await api.post(`/teams/${teamId}/members`, input)).items;

export const renameMember = (api, { teamId, userId, displayName }) =>
  api.put(`/teams/${teamId}/members/${userId}/name`, { displayName });

export const changeRole = (api, { teamId, userId, role }) =>
  api.patch(`/teams/${teamId}/members/${userId}`, { role });

export const removeMember = (api, { teamId, userId }) =>
  api.delete(`/teams/${teamId}/members/${userId}`);
