import { isIncidentExpired } from '@trofare/common/incidents.js';
import { INCIDENTS_ROOM } from '@trofare/common/rooms.js';
import { createIncidentsQuery } from '../services/api/incident.api';
import { useRooms } from './useRooms';
import { useLiveQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** `incidents` holds only those that are active at `now`, newest first. */
export function useIncidents(now) {
  const incidentsQuery = useLiveQuery(createIncidentsQuery(useServices().http));
  useRooms([INCIDENTS_ROOM]);
  const incidents = (incidentsQuery.data ?? []).filter(
    (incident) => !isIncidentExpired(incident, now),
  );
  return { incidentsQuery, incidents };
}
