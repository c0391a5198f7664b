const USER_SCOPE = 'user';
const DEVICE_SCOPE = 'device';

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
  return [USER_SCOPE, userId, ...keyParts];
}

export function getProfileKey(userId) {
  return getUserKey(userId, 'profile');
}

export function getDeviceKey(...keyParts) {
  return [DEVICE_SCOPE, ...keyParts];
}

export function isServerQuery({ queryKey: [scope] }) {
  return scope !== DEVICE_SCOPE;
}

/** Tells whether the query's reply is the same for every caller. Socket events update only those. */
export function isPublicQuery({ queryKey: [scope] }) {
  return scope !== DEVICE_SCOPE && scope !== USER_SCOPE;
}

export function isQueryOfOtherUser({ queryKey: [scope, ownerId] }, userId) {
  return scope === USER_SCOPE && ownerId !== userId;
}
