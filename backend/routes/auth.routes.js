import { Router } from 'express';
import { requestCode, signOut, verifyCode } from '../controllers/auth.controller.js';
import { requireSession } from '../middlewares/auth.middleware.js';
import { validateBody } from '../middlewares/validate.middleware.js';
import { requestCodeSchema, verifyCodeSchema } from '../validators/auth.validator.js';

export const router = Router();

router.post('/request-code', validateBody(requestCodeSchema), requestCode);
router.post('/verify-code', validateBody(verifyCodeSchema), verifyCode);
router.post('/sign-out', requireSession, signOut);
