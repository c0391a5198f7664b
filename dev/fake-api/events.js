import { getRouteRoom, getStationRoom, INCIDENTS_ROOM } from '@trofare/common/rooms.js';
import { findStationQueue, listIncidentRouteIds } from './queries.js';
import { serializeQueue, serializeRouteWithRange } from './serializers.js';
import { findRow } from './state.js';

export function emitFareEvent({ state, emitEvent }, eventName, { routeId }, extraFields) {
  const route = findRow(state.routes, { id: routeId });
  if (!route) return;
  const payload = { route: serializeRouteWithRange(state, route), ...extraFields };
  emitEvent(eventName, payload, [getRouteRoom(routeId)]);
}

export function emitQueueEvent({ state, emitEvent }, eventName, { stationId }, extraFields) {
  const queue = serializeQueue(findStationQueue(state, stationId));
  emitEvent(eventName, { stationId, queue, ...extraFields }, [getStationRoom(stationId)]);
}

export function emitIncidentEvent({ state, emitEvent }, eventName, incident, payload) {
  const stationRooms = incident.stationId ? [getStationRoom(incident.stationId)] : [];
  const routeRooms = listIncidentRouteIds(state, incident).map(getRouteRoom);
  emitEvent(eventName, payload, [INCIDENTS_ROOM, ...stationRooms, ...routeRooms]);
}
