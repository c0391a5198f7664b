import { searchStations, splitSearchWords } from '@trofare/common/station-search.js';
import { filterByWords } from './word-search';

/**
 * Returns the routes whose origin matches `query`, in the order of `stations` where matches are
 * equal, and those whose label holds every word. The latter come first for "Madina to Circle".
 */
export function searchRoutes({ routes, stations }, query) {
  const originIndexes = new Map(
    searchStations(stations, query).map(({ id }, index) => [id, index]),
  );
  const getOriginIndex = (route) => originIndexes.get(route.originStationId);
  const originMatches = routes
    .filter((route) => originIndexes.has(route.originStationId))
    .sort((left, right) => getOriginIndex(left) - getOriginIndex(right));

  const queryWords = splitSearchWords(query).filter((word) => word !== 'to');
  if (queryWords.length === 0) return originMatches;

  const labelMatches = filterByWords(routes, queryWords.join(' '), ({ label }) => label);
  const sameDirectionMatches = labelMatches.filter(({ label }) =>
    label.toLowerCase().startsWith(queryWords[0]),
  );
  const rankedMatches =
    queryWords.length > 1
      ? [...sameDirectionMatches, ...labelMatches, ...originMatches]
      : [...originMatches, ...labelMatches];
  return [...new Set(rankedMatches)];
}
