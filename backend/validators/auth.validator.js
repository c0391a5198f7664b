import { SIGN_IN_CODE_LENGTH } from '@trofare/common/limits.js';
import Joi from 'joi';

export const emailAddress = Joi.string().trim().lowercase().email({ tlds: false }).required();

export const requestCodeSchema = Joi.object({ email: emailAddress });

export const verifyCodeSchema = Joi.object({
  email: emailAddress,
  code: Joi.string()
    .replace(/\s/g, '')
    .pattern(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`))
    .required()
    .messages({ 'string.pattern.base': `code must be ${SIGN_IN_CODE_LENGTH} digits` }),
});
