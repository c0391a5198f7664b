import { indexById } from '../collections.js';
import { isInGhana } from '../geo.js';
import { MAX_ALIAS_COUNT, MAX_NAME_LENGTH, MAX_STATIONS_PER_PATH } from '../limits.js';
import { listRouteStationIds, STATION_KINDS } from '../routes.js';
import { CLOCK_TIME_PATTERN } from '../time.js';
import {
  STARTER_DEPARTURES,
  STARTER_RAIL_LINES,
  STARTER_ROUTES,
  STARTER_STATIONS,
} from './index.js';

const stationsById = indexById(STARTER_STATIONS);
const railLinesById = indexById(STARTER_RAIL_LINES);

function listInvalidIds(records, isValid) {
  return records.filter((record) => !isValid(record)).map(({ id }) => id);
}

function hasUniqueValues(values) {
  return new Set(values).size === values.length;
}

function supportsKind(stationId, kind) {
  return [kind, 'both'].includes(stationsById.get(stationId)?.kind);
}

it.each([
  ['station', STARTER_STATIONS],
  ['route', STARTER_ROUTES],
  ['rail line', STARTER_RAIL_LINES],
  ['departure', STARTER_DEPARTURES],
])('gives each %s a unique id', (_name, records) => {
  expect(hasUniqueValues(records.map(({ id }) => id))).toBe(true);
});

describe('every station', () => {
  it.each([
    ['an id without an underscore', ({ id }) => /^[a-z0-9-]+$/.test(id)],
    ['a position in Ghana', isInGhana],
    ['a known kind', ({ kind }) => STATION_KINDS.includes(kind)],
    ['an area', ({ area }) => area.length > 0],
    ['at most MAX_ALIAS_COUNT aliases', ({ aliases }) => aliases.length <= MAX_ALIAS_COUNT],
    [
      'names of 1 to MAX_NAME_LENGTH characters',
      ({ name, aliases }) =>
        [name, ...aliases].every(({ length }) => length > 0 && length <= MAX_NAME_LENGTH),
    ],
  ])('has %s', (_title, isValid) => {
    expect(listInvalidIds(STARTER_STATIONS, isValid)).toEqual([]);
  });

  it('has a unique name within its kind', () => {
    expect(hasUniqueValues(STARTER_STATIONS.map(({ name, kind }) => `${kind} ${name}`))).toBe(true);
  });
});

describe('every route', () => {
  it.each([
    [
      'only known trotro stations',
      (route) => listRouteStationIds(route).every((id) => supportsKind(id, 'trotro')),
    ],
    ['no repeated station', (route) => hasUniqueValues(listRouteStationIds(route))],
    [
      'at most MAX_STATIONS_PER_PATH stations',
      (route) => listRouteStationIds(route).length <= MAX_STATIONS_PER_PATH,
    ],
    ['no fare', (route) => !('currentFare' in route)],
  ])('has %s', (_title, isValid) => {
    expect(listInvalidIds(STARTER_ROUTES, isValid)).toEqual([]);
  });
});

describe('STARTER_ROUTES', () => {
  it('converts a record to the API shape', () => {
    expect(STARTER_ROUTES).toContainEqual({
      id: 'circle_osu',
      originStationId: 'circle',
      destStationId: 'osu',
      viaStationIds: ['ridge'],
      label: 'Circle → Osu',
      isConfirmed: true,
    });
  });

  it('marks the 26 unverified routes as unconfirmed', () => {
    expect(STARTER_ROUTES.filter(({ isConfirmed }) => !isConfirmed)).toHaveLength(26);
  });
});

describe('STARTER_RAIL_LINES', () => {
  it('names only known rail stations', () => {
    const isValid = ({ stationIds }) => stationIds.every((id) => supportsKind(id, 'rail'));

    expect(listInvalidIds(STARTER_RAIL_LINES, isValid)).toEqual([]);
  });

  it('marks only Accra – Tema as unconfirmed', () => {
    const unconfirmedLines = STARTER_RAIL_LINES.filter(({ isConfirmed }) => !isConfirmed);

    expect(unconfirmedLines.map(({ id }) => id)).toEqual(['accra-tema']);
  });
});

describe('every departure', () => {
  it.each([
    [
      'both stations on its line',
      ({ lineId, fromStationId, toStationId }) =>
        [fromStationId, toStationId].every((id) =>
          railLinesById.get(lineId).stationIds.includes(id),
        ),
    ],
    ['two different stations', ({ fromStationId, toStationId }) => fromStationId !== toStationId],
    ['a valid departTime', ({ departTime }) => CLOCK_TIME_PATTERN.test(departTime)],
    [
      'one or more days from 0 to 6',
      ({ days }) => days.length > 0 && days.every((day) => day >= 0 && day <= 6),
    ],
  ])('has %s', (_title, isValid) => {
    expect(listInvalidIds(STARTER_DEPARTURES, isValid)).toEqual([]);
  });
});
