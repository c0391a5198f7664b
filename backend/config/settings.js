import Joi from 'joi';
import { SetupError } from '../utils/errors.js';

const MIN_AUTH_SECRET_LENGTH = 32;

const text = Joi.string().trim().empty('');
const integer = Joi.number().integer().empty('');

const SETTING_SCHEMAS = {
  DATABASE_URL: text
    .pattern(/^postgres(ql)?:\/\//)
    .required()
    // Joi's own message would print the value, which holds the password.
    .messages({ 'string.pattern.base': 'DATABASE_URL must start with postgres://' }),
  AUTH_SECRET: text.min(MIN_AUTH_SECRET_LENGTH).required(),
  SMTP_URL: text.uri({ scheme: ['smtp', 'smtps'] }).required(),
  MAIL_FROM: text.required(),
  MEDIA_DIRECTORY: text.required(),
  HOST: text.default('127.0.0.1'),
  PORT: integer.port().default(3000),
  PUSH_RELAY_URL: text.uri({ scheme: ['http', 'https'] }),
  PUSH_RELAY_TOKEN: text,
  // A count of proxies, or a comma-separated list of their addresses and subnets.
  TRUST_PROXY: Joi.alternatives(integer.min(0), text.invalid('true', 'false')).empty('').default(0),
  RATE_LIMIT_CODES_PER_EMAIL: integer.min(1).default(5),
  RATE_LIMIT_CODES_PER_IP: integer.min(1).default(300),
  RATE_LIMIT_WRITES_PER_USER: integer.min(1).default(120),
  RATE_LIMIT_UPLOADS_PER_USER: integer.min(1).default(30),
};

/** Returns the validated settings called `names`, or throws a SetupError naming each bad one. */
export function readSettings(environment, names = Object.keys(SETTING_SCHEMAS)) {
  const schema = Joi.object(Object.fromEntries(names.map((name) => [name, SETTING_SCHEMAS[name]])));
  const { value: settings, error } = schema.validate(
    { ...environment },
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (error) throw new SetupError(`Invalid settings: ${error.message}`);
  return settings;
}
