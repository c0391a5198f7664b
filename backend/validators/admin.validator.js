import {
  MAX_ALIAS_COUNT,
  MAX_FARE_CHANGE_PERCENT,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_STATIONS_PER_PATH,
  MIN_FARE_CHANGE_PERCENT,
} from '@trofare/common/limits.js';
import { STATION_KINDS } from '@trofare/common/routes.js';
import { DAYS_PER_WEEK } from '@trofare/common/time.js';
import Joi from 'joi';
import { MODEL_NAMES_BY_ITEM_KIND } from '../models/shared-definitions.js';
import {
  boolean,
  clockTime,
  createNullableTextField,
  isoDate,
  latitude,
  longitude,
  name,
  number,
  textId,
} from './fields.js';

const label = createNullableTextField({ maxLength: MAX_LABEL_LENGTH });
// Joi's default comparison is recursive, so deeply nested input would overflow the stack.
const uniqueArray = Joi.array().unique(Object.is);
const stationIds = uniqueArray.items(textId).max(MAX_STATIONS_PER_PATH);

function requireFields(schema, fieldNames) {
  return schema.fork(fieldNames, (field) => field.required());
}

export const itemKind = Joi.valid(...Object.keys(MODEL_NAMES_BY_ITEM_KIND));

export const updateStationSchema = Joi.object({
  name,
  aliases: Joi.array().items(name).max(MAX_ALIAS_COUNT),
  area: createNullableTextField({ maxLength: MAX_NAME_LENGTH }),
  lat: latitude,
  lng: longitude,
  isMajor: boolean,
  kind: Joi.valid(...STATION_KINDS),
}).min(1);

export const createStationSchema = requireFields(updateStationSchema, [
  'name',
  'lat',
  'lng',
  'isMajor',
  'kind',
]);

// A route's terminals never change, because its reports are fares between them.
export const updateRouteSchema = Joi.object({
  label,
  viaStationIds: stationIds,
  isConfirmed: boolean,
}).min(1);

export const createRouteSchema = Joi.object({
  originStationId: textId.required(),
  destStationId: textId
    .invalid(Joi.ref('originStationId'))
    .required()
    .messages({ 'any.invalid': 'destStationId must differ from originStationId' }),
  label: label.default(null),
  viaStationIds: stationIds.default([]),
  isConfirmed: boolean.default(true),
});

export const updateRailLineSchema = Joi.object({
  name,
  stationIds: stationIds.min(2),
  timetableSource: label,
  timetableDate: isoDate.allow(null),
  isConfirmed: boolean,
}).min(1);

export const createRailLineSchema = requireFields(updateRailLineSchema, ['name', 'stationIds']);

export const updateDepartureSchema = Joi.object({
  lineId: textId,
  fromStationId: textId,
  toStationId: textId,
  departTime: clockTime,
  days: uniqueArray.items(number.integer().min(0).less(DAYS_PER_WEEK)).min(1),
  // null clears the delay flag.
  delayedFlagAt: Joi.valid(null),
}).min(1);

export const createDepartureSchema = requireFields(updateDepartureSchema, [
  'lineId',
  'fromStationId',
  'toStationId',
  'departTime',
  'days',
]);

export const createFareChangeSchema = Joi.object({
  percent: number
    .min(MIN_FARE_CHANGE_PERCENT)
    .max(MAX_FARE_CHANGE_PERCENT)
    .precision(1)
    .invalid(0)
    .required(),
  effectiveDate: isoDate.required(),
});
