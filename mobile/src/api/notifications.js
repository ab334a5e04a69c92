export const listNotices = async (api) => (await api.get('/notices')).items;

export const markNoticesRead = (api, keys) => api.post('/notices/read', { keys });

export const getReminders = (api) => api.get('/me/reminders');

export const getNotificationSettings = (api) => api.get('/me/notification-settings');

export const updateNotificationSettings = (api, changes) =>
  api.patch('/me/notification-settings', changes);
