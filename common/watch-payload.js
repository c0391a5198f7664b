// The watch shows these values as they are. mobile/targets/_shared/WatchPayload.swift decodes them.
import { FARE_WINDOW_MS } from './fares.js';
import { formatDistance, joinCaption } from './format.js';
import { findNearestStations } from './geo.js';
import { formatAmount, formatFare } from './money.js';
import {
  getQueueStep,
  isQueueReportCurrent,
  QUEUE_LEVEL_LABELS,
  QUEUE_LEVEL_TITLES,
  QUEUE_REPORT_TTL_MS,
} from './queues.js';
import { calculateAgeMs, formatClockTime, toEpochMs } from './time.js';

const WATCH_PAYLOAD_VERSION = 1;
const NEARBY_STATION_COUNT = 3;

function buildFareDisplay({ currentFare, fareUpdatedAt, isOlderData, predatesFareChange }, now) {
  if (currentFare === null) {
    return { text: 'No fare yet', currencyText: 'GHS', amountText: null, staleText: null };
  }

  // The age check covers a route that the phone read from its cache.
  const isStale =
    isOlderData || predatesFareChange || calculateAgeMs(fareUpdatedAt, now) > FARE_WINDOW_MS;
  return {
    text: formatFare(currentFare),
    currencyText: 'GHS',
    amountText: formatAmount(currentFare),
    staleText: isStale ? 'older data' : null,
  };
}

function buildQueueDisplay({ level, observedAt }, fareText) {
  // A clock time stays true between refreshes, unlike "3 min ago".
  const timeText = `at ${formatClockTime(observedAt)}`;
  return {
    level,
    barCount: getQueueStep(level) + 1,
    text: QUEUE_LEVEL_LABELS[level],
    shortText: QUEUE_LEVEL_LABELS[level],
    timeText,
    summaryText: joinCaption(fareText, QUEUE_LEVEL_LABELS[level]),
    accessibilityLabel: `${QUEUE_LEVEL_TITLES[level]} ${timeText}`,
  };
}

function buildExpiredQueueDisplay(fareText) {
  return {
    level: null,
    barCount: 0,
    text: 'No recent report',
    shortText: 'No report',
    timeText: null,
    summaryText: fareText,
    accessibilityLabel: 'No recent queue report',
  };
}

/**
 * Returns the reply of `GET /routes/:id/watch-payload`. `queue` is the newest report at the route's
 * origin, or null. From `expiresAt` on, the watch shows `expiredQueue` instead of `queue`.
 */
export function buildWatchCommute({ route, queue }, now) {
  const fare = buildFareDisplay(route, now);
  const expiredQueue = buildExpiredQueueDisplay(fare.text);
  const commute = { routeLabel: route.label, fare, expiredQueue };
  if (!queue || !isQueueReportCurrent(queue, now)) {
    return { ...commute, queue: expiredQueue, expiresAt: null };
  }

  return {
    ...commute,
    queue: buildQueueDisplay(queue, fare.text),
    expiresAt: new Date(toEpochMs(queue.observedAt) + QUEUE_REPORT_TTL_MS).toISOString(),
  };
}

function listNearbyStations(stations, position) {
  return findNearestStations(stations, position, NEARBY_STATION_COUNT).map(
    ({ station, distanceMeters }) => ({
      id: station.id,
      name: station.name,
      distanceText: formatDistance(distanceMeters),
    }),
  );
}

/**
 * Returns the application context that the phone sends to the watch. `route` is the saved commute.
 * `route`, `queue` and `position` may be null. The result holds no token and no coordinates.
 */
export function buildWatchPayload({ apiUrl, route, queue, stations, position }, now) {
  return {
    version: WATCH_PAYLOAD_VERSION,
    commute: route ? buildWatchCommute({ route, queue }, now) : null,
    refreshUrl: route ? `${apiUrl}/routes/${encodeURIComponent(route.id)}/watch-payload` : null,
    nearbyStations: position ? listNearbyStations(stations, position) : [],
    noCommuteTitle: 'No commute',
    noCommuteText: 'Open a route on your iPhone and tap “Save as my commute”.',
    noLocationText: 'Allow location in TroFare on your iPhone to see stations near you.',
  };
}
