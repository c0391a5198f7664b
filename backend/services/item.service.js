// Changes to an existing report or post. `itemKey` is `{ kind, id }`, plus `authorId` when only that
// user may make the change.
import { MODEL_NAMES_BY_ITEM_KIND } from '../models/shared-definitions.js';
import { ApiError } from '../utils/errors.js';
import { reevaluateRouteOutliers } from './corroboration.service.js';
import { publishChangedReport } from './event.service.js';
import { recalculateFareSummary } from './fare-summary.service.js';
import { deleteOwnerlessPhotos } from './photo.service.js';
import { forfeitPoints } from './point.service.js';
import { createRowNotFoundError, getRow } from './row.service.js';
import { lockRow, runUserTransaction } from './transaction.service.js';

export function getItemModel({ models }, kind) {
  return models[MODEL_NAMES_BY_ITEM_KIND[kind]];
}

/**
 * Calls `applyChange(scope, { item, author })` with both rows locked, recalculates what depends on
 * the item and publishes the change. Resolves to `{ item, author }`.
 */
export async function changeItem(context, { kind, id, authorId }, applyChange) {
  const model = getItemModel(context, kind);
  const { userId, routeId } = await getRow(model, id);
  if (authorId && authorId !== userId) {
    throw new ApiError(403, 'forbidden', `only its author can change ${kind} ${id}`);
  }

  const { item, author } = await runUserTransaction(
    context,
    // The item is deleted with its author, who may not be the caller.
    { userId, createMissingUserError: () => createRowNotFoundError(model, id) },
    async (scope, user) => {
      const fareRoute =
        kind === 'fare'
          ? await lockRow(scope, scope.models.Route, routeId, { paranoid: false })
          : null;
      const lockedRows = { item: await lockRow(scope, model, id), author: user };
      await applyChange(scope, lockedRows);
      if (fareRoute) {
        await reevaluateRouteOutliers(scope, routeId);
        await recalculateFareSummary(scope, fareRoute);
      }
      return lockedRows;
    },
  );

  if (kind !== 'post') await publishChangedReport(context, kind, item);
  return { item, author };
}

export function updateItem(context, itemKey, changes) {
  return changeItem(context, itemKey, ({ transaction }, { item }) =>
    item.update(changes, { transaction }),
  );
}

export async function deleteItem(context, itemKey) {
  const { kind, id } = itemKey;
  const { item: deletedItem } = await changeItem(
    context,
    itemKey,
    async (scope, { item, author }) => {
      const { models, transaction } = scope;
      await models.Flag.destroy({ where: { kind, itemId: id }, transaction });
      await item.destroy({ transaction });
      if (kind === 'post') {
        await models.DeletedPost.create({ id, userId: author.id }, { transaction });
      } else {
        await forfeitPoints(scope, author, id);
      }
      if (item.photoKey) {
        await models.Photo.update({ userId: null }, { where: { key: item.photoKey }, transaction });
      }
    },
  );
  if (deletedItem.photoKey) await deleteOwnerlessPhotos(context);
}
