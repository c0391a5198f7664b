import { useRoutes } from '../../../hooks/useRoutes';
import { useLiveQuery } from '../../../hooks/useScreenQuery';
import { useServices } from '../../../hooks/useServices';
import { createRouteQuery } from '../../../services/api/route.api';

/**
 * `route` comes from the cached list when it can, so that the fare shows before the detail loads.
 * Each loaded detail is written into that list, which is therefore never the older of the two.
 * `fareQuery` dates the fare on screen.
 */
export function useRouteDetail(routeId) {
  const detailQuery = useLiveQuery(createRouteQuery(useServices().http, routeId));
  const { routesQuery, routesById } = useRoutes({ isCacheOnly: true });

  return {
    detailQuery,
    fareQuery: detailQuery.data ? detailQuery : routesQuery,
    route: routesById.get(routeId) ?? detailQuery.data?.route,
    isRemoved: detailQuery.error?.status === 404,
  };
}
