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

export function serializePostView(postView) {
  const { author, photoSize, isLiked, isOwn } = postView;
  return { photoSize, isLiked, isOwn, ...serializePost(postView, author) };
}

export function serializePostPage({ items, nextCursor }) {
  return { posts: items.map(serializePostView), nextCursor };
}
