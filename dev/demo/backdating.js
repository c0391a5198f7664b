import { MINUTE_MS } from '@trofare/common/time.js';
import { randomUUID } from 'node:crypto';

/** Calls `createItem(context, userId, input)` as `author`, with the clock set back `ageMinutes`. */
export function createBackdatedItem(demo, createItem, { author, ageMinutes, ...input }) {
  const clock = { now: () => demo.now - ageMinutes * MINUTE_MS };
  return createItem({ ...demo.context, clock }, demo.userIdsByName.get(author), {
    id: randomUUID(),
    ageSeconds: 0,
    ...input,
  });
}
