// An alert is `{ title, body, data }`. `data` holds a unique `alertId`, and the `routeId` or
// `stationId` that a tap opens.
import { formatReportAge, joinCaption } from './format.js';
import { formatFare } from './money.js';
import { formatQueueWait, isQueueReportCurrent, QUEUE_LEVEL_TITLES } from './queues.js';
import { findReverseRoute } from './routes.js';
import { DAY_MS, DAYS_PER_WEEK, getDayOfWeek, resolveClockTime } from './time.js';

/** The Android notification channel. */
export const ALERT_CHANNEL_ID = 'alerts';
export const COMMUTE_SLOTS = ['morning', 'afternoon'];

const WEEKDAYS = [1, 2, 3, 4, 5];

// A local alert is written in advance, so it cannot say that nobody has reported.
const LOCAL_FALLBACK_TEXTS = { fare: 'Tap for the latest fare', queue: null };
const PUSH_FALLBACK_TEXTS = { fare: 'No fare yet', queue: 'No recent queue report' };

export function isWeekday(timestamp) {
  return WEEKDAYS.includes(getDayOfWeek(timestamp));
}

/** Returns each `{ slot, dueAt }` after `now`, in order, within `dayCount` days counting today. */
export function listCommuteTimes({ morningTime, afternoonTime }, dayCount, now) {
  return Array.from({ length: dayCount }, (_value, dayIndex) => now + dayIndex * DAY_MS)
    .filter(isWeekday)
    .flatMap((day) => [
      { slot: 'morning', dueAt: resolveClockTime(morningTime, day) },
      { slot: 'afternoon', dueAt: resolveClockTime(afternoonTime, day) },
    ])
    .filter(({ dueAt }) => dueAt > now)
    .sort((left, right) => left.dueAt - right.dueAt);
}

export function findNextCommuteTime(user, now) {
  return listCommuteTimes(user, DAYS_PER_WEEK, now)[0];
}

function describeFare({ currentFare, fareUpdatedAt, isOlderData, predatesFareChange }, dueAt) {
  const ageText = formatReportAge(fareUpdatedAt, dueAt);
  const note = isOlderData || predatesFareChange ? `older data, ${ageText}` : ageText;
  return `${formatFare(currentFare)} (${note})`;
}

function describeQueue(queue) {
  return `${QUEUE_LEVEL_TITLES[queue.level]}, ${formatQueueWait(queue)}`;
}

/**
 * Returns the alert for the saved `route`, as it must read at `dueAt`. `routes` and `queues` have the
 * shapes of `GET /routes` and `GET /queues`. In the afternoon, a return route comes first.
 */
export function buildCommuteAlert({ route, routes, queues, slot, dueAt, isLocal = false }) {
  const fallbackTexts = isLocal ? LOCAL_FALLBACK_TEXTS : PUSH_FALLBACK_TEXTS;

  function describeTrip(tripRoute) {
    const queue = queues.find(({ stationId }) => stationId === tripRoute.originStationId);
    return joinCaption(
      tripRoute.currentFare === null ? fallbackTexts.fare : describeFare(tripRoute, dueAt),
      queue && isQueueReportCurrent(queue, dueAt) ? describeQueue(queue) : fallbackTexts.queue,
    );
  }

  const returnRoute = slot === 'afternoon' ? findReverseRoute(routes, route) : null;
  const firstRoute = returnRoute ?? route;
  const lines = [describeTrip(firstRoute)];
  if (returnRoute) lines.push(`${route.label}: ${describeTrip(route)}`);

  return {
    title: firstRoute.label,
    body: lines.join('\n'),
    data: { alertId: `${slot}-${dueAt}`, routeId: firstRoute.id },
  };
}

export function buildSpikeAlert(station, queueReport) {
  return {
    title: `The queue is growing at ${station.name}`,
    body: `A rider reported a ${describeQueue(queueReport).toLowerCase()}.`,
    data: { alertId: `spike-${queueReport.id}`, stationId: station.id },
  };
}
