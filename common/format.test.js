import { formatCount, formatDistance, formatReportAge, joinCaption } from './format.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

const NOW = Date.parse('2026-03-02T12:00:00Z');

describe('formatCount', () => {
  it.each([
    [0, '0 reports'],
    [1, '1 report'],
    [2, '2 reports'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'report')).toBe(expected);
  });
});

describe('formatReportAge', () => {
  it.each([
    [-HOUR_MS, 'just now'],
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 min ago'],
    [HOUR_MS - 1, '59 min ago'],
    [HOUR_MS, '1 h ago'],
    [DAY_MS - 1, '23 h ago'],
    [DAY_MS, '1 day ago'],
    [2 * DAY_MS, '2 days ago'],
  ])('formats an age of %d ms as %s', (ageMs, expected) => {
    expect(formatReportAge(NOW - ageMs, NOW)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, '50 m'],
    [224, '200 m'],
    [974, '950 m'],
    [975, '1.0 km'],
    [9949, '9.9 km'],
    [9950, '10 km'],
  ])('formats %d m as %s', (distanceMeters, expected) => {
    expect(formatDistance(distanceMeters)).toBe(expected);
  });
});

describe('joinCaption', () => {
  it('omits empty parts', () => {
    expect(joinCaption('200 m', null, '', false, '9 reports')).toBe('200 m · 9 reports');
  });
});
