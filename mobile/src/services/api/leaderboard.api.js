import { getUserKey } from '../query-keys';

/** `period` is `week` or `all`. */
export function createLeaderboardQuery(http, userId, period) {
  return {
    queryKey: getUserKey(userId, 'leaderboard', period),
    queryFn: async () => (await http.get('/leaderboard', { params: { period } })).data,
  };
}
