export const deleteAccount = (api, { password }) => api.delete('/me', { password });

export const exportAccount = (api) => api.get('/me/export');

export const linkMember = (api, { teamId, userId, accountUserId }) =>
  api.post(`/teams/${teamId}/members/${userId}/link`, { accountUserId });
