const getListPath = (teamId) => `/teams/${teamId}/monthly-dues`;

export const listMonthlyDues = async (api, teamId) => (await api.get(getListPath(teamId))).items;

export const createMonthlyDues = (api, { teamId, ...dues }) => api.post(getListPath(teamId), dues);

export const updateMonthlyDues = (api, { teamId, id, ...dues }) =>
  api.put(`${getListPath(teamId)}/${id}`, dues);

export const stopMonthlyDues = (api, { teamId, id }) => api.delete(`${getListPath(teamId)}/${id}`);
