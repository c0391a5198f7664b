import { groupByKey } from '@trofare/common/collections.js';
import { predatesFareChange } from '@trofare/common/fare-changes.js';
import {
  calculateMedian,
  getFareTrendStart,
  LISTED_FARE_REPORT_COUNT,
  VEHICLES,
} from '@trofare/common/fares.js';
import { toCedis } from '@trofare/common/money.js';
import { createRouteId, formatRouteLabel, listRouteStationIds } from '@trofare/common/routes.js';
import { formatIsoDate } from '@trofare/common/time.js';
import { buildWatchCommute } from '@trofare/common/watch-payload.js';
import { requireAdmin } from '../guards.js';
import {
  findCurrentFareChange,
  findStationQueue,
  listActiveIncidents,
  listEligibleReports,
  listIncidentRouteIds,
  listVisibleReports,
} from '../queries.js';
import { ApiError } from '../replies.js';
import {
  serializeFareReport,
  serializeIncident,
  serializeRoute,
  serializeRouteWithRange,
} from '../serializers.js';
import { deleteRows, findRow, getRow, insertRow, listRows } from '../state.js';

function getRoutes({ state }) {
  const routes = state.routes.map((route) => serializeRoute(state, route));
  return { body: { routes, fareChange: findCurrentFareChange(state) } };
}

function serializeMedian(reports) {
  const amounts = reports.map(({ amountPesewas }) => amountPesewas);
  return amounts.length > 0
    ? { fare: toCedis(calculateMedian(amounts)), reportCount: amounts.length }
    : null;
}

function serializeFareTrend(eligibleReports) {
  const reportsByDate = groupByKey(eligibleReports, ({ observedAt }) => formatIsoDate(observedAt));
  return [...reportsByDate.keys()]
    .filter((date) => date >= formatIsoDate(getFareTrendStart(Date.now())))
    .sort()
    .map((date) => ({ date, fare: serializeMedian(reportsByDate.get(date)).fare }));
}

function getRoute({ state, params: { id: routeId } }) {
  const route = serializeRouteWithRange(state, getRow(state.routes, routeId, 'route'));
  const eligibleReports = listEligibleReports(state, routeId);
  const sample = eligibleReports.slice(0, route.reportCount);
  const fareChange = findCurrentFareChange(state);
  const hasEveryVehicle = VEHICLES.every((vehicle) => findRow(sample, { vehicle }));

  return {
    body: {
      route,
      fareReports: listVisibleReports(state.fareReports, { routeId })
        .slice(0, LISTED_FARE_REPORT_COUNT)
        .map((report) => serializeFareReport(state, report)),
      incidents: listActiveIncidents(state)
        .filter((incident) => listIncidentRouteIds(state, incident).includes(routeId))
        .map((incident) => serializeIncident(state, incident)),
      fareTrend: serializeFareTrend(eligibleReports),
      vehicleFares: (hasEveryVehicle ? VEHICLES : []).map((vehicle) => ({
        vehicle,
        ...serializeMedian(listRows(sample, { vehicle })),
      })),
      fareChange,
      fareSinceChange:
        fareChange &&
        serializeMedian(
          sample.filter(({ observedAt }) => !predatesFareChange(observedAt, fareChange)),
        ),
    },
  };
}

function getWatchPayload({ state, params }) {
  const route = serializeRoute(state, getRow(state.routes, params.id, 'route'));
  const queue = findStationQueue(state, route.originStationId);
  return { body: buildWatchCommute({ route, queue }, Date.now()) };
}

function resolveLabel(state, route) {
  const stations = listRouteStationIds(route).map((id) => getRow(state.stations, id, 'station'));
  return route.label || formatRouteLabel(stations[0], stations.at(-1));
}

export function postRoute({ state, emitEvent, body }) {
  const id = createRouteId(body.originStationId, body.destStationId);
  if (findRow(state.routes, { id })) throw new ApiError(409, 'route_exists');

  const fields = { id, viaStationIds: [], isConfirmed: true, ...body };
  const route = insertRow(state.routes, { ...fields, label: resolveLabel(state, fields) });
  emitEvent('network:changed');
  return { status: 201, body: { route: serializeRoute(state, route) } };
}

function patchRoute({ state, emitEvent, params, body }) {
  const route = getRow(state.routes, params.id, 'route');
  Object.assign(route, body, { label: resolveLabel(state, { ...route, ...body }) });
  emitEvent('network:changed');
  return { body: { route: serializeRoute(state, route) } };
}

function deleteRoute({ state, emitEvent, params }) {
  const { id } = getRow(state.routes, params.id, 'route');
  for (const user of listRows(state.users, { savedRouteId: id })) user.savedRouteId = null;
  deleteRows(state.routes, { id });
  emitEvent('network:changed');
}

export const ROUTE_ENDPOINTS = {
  'GET /routes': [getRoutes],
  'GET /routes/{id}': [getRoute],
  'GET /routes/{id}/watch-payload': [getWatchPayload],
  'POST /admin/routes': [requireAdmin, postRoute],
  'PATCH /admin/routes/{id}': [requireAdmin, patchRoute],
  'DELETE /admin/routes/{id}': [requireAdmin, deleteRoute],
};
