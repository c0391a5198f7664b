import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createProfileQuery } from '../services/api/profile.api';
import { createQueuesQuery } from '../services/api/queue.api';
import { createRoutesQuery } from '../services/api/route.api';
import { selectUserId } from '../store/session.slice';
import { useCachedData } from './useCachedData';
import { useServices } from './useServices';

/** `commute` is `{ route, routes, queues }`, null when none is saved, or undefined until it is known. */
export function useCachedCommute() {
  const { http } = useServices();
  const userId = useSelector(selectUserId);
  const user = useCachedData(createProfileQuery(http, userId));
  const { routes } = useCachedData(createRoutesQuery(http));
  const queues = useCachedData(createQueuesQuery(http));
  const savedRouteId = userId === null ? null : user?.savedRouteId;

  const commute = useMemo(() => {
    if (savedRouteId === null) return null;

    const route = routes.find(({ id }) => id === savedRouteId);
    return route && { route, routes, queues: queues ?? [] };
  }, [savedRouteId, routes, queues]);
  return { user, commute };
}
