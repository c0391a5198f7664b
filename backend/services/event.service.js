// Publishes a committed change: invalidates the cached replies that hold it, then emits its event.
import { isIncidentExpired, isIncidentOnRoute } from '@trofare/common/incidents.js';
import { getRouteRoom, getStationRoom, INCIDENTS_ROOM } from '@trofare/common/rooms.js';
import { serializeDeparture } from '../serializers/network.serializer.js';
import {
  serializeFareReport,
  serializeIncident,
  serializeQueue,
  serializeQueueReport,
} from '../serializers/report.serializer.js';
import { serializeRouteWithRange } from '../serializers/route.serializer.js';
import { CACHE_KEYS, getRouteCacheKey, getStationCacheKey } from '../utils/cache.js';
import { findCurrentFareChange, loadNetwork } from './network.service.js';
import { findStationQueue } from './queue.service.js';

async function publishFareEvent(context, eventName, route, extraFields) {
  context.cache.invalidateKeys([CACHE_KEYS.routes, getRouteCacheKey(route.id)]);
  const fareChange = await findCurrentFareChange(context);
  context.io
    .to(getRouteRoom(route.id))
    .emit(eventName, { route: serializeRouteWithRange(route, fareChange), ...extraFields });
}

export function publishNewFareReport(context, { route, report, user }) {
  return publishFareEvent(context, 'fare:new', route, {
    fareReport: serializeFareReport(report, user),
  });
}

export function publishChangedFare(context, route) {
  return publishFareEvent(context, 'fare:changed', route);
}

async function publishQueueEvent(context, eventName, stationId, extraFields) {
  context.cache.invalidateKeys([CACHE_KEYS.queues, getStationCacheKey(stationId)]);
  const queue = serializeQueue(await findStationQueue(context, stationId));
  context.io.to(getStationRoom(stationId)).emit(eventName, { stationId, queue, ...extraFields });
}

export async function publishNewQueueReport(context, { report, user, isSpike }) {
  const extraFields = { queueReport: serializeQueueReport(report, user) };
  await publishQueueEvent(context, 'queue:new', report.stationId, extraFields);
  if (isSpike) await publishQueueEvent(context, 'queue:spike', report.stationId, extraFields);
}

export function publishChangedQueue(context, stationId) {
  return publishQueueEvent(context, 'queue:changed', stationId);
}

async function publishIncidentEvent(context, eventName, incident, payload) {
  context.cache.invalidateKeys([CACHE_KEYS.incidentRows, CACHE_KEYS.incidents]);
  const { routes, stationsById } = await loadNetwork(context);
  const routeIds = routes
    .filter((route) => isIncidentOnRoute(incident, route, stationsById))
    .map(({ id }) => id);
  context.cache.invalidateKeys(routeIds.map(getRouteCacheKey));

  const rooms = [INCIDENTS_ROOM, ...routeIds.map(getRouteRoom)];
  if (incident.stationId) rooms.push(getStationRoom(incident.stationId));
  context.io.to(rooms).emit(eventName, payload);
}

export async function publishNewIncident(context, { report, user }) {
  const now = context.clock.now();
  if (isIncidentExpired(report, now)) return;

  await publishIncidentEvent(context, 'incident:new', report, {
    incident: serializeIncident(report, user, now),
  });
}

/** The event has no content, because the incident may now be hidden or deleted. */
export function publishChangedIncident(context, incident) {
  return publishIncidentEvent(context, 'incident:changed', incident, { incidentId: incident.id });
}

export function publishChangedDeparture({ cache, io }, departure) {
  cache.invalidateKeys([CACHE_KEYS.departures]);
  io.to(getStationRoom(departure.fromStationId)).emit('departure:changed', {
    departure: serializeDeparture(departure),
  });
}

/** Publishes a change to stations, routes, the timetable or the national fare changes. */
export function publishChangedNetwork({ cache, io }) {
  cache.invalidateAll();
  io.emit('network:changed');
}
