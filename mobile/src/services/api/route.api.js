import { STARTER_ROUTES } from '@trofare/common/network/index.js';
import { EMPTY_ROUTE_FARE } from '@trofare/common/routes.js';
import { MINUTE_MS } from '@trofare/common/time.js';
import { applyRoute } from '../cache-updates';
import { getRouteKey, ROUTES_KEY } from '../query-keys';

/** `isBundled` tells a route whose fare was never loaded from one that has no fare. */
function createBundledRoutes() {
  const routes = STARTER_ROUTES.map((route) => ({
    ...route,
    ...EMPTY_ROUTE_FARE,
    isBundled: true,
  }));
  return { routes, fareChange: null };
}

export function createRoutesQuery(http) {
  return {
    queryKey: ROUTES_KEY,
    queryFn: async () => (await http.get('/routes')).data,
    initialData: createBundledRoutes,
    initialDataUpdatedAt: 0,
    // This is the largest reply, and the socket keeps the rows on screen current.
    staleTime: 2 * MINUTE_MS,
  };
}

export function createRouteQuery(http, routeId) {
  return {
    queryKey: getRouteKey(routeId),
    async queryFn({ client }) {
      const { data } = await http.get(`/routes/${routeId}`);
      applyRoute(client, data.route);
      return data;
    },
  };
}
