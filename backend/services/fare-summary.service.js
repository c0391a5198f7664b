import {
  calculateCurrentFare,
  FARE_WINDOW_MS,
  MIN_RECENT_REPORT_COUNT,
  OLDER_DATA_SAMPLE_SIZE,
} from '@trofare/common/fares.js';
import { Op } from 'sequelize';
import { NEWEST_REPORT_FIRST } from '../models/shared-definitions.js';
import { lockRow, runTransaction } from './transaction.service.js';

/** Returns the eligible reports that match `where`, newest first. */
export function listEligibleReports({ models, transaction }, where, limit) {
  return models.FareReport.findAll({
    attributes: ['userId', 'amountPesewas', 'vehicle', 'observedAt'],
    where: { ...where, status: 'visible', isCounted: true },
    order: NEWEST_REPORT_FIRST,
    limit,
    raw: true,
    transaction,
  });
}

/** Returns the sample behind the current fare among the reports that match `where`. */
export async function loadFareSample(context, where, now) {
  const recentReports = await listEligibleReports(context, {
    ...where,
    observedAt: { [Op.gte]: now - FARE_WINDOW_MS },
  });
  if (recentReports.length >= MIN_RECENT_REPORT_COUNT) return recentReports;

  return listEligibleReports(context, where, OLDER_DATA_SAMPLE_SIZE);
}

/** `route` must be locked. */
export async function recalculateFareSummary(scope, route) {
  const { transaction, now } = scope;
  const sample = await loadFareSample(scope, { routeId: route.id }, now);
  await route.update({ fareSummary: calculateCurrentFare(sample, now) }, { transaction });
}

export function getFareValidUntil(route) {
  return route.fareSummary?.validUntil ?? Infinity;
}

/** Locks the route and returns it with a fare summary that is correct at `scope.now`. */
export async function lockRouteWithCurrentFare(scope, routeId, options) {
  const route = await lockRow(scope, scope.models.Route, routeId, options);
  if (scope.now > getFareValidUntil(route)) await recalculateFareSummary(scope, route);
  return route;
}

/** Returns `route`, or its refreshed row when age alone has changed its fare summary. */
export async function refreshExpiredFare(context, route) {
  if (context.clock.now() <= getFareValidUntil(route)) return route;

  return runTransaction(context, (scope) =>
    lockRouteWithCurrentFare(scope, route.id, { paranoid: false }),
  );
}
