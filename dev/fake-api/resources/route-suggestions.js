import { requireAdmin, requireUnsuspended } from '../guards.js';
import { ApiError } from '../replies.js';
import { deleteRows, findRow, getRow, insertRow } from '../state.js';
import { postRoute } from './routes.js';

export function createRouteSuggestion({ state }, user, input) {
  const { originStationId = null, destStationId = null, note } = input;
  if (findRow(state.routes, { originStationId, destStationId })) {
    throw new ApiError(409, 'route_exists');
  }

  const suggestionKey = {
    userId: user.id,
    originName: input.originName ?? getRow(state.stations, originStationId, 'station').name,
    destName: input.destName ?? getRow(state.stations, destStationId, 'station').name,
  };
  deleteRows(state.routeSuggestions, suggestionKey);
  return insertRow(state.routeSuggestions, {
    ...suggestionKey,
    originStationId,
    destStationId,
    note: note || null,
    createdAt: new Date(Date.now()),
  });
}

function postSuggestion(request) {
  const { userId, ...routeSuggestion } = createRouteSuggestion(request, request.user, request.body);
  return { status: 201, body: { routeSuggestion } };
}

function deleteSuggestion({ state, params }) {
  const { id } = getRow(state.routeSuggestions, params.id, 'route_suggestion');
  deleteRows(state.routeSuggestions, { id });
}

function acceptSuggestion(request) {
  getRow(request.state.routeSuggestions, request.params.id, 'route_suggestion');
  const reply = postRoute(request);
  deleteSuggestion(request);
  return reply;
}

export const ROUTE_SUGGESTION_ENDPOINTS = {
  'POST /route-suggestions': [requireUnsuspended, postSuggestion],
  'POST /admin/route-suggestions/{id}/accept': [requireAdmin, acceptSuggestion],
  'DELETE /admin/route-suggestions/{id}': [requireAdmin, deleteSuggestion],
};
