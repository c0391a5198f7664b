import { Router } from 'express';
import { patchFareReport, postFareReport } from '../controllers/fare-report.controller.js';
import { createDeleteHandler, createFlagHandler } from '../controllers/item.controller.js';
import { guardPublicWrite, guardWrite } from '../middlewares/auth.middleware.js';
import { validateBody, validateUuid } from '../middlewares/validate.middleware.js';
import {
  createFareReportSchema,
  updateFareReportSchema,
} from '../validators/fare-report.validator.js';

export const router = Router();

router.post('/', guardPublicWrite, validateBody(createFareReportSchema), postFareReport);
router.patch(
  '/:id',
  guardPublicWrite,
  validateUuid,
  validateBody(updateFareReportSchema),
  patchFareReport,
);
router.delete('/:id', guardWrite, validateUuid, createDeleteHandler('fare'));
router.post('/:id/flag', guardPublicWrite, validateUuid, createFlagHandler('fare'));
