import { searchStations } from '@trofare/common/station-search.js';

/**
 * Returns the `stations` that match `query`. With a blank `query` it returns the major stations,
 * both ends of `savedRoute` and any station with a current queue, in the order given.
 */
export function listQueueStations({ stations, query, savedRoute, queuesByStationId }) {
  if (query !== '') return searchStations(stations, query);

  const commuteStationIds = [savedRoute?.originStationId, savedRoute?.destStationId];
  return stations.filter(
    ({ id, isMajor }) => isMajor || commuteStationIds.includes(id) || queuesByStationId.has(id),
  );
}
