import { calculateAgeMs, MINUTE_MS } from './time.js';

const POST_EDIT_WINDOW_MS = 15 * MINUTE_MS;
export const AUTO_HIDE_FLAG_COUNT = 3;

export function isPostEditable(post, now) {
  return calculateAgeMs(post.createdAt, now) <= POST_EDIT_WINDOW_MS;
}
