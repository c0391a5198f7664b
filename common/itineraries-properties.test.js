import fc from 'fast-check';
import { findItineraries } from './itineraries.js';
import { STARTER_ROUTES, STARTER_STATIONS } from './network/index.js';
import { listRouteStationIds } from './routes.js';

function createTripArbitrary(stations, routesArbitrary) {
  const stationIdArbitrary = fc.constantFrom(...stations.map(({ id }) => id));
  return fc.record({
    stations: fc.constant(stations),
    routes: routesArbitrary,
    originStationId: stationIdArbitrary,
    destStationId: stationIdArbitrary,
  });
}

const randomNetworkStations = STARTER_STATIONS.slice(0, 10);
const randomRouteArbitrary = fc
  .tuple(
    fc.shuffledSubarray(
      randomNetworkStations.map(({ id }) => id),
      { minLength: 2, maxLength: 5 },
    ),
    fc.constantFrom(null, 3, 4.5, 12),
  )
  .map(([stationIds, currentFare]) => ({
    id: stationIds.join('_'),
    originStationId: stationIds[0],
    viaStationIds: stationIds.slice(1, -1),
    destStationId: stationIds.at(-1),
    currentFare,
  }));
const randomRoutesArbitrary = fc.uniqueArray(randomRouteArbitrary, {
  selector: ({ id }) => id,
  minLength: 6,
  maxLength: 20,
});

function servesPair(route, fromStationId, toStationId) {
  const stationIds = listRouteStationIds(route);
  return (
    stationIds.includes(fromStationId) &&
    stationIds.indexOf(fromStationId) < stationIds.indexOf(toStationId)
  );
}

describe.each([
  ['random networks', createTripArbitrary(randomNetworkStations, randomRoutesArbitrary)],
  ['the starter network', createTripArbitrary(STARTER_STATIONS, fc.constant(STARTER_ROUTES))],
])('findItineraries on %s', (_title, tripArbitrary) => {
  function assertEachItinerary(assertItinerary) {
    fc.assert(
      fc.property(tripArbitrary, (trip) => {
        findItineraries(trip).forEach((itinerary) => assertItinerary(itinerary, trip));
      }),
    );
  }

  it('chains the legs from the origin to the destination', () => {
    assertEachItinerary(({ legs }, trip) => {
      expect([trip.originStationId, ...legs.map((leg) => leg.toStationId)]).toEqual([
        ...legs.map((leg) => leg.fromStationId),
        trip.destStationId,
      ]);
    });
  });

  it('follows the direction of each route', () => {
    assertEachItinerary(({ legs }, { routes }) => {
      for (const { routeId, fromStationId, toStationId } of legs) {
        const route = routes.find(({ id }) => id === routeId);
        expect(servesPair(route, fromStationId, toStationId)).toBe(true);
      }
    });
  });

  it('never rides a route twice', () => {
    assertEachItinerary(({ legs }) => {
      expect(new Set(legs.map((leg) => leg.routeId)).size).toBe(legs.length);
    });
  });

  it('never boards at a station twice', () => {
    assertEachItinerary(({ legs }) => {
      expect(new Set(legs.map((leg) => leg.fromStationId)).size).toBe(legs.length);
    });
  });

  it('has at most 2 transfers', () => {
    assertEachItinerary(({ transferCount }) => {
      expect(transferCount).toBeLessThanOrEqual(2);
    });
  });

  it('sorts by transfer count', () => {
    fc.assert(
      fc.property(tripArbitrary, (trip) => {
        const transferCounts = findItineraries(trip).map(({ transferCount }) => transferCount);

        expect(transferCounts).toEqual([...transferCounts].sort());
      }),
    );
  });

  it('returns nothing over twice the shortest distance', () => {
    fc.assert(
      fc.property(tripArbitrary, (trip) => {
        const distances = findItineraries(trip).map(({ distanceMeters }) => distanceMeters);

        expect(Math.max(...distances)).toBeLessThanOrEqual(2 * Math.min(...distances));
      }),
    );
  });

  it('finds every trip that is possible with one transfer', () => {
    fc.assert(
      fc.property(tripArbitrary, (trip) => {
        const { stations, routes, originStationId, destStationId } = trip;
        const outerRoutes = routes.filter((route) =>
          listRouteStationIds(route).some((id) => id === originStationId || id === destStationId),
        );
        const hasLeg = (fromId, toId) =>
          outerRoutes.some((route) => servesPair(route, fromId, toId));
        fc.pre(originStationId !== destStationId);
        fc.pre(stations.some(({ id }) => hasLeg(originStationId, id) && hasLeg(id, destStationId)));

        expect(findItineraries(trip)).not.toEqual([]);
      }),
    );
  });
});
