import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '@trofare/common/limits.js';
import { POINTS_BY_KIND } from '@trofare/common/points.js';
import Joi from 'joi';
import { boolean, clockTime, createTextField, cursor, textId } from './fields.js';

// PostgreSQL cannot index a value over about 2,700 bytes.
const MAX_PUSH_TOKEN_LENGTH = 1024;

export const updateMeSchema = Joi.object({
  // Invisible characters are removed, so that they cannot imitate another user's name.
  displayName: createTextField({
    minLength: MIN_DISPLAY_NAME_LENGTH,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
  })
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/\s+/g, ' ')
    // Joi trims before it replaces, so a removal can expose a space at either end.
    .replace(/^ | $/g, ''),
  savedRouteId: textId.allow(null),
  morningTime: clockTime,
  afternoonTime: clockTime,
  spikeAlerts: boolean,
}).min(1);

export const pushTokenSchema = Joi.object({
  token: Joi.string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .pattern(/^[!-~]+$/, 'printable ASCII')
    .required(),
  platform: Joi.valid('ios', 'android').required(),
});

export const reportPageSchema = Joi.object({
  kind: Joi.valid(...Object.keys(POINTS_BY_KIND)).required(),
  cursor,
});
