import { getUserKey, INCIDENTS_KEY } from '../query-keys';

export function createIncidentsQuery(http) {
  return {
    queryKey: INCIDENTS_KEY,
    queryFn: async () => (await http.get('/incidents')).data.incidents,
  };
}

export function createOwnIncidentIdsQuery(http, userId) {
  return {
    queryKey: getUserKey(userId, 'incident-ids'),
    queryFn: async () => (await http.get('/me/incident-ids')).data,
    enabled: userId !== null,
  };
}

export async function confirmIncident(http, incidentId) {
  return (await http.post(`/incidents/${incidentId}/confirm`)).data;
}
