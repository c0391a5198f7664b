import { requireAdmin } from '../guards.js';
import { countFlags, deleteItem, getItem, ITEM_KINDS, setPointsCounted } from '../items.js';
import { ApiError } from '../replies.js';
import { serializeItem, serializeRestriction } from '../serializers.js';
import { deleteRows, findRow, getRow, insertRow, listRows } from '../state.js';

function getReviewItems({ state }) {
  const items = Object.entries(ITEM_KINDS)
    .flatMap(([kind, { tableName, serializeRow }]) =>
      state[tableName].map((item) => ({
        ...serializeRow(state, item),
        kind,
        flagCount: countFlags(state, item),
        isPending: !item.isHiddenByAdmin,
      })),
    )
    .filter(({ flagCount, isPending }) => flagCount > 0 || !isPending);
  const suggestions = state.routeSuggestions.map((suggestion) => ({
    ...serializeItem(state, suggestion),
    kind: 'route_suggestion',
    flagCount: 0,
    isPending: true,
  }));

  const reviewItems = [...items, ...suggestions].sort(
    (left, right) => left.createdAt - right.createdAt,
  );
  return { body: { reviewItems } };
}

function setItemHidden(request, isHidden) {
  const { kind } = request.params;
  const item = getItem(request, kind);
  Object.assign(item, { status: isHidden ? 'hidden' : 'visible', isHiddenByAdmin: isHidden });
  setPointsCounted(request.state, item, !isHidden);
  ITEM_KINDS[kind].emitChange(request, item);
}

function hideItem(request) {
  setItemHidden(request, true);
}

function restoreItem(request) {
  const { state, params } = request;
  setItemHidden(request, false);
  for (const flag of listRows(state.flags, { itemId: params.id })) flag.isDismissed = true;
}

function deleteReviewItem(request) {
  const { kind } = request.params;
  deleteItem(request, kind, getItem(request, kind));
}

function suspendAuthor(request) {
  const { state, params } = request;
  const { userId: authorId } = getItem(request, params.kind);
  if (findRow(state.users, { id: authorId, role: 'admin' })) {
    throw new ApiError(409, 'author_is_admin');
  }
  if (findRow(state.suspensions, { authorId })) return;
  insertRow(state.suspensions, { authorId, createdAt: new Date(Date.now()) });
}

function getSuspensions({ state }) {
  const suspensions = state.suspensions.map((row) => serializeRestriction(state, row)).reverse();
  return { body: { suspensions } };
}

function deleteSuspension({ state, params }) {
  const { id } = getRow(state.suspensions, params.id, 'suspension');
  deleteRows(state.suspensions, { id });
}

export const REVIEW_ENDPOINTS = {
  'GET /admin/review': [requireAdmin, getReviewItems],
  'POST /admin/review/{kind}/{id}/hide': [requireAdmin, hideItem],
  'POST /admin/review/{kind}/{id}/restore': [requireAdmin, restoreItem],
  'POST /admin/review/{kind}/{id}/suspend-author': [requireAdmin, suspendAuthor],
  'DELETE /admin/review/{kind}/{id}': [requireAdmin, deleteReviewItem],
  'GET /admin/suspensions': [requireAdmin, getSuspensions],
  'DELETE /admin/suspensions/{id}': [requireAdmin, deleteSuspension],
};
