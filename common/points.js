import { FARE_WINDOW_MS } from './fares.js';
import { INCIDENT_TTL_MS } from './incidents.js';
import { isQueueReportCurrent } from './queues.js';
import { calculateAgeMs, MINUTE_MS } from './time.js';

export const POINTS_BY_KIND = { fare: 10, queue: 5, incident: 8 };
export const POINT_COOLDOWN_MS = 30 * MINUTE_MS;
export const DAILY_POINT_LIMIT = 200;
export const LEADERBOARD_SIZE = 50;

/** In ascending order of `minPoints`. */
const LEVELS = [
  { level: 'passenger', minPoints: 0 },
  { level: 'regular', minPoints: 100 },
  { level: 'navigator', minPoints: 500 },
  { level: 'road_master', minPoints: 1500 },
  { level: 'legend', minPoints: 5000 },
];

function findLevelIndex(points) {
  return LEVELS.findLastIndex(({ minPoints }) => points >= minPoints);
}

export function calculateLevel(points) {
  return LEVELS[findLevelIndex(points)].level;
}

/** Returns `{ nextLevel, remainingPoints, fraction }`. `nextLevel` is null at the top level. */
export function calculateLevelProgress(points) {
  const [current, next] = LEVELS.slice(findLevelIndex(points));
  if (!next) return { nextLevel: null, remainingPoints: 0, fraction: 1 };

  return {
    nextLevel: next.level,
    remainingPoints: next.minPoints - points,
    fraction: (points - current.minPoints) / (next.minPoints - current.minPoints),
  };
}

function isStaleOnArrival(kind, observedAt, now) {
  if (kind === 'queue') return !isQueueReportCurrent({ observedAt }, now);

  const ageMs = calculateAgeMs(observedAt, now);
  return kind === 'fare' ? ageMs > FARE_WINDOW_MS : ageMs >= INCIDENT_TTL_MS;
}

/**
 * Returns `{ points, reason }` for a report received at `now`. `lastAwardedAt` is the time of the
 * user's last point-earning report with the same cooldown key, or null. `pointsAwardedToday`
 * includes points that were later removed.
 */
export function calculateAward(
  { kind, observedAt, isOutlier = false, lastAwardedAt, pointsAwardedToday },
  now,
) {
  if (isOutlier) return { points: 0, reason: 'outlier' };
  if (isStaleOnArrival(kind, observedAt, now)) return { points: 0, reason: 'stale' };
  if (lastAwardedAt !== null && calculateAgeMs(lastAwardedAt, now) < POINT_COOLDOWN_MS) {
    return { points: 0, reason: 'cooldown' };
  }

  const remainingPoints = Math.max(0, DAILY_POINT_LIMIT - pointsAwardedToday);
  if (remainingPoints < POINTS_BY_KIND[kind]) {
    return { points: remainingPoints, reason: 'daily_limit' };
  }
  return { points: POINTS_BY_KIND[kind], reason: null };
}
