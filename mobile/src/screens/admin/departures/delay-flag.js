import { isOccurrenceDelayed, listUpcomingOccurrences } from '@trofare/common/departures.js';

/** Tells whether riders see the departure as delayed. A flag from an earlier date has no effect. */
export function hasActiveDelayFlag(departure, now) {
  return listUpcomingOccurrences([departure], now).some(isOccurrenceDelayed);
}
