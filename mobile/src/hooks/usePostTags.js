import { useRoutes } from './useRoutes';
import { useStations } from './useStations';

export const TAG_ICONS = { station: 'map-marker', route: 'transit-connection-variant' };

/**
 * Returns `findTag({ stationId, routeId })`, which gives `{ icon, label, screenName, params }`, or
 * null when there is no tag or its station or route was removed.
 */
export function usePostTags() {
  const { stationsById } = useStations();
  const { routesById } = useRoutes({ isCacheOnly: true });

  return function findTag({ stationId, routeId }) {
    if (routesById.has(routeId)) {
      const { label } = routesById.get(routeId);
      return { icon: TAG_ICONS.route, label, screenName: 'RouteDetail', params: { routeId } };
    }
    if (stationsById.has(stationId)) {
      const label = stationsById.get(stationId).name;
      return { icon: TAG_ICONS.station, label, screenName: 'StationDetail', params: { stationId } };
    }
    return null;
  };
}
