import {
  calculateCurrentFare,
  calculateMedian,
  FARE_WINDOW_MS,
  getFareTrendStart,
  MIN_RECENT_REPORT_COUNT,
  OLDER_DATA_SAMPLE_SIZE,
} from '@trofare/common/fares.js';
import { selectRows } from './row.service.js';
import { lockRow, runTransaction } from './transaction.service.js';

const IS_ELIGIBLE_SQL = "status = 'visible' AND is_counted";

/** Returns eligible reports, newest first. `observedAt` is a number, which is faster than a Date. */
function listEligibleReports(context, { routeId, excludedId = null, since = 0, limit = null }) {
  return selectRows(
    context,
    `SELECT user_id AS "userId", amount_pesewas AS "amountPesewas", vehicle,
            round(date_part('epoch', observed_at) * 1000) AS "observedAt"
     FROM fare_reports
     WHERE route_id = $routeId AND observed_at >= $since AND ${IS_ELIGIBLE_SQL}
       AND id IS DISTINCT FROM $excludedId
     ORDER BY observed_at DESC, sequence_number DESC
     LIMIT $limit`,
    { routeId, excludedId, since: new Date(since), limit },
  );
}

/** Returns the sample behind the current fare. `filter` is `{ routeId, excludedId? }`. */
export async function loadFareSample(context, filter, now) {
  const recentReports = await listEligibleReports(context, {
    ...filter,
    since: now - FARE_WINDOW_MS,
  });
  if (recentReports.length >= MIN_RECENT_REPORT_COUNT) return recentReports;

  return listEligibleReports(context, { ...filter, limit: OLDER_DATA_SAMPLE_SIZE });
}

/** Returns `{ date, farePesewas }` for each trend day that has an eligible report, oldest first. */
export async function loadFareTrend(context, routeId, now) {
  // Sequelize sets each connection's time zone to UTC, so the cast gives the Accra date.
  const days = await selectRows(
    context,
    `SELECT observed_at::date AS date, json_agg(amount_pesewas) AS amounts
     FROM fare_reports
     WHERE route_id = $routeId AND observed_at >= $since AND ${IS_ELIGIBLE_SQL}
     GROUP BY date
     ORDER BY date`,
    { routeId, since: new Date(getFareTrendStart(now)) },
  );
  return days.map(({ date, amounts }) => ({ date, farePesewas: calculateMedian(amounts) }));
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
