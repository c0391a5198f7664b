// A path is `{ route, stations }`, with the route's stations in travel order. A candidate is
// defined in itineraries-ranking.js.
import { indexById } from './collections.js';
import { calculateDistanceMeters } from './geo.js';
import { calculateLegFare, calculateTotalFare } from './itineraries-fares.js';
import { compareCandidates, MAX_ITINERARY_COUNT, selectCandidates } from './itineraries-ranking.js';
import { listRouteStations } from './routes.js';

/**
 * Returns a one-leg candidate for each ordered pair of stations on a path that `canBoard` and
 * `canAlight` accept. No leg returns to the trip's origin or continues past its destination.
 */
function listSingleLegs(paths, trip, canBoard, canAlight) {
  const candidates = [];
  for (const { route, stations } of paths) {
    for (let fromIndex = 0; fromIndex < stations.length - 1; fromIndex += 1) {
      const fromStationId = stations[fromIndex].id;
      if (!canBoard(fromStationId)) continue;

      let distanceMeters = 0;
      for (let toIndex = fromIndex + 1; toIndex < stations.length; toIndex += 1) {
        const toStationId = stations[toIndex].id;
        if (trip.isOrigin(toStationId)) break;

        // Integer metres make the distance along one road equal wherever the transfer is.
        distanceMeters += Math.round(
          calculateDistanceMeters(stations[toIndex - 1], stations[toIndex]),
        );
        if (canAlight(toStationId)) {
          const leg = { route, fromStationId, toStationId };
          candidates.push({ legs: [leg], distanceMeters, fare: calculateLegFare(leg, route) });
        }
        if (trip.isDestination(toStationId)) break;
      }
    }
  }
  return candidates;
}

/** Returns a Map from `getKey(leg)` to the best of the one-leg `candidates` with that key. */
function indexBestLegs(candidates, getKey) {
  const bestByKey = new Map();
  for (const candidate of candidates) {
    const key = getKey(candidate.legs[0]);
    const best = bestByKey.get(key);
    if (!best || compareCandidates(candidate, best) < 0) bestByKey.set(key, candidate);
  }
  return bestByKey;
}

function joinLegs(...candidates) {
  const legs = candidates.map((candidate) => candidate.legs[0]);
  return {
    legs,
    distanceMeters: candidates.reduce((sum, { distanceMeters }) => sum + distanceMeters, 0),
    fare: calculateTotalFare(legs.map((leg) => calculateLegFare(leg, leg.route))),
  };
}

function hasDistinctRoutes({ legs }) {
  return new Set(legs.map(({ route }) => route)).size === legs.length;
}

/** Returns the best first and last legs of `trip`, each in a Map keyed by the transfer station id. */
function findOuterLegs(paths, trip) {
  const isIntermediate = (stationId) => !trip.isOrigin(stationId) && !trip.isDestination(stationId);
  const outerPaths = paths.filter(({ stations }) => stations.some(({ id }) => !isIntermediate(id)));
  return {
    firstLegs: indexBestLegs(
      listSingleLegs(outerPaths, trip, trip.isOrigin, isIntermediate),
      (leg) => leg.toStationId,
    ),
    lastLegs: indexBestLegs(
      listSingleLegs(outerPaths, trip, isIntermediate, trip.isDestination),
      (leg) => leg.fromStationId,
    ),
  };
}

function listOneTransferCandidates({ firstLegs, lastLegs }) {
  return [...firstLegs.keys()]
    .filter((stationId) => lastLegs.has(stationId))
    .map((stationId) => joinLegs(firstLegs.get(stationId), lastLegs.get(stationId)));
}

function listTwoTransferCandidates(paths, trip, { firstLegs, lastLegs }) {
  const middleLegs = indexBestLegs(
    listSingleLegs(
      paths,
      trip,
      (stationId) => firstLegs.has(stationId),
      (stationId) => lastLegs.has(stationId),
    ),
    (leg) => `${leg.fromStationId} ${leg.toStationId}`,
  );
  return [...middleLegs.values()]
    .map((middleLeg) => {
      const { fromStationId, toStationId } = middleLeg.legs[0];
      return joinLegs(firstLegs.get(fromStationId), middleLeg, lastLegs.get(toStationId));
    })
    .filter(hasDistinctRoutes);
}

function searchCandidates(paths, trip) {
  const noTransferCandidates = listSingleLegs(paths, trip, trip.isOrigin, trip.isDestination);

  // A transfer to or from a route that covers the whole trip gains nothing.
  const throughRoutes = new Set(noTransferCandidates.map(({ legs }) => legs[0].route));
  const transferPaths = paths.filter(({ route }) => !throughRoutes.has(route));
  const outerLegs = findOuterLegs(transferPaths, trip);
  const candidates = [...noTransferCandidates, ...listOneTransferCandidates(outerLegs)];
  const selectedCandidates = selectCandidates(candidates);
  if (selectedCandidates.length === MAX_ITINERARY_COUNT) return selectedCandidates;

  return selectCandidates([
    ...candidates,
    ...listTwoTransferCandidates(transferPaths, trip, outerLegs),
  ]);
}

function toItinerary({ legs, distanceMeters, fare }) {
  return {
    legs: legs.map(({ route, ...leg }) => ({ routeId: route.id, ...leg })),
    transferCount: legs.length - 1,
    distanceMeters,
    fare,
  };
}

/**
 * Returns up to 3 of `{ legs, transferCount, distanceMeters, fare }` with at most 2 transfers,
 * ordered by transfer count, then known total fare, then distance. A leg is
 * `{ routeId, fromStationId, toStationId }`. Equal or unknown station ids give an empty array.
 */
export function findItineraries({ stations, routes, originStationId, destStationId }) {
  if (originStationId === destStationId) return [];

  const stationsById = indexById(stations);
  const paths = routes.map((route) => ({
    route,
    stations: listRouteStations(route, stationsById),
  }));
  const trip = {
    isOrigin: (stationId) => stationId === originStationId,
    isDestination: (stationId) => stationId === destStationId,
  };
  return searchCandidates(paths, trip).map(toItinerary);
}
