import { getUserKey } from '../query-keys';

/** `period` is `week` or `all`. `weekStart` keeps an earlier week's cached ranks from showing. */
export function createLeaderboardQuery(http, userId, { period, weekStart }) {
  return {
    queryKey: getUserKey(userId, 'leaderboard', period === 'week' ? weekStart : period),
    queryFn: async () => (await http.get('/leaderboard', { params: { period } })).data,
  };
}
