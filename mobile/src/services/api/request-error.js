import { AxiosError } from 'axios';

/** A failed request. `code` is the server's error code, `offline`, `timeout` or `server_error`. */
export class RequestError extends Error {
  constructor({ code, status, fields, retryAfterSeconds }) {
    super(`request failed with code ${code}`);
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
    this.isRetryable = !status || status === 429 || status >= 500;
  }
}

export function toRequestError({ code, response }) {
  if (!response) {
    return new RequestError({ code: code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' });
  }

  // A proxy's or a carrier's error page has no error object, and says nothing about the request.
  const serverError = response.data?.error;
  if (!serverError?.code) return new RequestError({ code: 'server_error' });

  const retryAfterSeconds = Number(response.headers['retry-after'] ?? 0);
  return new RequestError({ ...serverError, status: response.status, retryAfterSeconds });
}
