export const listUnreadAnnouncements = async (api) => (await api.get('/me/announcements')).items;

export const listTeamAnnouncements = async (api, teamId) =>
  (await api.get(`/teams/${teamId}/announcements`)).items;

export const listRecipients = async (api, id) =>
  (await api.get(`/announcements/${id}/recipients`)).items;

export const createAnnouncement = (api, { teamId, ...announcement }) =>
  api.post(`/teams/${teamId}/announcements`, announcement);

export const deleteAnnouncement = (api, id) => api.delete(`/announcements/${id}`);

export const markAnnouncementRead = (api, id) => api.put(`/announcements/${id}/read`);
