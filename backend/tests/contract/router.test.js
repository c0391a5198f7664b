import { randomUUID } from 'node:crypto';
import { ROUTERS_BY_PATH } from '../../routes/index.js';
import {
  createItem,
  createTestUser,
  describeError,
  GUEST,
  moderateItem,
  sendRequest,
  setUpTestServer,
  START_TIME,
} from '../support/index.js';
import { OPENAPI_DOCUMENT, OPERATIONS, validateReply } from '../support/openapi.js';

setUpTestServer({ environment: { RATE_LIMIT_WRITES_PER_USER: 2 } });

const ENDPOINTS = Object.entries(ROUTERS_BY_PATH).flatMap(([mountPath, router]) =>
  router.stack
    .filter(({ route }) => route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => ({
        method: method.toUpperCase(),
        template: `${mountPath}${route.path}`.replace(/\/$/, '').replace(/:(\w+)/g, '{$1}'),
      })),
    ),
);
const ADMIN_ENDPOINTS = ENDPOINTS.filter(({ template }) => template.startsWith('/admin'));

// A suspended user can also delete their own data.
const PRIVATE_WRITE_TEMPLATES = ['/me', '/me/push-token', '/posts/{id}/block-author'];
const USER_WRITE_ENDPOINTS = ENDPOINTS.filter(
  ({ method, template }) => method !== 'GET' && !/^\/(admin|auth)\//.test(template),
);
const PUBLIC_WRITE_ENDPOINTS = USER_WRITE_ENDPOINTS.filter(
  ({ method, template }) => method !== 'DELETE' && !PRIVATE_WRITE_TEMPLATES.includes(template),
);

function isProtected({ method, template }) {
  if (method === 'GET') return /^\/(me|admin)(\/|$)/.test(template);
  return !['/auth/request-code', '/auth/verify-code'].includes(template);
}

function listNames(endpoints) {
  return endpoints.map(({ method, template }) => `${method} ${template}`).sort();
}

function callEndpoint(caller, { method, template }) {
  return sendRequest(
    caller,
    method,
    template.replace('{kind}', 'post').replace('{id}', randomUUID()),
  );
}

describe('guards', () => {
  it.each(ENDPOINTS.filter(isProtected))(
    'returns 401 to a guest for $method $template',
    async (endpoint) => {
      expect(describeError(await callEndpoint(GUEST, endpoint))).toBe('401 unauthorized');
    },
  );

  it.each(ADMIN_ENDPOINTS)('returns 403 to a commuter for $method $template', async (endpoint) => {
    expect(describeError(await callEndpoint(await createTestUser(), endpoint))).toBe(
      '403 forbidden',
    );
  });

  it.each(PUBLIC_WRITE_ENDPOINTS)(
    'returns 403 to a suspended user for $method $template',
    async (endpoint) => {
      const post = await createItem('post');
      await moderateItem(post, 'suspend-author');

      expect(describeError(await callEndpoint(post.user, endpoint))).toBe('403 suspended');
    },
  );

  it.each(USER_WRITE_ENDPOINTS)(
    'returns 429 over the write limit for $method $template',
    async (endpoint) => {
      const { user } = await createItem('post');
      await createItem('post', {}, user);

      expect(describeError(await callEndpoint(user, endpoint))).toBe('429 rate_limited');
    },
  );
});

describe('openapi.yaml', () => {
  it("documents exactly the router's endpoints", () => {
    expect(listNames(OPERATIONS)).toEqual(listNames(ENDPOINTS));
  });

  it('requires a session for exactly the protected endpoints', () => {
    const securedOperations = OPERATIONS.filter(
      ({ security = OPENAPI_DOCUMENT.security }) => security[0]?.session,
    );

    expect(listNames(securedOperations)).toEqual(listNames(ENDPOINTS.filter(isProtected)));
  });

  it.each([
    ['an extra property', '/health', 200, { status: 'ok', uptime: 1 }],
    ['a missing property', '/routes', 200, { routes: [] }],
    [
      'an extra property on an extended schema',
      '/queues',
      200,
      {
        queues: [
          { stationId: 'madina', level: 'long', waitMin: 5, observedAt: START_TIME, userId: 1 },
        ],
      },
    ],
    ['an undocumented status', '/health', 201, { status: 'ok' }],
    ['an undocumented path', '/fares', 200, {}],
    ['an unknown error code', '/routes/a', 404, { error: { code: 'gone', message: '' } }],
    ['status 500', '/routes', 500, { error: { code: 'internal_error', message: '' } }],
  ])('rejects a reply with %s', (_description, url, status, body) => {
    expect(() => validateReply({ method: 'GET', url, status, body })).toThrow('openapi.yaml');
  });
});
