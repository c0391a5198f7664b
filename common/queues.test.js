import { detectQueueSpike, findCurrentQueueReport, formatQueueWait } from './queues.js';
import { MINUTE_MS } from './time.js';

const NOW = Date.parse('2026-03-02T12:00:00Z');

function createReport(level, ageMs = 0) {
  return { level, observedAt: NOW - ageMs };
}

describe('formatQueueWait', () => {
  it.each([
    ['none', null, '0–5 min wait'],
    ['short', null, '5–15 min wait'],
    ['long', null, '15–30 min wait'],
    ['very_long', null, '30+ min wait'],
    ['long', 20, '20 min wait'],
    ['short', 0, '0 min wait'],
  ])('formats level %s with waitMin %p as %s', (level, waitMin, expected) => {
    expect(formatQueueWait({ level, waitMin })).toBe(expected);
  });
});

describe('findCurrentQueueReport', () => {
  it('returns the newest report', () => {
    const reports = [createReport('none'), createReport('long', MINUTE_MS)];

    expect(findCurrentQueueReport(reports, NOW)).toBe(reports[0]);
  });

  it('returns a report exactly 45 minutes old', () => {
    const report = createReport('long', 45 * MINUTE_MS);

    expect(findCurrentQueueReport([report], NOW)).toBe(report);
  });

  it('returns null for a report over 45 minutes old', () => {
    expect(findCurrentQueueReport([createReport('long', 45 * MINUTE_MS + 1)], NOW)).toBeNull();
  });

  it('returns null without reports', () => {
    expect(findCurrentQueueReport([], NOW)).toBeNull();
  });
});

describe('detectQueueSpike', () => {
  it.each([
    ['none', 'short', false],
    ['none', 'long', true],
    ['none', 'very_long', true],
    ['short', 'long', false],
    ['short', 'very_long', true],
    ['long', 'very_long', true],
    ['very_long', 'very_long', false],
    ['very_long', 'none', false],
  ])('from %s to %s is %p', (previousLevel, level, expected) => {
    expect(
      detectQueueSpike(createReport(level), [createReport(previousLevel, MINUTE_MS)], NOW),
    ).toBe(expected);
  });

  it.each([
    ['long', false],
    ['very_long', true],
  ])('for a first report of %s is %p', (level, expected) => {
    expect(detectQueueSpike(createReport(level), [], NOW)).toBe(expected);
  });

  it.each([
    [30 * MINUTE_MS, true],
    [30 * MINUTE_MS + 1, false],
  ])('for a 2-step rise over %d ms is %p', (ageMs, expected) => {
    const otherReports = [createReport('short', MINUTE_MS), createReport('none', ageMs)];

    expect(detectQueueSpike(createReport('long'), otherReports, NOW)).toBe(expected);
  });

  it.each([
    [45 * MINUTE_MS, false],
    [45 * MINUTE_MS + 1, true],
  ])('for very_long repeated after %d ms is %p', (ageMs, expected) => {
    expect(
      detectQueueSpike(createReport('very_long'), [createReport('very_long', ageMs)], NOW),
    ).toBe(expected);
  });

  it.each([
    [10 * MINUTE_MS, true],
    [10 * MINUTE_MS + 1, false],
  ])('for a report %d ms old on arrival is %p', (ageMs, expected) => {
    expect(detectQueueSpike(createReport('very_long', ageMs), [], NOW)).toBe(expected);
  });

  it('is false when the report repeats the current level after a rise', () => {
    const otherReports = [createReport('long', MINUTE_MS), createReport('none', 2 * MINUTE_MS)];

    expect(detectQueueSpike(createReport('long'), otherReports, NOW)).toBe(false);
  });

  it('is false when a newer report exists', () => {
    expect(
      detectQueueSpike(createReport('very_long', MINUTE_MS), [createReport('none')], NOW),
    ).toBe(false);
  });
});
