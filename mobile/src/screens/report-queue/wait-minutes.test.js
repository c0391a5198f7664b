import { parseWaitMinutes, validateWaitText } from './wait-minutes';

const VALID_CASES = [
  ['', null],
  ['  ', null],
  ['0', 0],
  ['180', 180],
  [' 20 ', 20],
  ['20 Mins', 20],
];

it.each(VALID_CASES)('accepts "%s"', (text) => {
  expect(validateWaitText(text)).toBe(true);
});

it.each(VALID_CASES)('parses "%s" as %s', (text, expectedMinutes) => {
  expect(parseWaitMinutes(text)).toBe(expectedMinutes);
});

it.each(['181', '-1', '2.5', '2,5', '1e2', '1 hour', '10-15', 'long'])('rejects "%s"', (text) => {
  expect(validateWaitText(text)).toBe('Enter whole minutes from 0 to 180');
});
