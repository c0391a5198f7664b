import { ForeignKeyConstraintError, UniqueConstraintError } from 'sequelize';
import { isTransientDatabaseError } from '../utils/database-errors.js';
import { ApiError, createDatabaseUnavailableError } from '../utils/errors.js';
import { logError } from '../utils/logger.js';

// Express and its body parser reject malformed requests with these statuses.
const ERROR_CODES_BY_STATUS = {
  400: 'invalid_input',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) return createDatabaseUnavailableError(error);
  if (error instanceof UniqueConstraintError) {
    return new ApiError(
      409,
      'conflict',
      `${Object.keys(error.fields).join(', ')} is already in use`,
    );
  }
  if (error instanceof ForeignKeyConstraintError) {
    return new ApiError(409, 'conflict', `a row that ${error.table} references was deleted`);
  }
  if (error.status in ERROR_CODES_BY_STATUS) {
    // JSON.parse quotes its input, which can hold an email address or a sign-in code.
    const message = error.type === 'entity.parse.failed' ? 'body is not valid JSON' : error.message;
    return new ApiError(error.status, ERROR_CODES_BY_STATUS[error.status], message);
  }
  return new ApiError(500, 'internal_error', 'an unexpected error occurred');
}

export function rejectUnknownPath(req) {
  throw new ApiError(404, 'not_found', `no ${req.method} endpoint has this path`);
}

export function handleError(error, req, res, _next) {
  const { status, code, message, fields, retryAfterSeconds } = toApiError(error);
  if (status >= 500) {
    logError(req.context.logger, `${req.method} request failed with ${code}`, error);
  }
  if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
  res.status(status).json({ error: { code, message, fields } });
}
