export const listEvents = async (api, range) => (await api.get('/events', range)).items;

export const getEvent = (api, eventId) => api.get(`/events/${eventId}`);

export const createEvent = (api, event) => api.post('/events', event);

export const updateEvent = (api, { id, confirm, ...changes }) =>
  api.patch(`/events/${id}`, changes, { confirm });

export const deleteEvent = (api, { id, confirm }) => api.delete(`/events/${id}`, {}, { confirm });

export const putAnswer = (api, { eventId, userId, answer }, stamp) =>
  api.put(`/events/${eventId}/attendance/${userId}`, { answer, stamp });
