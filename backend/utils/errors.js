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
