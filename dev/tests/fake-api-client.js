import axios from 'axios';
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { createFakeApi } from '../fake-api/index.js';
import { createOpenApiValidator } from '../openapi-validator.js';

export const OPENAPI_DOCUMENT = parse(
  readFileSync(new URL('../../docs/openapi.yaml', import.meta.url), 'utf8'),
);

const validateReply = createOpenApiValidator(OPENAPI_DOCUMENT);

/** Returns a new fake `api`, a `user` with `userFields`, and an axios `client` signed in as that user. */
export function createSignedInClient(userFields) {
  const api = createFakeApi({ validateReply });
  const user = api.createUser(userFields);
  const client = axios.create({
    adapter: api.httpAdapter,
    headers: { Authorization: `Bearer ${user.token}` },
  });
  return { api, user, client };
}
