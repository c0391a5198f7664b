import { serializeAuthor } from './user.serializer.js';

export function serializePost(post, author) {
  return {
    id: post.id,
    text: post.text,
    photoKey: post.photoKey,
    stationId: post.stationId,
    routeId: post.routeId,
    likeCount: post.likeCount,
    status: post.status,
    createdAt: post.createdAt,
    author: serializeAuthor(author),
  };
}

export function serializePostView({ post, isLiked, isOwn }) {
  return {
    ...serializePost(post, post.author),
    photoSize: post.photoKey && { width: post.photo.width, height: post.photo.height },
    isLiked,
    isOwn,
  };
}

export function serializePostPage({ postViews, nextCursor }) {
  return { posts: postViews.map(serializePostView), nextCursor };
}
