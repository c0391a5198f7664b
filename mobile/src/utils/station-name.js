/** Stations refresh separately from what refers to them, so `stationsById` can lack `stationId`. */
export function getStationName(stationsById, stationId) {
  return stationsById.get(stationId)?.name ?? 'Unknown station';
}
