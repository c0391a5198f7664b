import { predatesFareChange } from '@trofare/common/fare-changes.js';
import { isIncidentExpired } from '@trofare/common/incidents.js';
import { toCedis } from '@trofare/common/money.js';
import { calculateLevel } from '@trofare/common/points.js';
import { EMPTY_ROUTE_FARE } from '@trofare/common/routes.js';
import { findCurrentFareChange, findFareSummary, isFareReportCounted } from './queries.js';
import { findRow } from './state.js';

export function serializeUser({ email, token, ...user }) {
  return { ...user, level: calculateLevel(user.points) };
}

/** Returns null for a deleted account. */
export function serializeAuthor(state, userId) {
  const user = findRow(state.users, { id: userId });
  return user ? { displayName: user.displayName, level: calculateLevel(user.points) } : null;
}

/** Serializes a block or a suspension. */
export function serializeRestriction(state, { id, authorId, createdAt }) {
  return { id, createdAt, author: serializeAuthor(state, authorId) };
}

export function serializeRouteWithRange(state, route) {
  const summary = findFareSummary(state, route.id);
  if (!summary) {
    return { ...route, ...EMPTY_ROUTE_FARE, minFare: null, maxFare: null, riderCount: 0 };
  }

  return {
    ...route,
    currentFare: toCedis(summary.farePesewas),
    minFare: toCedis(summary.minPesewas),
    maxFare: toCedis(summary.maxPesewas),
    fareUpdatedAt: new Date(summary.newestObservedAt),
    reportCount: summary.reportCount,
    riderCount: summary.riderCount,
    isOlderData: summary.isOlderData,
    predatesFareChange: predatesFareChange(summary.oldestObservedAt, findCurrentFareChange(state)),
  };
}

export function serializeRoute(state, route) {
  const { minFare, maxFare, riderCount, ...listFields } = serializeRouteWithRange(state, route);
  return listFields;
}

export function serializeQueue(report) {
  if (!report) return null;
  const { level, waitMin, observedAt } = report;
  return { level, waitMin, observedAt };
}

/** Replaces the private fields that every item has with its `author`. */
export function serializeItem(state, { userId, isHiddenByAdmin, ...item }) {
  return { ...item, author: serializeAuthor(state, userId) };
}

export function serializeFareReport(state, report) {
  const { amountPesewas, isOutlier, ...fields } = serializeItem(state, report);
  return {
    ...fields,
    amount: toCedis(amountPesewas),
    isCounted: isFareReportCounted(state, report),
  };
}

export function serializeQueueReport(state, { isSpike, ...report }) {
  return serializeItem(state, report);
}

export function serializeIncident(state, incident) {
  const fields = serializeItem(state, incident);
  if (incident.status === 'hidden') return fields;
  return { ...fields, status: isIncidentExpired(incident, Date.now()) ? 'expired' : 'active' };
}

/** `viewer` is undefined for a guest. */
export function serializePostView(state, post, viewer) {
  return {
    ...serializeItem(state, post),
    photoSize: post.photoKey && findRow(state.photos, { id: post.photoKey }).size,
    isLiked: Boolean(findRow(state.likes, { postId: post.id, userId: viewer?.id })),
    isOwn: post.userId === viewer?.id,
  };
}
