import { Router } from 'express';
import { getStation, getStations } from '../controllers/station.controller.js';
import { validateTextId } from '../middlewares/validate.middleware.js';

export const router = Router();

router.get('/', getStations);
router.get('/:id', validateTextId, getStation);
