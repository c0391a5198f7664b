import fc from 'fast-check';
import {
  calculateAgeMs,
  CLOCK_TIME_PATTERN,
  formatClockTime,
  formatIsoDate,
  getDayOfWeek,
  getDayStart,
  getWeekStart,
  MINUTE_MS,
  resolveClockTime,
} from './time.js';

it('runs in a time zone other than Accra', () => {
  expect(new Date('2026-03-02T00:00:00Z').getTimezoneOffset()).not.toBe(0);
});

describe('calculateAgeMs', () => {
  it.each([1000, new Date(1000), '1970-01-01T00:00:01Z'])(
    'accepts the timestamp %p',
    (timestamp) => {
      expect(calculateAgeMs(timestamp, 2500)).toBe(1500);
    },
  );
});

describe.each(['2026-03-01T00:00:00.000Z', '2026-03-01T23:59:59.999Z'])(
  'on Sunday at %s',
  (timestamp) => {
    it('starts the day at midnight in Accra', () => {
      expect(getDayStart(timestamp)).toBe(Date.parse('2026-03-01T00:00:00Z'));
    });

    it('numbers the day of the week 0', () => {
      expect(getDayOfWeek(timestamp)).toBe(0);
    });

    it('formats the Accra date', () => {
      expect(formatIsoDate(timestamp)).toBe('2026-03-01');
    });

    it('resolves a clock time on the same Accra day', () => {
      expect(resolveClockTime('06:30', timestamp)).toBe(Date.parse('2026-03-01T06:30:00Z'));
    });
  },
);

describe('getWeekStart', () => {
  it.each([
    ['2026-03-01T23:59:59.999Z', '2026-02-23T00:00:00Z'],
    ['2026-03-02T00:00:00.000Z', '2026-03-02T00:00:00Z'],
    ['2027-01-01T12:00:00.000Z', '2026-12-28T00:00:00Z'],
  ])('maps %s to Monday %s', (timestamp, expected) => {
    expect(getWeekStart(timestamp)).toBe(Date.parse(expected));
  });
});

describe('formatClockTime', () => {
  it('formats the Accra time on a 24-hour clock', () => {
    expect(formatClockTime('2026-03-02T16:05:59Z')).toBe('16:05');
  });

  it('is the inverse of resolveClockTime', () => {
    fc.assert(
      fc.property(fc.nat(60_000_000), (epochMinutes) => {
        const timestamp = epochMinutes * MINUTE_MS;

        expect(resolveClockTime(formatClockTime(timestamp), timestamp)).toBe(timestamp);
      }),
    );
  });
});

describe('CLOCK_TIME_PATTERN', () => {
  it.each(['00:00', '19:30', '23:59'])('matches %s', (text) => {
    expect(text).toMatch(CLOCK_TIME_PATTERN);
  });

  it.each(['24:00', '12:60', '6:30', '06:30:00'])('does not match %s', (text) => {
    expect(text).not.toMatch(CLOCK_TIME_PATTERN);
  });
});
