import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { createOpenApiValidator } from '../../../dev/openapi-validator.js';

export const OPENAPI_DOCUMENT = parse(
  readFileSync(new URL('../../../docs/openapi.yaml', import.meta.url), 'utf8'),
);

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
