import { createTimetableQuery } from '../services/api/departure.api';
import { useLiveQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** Always has data: it returns the bundled timetable until the server's loads. */
export function useTimetable() {
  const timetableQuery = useLiveQuery(createTimetableQuery(useServices().http));
  const { railLines, departures } = timetableQuery.data;
  return { timetableQuery, railLines, departures };
}
