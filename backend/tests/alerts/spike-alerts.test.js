import {
  createSubscriber,
  drainJobs,
  listPushedTokens,
  relay,
  setUpAlertServer,
} from '../support/alerts.js';
import {
  bindToInstance,
  createItem,
  createTestUser,
  OTHER_ROUTE_ID,
  startExtraInstance,
  testServer,
} from '../support/index.js';

setUpAlertServer();

async function reportSpike(user) {
  await createItem('queue', { level: 'very_long' }, user);
  await drainJobs();
}

it('sends the reported queue to a subscriber', async () => {
  await createSubscriber();

  await reportSpike();

  expect(relay.notifications).toMatchObject([
    {
      title: 'The queue is growing at Madina',
      message: 'A rider reported a very long queue, 30+ min wait.',
      data: { body: { stationId: 'madina' } },
    },
  ]);
});

it.each([
  ['has spike alerts off', { spikeAlerts: false }],
  ['starts at another station', { savedRouteId: OTHER_ROUTE_ID }],
  ['has no saved route', { savedRouteId: null }],
])('skips a user who %s', async (_description, attributes) => {
  await createSubscriber(attributes);

  await reportSpike();

  expect(relay.notifications).toEqual([]);
});

it('skips the reporter', async () => {
  await reportSpike(await createSubscriber());

  expect(relay.notifications).toEqual([]);
});

it('sends one alert per subscriber for simultaneous spikes on two instances', async () => {
  const subscribers = [await createSubscriber(), await createSubscriber()];
  const extraInstance = await startExtraInstance({ environment: { PUSH_RELAY_URL: relay.url } });
  const reporters = [
    bindToInstance(await createTestUser(), testServer),
    bindToInstance(await createTestUser(), extraInstance),
  ];

  await Promise.all(reporters.map(reportSpike));

  expect(listPushedTokens().sort()).toEqual(subscribers.map(({ pushToken }) => pushToken).sort());
});
