import { LEADERBOARD_SIZE } from '@trofare/common/points.js';
import { getWeekStart } from '@trofare/common/time.js';
import { Op } from 'sequelize';
import { getUser } from './user.service.js';

/** Describes how `period` scores users: the column, its extra filter and one user's score. */
function createScoring(period, now) {
  if (period === 'all') return { column: 'points', where: {}, getPoints: (user) => user.points };

  return {
    column: 'weeklyPoints',
    where: { weekStart: getWeekStart(now) },
    getPoints: (user) => user.getWeeklyPoints(now),
  };
}

function matchPointsAbove({ column, where }, points) {
  return { ...where, [column]: { [Op.gt]: points } };
}

async function listTopEntries({ models }, scoring) {
  const { column } = scoring;
  const users = await models.User.findAll({
    attributes: ['displayName', 'points', 'weeklyPoints'],
    where: matchPointsAbove(scoring, 0),
    order: [[column, 'DESC'], 'displayNameKey'],
    limit: LEADERBOARD_SIZE,
    raw: true,
  });
  // Equal points share the rank of the first user who has them.
  const scores = users.map((user) => user[column]);
  return users.map((user) => ({
    user,
    points: user[column],
    rank: scores.indexOf(user[column]) + 1,
  }));
}

/** Returns null for a user with 0 points, who is unranked. */
async function findOwnEntry(context, scoring, userId) {
  const user = await getUser(context, userId);
  const points = scoring.getPoints(user);
  if (points === 0) return null;

  const higherUserCount = await context.models.User.count({
    where: matchPointsAbove(scoring, points),
  });
  return { user, points, rank: higherUserCount + 1 };
}

/** `userId` is undefined for a guest. */
export async function getLeaderboard(context, { period, userId }) {
  const scoring = createScoring(period, context.clock.now());
  const [topEntries, ownEntry] = await Promise.all([
    listTopEntries(context, scoring),
    userId ? findOwnEntry(context, scoring, userId) : null,
  ]);
  return { topEntries, ownEntry };
}
