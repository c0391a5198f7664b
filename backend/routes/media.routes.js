import { Router } from 'express';
import { getPhoto, postPhoto } from '../controllers/media.controller.js';
import { allowGuest, guardPublicWrite, limitUserRate } from '../middlewares/auth.middleware.js';
import { receivePhoto } from '../middlewares/upload.middleware.js';
import { validateParam, validateQuery } from '../middlewares/validate.middleware.js';
import { uuid } from '../validators/fields.js';
import { photoSizeSchema } from '../validators/media.validator.js';

export const router = Router();

router.get(
  '/:key',
  allowGuest,
  validateParam('key', uuid),
  validateQuery(photoSizeSchema),
  getPhoto,
);

router.post('/', guardPublicWrite, limitUserRate('uploadsPerUser'), receivePhoto, postPhoto);
