import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { splitSearchWords } from '@trofare/common/station-search.js';

export const MATCH_RADIUS_METERS = 1000;

/** Returns `name` without case, accents or punctuation. A name with no Latin word is kept whole. */
export function normalizeName(name) {
  return splitSearchWords(name).join(' ') || name;
}

/** Returns each sequence of consecutive words in `name`, as an array of words. */
function listPhrases(name) {
  const words = normalizeName(name).split(' ');
  const phrases = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) phrases.push(words.slice(start, end));
  }
  return phrases;
}

function compareMatches(left, right) {
  return (
    left.isDeleted - right.isDeleted ||
    right.wordCount - left.wordCount ||
    left.distanceMeters - right.distanceMeters
  );
}

/** Indexes `stations` by name and alias. */
export function createStationIndex(stations) {
  const stationsByName = new Map();

  function addStation(station) {
    for (const name of [station.name, ...station.aliases].map(normalizeName)) {
      stationsByName.set(name, [...(stationsByName.get(name) ?? []), station]);
    }
  }

  /**
   * Returns the station within MATCH_RADIUS_METERS whose name or alias the name of `stop` contains
   * as whole words. It prefers a station that is not deleted, then more words, then the nearest.
   */
  function findStation(stop) {
    const matches = listPhrases(stop.name).flatMap((words) =>
      (stationsByName.get(words.join(' ')) ?? []).map((station) => ({
        station,
        isDeleted: Boolean(station.deletedAt),
        wordCount: words.length,
        distanceMeters: calculateDistanceMeters(stop, station),
      })),
    );
    return matches
      .filter((match) => match.distanceMeters <= MATCH_RADIUS_METERS)
      .sort(compareMatches)[0]?.station;
  }

  stations.forEach(addStation);
  return { addStation, findStation };
}
