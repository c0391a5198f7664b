// A schedule is `{ railLine, trains, distanceMeters }`. A train is an occurrence (see
// common/departures.js) with everything that its row shows.
import {
  hasDeparted,
  isInDelayFlagWindow,
  isOccurrenceDelayed,
  listUpcomingOccurrences,
} from '@trofare/common/departures.js';
import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { getTerminalNames } from '../../utils/departure-text';

const NEARBY_LINE_METERS = 50_000;

/** Returns the distance to the line's nearest station. Without `position`, every line is at 0. */
function calculateLineDistanceMeters(railLine, stationsById, position) {
  if (!position) return 0;

  const stations = railLine.stationIds.map((id) => stationsById.get(id)).filter(Boolean);
  return Math.min(...stations.map((station) => calculateDistanceMeters(position, station)));
}

function buildTrain(occurrence, { railLine, stationsById, now }) {
  const isDelayed = isOccurrenceDelayed(occurrence);
  return {
    ...occurrence,
    ...getTerminalNames(occurrence.departure, stationsById),
    isConfirmed: railLine.isConfirmed,
    isDeparted: hasDeparted(occurrence, now),
    isDelayed,
    canFlagDelay: !isDelayed && isInDelayFlagWindow(occurrence, now),
  };
}

/** Confirmed lines come first, then the nearest, then the longest. */
function compareSchedules(left, right) {
  return (
    right.railLine.isConfirmed - left.railLine.isConfirmed ||
    left.distanceMeters - right.distanceMeters ||
    right.railLine.stationIds.length - left.railLine.stationIds.length
  );
}

export function buildLineSchedules({ railLines, departures, stationsById, position, now }) {
  return railLines
    .map((railLine) => {
      const lineDepartures = departures.filter(({ lineId }) => lineId === railLine.id);
      return {
        railLine,
        trains: listUpcomingOccurrences(lineDepartures, now).map((occurrence) =>
          buildTrain(occurrence, { railLine, stationsById, now }),
        ),
        distanceMeters: calculateLineDistanceMeters(railLine, stationsById, position),
      };
    })
    .sort(compareSchedules);
}

function findSoonestTrain(schedules) {
  return schedules
    .flatMap(({ trains }) => trains)
    .sort((left, right) => left.departsAt - right.departsAt)
    .find(({ isDeparted }) => !isDeparted);
}

/** Returns the next train on a line near the user, else on any line, else undefined. */
export function findNextTrain(schedules) {
  const nearbySchedules = schedules.filter(
    ({ distanceMeters }) => distanceMeters <= NEARBY_LINE_METERS,
  );
  return findSoonestTrain(nearbySchedules) ?? findSoonestTrain(schedules);
}
