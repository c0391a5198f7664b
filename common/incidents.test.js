import { indexById } from './collections.js';
import {
  calculateIncidentExpiry,
  isIncidentExpired,
  isIncidentOnPath,
  isIncidentOnRoute,
} from './incidents.js';
import { HOUR_MS } from './time.js';

const NOW = Date.parse('2026-03-02T12:00:00Z');
const METERS_PER_DEGREE = 111_195;

function createPosition(northMeters, eastMeters = 0) {
  return { lat: northMeters / METERS_PER_DEGREE, lng: eastMeters / METERS_PER_DEGREE };
}

describe('calculateIncidentExpiry', () => {
  it.each([
    [0, 2],
    [1, 3],
    [3, 5],
    [4, 6],
    [5, 6],
  ])('with %d confirmations is %d hours after the report', (confirmCount, expectedHours) => {
    expect(calculateIncidentExpiry(NOW, confirmCount)).toBe(NOW + expectedHours * HOUR_MS);
  });
});

describe('isIncidentExpired', () => {
  it.each([
    [1, false],
    [0, true],
  ])('with %d ms remaining is %p', (remainingMs, expected) => {
    expect(isIncidentExpired({ expiresAt: NOW + remainingMs }, NOW)).toBe(expected);
  });
});

describe('isIncidentOnPath', () => {
  it.each([
    [999, true],
    [1001, false],
  ])('at %d m beside a segment is %p', (eastMeters, expected) => {
    const path = [createPosition(0), createPosition(10_000)];

    expect(isIncidentOnPath(createPosition(5000, eastMeters), path)).toBe(expected);
  });

  it.each([
    [14_999, true],
    [15_001, false],
  ])('in the middle of a %d m segment is %p', (lengthMeters, expected) => {
    const path = [createPosition(0), createPosition(lengthMeters)];

    expect(isIncidentOnPath(createPosition(7500), path)).toBe(expected);
  });

  it.each([
    [999, true],
    [1001, false],
    [18_999, false],
    [19_001, true],
  ])('at %d m along a 20 km segment is %p', (northMeters, expected) => {
    const path = [createPosition(0), createPosition(20_000)];

    expect(isIncidentOnPath(createPosition(northMeters), path)).toBe(expected);
  });
});

describe('isIncidentOnRoute', () => {
  const route = { id: 'a_c', originStationId: 'a', viaStationIds: ['b'], destStationId: 'c' };
  const stationsById = indexById([
    { id: 'a', ...createPosition(0) },
    { id: 'b', ...createPosition(5000, 5000) },
    { id: 'c', ...createPosition(10_000) },
  ]);

  it.each([
    [true, 'tagged with the route', { routeId: 'a_c', ...createPosition(90_000) }],
    [false, 'tagged with another route', { routeId: 'c_a', ...createPosition(90_000) }],
    [true, 'at a via station', createPosition(5000, 5000)],
    [false, 'between the ends but off the path', createPosition(5000)],
  ])('is %p for an incident %s', (expected, _title, incident) => {
    expect(isIncidentOnRoute(incident, route, stationsById)).toBe(expected);
  });
});
