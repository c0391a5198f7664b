import { createTimetableQuery } from '../services/api/departure.api';
import { useLiveQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** Always has data: the bundled timetable stands in until the server's arrives. */
export function useTimetable() {
  const timetableQuery = useLiveQuery(createTimetableQuery(useServices().http));
  const { railLines, departures } = timetableQuery.data;
  return { timetableQuery, railLines, departures };
}
