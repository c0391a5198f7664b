import { VEHICLES } from '@trofare/common/fares.js';
import { MAX_FARE_PESEWAS, MIN_FARE_PESEWAS } from '@trofare/common/limits.js';
import { formatAmount, toCedis } from '@trofare/common/money.js';
import Joi from 'joi';
import { ageSeconds, clientId, note, number, textId } from './fields.js';

const MIN_AMOUNT = toCedis(MIN_FARE_PESEWAS);
const MAX_AMOUNT = toCedis(MAX_FARE_PESEWAS);
const RANGE_MESSAGE = `amount must be between ${formatAmount(MIN_AMOUNT)} and ${formatAmount(MAX_AMOUNT)}, got {#value}`;

const amount = number
  .min(MIN_AMOUNT)
  .max(MAX_AMOUNT)
  .precision(2)
  .messages({ 'number.min': RANGE_MESSAGE, 'number.max': RANGE_MESSAGE });
const vehicle = Joi.valid(...VEHICLES);

export const createFareReportSchema = Joi.object({
  id: clientId,
  routeId: textId.required(),
  amount: amount.required(),
  vehicle: vehicle.required(),
  note,
  ageSeconds,
});

export const updateFareReportSchema = Joi.object({ amount, vehicle, note }).min(1);
