import { calculateLevel } from '@trofare/common/points.js';

/** The only view of a user that other users get. */
export function serializeAuthor({ displayName, points }) {
  return { displayName, level: calculateLevel(points) };
}

export function serializeUser(user, now) {
  return {
    id: user.id,
    ...serializeAuthor(user),
    role: user.role,
    points: user.points,
    weeklyPoints: user.getWeeklyPoints(now),
    savedRouteId: user.savedRouteId,
    morningTime: user.morningTime,
    afternoonTime: user.afternoonTime,
    spikeAlerts: user.spikeAlerts,
    createdAt: user.createdAt,
  };
}

export function serializeLeaderboardEntry(entry) {
  return { rank: entry.rank, ...serializeAuthor(entry), points: entry.score };
}

/** Serializes a block or a suspension. */
export function serializeRestriction({ id, author, createdAt }) {
  return { id, author: author && serializeAuthor(author), createdAt };
}
