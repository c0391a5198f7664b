// A fare here is `{ kind, amountPesewas }`. `kind` is `exact`, `up_to`, `at_least` or `unknown`,
// and `amountPesewas` is null when it is `unknown`.
import { toPesewas } from './money.js';

const UNKNOWN_FARE = { kind: 'unknown', amountPesewas: null };

export function isWholeRoute(leg, route) {
  return leg.fromStationId === route.originStationId && leg.toStationId === route.destStationId;
}

/** Fares are reported for whole routes, so part of a route has only an upper bound. */
export function calculateLegFare(leg, route) {
  if (!route.currentFare) return UNKNOWN_FARE;

  return {
    kind: isWholeRoute(leg, route) ? 'exact' : 'up_to',
    amountPesewas: toPesewas(route.currentFare),
  };
}

function sumFares(kind, fares) {
  return { kind, amountPesewas: fares.reduce((sum, fare) => sum + fare.amountPesewas, 0) };
}

/** With an unknown leg there is no upper bound, and only the exact legs give a lower bound. */
export function calculateTotalFare(legFares) {
  const exactFares = legFares.filter(({ kind }) => kind === 'exact');
  if (exactFares.length === legFares.length) return sumFares('exact', legFares);
  if (legFares.every(({ kind }) => kind !== 'unknown')) return sumFares('up_to', legFares);
  return exactFares.length > 0 ? sumFares('at_least', exactFares) : UNKNOWN_FARE;
}

export function getUpperBoundPesewas({ kind, amountPesewas }) {
  return kind === 'exact' || kind === 'up_to' ? amountPesewas : Infinity;
}

function getLowerBoundPesewas({ kind, amountPesewas }) {
  return kind === 'exact' || kind === 'at_least' ? amountPesewas : 0;
}

/** Returns the one of 2 or more `itineraries` whose fare is certain to be the lowest, or null. */
export function findCheapestItinerary(itineraries) {
  if (itineraries.length < 2) return null;

  const cheapestItinerary = itineraries.find((itinerary) =>
    itineraries
      .filter((other) => other !== itinerary)
      .every((other) => getUpperBoundPesewas(itinerary.fare) < getLowerBoundPesewas(other.fare)),
  );
  return cheapestItinerary ?? null;
}
