import { listRouteStationIds } from '@trofare/common/routes.js';
import { useRoutes } from '../../../hooks/useRoutes';
import { useTimetable } from '../../../hooks/useTimetable';

/** `dependents` holds `{ id, railLine }` or `{ id, route }` for everything that uses the station. */
export function useStationUsage(stationId) {
  const { routesQuery, routes } = useRoutes();
  const { railLines } = useTimetable();

  const dependents = [
    ...railLines
      .filter(({ stationIds }) => stationIds.includes(stationId))
      .map((railLine) => ({ id: railLine.id, railLine })),
    ...routes
      .filter((route) => listRouteStationIds(route).includes(stationId))
      .map((route) => ({ id: route.id, route })),
  ];
  return { routesQuery, dependents };
}
