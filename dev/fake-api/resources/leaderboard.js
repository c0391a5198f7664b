import { LEADERBOARD_SIZE } from '@trofare/common/points.js';
import { allowGuest } from '../guards.js';
import { serializeAuthor } from '../serializers.js';

function getLeaderboard({ state, user, query }) {
  const fieldName = query.period === 'all' ? 'points' : 'weeklyPoints';
  const rankedUsers = state.users
    .filter((row) => row[fieldName] > 0)
    .sort(
      (left, right) =>
        right[fieldName] - left[fieldName] || left.displayName.localeCompare(right.displayName),
    );
  const entries = rankedUsers.map(({ id, [fieldName]: points }) => ({
    ...serializeAuthor(state, id),
    points,
    rank: rankedUsers.findIndex((row) => row[fieldName] === points) + 1,
  }));

  return {
    body: {
      leaderboardEntries: entries.slice(0, LEADERBOARD_SIZE),
      ownEntry: entries[rankedUsers.indexOf(user)] ?? null,
    },
  };
}

export const LEADERBOARD_ENDPOINTS = { 'GET /leaderboard': [allowGuest, getLeaderboard] };
