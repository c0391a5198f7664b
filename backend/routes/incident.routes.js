import { Router } from 'express';
import {
  getIncidents,
  patchIncident,
  postConfirmation,
  postIncident,
} from '../controllers/incident.controller.js';
import { createDeleteHandler, createFlagHandler } from '../controllers/item.controller.js';
import { guardPublicWrite, guardWrite } from '../middlewares/auth.middleware.js';
import { validateBody, validateUuid } from '../middlewares/validate.middleware.js';
import { createIncidentSchema, updateIncidentSchema } from '../validators/incident.validator.js';

export const router = Router();

router.get('/', getIncidents);

router.post('/', guardPublicWrite, validateBody(createIncidentSchema), postIncident);
router.patch(
  '/:id',
  guardPublicWrite,
  validateUuid,
  validateBody(updateIncidentSchema),
  patchIncident,
);
router.delete('/:id', guardWrite, validateUuid, createDeleteHandler('incident'));
router.post('/:id/confirm', guardPublicWrite, validateUuid, postConfirmation);
router.post('/:id/flag', guardPublicWrite, validateUuid, createFlagHandler('incident'));
