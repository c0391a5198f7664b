import { INCIDENT_TYPES } from '@trofare/common/incidents.js';
import { findItineraries } from '@trofare/common/itineraries.js';
import { countCharacters, MAX_POST_LENGTH } from '@trofare/common/limits.js';
import { QUEUE_LEVELS } from '@trofare/common/queues.js';
import { TEST_LOGINS } from '../demo/test-logins.js';
import { startDemoServer } from './demo-server.js';

let server;
let commuter;
let admin;

function collectValues(rows, fieldName) {
  return new Set(rows.map((row) => row[fieldName]));
}

beforeAll(async () => {
  server = await startDemoServer('2027-01-06T06:42:00Z');
  commuter = await server.signInUser(TEST_LOGINS.commuter);
  admin = await server.signInUser(TEST_LOGINS.admin);
});

afterAll(() => server.stopServer());

it.each([
  ['madina_circle', { currentFare: 9.5, reportCount: 14, minFare: 9, maxFare: 10.5 }],
  ['madina_osu', { isOlderData: true, predatesFareChange: false }],
  ['madina_dome', { predatesFareChange: true }],
  ['kejetia_sofoline', { currentFare: null }],
  ['circle_asafo', { currentFare: 200 }],
])('gives route %s the fields %j', async (routeId, expectedFields) => {
  const { route } = await server.getJson(`/routes/${routeId}`);

  expect(route).toMatchObject(expectedFields);
});

it('has one uncounted outlier on the commute', async () => {
  const { fareReports } = await server.getJson('/routes/madina_circle');

  expect(fareReports.filter(({ isCounted }) => !isCounted)).toMatchObject([{ amount: 35 }]);
});

it('has a fare on each of the 30 trend days of the commute', async () => {
  const { fareTrend } = await server.getJson('/routes/madina_circle');

  expect(fareTrend).toHaveLength(30);
});

it('prices the itineraries from Kasoa to Osu', async () => {
  const { stations } = await server.getJson('/stations');
  const { routes } = await server.getJson('/routes');

  const itineraries = findItineraries({
    stations,
    routes,
    originStationId: 'kasoa',
    destStationId: 'osu',
  });

  expect(itineraries.map(({ fare }) => fare)).toEqual([
    { kind: 'exact', amountPesewas: 1850 },
    { kind: 'exact', amountPesewas: 1900 },
    { kind: 'at_least', amountPesewas: 1200 },
  ]);
});

it('has a current queue at every level', async () => {
  const { queues } = await server.getJson('/queues');

  expect(collectValues(queues, 'level')).toEqual(new Set(QUEUE_LEVELS));
});

it('has only a stale queue report at 37', async () => {
  expect(await server.getJson('/stations/37')).toMatchObject({
    queue: null,
    queueReports: [{ level: 'long' }],
  });
});

it('has an active incident of every type', async () => {
  const { incidents } = await server.getJson('/incidents');

  expect(collectValues(incidents, 'type')).toEqual(new Set(INCIDENT_TYPES));
});

it('has a second page of posts', async () => {
  expect((await server.getJson('/posts', commuter)).nextCursor).toEqual(expect.any(String));
});

it('has a post of the maximum length', async () => {
  const { posts } = await server.getJson('/posts');

  expect(Math.max(...posts.map(({ text }) => countCharacters(text ?? '')))).toBe(MAX_POST_LENGTH);
});

it('has users at all 5 levels', async () => {
  const { leaderboardEntries } = await server.getJson('/leaderboard?period=all');

  expect(collectValues(leaderboardEntries, 'level').size).toBe(5);
});

it('ranks the commuter 12th this week', async () => {
  const { ownEntry } = await server.getJson('/leaderboard', commuter);

  expect(ownEntry).toMatchObject({ displayName: 'SwiftOkra', level: 'navigator', rank: 12 });
});

it('gives the admin several kinds of item to review', async () => {
  const { reviewItems } = await server.getJson('/admin/review', admin);

  expect(collectValues(reviewItems, 'kind')).toEqual(new Set(['post', 'fare', 'route_suggestion']));
});
