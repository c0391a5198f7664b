import { LRUCache } from 'lru-cache';
import { splitIntoBatches } from './batches.js';

const MAX_ENTRY_COUNT = 5000;
// Bounds how long an entry is stale when an instance crashes between a commit and its invalidation.
const MAX_ENTRY_TTL_MS = 30_000;
// The adapter sends a message over 8,000 bytes through a table, where later ones overtake it.
const MAX_KEYS_PER_EVENT = 80;
const INVALIDATION_EVENT = 'cache:invalidate';
const CLEAR_EVENT = 'cache:clear';
const SYNC_EVENT = 'cache:sync';
// An instance that has crashed never acknowledges, and must not hold up writes.
const SYNC_TIMEOUT_MS = 500;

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

/**
 * Creates a per-instance cache of public data. An invalidation resolves once the other instances
 * have applied it, so a read that follows a write's reply is current on each of them.
 */
export function createCache({ io, listenerEvents, waitForPublishes }, clock) {
  // Entries are promises, so that concurrent requests for one key share one load.
  const entries = new LRUCache({ max: MAX_ENTRY_COUNT, ttl: MAX_ENTRY_TTL_MS });
  // While false, other instances' invalidations are lost, so no entry outlives its load.
  let isListening = false;

  function resetEntries(isListenerConnected) {
    isListening = isListenerConnected;
    entries.clear();
  }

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
    const discardEntry = () => deleteEntry(key, entry);
    entry.then(isListening ? null : discardEntry, discardEntry);
    return entry;
  }

  /** Events arrive in order, so an acknowledgement covers every earlier invalidation. */
  function waitForInstances() {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
      Promise.allSettled([waitForPublishes(), io.serverSideEmitWithAck(SYNC_EVENT)]).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  io.on(SYNC_EVENT, (acknowledge) => acknowledge());
  io.on(INVALIDATION_EVENT, deleteKeys);
  io.on(CLEAR_EVENT, () => entries.clear());
  listenerEvents.on('connect', () => resetEntries(true));
  listenerEvents.on('disconnect', () => resetEntries(false));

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
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_EVENT)) {
        io.serverSideEmit(INVALIDATION_EVENT, batch);
      }
      return waitForInstances();
    },

    invalidateAll() {
      entries.clear();
      io.serverSideEmit(CLEAR_EVENT);
      return waitForInstances();
    },
  };
}
