import { DAY_MS, DAYS_PER_WEEK, formatClockTime, getDayStart } from '@trofare/common/time.js';
import { formatDate } from './dates';
import { getStationName } from './station-name';

/** Names the Accra day of `departsAt`: null up to today, then "Tomorrow", then "Monday". */
export function formatDepartureDay(departsAt, now) {
  const dayOffset = (getDayStart(departsAt) - getDayStart(now)) / DAY_MS;
  if (dayOffset <= 0) return null;
  if (dayOffset === 1) return 'Tomorrow';

  const weekday = formatDate(departsAt, 'EEEE');
  return dayOffset < DAYS_PER_WEEK ? weekday : `Next ${weekday}`;
}

/** Returns "07:00" for today, and otherwise "Monday 07:00". */
export function formatDepartureTime(departsAt, now) {
  return [formatDepartureDay(departsAt, now), formatClockTime(departsAt)].filter(Boolean).join(' ');
}

export function getTerminalNames({ fromStationId, toStationId }, stationsById) {
  return {
    fromName: getStationName(stationsById, fromStationId),
    toName: getStationName(stationsById, toStationId),
  };
}
