import { requireSession, requireUnsuspended } from '../guards.js';
import { deleteItem, ITEM_KINDS } from '../items.js';
import { listActiveIncidents } from '../queries.js';
import { ApiError, slicePage } from '../replies.js';
import { serializeRestriction, serializeUser } from '../serializers.js';
import { deleteRows, findRow, getRow, listRows } from '../state.js';
import { createPostPageReply } from './posts.js';

function getMe({ user }) {
  return { body: { user: serializeUser(user) } };
}

function updateMe(request) {
  const { state, user, body } = request;
  if (body.savedRouteId) getRow(state.routes, body.savedRouteId, 'route');
  if (body.displayName) {
    requireUnsuspended(request);
    const isTaken = state.users.some(
      ({ id, displayName }) =>
        id !== user.id && displayName.toLowerCase() === body.displayName.toLowerCase(),
    );
    if (isTaken) throw new ApiError(409, 'display_name_taken');
  }
  Object.assign(user, body);
  return getMe(request);
}

function deleteMe(request) {
  const { state, user } = request;
  const ownFields = { userId: user.id };
  for (const [kind, { tableName }] of Object.entries(ITEM_KINDS)) {
    for (const item of listRows(state[tableName], ownFields)) deleteItem(request, kind, item);
  }
  for (const rows of Object.values(state).filter(Array.isArray)) deleteRows(rows, ownFields);
  deleteRows(state.blocks, { authorId: user.id });
  deleteRows(state.users, { id: user.id });
}

function putPushToken({ state, session, body }) {
  session.pushToken = body.token;
  return { body: { isPushEnabled: state.isPushEnabled } };
}

function deletePushToken({ session }) {
  session.pushToken = null;
}

function getItemCounts({ state, user }) {
  const countEntries = Object.entries(ITEM_KINDS).map(([kind, { tableName }]) => [
    kind,
    listRows(state[tableName], { userId: user.id }).length,
  ]);
  return { body: { itemCounts: Object.fromEntries(countEntries) } };
}

function getReports({ state, user, query }) {
  const { tableName, serializeRow } = ITEM_KINDS[query.kind];
  const { pageRows, nextCursor } = slicePage(
    state[tableName],
    query.cursor,
    ({ userId }) => userId === user.id,
  );
  return { body: { reports: pageRows.map((report) => serializeRow(state, report)), nextCursor } };
}

function getPosts(request) {
  return createPostPageReply(request, ({ userId }) => userId === request.user.id);
}

function getIncidentIds({ state, user }) {
  const incidents = listActiveIncidents(state);
  const reportedIncidentIds = listRows(incidents, { userId: user.id }).map(({ id }) => id);
  const confirmedIncidentIds = incidents
    .map(({ id }) => id)
    .filter((incidentId) => findRow(state.confirmations, { incidentId, userId: user.id }));
  return { body: { reportedIncidentIds, confirmedIncidentIds } };
}

function getBlocks({ state, user }) {
  const blocks = listRows(state.blocks, { userId: user.id }).reverse();
  return { body: { blocks: blocks.map((block) => serializeRestriction(state, block)) } };
}

function deleteBlock({ state, user, params }) {
  deleteRows(state.blocks, { id: params.id, userId: user.id });
}

export const ME_ENDPOINTS = {
  'GET /me': [requireSession, getMe],
  'PATCH /me': [requireSession, updateMe],
  'DELETE /me': [requireSession, deleteMe],
  'PUT /me/push-token': [requireSession, putPushToken],
  'DELETE /me/push-token': [requireSession, deletePushToken],
  'GET /me/item-counts': [requireSession, getItemCounts],
  'GET /me/reports': [requireSession, getReports],
  'GET /me/posts': [requireSession, getPosts],
  'GET /me/incident-ids': [requireSession, getIncidentIds],
  'GET /me/blocks': [requireSession, getBlocks],
  'DELETE /me/blocks/{id}': [requireSession, deleteBlock],
};
