// These reports number thousands, so they are inserted in bulk and not through the service.
import { reevaluateRouteOutliers } from '@trofare/backend/services/corroboration.service.js';
import { recalculateFareSummary } from '@trofare/backend/services/fare-summary.service.js';
import { lockRows, runTransaction } from '@trofare/backend/services/transaction.service.js';
import { toPesewas } from '@trofare/common/money.js';
import { calculateAward } from '@trofare/common/points.js';
import { formatIsoDate } from '@trofare/common/time.js';
import { randomUUID } from 'node:crypto';
import { planNetworkFareReports } from './network-fare-plan.js';

const MIN_BUS_FARE = 70;

function buildReportRow({ userIdsByName }, { author, routeId, amount, observedAt }) {
  return {
    id: randomUUID(),
    userId: userIdsByName.get(author),
    routeId,
    amountPesewas: toPesewas(amount),
    vehicle: amount >= MIN_BUS_FARE ? 'bus' : 'trotro',
    isOutlier: false,
    isCounted: true,
    observedAt,
    createdAt: observedAt,
  };
}

/** `reportRows` is sorted oldest first. */
function buildPointEventRows(reportRows) {
  const pointsByUserDay = new Map();
  return reportRows.map(({ id, userId, routeId, observedAt }) => {
    const userDay = `${userId}:${formatIsoDate(observedAt)}`;
    const pointsAwardedToday = pointsByUserDay.get(userDay) ?? 0;
    const award = calculateAward(
      { kind: 'fare', observedAt, lastAwardedAt: null, pointsAwardedToday },
      observedAt,
    );
    pointsByUserDay.set(userDay, pointsAwardedToday + award.points);
    return {
      ...award,
      userId,
      kind: 'fare',
      refId: id,
      targetId: routeId,
      awardedPoints: award.points,
      createdAt: observedAt,
    };
  });
}

/** Recalculates the routes of `reportRows`, and those whose summary may hold deleted reports. */
async function recalculateRoutes(scope, reportRows) {
  const { models, transaction } = scope;
  const routes = await models.Route.findAll({ paranoid: false, raw: true, transaction });
  const routeIds = new Set([
    ...reportRows.map(({ routeId }) => routeId),
    ...routes.filter(({ fareSummary }) => fareSummary).map(({ id }) => id),
  ]);
  for (const route of await lockRows(scope, models.Route, [...routeIds])) {
    await reevaluateRouteOutliers(scope, route.id);
    await recalculateFareSummary(scope, route);
  }
}

export function addNetworkFareReports(demo) {
  const reportRows = planNetworkFareReports(demo.now)
    .filter(({ routeId }) => demo.routesById.has(routeId))
    .map((report) => buildReportRow(demo, report));

  return runTransaction(demo.context, async (scope) => {
    const options = { transaction: scope.transaction, returning: false };
    await scope.models.FareReport.bulkCreate(reportRows, options);
    await scope.models.PointEvent.bulkCreate(buildPointEventRows(reportRows), options);
    await recalculateRoutes(scope, reportRows);
  });
}
