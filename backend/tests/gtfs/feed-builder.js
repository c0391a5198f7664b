import { calculateDistanceMeters } from '@trofare/common/geo.js';
import { zipSync } from 'fflate';

// Wa, which is far from every starter station.
const ORIGIN = { lat: 10.06, lng: -2.5 };
const METERS_PER_DEGREE = calculateDistanceMeters(ORIGIN, { ...ORIGIN, lat: ORIGIN.lat + 1 });

export function createStop(name, northMeters) {
  return { name, lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE, lng: ORIGIN.lng };
}

/** Zips an object of path to text or bytes, with fflate's `options`. */
export function zipFiles(files, options = {}) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    [Buffer.from(content), options],
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** Returns a zip with one bus route for each array of stops in `paths`. */
export function createFeedArchive(paths) {
  const stopTimes = paths.flatMap((stops, pathIndex) =>
    stops.map((stop, sequence) => ({
      ...stop,
      pathIndex,
      sequence,
      id: `${pathIndex}-${sequence}`,
    })),
  );
  return zipFiles({
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon',
      ...stopTimes.map(({ id, name, lat, lng }) => `${id},"${name}",${lat},${lng}`),
    ].join('\n'),
    'routes.txt': ['route_id,route_type', ...paths.map((_stops, index) => `R${index},3`)].join(
      '\n',
    ),
    'trips.txt': ['route_id,trip_id', ...paths.map((_stops, index) => `R${index},T${index}`)].join(
      '\n',
    ),
    'stop_times.txt': [
      'trip_id,stop_id,stop_sequence',
      ...stopTimes.map(({ id, pathIndex, sequence }) => `T${pathIndex},${id},${sequence}`),
    ].join('\n'),
  });
}

/** One bus route with one trip: Market, Clinic, Depot. */
export const VALID_FILES = {
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,parent_station
A,Market,10.1,-2.5,
B,Clinic,10.2,-2.5,
C,Depot,10.3,-2.5,
`,
  'routes.txt': `route_id,route_type
R1,3
`,
  'trips.txt': `route_id,trip_id,direction_id
R1,T1,
`,
  'stop_times.txt': `trip_id,stop_id,stop_sequence,location_id
T1,A,1,
T1,B,2,
T1,C,3,
`,
};

/** Returns the zip of VALID_FILES with the first `searchText` in `fileName` replaced. */
export function createEditedArchive(fileName, searchText, replacement) {
  return zipFiles({
    ...VALID_FILES,
    [fileName]: VALID_FILES[fileName].replace(searchText, replacement),
  });
}
