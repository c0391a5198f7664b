import { indexById } from '@trofare/common/collections.js';
import { findLatestFareChange } from '@trofare/common/fare-changes.js';
import { CACHE_KEYS } from '../utils/cache.js';

/** Resolves to the cached admin-maintained data: `{ stationsById, routes, fareChanges }`. */
export function loadNetwork({ models, cache }) {
  return cache.getValue(CACHE_KEYS.network, async () => {
    const [stations, routes, fareChanges] = await Promise.all([
      models.Station.findAll({ order: ['id'], raw: true }),
      models.Route.findAll({ attributes: { exclude: ['fareSummary'] }, raw: true }),
      models.FareChange.findAll({ raw: true }),
    ]);
    return { value: { stationsById: indexById(stations), routes, fareChanges } };
  });
}

/** Resolves to the newest national fare change that has taken effect, or null. */
export async function findCurrentFareChange(context) {
  const { fareChanges } = await loadNetwork(context);
  return findLatestFareChange(fareChanges, context.clock.now());
}
