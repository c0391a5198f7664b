import { parseFeed } from '../../importers/gtfs/feed.js';
import { createEditedArchive, VALID_FILES, zipFiles } from './feed-builder.js';

const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

describe('a broken table', () => {
  it.each([
    ['stops.txt', 'stop_lat', 'latitude', 'row 1, column stop_lat: missing'],
    ['stops.txt', 'parent_station', 'stop_lat', 'row 1, column stop_lat: repeated'],
    ['stops.txt', '10.2', 'north', 'row 3, column stop_lat: expected degrees'],
    ['stops.txt', '10.2', '90.1', 'row 3, column stop_lat: expected degrees'],
    ['stops.txt', '10.2,-2.5,', '10.2', 'row 3, column stop_lon: expected degrees'],
    ['stops.txt', '10.2,-2.5,', '10,2,-2,5', 'row 3, column 6: the header has 5 columns'],
    ['stops.txt', '10.2,-2.5,', '10.2,-2.5,X', 'row 3, column parent_station: expected an id'],
    ['stops.txt', 'B,Clinic', 'A,Clinic', 'row 3, column stop_id: expected a unique id'],
    ['stops.txt', 'Clinic', '"Clinic', 'row 3, column 2: Quote Not Closed'],
    ['routes.txt', 'R1,3', 'R1,bus', 'row 2, column route_type: expected a non-negative'],
    ['routes.txt', 'R1,3', '\n\nR1,bus', 'row 4, column route_type'],
    ['trips.txt', 'R1', 'R9', 'row 2, column route_id: expected an id from routes.txt, got "R9"'],
    ['trips.txt', 'T1,', 'T1,2', 'row 2, column direction_id: expected 0, 1'],
    ['stop_times.txt', 'T1,B', 'T9,B', 'row 3, column trip_id: expected an id from trips.txt'],
    ['stop_times.txt', 'T1,B', 'T1,X', 'row 3, column stop_id: expected an id from stops.txt'],
    ['stop_times.txt', 'B,2', 'B,1.5', 'row 3, column stop_sequence: expected a non-negative'],
    ['stop_times.txt', 'B,2', 'B,1', 'row 3, column stop_sequence: expected a unique value'],
  ])('locates the error in %s when %j becomes %j', (fileName, searchText, replacement, message) => {
    const archive = createEditedArchive(fileName, searchText, replacement);

    expect(() => parseFeed(archive)).toThrow(`${fileName}, ${message}`);
  });

  it('rejects a stop_name that is not UTF-8', () => {
    const stops = Buffer.from(VALID_FILES['stops.txt'].replace('Clinic', 'Café'), 'latin1');

    expect(() => parseFeed(zipFiles({ ...VALID_FILES, 'stops.txt': stops }))).toThrow(
      'stops.txt, row 3, column stop_name: expected UTF-8 text',
    );
  });

  it('rejects a file with more than 500,000 rows', () => {
    const archive = zipFiles({ ...VALID_FILES, 'trips.txt': ',\n'.repeat(500_001) });

    expect(() => parseFeed(archive)).toThrow('trips.txt must have at most 500000 rows');
  });

  it('rejects an empty file', () => {
    expect(() => parseFeed(zipFiles({ ...VALID_FILES, 'trips.txt': '' }))).toThrow(
      'trips.txt is empty',
    );
  });
});

describe('a broken zip', () => {
  it('rejects bytes that are not a zip', () => {
    expect(() => parseFeed(Buffer.from('stop_id,stop_name'))).toThrow('Cannot unzip the feed');
  });

  it('rejects a truncated download', () => {
    expect(() => parseFeed(zipFiles(VALID_FILES).subarray(0, 200))).toThrow(
      'Cannot unzip the feed',
    );
  });

  it('names each missing file', () => {
    expect(() => parseFeed(zipFiles({ 'stops.txt': '', 'trips.txt': '' }))).toThrow(
      'The zip has no routes.txt, stop_times.txt',
    );
  });

  it('rejects two feeds in one zip', () => {
    expect(() => parseFeed(zipFiles({ ...VALID_FILES, 'old/stops.txt': '' }))).toThrow(
      'expected one stops.txt, got stops.txt and old/stops.txt',
    );
  });

  it('rejects files whose declared sizes exceed 20 MB in total', () => {
    const archive = zipFiles(VALID_FILES, { level: 0 });
    const sizeOffset = archive.indexOf(CENTRAL_DIRECTORY_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET;
    archive.writeUInt32LE(20_000_000, sizeOffset);

    expect(() => parseFeed(archive)).toThrow('must be at most 20 MB, got 21 MB');
  });
});
