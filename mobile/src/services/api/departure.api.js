import { STARTER_DEPARTURES, STARTER_RAIL_LINES } from '@trofare/common/network/index.js';
import { TIMETABLE_KEY } from '../query-keys';

export function createTimetableQuery(http) {
  return {
    queryKey: TIMETABLE_KEY,
    queryFn: async () => (await http.get('/departures')).data,
    initialData: { railLines: STARTER_RAIL_LINES, departures: STARTER_DEPARTURES },
    initialDataUpdatedAt: 0,
  };
}

export async function flagDepartureDelay(http, departureId) {
  return (await http.post(`/departures/${departureId}/delay`)).data;
}
