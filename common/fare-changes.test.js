import { findLatestFareChange, isFareChangeNoticeDue, predatesFareChange } from './fare-changes.js';

const januaryChange = { percent: -15, effectiveDate: '2026-01-10' };
const marchChange = { percent: 20, effectiveDate: '2026-03-02' };

describe('findLatestFareChange', () => {
  it.each([
    ['2026-01-09T23:59:59.999Z', null],
    ['2026-03-01T23:59:59.999Z', januaryChange],
    ['2026-03-02T00:00:00.000Z', marchChange],
  ])('at %s returns %j', (timestamp, expected) => {
    expect(findLatestFareChange([januaryChange, marchChange], Date.parse(timestamp))).toBe(
      expected,
    );
  });
});

describe('predatesFareChange', () => {
  it.each([
    ['2026-03-01T23:59:59.999Z', true],
    ['2026-03-02T00:00:00.000Z', false],
  ])('for a report at %s is %p', (observedAt, expected) => {
    expect(predatesFareChange(observedAt, marchChange)).toBe(expected);
  });

  it('is false without a fare change', () => {
    expect(predatesFareChange('2026-03-01T00:00:00Z', null)).toBe(false);
  });
});

describe('isFareChangeNoticeDue', () => {
  it.each([
    ['2026-03-01T23:59:59.999Z', false],
    ['2026-03-02T00:00:00.000Z', true],
    ['2026-03-08T23:59:59.999Z', true],
    ['2026-03-09T00:00:00.000Z', false],
  ])('at %s is %p', (timestamp, expected) => {
    expect(isFareChangeNoticeDue(marchChange, Date.parse(timestamp))).toBe(expected);
  });
});
