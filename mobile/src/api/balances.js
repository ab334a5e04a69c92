export const getBalances = (api, teamId) => api.get(`/teams/${teamId}/balances`);

export const getMemberBalance = (api, teamId, userId) =>
  api.get(`/teams/${teamId}/balances/${userId}`);

export const setPaymentNote = (api, { teamId, paymentNote }) =>
  api.put(`/teams/${teamId}/payment-note`, { paymentNote });

export const sendPaymentReminders = (api, teamId) => api.post(`/teams/${teamId}/payment-reminders`);

export const settleLines = (api, { teamId, lines, method }) =>
  api.post(`/teams/${teamId}/settlements`, {
    lines: lines.map(({ expenseId, userId, amount }) => ({ expenseId, userId, amount })),
    method,
  });

/** `payments` is the result of `settleLines`. */
export const undoSettlement = (api, { teamId, payments }) =>
  api.post(`/teams/${teamId}/settlements/undo`, {
    lines: payments.map(({ expenseId, userId }) => ({ expenseId, userId })),
    paidAt: payments[0].paidAt,
  });
