import AsyncLock from 'async-lock';
import { ConnectionError, DatabaseError } from 'sequelize';

/** An error that the error middleware sends as `{ error: { code, message, fields } }`. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** An error that the operator can correct. Commands print its message without a stack trace. */
export class SetupError extends Error {}

export function createNotFoundError(entityName, id) {
  return new ApiError(404, `${entityName}_not_found`, `${entityName} ${id} does not exist`);
}

export function createFieldError(fieldName, message) {
  return new ApiError(400, 'invalid_input', message, { fields: { [fieldName]: message } });
}

export function createUnauthorizedError() {
  return new ApiError(401, 'unauthorized', 'a valid Bearer token is required');
}

export function createDatabaseUnavailableError(cause) {
  return new ApiError(503, 'database_unavailable', 'the database is unavailable', { cause });
}

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator
// intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|Query read timeout|read ECONNRESET|write EPIPE)/;

export function isTransientDatabaseError(error) {
  if (error instanceof ConnectionError || error instanceof AsyncLock.AsyncLockTimeoutError) {
    return true;
  }

  // Sequelize wraps the driver's errors, except those of a new connection's setup query.
  const isWrapped = error instanceof DatabaseError;
  const { severity, code, message } = isWrapped ? error.parent : error;
  // Only an error that PostgreSQL sent has a severity. Any other comes from the socket.
  if (severity) return TRANSIENT_SQLSTATE_PATTERN.test(code);
  return isWrapped || LOST_CONNECTION_PATTERN.test(message);
}
