import { groupByKey, indexById } from '@trofare/common/collections.js';
import { findNearestStations } from '@trofare/common/geo.js';
import { createTextId } from '../../utils/text-ids.js';
import { assignAreas } from './areas.js';
import { createStationIndex, MATCH_RADIUS_METERS, normalizeName } from './station-index.js';

function getStopKey({ name, lat, lng }) {
  return `${name},${lat},${lng}`;
}

function indexByStopKey(stops) {
  return new Map(stops.map((stop) => [getStopKey(stop), stop]));
}

/** Shorter names come first, so that "Omanjor" becomes the station that "Omanjor Market" joins. */
function compareTerminals(left, right) {
  return (
    left.name.length - right.name.length || getStopKey(left).localeCompare(getStopKey(right), 'en')
  );
}

function listTerminals(directions) {
  const terminals = directions.flatMap(({ stops }) => [stops[0], stops.at(-1)]);
  return [...indexByStopKey(terminals).values()].sort(compareTerminals);
}

/**
 * Gives each terminal of `directions` a station. Returns:
 * - `newStations`: the stations to insert.
 * - `newTerminals`: the `{ name, lat, lng, stationId }` records that no import has stored yet.
 * - `matchedTerminals`: `{ terminal, station }` for each terminal that joined a station.
 * - `findStation(stop)`: the existing or new station of any stop, or undefined.
 */
export function planStations(directions, { stations, importedTerminals }) {
  const stationsById = indexById(stations);
  const usedIds = new Set(stationsById.keys());
  const busStations = stations.filter((station) => station.kind !== 'rail');
  const existingIndex = createStationIndex(busStations);
  const newIndex = createStationIndex([]);
  const importedTerminalsByKey = indexByStopKey(importedTerminals);
  const importedTerminalsByName = groupByKey(importedTerminals, ({ name }) => normalizeName(name));

  /** Finds a station that an admin renamed or moved, through the terminals that joined it. */
  function findImportedStation(stop) {
    const candidates = importedTerminalsByName.get(normalizeName(stop.name)) ?? [];
    const [nearest] = findNearestStations(candidates, stop, 1);
    if (!nearest || nearest.distanceMeters > MATCH_RADIUS_METERS) return undefined;
    return stationsById.get(nearest.station.stationId);
  }

  function findStation(stop) {
    const importedTerminal = importedTerminalsByKey.get(getStopKey(stop));
    if (importedTerminal) return stationsById.get(importedTerminal.stationId);
    return (
      existingIndex.findStation(stop) ?? findImportedStation(stop) ?? newIndex.findStation(stop)
    );
  }

  const terminals = listTerminals(directions);
  const newStations = [];
  const joinedTerminals = [];
  for (const terminal of terminals) {
    if (findStation(terminal)) {
      joinedTerminals.push(terminal);
      continue;
    }
    const id = createTextId(terminal.name, usedIds);
    const station = { id, ...terminal, aliases: [], isMajor: false, kind: 'trotro' };
    usedIds.add(id);
    newIndex.addStation(station);
    newStations.push(station);
  }

  return {
    newStations: assignAreas(
      newStations,
      busStations.filter((station) => !station.deletedAt),
    ),
    newTerminals: terminals
      .filter((terminal) => !importedTerminalsByKey.has(getStopKey(terminal)))
      .map((terminal) => ({ ...terminal, stationId: findStation(terminal).id })),
    matchedTerminals: joinedTerminals.map((terminal) => ({
      terminal,
      station: findStation(terminal),
    })),
    findStation,
  };
}
