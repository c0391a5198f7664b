import supertest from 'supertest';
import { seedStarterNetwork } from '../../seeders/starter-network.seeder.js';
import {
  createItem,
  createTestUser,
  describeError,
  getBody,
  getRouteDetail,
  GUEST,
  postFareReport,
  ROUTE_ID,
  sendRequest,
  setUpTestServer,
  testServer,
} from '../support/index.js';

setUpTestServer();

const CACHED_URLS = [
  '/routes',
  `/routes/${ROUTE_ID}`,
  '/stations',
  '/stations/madina',
  '/queues',
  '/incidents',
  '/departures',
];

it.each(CACHED_URLS)('returns 304 for the current ETag of %s', async (url) => {
  const { headers } = await sendRequest(GUEST, 'GET', url);

  const response = await sendRequest(GUEST, 'GET', url).set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});

it('returns 200 for an ETag from before a write', async () => {
  const { headers } = await sendRequest(GUEST, 'GET', '/routes');
  await createItem('fare');

  const response = await sendRequest(GUEST, 'GET', '/routes').set('If-None-Match', headers.etag);

  expect(response.status).toBe(200);
});

it.each(['/routes', '/stations', '/departures'])(
  "compresses the starter network's %s",
  async (url) => {
    await seedStarterNetwork(testServer.context);

    const response = await sendRequest(GUEST, 'GET', url);

    expect(response.headers['content-encoding']).toBe('gzip');
  },
);

it('does not fill the station list from an older cache entry', async () => {
  await getRouteDetail();

  await seedStarterNetwork(testServer.context);

  expect((await getBody('/stations')).stations.map(({ id }) => id)).toContain('achimota');
});

it('sends plain JSON to a client that does not accept gzip', async () => {
  const response = await sendRequest(GUEST, 'GET', '/routes').set('Accept-Encoding', 'identity');

  expect(response.headers['content-encoding']).toBeUndefined();
});

it.each(['/me', '/posts', '/leaderboard'])(
  'forbids storing a signed-in reply to %s',
  async (url) => {
    const response = await sendRequest(await createTestUser(), 'GET', url);

    expect(response.headers['cache-control']).toBe('no-store');
  },
);

it('returns a JSON 404 for an unknown path', async () => {
  expect(describeError(await supertest(testServer.baseUrl).get('/fares'))).toBe('404 not_found');
});

it('names every invalid field', async () => {
  const response = await postFareReport(await createTestUser(), { amount: 0, vehicle: 'taxi' });

  expect(Object.keys(response.body.error.fields)).toEqual(['amount', 'vehicle']);
});

it('does not quote malformed JSON in its error', async () => {
  const response = await sendRequest(GUEST, 'POST', '/auth/request-code')
    .type('json')
    .send('{"email": ama@trofare.test}');

  expect(response.body.error).toEqual({ code: 'invalid_input', message: 'body is not valid JSON' });
});

it('returns 415 for a form body', async () => {
  const response = await sendRequest(GUEST, 'POST', '/auth/request-code', 'email=a@trofare.test');

  expect(describeError(response)).toBe('415 unsupported_media_type');
});

it.each([
  '/routes',
  '/posts',
  '/leaderboard',
  `/routes/${ROUTE_ID}/watch-payload`,
  '/routes/unknown',
])("makes a phone's HTTP cache revalidate %s", async (url) => {
  expect((await sendRequest(GUEST, 'GET', url)).headers['cache-control']).toBe('no-cache');
});
