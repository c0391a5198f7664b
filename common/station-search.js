import { distance as calculateEditDistance } from 'fastest-levenshtein';

// A lower rank is a better match. Each edit adds 1 to TYPO_RANK.
const EXACT_RANK = 0;
const PREFIX_RANK = 1;
const WORD_RANK = 2;
const TYPO_RANK = 3;
const ALIAS_PENALTY = 0.5;
const CHARACTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;

/** Splits `text` into lower-case ASCII words. The Ghanaian letters ɛ and ɔ become e and o. */
export function splitSearchWords(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ɛ/g, 'e')
    .replace(/ɔ/g, 'o')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

/** Returns the fewest edits that turn `query` into a prefix of `candidate`. */
function countTypos(query, candidate) {
  const prefixLengths = [query.length - 1, query.length, query.length + 1];
  return Math.min(
    ...prefixLengths.map((length) => calculateEditDistance(query, candidate.slice(0, length))),
  );
}

function rankName(name, queryWords) {
  // Spaces are ignored, so that "la paz" matches "Lapaz" and "korlebu" matches "Korle Bu".
  const query = queryWords.join('');
  const words = splitSearchWords(name);
  const compactName = words.join('');
  if (compactName === query) return EXACT_RANK;
  if (compactName.startsWith(query)) return PREFIX_RANK;
  if (queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))) {
    return WORD_RANK;
  }

  const suffixes = words.map((_word, index) => words.slice(index).join(''));
  const typoCount = Math.min(...suffixes.map((suffix) => countTypos(query, suffix)));
  const maxTypoCount = Math.min(MAX_TYPO_COUNT, Math.floor(query.length / CHARACTERS_PER_TYPO));
  return typoCount <= maxTypoCount ? TYPO_RANK + typoCount : Infinity;
}

function rankStation(station, queryWords) {
  return Math.min(
    rankName(station.name, queryWords),
    ...station.aliases.map((alias) => rankName(alias, queryWords) + ALIAS_PENALTY),
  );
}

/**
 * Returns the stations that match `query`, best first. Matches that need a typo are returned only
 * when there is no other. A blank `query` returns `stations`.
 */
export function searchStations(stations, query) {
  if (query.trim() === '') return stations;

  const queryWords = splitSearchWords(query);
  if (queryWords.length === 0) return [];

  const matches = stations
    .map((station) => ({ station, rank: rankStation(station, queryWords) }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((left, right) => left.rank - right.rank || right.station.isMajor - left.station.isMajor);
  const literalMatches = matches.filter(({ rank }) => rank < TYPO_RANK + 1);
  return (literalMatches.length > 0 ? literalMatches : matches).map(({ station }) => station);
}
