import { MAX_ROOMS_PER_SOCKET } from '@trofare/common/limits.js';
import Joi from 'joi';

const room = Joi.string().pattern(/^(incidents|(route|station):[a-z0-9_-]{1,100})$/);

export const subscriptionSchema = Joi.object({
  rooms: Joi.array().items(room).max(MAX_ROOMS_PER_SOCKET).required(),
}).required();
