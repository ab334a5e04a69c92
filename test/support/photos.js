import sharp from 'sharp';

/** Returns a sharp pipeline for a solid red image. */
export const createImage = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

export const uploadPhoto = (user, bytes) => {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return user.put('/me/photo', form);
};
