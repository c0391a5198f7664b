import { canFlagDelay } from '@trofare/common/departures.js';
import { getStationRoom } from '@trofare/common/rooms.js';
import { requireAdmin, requireUnsuspended } from '../guards.js';
import { ApiError } from '../replies.js';
import { deleteRows, getRow, insertRow } from '../state.js';

function getTimetable({ state }) {
  const railLines = state.railLines.toSorted((left, right) => left.name.localeCompare(right.name));
  const departures = state.departures.toSorted((left, right) =>
    left.departTime.localeCompare(right.departTime),
  );
  return { body: { railLines, departures } };
}

function postDelay({ state, emitEvent, params }) {
  const departure = getRow(state.departures, params.id, 'departure');
  if (!canFlagDelay(departure, Date.now())) throw new ApiError(409, 'delay_window_closed');

  departure.delayedFlagAt = new Date(Date.now());
  emitEvent('departure:changed', { departure }, [getStationRoom(departure.fromStationId)]);
  return { body: { departure } };
}

function postDeparture({ state, emitEvent, body }) {
  getRow(state.railLines, body.lineId, 'rail_line');
  const departure = insertRow(state.departures, { delayedFlagAt: null, ...body });
  emitEvent('network:changed');
  return { status: 201, body: { departure } };
}

function patchDeparture({ state, emitEvent, params, body }) {
  const departure = Object.assign(getRow(state.departures, params.id, 'departure'), body);
  emitEvent('network:changed');
  return { body: { departure } };
}

function deleteDeparture({ state, emitEvent, params }) {
  const { id } = getRow(state.departures, params.id, 'departure');
  deleteRows(state.departures, { id });
  emitEvent('network:changed');
}

export const DEPARTURE_ENDPOINTS = {
  'GET /departures': [getTimetable],
  'POST /departures/{id}/delay': [requireUnsuspended, postDelay],
  'POST /admin/departures': [requireAdmin, postDeparture],
  'PATCH /admin/departures/{id}': [requireAdmin, patchDeparture],
  'DELETE /admin/departures/{id}': [requireAdmin, deleteDeparture],
};
