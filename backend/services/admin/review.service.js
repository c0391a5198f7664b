import { Op } from 'sequelize';
import { AUTHOR_INCLUDE, MODEL_NAMES_BY_ITEM_KIND } from '../../models/shared-definitions.js';
import { changeItem, getItemModel } from '../item.service.js';
import { restorePoints, withholdPoints } from '../point.service.js';

const MAX_REVIEW_ITEMS_PER_GROUP = 100;

async function listReviewGroup(model, { kind, isPending, where }) {
  const items = await model.findAll({
    where,
    include: AUTHOR_INCLUDE,
    // Past the limit, the oldest undecided items and the newest hidden ones matter most.
    order: [['createdAt', isPending ? 'ASC' : 'DESC']],
    limit: MAX_REVIEW_ITEMS_PER_GROUP,
  });
  return items.map((item) => ({ kind, isPending, item }));
}

async function listKindReviewItems(context, kind) {
  const model = getItemModel(context, kind);
  const hiddenByAdmin =
    kind === 'post' ? { status: 'hidden', isHiddenByAdmin: true } : { status: 'hidden' };
  const flagged = { flagCount: { [Op.gt]: 0 }, [Op.not]: hiddenByAdmin };
  return [
    ...(await listReviewGroup(model, { kind, isPending: true, where: flagged })),
    ...(await listReviewGroup(model, { kind, isPending: false, where: hiddenByAdmin })),
  ];
}

/** Returns `{ kind, isPending, item }` for flagged and hidden items and suggestions, oldest first. */
export async function listReviewItems(context) {
  const groups = await Promise.all([
    ...Object.keys(MODEL_NAMES_BY_ITEM_KIND).map((kind) => listKindReviewItems(context, kind)),
    listReviewGroup(context.models.RouteSuggestion, { kind: 'route_suggestion', isPending: true }),
  ]);
  return groups.flat().sort((left, right) => left.item.createdAt - right.item.createdAt);
}

export function hideItem(context, { kind, id }) {
  return changeItem(context, { kind, id }, async (scope, { item, author }) => {
    if (kind === 'post') {
      item.isHiddenByAdmin = true;
    } else {
      await withholdPoints(scope, author, id);
    }
    await item.set({ status: 'hidden' }).save({ transaction: scope.transaction });
  });
}

/** Makes the item visible and dismisses its flags. */
export function restoreItem(context, { kind, id }) {
  return changeItem(context, { kind, id }, async (scope, { item, author }) => {
    const { models, transaction } = scope;
    if (kind === 'post') {
      item.isHiddenByAdmin = false;
    } else {
      await restorePoints(scope, author, id);
    }
    await models.Flag.update({ isDismissed: true }, { where: { kind, itemId: id }, transaction });
    await item.set({ status: 'visible', flagCount: 0 }).save({ transaction });
  });
}
