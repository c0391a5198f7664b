import { describeIncidentLocation } from '../utils/descriptions';
import { useRoutes } from './useRoutes';
import { useStations } from './useStations';

/** Names the route, station or location of a report or post, or of its unsent body, if it has one. */
export function useItemTargetName(kind, item) {
  const { stations, stationsById } = useStations();
  const { routesById } = useRoutes({ isCacheOnly: true });
  if (kind === 'incident') return describeIncidentLocation(item, stations);
  return routesById.get(item.routeId)?.label ?? stationsById.get(item.stationId)?.name;
}
