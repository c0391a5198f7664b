import { MAX_PHOTO_BYTES } from '@trofare/common/limits.js';
import multer from 'multer';
import { promisify } from 'node:util';
import { ApiError, createFieldError } from '../utils/errors.js';

const upload = multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } });
const parseMultipartBody = promisify(upload.single('photo'));

/** Sets `req.file` to the multipart field `photo`, held in memory. */
export async function receivePhoto(req, res, next) {
  try {
    await parseMultipartBody(req, res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError(413, 'photo_too_large', `photo must be at most ${MAX_PHOTO_BYTES} bytes`);
    }
    throw createFieldError('photo', `the multipart body is invalid: ${error.message}`);
  }
  if (!req.file) throw createFieldError('photo', 'multipart field photo is required');
  next();
}
