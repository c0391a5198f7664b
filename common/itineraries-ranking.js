// A candidate is `{ legs, distanceMeters, fare }`. Each of its legs is
// `{ route, fromStationId, toStationId }`.
import { getUpperBoundPesewas, isWholeRoute } from './itineraries-fares.js';
import { listLegStationIds } from './routes.js';

export const MAX_ITINERARY_COUNT = 3;

const MAX_DETOUR_FACTOR = 2;

function isDirectRoute({ legs }) {
  return legs.length === 1 && isWholeRoute(legs[0], legs[0].route);
}

/** A total with no upper bound ranks last, but only a known lower fare outranks a direct route. */
function getFareRank(candidate) {
  if (candidate.fare.kind === 'unknown' && isDirectRoute(candidate)) return 0;
  return Math.min(getUpperBoundPesewas(candidate.fare), Number.MAX_SAFE_INTEGER);
}

function countWholeRoutes({ legs }) {
  return legs.filter((leg) => isWholeRoute(leg, leg.route)).length;
}

export function compareCandidates(left, right) {
  return (
    left.legs.length - right.legs.length ||
    getFareRank(left) - getFareRank(right) ||
    isDirectRoute(right) - isDirectRoute(left) ||
    left.distanceMeters - right.distanceMeters ||
    countWholeRoutes(right) - countWholeRoutes(left)
  );
}

function includesAllRoutes(candidate, other) {
  return other.legs.every(({ route }) => candidate.legs.some((leg) => leg.route === route));
}

function includesAllTransfers(candidate, other) {
  return (
    other.legs.length > 1 &&
    other.legs.every(({ fromStationId }) =>
      candidate.legs.some((leg) => leg.fromStationId === fromStationId),
    )
  );
}

/** Users identify a passing vehicle by its destination, whichever station it came from. */
function hasSameRouteDestinations(candidate, other) {
  return (
    isDirectRoute(candidate) === isDirectRoute(other) &&
    candidate.legs.length === other.legs.length &&
    candidate.legs.every(
      ({ route }, index) => route.destStationId === other.legs[index].route.destStationId,
    )
  );
}

function passesStationTwice({ legs }) {
  const stationIds = legs.flatMap((leg) => listLegStationIds(leg, leg.route).slice(1));
  return new Set(stationIds).size < stationIds.length;
}

function isRedundant(candidate, betterCandidate) {
  return (
    includesAllRoutes(candidate, betterCandidate) ||
    includesAllTransfers(candidate, betterCandidate) ||
    hasSameRouteDestinations(candidate, betterCandidate)
  );
}

/** Returns the best MAX_ITINERARY_COUNT of `candidates` that are neither detours nor redundant. */
export function selectCandidates(candidates) {
  const shortestMeters = candidates.reduce(
    (minimum, { distanceMeters }) => Math.min(minimum, distanceMeters),
    Infinity,
  );
  const rankedCandidates = candidates
    .filter(({ distanceMeters }) => distanceMeters <= shortestMeters * MAX_DETOUR_FACTOR)
    .sort(compareCandidates);

  const selectedCandidates = [];
  for (const candidate of rankedCandidates) {
    if (selectedCandidates.some((selected) => isRedundant(candidate, selected))) continue;
    if (passesStationTwice(candidate)) continue;

    selectedCandidates.push(candidate);
    if (selectedCandidates.length === MAX_ITINERARY_COUNT) break;
  }
  // A candidate that passes a station twice is returned only when there is no other.
  return selectedCandidates.length > 0 ? selectedCandidates : rankedCandidates.slice(0, 1);
}
