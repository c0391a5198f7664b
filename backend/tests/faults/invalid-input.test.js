import fc from 'fast-check';
import {
  createItem,
  createTestAdmin,
  createTestUser,
  DEPARTURE_ID,
  describeError,
  GUEST,
  postRouteSuggestion,
  publishPost,
  ROUTE_ID,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';
import { OPENAPI_DOCUMENT, OPERATIONS } from '../support/openapi.js';

setUpTestServer({ environment: { RATE_LIMIT_WRITES_PER_USER: 1_000_000 } });

const SEED = 1;
const RUNS_PER_FIELD = 10;

// Bodies are valid except for one field, so that an accepted value reaches the database.
const VALID_VALUES = {
  amount: 6,
  code: '123456',
  days: [1],
  departTime: '07:00',
  destStationId: 'lapaz',
  effectiveDate: '2027-01-01',
  email: 'ama@trofare.test',
  fromStationId: 'rail-afienya',
  isMajor: false,
  kind: 'trotro',
  lat: 5.6,
  level: 'long',
  lineId: 'tema-afienya',
  lng: -0.2,
  name: 'Oyibi',
  originStationId: 'madina',
  percent: 10,
  routeId: ROUTE_ID,
  stationId: 'madina',
  stationIds: ['rail-afienya', 'rail-tema-harbour'],
  text: 'Hello',
  toStationId: 'rail-tema-harbour',
  type: 'traffic',
  vehicle: 'bus',
};

const edgeText = fc.constantFrom(
  '',
  ' ',
  'a\0b',
  '$1',
  "'",
  '{#x}',
  '__proto__',
  '9'.repeat(30),
  'x'.repeat(4000),
);
const anyText = fc.oneof(edgeText, fc.string({ unit: 'binary' }));
const anyScalar = fc.oneof(
  anyText,
  fc.double(),
  fc.constantFrom(undefined, null, true, -1, 2 ** 31, 2 ** 53, 1e308, 5e-324, 'abc\ud800'),
);
const anyValue = fc.oneof(
  { arbitrary: anyScalar, weight: 4 },
  fc.array(anyScalar, { maxLength: 3 }),
  fc.jsonValue(),
);

function listBodyFields({ requestBody }) {
  const schema = requestBody?.content['application/json']?.schema;
  if (!schema) return [];

  const { properties } =
    OPENAPI_DOCUMENT.components.schemas[schema.$ref?.split('/').at(-1)] ?? schema;
  return Object.keys(properties);
}

const ID_FACTORIES = {
  '/fare-reports/{id}': async (user) => (await createItem('fare', {}, user)).id,
  '/queue-reports/{id}': async (user) => (await createItem('queue', {}, user)).id,
  '/incidents/{id}': async (user) => (await createItem('incident', {}, user)).id,
  '/posts/{id}': async (user) => (await createItem('post', {}, user)).id,
  '/admin/stations/{id}': () => 'madina',
  '/admin/routes/{id}': () => ROUTE_ID,
  '/admin/rail-lines/{id}': () => 'tema-afienya',
  '/admin/departures/{id}': () => DEPARTURE_ID,
  '/admin/route-suggestions/{id}/accept': async (user) =>
    (await postRouteSuggestion(user)).body.routeSuggestion.id,
};

const JSON_OPERATIONS = OPERATIONS.filter((operation) => listBodyFields(operation).length > 0);

describe.each(JSON_OPERATIONS)('$method $template', (operation) => {
  const { method, template } = operation;
  const fieldNames = listBodyFields(operation);
  const validBody = Object.fromEntries(fieldNames.map((name) => [name, VALID_VALUES[name]]));
  let sendJson;

  beforeEach(async () => {
    const admin = await createTestAdmin();
    const url = template.replace('{id}', await ID_FACTORIES[template]?.(admin));
    sendJson = (jsonText) => sendRequest(admin, method, url).type('json').send(jsonText);
  });

  it('never fails on any value of a field', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldNames), anyValue, async (fieldName, value) => {
        const response = await sendJson(JSON.stringify({ ...validBody, [fieldName]: value }));

        expect(response.status).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: RUNS_PER_FIELD * fieldNames.length },
    );
  });

  it('returns 400 for a missing or malformed body', async () => {
    const responses = await Promise.all([undefined, '{}', '[]', 'null', '{"a":'].map(sendJson));

    expect(new Set(responses.map(describeError))).toEqual(new Set(['400 invalid_input']));
  });

  it('returns 413 for a body over 16 KiB', async () => {
    const response = await sendJson(JSON.stringify({ [fieldNames[0]]: 'x'.repeat(16 * 1024) }));

    expect(describeError(response)).toBe('413 body_too_large');
  });
});

it.each(OPERATIONS.filter(({ template }) => template.includes('{')))(
  'returns 404 for any unknown path parameter of $method $template',
  async ({ method, template }) => {
    const admin = await createTestAdmin();

    await fc.assert(
      fc.asyncProperty(anyText, async (text) => {
        const url = template.replace(/\{\w+\}/g, `X${encodeURIComponent(text)}`);

        expect((await sendRequest(admin, method, url)).status).toBe(404);
      }),
      { seed: SEED, numRuns: 4, examples: [['\0']] },
    );
  },
);

it.each([
  '/posts?cursor=',
  '/me/posts?cursor=',
  '/me/reports?kind=fare&cursor=',
  '/me/reports?kind=',
  '/posts?cursor=1&cursor=',
  '/leaderboard?period=',
  '/media/00000000-0000-4000-8000-000000000000?size=',
  '/routes?',
])('never fails on any query value after %s', async (urlPrefix) => {
  const user = await createTestUser();

  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      expect(
        (await sendRequest(user, 'GET', urlPrefix + encodeURIComponent(text))).status,
      ).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: RUNS_PER_FIELD, examples: [['9'.repeat(19)], ['\0']] },
  );
});

it('returns 400 for invalid percent-encoding in a path', async () => {
  expect(describeError(await sendRequest(GUEST, 'GET', '/routes/%E0%A4%A'))).toBe(
    '400 invalid_input',
  );
});

it.each([
  ['/admin/departures', 'days'],
  ['/admin/rail-lines', 'stationIds'],
])('returns 400 from %s for deeply nested arrays in %s', async (url, fieldName) => {
  const nestedArray = '['.repeat(4000) + ']'.repeat(4000);

  const response = await sendRequest(await createTestAdmin(), 'POST', url)
    .type('json')
    .send(`{"${fieldName}":[${nestedArray},${nestedArray}]}`);

  expect(describeError(response)).toBe('400 invalid_input');
});

it.each(['a\0b', 'abc\ud800'])('rejects the unstorable text %j', async (text) => {
  expect(describeError(await publishPost(await createTestUser(), { text }))).toBe(
    '400 invalid_input',
  );
});
