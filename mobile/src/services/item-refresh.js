import { selectUserId } from '../store/session.slice';
import { createRouteQuery } from './api/route.api';
import { getRouteKey, getStationKey, getUserKey, INCIDENTS_KEY, QUEUES_KEY } from './query-keys';

/** Refreshes every query that can show `item`, a report or post that was created, edited or removed. */
export function refreshItemQueries({ queryClient, store, http }, kind, item) {
  const publicKeysByKind = {
    fare: [getRouteKey(item.routeId)],
    queue: [QUEUES_KEY, getStationKey(item.stationId)],
    incident: [INCIDENTS_KEY],
    post: [],
  };
  for (const queryKey of [...publicKeysByKind[kind], getUserKey(selectUserId(store.getState()))]) {
    queryClient.invalidateQueries({ queryKey });
  }
  // One route's detail also updates the route list, for a tenth of the list's data.
  if (kind === 'fare') queryClient.prefetchQuery(createRouteQuery(http, item.routeId));
}
