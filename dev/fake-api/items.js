// What reports and posts have in common. `kind` is a key of ITEM_KINDS.
import { calculateAward } from '@trofare/common/points.js';
import { AUTO_HIDE_FLAG_COUNT } from '@trofare/common/posts.js';
import { getDayStart, getWeekStart, SECOND_MS } from '@trofare/common/time.js';
import { emitFareEvent, emitIncidentEvent, emitQueueEvent } from './events.js';
import { ApiError } from './replies.js';
import {
  serializeFareReport,
  serializeIncident,
  serializeItem,
  serializeQueueReport,
  serializeUser,
} from './serializers.js';
import { deleteRows, findRow, getRow, insertRow, listRows } from './state.js';

export const ITEM_KINDS = {
  fare: {
    tableName: 'fareReports',
    entityName: 'fare_report',
    replyField: 'fareReport',
    serializeRow: serializeFareReport,
    emitChange: (context, report) => emitFareEvent(context, 'fare:changed', report),
  },
  queue: {
    tableName: 'queueReports',
    entityName: 'queue_report',
    replyField: 'queueReport',
    serializeRow: serializeQueueReport,
    emitChange: (context, report) => emitQueueEvent(context, 'queue:changed', report),
  },
  incident: {
    tableName: 'incidents',
    entityName: 'incident',
    replyField: 'incident',
    serializeRow: serializeIncident,
    emitChange: (context, incident) =>
      emitIncidentEvent(context, 'incident:changed', incident, { incidentId: incident.id }),
  },
  // Posts have no live event.
  post: { tableName: 'posts', entityName: 'post', serializeRow: serializeItem, emitChange() {} },
};

export function getItem({ state, params }, kind) {
  const { tableName, entityName } = ITEM_KINDS[kind];
  return getRow(state[tableName], params.id, entityName);
}

export function getOwnItem(request, kind) {
  const item = getItem(request, kind);
  if (item.userId !== request.user.id) throw new ApiError(403, 'forbidden');
  return item;
}

export function getOtherUsersItem(request, kind) {
  const item = getItem(request, kind);
  if (item.userId === request.user.id) throw new ApiError(403, 'own_item');
  return item;
}

/** Adds the item's points to its author's totals, or takes them out. A post has no points. */
export function setPointsCounted(state, item, isCounted) {
  const pointEvent = findRow(state.pointEvents, { refId: item.id, isForfeited: false });
  if (!pointEvent || pointEvent.isCounted === isCounted) return;

  const user = findRow(state.users, { id: item.userId });
  const pointDelta = isCounted ? pointEvent.award.points : -pointEvent.award.points;
  pointEvent.isCounted = isCounted;
  user.points += pointDelta;
  if (pointEvent.createdAt >= getWeekStart(Date.now())) user.weeklyPoints += pointDelta;
}

export function forfeitPoints(state, item) {
  setPointsCounted(state, item, false);
  for (const pointEvent of listRows(state.pointEvents, { refId: item.id })) {
    pointEvent.isForfeited = true;
  }
}

function awardPoints(state, { kind, targetId, report }) {
  const { id: refId, userId, observedAt, createdAt, isOutlier } = report;
  const earningEvents = listRows(state.pointEvents, { userId }).filter(
    ({ award }) => award.points > 0,
  );
  const lastAwardedAt = listRows(earningEvents, { kind, targetId }).at(-1)?.createdAt ?? null;
  const pointsAwardedToday = earningEvents
    .filter((pointEvent) => pointEvent.createdAt >= getDayStart(createdAt))
    .reduce((total, { award }) => total + award.points, 0);
  const award = calculateAward(
    { kind, observedAt, isOutlier, lastAwardedAt, pointsAwardedToday },
    Date.now(),
  );

  insertRow(state.pointEvents, {
    userId,
    kind,
    targetId,
    refId,
    award,
    createdAt,
    isCounted: false,
    isForfeited: false,
  });
  setPointsCounted(state, report, true);
}

/** Returns the fields that every new report has. */
export function buildReportFields(user, { id, ageSeconds = 0 }) {
  return {
    id,
    userId: user.id,
    status: 'visible',
    createdAt: new Date(Date.now()),
    observedAt: new Date(Date.now() - ageSeconds * SECOND_MS),
  };
}

/** Inserts a report and awards its points. `targetId` is the route or station of its cooldown. */
export function insertReport(state, { kind, targetId }, fields) {
  const report = insertRow(state[ITEM_KINDS[kind].tableName], fields);
  awardPoints(state, { kind, targetId, report });
  return report;
}

function serializeReportReply({ state, user }, kind, report) {
  const { replyField, serializeRow } = ITEM_KINDS[kind];
  return { [replyField]: serializeRow(state, report), user: serializeUser(user) };
}

/** `createReport(context, user, input)` runs once for each client-generated id. */
export function createSubmitHandler(kind, createReport) {
  return (request) => {
    const { state, user, body } = request;
    const isNew = !findRow(state.pointEvents, { refId: body.id });
    const report = isNew
      ? createReport(request, user, body)
      : findRow(state[ITEM_KINDS[kind].tableName], { id: body.id });
    if (!report) throw new ApiError(409, 'report_deleted');
    if (report.userId !== user.id) throw new ApiError(409, 'conflict');

    const { award } = findRow(state.pointEvents, { refId: report.id });
    return {
      status: isNew ? 201 : 200,
      body: { ...serializeReportReply(request, kind, report), award },
    };
  };
}

export function createEditHandler(
  kind,
  applyChanges = (_state, report, body) => Object.assign(report, body),
) {
  return (request) => {
    const report = getOwnItem(request, kind);
    applyChanges(request.state, report, request.body);
    ITEM_KINDS[kind].emitChange(request, report);
    return { body: serializeReportReply(request, kind, report) };
  };
}

export function deleteItem(context, kind, item) {
  const { tableName, emitChange } = ITEM_KINDS[kind];
  deleteRows(context.state[tableName], { id: item.id });
  forfeitPoints(context.state, item);
  emitChange(context, item);
}

export function createDeleteHandler(kind) {
  return (request) => deleteItem(request, kind, getOwnItem(request, kind));
}

export function countFlags(state, item) {
  return listRows(state.flags, { itemId: item.id, isDismissed: false }).length;
}

export function flagItem(state, user, item) {
  const flagKey = { itemId: item.id, userId: user.id };
  if (!findRow(state.flags, flagKey)) insertRow(state.flags, { ...flagKey, isDismissed: false });
  if (state.posts.includes(item) && countFlags(state, item) >= AUTO_HIDE_FLAG_COUNT) {
    item.status = 'hidden';
  }
}

export function createFlagHandler(kind) {
  return (request) => flagItem(request.state, request.user, getOtherUsersItem(request, kind));
}
