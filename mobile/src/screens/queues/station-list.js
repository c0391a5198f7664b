import { searchStations } from '@trofare/common/station-search.js';
import { sortStations } from '../../utils/station-order';

function isTerminal({ id }, route) {
  return id === route?.originStationId || id === route?.destStationId;
}

/** Returns `{ sortedStations, orderText }`. Without `position`, both ends of `savedRoute` lead. */
export function sortQueueStations({ stations, position, savedRoute }) {
  const sortedStations = sortStations(stations, position);
  if (position) return { sortedStations, orderText: 'Nearest first' };
  if (!savedRoute) return { sortedStations, orderText: 'Major stations first' };

  sortedStations.sort(
    (left, right) => isTerminal(right, savedRoute) - isTerminal(left, savedRoute),
  );
  return { sortedStations, orderText: 'My commute first' };
}

/**
 * Returns the `stations` that match `query`. With a blank `query` it returns the major stations,
 * both ends of `savedRoute` and any station with a current queue, in the order given.
 */
export function listQueueStations({ stations, query, savedRoute, queuesByStationId }) {
  if (query !== '') return searchStations(stations, query);

  return stations.filter(
    (station) =>
      station.isMajor || isTerminal(station, savedRoute) || queuesByStationId.has(station.id),
  );
}
