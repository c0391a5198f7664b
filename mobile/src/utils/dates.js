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

/** Formats a past time: "06:10" today, "Fri 06:10" within a week, and "4 Jan 06:10" before that. */
export function formatPastTime(timestamp, now) {
  const elapsedDayCount = (getDayStart(now) - getDayStart(timestamp)) / DAY_MS;
  if (elapsedDayCount <= 0) return formatClockTime(timestamp);

  const dayText = formatDate(timestamp, elapsedDayCount < DAYS_PER_WEEK ? 'EEE' : 'd MMM');
  return `${dayText} ${formatClockTime(timestamp)}`;
}
