import fc from 'fast-check';
import { STARTER_STATIONS } from './network/index.js';
import { searchStations, splitSearchWords } from './station-search.js';

function searchStationIds(query) {
  return searchStations(STARTER_STATIONS, query).map(({ id }) => id);
}

describe('splitSearchWords', () => {
  it.each([
    ['  Korle-Bu ', ['korle', 'bu']],
    ['St. John’s', ['st', 'johns']],
    ['ƆƐ ɔɛ', ['oe', 'oe']],
    ['Lomé', ['lome']],
  ])('splits %p into %j', (text, expected) => {
    expect(splitSearchWords(text)).toEqual(expected);
  });
});

describe('searchStations', () => {
  it.each([
    ['a prefix', 'mad', 'madina'],
    ['upper case', 'KASOA', 'kasoa'],
    ['an alias', 'Kwame Nkrumah Circle', 'circle'],
    ['a later word of a name', 'mall', 'accra-mall'],
    ['a later word of an alias', 'zongo', 'madina'],
    ['reordered words', 'junction atomic', 'atomic-junction'],
    ['shortened words', 'tema comm 1', 'tema-community-1'],
    ['an abbreviation', 'darkuman jn', 'darkuman-junction'],
    ['a missing space', 'eastlegon', 'east-legon'],
    ['an extra space', 'danso man', 'dansoman'],
    ['the letter ɔ', 'Kɔtɔbabi', 'kotobabi'],
    ['the letter ɛ', 'tɛshie', 'teshie'],
    ['a missing letter', 'cicle', 'circle'],
    ['an extra letter', 'laapaz', 'lapaz'],
    ['a wrong letter', 'lapas', 'lapaz'],
    ['transposed letters', 'cirlce', 'circle'],
    ['2 typos in a long name', 'agbogblosy', 'agbogbloshie'],
    ['a trailing word', 'madina station', 'madina'],
    ['a leading word', 'to kasoa', 'kasoa'],
    ['a trailing word after a 2-word name', 'east legon station', 'east-legon'],
    ['a typo before a trailing word', 'dansomam roundabout', 'dansoman'],
    ['the word "train"', 'achimota train station', 'rail-achimota'],
  ])('matches %s: %p', (_title, query, expectedId) => {
    expect(searchStationIds(query)[0]).toBe(expectedId);
  });

  it('ranks an exact name above a major station with that prefix', () => {
    expect(searchStationIds('la').slice(0, 2)).toEqual(['la', 'lapaz']);
  });

  it('ranks a major station first among equal matches', () => {
    const [station] = searchStations([...STARTER_STATIONS].reverse(), 'achimota');

    expect(station.id).toBe('achimota');
  });

  it('omits typo matches when a literal match exists', () => {
    expect(searchStationIds('nima')).toEqual(['nima', 'maamobi']);
  });

  it('returns every station for a blank query', () => {
    expect(searchStations(STARTER_STATIONS, '  ')).toEqual(STARTER_STATIONS);
  });

  it.each(['lagos', 'sunyani', '38', '.*', '🚐'])('returns nothing for %p', (query) => {
    expect(searchStationIds(query)).toEqual([]);
  });

  it('ranks each starter name first for that name', () => {
    const names = STARTER_STATIONS.map(({ name }) => name);

    expect(names.map((name) => searchStations(STARTER_STATIONS, name)[0].name)).toEqual(names);
  });

  it('keeps a station listed while any of its names is typed', () => {
    const entries = STARTER_STATIONS.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].map((text) => ({ id, text })),
    );

    fc.assert(
      fc.property(fc.constantFrom(...entries), fc.nat(25), ({ id, text }, typedLength) => {
        expect(searchStationIds(text.slice(0, typedLength))).toContain(id);
      }),
    );
  });
});
