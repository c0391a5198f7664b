import { useProfile } from './useProfile';
import { useRoutes } from './useRoutes';

/** Returns the route of the user's saved commute from the cache, or undefined. */
export function useSavedRoute() {
  const { user } = useProfile();
  return useRoutes({ isCacheOnly: true }).routesById.get(user?.savedRouteId);
}
