import { getRouteRoom, getStationRoom } from '@trofare/common/rooms.js';
import { findReverseRoute } from '@trofare/common/routes.js';
import { resolveClockTime } from '@trofare/common/time.js';
import { useState } from 'react';
import { useProfile } from '../../../hooks/useProfile';
import { useRooms } from '../../../hooks/useRooms';
import { useRoutes } from '../../../hooks/useRoutes';

const RETURN_TRIP_START_TIME = '12:00';

/** Returns the direction of the saved commute to show. `swapDirection` is null without a return route. */
export function useCommute(now) {
  const { user } = useProfile();
  const { routes, routesById } = useRoutes({ isCacheOnly: true });
  const [isSwapped, setIsSwapped] = useState(false);

  const savedRoute = routesById.get(user?.savedRouteId);
  const returnRoute = savedRoute ? findReverseRoute(routes, savedRoute) : null;
  const isAfternoon = now >= resolveClockTime(RETURN_TRIP_START_TIME, now);
  const isReturnTrip = returnRoute !== null && isAfternoon !== isSwapped;
  const route = isReturnTrip ? returnRoute : savedRoute;
  useRooms(route ? [getRouteRoom(route.id), getStationRoom(route.originStationId)] : []);

  return { route, isReturnTrip, swapDirection: returnRoute && (() => setIsSwapped(!isSwapped)) };
}
