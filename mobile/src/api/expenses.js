export const listExpenses = (api, filter) => api.get('/expenses', filter);

export const getExpense = (api, id) => api.get(`/expenses/${id}`);

export const createExpense = (api, expense) => api.post('/expenses', expense);

export const updateExpense = (api, { id, ...changes }) => api.patch(`/expenses/${id}`, changes);

export const deleteExpense = (api, { id, ...confirmation }) =>
  api.delete(`/expenses/${id}`, undefined, confirmation);

export const addPayment = (api, { expenseId, userId }) =>
  api.post(`/expenses/${expenseId}/payments`, { userId });

export const updatePayment = (api, { expenseId, userId, ...changes }) =>
  api.put(`/expenses/${expenseId}/payments/${userId}`, changes);

export const listPaymentHistory = async (api, { expenseId, userId }) =>
  (await api.get(`/expenses/${expenseId}/payments/${userId}/history`)).items;

export const changeWaivers = (api, { id, ...changes }) =>
  api.post(`/expenses/${id}/waivers`, changes);

export const splitExpense = (api, { id, total }) => api.post(`/expenses/${id}/split`, { total });
