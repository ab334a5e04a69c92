const getBooksPath = (teamId) => `/teams/${teamId}/books`;

export const getBooks = (api, teamId, query) => api.get(getBooksPath(teamId), query);

/** `report` is "statement" or "payments". */
export const getCsv = (api, teamId, report, query) =>
  api.get(`${getBooksPath(teamId)}/${report}.csv`, query);

export const updateSettings = (api, { teamId, ...settings }) =>
  api.put(`${getBooksPath(teamId)}/settings`, settings);

export const createEntry = (api, { teamId, ...entry }) =>
  api.post(`${getBooksPath(teamId)}/entries`, entry);

export const updateEntry = (api, { teamId, id, ...entry }) =>
  api.put(`${getBooksPath(teamId)}/entries/${id}`, entry);

export const deleteEntry = (api, { teamId, id }) =>
  api.delete(`${getBooksPath(teamId)}/entries/${id}`);
