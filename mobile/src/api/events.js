export const listEvents = async (api, range) => (await api.get('/events', range)).items;

export const getEvent = (api, eventId) => api.get(`/events/${eventId}`);

export const createEvent = (api, event) => api.post('/events', event);

/** `options` is `{andLater, timeZone}` and the confirmation for paid lines. */
export const updateEvent = (api, { id, changes, options }) =>
  api.patch(`/events/${id}`, changes, options);

export const deleteEvent = (api, { id, options }) => api.delete(`/events/${id}`, {}, options);

export const cancelEvent = (api, { id, ...cancellation }) =>
  api.put(`/events/${id}/cancellation`, cancellation);

export const restoreEvent = (api, { id }) => api.delete(`/events/${id}/cancellation`);

export const putAnswer = (api, { eventId, userId, answer, note }, stamp) =>
  api.put(`/events/${eventId}/attendance/${userId}`, { answer, note, stamp });

export const requestReplies = (api, { eventId, id }) =>
  api.post(`/events/${eventId}/reply-requests`, { id });

export const addVisitor = (api, { eventId, ...visitor }) =>
  api.post(`/events/${eventId}/visitors`, visitor);

export const removeVisitor = (api, { eventId, userId }) =>
  api.delete(`/events/${eventId}/visitors/${userId}`);
