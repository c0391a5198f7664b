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

/** Returns the route that runs opposite to `route`, or null. */
export function findReverseRoute(routes, route) {
  const reverseRoute = routes.find(
    ({ originStationId, destStationId }) =>
      originStationId === route.destStationId && destStationId === route.originStationId,
  );
  return reverseRoute ?? null;
}
