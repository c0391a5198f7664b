import { isInGhana } from '@trofare/common/geo.js';
import { INCIDENT_TYPES } from '@trofare/common/incidents.js';
import Joi from 'joi';
import { ageSeconds, clientId, latitude, longitude, note, textId } from './fields.js';

const type = Joi.valid(...INCIDENT_TYPES);

export const createIncidentSchema = Joi.object({
  id: clientId,
  type: type.required(),
  stationId: textId.empty(null),
  lat: latitude.empty(null),
  lng: longitude.empty(null),
  routeId: textId.empty(null),
  note,
  ageSeconds,
})
  .and('lat', 'lng')
  .or('stationId', 'lat')
  .custom((input, helpers) =>
    input.stationId || isInGhana(input) ? input : helpers.message('lat and lng must be in Ghana'),
  );

export const updateIncidentSchema = Joi.object({ type, note }).min(1);
