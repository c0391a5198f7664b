import { parseFeed } from '../../importers/gtfs/feed.js';
import { createEditedArchive, VALID_FILES, zipFiles } from './feed-builder.js';

const EXPECTED_FEED = {
  directions: [
    {
      feedRouteId: 'R1',
      stops: [
        { name: 'Market', lat: 10.1, lng: -2.5 },
        { name: 'Clinic', lat: 10.2, lng: -2.5 },
        { name: 'Depot', lat: 10.3, lng: -2.5 },
      ],
    },
  ],
  skippedRoutes: [],
};

function mapFiles(mapEntry) {
  return Object.fromEntries(Object.entries(VALID_FILES).map(mapEntry));
}

function listStopNames(feed) {
  return feed.directions.map(({ stops }) => stops.map((stop) => stop.name));
}

/** Parses a feed whose route has `trips`, each `[directionId, stopIds]`. */
function parseTrips(trips) {
  const tripRows = trips.map(([directionId], index) => `R1,T${index},${directionId}`);
  const stopTimeRows = trips.flatMap(([, stopIds], index) =>
    stopIds.map((stopId, sequence) => `T${index},${stopId},${sequence}`),
  );
  return parseFeed(
    zipFiles({
      ...VALID_FILES,
      'trips.txt': ['route_id,trip_id,direction_id', ...tripRows].join('\n'),
      'stop_times.txt': ['trip_id,stop_id,stop_sequence', ...stopTimeRows].join('\n'),
    }),
  );
}

describe('file format', () => {
  it.each([
    ['LF', (text) => text],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['mixed line endings', (text) => text.replace('\n', '\r\n')],
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    [
      'another column order',
      (text) => text.replace(/.+/g, (row) => row.split(',').reverse().join()),
    ],
    ['blank rows', (text) => `\n${text.replaceAll('\n', '\n\n  \n,,\n')}`],
    ['short rows', (text) => text.replaceAll(',\n', '\n')],
    ['trailing commas', (text) => text.replaceAll(',\n', ',,,\n')],
    ['spaces around values', (text) => text.replaceAll(',', ' , ')],
    ['integers such as 3.0', (text) => text.replace(/,\d(?=[,\n])/g, '$&.0')],
    ['quoted values', (text) => text.replace(/[^,\n]+/g, '"$&"')],
    ['an upper-case header', (text) => text.replace(/.+/, (header) => header.toUpperCase())],
  ])('reads files with %s', (_description, transformText) => {
    const files = mapFiles(([fileName, text]) => [fileName, transformText(text)]);

    expect(parseFeed(zipFiles(files))).toEqual(EXPECTED_FEED);
  });

  it.each(['gtfs/', 'export/2022/', 'gtfs\\'])('reads files in the directory %s', (directory) => {
    const files = mapFiles(([fileName, text]) => [directory + fileName, text]);

    expect(parseFeed(zipFiles(files))).toEqual(EXPECTED_FEED);
  });

  it('ignores the metadata files that macOS adds', () => {
    const files = { ...VALID_FILES, '__MACOSX/._stops.txt': 'metadata' };

    expect(parseFeed(zipFiles(files))).toEqual(EXPECTED_FEED);
  });
});

describe('routes', () => {
  it.each([3, 11, 200, 209, 700, 717, 800, 1501])('reads route_type %i as a bus', (routeType) => {
    expect(parseFeed(createEditedArchive('routes.txt', ',3', `,${routeType}`))).toEqual(
      EXPECTED_FEED,
    );
  });

  it.each([0, 2, 4, 100, 900, 1500])('skips route_type %i', (routeType) => {
    expect(parseFeed(createEditedArchive('routes.txt', ',3', `,${routeType}`))).toEqual({
      directions: [],
      skippedRoutes: [{ feedRouteId: 'R1', reason: `route_type ${routeType} is not a bus` }],
    });
  });

  it('skips a route whose only trip has one stop', () => {
    expect(parseTrips([['0', ['A']]]).skippedRoutes).toEqual([
      { feedRouteId: 'R1', reason: 'no trip has 2 or more stops' },
    ]);
  });
});

describe('directions', () => {
  it('returns one direction for each direction_id', () => {
    const feed = parseTrips([
      ['0', ['A', 'C']],
      ['1', ['C', 'A']],
    ]);

    expect(listStopNames(feed)).toEqual([
      ['Market', 'Depot'],
      ['Depot', 'Market'],
    ]);
  });

  it('separates trips without direction_id by their terminals', () => {
    const feed = parseTrips([
      ['', ['A', 'C']],
      ['', ['C', 'A']],
      ['', ['A', 'C']],
    ]);

    expect(listStopNames(feed)).toEqual([
      ['Market', 'Depot'],
      ['Depot', 'Market'],
    ]);
  });

  it('uses the trip with the most stops', () => {
    const feed = parseTrips([
      ['0', ['A', 'B']],
      ['0', ['A', 'B', 'C']],
    ]);

    expect(feed).toEqual(EXPECTED_FEED);
  });

  it('reads the direction_id 0.0 as 0', () => {
    expect(
      parseTrips([
        ['0', ['A', 'C']],
        ['0.0', ['A', 'B']],
      ]).directions,
    ).toHaveLength(1);
  });

  it('orders stops by the numeric value of stop_sequence', () => {
    const stopTimes = 'trip_id,stop_id,stop_sequence\nT1,C,100\nT1,A,9\nT1,B,23';

    expect(parseFeed(zipFiles({ ...VALID_FILES, 'stop_times.txt': stopTimes }))).toEqual(
      EXPECTED_FEED,
    );
  });

  it('ignores a stop time in an on-demand zone', () => {
    const archive = createEditedArchive('stop_times.txt', 'T1,C,3,', 'T1,C,3,\nT1,,4,zone');

    expect(parseFeed(archive)).toEqual(EXPECTED_FEED);
  });
});

describe('stops', () => {
  it('replaces a platform with its parent station', () => {
    const archive = createEditedArchive('stops.txt', 'A,Market', 'A,Bay 3,10.101,-2.5,P\nP,Market');

    expect(parseFeed(archive)).toEqual(EXPECTED_FEED);
  });

  it('accepts a location without a position when no trip stops there', () => {
    const archive = createEditedArchive('stops.txt', 'A,Market', 'NODE\nA,Market');

    expect(parseFeed(archive)).toEqual(EXPECTED_FEED);
  });

  it.each([
    ['"Market, Old"', 'Market, Old'],
    ['Old \t\u0000 Market', 'Old Market'],
    ['Kɔkɔmlɛmlɛ', 'Kɔkɔmlɛmlɛ'],
    ['Unnamed', ''],
    ['🚌'.repeat(61), '🚌'.repeat(60)],
  ])('reads the stop_name %j as %j', (stopName, expectedName) => {
    const feed = parseFeed(createEditedArchive('stops.txt', 'Market', stopName));

    expect(feed.directions[0].stops[0].name).toBe(expectedName);
  });
});
