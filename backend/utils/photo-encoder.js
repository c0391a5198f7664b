import { MAX_PHOTO_EDGE_PIXELS } from '@trofare/common/limits.js';
import sharp from 'sharp';
import { ApiError } from './errors.js';

const MAX_INPUT_PIXELS = 25_000_000;
const FULL_QUALITY = 78;
const THUMBNAIL_EDGE_PIXELS = 640;
const THUMBNAIL_QUALITY = 58;

// Uploads are untrusted, so every decoder except these three is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

function encodeJpeg(imageBytes, maxEdgePixels, quality) {
  return sharp(imageBytes, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}

/** Re-encodes an upload as an upright JPEG with no metadata, and makes its thumbnail. */
export async function encodePhoto(uploadBytes) {
  try {
    const full = await encodeJpeg(uploadBytes, MAX_PHOTO_EDGE_PIXELS, FULL_QUALITY);
    const thumbnail = await encodeJpeg(full.data, THUMBNAIL_EDGE_PIXELS, THUMBNAIL_QUALITY);
    const { width, height } = full.info;
    return { width, height, fullBytes: full.data, thumbnailBytes: thumbnail.data };
  } catch (cause) {
    const message = `photo must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`;
    throw new ApiError(415, 'invalid_photo', message, { cause });
  }
}
