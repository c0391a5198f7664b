import { serializeIncident } from '../serializers/report.serializer.js';
import {
  confirmIncident,
  createIncident,
  getIncidentsValidUntil,
  listActiveIncidents,
} from '../services/incident.service.js';
import { updateItem } from '../services/item.service.js';
import { CACHE_KEYS } from '../utils/cache.js';
import { sendCachedJson } from '../utils/cached-response.js';
import { sendReport } from './item.controller.js';

export function getIncidents(req, res) {
  return sendCachedJson(req, res, CACHE_KEYS.incidents, async () => {
    const now = req.context.clock.now();
    const incidents = await listActiveIncidents(req.context);
    const body = {
      incidents: incidents.map((incident) => serializeIncident(incident, incident.author, now)),
    };
    return { body, validUntil: getIncidentsValidUntil(incidents) };
  });
}

export async function postIncident({ context, session, input }, res) {
  sendReport(res, 'incident', await createIncident(context, session.userId, input));
}

export async function patchIncident({ context, session, params, input }, res) {
  const itemKey = { kind: 'incident', id: params.id, authorId: session.userId };
  const { item, author } = await updateItem(context, itemKey, input);
  sendReport(res, 'incident', { report: item, user: author });
}

export async function postConfirmation({ context, session, params }, res) {
  const incident = await confirmIncident(context, session.userId, params.id);
  res.json({ incident: serializeIncident(incident, incident.author, context.clock.now()) });
}
