import {
  canFlagDelay,
  formatCountdown,
  hasDeparted,
  isOccurrenceDelayed,
  listUpcomingOccurrences,
} from './departures.js';

// 2026-03-02 is a Monday.
const WEEKDAYS = [1, 2, 3, 4, 5];

function parseMondayTime(time) {
  return Date.parse(`2026-03-02T${time}Z`);
}

function createDeparture(departTime, days = WEEKDAYS) {
  return { departTime, days, delayedFlagAt: null };
}

function listDepartureTimes(departures, dateTime) {
  return listUpcomingOccurrences(departures, Date.parse(`${dateTime}Z`)).map(({ departsAt }) =>
    new Date(departsAt).toISOString().slice(0, 16),
  );
}

describe('listUpcomingOccurrences', () => {
  const departures = [createDeparture('17:00'), createDeparture('10:00')];

  it.each([
    [
      "lists today's departures soonest first",
      '2026-03-02T00:00',
      ['2026-03-02T10:00', '2026-03-02T17:00'],
    ],
    [
      'keeps a row for under 5 minutes after departure',
      '2026-03-02T10:04:59.999',
      ['2026-03-02T10:00', '2026-03-02T17:00'],
    ],
    ['drops a row 5 minutes after departure', '2026-03-02T10:05', ['2026-03-02T17:00']],
    [
      "adds tomorrow's first departure when the last one leaves",
      '2026-03-02T17:00',
      ['2026-03-02T17:00', '2026-03-03T10:00'],
    ],
    [
      "lists only tomorrow's first departure after service ends",
      '2026-03-02T23:59',
      ['2026-03-03T10:00'],
    ],
    ['skips days without service', '2026-03-07T09:00', ['2026-03-09T10:00']],
  ])('%s', (_title, dateTime, expected) => {
    expect(listDepartureTimes(departures, dateTime)).toEqual(expected);
  });

  it('finds a weekly departure 7 days ahead', () => {
    expect(listDepartureTimes([createDeparture('10:00', [0])], '2026-03-01T11:00')).toEqual([
      '2026-03-08T10:00',
    ]);
  });

  it('keeps a departed row across midnight', () => {
    expect(listDepartureTimes([createDeparture('23:58')], '2026-03-03T00:01')).toEqual([
      '2026-03-02T23:58',
      '2026-03-03T23:58',
    ]);
  });

  it('returns nothing for a line without departures', () => {
    expect(listDepartureTimes([], '2026-03-02T09:00')).toEqual([]);
  });
});

describe('hasDeparted', () => {
  it.each([
    ['09:59:59.999', false],
    ['10:00:00', true],
  ])('at %s is %p for a 10:00 departure', (time, expected) => {
    expect(hasDeparted({ departsAt: parseMondayTime('10:00') }, parseMondayTime(time))).toBe(
      expected,
    );
  });
});

describe('canFlagDelay', () => {
  it.each([
    ['08:59:59.999', false],
    ['09:00:00', true],
    ['10:04:59.999', true],
    ['10:05:00', false],
  ])('at %s is %p for a 10:00 departure', (time, expected) => {
    expect(canFlagDelay(createDeparture('10:00'), parseMondayTime(time))).toBe(expected);
  });

  it('is false on a day without service', () => {
    expect(canFlagDelay(createDeparture('10:00', [0]), parseMondayTime('09:30'))).toBe(false);
  });

  it('is true before midnight for a departure just after it', () => {
    expect(canFlagDelay(createDeparture('00:15', [2]), parseMondayTime('23:30'))).toBe(true);
  });
});

describe('isOccurrenceDelayed', () => {
  it.each([
    [true, 'a flag in its window', '2026-03-02T09:30:00Z'],
    [false, 'a flag from the previous date', '2026-03-01T09:30:00Z'],
    [false, 'no flag', null],
  ])('is %p with %s', (expected, _title, delayedFlagAt) => {
    const occurrence = { departure: { delayedFlagAt }, departsAt: parseMondayTime('10:00') };

    expect(isOccurrenceDelayed(occurrence)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [-1000, '00:00', 'min : sec'],
    [0, '00:00', 'min : sec'],
    [1, '00:01', 'min : sec'],
    [90_000, '01:30', 'min : sec'],
    [3_599_000, '59:59', 'min : sec'],
    [3_599_001, '1:00', 'hr : min'],
    [3_600_000, '1:00', 'hr : min'],
    [90_300_000, '25:05', 'hr : min'],
  ])('formats %d ms as %s', (remainingMs, text, unit) => {
    expect(formatCountdown(remainingMs)).toEqual({ text, unit });
  });
});
