import { isPostEditable } from '@trofare/common/posts.js';
import { allowGuest, requireSession, requireUnsuspended } from '../guards.js';
import { createDeleteHandler, createFlagHandler, getOtherUsersItem, getOwnItem } from '../items.js';
import { ApiError, slicePage } from '../replies.js';
import { serializePostView } from '../serializers.js';
import { deleteRows, findRow, getRow, insertRow, listRows } from '../state.js';

export function createPost(
  state,
  user,
  { id, text, photoKey = null, stationId = null, routeId = null },
) {
  if (photoKey) getRow(listRows(state.photos, { userId: user.id }), photoKey, 'photo');
  if (stationId) getRow(state.stations, stationId, 'station');
  if (routeId) getRow(state.routes, routeId, 'route');

  return insertRow(state.posts, {
    id,
    userId: user.id,
    text: text || null,
    photoKey,
    stationId,
    routeId,
    likeCount: 0,
    status: 'visible',
    createdAt: new Date(Date.now()),
  });
}

export function createPostPageReply({ state, user, query }, isListed) {
  const { pageRows, nextCursor } = slicePage(state.posts, query.cursor, isListed);
  const posts = pageRows.map((post) => serializePostView(state, post, user));
  return { body: { posts, nextCursor } };
}

function getFeed(request) {
  const blocks = listRows(request.state.blocks, { userId: request.user?.id });
  return createPostPageReply(
    request,
    ({ status, userId }) => status === 'visible' && !findRow(blocks, { authorId: userId }),
  );
}

function publishPost({ state, user, body }) {
  const earlierPost = findRow(state.posts, { id: body.id });
  const post = earlierPost ?? createPost(state, user, body);
  if (post.userId !== user.id) throw new ApiError(409, 'conflict');
  return { status: earlierPost ? 200 : 201, body: { post: serializePostView(state, post, user) } };
}

function patchPost(request) {
  const { state, user, body } = request;
  const post = getOwnItem(request, 'post');
  if (!isPostEditable(post, Date.now())) throw new ApiError(409, 'edit_window_closed');
  return { body: { post: serializePostView(state, Object.assign(post, body), user) } };
}

function getVisiblePost(state, id) {
  return getRow(listRows(state.posts, { status: 'visible' }), id, 'post');
}

function putLike({ state, user, params }) {
  const post = getVisiblePost(state, params.id);
  const like = { postId: post.id, userId: user.id };
  if (findRow(state.likes, like)) return;
  insertRow(state.likes, like);
  post.likeCount += 1;
}

function deleteLike({ state, user, params }) {
  const like = { postId: params.id, userId: user.id };
  getVisiblePost(state, params.id).likeCount -= listRows(state.likes, like).length;
  deleteRows(state.likes, like);
}

function blockAuthor(request) {
  const { state, user } = request;
  const blockKey = { userId: user.id, authorId: getOtherUsersItem(request, 'post').userId };
  if (findRow(state.blocks, blockKey)) return;
  insertRow(state.blocks, { ...blockKey, createdAt: new Date(Date.now()) });
}

export const POST_ENDPOINTS = {
  'GET /posts': [allowGuest, getFeed],
  'POST /posts': [requireUnsuspended, publishPost],
  'PATCH /posts/{id}': [requireUnsuspended, patchPost],
  'DELETE /posts/{id}': [requireSession, createDeleteHandler('post')],
  'PUT /posts/{id}/like': [requireUnsuspended, putLike],
  'DELETE /posts/{id}/like': [requireSession, deleteLike],
  'POST /posts/{id}/flag': [requireUnsuspended, createFlagHandler('post')],
  'POST /posts/{id}/block-author': [requireSession, blockAuthor],
};
