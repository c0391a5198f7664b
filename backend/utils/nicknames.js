import { randomInt } from 'node:crypto';

const ADJECTIVES =
  'Bold Brave Bright Calm Early Easy Fair Glad Happy Keen Kind Lively Lucky Merry Neat Proud Quick Sharp Smart Steady Sunny Swift Warm Wise'.split(
    ' ',
  );
const NOUNS =
  'Adinkra Baobab Canoe Cedi Cocoa Cowrie Drum Eagle Falcon Ginger Kente Kola Lagoon Mango Millet Odum Okra Palm Pawpaw Pepper Shea Star Volta Yam'.split(
    ' ',
  );

function pickRandomWord(words) {
  return words[randomInt(words.length)];
}

/** Returns a name such as "SwiftOkra", followed by `digitCount` random digits. */
export function generateNickname(digitCount) {
  const digits = Array.from({ length: digitCount }, () => randomInt(10));
  return [pickRandomWord(ADJECTIVES), pickRandomWord(NOUNS), ...digits].join('');
}
