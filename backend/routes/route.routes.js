import { Router } from 'express';
import { getRoute, getRoutes, getWatchPayload } from '../controllers/route.controller.js';
import { validateTextId } from '../middlewares/validate.middleware.js';

export const router = Router();

router.get('/', getRoutes);
router.get('/:id', validateTextId, getRoute);
router.get('/:id/watch-payload', validateTextId, getWatchPayload);
