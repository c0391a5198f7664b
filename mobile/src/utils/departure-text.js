import { formatClockTime } from '@trofare/common/time.js';
import { formatUpcomingDay } from './dates';
import { getStationName } from './station-name';

/** Returns "07:00" for today, and otherwise "Monday 07:00". */
export function formatDepartureTime(departsAt, now) {
  return [formatUpcomingDay(departsAt, now), formatClockTime(departsAt)].filter(Boolean).join(' ');
}

export function getTerminalNames({ fromStationId, toStationId }, stationsById) {
  return {
    fromName: getStationName(stationsById, fromStationId),
    toName: getStationName(stationsById, toStationId),
  };
}
