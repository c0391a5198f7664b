import { LRUCache } from 'lru-cache';

const MAX_ENTRY_COUNT = 5000;
// Bounds how long an entry can be stale when an instance misses an invalidation while it reconnects.
const MAX_ENTRY_TTL_MS = 30_000;
const INVALIDATION_EVENT = 'cache:invalidate';
const CLEAR_EVENT = 'cache:clear';

export const CACHE_KEYS = {
  network: 'network',
  incidentRows: 'incident-rows',
  stations: 'stations',
  routes: 'routes',
  queues: 'queues',
  incidents: 'incidents',
  departures: 'departures',
};

export function getRouteCacheKey(routeId) {
  return `routes/${routeId}`;
}

export function getStationCacheKey(stationId) {
  return `stations/${stationId}`;
}

/** Creates a per-instance cache of public data. Invalidations reach every instance through `io`. */
export function createCache({ io, clock }) {
  // Entries are promises, so that concurrent requests for one key share one load.
  const entries = new LRUCache({ max: MAX_ENTRY_COUNT, ttl: MAX_ENTRY_TTL_MS });

  function deleteKeys(keys) {
    for (const key of keys) entries.delete(key);
  }

  function deleteEntry(key, entry) {
    if (entries.peek(key) === entry) entries.delete(key);
  }

  function getOrLoadEntry(key, loadEntry) {
    const cachedEntry = entries.get(key);
    if (cachedEntry) return cachedEntry;

    const entry = loadEntry();
    entries.set(key, entry);
    entry.catch(() => deleteEntry(key, entry));
    return entry;
  }

  io.on(INVALIDATION_EVENT, deleteKeys);
  io.on(CLEAR_EVENT, () => entries.clear());

  return {
    /**
     * `loadEntry` resolves to `{ value, validUntil }`, where the optional `validUntil` is the last
     * instant before age alone changes `value`.
     */
    async getValue(key, loadEntry) {
      const entry = getOrLoadEntry(key, loadEntry);
      const { value, validUntil = Infinity } = await entry;
      if (clock.now() <= validUntil) return value;

      deleteEntry(key, entry);
      return (await getOrLoadEntry(key, loadEntry)).value;
    },

    invalidateKeys(keys) {
      deleteKeys(keys);
      io.serverSideEmit(INVALIDATION_EVENT, keys);
    },

    invalidateAll() {
      entries.clear();
      io.serverSideEmit(CLEAR_EVENT);
    },
  };
}
