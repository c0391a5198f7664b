import { splitSearchWords } from '@trofare/common/station-search.js';

const MAX_SLUG_LENGTH = 32;

/** Returns a short id made from `name` that is not in the Set `usedIds`. */
export function createTextId(name, usedIds) {
  const slug = splitSearchWords(name.slice(0, MAX_SLUG_LENGTH)).join('-') || 'unnamed';
  let id = slug;
  for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${slug}-${suffix}`;
  return id;
}
