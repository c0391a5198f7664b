import { ApiError } from '../utils/errors.js';
import { textId, uuid } from '../validators/fields.js';

const VALIDATION_OPTIONS = { abortEarly: false, errors: { wrap: { label: false } } };

function parseInput(schema, input) {
  const { value, error } = schema.validate(input, VALIDATION_OPTIONS);
  if (!error) return value;

  const fields = Object.fromEntries(
    error.details.map(({ path, message }) => [path[0] ?? 'body', message]),
  );
  throw new ApiError(400, 'invalid_input', error.message, { fields });
}

/** Sets `req.input` to the validated JSON body. */
export function validateBody(schema) {
  return (req, _res, next) => {
    if (req.get('Content-Type') && req.is('json') === false) {
      throw new ApiError(415, 'unsupported_media_type', 'Content-Type must be application/json');
    }
    req.input = parseInput(schema, req.body ?? {});
    next();
  };
}

/** Sets `req.input` to the validated query string. */
export function validateQuery(schema) {
  return (req, _res, next) => {
    req.input = parseInput(schema, req.query);
    next();
  };
}

/** A malformed path parameter names nothing, so it gets 404. */
export function validateParam(name, schema) {
  return (req, _res, next) => {
    const { value, error } = schema.validate(req.params[name]);
    if (error) throw new ApiError(404, 'not_found', `path parameter ${name} is malformed`);
    req.params[name] = value;
    next();
  };
}

export const validateUuid = validateParam('id', uuid);
export const validateTextId = validateParam('id', textId);
