// Plans the fare reports across the network. A planned report is
// `{ author, routeId, amount, observedAt }`. Index arithmetic varies them, so every run is the same.
import { indexById } from '@trofare/common/collections.js';
import { predatesFareChange } from '@trofare/common/fare-changes.js';
import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { MAX_FARE_PESEWAS } from '@trofare/common/limits.js';
import { toCedis } from '@trofare/common/money.js';
import { STARTER_ROUTES, STARTER_STATIONS } from '@trofare/common/network/index.js';
import { DAY_MS, formatIsoDate, HOUR_MS, MINUTE_MS } from '@trofare/common/time.js';
import { COMMUTE_ROUTE_ID, COMMUTER_NAME, FREQUENT_RIDERS } from './users.js';

const BASE_FARE = 3.5;
const FARE_PER_KILOMETER = 0.45;
const COMMUTE_FARE = 9.5;
const REPORT_INTERVAL_MS = 85 * MINUTE_MS;
// Every prefix has a median of 0, so a sample of any size has its planned fare.
const AMOUNT_OFFSETS = [0, 0, 0.5, 0, -0.5, 0, 1, 0, -0.5];

const FEATURED_SAMPLES = {
  'madina_tema-station': { fare: 11, reportCount: 9, ageMs: 38 * MINUTE_MS },
  madina_lapaz: { fare: 8, reportCount: 6, ageMs: 41 * MINUTE_MS },
  madina_osu: { fare: 10.5, reportCount: 4, ageMs: 2 * DAY_MS },
  madina_dome: { fare: 7, reportCount: 5, ageMs: 5 * DAY_MS },
  circle_madina: { fare: COMMUTE_FARE, reportCount: 8, ageMs: 22 * MINUTE_MS },
  kasoa_circle: { fare: 13, reportCount: 9, ageMs: 12 * MINUTE_MS },
  circle_osu: { fare: 5.5, reportCount: 7, ageMs: 26 * MINUTE_MS },
  kasoa_kaneshie: { fare: 12.5, reportCount: 6, ageMs: 33 * MINUTE_MS },
  kaneshie_osu: { fare: 6.5, reportCount: 4, ageMs: 54 * MINUTE_MS },
  kasoa_lapaz: { fare: 12, reportCount: 5, ageMs: 47 * MINUTE_MS },
  circle_asafo: { fare: 200, reportCount: 4, ageMs: 2 * HOUR_MS },
};
const UNREPORTED_ROUTE_IDS = ['kejetia_sofoline', 'lapaz_osu', 'madina_sowutuom'];

const stationsById = indexById(STARTER_STATIONS);

export function planFareChange(now) {
  return { percent: 10, effectiveDate: formatIsoDate(now - 3 * DAY_MS) };
}

function roundToHalfCedi(amount) {
  return Math.round(amount * 2) / 2;
}

/** Returns what a trip that now costs `fare` cost at `observedAt`. */
function calculatePastFare(fare, observedAt, now) {
  const fareChange = planFareChange(now);
  if (!predatesFareChange(observedAt, fareChange)) return fare;
  return roundToHalfCedi(fare / (1 + fareChange.percent / 100));
}

/** Returns `{ fare, reportCount, ageMs }` for the route's newest reports, or null for no reports. */
function planSample(route, routeIndex, now) {
  if (FEATURED_SAMPLES[route.id]) return FEATURED_SAMPLES[route.id];
  if (route.id === COMMUTE_ROUTE_ID || UNREPORTED_ROUTE_IDS.includes(route.id)) return null;

  const origin = stationsById.get(route.originStationId);
  if (!origin.isMajor || routeIndex % 17 === 0) return null;

  const distanceMeters = calculateDistanceMeters(origin, stationsById.get(route.destStationId));
  const fare = roundToHalfCedi(BASE_FARE + (FARE_PER_KILOMETER * distanceMeters) / 1000);
  const isOlderData = routeIndex % 9 === 0;
  const ageMs = isOlderData
    ? (2 + (routeIndex % 5)) * DAY_MS
    : (6 + ((routeIndex * 37) % 170)) * MINUTE_MS;
  return {
    fare: calculatePastFare(fare, now - ageMs, now),
    reportCount: 3 + (routeIndex % 4),
    ageMs,
  };
}

function planSampleReports(samples, now) {
  const weightedNames = FREQUENT_RIDERS.flatMap(({ name, dailyReportCount }) =>
    Array(dailyReportCount).fill(name),
  );
  return samples
    .flatMap(({ routeId, fare, reportCount, ageMs }) =>
      AMOUNT_OFFSETS.slice(0, reportCount).map((offset, index) => ({
        routeId,
        amount: Math.min(fare + offset, toCedis(MAX_FARE_PESEWAS)),
        observedAt: now - ageMs - index * REPORT_INTERVAL_MS,
      })),
    )
    .map((report, index) => ({
      ...report,
      author: weightedNames[(index * 15) % weightedNames.length],
    }));
}

/** Plans the rider's reports from before the last 24 hours, cycling through `samples`. */
function planPastReports({ name, pastReportCount, dailyReportCount }, samples, now) {
  return Array.from({ length: pastReportCount }, (_, index) => {
    const { routeId, fare } = samples[(dailyReportCount * 13 + index) % samples.length];
    const observedAt = now - DAY_MS - HOUR_MS - Math.round((index * DAY_MS) / dailyReportCount);
    return { author: name, routeId, amount: calculatePastFare(fare, observedAt, now), observedAt };
  });
}

/** Returns the planned reports, oldest first. */
export function planNetworkFareReports(now) {
  const samples = STARTER_ROUTES.flatMap((route, routeIndex) => {
    const sample = planSample(route, routeIndex, now);
    return sample ? [{ ...sample, routeId: route.id }] : [];
  });
  const recentSamples = samples.filter(({ ageMs }) => ageMs < DAY_MS);
  // The commuter's daily trip out and back gives the commute its 30-day trend.
  const commuterReports = planPastReports(
    { name: COMMUTER_NAME, pastReportCount: 83, dailyReportCount: 2 },
    [COMMUTE_ROUTE_ID, 'circle_madina'].map((routeId) => ({ routeId, fare: COMMUTE_FARE })),
    now,
  );

  return [
    ...planSampleReports(samples, now),
    ...FREQUENT_RIDERS.flatMap((rider) => planPastReports(rider, recentSamples, now)),
    ...commuterReports,
  ].sort((left, right) => left.observedAt - right.observedAt);
}
