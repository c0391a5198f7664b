import { groupByKey } from '@trofare/common/collections.js';
import { calculateDistanceMeters, findNearestStations } from '@trofare/common/geo.js';
import { countCharacters, MAX_NAME_LENGTH } from '@trofare/common/limits.js';
import { normalizeName } from './station-index.js';

const AREA_RADIUS_METERS = 5000;
const LANDMARK_PREFIX = 'Near ';

/** Returns the `candidates` within AREA_RADIUS_METERS of `station`, nearest first. */
function listNeighbors(station, candidates) {
  const neighbors = candidates.filter(
    (candidate) => calculateDistanceMeters(station, candidate) <= AREA_RADIUS_METERS,
  );
  return findNearestStations(neighbors, station).map((match) => match.station);
}

function findInheritedArea(station, existingStations) {
  return listNeighbors(station, existingStations)
    .map((neighbor) => neighbor.area)
    .find((area) => area && !area.startsWith(LANDMARK_PREFIX));
}

/** Returns a "Near <station>" area that none of `sameNameStations` has. */
function findLandmarkArea(station, sameNameStations, allStations) {
  const usedAreas = new Set(sameNameStations.map(({ area }) => area));
  return listNeighbors(station, allStations)
    .filter((neighbor) => !sameNameStations.includes(neighbor))
    .map((neighbor) => LANDMARK_PREFIX + neighbor.name)
    .find((area) => !usedAreas.has(area) && countCharacters(area) <= MAX_NAME_LENGTH);
}

/**
 * Returns `newStations`, each with the area of its nearest existing station, since a GTFS stop has
 * none. Users tell stations of one name apart by area, so those get "Near <station>" instead.
 */
export function assignAreas(newStations, existingStations) {
  const stations = newStations.map((station) => ({
    ...station,
    area: findInheritedArea(station, existingStations) ?? null,
  }));
  const allStations = [...existingStations, ...stations];
  const stationsByName = groupByKey(allStations, ({ name }) => normalizeName(name));

  for (const station of stations) {
    const sameNameStations = stationsByName.get(normalizeName(station.name));
    if (sameNameStations.length > 1) {
      station.area = findLandmarkArea(station, sameNameStations, allStations) ?? station.area;
    }
  }
  return stations;
}
