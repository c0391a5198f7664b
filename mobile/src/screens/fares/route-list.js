import { formatDistance } from '@trofare/common/format.js';
import { calculateDistanceMeters } from '@trofare/common/geo.js';

const MAX_BROWSE_ROW_COUNT = 60;

/** Today's fares come first, then older ones, then routes without a fare. Busier routes lead. */
function compareFareQuality(left, right) {
  const hasRecentFare = (route) => route.currentFare !== null && !route.isOlderData;
  return hasRecentFare(right) - hasRecentFare(left) || right.reportCount - left.reportCount;
}

function createRow(route, captionPrefix) {
  return { id: route.id, route, captionPrefix };
}

/** Lists the routes whose `terminalField` is `station`, then those that only pass it. */
function listStationRows(routes, station, terminalField) {
  const terminalRoutes = routes.filter((route) => route[terminalField] === station.id);
  const passingRoutes = routes.filter(({ viaStationIds }) => viaStationIds.includes(station.id));
  return [
    ...terminalRoutes.map((route) => createRow(route)),
    ...passingRoutes.map((route) => createRow(route, `Passes ${station.name}`)),
  ];
}

function listNearbyRows(routes, stationsById, position) {
  return routes
    .filter(({ originStationId }) => stationsById.has(originStationId))
    .map((route) => ({
      route,
      distanceMeters: calculateDistanceMeters(position, stationsById.get(route.originStationId)),
    }))
    .sort(
      (left, right) =>
        left.distanceMeters - right.distanceMeters || compareFareQuality(left.route, right.route),
    )
    .slice(0, MAX_BROWSE_ROW_COUNT)
    .map(({ route, distanceMeters }) => createRow(route, formatDistance(distanceMeters)));
}

function listMajorStationRows(routes, stationsById) {
  return routes
    .filter(({ originStationId }) => stationsById.get(originStationId)?.isMajor)
    .slice(0, MAX_BROWSE_ROW_COUNT)
    .map((route) => createRow(route));
}

/** Returns `{ title, rows }` for Fares while at most one of `origin` and `dest` is chosen. */
export function buildRouteList({ routes, stationsById, position, origin, dest }) {
  const sortedRoutes = [...routes].sort(compareFareQuality);
  if (origin) {
    return {
      title: `Cars from ${origin.name}`,
      rows: listStationRows(sortedRoutes, origin, 'originStationId'),
    };
  }
  if (dest) {
    return {
      title: `Cars to ${dest.name}`,
      rows: listStationRows(sortedRoutes, dest, 'destStationId'),
    };
  }
  if (position) {
    return { title: 'Routes near you', rows: listNearbyRows(routes, stationsById, position) };
  }
  return { title: 'From major stations', rows: listMajorStationRows(sortedRoutes, stationsById) };
}
