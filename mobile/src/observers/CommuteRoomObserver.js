import { getRouteRoom, getStationRoom } from '@trofare/common/rooms.js';
import { useEffect } from 'react';
import { useCachedCommute } from '../hooks/useCachedCommute';
import { useServices } from '../hooks/useServices';

/** Receives the commute's socket events on every screen, for the alerts and the watch. */
export function CommuteRoomObserver() {
  const { socketClient } = useServices();
  const { id: routeId, originStationId } = useCachedCommute().commute?.route ?? {};

  useEffect(() => {
    if (!routeId) return undefined;
    return socketClient.subscribeToRooms([getRouteRoom(routeId), getStationRoom(originStationId)]);
  }, [socketClient, routeId, originStationId]);

  return null;
}
