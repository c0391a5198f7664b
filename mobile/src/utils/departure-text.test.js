import { formatDepartureTime } from './departure-text';

const FRIDAY_NIGHT = Date.parse('2027-01-15T23:30:00Z');

it.each([
  ['2027-01-15T23:59:00Z', '23:59'],
  ['2027-01-16T00:00:00Z', 'Tomorrow 00:00'],
  ['2027-01-18T06:00:00Z', 'Monday 06:00'],
  ['2027-01-22T06:00:00Z', 'Next Friday 06:00'],
])('formats %s on Friday night as "%s"', (timestamp, expectedText) => {
  expect(formatDepartureTime(Date.parse(timestamp), FRIDAY_NIGHT)).toBe(expectedText);
});
