import { PHOTO_LIMITS, profileErrors } from '@takkyu/core/profile/errors.js';
import sharp from 'sharp';

const SIDE_PIXELS = 320;

// An upload is decoded once, so the cache would only retain its pixels.
sharp.cache(false);
// Uploads reach only the decoders of formats that a photo library holds: no SVG, no TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

const refuseAsNoPhoto = () => {
  throw profileErrors.notAPhoto();
};

let lastDecoding = Promise.resolve();

// A progressive image is decoded whole, which takes up to 450 MB, so only one is decoded at a time.
const enqueueDecoding = (pipeline) => {
  const result = lastDecoding.then(() => pipeline.toBuffer());
  lastDecoding = Promise.allSettled([result]);
  return result;
};

/** A small upright square JPEG. Encoding it anew drops the metadata, its location included. */
export const toAvatar = async (upload) => {
  if (upload.length === 0) refuseAsNoPhoto();
  const image = sharp(upload, { limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(refuseAsNoPhoto);
  if (width * height > PHOTO_LIMITS.megapixels * 1e6) throw profileErrors.photoTooLarge();
  const pipeline = image.resize(SIDE_PIXELS, SIDE_PIXELS).flatten({ background: 'white' }).jpeg();
  return enqueueDecoding(pipeline).catch(refuseAsNoPhoto);
};
