import { MAX_POST_LENGTH } from '@trofare/common/limits.js';
import Joi from 'joi';
import { ageSeconds, clientId, createNullableTextField, cursor, textId, uuid } from './fields.js';

const editableFields = {
  text: createNullableTextField({ maxLength: MAX_POST_LENGTH }),
  stationId: textId.allow(null),
  routeId: textId.allow(null),
};

export const createPostSchema = Joi.object({
  ...editableFields,
  id: clientId,
  photoKey: uuid.allow(null),
  // The outbox sends ageSeconds with every write, but a post's time is its publication.
  ageSeconds: ageSeconds.strip(),
}).or('text', 'photoKey', { isPresent: Boolean });

export const updatePostSchema = Joi.object(editableFields).min(1);

export const postPageSchema = Joi.object({ cursor });
