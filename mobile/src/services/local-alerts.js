// The commute alerts that a phone schedules for itself when the server does not push to it.
import { buildCommuteAlert, listCommuteTimes } from '@trofare/common/alerts.js';
import { findReverseRoute } from '@trofare/common/routes.js';
import { MINUTE_MS } from '@trofare/common/time.js';
import { createQueuesQuery } from './api/queue.api';
import { createRouteQuery, createRoutesQuery } from './api/route.api';

// 30 alerts. iOS keeps at most 64.
const SCHEDULED_DAY_COUNT = 21;

/** Reuses a recent reply, and rejects at once when offline. */
export function fetchAlertQuery(queryClient, query) {
  return queryClient.fetchQuery({
    ...query,
    staleTime: 10 * MINUTE_MS,
    networkMode: 'always',
    retry: false,
  });
}

/**
 * Refreshes the cached commute, and resolves to `{ route, routes, queues }`. Each direction's detail
 * updates the route list, for much less data than the list.
 */
export async function fetchCommute({ http, queryClient }, routeId) {
  const getCachedRoutes = async () =>
    (await queryClient.ensureQueryData(createRoutesQuery(http))).routes;

  const { route } = await fetchAlertQuery(queryClient, createRouteQuery(http, routeId));
  const returnRoute = findReverseRoute(await getCachedRoutes(), route);
  if (returnRoute) await fetchAlertQuery(queryClient, createRouteQuery(http, returnRoute.id));
  const queues = await fetchAlertQuery(queryClient, createQueuesQuery(http));
  return { route, routes: await getCachedRoutes(), queues };
}

/** `commute` is `{ route, routes, queues }`. */
export function buildLocalAlerts(user, commute, now) {
  return listCommuteTimes(user, SCHEDULED_DAY_COUNT, now).map(({ slot, dueAt }) => ({
    ...buildCommuteAlert({ ...commute, slot, dueAt, isLocal: true }),
    dueAt,
  }));
}

export async function replaceLocalAlerts(device, alerts) {
  await device.notifications.replaceScheduledAlerts(alerts);
  await device.backgroundRefresh.setEnabled(alerts.length > 0);
}
