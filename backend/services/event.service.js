// Publishes a committed change: invalidates the cached replies that hold it, then emits its event.
import { isIncidentExpired, isIncidentOnRoute } from '@trofare/common/incidents.js';
import { getRouteRoom, getStationRoom, INCIDENTS_ROOM } from '@trofare/common/rooms.js';
import { Op } from 'sequelize';
import { serializeDeparture } from '../serializers/network.serializer.js';
import {
  serializeFareReport,
  serializeIncident,
  serializeQueue,
  serializeQueueReport,
} from '../serializers/report.serializer.js';
import { serializeRouteWithRange } from '../serializers/route.serializer.js';
import { CACHE_KEYS, getRouteCacheKey, getStationCacheKey } from '../utils/cache.js';
import { refreshExpiredFare } from './fare-summary.service.js';
import { findCurrentFareChange, loadNetwork } from './network.service.js';
import { findStationQueue } from './queue.service.js';
import { getRow, listReferencedIds } from './row.service.js';

async function publishEvent({ cache, io }, { cacheKeys, rooms, eventName, payload }) {
  // Only the reply waits for the other instances. The event reaches each after the invalidation.
  const invalidationPromise = cache.invalidateKeys(cacheKeys);
  io.to(rooms).emit(eventName, payload);
  await invalidationPromise;
}

async function publishFareEvent(context, eventName, route, extraFields) {
  const fareChange = await findCurrentFareChange(context);
  await publishEvent(context, {
    cacheKeys: [CACHE_KEYS.routes, getRouteCacheKey(route.id)],
    rooms: [getRouteRoom(route.id)],
    eventName,
    payload: { route: serializeRouteWithRange(route, fareChange), ...extraFields },
  });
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
  const queue = serializeQueue(await findStationQueue(context, stationId));
  await publishEvent(context, {
    cacheKeys: [CACHE_KEYS.queues, getStationCacheKey(stationId)],
    rooms: [getStationRoom(stationId)],
    eventName,
    payload: { stationId, queue, ...extraFields },
  });
}

export async function publishNewQueueReport(context, { report, user, isSpike }) {
  const extraFields = { queueReport: serializeQueueReport(report, user) };
  await publishQueueEvent(context, 'queue:new', report.stationId, extraFields);
  if (isSpike) await publishQueueEvent(context, 'queue:spike', report.stationId, extraFields);
}

export function publishChangedQueue(context, stationId) {
  return publishQueueEvent(context, 'queue:changed', stationId);
}

/** Resolves to the `{ cacheKeys, rooms }` that show `incident`. */
async function findIncidentTargets(context, incident) {
  const { routes, stationsById } = await loadNetwork(context);
  const routeIds = routes
    .filter((route) => isIncidentOnRoute(incident, route, stationsById))
    .map(({ id }) => id);
  const stationRooms = incident.stationId ? [getStationRoom(incident.stationId)] : [];

  return {
    cacheKeys: [CACHE_KEYS.incidentRows, CACHE_KEYS.incidents, ...routeIds.map(getRouteCacheKey)],
    rooms: [INCIDENTS_ROOM, ...routeIds.map(getRouteRoom), ...stationRooms],
  };
}

async function publishIncidentEvent(context, eventName, incident, payload) {
  const targets = await findIncidentTargets(context, incident);
  await publishEvent(context, { ...targets, eventName, payload });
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

/** `kind` is `fare`, `queue` or `incident`. */
export async function publishChangedReport(context, kind, report) {
  if (kind === 'queue') return publishChangedQueue(context, report.stationId);
  if (kind === 'incident') return publishChangedIncident(context, report);

  const route = await getRow(context.models.Route, report.routeId, { paranoid: false });
  return publishChangedFare(context, await refreshExpiredFare(context, route));
}

/** Invalidates the report lists that show the nickname and level of `userId`. No event follows. */
export async function publishChangedAuthor({ models, cache, clock }, userId) {
  const routeIds = await listReferencedIds(models.FareReport, 'routeId', userId);
  const stationIds = await listReferencedIds(models.QueueReport, 'stationId', userId);
  const incidents = await models.Incident.findAll({
    where: { userId, expiresAt: { [Op.gt]: clock.now() } },
  });

  const cacheKeys = [...routeIds.map(getRouteCacheKey), ...stationIds.map(getStationCacheKey)];
  for (const incident of incidents) {
    cacheKeys.push(...(await findIncidentTargets({ models, cache }, incident)).cacheKeys);
  }
  await cache.invalidateKeys([...new Set(cacheKeys)]);
}

export function publishChangedDeparture(context, departure) {
  return publishEvent(context, {
    cacheKeys: [CACHE_KEYS.departures],
    rooms: [getStationRoom(departure.fromStationId)],
    eventName: 'departure:changed',
    payload: { departure: serializeDeparture(departure) },
  });
}

/** Publishes a change to stations, routes, the timetable or the national fare changes. */
export async function publishChangedNetwork({ cache, io }) {
  await cache.invalidateAll();
  io.emit('network:changed');
}
