import { countCharacters } from './limits.js';

describe('countCharacters', () => {
  it.each([
    ['', 0],
    ['Ɛte sɛn', 7],
    ['🚐', 1],
    ['🇬🇭', 2],
  ])('counts %p as %d code points', (text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});
