import { calculateDistanceMeters, calculateSegmentDistanceMeters } from './geo.js';
import { listRouteStations } from './routes.js';
import { HOUR_MS, toEpochMs } from './time.js';

export const INCIDENT_TYPES = ['traffic', 'accident', 'road_work', 'police_checkpoint'];
export const INCIDENT_TTL_MS = 2 * HOUR_MS;

const CONFIRMATION_EXTENSION_MS = HOUR_MS;
const MAX_INCIDENT_TTL_MS = 6 * HOUR_MS;
const ROUTE_CORRIDOR_METERS = 1000;
const MAX_STRAIGHT_SEGMENT_METERS = 15_000;

/** Returns the incident's expiry in epoch milliseconds. */
export function calculateIncidentExpiry(observedAt, confirmCount) {
  const ttlMs = INCIDENT_TTL_MS + confirmCount * CONFIRMATION_EXTENSION_MS;
  return toEpochMs(observedAt) + Math.min(ttlMs, MAX_INCIDENT_TTL_MS);
}

export function isIncidentExpired(incident, now) {
  return now >= toEpochMs(incident.expiresAt);
}

function isNearSegment(position, startStation, endStation) {
  // The road between two distant stations is not a straight line, so only its ends are known.
  if (calculateDistanceMeters(startStation, endStation) > MAX_STRAIGHT_SEGMENT_METERS) {
    return [startStation, endStation].some(
      (station) => calculateDistanceMeters(position, station) <= ROUTE_CORRIDOR_METERS,
    );
  }
  return (
    calculateSegmentDistanceMeters(position, startStation, endStation) <= ROUTE_CORRIDOR_METERS
  );
}

/** Tells whether `incident` lies along `pathStations`, which are in travel order. */
export function isIncidentOnPath(incident, pathStations) {
  return pathStations
    .slice(1)
    .some((endStation, index) => isNearSegment(incident, pathStations[index], endStation));
}

export function isIncidentOnRoute(incident, route, stationsById) {
  if (incident.routeId === route.id) return true;

  return isIncidentOnPath(incident, listRouteStations(route, stationsById));
}
