import { randomUUID } from 'node:crypto';
import { ROUTERS_BY_PATH } from '../../routes/index.js';
import {
  createTestUser,
  describeError,
  GUEST,
  sendRequest,
  setUpTestServer,
  START_TIME,
} from '../support/index.js';
import { OPENAPI_DOCUMENT, OPERATIONS, validateReply } from '../support/openapi.js';

setUpTestServer();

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
