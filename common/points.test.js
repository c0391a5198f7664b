import { calculateAward, calculateLevel, calculateLevelProgress } from './points.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

const NOW = Date.parse('2026-03-02T12:00:00Z');

function calculateTestAward(overrides) {
  return calculateAward(
    { kind: 'fare', observedAt: NOW, lastAwardedAt: null, pointsAwardedToday: 0, ...overrides },
    NOW,
  );
}

describe('calculateLevel', () => {
  it.each([
    [0, 'passenger'],
    [99, 'passenger'],
    [100, 'regular'],
    [499, 'regular'],
    [500, 'navigator'],
    [1499, 'navigator'],
    [1500, 'road_master'],
    [4999, 'road_master'],
    [5000, 'legend'],
  ])('at %d points is %s', (points, expected) => {
    expect(calculateLevel(points)).toBe(expected);
  });
});

describe('calculateLevelProgress', () => {
  it.each([
    [95, { nextLevel: 'regular', remainingPoints: 5, fraction: 0.95 }],
    [100, { nextLevel: 'navigator', remainingPoints: 400, fraction: 0 }],
    [300, { nextLevel: 'navigator', remainingPoints: 200, fraction: 0.5 }],
    [5000, { nextLevel: null, remainingPoints: 0, fraction: 1 }],
  ])('at %d points is %j', (points, expected) => {
    expect(calculateLevelProgress(points)).toEqual(expected);
  });
});

describe('calculateAward', () => {
  it.each([
    ['fare', 10],
    ['queue', 5],
    ['incident', 8],
  ])('for kind %s is %d points', (kind, points) => {
    expect(calculateTestAward({ kind })).toEqual({ points, reason: null });
  });

  it('is 0 points for an outlier', () => {
    expect(calculateTestAward({ isOutlier: true })).toEqual({ points: 0, reason: 'outlier' });
  });

  it.each([
    [30 * MINUTE_MS - 1, 0, 'cooldown'],
    [30 * MINUTE_MS, 10, null],
  ])('at %d ms after the last award is %d points', (elapsedMs, points, reason) => {
    expect(calculateTestAward({ lastAwardedAt: NOW - elapsedMs })).toEqual({ points, reason });
  });

  it('measures the cooldown at the time of receipt', () => {
    const award = calculateTestAward({ observedAt: NOW - HOUR_MS, lastAwardedAt: NOW - HOUR_MS });

    expect(award.points).toBe(10);
  });

  it.each([
    [190, 10, null],
    [191, 9, 'daily_limit'],
    [195, 5, 'daily_limit'],
    [200, 0, 'daily_limit'],
  ])('after %d points today is %d points', (pointsAwardedToday, points, reason) => {
    expect(calculateTestAward({ pointsAwardedToday })).toEqual({ points, reason });
  });

  it.each([
    ['fare', DAY_MS, 10, null],
    ['fare', DAY_MS + 1, 0, 'stale'],
    ['queue', 45 * MINUTE_MS, 5, null],
    ['queue', 45 * MINUTE_MS + 1, 0, 'stale'],
    ['incident', 2 * HOUR_MS - 1, 8, null],
    ['incident', 2 * HOUR_MS, 0, 'stale'],
  ])('for kind %s at an age of %d ms is %d points', (kind, ageMs, points, reason) => {
    expect(calculateTestAward({ kind, observedAt: NOW - ageMs })).toEqual({ points, reason });
  });
});
