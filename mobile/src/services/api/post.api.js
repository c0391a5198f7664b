import { MINUTE_MS } from '@trofare/common/time.js';

const LIST_PATHS = { feed: '/posts', own: '/me/posts' };
// Enough for 2 MB at 64 kbit/s. Node's HTTP server drops a request after the same time.
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Resolves to `{ items, nextCursor }`. `listName` is `feed` or `own`. */
export async function fetchPostPage(http, listName, cursor) {
  const { data } = await http.get(LIST_PATHS[listName], { params: { cursor } });
  return { items: data.posts, nextCursor: data.nextCursor };
}

export async function setPostLike(http, { postId, isLiked }) {
  await http.request({ method: isLiked ? 'put' : 'delete', url: `/posts/${postId}/like` });
}

export async function blockPostAuthor(http, postId) {
  await http.post(`/posts/${postId}/block-author`);
}

/** Resolves to the photo's key. `onProgress` receives the fraction sent, from 0 to 1. */
export async function uploadPhoto(http, formPart, { signal, onProgress }) {
  const formData = new FormData();
  formData.append('photo', formPart);
  const { data } = await http.postForm('/media', formData, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.photoKey;
}
