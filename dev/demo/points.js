import { getWeekStart } from '@trofare/common/time.js';

/** Sets each demo user's totals to the sum of their point events. */
export async function recalculatePoints({ context, now, userIdsByName }) {
  await context.sequelize.query(
    `UPDATE users
     SET week_start = $weekStart, (points, weekly_points) = (
       SELECT coalesce(sum(points), 0),
              coalesce(sum(points) FILTER (WHERE created_at >= $weekStart), 0)
       FROM point_events
       WHERE user_id = users.id
     )
     WHERE id = ANY($userIds)`,
    { bind: { weekStart: new Date(getWeekStart(now)), userIds: [...userIdsByName.values()] } },
  );
}
