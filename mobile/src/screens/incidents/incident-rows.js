import { isIncidentOnRoute } from '@trofare/common/incidents.js';
import { flattenSections } from '../../utils/list-sections';

/** Returns the list rows of `incidents`, with those on `savedRoute` first. */
export function buildIncidentRows(incidents, savedRoute, stationsById) {
  const commuteIncidents = incidents.filter(
    (incident) => savedRoute && isIncidentOnRoute(incident, savedRoute, stationsById),
  );
  return flattenSections([
    { title: 'On my commute', items: commuteIncidents },
    {
      title: commuteIncidents.length > 0 ? 'Elsewhere' : 'Newest first',
      items: incidents.filter((incident) => !commuteIncidents.includes(incident)),
    },
  ]);
}
