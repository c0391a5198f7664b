import { QUEUE_HISTORY_MS } from './queues.js';
import { MINUTE_MS, toEpochMs } from './time.js';

export const QUEUE_HISTORY_INTERVAL_MS = 15 * MINUTE_MS;

const INTERVAL_COUNT = QUEUE_HISTORY_MS / QUEUE_HISTORY_INTERVAL_MS;

function getIntervalIndex(timestamp) {
  return Math.floor(toEpochMs(timestamp) / QUEUE_HISTORY_INTERVAL_MS);
}

/**
 * Returns `{ startsAt, level }` for each quarter hour of the history, oldest first. `level` is that
 * of the interval's newest report, or null. `reports` is sorted newest first.
 */
export function buildQueueIntervals(reports, now) {
  const firstIndex = getIntervalIndex(now) - INTERVAL_COUNT + 1;
  return Array.from({ length: INTERVAL_COUNT }, (_value, offset) => {
    const index = firstIndex + offset;
    const newestReport = reports.find(({ observedAt }) => getIntervalIndex(observedAt) === index);
    return { startsAt: index * QUEUE_HISTORY_INTERVAL_MS, level: newestReport?.level ?? null };
  });
}
