import { defineErrors } from '../common/ApiError.js';

export const PHOTO_LIMITS = { megabytes: 10, megapixels: 50 };

export const profileErrors = defineErrors({
  notAPhoto: [400, 'The file is not a JPEG, PNG, WebP or GIF picture.'],
  photoTooLarge: [413, 'A photo is at most 10 MB and 50 megapixels.', PHOTO_LIMITS],
});
