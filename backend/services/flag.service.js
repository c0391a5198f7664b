import { AUTO_HIDE_FLAG_COUNT } from '@trofare/common/posts.js';
import { ApiError } from '../utils/errors.js';
import { getItemModel } from './item.service.js';
import { lockRow, runUserTransaction } from './transaction.service.js';

/** `item` must be locked. Flags hide a post; they only send a report to review. */
export async function recountFlags({ models, transaction }, kind, item) {
  item.flagCount = await models.Flag.count({
    where: { kind, itemId: item.id, isDismissed: false },
    transaction,
  });
  if (kind === 'post' && !item.isHiddenByAdmin) {
    item.status = item.flagCount >= AUTO_HIDE_FLAG_COUNT ? 'hidden' : 'visible';
  }
  await item.save({ transaction });
}

/** A repeated flag by the same user changes nothing. */
export function flagItem(context, userId, { kind, id }) {
  return runUserTransaction(context, { userId, targetKey: id }, async (scope) => {
    const item = await lockRow(scope, getItemModel(scope, kind), id);
    if (item.userId === userId) {
      throw new ApiError(403, 'own_item', `${kind} ${id} cannot be flagged by its author`);
    }
    await scope.models.Flag.bulkCreate([{ kind, itemId: id, userId, authorId: item.userId }], {
      transaction: scope.transaction,
      ignoreDuplicates: true,
    });
    await recountFlags(scope, kind, item);
  });
}
