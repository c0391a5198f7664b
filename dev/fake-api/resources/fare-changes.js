import { requireAdmin } from '../guards.js';
import { ApiError } from '../replies.js';
import { deleteRows, findRow, getRow, insertRow } from '../state.js';

export function createFareChange({ state, emitEvent }, { percent, effectiveDate }) {
  if (findRow(state.fareChanges, { effectiveDate })) throw new ApiError(409, 'fare_change_exists');

  const fareChange = insertRow(state.fareChanges, { percent, effectiveDate });
  emitEvent('network:changed');
  return fareChange;
}

function getFareChanges({ state }) {
  const fareChanges = state.fareChanges.toSorted((left, right) =>
    right.effectiveDate.localeCompare(left.effectiveDate),
  );
  return { body: { fareChanges } };
}

function postFareChange(request) {
  return { status: 201, body: { fareChange: createFareChange(request, request.body) } };
}

function deleteFareChange({ state, emitEvent, params }) {
  const { id } = getRow(state.fareChanges, params.id, 'fare_change');
  deleteRows(state.fareChanges, { id });
  emitEvent('network:changed');
}

export const FARE_CHANGE_ENDPOINTS = {
  'GET /admin/fare-changes': [requireAdmin, getFareChanges],
  'POST /admin/fare-changes': [requireAdmin, postFareChange],
  'DELETE /admin/fare-changes/{id}': [requireAdmin, deleteFareChange],
};
