import { serializePostPage, serializePostView } from '../serializers/post.serializer.js';
import { blockPostAuthor } from '../services/block.service.js';
import { getFeedPage } from '../services/feed.service.js';
import { createPost, setPostLike, updatePost } from '../services/post.service.js';

export async function getPosts({ context, session, input }, res) {
  const page = await getFeedPage(context, { viewerId: session?.userId, cursor: input.cursor });
  res.json(serializePostPage(page));
}

export async function publishPost({ context, session, input }, res) {
  const { postView, isNew } = await createPost(context, session.userId, input);
  res.status(isNew ? 201 : 200).json({ post: serializePostView(postView) });
}

export async function patchPost({ context, session, params, input }, res) {
  const postView = await updatePost(context, { id: params.id, authorId: session.userId }, input);
  res.json({ post: serializePostView(postView) });
}

export async function putLike({ context, session, params }, res) {
  await setPostLike(context, { userId: session.userId, postId: params.id, isLiked: true });
  res.sendStatus(204);
}

export async function deleteLike({ context, session, params }, res) {
  await setPostLike(context, { userId: session.userId, postId: params.id, isLiked: false });
  res.sendStatus(204);
}

export async function blockAuthor({ context, session, params }, res) {
  await blockPostAuthor(context, session.userId, params.id);
  res.sendStatus(204);
}
