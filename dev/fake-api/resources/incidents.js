import { roundPosition } from '@trofare/common/geo.js';
import { calculateIncidentExpiry, isIncidentExpired } from '@trofare/common/incidents.js';
import { emitIncidentEvent } from '../events.js';
import { requireSession, requireUnsuspended } from '../guards.js';
import {
  buildReportFields,
  createDeleteHandler,
  createEditHandler,
  createFlagHandler,
  createSubmitHandler,
  getOtherUsersItem,
  insertReport,
  ITEM_KINDS,
} from '../items.js';
import { listActiveIncidents } from '../queries.js';
import { ApiError } from '../replies.js';
import { serializeIncident } from '../serializers.js';
import { findRow, getRow, insertRow } from '../state.js';

export function createIncident(context, user, input) {
  const { state } = context;
  const { type, stationId = null, routeId = null, note } = input;
  const reportFields = buildReportFields(user, input);
  const fields = {
    ...reportFields,
    ...roundPosition(stationId ? getRow(state.stations, stationId, 'station') : input),
    type,
    stationId,
    routeId,
    note: note || null,
    confirmCount: 0,
    expiresAt: new Date(calculateIncidentExpiry(reportFields.observedAt, 0)),
  };
  const incident = insertReport(state, { kind: 'incident', targetId: stationId }, fields);

  if (!isIncidentExpired(incident, Date.now())) {
    emitIncidentEvent(context, 'incident:new', incident, {
      incident: serializeIncident(state, incident),
    });
  }
  return incident;
}

function getIncidents({ state }) {
  const incidents = listActiveIncidents(state).map((row) => serializeIncident(state, row));
  return { body: { incidents } };
}

function confirmIncident(request) {
  const { state, user } = request;
  const incident = getOtherUsersItem(request, 'incident');
  if (incident.status === 'hidden') throw new ApiError(404, 'incident_not_found');
  if (isIncidentExpired(incident, Date.now())) throw new ApiError(409, 'incident_expired');

  const confirmation = { incidentId: incident.id, userId: user.id };
  if (!findRow(state.confirmations, confirmation)) {
    insertRow(state.confirmations, confirmation);
    incident.confirmCount += 1;
    incident.expiresAt = new Date(
      calculateIncidentExpiry(incident.observedAt, incident.confirmCount),
    );
  }
  ITEM_KINDS.incident.emitChange(request, incident);
  return { body: { incident: serializeIncident(state, incident) } };
}

export const INCIDENT_ENDPOINTS = {
  'GET /incidents': [getIncidents],
  'POST /incidents': [requireUnsuspended, createSubmitHandler('incident', createIncident)],
  'PATCH /incidents/{id}': [requireUnsuspended, createEditHandler('incident')],
  'DELETE /incidents/{id}': [requireSession, createDeleteHandler('incident')],
  'POST /incidents/{id}/confirm': [requireUnsuspended, confirmIncident],
  'POST /incidents/{id}/flag': [requireUnsuspended, createFlagHandler('incident')],
};
