export const getMe = (api) => api.get('/me');

export const updateProfile = (api, changes) => api.patch('/me', changes);

export const uploadPhoto = (api, file) => {
  const body = new FormData();
  body.append('photo', file);
  return api.put('/me/photo', body);
};

export const deletePhoto = (api) => api.delete('/me/photo');
