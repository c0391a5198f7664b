import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { getProfileKey } from '../../../services/query-keys';
import { selectUserId } from '../../../store/session.slice';

const CELEBRATION_DURATION_MS = 3500;

function hasLevelRisen(previousUser, user) {
  if (!previousUser || !user) return false;
  return user.level !== previousUser.level && user.points > previousUser.points;
}

/** Calls `handleLevelUp(level)` when the cached profile's level rises. Returns the unsubscribe function. */
function observeLevel(queryClient, userId, handleLevelUp) {
  const getProfileState = () => queryClient.getQueryState(getProfileKey(userId)) ?? {};
  const startTime = Date.now();
  let previousState = getProfileState();

  return queryClient.getQueryCache().subscribe(() => {
    const state = getProfileState();
    // The first refresh after launch brings levels that were reached earlier or on another phone.
    const isFirstRefresh =
      previousState.dataUpdatedAt < startTime && state.dataUpdatedAt >= startTime;
    if (!isFirstRefresh && hasLevelRisen(previousState.data, state.data)) {
      handleLevelUp(state.data.level);
    }
    previousState = state;
  });
}

/** Returns the user's new level for CELEBRATION_DURATION_MS after it rises, and otherwise null. */
export function useLevelUp() {
  const { queryClient } = useServices();
  const userId = useSelector(selectUserId);
  const [newLevel, setNewLevel] = useState(null);

  useEffect(() => observeLevel(queryClient, userId, setNewLevel), [queryClient, userId]);

  useEffect(() => {
    if (!newLevel) return undefined;

    const timer = setTimeout(() => setNewLevel(null), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newLevel]);

  return newLevel;
}
