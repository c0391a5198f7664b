export const STATIONS_KEY = ['stations'];
export const ROUTES_KEY = ['routes'];
export const QUEUES_KEY = ['queues'];
export const INCIDENTS_KEY = ['incidents'];
export const TIMETABLE_KEY = ['timetable'];

export function getRouteKey(routeId) {
  return ['route', routeId];
}

export function getStationKey(stationId) {
  return ['station', stationId];
}

/**
 * Every reply that depends on the caller is cached under this prefix, so that no account reads
 * another's. `userId` is null for a guest.
 */
export function getUserKey(userId, ...keyParts) {
  return ['user', userId, ...keyParts];
}

export function getProfileKey(userId) {
  return getUserKey(userId, 'profile');
}
