// Socket.IO room names.

export const INCIDENTS_ROOM = 'incidents';

export function getRouteRoom(routeId) {
  return `route:${routeId}`;
}

export function getStationRoom(stationId) {
  return `station:${stationId}`;
}
