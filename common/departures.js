// An occurrence is one run of a departure: `{ departure, departsAt }`, in epoch milliseconds.
import {
  DAY_MS,
  DAYS_PER_WEEK,
  getDayOfWeek,
  getDayStart,
  HOUR_MS,
  MINUTE_MS,
  resolveClockTime,
  SECOND_MS,
  toEpochMs,
} from './time.js';

const DEPARTED_ROW_TTL_MS = 5 * MINUTE_MS;
const DELAY_FLAG_LEAD_MS = HOUR_MS;

/** Starts at yesterday, whose last train is still listed just after midnight. */
function listOccurrences(departure, now) {
  const occurrences = [];
  for (let dayOffset = -1; dayOffset <= DAYS_PER_WEEK; dayOffset += 1) {
    const departsAt = resolveClockTime(departure.departTime, now + dayOffset * DAY_MS);
    const isListed = now < departsAt + DEPARTED_ROW_TTL_MS;
    if (isListed && departure.days.includes(getDayOfWeek(departsAt))) {
      occurrences.push({ departure, departsAt });
    }
  }
  return occurrences;
}

export function hasDeparted(occurrence, now) {
  return now >= occurrence.departsAt;
}

/**
 * Returns the occurrences to list for one line, soonest first: those that have just departed, then
 * the rest of today's, or the first of the next service day when none is left today.
 */
export function listUpcomingOccurrences(departures, now) {
  const occurrences = departures
    .flatMap((departure) => listOccurrences(departure, now))
    .sort((left, right) => left.departsAt - right.departsAt);
  const tomorrowStart = getDayStart(now) + DAY_MS;
  const todayOccurrences = occurrences.filter(({ departsAt }) => departsAt < tomorrowStart);
  const isServiceOver = todayOccurrences.every((occurrence) => hasDeparted(occurrence, now));
  return isServiceOver ? occurrences.slice(0, todayOccurrences.length + 1) : todayOccurrences;
}

export function isInDelayFlagWindow({ departsAt }, now) {
  return now >= departsAt - DELAY_FLAG_LEAD_MS && now < departsAt + DEPARTED_ROW_TTL_MS;
}

export function canFlagDelay(departure, now) {
  return listOccurrences(departure, now).some((occurrence) => isInDelayFlagWindow(occurrence, now));
}

/** A flag belongs to the occurrence in whose window it was set, so it never carries to another date. */
export function isOccurrenceDelayed(occurrence) {
  const { delayedFlagAt } = occurrence.departure;
  return Boolean(delayedFlagAt) && isInDelayFlagWindow(occurrence, toEpochMs(delayedFlagAt));
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns `{ text, unit }`: "mm:ss" under one hour, otherwise "h:mm". Seconds round up. */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const totalMinutes = Math.floor(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  if (hours === 0) {
    return {
      text: `${padTwoDigits(totalMinutes)}:${padTwoDigits(totalSeconds % 60)}`,
      unit: 'min : sec',
    };
  }
  return { text: `${hours}:${padTwoDigits(totalMinutes % 60)}`, unit: 'hr : min' };
}
