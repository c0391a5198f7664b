import { calculateAward, calculateLevel, POINT_COOLDOWN_MS } from '@trofare/common/points.js';
import { getDayStart, getWeekStart } from '@trofare/common/time.js';
import { publishChangedAuthor } from './event.service.js';
import { selectRows } from './row.service.js';

/** `user` must be locked. `earnedAt` decides whether the change belongs to the current week. */
async function addUserPoints(scope, user, pointDelta, earnedAt) {
  if (pointDelta === 0) return;

  const { transaction, now } = scope;
  if (calculateLevel(user.points + pointDelta) !== calculateLevel(user.points)) {
    transaction.afterCommit(() => publishChangedAuthor(scope, user.id));
  }

  const weekStart = getWeekStart(now);
  const weeklyDelta = earnedAt >= weekStart ? pointDelta : 0;
  await user.update(
    {
      points: user.points + pointDelta,
      weeklyPoints: user.getWeeklyPoints(now) + weeklyDelta,
      weekStart,
    },
    { transaction },
  );
}

async function loadAwardHistory(scope, { userId, kind, targetId }) {
  const dayStart = getDayStart(scope.now);
  const [history] = await selectRows(
    scope,
    `SELECT coalesce(sum(awarded_points) FILTER (WHERE created_at >= $dayStart), 0)::int
              AS "pointsAwardedToday",
            max(created_at) FILTER (WHERE kind = $kind AND target_id IS NOT DISTINCT FROM $targetId)
              AS "lastAwardedAt"
     FROM point_events
     WHERE user_id = $userId AND created_at >= $historyStart AND awarded_points > 0`,
    {
      userId,
      kind,
      targetId,
      dayStart: new Date(dayStart),
      historyStart: new Date(dayStart - POINT_COOLDOWN_MS),
    },
  );
  return history;
}

/** Records the point event of a new `report` and returns its award. `user` must be locked. */
export async function awardPoints(scope, user, { kind, targetId, report }) {
  const { models, transaction, now } = scope;
  const cooldownKey = { userId: user.id, kind, targetId };
  const history = await loadAwardHistory(scope, cooldownKey);
  const award = calculateAward(
    { ...history, kind, observedAt: report.observedAt, isOutlier: report.isOutlier },
    now,
  );

  await models.PointEvent.create(
    { ...cooldownKey, ...award, refId: report.id, awardedPoints: award.points, createdAt: now },
    { transaction, returning: false },
  );
  await addUserPoints(scope, user, award.points, now);
  return award;
}

async function changePointEvent(scope, user, refId, getChanges) {
  const { models, transaction } = scope;
  const pointEvent = await models.PointEvent.findOne({ where: { refId }, transaction });
  const previousPoints = pointEvent.points;
  await pointEvent.update(getChanges(pointEvent), { transaction });
  await addUserPoints(scope, user, pointEvent.points - previousPoints, pointEvent.createdAt);
}

/** Removes a report's points permanently. */
export function forfeitPoints(scope, user, reportId) {
  return changePointEvent(scope, user, reportId, () => ({ points: 0, isForfeited: true }));
}

/** Removes a report's points until restorePoints returns them. */
export function withholdPoints(scope, user, reportId) {
  return changePointEvent(scope, user, reportId, () => ({ points: 0 }));
}

export function restorePoints(scope, user, reportId) {
  return changePointEvent(scope, user, reportId, ({ isForfeited, awardedPoints }) => ({
    points: isForfeited ? 0 : awardedPoints,
  }));
}
