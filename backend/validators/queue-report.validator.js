import { MAX_WAIT_MINUTES } from '@trofare/common/limits.js';
import { QUEUE_LEVELS } from '@trofare/common/queues.js';
import Joi from 'joi';
import { ageSeconds, clientId, number, textId } from './fields.js';

const level = Joi.valid(...QUEUE_LEVELS);
const waitMin = number.integer().min(0).max(MAX_WAIT_MINUTES).allow(null);

export const createQueueReportSchema = Joi.object({
  id: clientId,
  stationId: textId.required(),
  level: level.required(),
  waitMin,
  ageSeconds,
});

export const updateQueueReportSchema = Joi.object({ level, waitMin }).min(1);
