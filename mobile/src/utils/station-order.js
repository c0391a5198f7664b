import { findNearestStations } from '@trofare/common/geo.js';

/** Sorts nearest first or, when `position` is null, major stations first and then by name. */
export function sortStations(stations, position) {
  if (position) return findNearestStations(stations, position).map(({ station }) => station);

  // localeCompare is very slow in Hermes on Android, and station names are nearly all ASCII.
  const compareNames = (left, right) => (left.name > right.name) - (left.name < right.name);
  return [...stations].sort(
    (left, right) => right.isMajor - left.isMajor || compareNames(left, right),
  );
}
