import { STARTER_STATIONS } from '@trofare/common/network/index.js';
import { HOUR_MS } from '@trofare/common/time.js';
import { STATIONS_KEY } from '../query-keys';

export function createStationsQuery(http) {
  return {
    queryKey: STATIONS_KEY,
    queryFn: async () => (await http.get('/stations')).data.stations,
    initialData: STARTER_STATIONS,
    initialDataUpdatedAt: 0,
    staleTime: HOUR_MS,
  };
}
