import { createOpenApiValidator } from '../../../dev/openapi-validator.js';

/** docs/openapi.yaml, from jest.config.js. */
export const { OPENAPI_DOCUMENT } = globalThis;

export const validateReply = createOpenApiValidator(OPENAPI_DOCUMENT);

/** Each documented operation, with its `method` and path `template`. */
export const OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(
  ([template, { parameters, ...operationsByMethod }]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      template,
    })),
);
