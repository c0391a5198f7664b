import { FARE_WINDOW_MS } from '@trofare/common/fares.js';
import {
  formatCount,
  formatDistance,
  formatReportAge,
  joinCaption,
} from '@trofare/common/format.js';
import { findNearestStations } from '@trofare/common/geo.js';
import { calculateAgeMs } from '@trofare/common/time.js';
import { formatDate, formatPastTime } from './dates';
import { NO_FARE_TEXT } from './labels';

const NEARBY_DISTANCE_METERS = 3000;

/** Joins the non-empty `parts` into one sentence for a screen reader. */
export function joinSpokenLabel(...parts) {
  return parts.filter(Boolean).join(', ').replaceAll(' → ', ' to ').replaceAll(' · ', ', ');
}

/** Fits a phrase into a sentence: "Near Madina" becomes "near Madina". */
export function lowerInitial(phrase) {
  return phrase[0].toLowerCase() + phrase.slice(1);
}

/** Returns "Last updated 06:10", or null for a `query` that has never loaded. */
export function describeLastUpdate({ dataUpdatedAt }, now) {
  return dataUpdatedAt > 0 ? `Last updated ${formatPastTime(dataUpdatedAt, now)}` : null;
}

/** Describes the sample behind a route's fare: "9 reports · 38 min ago". */
export function describeFareSample(route, now) {
  if (route.isBundled) return 'Fare not loaded yet';
  if (route.currentFare === null) return NO_FARE_TEXT;
  return joinCaption(
    formatCount(route.reportCount, 'report'),
    formatReportAge(route.fareUpdatedAt, now),
  );
}

/** Returns why a route's fare may be out of date, or null. A cached fare also ages on the device. */
export function findFareCaveat(route, now) {
  if (route.currentFare === null) return null;
  if (route.predatesFareChange) return 'before fare change';

  const isOlderData =
    route.isOlderData || calculateAgeMs(route.fareUpdatedAt, now) > FARE_WINDOW_MS;
  return isOlderData ? 'older data' : null;
}

/** Describes a national fare change: "Fares went up 15% on 5 Jan". */
export function describeFareChange({ percent, effectiveDate }) {
  return `Fares went ${percent > 0 ? 'up' : 'down'} ${Math.abs(percent)}% on ${formatDate(effectiveDate, 'd MMM')}`;
}

/** Returns "3 confirmed", or null for an incident without confirmations. */
export function describeConfirmations({ confirmCount }) {
  return confirmCount > 0 ? `${confirmCount} confirmed` : null;
}

/** Names the location of an incident, or of its unsent body, by its own or its nearest station. */
export function describeIncidentLocation({ stationId, lat, lng }, stations) {
  const chosenStation = stations.find(({ id }) => id === stationId);
  if (chosenStation) return `At ${chosenStation.name}`;

  const [nearest] = lat === undefined ? [] : findNearestStations(stations, { lat, lng }, 1);
  if (!nearest) return 'Location unknown';
  if (nearest.distanceMeters <= NEARBY_DISTANCE_METERS) return `Near ${nearest.station.name}`;
  return `${formatDistance(nearest.distanceMeters)} from ${nearest.station.name}`;
}
