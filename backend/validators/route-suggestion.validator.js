import Joi from 'joi';
import { name, note, textId } from './fields.js';

export const routeSuggestionSchema = Joi.object({
  originStationId: textId,
  originName: name,
  destStationId: textId.invalid(Joi.ref('originStationId')),
  destName: name,
  note,
})
  .xor('originStationId', 'originName')
  .xor('destStationId', 'destName');
