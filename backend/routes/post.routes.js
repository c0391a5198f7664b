import { Router } from 'express';
import { createDeleteHandler, createFlagHandler } from '../controllers/item.controller.js';
import {
  blockAuthor,
  deleteLike,
  getPosts,
  patchPost,
  publishPost,
  putLike,
} from '../controllers/post.controller.js';
import { allowGuest, guardPublicWrite, guardWrite } from '../middlewares/auth.middleware.js';
import { validateBody, validateQuery, validateUuid } from '../middlewares/validate.middleware.js';
import {
  createPostSchema,
  postPageSchema,
  updatePostSchema,
} from '../validators/post.validator.js';

export const router = Router();

router.get('/', allowGuest, validateQuery(postPageSchema), getPosts);

router.post('/', guardPublicWrite, validateBody(createPostSchema), publishPost);
router.patch('/:id', guardPublicWrite, validateUuid, validateBody(updatePostSchema), patchPost);
router.delete('/:id', guardWrite, validateUuid, createDeleteHandler('post'));
router.put('/:id/like', guardPublicWrite, validateUuid, putLike);
router.delete('/:id/like', guardWrite, validateUuid, deleteLike);
router.post('/:id/flag', guardPublicWrite, validateUuid, createFlagHandler('post'));
router.post('/:id/block-author', guardWrite, validateUuid, blockAuthor);
