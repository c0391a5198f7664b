import { indexById } from '@trofare/common/collections.js';
import { findLatestFareChange } from '@trofare/common/fare-changes.js';
import { calculateCurrentFare, isCorroborated } from '@trofare/common/fares.js';
import { isIncidentExpired, isIncidentOnRoute } from '@trofare/common/incidents.js';
import { findCurrentQueueReport } from '@trofare/common/queues.js';
import { listRows } from './state.js';

/** Returns the visible reports that match `fields`, newest first. */
export function listVisibleReports(reports, fields) {
  return listRows(reports, { ...fields, status: 'visible' })
    .reverse()
    .sort((left, right) => right.observedAt - left.observedAt);
}

export function isFareReportCounted(state, report) {
  if (!report.isOutlier) return true;
  return isCorroborated(report, listVisibleReports(state.fareReports, { routeId: report.routeId }));
}

export function listEligibleReports(state, routeId) {
  return listVisibleReports(state.fareReports, { routeId }).filter((report) =>
    isFareReportCounted(state, report),
  );
}

export function findFareSummary(state, routeId) {
  return calculateCurrentFare(listEligibleReports(state, routeId), Date.now());
}

export function findCurrentFareChange(state) {
  return findLatestFareChange(state.fareChanges, Date.now());
}

export function findStationQueue(state, stationId) {
  return findCurrentQueueReport(listVisibleReports(state.queueReports, { stationId }), Date.now());
}

export function listActiveIncidents(state) {
  return listVisibleReports(state.incidents).filter(
    (incident) => !isIncidentExpired(incident, Date.now()),
  );
}

export function listIncidentRouteIds(state, incident) {
  const stationsById = indexById(state.stations);
  return state.routes
    .filter((route) => isIncidentOnRoute(incident, route, stationsById))
    .map(({ id }) => id);
}
