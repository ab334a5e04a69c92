export const deleteAccount = (api, { password }) => api.delete('/me', { password });

export const exportAccount = (api) => api.get('/me/export');
