import { buildQueueIntervals } from './queue-history.js';
import { formatClockTime } from './time.js';

const NOW = Date.parse('2026-03-02T06:42:00Z');

function createReport(level, time) {
  return { level, observedAt: `2026-03-02T${time}Z` };
}

function listReportedIntervals(reports) {
  return buildQueueIntervals(reports, NOW)
    .filter(({ level }) => level !== null)
    .map(({ startsAt, level }) => `${formatClockTime(startsAt)} ${level}`);
}

describe('buildQueueIntervals', () => {
  it('returns the 12 quarter hours up to the current one', () => {
    const startTimes = buildQueueIntervals([], NOW).map(({ startsAt }) =>
      formatClockTime(startsAt),
    );

    expect(startTimes.join(' ')).toBe(
      '03:45 04:00 04:15 04:30 04:45 05:00 05:15 05:30 05:45 06:00 06:15 06:30',
    );
  });

  it.each([
    ['03:44:59', []],
    ['03:45:00', ['03:45 long']],
    ['06:29:59', ['06:15 long']],
    ['06:30:00', ['06:30 long']],
  ])('maps a report at %s to %j', (time, expectedIntervals) => {
    expect(listReportedIntervals([createReport('long', time)])).toEqual(expectedIntervals);
  });

  it('uses the newest report of an interval', () => {
    const reports = [createReport('none', '06:10:00'), createReport('very_long', '06:05:00')];

    expect(listReportedIntervals(reports)).toEqual(['06:00 none']);
  });
});
