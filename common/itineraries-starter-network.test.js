import { indexById } from './collections.js';
import { calculateDistanceMeters } from './geo.js';
import { isWholeRoute } from './itineraries-fares.js';
import { findItineraries } from './itineraries.js';
import { toCedis } from './money.js';
import { STARTER_ROUTES, STARTER_STATIONS } from './network/index.js';
import routeRecords from './network/routes.json' with { type: 'json' };
import { EMPTY_ROUTE_FARE, listRouteStationIds } from './routes.js';
import { searchStations } from './station-search.js';

const stationsById = indexById(STARTER_STATIONS);
const routesById = indexById(STARTER_ROUTES);

function addDistanceFare(route) {
  const distanceMeters = calculateDistanceMeters(
    stationsById.get(route.originStationId),
    stationsById.get(route.destStationId),
  );
  return { ...route, currentFare: 3 + Math.round(distanceMeters / 1000) / 2 };
}

describe.each([
  ['without fares', STARTER_ROUTES.map((route) => ({ ...route, ...EMPTY_ROUTE_FARE }))],
  ['with fares', STARTER_ROUTES.map(addDistanceFare)],
])('starter network %s', (_title, routes) => {
  function searchTrip(originStationId, destStationId) {
    return findItineraries({ stations: STARTER_STATIONS, routes, originStationId, destStationId });
  }

  it('connects at least 99% of the station pairs on osm routes', () => {
    const osmRoutes = routeRecords.filter(({ source }) => source === 'osm');
    const stationIds = [...new Set(osmRoutes.flatMap(listRouteStationIds))];
    const pairs = stationIds.flatMap((originId) =>
      stationIds.filter((destId) => destId !== originId).map((destId) => [originId, destId]),
    );

    const connectedPairs = pairs.filter((pair) => searchTrip(...pair).length > 0);

    expect(connectedPairs.length / pairs.length).toBeGreaterThanOrEqual(0.99);
  });

  it('puts the direct route first from Madina to Circle', () => {
    expect(searchTrip('madina', 'circle')[0].legs).toEqual([
      { routeId: 'madina_circle', fromStationId: 'madina', toStationId: 'circle' },
    ]);
  });

  it('ranks only a lower fare above any direct route', () => {
    const misrankedRoutes = routes.filter((route) => {
      const [{ legs, fare }] = searchTrip(route.originStationId, route.destStationId);
      const isCheaper = fare.kind === 'up_to' && toCedis(fare.amountPesewas) < route.currentFare;
      return legs[0].routeId !== route.id && !isCheaper;
    });

    expect(misrankedRoutes).toEqual([]);
  });

  it('uses one leg on a passing route from Legon to 37', () => {
    const [{ legs }] = searchTrip('legon', '37');

    expect(legs.map((leg) => isWholeRoute(leg, routesById.get(leg.routeId)))).toEqual([false]);
  });

  it('needs one transfer from Kasoa to Osu', () => {
    expect(searchTrip('kasoa', 'osu')[0].transferCount).toBe(1);
  });

  it('offers 3 different transfer stations from Kasoa to Osu', () => {
    const transferStationIds = searchTrip('kasoa', 'osu').map(({ legs }) => legs[0].toStationId);

    expect(transferStationIds.sort()).toEqual(['circle', 'kaneshie', 'lapaz']);
  });

  it('returns no itinerary from Circle to its alias', () => {
    const [destStation] = searchStations(STARTER_STATIONS, 'Kwame Nkrumah Circle');

    expect(searchTrip('circle', destStation.id)).toEqual([]);
  });
});
