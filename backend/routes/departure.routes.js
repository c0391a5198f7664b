import { Router } from 'express';
import { getDepartures, postDelay } from '../controllers/departure.controller.js';
import { guardPublicWrite } from '../middlewares/auth.middleware.js';
import { validateUuid } from '../middlewares/validate.middleware.js';

export const router = Router();

router.get('/', getDepartures);

router.post('/:id/delay', guardPublicWrite, validateUuid, postDelay);
