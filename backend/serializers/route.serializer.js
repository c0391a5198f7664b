import { predatesFareChange } from '@trofare/common/fare-changes.js';
import { toCedis } from '@trofare/common/money.js';
import { EMPTY_ROUTE_FARE } from '@trofare/common/routes.js';
import { serializeFareChange } from './network.serializer.js';
import { serializeFareReport, serializeIncident } from './report.serializer.js';

function serializeFareSummary(fareSummary, fareChange) {
  if (!fareSummary) return EMPTY_ROUTE_FARE;

  return {
    currentFare: toCedis(fareSummary.farePesewas),
    fareUpdatedAt: new Date(fareSummary.newestObservedAt).toISOString(),
    reportCount: fareSummary.reportCount,
    isOlderData: fareSummary.isOlderData,
    predatesFareChange: predatesFareChange(fareSummary.oldestObservedAt, fareChange),
  };
}

export function serializeRoute(route, fareChange) {
  return {
    id: route.id,
    originStationId: route.originStationId,
    destStationId: route.destStationId,
    viaStationIds: route.viaStationIds,
    label: route.label,
    isConfirmed: route.isConfirmed,
    ...serializeFareSummary(route.fareSummary, fareChange),
  };
}

export function serializeRouteWithRange(route, fareChange) {
  const { fareSummary } = route;
  return {
    ...serializeRoute(route, fareChange),
    minFare: fareSummary && toCedis(fareSummary.minPesewas),
    maxFare: fareSummary && toCedis(fareSummary.maxPesewas),
    riderCount: fareSummary?.riderCount ?? 0,
  };
}

function serializeMedian({ farePesewas, ...otherFields }) {
  return { ...otherFields, fare: toCedis(farePesewas) };
}

export function serializeRouteDetail(detail, now) {
  return {
    route: serializeRouteWithRange(detail.route, detail.fareChange),
    fareReports: detail.fareReports.map((report) => serializeFareReport(report, report.author)),
    incidents: detail.incidents.map((incident) =>
      serializeIncident(incident, incident.author, now),
    ),
    fareTrend: detail.fareTrend.map(serializeMedian),
    vehicleFares: detail.vehicleFares.map(serializeMedian),
    fareChange: detail.fareChange && serializeFareChange(detail.fareChange),
    fareSinceChange: detail.fareSinceChange && serializeMedian(detail.fareSinceChange),
  };
}
