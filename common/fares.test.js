import fc from 'fast-check';
import {
  calculateCurrentFare,
  calculateMedian,
  getCorroborationRange,
  getFareTrendStart,
  isCorroborated,
  isOutlier,
} from './fares.js';
import { DAY_MS, HOUR_MS } from './time.js';

const NOW = Date.parse('2026-03-30T12:00:00Z');
const amountArbitrary = fc.integer({ min: 50, max: 20_000 });

function createReport(amountPesewas, ageMs = 0, userId = 'user-1') {
  return { userId, amountPesewas, observedAt: NOW - ageMs };
}

describe('calculateMedian', () => {
  it.each([
    [[600], 600],
    [[700, 500, 600], 600],
    [[900, 1000, 80], 900],
    [[500, 600, 700, 2000], 650],
    [[500, 501], 501],
  ])('of %j is %d', (amounts, expected) => {
    expect(calculateMedian(amounts)).toBe(expected);
  });

  it('has at most half of the amounts on either side', () => {
    fc.assert(
      fc.property(fc.array(amountArbitrary, { minLength: 1 }), (amounts) => {
        const median = calculateMedian(amounts);
        const lowerCount = amounts.filter((amount) => amount < median).length;
        const higherCount = amounts.filter((amount) => amount > median).length;

        expect(Math.max(lowerCount, higherCount)).toBeLessThanOrEqual(amounts.length / 2);
      }),
    );
  });
});

describe('isOutlier', () => {
  it.each([
    [199, true],
    [200, false],
    [1800, false],
    [1801, true],
  ])('for %d pesewas at a fare of 600 is %p', (amountPesewas, expected) => {
    expect(isOutlier(amountPesewas, 600)).toBe(expected);
  });

  it('is false without a current fare', () => {
    expect(isOutlier(20_000, null)).toBe(false);
  });
});

describe('getCorroborationRange', () => {
  it('rounds a fractional tolerance inwards', () => {
    expect(getCorroborationRange(199)).toEqual({ minPesewas: 160, maxPesewas: 238 });
  });
});

describe('isCorroborated', () => {
  const outlierReport = createReport(2500, 0, 'author');
  const matchingReport = createReport(2500, 0, 'user-1');

  it.each([
    [1999, false],
    [2000, true],
    [3000, true],
    [3001, false],
  ])('with a second user at %d pesewas against 2500 is %p', (amountPesewas, expected) => {
    const reports = [matchingReport, createReport(amountPesewas, 0, 'user-2')];

    expect(isCorroborated(outlierReport, reports)).toBe(expected);
  });

  it('counts two reports from one user once', () => {
    expect(isCorroborated(outlierReport, [matchingReport, createReport(2400, 0, 'user-1')])).toBe(
      false,
    );
  });

  it("ignores the author's reports", () => {
    expect(isCorroborated(outlierReport, [outlierReport, matchingReport])).toBe(false);
  });
});

describe('calculateCurrentFare', () => {
  it('returns null without reports', () => {
    expect(calculateCurrentFare([], NOW)).toBeNull();
  });

  it('summarizes only the last 24 hours when they hold 3 reports', () => {
    const reports = [
      createReport(500, HOUR_MS, 'user-1'),
      createReport(700, 2 * HOUR_MS, 'user-1'),
      createReport(600, 3 * HOUR_MS, 'user-2'),
      createReport(300, 2 * DAY_MS, 'user-3'),
    ];

    expect(calculateCurrentFare(reports, NOW)).toEqual({
      farePesewas: 600,
      minPesewas: 500,
      maxPesewas: 700,
      reportCount: 3,
      riderCount: 2,
      newestObservedAt: NOW - HOUR_MS,
      oldestObservedAt: NOW - 3 * HOUR_MS,
      isOlderData: false,
      validUntil: NOW + 21 * HOUR_MS,
    });
  });

  it.each([
    [DAY_MS, false],
    [DAY_MS + 1, true],
  ])('with a third report %d ms old sets isOlderData to %p', (ageMs, expected) => {
    const reports = [createReport(500), createReport(600), createReport(700, ageMs)];

    expect(calculateCurrentFare(reports, NOW).isOlderData).toBe(expected);
  });

  it('uses the newest 10 reports as older data', () => {
    const reports = Array.from({ length: 11 }, (_value, index) =>
      createReport(100 * (index + 1), (index + 2) * DAY_MS),
    );

    expect(calculateCurrentFare(reports, NOW)).toMatchObject({
      farePesewas: 550,
      maxPesewas: 1000,
      reportCount: 10,
      validUntil: null,
    });
  });

  it('is unchanged until validUntil', () => {
    const reportArbitrary = fc
      .tuple(amountArbitrary, fc.nat(2 * DAY_MS))
      .map(([amountPesewas, ageMs]) => createReport(amountPesewas, ageMs));

    fc.assert(
      fc.property(fc.array(reportArbitrary, { minLength: 1 }), (unsortedReports) => {
        const reports = [...unsortedReports].sort(
          (left, right) => right.observedAt - left.observedAt,
        );
        const fare = calculateCurrentFare(reports, NOW);

        expect(calculateCurrentFare(reports, fare.validUntil ?? NOW + 365 * DAY_MS)).toEqual(fare);
      }),
    );
  });
});

describe('getFareTrendStart', () => {
  it('covers 30 days including today', () => {
    expect(getFareTrendStart(NOW)).toBe(Date.parse('2026-03-01T00:00:00Z'));
  });
});
