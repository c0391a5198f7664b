import { getRouteRoom, getStationRoom } from './rooms.js';

it('prefixes a route room with "route:"', () => {
  expect(getRouteRoom('madina_circle')).toBe('route:madina_circle');
});

it('prefixes a station room with "station:"', () => {
  expect(getStationRoom('madina')).toBe('station:madina');
});
