import { findItineraries } from './itineraries.js';

// A to E lie on one road, 1.1 km apart. P, Q and R are beside C, and Z is far away.
const stations = Object.entries({
  A: [0, 0],
  B: [1, 0],
  C: [2, 0],
  D: [3, 0],
  E: [4, 0],
  P: [2, 1],
  Q: [2, 2],
  R: [2, 3],
  Z: [2, 30],
}).map(([id, [north, east]]) => ({ id, lat: 5.5 + north / 100, lng: east / 100 }));

/** `path` has one station id per character and is also the route's id. */
function createRoute(path, currentFare) {
  return {
    id: path,
    originStationId: path[0],
    viaStationIds: [...path.slice(1, -1)],
    destStationId: path.at(-1),
    currentFare,
  };
}

function searchTrip(faresByPath, originStationId = 'A', destStationId = 'E') {
  const routes = Object.entries(faresByPath).map(([path, fare]) => createRoute(path, fare));
  return findItineraries({ stations, routes, originStationId, destStationId });
}

function listRouteIds(itineraries) {
  return itineraries.map(({ legs }) => legs.map(({ routeId }) => routeId).join(' '));
}

describe('legs', () => {
  it('describes an itinerary with one transfer', () => {
    expect(searchTrip({ ABC: 4, CDE: 5.5 })).toEqual([
      {
        legs: [
          { routeId: 'ABC', fromStationId: 'A', toStationId: 'C' },
          { routeId: 'CDE', fromStationId: 'C', toStationId: 'E' },
        ],
        transferCount: 1,
        distanceMeters: 4448,
        fare: { kind: 'exact', amountPesewas: 950 },
      },
    ]);
  });

  it('uses the part of a route between two via stations', () => {
    const [itinerary] = searchTrip({ ABCDE: 9 }, 'B', 'D');

    expect(itinerary.legs).toEqual([{ routeId: 'ABCDE', fromStationId: 'B', toStationId: 'D' }]);
  });

  it('allows 2 transfers', () => {
    expect(listRouteIds(searchTrip({ AB: 1, BC: 1, CE: 1 }))).toEqual(['AB BC CE']);
  });

  it('skips a via station that is missing from stations', () => {
    expect(searchTrip({ AXE: 9 })[0].distanceMeters).toBe(4448);
  });

  it.each([
    ['the trip needs 3 transfers', { AB: 1, BC: 1, CD: 1, DE: 1 }, 'A', 'E'],
    ['the route runs in the opposite direction', { EA: 1 }, 'A', 'E'],
    ['the trip needs one route twice', { DEAB: 1, BD: 1 }, 'A', 'E'],
    ['the origin equals the destination', { AB: 1, BA: 1 }, 'A', 'A'],
    ['the origin is unknown', { XE: 1 }, 'X', 'E'],
    ['the destination is unknown', { AX: 1 }, 'A', 'X'],
    ['the transfer station is unknown', { AX: 1, XE: 1 }, 'A', 'E'],
    ['there are no routes', {}, 'A', 'E'],
  ])('returns no itinerary when %s', (_title, faresByPath, originStationId, destStationId) => {
    expect(searchTrip(faresByPath, originStationId, destStationId)).toEqual([]);
  });
});

describe('order', () => {
  it.each([
    ['fewer transfers before a lower fare', { AC: 1, CE: 1, AE: 20 }, ['AE', 'AC CE']],
    ['a lower fare before a shorter distance', { AC: 5, CE: 5, AP: 4, PE: 4 }, ['AP PE', 'AC CE']],
    ['a shorter distance first at equal fares', { AP: 5, PE: 5, AC: 5, CE: 5 }, ['AC CE', 'AP PE']],
    [
      'a shorter distance first without fares',
      { AP: null, PE: null, AC: null, CE: null },
      ['AC CE', 'AP PE'],
    ],
    [
      'a known total before a lower "at least" total',
      { AC: 1, CE: null, AP: 50, PE: 50 },
      ['AP PE', 'AC CE'],
    ],
    ['a passing route with a fare before one without', { AEP: null, AEQ: 9 }, ['AEQ', 'AEP']],
    [
      'the direct route before a shorter passing route at equal fares',
      { AEZ: 9, APE: 9 },
      ['APE', 'AEZ'],
    ],
    ['the direct route first without fares', { AEZ: null, APE: null }, ['APE', 'AEZ']],
    ['the direct route first when only its fare is unknown', { AEZ: 9, APE: null }, ['APE', 'AEZ']],
    ['a cheaper passing route before the direct route', { AE: 9, AEZ: 8 }, ['AEZ', 'AE']],
  ])('puts %s', (_title, faresByPath, expectedRouteIds) => {
    expect(listRouteIds(searchTrip(faresByPath))).toEqual(expectedRouteIds);
  });
});

describe('selection', () => {
  it('returns the best 3 of 4 itineraries', () => {
    const itineraries = searchTrip({ AR: 1, RE: 1, AQ: 1, QE: 1, AP: 1, PE: 1, AC: 1, CE: 1 });

    expect(listRouteIds(itineraries)).toEqual(['AC CE', 'AP PE', 'AQ QE']);
  });

  it('keeps an itinerary under twice the shortest distance', () => {
    expect(listRouteIds(searchTrip({ AE: 9, AR: 1, RE: 1 }))).toEqual(['AE', 'AR RE']);
  });

  it.each([
    ['a transfer over twice the shortest distance', { AE: 9, AZ: 1, ZE: 1 }, ['AE']],
    ['a direct route over twice the shortest distance', { AZE: 1, AC: 5, CE: 5 }, ['AC CE']],
    ['the same routes with another transfer station', { ABCD: 5, BCDE: 5 }, ['ABCD BCDE']],
    ['other routes with the same transfer station', { AC: 4, ACP: 5, CE: 4 }, ['AC CE']],
    ['a second passing route with the same destination', { PAEZ: 8, QAEZ: 9 }, ['PAEZ']],
    ['a transfer from a route that reaches the destination', { ACE: 9, CE: 1 }, ['ACE']],
    ['an extra transfer within a better itinerary', { AC: 4, CE: 4, CD: 1, DE: 1 }, ['AC CE']],
    ['an itinerary that passes a station twice', { ACP: 5, PCE: 5, AC: null, CE: null }, ['AC CE']],
  ])('drops %s', (_title, faresByPath, expectedRouteIds) => {
    expect(listRouteIds(searchTrip(faresByPath))).toEqual(expectedRouteIds);
  });
});
