export const listConversations = (api, cursor) => api.get('/conversations', { cursor });

export const getThread = (api, playerId) => api.get(`/players/${playerId}/thread`);

export const listOlderMessages = (api, { conversationId, before }) =>
  api.get(`/conversations/${conversationId}/messages`, { before });

export const putReadMarker = (api, { conversationId, seq }) =>
  api.put(`/conversations/${conversationId}/read`, { seq });
