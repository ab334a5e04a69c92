export const signUp = (api, credentials) => api.post('/auth/sign-up', credentials);

export const signIn = (api, credentials) => api.post('/auth/sign-in', credentials);

export const signOut = (api) => api.post('/auth/sign-out');

export const requestResetCode = (api, input) => api.post('/auth/reset-code', input);

export const resetPassword = (api, input) => api.post('/auth/reset', input);

export const changePassword = (api, input) => api.post('/auth/password', input);

export const requestConfirmationCode = (api) => api.post('/auth/confirm-code');

export const confirmEmail = (api, { code }) => api.post('/auth/confirm', { code });
