import { getWeekStart } from '@trofare/common/time.js';
import { useSelector } from 'react-redux';
import { createLeaderboardQuery } from '../services/api/leaderboard.api';
import { selectUserId } from '../store/session.slice';
import { useNow } from './useNow';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** `leaderboard` is undefined until it has loaded. A cached week expires on Monday at 00:00. */
export function useLeaderboard(period) {
  const { http } = useServices();
  const userId = useSelector(selectUserId);
  const weekStart = getWeekStart(useNow());
  const leaderboardQuery = useScreenQuery(
    createLeaderboardQuery(http, userId, { period, weekStart }),
  );

  return { leaderboardQuery, leaderboard: leaderboardQuery.data };
}
