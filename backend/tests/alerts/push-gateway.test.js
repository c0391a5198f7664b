import { createFakeClock } from '../../../dev/fakes/clock.js';
import { startMockPushRelay } from '../../../dev/fakes/push-relay.js';
import { createPushGateway } from '../../gateways/push.gateway.js';

const PAYLOAD = {
  title: 'Title',
  body: 'Body',
  data: { alertId: 'spike-1', stationId: 'madina' },
  platform: 'android',
  expiresAt: 1_800_000_600_000,
};
const SHARED_FIELDS = {
  notif_id: '0',
  tokens: ['token'],
  title: 'Title',
  message: 'Body',
  priority: 'high',
  sound: 'default',
  data: { body: PAYLOAD.data },
};

let relay;

beforeEach(async () => {
  relay = await startMockPushRelay();
});

afterEach(() => relay.stopRelay());

function createGateway(settings) {
  return createPushGateway({
    settings: { PUSH_RELAY_URL: relay.url, ...settings },
    clock: createFakeClock(1_800_000_000_000),
  });
}

it('builds an Android notification', async () => {
  await createGateway().send('token', PAYLOAD);

  const android = { ttl: '600s', notification: { channel_id: 'alerts', tag: 'spike-1' } };
  expect(relay.notifications).toEqual([{ ...SHARED_FIELDS, platform: 2, android }]);
});

it('builds an iOS notification', async () => {
  await createGateway().send('token', { ...PAYLOAD, platform: 'ios' });

  expect(relay.notifications).toEqual([
    {
      ...SHARED_FIELDS,
      platform: 1,
      topic: 'com.trofare.app',
      push_type: 'alert',
      collapse_id: 'spike-1',
      expiration: 1_800_000_600,
    },
  ]);
});

it.each(['/', '/api/push', '/api/push/'])('accepts a relay address ending in %s', async (path) => {
  await createGateway({ PUSH_RELAY_URL: relay.url + path }).send('token', PAYLOAD);

  expect(relay.notifications).toHaveLength(1);
});

it('sends PUSH_RELAY_TOKEN as a bearer token', async () => {
  await createGateway({ PUSH_RELAY_TOKEN: 'secret' }).send('token', PAYLOAD);

  expect(relay.requestHeaders[0].authorization).toBe('Bearer secret');
});

it('sends 201 simultaneous pushes in 3 requests', async () => {
  const gateway = createGateway();

  await Promise.all(Array.from({ length: 201 }, () => gateway.send('token', PAYLOAD)));

  expect(relay.requestHeaders).toHaveLength(3);
});

it.each([
  'BadDeviceToken',
  'Unregistered',
  'InvalidRegistration',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
])('reports an invalid token for "%s"', async (error) => {
  relay.errorsByToken.token = error;

  expect(await createGateway().send('token', PAYLOAD)).toEqual({ isTokenInvalid: true });
});

it.each(['max capacity reached', 'ExpiredProviderToken', 'TooManyRequests'])(
  'rejects for "%s" in a 200 reply',
  async (error) => {
    relay.errorsByToken.token = error;

    await expect(createGateway().send('token', PAYLOAD)).rejects.toThrow(error);
  },
);

it('matches a failure without notif_id by its token', async () => {
  await relay.stopRelay();
  relay = await startMockPushRelay(({ tokens }) => ({ token: tokens[0] }));
  relay.errorsByToken.second = 'Unregistered';
  const gateway = createGateway();

  const results = await Promise.all(
    ['first', 'second'].map((token) => gateway.send(token, PAYLOAD)),
  );

  expect(results).toEqual([{ isTokenInvalid: false }, { isTokenInvalid: true }]);
});

it('rejects for an error status', async () => {
  relay.failureStatuses = [401];

  await expect(createGateway().send('token', PAYLOAD)).rejects.toThrow('status 401');
});
