// A report here is `{ userId, amountPesewas, vehicle, observedAt }`. An eligible report is visible
// and is not an uncorroborated outlier.
import { calculateAgeMs, DAY_MS, getDayStart, toEpochMs } from './time.js';

export const VEHICLES = ['trotro', 'bus'];
export const FARE_WINDOW_MS = DAY_MS;
export const MIN_RECENT_REPORT_COUNT = 3;
export const OLDER_DATA_SAMPLE_SIZE = 10;
export const LISTED_FARE_REPORT_COUNT = 20;
const REQUIRED_CORROBORATOR_COUNT = 2;
const FARE_TREND_DAY_COUNT = 30;

const OUTLIER_FACTOR = 3;
const CORROBORATION_TOLERANCE_PERCENT = 20;

/** Returns the median of a non-empty list. An even count rounds the middle mean half up. */
export function calculateMedian(amountsPesewas) {
  const sortedAmounts = [...amountsPesewas].sort((left, right) => left - right);
  const lowerMiddle = sortedAmounts[Math.floor((sortedAmounts.length - 1) / 2)];
  const upperMiddle = sortedAmounts[Math.floor(sortedAmounts.length / 2)];
  return Math.round((lowerMiddle + upperMiddle) / 2);
}

/** `currentFarePesewas` is the fare shown just before the report, or null when there was none. */
export function isOutlier(amountPesewas, currentFarePesewas) {
  if (currentFarePesewas === null) return false;

  return (
    amountPesewas > currentFarePesewas * OUTLIER_FACTOR ||
    amountPesewas * OUTLIER_FACTOR < currentFarePesewas
  );
}

/** Returns the inclusive range of amounts that corroborate an outlier of `amountPesewas`. */
export function getCorroborationRange(amountPesewas) {
  const tolerancePesewas = Math.floor((amountPesewas * CORROBORATION_TOLERANCE_PERCENT) / 100);
  return {
    minPesewas: amountPesewas - tolerancePesewas,
    maxPesewas: amountPesewas + tolerancePesewas,
  };
}

export function isCorroborated(outlierReport, visibleReports) {
  const { minPesewas, maxPesewas } = getCorroborationRange(outlierReport.amountPesewas);
  const corroboratorIds = visibleReports
    .filter(({ userId }) => userId !== outlierReport.userId)
    .filter(({ amountPesewas }) => amountPesewas >= minPesewas && amountPesewas <= maxPesewas)
    .map(({ userId }) => userId);
  return new Set(corroboratorIds).size >= REQUIRED_CORROBORATOR_COUNT;
}

/**
 * Summarizes the sample behind a route's current fare, or returns null without reports.
 * `eligibleReports` is sorted newest first. `validUntil` is the last instant before age alone
 * changes the result, or null when it never does.
 */
export function calculateCurrentFare(eligibleReports, now) {
  if (eligibleReports.length === 0) return null;

  const recentReports = eligibleReports.filter(
    ({ observedAt }) => calculateAgeMs(observedAt, now) <= FARE_WINDOW_MS,
  );
  const isOlderData = recentReports.length < MIN_RECENT_REPORT_COUNT;
  const sample = isOlderData ? eligibleReports.slice(0, OLDER_DATA_SAMPLE_SIZE) : recentReports;
  const amountsPesewas = sample.map(({ amountPesewas }) => amountPesewas);
  const oldestObservedAt = toEpochMs(sample.at(-1).observedAt);

  return {
    farePesewas: calculateMedian(amountsPesewas),
    minPesewas: amountsPesewas.reduce((minimum, amount) => Math.min(minimum, amount)),
    maxPesewas: amountsPesewas.reduce((maximum, amount) => Math.max(maximum, amount)),
    reportCount: sample.length,
    riderCount: new Set(sample.map(({ userId }) => userId)).size,
    newestObservedAt: toEpochMs(sample[0].observedAt),
    oldestObservedAt,
    isOlderData,
    validUntil: isOlderData ? null : oldestObservedAt + FARE_WINDOW_MS,
  };
}

/** Returns 00:00 of the first day of the fare trend, in epoch milliseconds. */
export function getFareTrendStart(now) {
  return getDayStart(now) - (FARE_TREND_DAY_COUNT - 1) * DAY_MS;
}
