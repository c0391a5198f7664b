import { splitSearchWords } from '@trofare/common/station-search.js';

/** Returns the `items` in whose `getText(item)` each word of `searchText` starts a word. */
export function filterByWords(items, searchText, getText) {
  const searchWords = splitSearchWords(searchText);
  return items.filter((item) => {
    const words = splitSearchWords(getText(item));
    return searchWords.every((searchWord) => words.some((word) => word.startsWith(searchWord)));
  });
}

/** Compares names without regard to letter case, spacing and punctuation. */
export function isSameName(leftName, rightName) {
  return splitSearchWords(leftName).join('') === splitSearchWords(rightName).join('');
}
