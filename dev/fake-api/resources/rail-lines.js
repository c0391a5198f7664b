import { requireAdmin } from '../guards.js';
import { deleteRows, getRow, insertRow } from '../state.js';

const DEFAULT_FIELDS = { timetableSource: null, timetableDate: null, isConfirmed: true };

function postRailLine({ state, emitEvent, body }) {
  const railLine = insertRow(state.railLines, { ...DEFAULT_FIELDS, ...body });
  emitEvent('network:changed');
  return { status: 201, body: { railLine } };
}

function patchRailLine({ state, emitEvent, params, body }) {
  const railLine = Object.assign(getRow(state.railLines, params.id, 'rail_line'), body);
  emitEvent('network:changed');
  return { body: { railLine } };
}

function deleteRailLine({ state, emitEvent, params }) {
  const { id } = getRow(state.railLines, params.id, 'rail_line');
  deleteRows(state.departures, { lineId: id });
  deleteRows(state.railLines, { id });
  emitEvent('network:changed');
}

export const RAIL_LINE_ENDPOINTS = {
  'POST /admin/rail-lines': [requireAdmin, postRailLine],
  'PATCH /admin/rail-lines/{id}': [requireAdmin, patchRailLine],
  'DELETE /admin/rail-lines/{id}': [requireAdmin, deleteRailLine],
};
