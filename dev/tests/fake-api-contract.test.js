import { jest } from '@jest/globals';
import { createSignedInClient, OPENAPI_DOCUMENT } from './fake-api-client.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const EMAIL = 'ama@trofare.test';

const OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([template, pathItem]) =>
  HTTP_METHODS.filter((method) => pathItem[method]).map((method) => [
    method.toUpperCase(),
    template,
  ]),
);

/** Adds one item of each kind. `user` is undefined for items by other users. */
function addItems(api, user) {
  return {
    'fare-reports': api.addFareReport({
      user,
      routeId: 'madina_circle',
      amount: 9.5,
      vehicle: user ? 'bus' : 'trotro',
    }),
    'queue-reports': api.addQueueReport({ user, stationId: 'madina', level: 'long' }),
    incidents: api.addIncident({ user, stationId: '37', type: 'accident' }),
    posts: api.addPost({ user, text: 'Clear road', photoSize: { width: 800, height: 600 } }),
  };
}

/** Fills every list, so that each reply has rows to validate. Returns a row for each path segment. */
async function arrangeRows({ api, user, client }, template) {
  const ownItems = addItems(api, user);
  const otherItems = addItems(api);
  const abusivePost = api.addPost({ text: 'Spam' });
  for (const item of Object.values(otherItems)) api.addFlag(item);
  await client.post(`/posts/${abusivePost.id}/block-author`);
  await client.post(`/admin/review/post/${abusivePost.id}/suspend-author`);
  await client.post('/auth/request-code', { email: EMAIL });
  const { data } = await client.post('/admin/stations', createBody(api, 'POST /admin/stations'));

  return {
    ...(template.endsWith('{id}') ? ownItems : otherItems),
    stations: template.startsWith('/admin') ? data.station : { id: 'madina' },
    routes: { id: 'madina_circle' },
    'rail-lines': api.state.railLines[0],
    departures: api.state.departures.find(({ departTime }) => departTime === '07:00'),
    'fare-changes': api.addFareChange({ percent: 10, effectiveDate: '2027-01-04' }),
    'route-suggestions': api.addRouteSuggestion({ originStationId: 'madina', destName: 'Oyibi' }),
    media: api.state.photos[0],
    blocks: api.state.blocks[0],
    suspensions: api.state.suspensions[0],
    post: otherItems.posts,
  };
}

function createBody(api, operation) {
  const photoForm = new FormData();
  photoForm.append('photo', new Blob(['jpeg']));
  const route = { originStationId: 'adenta', destStationId: 'circle' };

  return {
    'POST /auth/request-code': { email: EMAIL },
    'POST /auth/verify-code': { email: EMAIL, code: api.findSignInCode(EMAIL) },
    'PATCH /me': { displayName: 'SwiftOkra' },
    'PUT /me/push-token': { token: 'device-token', platform: 'android' },
    'POST /route-suggestions': route,
    'POST /fare-reports': { routeId: 'circle_osu', amount: 5.5, vehicle: 'trotro' },
    'PATCH /fare-reports/{id}': { amount: 10 },
    'POST /queue-reports': { stationId: 'lapaz', level: 'very_long' },
    'PATCH /queue-reports/{id}': { waitMin: 20 },
    'POST /incidents': { type: 'traffic', lat: 5.6037, lng: -0.187 },
    'PATCH /incidents/{id}': { note: 'One lane is open' },
    'POST /posts': { text: 'Carry small notes' },
    'PATCH /posts/{id}': { text: 'Carry coins' },
    'POST /media': photoForm,
    'POST /admin/stations': {
      name: 'Oyibi',
      lat: 5.81,
      lng: -0.12,
      isMajor: false,
      kind: 'trotro',
    },
    'PATCH /admin/stations/{id}': { isMajor: true },
    'POST /admin/routes': route,
    'PATCH /admin/routes/{id}': { label: null },
    'POST /admin/route-suggestions/{id}/accept': route,
    'POST /admin/rail-lines': { name: 'Shuttle', stationIds: ['rail-odaw', 'rail-achimota'] },
    'PATCH /admin/rail-lines/{id}': { isConfirmed: false },
    'POST /admin/departures': {
      lineId: 'tema-adomi',
      fromStationId: 'rail-kpong',
      toStationId: 'rail-adomi',
      departTime: '10:00',
      days: [1],
    },
    'PATCH /admin/departures/{id}': { departTime: '07:15' },
    'POST /admin/fare-changes': { percent: -5, effectiveDate: '2027-02-01' },
  }[operation];
}

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06T06:42:00Z') });
});

// The adapter rejects a reply that does not match openapi.yaml.
it.each(OPERATIONS)('serves %s %s', async (method, template) => {
  const { api, user, client } = createSignedInClient({ role: 'admin' });
  const rowsBySegment = await arrangeRows({ api, user, client }, template);
  const url = template
    .replace('{kind}', 'post')
    .replace(/([\w-]+)\/\{\w+\}/, (_match, segment) => `${segment}/${rowsBySegment[segment].id}`);
  const params = template === '/me/reports' ? { kind: 'fare' } : {};

  const response = await client.request({
    method,
    url,
    params,
    data: createBody(api, `${method} ${template}`),
  });

  expect(response.status).toBeLessThan(300);
});
