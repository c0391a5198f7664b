import { Router } from 'express';
import {
  deleteMe,
  deleteMyBlock,
  deleteMyPushToken,
  getMe,
  getMyBlocks,
  getMyIncidentIds,
  getMyItemCounts,
  getMyPosts,
  getMyReports,
  putMyPushToken,
  updateMe,
} from '../controllers/me.controller.js';
import { guardWrite, requireSession } from '../middlewares/auth.middleware.js';
import { validateBody, validateQuery, validateUuid } from '../middlewares/validate.middleware.js';
import { pushTokenSchema, reportPageSchema, updateMeSchema } from '../validators/me.validator.js';
import { postPageSchema } from '../validators/post.validator.js';

export const router = Router();

router.get('/', requireSession, getMe);
router.get('/item-counts', requireSession, getMyItemCounts);
router.get('/reports', requireSession, validateQuery(reportPageSchema), getMyReports);
router.get('/posts', requireSession, validateQuery(postPageSchema), getMyPosts);
router.get('/incident-ids', requireSession, getMyIncidentIds);
router.get('/blocks', requireSession, getMyBlocks);

router.patch('/', guardWrite, validateBody(updateMeSchema), updateMe);
router.delete('/', guardWrite, deleteMe);
router.put('/push-token', guardWrite, validateBody(pushTokenSchema), putMyPushToken);
router.delete('/push-token', guardWrite, deleteMyPushToken);
router.delete('/blocks/:id', guardWrite, validateUuid, deleteMyBlock);
