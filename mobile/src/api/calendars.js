export const listCalendars = async (api) => (await api.get('/calendars')).items;

export const updateCalendar = (api, { id, color }) => api.patch(`/calendars/${id}`, { color });
