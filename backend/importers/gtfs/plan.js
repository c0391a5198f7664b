import { indexById } from '@trofare/common/collections.js';
import { MAX_STATIONS_PER_PATH } from '@trofare/common/limits.js';
import { createRouteId, formatRouteLabel } from '@trofare/common/routes.js';
import { planStations } from './plan-stations.js';

function hasNamedTerminals({ stops }) {
  return stops[0].name !== '' && stops.at(-1).name !== '';
}

function isActiveBusStation(station) {
  return !station.deletedAt && station.kind !== 'rail';
}

/** Returns at most `maxCount` evenly spaced elements of `items`. */
function sampleItems(items, maxCount) {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    { length: count },
    (_item, index) => items[Math.floor((index * items.length) / count)],
  );
}

/** Maps a direction's stops to stations. A stop between the terminals never creates one. */
function resolvePath({ feedRouteId, stops }, findStation) {
  const stations = stops.map(findStation);
  const origin = stations[0];
  const dest = stations.at(-1);
  const viaStationIds = [...new Set(stations)]
    .filter((station) => station && station !== origin && station !== dest)
    .filter(isActiveBusStation)
    .map((station) => station.id);
  return { feedRouteId, origin, dest, viaStationIds };
}

function findSkipReason({ origin, dest }, existingRoute) {
  for (const station of [origin, dest]) {
    if (station.deletedAt) return `station ${station.name} is deleted`;
    if (station.kind === 'rail') return `station ${station.name} is rail-only`;
  }
  if (origin === dest) return `starts and ends at ${origin.name}`;
  if (existingRoute?.deletedAt) return `route ${existingRoute.label} is deleted`;
  return null;
}

function planRoutes(paths, existingRoutes) {
  const existingRoutesById = indexById(existingRoutes);
  const plannedIds = new Set();
  const plan = { newRoutes: [], matchedRoutes: [], skippedRoutes: [] };

  // Two stations have one route in each direction, so the path that passes the most stations wins.
  const sortedPaths = paths.toSorted(
    (left, right) => right.viaStationIds.length - left.viaStationIds.length,
  );
  for (const path of sortedPaths) {
    const { feedRouteId, origin, dest, viaStationIds } = path;
    const id = createRouteId(origin.id, dest.id);
    const label = formatRouteLabel(origin, dest);
    const existingRoute = existingRoutesById.get(id);
    const reason = plannedIds.has(id)
      ? `duplicate of ${label}`
      : findSkipReason(path, existingRoute);
    if (reason) {
      plan.skippedRoutes.push({ feedRouteId, reason });
      continue;
    }

    plannedIds.add(id);
    if (existingRoute) {
      plan.matchedRoutes.push(existingRoute);
    } else {
      plan.newRoutes.push({
        id,
        originStationId: origin.id,
        destStationId: dest.id,
        viaStationIds: sampleItems(viaStationIds, MAX_STATIONS_PER_PATH),
        label,
      });
    }
  }
  return plan;
}

/**
 * Returns what importing `feed` creates, matches and skips. `network` is
 * `{ stations, routes, importedTerminals }`, soft-deleted rows included.
 */
export function planImport(feed, network) {
  const directions = feed.directions.filter(hasNamedTerminals);
  const unnamedRoutes = feed.directions
    .filter((direction) => !hasNamedTerminals(direction))
    .map(({ feedRouteId }) => ({ feedRouteId, reason: 'a terminal has no name' }));

  const { findStation, ...stationPlan } = planStations(directions, network);
  const paths = directions.map((direction) => resolvePath(direction, findStation));
  const routePlan = planRoutes(paths, network.routes);
  return {
    ...stationPlan,
    ...routePlan,
    skippedRoutes: [...feed.skippedRoutes, ...unnamedRoutes, ...routePlan.skippedRoutes],
  };
}
