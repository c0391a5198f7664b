import { isIncidentExpired } from '@trofare/common/incidents.js';
import { toCedis } from '@trofare/common/money.js';
import { serializeAuthor } from './user.serializer.js';

function serializeSharedFields({ id, observedAt, createdAt, status }, author) {
  return { id, observedAt, createdAt, status, author: serializeAuthor(author) };
}

export function serializeFareReport(report, author) {
  return {
    ...serializeSharedFields(report, author),
    routeId: report.routeId,
    amount: toCedis(report.amountPesewas),
    vehicle: report.vehicle,
    note: report.note,
    isCounted: report.isCounted,
  };
}

export function serializeQueueReport(report, author) {
  return {
    ...serializeSharedFields(report, author),
    stationId: report.stationId,
    level: report.level,
    waitMin: report.waitMin,
  };
}

/** `report` is null for a station with no current report. */
export function serializeQueue(report) {
  return report && { level: report.level, waitMin: report.waitMin, observedAt: report.observedAt };
}

function getIncidentStatus(incident, now) {
  if (incident.status === 'hidden') return 'hidden';
  return isIncidentExpired(incident, now) ? 'expired' : 'active';
}

export function serializeIncident(incident, author, now) {
  return {
    ...serializeSharedFields(incident, author),
    status: getIncidentStatus(incident, now),
    type: incident.type,
    lat: incident.lat,
    lng: incident.lng,
    stationId: incident.stationId,
    routeId: incident.routeId,
    note: incident.note,
    confirmCount: incident.confirmCount,
    expiresAt: incident.expiresAt,
  };
}

export const REPORT_SERIALIZERS = {
  fare: serializeFareReport,
  queue: serializeQueueReport,
  incident: serializeIncident,
};
