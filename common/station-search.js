import { distance as calculateEditDistance } from 'fastest-levenshtein';
import { MAX_NAME_LENGTH } from './limits.js';

// A lower rank is a better match.
const EXACT_RANK = 0;
const PREFIX_RANK = 1;
const WORD_PREFIX_RANK = 2;
const ONE_TYPO_RANK = 3;
const EXTRA_WORDS_RANK = 4;
const TWO_TYPOS_RANK = 5;
const ALIAS_PENALTY = 0.25;
const EXTRA_WORD_PENALTY = 0.01;

/** A match with a rank below one of these limits excludes every match at or above it. */
const RANK_LIMITS = [ONE_TYPO_RANK, TWO_TYPOS_RANK, Infinity];

const CHARACTERS_PER_TYPO = 4;
const RAIL_WORDS = ['train', 'rail', 'railway'];
const ABBREVIATIONS = new Map([
  ['jct', 'junction'],
  ['jn', 'junction'],
  ['jxn', 'junction'],
  ['stn', 'station'],
]);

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

function splitExpandedWords(text) {
  return splitSearchWords(text).map((word) => ABBREVIATIONS.get(word) ?? word);
}

// A search runs over the same names on every keystroke.
const wordsByName = new Map();

function getNameWords(name) {
  if (!wordsByName.has(name)) wordsByName.set(name, splitExpandedWords(name));
  return wordsByName.get(name);
}

/** Returns `text` with each pair of adjacent characters swapped in turn. */
function listTranspositions(text) {
  return Array.from(
    text.slice(1),
    (nextCharacter, index) =>
      text.slice(0, index) + nextCharacter + text[index] + text.slice(index + 2),
  );
}

/** `text` has no spaces, so that "la paz" matches "Lapaz" and "korlebu" matches "Korle Bu". */
function createQuery(words) {
  const text = words.join('');
  return {
    words,
    text,
    transpositions: listTranspositions(text),
    maxTypoCount: Math.floor(text.length / CHARACTERS_PER_TYPO),
    hasRailWord: words.some((word) => RAIL_WORDS.includes(word)),
  };
}

/** Returns the fewest edits that turn `query` into a prefix of `candidate`. */
function countPrefixTypos({ text, transpositions }, candidate) {
  if (transpositions.some((transposition) => candidate.startsWith(transposition))) return 1;

  const prefixLengths = [text.length - 1, text.length, text.length + 1];
  return Math.min(
    ...prefixLengths.map((length) => calculateEditDistance(text, candidate.slice(0, length))),
  );
}

/** Matches from any word of the name. Returns Infinity above the query's `maxTypoCount`. */
function countTypos(query, nameWords) {
  const typoCount = Math.min(
    ...nameWords.map((_word, index) => countPrefixTypos(query, nameWords.slice(index).join(''))),
  );
  return typoCount <= query.maxTypoCount ? typoCount : Infinity;
}

function containsPhrase(words, phraseWords) {
  return ` ${words.join(' ')} `.includes(` ${phraseWords.join(' ')} `);
}

function rankName(name, query) {
  const nameWords = getNameWords(name);
  const nameText = nameWords.join('');
  if (nameText === query.text) return EXACT_RANK;
  if (nameText.startsWith(query.text) || containsPhrase(nameWords, query.words)) return PREFIX_RANK;
  if (query.words.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)))) {
    return WORD_PREFIX_RANK;
  }

  const typoCount = countTypos(query, nameWords);
  if (typoCount <= 1) return ONE_TYPO_RANK;
  if (containsPhrase(query.words, nameWords)) {
    return EXTRA_WORDS_RANK + (query.words.length - nameWords.length) * EXTRA_WORD_PENALTY;
  }
  return typoCount === 2 ? TWO_TYPOS_RANK : Infinity;
}

function rankStation(station, query) {
  const railAliases =
    query.hasRailWord && station.kind !== 'trotro' ? [`${station.name} train railway station`] : [];
  return Math.min(
    rankName(station.name, query),
    ...[...station.aliases, ...railAliases].map((alias) => rankName(alias, query) + ALIAS_PENALTY),
  );
}

/** With no match, retries without the last word, which is often "station" or a landmark. */
function findMatches(stations, queryWords) {
  if (queryWords.length === 0) return [];

  const query = createQuery(queryWords);
  const matches = stations.map((station) => ({ station, rank: rankStation(station, query) }));
  const rankLimit = RANK_LIMITS.find((limit) => matches.some(({ rank }) => rank < limit));
  if (rankLimit === undefined) return findMatches(stations, queryWords.slice(0, -1));

  return matches.filter(({ rank }) => rank < rankLimit);
}

/**
 * Returns the stations that match `query`, best first. Matches that need a typo or an ignored word
 * are returned only when there is no other. A blank `query` returns `stations`.
 */
export function searchStations(stations, query) {
  if (query.trim() === '') return stations;

  const queryWords = splitExpandedWords(query.trim().slice(0, MAX_NAME_LENGTH));
  return findMatches(stations, queryWords)
    .sort((left, right) => left.rank - right.rank || right.station.isMajor - left.station.isMajor)
    .map(({ station }) => station);
}
