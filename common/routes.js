export const STATION_KINDS = ['trotro', 'rail', 'both'];

/** The fare fields of a route that has no eligible report. */
export const EMPTY_ROUTE_FARE = {
  currentFare: null,
  fareUpdatedAt: null,
  reportCount: 0,
  isOlderData: false,
  predatesFareChange: false,
};

/** Station ids never contain an underscore, so the result is unique for each ordered pair. */
export function createRouteId(originStationId, destStationId) {
  return `${originStationId}_${destStationId}`;
}

export function formatRouteLabel(originStation, destStation) {
  return `${originStation.name} → ${destStation.name}`;
}

/** Returns the ids of every station on `route`, in travel order. */
export function listRouteStationIds(route) {
  return [route.originStationId, ...route.viaStationIds, route.destStationId];
}

/**
 * Returns the known stations on `route`, in travel order. The app refreshes routes and stations
 * separately, so a route can name a station that `stationsById` lacks.
 */
export function listRouteStations(route, stationsById) {
  return listRouteStationIds(route)
    .map((stationId) => stationsById.get(stationId))
    .filter(Boolean);
}

/** Returns the ids of the stations on an itinerary's `leg`, in travel order, with both ends. */
export function listLegStationIds(leg, route) {
  const stationIds = listRouteStationIds(route);
  return stationIds.slice(
    stationIds.indexOf(leg.fromStationId),
    stationIds.indexOf(leg.toStationId) + 1,
  );
}

/** Returns the route that runs opposite to `route`, or null. */
export function findReverseRoute(routes, route) {
  const reverseRoute = routes.find(
    ({ originStationId, destStationId }) =>
      originStationId === route.destStationId && destStationId === route.originStationId,
  );
  return reverseRoute ?? null;
}
