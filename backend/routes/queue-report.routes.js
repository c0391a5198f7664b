import { Router } from 'express';
import { createDeleteHandler } from '../controllers/item.controller.js';
import { patchQueueReport, postQueueReport } from '../controllers/queue-report.controller.js';
import { guardPublicWrite, guardWrite } from '../middlewares/auth.middleware.js';
import { validateBody, validateUuid } from '../middlewares/validate.middleware.js';
import {
  createQueueReportSchema,
  updateQueueReportSchema,
} from '../validators/queue-report.validator.js';

export const router = Router();

router.post('/', guardPublicWrite, validateBody(createQueueReportSchema), postQueueReport);
router.patch(
  '/:id',
  guardPublicWrite,
  validateUuid,
  validateBody(updateQueueReportSchema),
  patchQueueReport,
);
router.delete('/:id', guardWrite, validateUuid, createDeleteHandler('queue'));
