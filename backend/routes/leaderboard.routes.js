import { Router } from 'express';
import { getLeaderboard } from '../controllers/leaderboard.controller.js';
import { allowGuest } from '../middlewares/auth.middleware.js';
import { validateQuery } from '../middlewares/validate.middleware.js';
import { leaderboardPeriodSchema } from '../validators/leaderboard.validator.js';

export const router = Router();

router.get('/', allowGuest, validateQuery(leaderboardPeriodSchema), getLeaderboard);
