import { AUTHOR_INCLUDE } from '../models/shared-definitions.js';
import { ApiError } from '../utils/errors.js';
import { getRow } from './row.service.js';

export async function blockPostAuthor({ models, clock }, userId, postId) {
  const { userId: authorId } = await getRow(models.Post, postId);
  if (authorId === userId) {
    throw new ApiError(403, 'own_item', `post ${postId} belongs to the caller`);
  }

  await models.Block.bulkCreate([{ userId, authorId, createdAt: clock.now() }], {
    ignoreDuplicates: true,
  });
}

export function listBlocks({ models }, userId) {
  return models.Block.findAll({
    where: { userId },
    include: AUTHOR_INCLUDE,
    order: [['createdAt', 'DESC']],
  });
}

export async function deleteBlock({ models }, userId, id) {
  await models.Block.destroy({ where: { id, userId } });
}
