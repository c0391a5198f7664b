import { Router } from 'express';
import {
  deleteDeparture,
  patchDeparture,
  postDeparture,
} from '../controllers/admin/departure.controller.js';
import {
  deleteFareChange,
  getFareChanges,
  postFareChange,
} from '../controllers/admin/fare-change.controller.js';
import {
  deleteRailLine,
  patchRailLine,
  postRailLine,
} from '../controllers/admin/rail-line.controller.js';
import {
  deleteReviewItem,
  getReviewItems,
  hideReviewItem,
  restoreReviewItem,
} from '../controllers/admin/review.controller.js';
import {
  acceptSuggestion,
  declineSuggestion,
  deleteRoute,
  patchRoute,
  postRoute,
} from '../controllers/admin/route.controller.js';
import {
  deleteStation,
  patchStation,
  postStation,
} from '../controllers/admin/station.controller.js';
import {
  deleteSuspension,
  getSuspensions,
  suspendAuthor,
} from '../controllers/admin/suspension.controller.js';
import { requireAdmin, requireSession } from '../middlewares/auth.middleware.js';
import {
  validateBody,
  validateParam,
  validateTextId,
  validateUuid,
} from '../middlewares/validate.middleware.js';
import {
  createDepartureSchema,
  createFareChangeSchema,
  createRailLineSchema,
  createRouteSchema,
  createStationSchema,
  itemKind,
  updateDepartureSchema,
  updateRailLineSchema,
  updateRouteSchema,
  updateStationSchema,
} from '../validators/admin.validator.js';

const validateItemKey = [validateParam('kind', itemKind), validateUuid];

export const router = Router();

router.use(requireSession, requireAdmin);

router.post('/stations', validateBody(createStationSchema), postStation);
router.patch('/stations/:id', validateTextId, validateBody(updateStationSchema), patchStation);
router.delete('/stations/:id', validateTextId, deleteStation);

router.post('/routes', validateBody(createRouteSchema), postRoute);
router.patch('/routes/:id', validateTextId, validateBody(updateRouteSchema), patchRoute);
router.delete('/routes/:id', validateTextId, deleteRoute);

router.post('/rail-lines', validateBody(createRailLineSchema), postRailLine);
router.patch('/rail-lines/:id', validateTextId, validateBody(updateRailLineSchema), patchRailLine);
router.delete('/rail-lines/:id', validateTextId, deleteRailLine);

router.post('/departures', validateBody(createDepartureSchema), postDeparture);
router.patch('/departures/:id', validateUuid, validateBody(updateDepartureSchema), patchDeparture);
router.delete('/departures/:id', validateUuid, deleteDeparture);

router.get('/fare-changes', getFareChanges);
router.post('/fare-changes', validateBody(createFareChangeSchema), postFareChange);
router.delete('/fare-changes/:id', validateUuid, deleteFareChange);

router.get('/review', getReviewItems);
router.post('/review/:kind/:id/hide', validateItemKey, hideReviewItem);
router.post('/review/:kind/:id/restore', validateItemKey, restoreReviewItem);
router.post('/review/:kind/:id/suspend-author', validateItemKey, suspendAuthor);
router.delete('/review/:kind/:id', validateItemKey, deleteReviewItem);

router.post(
  '/route-suggestions/:id/accept',
  validateUuid,
  validateBody(createRouteSchema),
  acceptSuggestion,
);
router.delete('/route-suggestions/:id', validateUuid, declineSuggestion);

router.get('/suspensions', getSuspensions);
router.delete('/suspensions/:id', validateUuid, deleteSuspension);
