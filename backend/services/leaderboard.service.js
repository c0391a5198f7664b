// An entry is `{ rank, score, displayName, points }`. `score` is the points of the period.
import { LEADERBOARD_SIZE } from '@trofare/common/points.js';
import { getWeekStart } from '@trofare/common/time.js';
import { selectRows } from './row.service.js';

const PERIODS = {
  all: { column: 'points', condition: 'points > 0', getStart: () => 0 },
  week: {
    column: 'weekly_points',
    condition: 'weekly_points > 0 AND week_start = $periodStart',
    getStart: getWeekStart,
  },
};

async function listTopEntries(context, { column, condition }, periodStart) {
  const users = await selectRows(
    context,
    `SELECT display_name AS "displayName", points, ${column} AS score
     FROM users
     WHERE ${condition}
     ORDER BY score DESC, display_name_key
     LIMIT ${LEADERBOARD_SIZE}`,
    { periodStart },
  );
  // Equal scores share the rank of the first user who has them.
  const scores = users.map(({ score }) => score);
  return users.map((user) => ({ rank: scores.indexOf(user.score) + 1, ...user }));
}

/** Returns null for a user with 0 points, who is unranked. */
async function findOwnEntry(context, { column, condition }, periodStart, userId) {
  const [entry = null] = await selectRows(
    context,
    `SELECT display_name AS "displayName", points, ${column} AS score,
            (SELECT 1 + coalesce(sum(user_count), 0)::int
             FROM score_counts
             WHERE period_start = $periodStart AND score_counts.points > users.${column}) AS rank
     FROM users
     WHERE id = $userId AND ${condition}`,
    { periodStart, userId },
  );
  return entry;
}

/** `userId` is undefined for a guest. */
export async function getLeaderboard(context, { period: periodName, userId }) {
  const period = PERIODS[periodName];
  const periodStart = new Date(period.getStart(context.clock.now()));
  const [topEntries, ownEntry] = await Promise.all([
    listTopEntries(context, period, periodStart),
    userId ? findOwnEntry(context, period, periodStart, userId) : null,
  ]);
  return { topEntries, ownEntry };
}
