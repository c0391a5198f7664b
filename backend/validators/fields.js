import {
  countCharacters,
  MAX_AGE_SECONDS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@trofare/common/limits.js';
import { CLOCK_TIME_PATTERN } from '@trofare/common/time.js';
import Joi from 'joi';
import { randomUUID } from 'node:crypto';

// PostgreSQL cannot store NUL or an unpaired surrogate. Tabs and line breaks are allowed.
const FORBIDDEN_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;
const BLANK_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

export const number = Joi.number().strict();
export const boolean = Joi.boolean().strict();
export const uuid = Joi.string().guid({ separator: '-', wrapper: false }).lowercase();
export const textId = Joi.string()
  .max(100)
  .pattern(/^[a-z0-9_-]+$/);
export const clockTime = Joi.string().pattern(CLOCK_TIME_PATTERN, 'HH:mm');
export const latitude = number.min(-90).max(90);
export const longitude = number.min(-180).max(180);
export const cursor = Joi.string()
  .pattern(/^\d{1,18}$/)
  .empty('');

export const isoDate = Joi.string()
  .pattern(/^2\d{3}-\d{2}-\d{2}$/, 'YYYY-MM-DD')
  .custom((value, helpers) =>
    new Date(value).toJSON()?.startsWith(value)
      ? value
      : helpers.message('{#label} must be a calendar date, got {#value}'),
  );

/** Trimmed text whose length is counted in code points. */
export function createTextField({ minLength = 1, maxLength }) {
  return Joi.string()
    .trim()
    .custom((value, helpers) => {
      if (FORBIDDEN_CHARACTER_PATTERN.test(value)) {
        return helpers.message('{#label} must not contain control characters');
      }
      const length = countCharacters(value);
      if (length < minLength || length > maxLength) {
        return helpers.message(
          `{#label} must have ${minLength} to ${maxLength} characters, got ${length}`,
        );
      }
      return value;
    });
}

/** Like createTextField, and text with no visible character becomes null. */
export function createNullableTextField({ maxLength }) {
  return Joi.alternatives().conditional(Joi.string().pattern(BLANK_PATTERN).allow('', null), {
    then: Joi.any().custom(() => null),
    otherwise: createTextField({ maxLength }),
  });
}

export const name = createTextField({ maxLength: MAX_NAME_LENGTH }).replace(/\s+/g, ' ');
export const note = createNullableTextField({ maxLength: MAX_NOTE_LENGTH });

/** A client-generated id makes a repeated request harmless. */
export const clientId = uuid.default(() => randomUUID());
export const ageSeconds = number.min(0).max(MAX_AGE_SECONDS).default(0);
