import { predatesFareChange } from '@trofare/common/fare-changes.js';
import { calculateMedian, LISTED_FARE_REPORT_COUNT, VEHICLES } from '@trofare/common/fares.js';
import { isIncidentOnRoute } from '@trofare/common/incidents.js';
import { DAY_MS, getDayStart } from '@trofare/common/time.js';
import { AUTHOR_INCLUDE, NEWEST_REPORT_FIRST } from '../models/shared-definitions.js';
import {
  getFareValidUntil,
  loadFareSample,
  loadFareTrend,
  refreshExpiredFare,
} from './fare-summary.service.js';
import { getIncidentsValidUntil, listActiveIncidents } from './incident.service.js';
import { findCurrentFareChange, loadNetwork } from './network.service.js';
import { getRow } from './row.service.js';

/** The fare trend moves, and a national fare change takes effect, at midnight. */
function getDayEnd(now) {
  return getDayStart(now) + DAY_MS - 1;
}

export async function listRoutes(context) {
  const now = context.clock.now();
  const routes = [];
  for (const route of await context.models.Route.findAll({ order: ['id'], raw: true })) {
    routes.push(await refreshExpiredFare(context, route));
  }
  return {
    routes,
    fareChange: await findCurrentFareChange(context),
    validUntil: Math.min(getDayEnd(now), ...routes.map(getFareValidUntil)),
  };
}

export async function getRouteWithFare(context, routeId) {
  const route = await refreshExpiredFare(context, await getRow(context.models.Route, routeId));
  return { route, fareChange: await findCurrentFareChange(context) };
}

/** Returns `{ farePesewas, reportCount }`, or null when `reports` is empty. */
function summarizeReports(reports) {
  if (reports.length === 0) return null;

  const farePesewas = calculateMedian(reports.map(({ amountPesewas }) => amountPesewas));
  return { farePesewas, reportCount: reports.length };
}

/** Returns one fare for each vehicle when `sample` holds every vehicle, and none otherwise. */
function calculateVehicleFares(sample) {
  const vehicleFares = VEHICLES.map((vehicle) => ({
    vehicle,
    ...summarizeReports(sample.filter((report) => report.vehicle === vehicle)),
  }));
  return vehicleFares.every(({ reportCount }) => reportCount > 0) ? vehicleFares : [];
}

function listLatestFareReports({ models }, routeId) {
  return models.FareReport.findAll({
    where: { routeId, status: 'visible' },
    include: AUTHOR_INCLUDE,
    order: NEWEST_REPORT_FIRST,
    limit: LISTED_FARE_REPORT_COUNT,
    raw: true,
    nest: true,
  });
}

async function listRouteIncidents(context, route) {
  const { stationsById } = await loadNetwork(context);
  const incidents = await listActiveIncidents(context);
  return incidents.filter((incident) => isIncidentOnRoute(incident, route, stationsById));
}

export async function getRouteDetail(context, routeId) {
  const now = context.clock.now();
  const { route, fareChange } = await getRouteWithFare(context, routeId);
  const [fareReports, incidents, sample, fareTrend] = await Promise.all([
    listLatestFareReports(context, routeId),
    listRouteIncidents(context, route),
    loadFareSample(context, { routeId }, now),
    loadFareTrend(context, routeId, now),
  ]);
  const reportsSinceChange = sample.filter(
    ({ observedAt }) => !predatesFareChange(observedAt, fareChange),
  );

  return {
    route,
    fareReports,
    incidents,
    fareTrend,
    vehicleFares: calculateVehicleFares(sample),
    fareChange,
    fareSinceChange: fareChange && summarizeReports(reportsSinceChange),
    validUntil: Math.min(
      getDayEnd(now),
      getFareValidUntil(route),
      getIncidentsValidUntil(incidents),
    ),
  };
}
