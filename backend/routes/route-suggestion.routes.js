import { Router } from 'express';
import { postRouteSuggestion } from '../controllers/route-suggestion.controller.js';
import { guardPublicWrite } from '../middlewares/auth.middleware.js';
import { validateBody } from '../middlewares/validate.middleware.js';
import { routeSuggestionSchema } from '../validators/route-suggestion.validator.js';

export const router = Router();

router.post('/', guardPublicWrite, validateBody(routeSuggestionSchema), postRouteSuggestion);
