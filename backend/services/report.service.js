import { SECOND_MS } from '@trofare/common/time.js';
import { MODEL_NAMES_BY_ITEM_KIND } from '../models/shared-definitions.js';
import { ApiError } from '../utils/errors.js';
import { publishChangedReport } from './event.service.js';
import { awardPoints } from './point.service.js';
import { runUserTransaction } from './transaction.service.js';

/** Returns the `{ report, award }` of an earlier request with the same `id`, or null. */
async function findEarlierResult({ models, transaction }, { kind, id, userId }) {
  const pointEvent = await models.PointEvent.findOne({ where: { refId: id }, transaction });
  if (!pointEvent) return null;
  if (pointEvent.userId !== userId || pointEvent.kind !== kind) {
    throw new ApiError(409, 'conflict', `id ${id} belongs to another report`);
  }

  const report = await models[MODEL_NAMES_BY_ITEM_KIND[kind]].findByPk(id, { transaction });
  if (!report) throw new ApiError(409, 'report_deleted', `report ${id} was deleted`);
  return { report, award: { points: pointEvent.awardedPoints, reason: pointEvent.reason } };
}

/**
 * Stores a report of any kind at most once and awards its points. `targetId` is the route or station
 * of its cooldown key. `insertReport(scope, sharedValues)` inserts the row and resolves to
 * `{ report }` plus anything its caller needs. Resolves to that with `award`, `user` and `isNew`.
 */
export async function submitReport(context, { kind, userId, targetId, input }, insertReport) {
  const { id, ageSeconds } = input;
  const targetKey = targetId && `${kind}:${targetId}`;

  const result = await runUserTransaction(context, { userId, targetKey }, async (scope, user) => {
    const earlierResult = await findEarlierResult(scope, { kind, id, userId });
    if (earlierResult) return { ...earlierResult, user, isNew: false };

    const insertResult = await insertReport(scope, {
      id,
      userId,
      createdAt: scope.now,
      observedAt: scope.now - ageSeconds * SECOND_MS,
    });
    const award = await awardPoints(scope, user, { kind, targetId, report: insertResult.report });
    return { ...insertResult, award, user, isNew: true };
  });

  // The earlier request may have failed between its commit and its publication.
  if (!result.isNew) await publishChangedReport(context, kind, result.report);
  return result;
}
