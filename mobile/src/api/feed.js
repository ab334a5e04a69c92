export const getFeed = (api) => api.get('/me/feed');

export const createFeed = (api) => api.post('/me/feed');

export const revokeFeed = (api) => api.delete('/me/feed');
