// Africa/Accra is UTC+0 with no daylight saving time, so UTC arithmetic gives Accra's calendar in
// every device and server zone. `now` is epoch milliseconds. A `timestamp` is a Date, epoch
// milliseconds or an ISO 8601 string.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function toEpochMs(timestamp) {
  return new Date(timestamp).getTime();
}

export function calculateAgeMs(timestamp, now) {
  return now - toEpochMs(timestamp);
}

/** Returns 00:00 of the Accra day that contains `timestamp`, in epoch milliseconds. */
export function getDayStart(timestamp) {
  return new Date(timestamp).setUTCHours(0, 0, 0, 0);
}

/** Returns the Accra day of the week, where 0 is Sunday. */
export function getDayOfWeek(timestamp) {
  return new Date(timestamp).getUTCDay();
}

/** Returns Monday 00:00 of the Accra week that contains `timestamp`, in epoch milliseconds. */
export function getWeekStart(timestamp) {
  const daysSinceMonday = (getDayOfWeek(timestamp) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return getDayStart(timestamp) - daysSinceMonday * DAY_MS;
}

/** Returns `clockTime` ("HH:mm") on the Accra day of `timestamp`, in epoch milliseconds. */
export function resolveClockTime(clockTime, timestamp) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return getDayStart(timestamp) + hours * HOUR_MS + minutes * MINUTE_MS;
}

/** Returns the Accra time as "HH:mm". */
export function formatClockTime(timestamp) {
  return new Date(timestamp).toISOString().slice(11, 16);
}

/** Returns the Accra date as "YYYY-MM-DD". */
export function formatIsoDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}
