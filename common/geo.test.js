import fc from 'fast-check';
import {
  calculateDistanceMeters,
  calculateSegmentDistanceMeters,
  findNearestStations,
  isInGhana,
  roundPosition,
} from './geo.js';

function calculateHaversineMeters(from, to) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * 6_371_000 * Math.asin(Math.sqrt(haversine));
}

describe('calculateDistanceMeters', () => {
  it('is within 0.1% of the great-circle distance in Ghana', () => {
    const positionArbitrary = fc.record({
      lat: fc.integer({ min: 4500, max: 11_200 }).map((millidegrees) => millidegrees / 1000),
      lng: fc.integer({ min: -3300, max: 1200 }).map((millidegrees) => millidegrees / 1000),
    });

    fc.assert(
      fc.property(positionArbitrary, positionArbitrary, (from, to) => {
        const expectedMeters = calculateHaversineMeters(from, to);
        const errorMeters = Math.abs(calculateDistanceMeters(from, to) - expectedMeters);

        expect(errorMeters).toBeLessThanOrEqual(expectedMeters / 1000);
      }),
    );
  });
});

describe('calculateSegmentDistanceMeters', () => {
  const start = { lat: 5.5, lng: 0 };
  const end = { lat: 5.6, lng: 0 };

  it.each([
    ['on the segment', { lat: 5.55, lng: 0 }, 0],
    ['beside the segment', { lat: 5.55, lng: 0.01 }, 1107],
    ['before the start', { lat: 5.49, lng: 0 }, 1112],
    ['past the end', { lat: 5.62, lng: 0 }, 2224],
  ])('measures a position %s', (_title, position, expectedMeters) => {
    expect(calculateSegmentDistanceMeters(position, start, end)).toBeCloseTo(expectedMeters, 0);
  });

  it('treats a zero-length segment as a point', () => {
    expect(calculateSegmentDistanceMeters(end, start, start)).toBeCloseTo(11_119, 0);
  });
});

describe('findNearestStations', () => {
  const stations = [
    { id: 'far', lat: 5.9, lng: 0 },
    { id: 'near', lat: 5.51, lng: 0 },
    { id: 'middle', lat: 5.4, lng: 0 },
  ];

  it.each([
    [undefined, ['near', 'middle', 'far']],
    [2, ['near', 'middle']],
  ])('with count %p returns %j', (count, expectedIds) => {
    const matches = findNearestStations(stations, { lat: 5.5, lng: 0 }, count);

    expect(matches.map(({ station }) => station.id)).toEqual(expectedIds);
  });
});

describe('isInGhana', () => {
  it.each([
    ['Aflao', true, 6.12, 1.19],
    ['Bawku', true, 11.06, -0.24],
    ['Cape Three Points', true, 4.74, -2.09],
    ['Half Assini', true, 5.05, -2.88],
    ['Lagos', false, 6.45, 3.39],
    ['Ouagadougou', false, 12.37, -1.52],
    ['Abidjan', false, 5.36, -4.01],
    ['the zero position', false, 0, 0],
  ])('for %s is %p', (_name, expected, lat, lng) => {
    expect(isInGhana({ lat, lng })).toBe(expected);
  });
});

describe('roundPosition', () => {
  it('keeps only coordinates of 3 decimal places', () => {
    expect(roundPosition({ lat: 5.56974, lng: -0.21649, accuracy: 4 })).toEqual({
      lat: 5.57,
      lng: -0.216,
    });
  });
});
