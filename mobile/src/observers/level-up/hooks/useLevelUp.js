import { hashKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { getProfileKey } from '../../../services/query-keys';
import { selectUserId } from '../../../store/session.slice';

const BANNER_DURATION_MS = 3500;

function hasLevelRisen(previousUser, user) {
  if (!previousUser) return false;
  return user.level !== previousUser.level && user.points > previousUser.points;
}

/** Calls `handleLevelUp(level)` when the cached profile's level rises. Returns the unsubscribe function. */
function observeLevel(queryClient, userId, handleLevelUp) {
  const profileKey = getProfileKey(userId);
  let previousUser = queryClient.getQueryData(profileKey);
  let hasFetched = false;

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== 'success' || query.queryHash !== hashKey(profileKey)) return;

    // The first fetch brings levels that were reached before launch or on another phone. `manual`
    // marks a profile that came with the reply to a write instead.
    const isFirstFetch = !action.manual && !hasFetched;
    if (isFirstFetch) hasFetched = true;
    else if (hasLevelRisen(previousUser, action.data)) handleLevelUp(action.data.level);
    previousUser = action.data;
  });
}

/** Returns the user's new level for BANNER_DURATION_MS after it rises, and otherwise null. */
export function useLevelUp() {
  const { queryClient } = useServices();
  const userId = useSelector(selectUserId);
  const [newLevel, setNewLevel] = useState(null);

  useEffect(() => observeLevel(queryClient, userId, setNewLevel), [queryClient, userId]);

  useEffect(() => {
    if (!newLevel) return undefined;

    const timer = setTimeout(() => setNewLevel(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newLevel]);

  return newLevel;
}
