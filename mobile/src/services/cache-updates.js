// Writes socket events and single-item replies into the cached lists that hold the same data.
import { hashKey } from '@tanstack/react-query';
import {
  getRouteKey,
  getStationKey,
  INCIDENTS_KEY,
  isServerQuery,
  QUEUES_KEY,
  ROUTES_KEY,
  TIMETABLE_KEY,
} from './query-keys';

/** The rest of the reply is no newer than before, so the update time stays. */
function applyPatch(queryClient, queryKey, getPatchedData) {
  const state = queryClient.getQueryState(queryKey);
  if (!state?.data) return;

  queryClient.setQueryData(queryKey, getPatchedData, { updatedAt: state.dataUpdatedAt });
  if (state.isInvalidated) queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Calls `callback` when the query's current request succeeds, and not when a retry does. */
function runAfterReply(queryClient, queryKey, callback) {
  const unsubscribe = queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (!action || query.queryHash !== hashKey(queryKey)) return;
    if (action.manual || action.type === 'invalidate') return;

    unsubscribe();
    if (action.type === 'success') callback();
  });
}

/**
 * Changes part of a cached reply. A reply that is in transit can predate the change, so it is patched
 * too when it arrives. `getPatchedData` must therefore be idempotent.
 */
export function patchQueryData(queryClient, queryKey, getPatchedData) {
  applyPatch(queryClient, queryKey, getPatchedData);
  if (queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching') {
    runAfterReply(queryClient, queryKey, () => applyPatch(queryClient, queryKey, getPatchedData));
  }
}

function replaceById(items, newItem) {
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}

export function applyRoute(queryClient, route) {
  patchQueryData(queryClient, ROUTES_KEY, (data) => ({
    ...data,
    routes: replaceById(data.routes, route),
  }));
}

function applyFareEvent(queryClient, { route }) {
  applyRoute(queryClient, route);
  patchQueryData(queryClient, getRouteKey(route.id), (detail) => ({ ...detail, route }));
  queryClient.invalidateQueries({ queryKey: getRouteKey(route.id) });
}

function applyQueueEvent(queryClient, { stationId, queue }) {
  patchQueryData(queryClient, QUEUES_KEY, (queues) => {
    const otherQueues = queues.filter((otherQueue) => otherQueue.stationId !== stationId);
    return queue ? [...otherQueues, { stationId, ...queue }] : otherQueues;
  });
  queryClient.invalidateQueries({ queryKey: getStationKey(stationId) });
}

function applyNewIncident(queryClient, { incident }) {
  patchQueryData(queryClient, INCIDENTS_KEY, (incidents) => [
    incident,
    ...incidents.filter(({ id }) => id !== incident.id),
  ]);
}

export function applyChangedIncident(queryClient, { incident }) {
  patchQueryData(queryClient, INCIDENTS_KEY, (incidents) => replaceById(incidents, incident));
}

export function applyChangedDeparture(queryClient, { departure }) {
  patchQueryData(queryClient, TIMETABLE_KEY, (timetable) => ({
    ...timetable,
    departures: replaceById(timetable.departures, departure),
  }));
}

export const EVENT_HANDLERS = {
  'fare:new': applyFareEvent,
  'fare:changed': applyFareEvent,
  'queue:new': applyQueueEvent,
  'queue:changed': applyQueueEvent,
  'incident:new': applyNewIncident,
  'incident:changed': (queryClient) => queryClient.invalidateQueries({ queryKey: INCIDENTS_KEY }),
  'departure:changed': applyChangedDeparture,
  'network:changed': (queryClient) => queryClient.invalidateQueries({ predicate: isServerQuery }),
};
