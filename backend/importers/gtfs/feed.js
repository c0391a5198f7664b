import { groupByKey } from '@trofare/common/collections.js';
import { extractFiles } from './archive.js';
import {
  createValueError,
  getReferencedRow,
  parseInteger,
  parseNumber,
  readRows,
  readRowsById,
} from './csv-table.js';
import { parseStop, STOPS_TABLE } from './stops.js';

const ROUTES_TABLE = {
  fileName: 'routes.txt',
  requiredColumns: ['route_id', 'route_type'],
  optionalColumns: [],
};
const TRIPS_TABLE = {
  fileName: 'trips.txt',
  requiredColumns: ['trip_id', 'route_id'],
  optionalColumns: ['direction_id'],
};
const STOP_TIMES_TABLE = {
  fileName: 'stop_times.txt',
  requiredColumns: ['trip_id', 'stop_id', 'stop_sequence'],
  optionalColumns: ['location_id', 'location_group_id'],
};
const FILE_NAMES = [STOPS_TABLE, ROUTES_TABLE, TRIPS_TABLE, STOP_TIMES_TABLE].map(
  (table) => table.fileName,
);

// Values from 100 are Google's extended route types.
const BUS_ROUTE_TYPE_RANGES = [
  [3, 3], // Bus
  [11, 11], // Trolleybus
  [200, 299], // Coach services
  [700, 799], // Bus services
  [800, 800], // Trolleybus service
  [1501, 1501], // Communal taxi service
];

function isBusRouteType(routeType) {
  return BUS_ROUTE_TYPE_RANGES.some(([min, max]) => routeType >= min && routeType <= max);
}

function parseDirectionId(row) {
  if (row.direction_id === '') return null;

  const directionId = parseNumber(row, 'direction_id');
  if (![0, 1].includes(directionId)) {
    throw createValueError(row, 'direction_id', '0, 1 or no value');
  }
  return directionId;
}

/** Returns `{ routeId, directionId, stopRows }` for each trip, ordered by trip_id. */
function readTrips(files, routeRowsById, stopRowsById) {
  const tripRowsById = readRowsById(files, TRIPS_TABLE, 'trip_id');
  const tripsById = new Map();
  for (const tripId of [...tripRowsById.keys()].sort()) {
    const row = tripRowsById.get(tripId);
    tripsById.set(tripId, {
      routeId: getReferencedRow(row, 'route_id', routeRowsById, ROUTES_TABLE).route_id,
      directionId: parseDirectionId(row),
      stopRowsBySequence: new Map(),
    });
  }

  for (const row of readRows(files, STOP_TIMES_TABLE)) {
    // An on-demand zone has no stop.
    if (row.location_id || row.location_group_id) continue;

    const { stopRowsBySequence } = getReferencedRow(row, 'trip_id', tripsById, TRIPS_TABLE);
    const sequence = parseInteger(row, 'stop_sequence');
    if (stopRowsBySequence.has(sequence)) {
      throw createValueError(row, 'stop_sequence', `a unique value in trip ${row.trip_id}`);
    }
    stopRowsBySequence.set(sequence, getReferencedRow(row, 'stop_id', stopRowsById, STOPS_TABLE));
  }

  return [...tripsById.values()].map(({ stopRowsBySequence, ...trip }) => ({
    ...trip,
    stopRows: [...stopRowsBySequence].sort(([left], [right]) => left - right).map(([, row]) => row),
  }));
}

/** direction_id is optional. Without it, trips with the same first and last stop are a direction. */
function getDirectionKey({ directionId, stopRows }) {
  return directionId ?? JSON.stringify([stopRows[0].stop_id, stopRows.at(-1).stop_id]);
}

function findLongestTrip(trips) {
  return trips.toSorted((left, right) => right.stopRows.length - left.stopRows.length)[0];
}

/**
 * Parses the bytes of a GTFS zip into `{ directions, skippedRoutes }`. A direction is
 * `{ feedRouteId, stops }` with its stops in travel order, and a skipped route is
 * `{ feedRouteId, reason }`. The result does not depend on the order of the feed's rows.
 */
export function parseFeed(archive) {
  const files = extractFiles(archive, FILE_NAMES);
  const stopRowsById = readRowsById(files, STOPS_TABLE, 'stop_id');
  const routeRowsById = readRowsById(files, ROUTES_TABLE, 'route_id');
  const tripsByRouteId = groupByKey(
    readTrips(files, routeRowsById, stopRowsById).filter((trip) => trip.stopRows.length >= 2),
    (trip) => trip.routeId,
  );

  const directions = [];
  const skippedRoutes = [];
  for (const feedRouteId of [...routeRowsById.keys()].sort()) {
    const routeType = parseInteger(routeRowsById.get(feedRouteId), 'route_type');
    const routeTrips = tripsByRouteId.get(feedRouteId);
    if (!isBusRouteType(routeType)) {
      skippedRoutes.push({ feedRouteId, reason: `route_type ${routeType} is not a bus` });
    } else if (!routeTrips) {
      skippedRoutes.push({ feedRouteId, reason: 'no trip has 2 or more stops' });
    } else {
      for (const trips of groupByKey(routeTrips, getDirectionKey).values()) {
        const stops = findLongestTrip(trips).stopRows.map((row) => parseStop(row, stopRowsById));
        directions.push({ feedRouteId, stops });
      }
    }
  }
  return { directions, skippedRoutes };
}
