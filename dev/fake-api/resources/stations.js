import { groupByKey } from '@trofare/common/collections.js';
import { QUEUE_HISTORY_INTERVAL_MS } from '@trofare/common/queue-history.js';
import { QUEUE_HISTORY_MS } from '@trofare/common/queues.js';
import { listRouteStationIds } from '@trofare/common/routes.js';
import { calculateAgeMs } from '@trofare/common/time.js';
import { requireAdmin } from '../guards.js';
import { findStationQueue, listVisibleReports } from '../queries.js';
import { ApiError } from '../replies.js';
import { serializeQueue, serializeQueueReport } from '../serializers.js';
import { deleteRows, getRow, insertRow } from '../state.js';

function getStations({ state }) {
  return { body: { stations: state.stations } };
}

function getStation({ state, params }) {
  const reports = listVisibleReports(state.queueReports, { stationId: params.id }).filter(
    ({ observedAt }) => calculateAgeMs(observedAt, Date.now()) <= QUEUE_HISTORY_MS,
  );
  const reportsByInterval = groupByKey(reports, ({ observedAt }) =>
    Math.floor(observedAt / QUEUE_HISTORY_INTERVAL_MS),
  );
  return {
    body: {
      station: getRow(state.stations, params.id, 'station'),
      queue: serializeQueue(findStationQueue(state, params.id)),
      queueReports: reports.map((report) => serializeQueueReport(state, report)),
      queueHistory: [...reportsByInterval.values()].map(([newest]) => serializeQueue(newest)),
    },
  };
}

function postStation({ state, emitEvent, body }) {
  const station = insertRow(state.stations, { aliases: [], area: null, ...body });
  emitEvent('network:changed');
  return { status: 201, body: { station } };
}

function patchStation({ state, emitEvent, params, body }) {
  const station = Object.assign(getRow(state.stations, params.id, 'station'), body);
  emitEvent('network:changed');
  return { body: { station } };
}

function deleteStation({ state, emitEvent, params }) {
  const { id } = getRow(state.stations, params.id, 'station');
  const usedIds = [
    ...state.routes.flatMap(listRouteStationIds),
    ...state.railLines.flatMap(({ stationIds }) => stationIds),
  ];
  if (usedIds.includes(id)) throw new ApiError(409, 'station_in_use');

  deleteRows(state.stations, { id });
  emitEvent('network:changed');
}

export const STATION_ENDPOINTS = {
  'GET /stations': [getStations],
  'GET /stations/{id}': [getStation],
  'POST /admin/stations': [requireAdmin, postStation],
  'PATCH /admin/stations/{id}': [requireAdmin, patchStation],
  'DELETE /admin/stations/{id}': [requireAdmin, deleteStation],
};
