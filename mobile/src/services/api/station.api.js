import { STARTER_STATIONS } from '@trofare/common/network/index.js';
import { HOUR_MS } from '@trofare/common/time.js';
import { getStationKey, STATIONS_KEY } from '../query-keys';

export function createStationsQuery(http) {
  return {
    queryKey: STATIONS_KEY,
    queryFn: async () => (await http.get('/stations')).data.stations,
    initialData: STARTER_STATIONS,
    initialDataUpdatedAt: 0,
    staleTime: HOUR_MS,
  };
}

export function createStationQuery(http, stationId) {
  return {
    queryKey: getStationKey(stationId),
    queryFn: async () => (await http.get(`/stations/${stationId}`)).data,
  };
}
