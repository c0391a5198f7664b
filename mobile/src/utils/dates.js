import {
  DAY_MS,
  DAYS_PER_WEEK,
  formatClockTime,
  formatIsoDate,
  getDayStart,
} from '@trofare/common/time.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats the Accra date of `timestamp` with a date-fns `pattern`, in any device zone. */
export function formatDate(timestamp, pattern = 'd MMM yyyy') {
  return format(parseISO(formatIsoDate(timestamp)), pattern);
}

/** Counts the Accra midnights from `startTime` to `endTime`. It is negative if `endTime` is earlier. */
export function countCalendarDays(startTime, endTime) {
  return (getDayStart(endTime) - getDayStart(startTime)) / DAY_MS;
}

/** Names the Accra day of `timestamp`: null up to today, then "Tomorrow", then "Monday". */
export function formatUpcomingDay(timestamp, now) {
  const dayCount = countCalendarDays(now, timestamp);
  if (dayCount <= 0) return null;
  if (dayCount === 1) return 'Tomorrow';

  const weekday = formatDate(timestamp, 'EEEE');
  return dayCount < DAYS_PER_WEEK ? weekday : `Next ${weekday}`;
}

/** Formats a past time: "06:10" today, "Fri 06:10" within a week, and "4 Jan 06:10" before that. */
export function formatPastTime(timestamp, now) {
  const elapsedDayCount = countCalendarDays(timestamp, now);
  if (elapsedDayCount <= 0) return formatClockTime(timestamp);

  const dayText = formatDate(timestamp, elapsedDayCount < DAYS_PER_WEEK ? 'EEE' : 'd MMM');
  return `${dayText} ${formatClockTime(timestamp)}`;
}
