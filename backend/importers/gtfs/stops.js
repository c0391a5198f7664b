import { MAX_NAME_LENGTH } from '@trofare/common/limits.js';
import { createValueError, getReferencedRow, parseNumber } from './csv-table.js';

export const STOPS_TABLE = {
  fileName: 'stops.txt',
  requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optionalColumns: ['parent_station'],
};

// Feeds built from OpenStreetMap give this name to a stop that has none.
const PLACEHOLDER_NAME = 'unnamed';
// The UTF-8 decoder's substitute for an invalid byte.
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns a name that the admin API accepts for a station, or '' if the stop has none. */
function parseName(row) {
  if (row.stop_name.includes(REPLACEMENT_CHARACTER)) {
    throw createValueError(row, 'stop_name', 'UTF-8 text');
  }
  const name = row.stop_name
    .normalize()
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  if (name.toLowerCase() === PLACEHOLDER_NAME) return '';
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join('').trim();
}

function parseDegrees(row, column, maxDegrees) {
  const degrees = parseNumber(row, column);
  if (Number.isNaN(degrees) || Math.abs(degrees) > maxDegrees) {
    const expectation = `degrees from -${maxDegrees} to ${maxDegrees}, such as 5.6037`;
    throw createValueError(row, column, expectation);
  }
  return degrees;
}

/** Returns `{ name, lat, lng }` for a stops.txt row. A platform resolves to its parent station. */
export function parseStop(stopRow, stopRowsById) {
  const row = stopRow.parent_station
    ? getReferencedRow(stopRow, 'parent_station', stopRowsById, STOPS_TABLE)
    : stopRow;
  return {
    name: parseName(row),
    lat: parseDegrees(row, 'stop_lat', 90),
    lng: parseDegrees(row, 'stop_lon', 180),
  };
}
