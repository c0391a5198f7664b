// A national fare change is `{ id, percent, effectiveDate }` and takes effect at 00:00 on its date.
import { calculateAgeMs, DAY_MS, toEpochMs } from './time.js';

const FARE_CHANGE_NOTICE_TTL_MS = 7 * DAY_MS;

/** Returns the newest of `fareChanges` that has taken effect at `now`, or null. */
export function findLatestFareChange(fareChanges, now) {
  const [latestFareChange = null] = fareChanges
    .filter(({ effectiveDate }) => toEpochMs(effectiveDate) <= now)
    .sort((left, right) => toEpochMs(right.effectiveDate) - toEpochMs(left.effectiveDate));
  return latestFareChange;
}

/** Tells whether a report observed at `observedAt` is earlier than `fareChange`, which may be null. */
export function predatesFareChange(observedAt, fareChange) {
  return fareChange !== null && toEpochMs(observedAt) < toEpochMs(fareChange.effectiveDate);
}

export function isFareChangeNoticeDue(fareChange, now) {
  const ageMs = calculateAgeMs(fareChange.effectiveDate, now);
  return ageMs >= 0 && ageMs < FARE_CHANGE_NOTICE_TTL_MS;
}
