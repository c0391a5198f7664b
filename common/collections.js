/** Returns a Map from each item's `id` to the item. */
export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a Map from `getKey(item)` to the items with that key. Node 20 has no Map.groupBy. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
