import { calculateCurrentFare, isOutlier } from '@trofare/common/fares.js';
import { MAX_FARE_REPORTS_PER_ROUTE_PER_DAY } from '@trofare/common/limits.js';
import { toPesewas } from '@trofare/common/money.js';
import { DAY_MS } from '@trofare/common/time.js';
import { Op } from 'sequelize';
import { ApiError } from '../utils/errors.js';
import { corroborateWithReport } from './corroboration.service.js';
import { publishNewFareReport } from './event.service.js';
import {
  loadFareSample,
  lockRouteWithCurrentFare,
  recalculateFareSummary,
} from './fare-summary.service.js';
import { changeItem } from './item.service.js';
import { forfeitPoints } from './point.service.js';
import { submitReport } from './report.service.js';

async function assertBelowReportLimit({ models, transaction, now }, { userId, routeId }) {
  const reportCount = await models.FareReport.count({
    where: { userId, routeId, createdAt: { [Op.gt]: now - DAY_MS } },
    transaction,
  });
  if (reportCount >= MAX_FARE_REPORTS_PER_ROUTE_PER_DAY) {
    const message = `a user can hold at most ${MAX_FARE_REPORTS_PER_ROUTE_PER_DAY} reports on route ${routeId} in 24 hours`;
    throw new ApiError(409, 'report_limit', message);
  }
}

function classifyAmount(amount, fareSummary) {
  const amountPesewas = toPesewas(amount);
  const isAmountOutlier = isOutlier(amountPesewas, fareSummary?.farePesewas ?? null);
  return { amountPesewas, isOutlier: isAmountOutlier, isCounted: !isAmountOutlier };
}

async function insertFareReport(scope, sharedValues, { routeId, amount, vehicle, note }) {
  const { models, transaction } = scope;
  const route = await lockRouteWithCurrentFare(scope, routeId);
  await assertBelowReportLimit(scope, { userId: sharedValues.userId, routeId });

  const report = await models.FareReport.create(
    { ...sharedValues, ...classifyAmount(amount, route.fareSummary), routeId, vehicle, note },
    { transaction },
  );
  await corroborateWithReport(scope, report);
  await recalculateFareSummary(scope, route);
  return { report, route };
}

export async function createFareReport(context, userId, input) {
  const result = await submitReport(
    context,
    { kind: 'fare', userId, targetId: input.routeId, input },
    (scope, sharedValues) => insertFareReport(scope, sharedValues, input),
  );
  if (result.isNew) await publishNewFareReport(context, result);
  return result;
}

/** The new amount is compared with the fare that the route's other reports give. */
async function changeAmount(scope, { item: report, author }, amount) {
  const { transaction, now } = scope;
  const otherReports = await loadFareSample(
    scope,
    { routeId: report.routeId, excludedId: report.id },
    now,
  );
  await report.update(classifyAmount(amount, calculateCurrentFare(otherReports, now)), {
    transaction,
  });
  await corroborateWithReport(scope, report);
  if (report.isOutlier) await forfeitPoints(scope, author, report.id);
}

export function updateFareReport(context, { id, authorId }, { amount, ...otherChanges }) {
  return changeItem(context, { kind: 'fare', id, authorId }, async (scope, { item, author }) => {
    await item.update(otherChanges, { transaction: scope.transaction });
    if (amount !== undefined && toPesewas(amount) !== item.amountPesewas) {
      await changeAmount(scope, { item, author }, amount);
    }
  });
}
