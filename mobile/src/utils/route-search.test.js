import { STARTER_ROUTES, STARTER_STATIONS } from '@trofare/common/network/index.js';
import { searchRoutes } from './route-search';

function searchRouteIds(query) {
  const network = { routes: STARTER_ROUTES, stations: STARTER_STATIONS };
  return searchRoutes(network, query).map(({ id }) => id);
}

it.each([
  ['madina circle', 'madina_circle'],
  [' MADINA to Circ ', 'madina_circle'],
  ['Circle → Madina', 'circle_madina'],
])('ranks the route in the direction of "%s" first', (query, expectedId) => {
  expect(searchRouteIds(query)[0]).toBe(expectedId);
});

it('ranks routes from a station before routes to it', () => {
  const routeIds = searchRouteIds('madina');

  expect(routeIds.indexOf('circle_madina')).toBeGreaterThan(routeIds.indexOf('madina_circle'));
});

it('accepts a misspelled origin', () => {
  expect(searchRouteIds('cirlce')).toContain('circle_madina');
});

it('returns every route for a blank query', () => {
  expect(searchRouteIds(' ')).toHaveLength(STARTER_ROUTES.length);
});

it.each(['zzzz', '???'])('returns no route for "%s"', (query) => {
  expect(searchRouteIds(query)).toEqual([]);
});
