// A post view is a post as one viewer sees it, with its `author`, `photoSize`, `isLiked` and `isOwn`.
import { createNotFoundError } from '../utils/errors.js';
import { createPage, PAGE_QUERY_LIMIT } from './page.service.js';
import { selectRows } from './row.service.js';

/** Returns `{ items, nextCursor }` for the posts that match the SQL `condition`. */
async function findPostViewPage(context, condition, { viewerId = null, cursor = null, postId }) {
  const rows = await selectRows(
    context,
    `SELECT id, sequence_number AS "sequenceNumber", text, photo_key AS "photoKey",
            station_id AS "stationId", route_id AS "routeId", like_count AS "likeCount", status,
            created_at AS "createdAt", user_id IS NOT DISTINCT FROM $viewerId AS "isOwn",
            (SELECT json_build_object('displayName', display_name, 'points', points)
             FROM users WHERE id = posts.user_id) AS author,
            (SELECT json_build_object('width', width, 'height', height)
             FROM photos WHERE key = photo_key) AS "photoSize",
            EXISTS (SELECT FROM likes WHERE post_id = posts.id AND user_id = $viewerId) AS "isLiked"
     FROM posts
     WHERE ${condition} AND ($cursor::bigint IS NULL OR sequence_number < $cursor)
     ORDER BY sequence_number DESC
     LIMIT ${PAGE_QUERY_LIMIT}`,
    { viewerId, cursor, postId },
  );
  return createPage(rows);
}

/** `viewerId` is undefined for a guest. */
export function getFeedPage(context, { viewerId, cursor }) {
  const condition = `status = 'visible'
    AND user_id NOT IN (SELECT author_id FROM blocks WHERE blocks.user_id = $viewerId)`;
  return findPostViewPage(context, condition, { viewerId, cursor });
}

/** Includes the user's hidden posts. */
export function getUserPostPage(context, userId, { cursor }) {
  return findPostViewPage(context, 'user_id = $viewerId', { viewerId: userId, cursor });
}

export async function getPostView(context, viewerId, postId) {
  const { items } = await findPostViewPage(context, 'id = $postId', { viewerId, postId });
  if (items.length === 0) throw createNotFoundError('post', postId);
  return items[0];
}
