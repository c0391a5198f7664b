import { getWeekStart } from '@trofare/common/time.js';
import { useSelector } from 'react-redux';
import { createLeaderboardQuery } from '../services/api/leaderboard.api';
import { selectUserId } from '../store/session.slice';
import { useNow } from './useNow';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

const EMPTY_LEADERBOARD = { leaderboardEntries: [], ownEntry: null };

/** `leaderboard` is undefined until it has loaded. A cached week empties on Monday at 00:00. */
export function useLeaderboard(period) {
  const { http } = useServices();
  const userId = useSelector(selectUserId);
  const weekStart = getWeekStart(useNow());
  const leaderboardQuery = useScreenQuery(createLeaderboardQuery(http, userId, period));
  const { data, dataUpdatedAt } = leaderboardQuery;
  const isEarlierWeek = period === 'week' && dataUpdatedAt < weekStart;

  return { leaderboardQuery, leaderboard: data && isEarlierWeek ? EMPTY_LEADERBOARD : data };
}
