import { deleteOldAlertClaims } from '../../services/commute-alert.service.js';
import {
  createSubscriber,
  listPushedTokens,
  MONDAY_MORNING,
  putPushToken,
  relay,
  sendCommuteAlertsAt,
  setUpAlertServer,
} from '../support/alerts.js';
import {
  clock,
  createItem,
  createRouteWithFares,
  ROUTE_ID,
  sendRequest,
  signInUser,
  startExtraInstance,
  testServer,
} from '../support/index.js';

setUpAlertServer();

function startRelayInstance() {
  return startExtraInstance({ environment: { PUSH_RELAY_URL: relay.url } });
}

it('describes the saved route', async () => {
  await createSubscriber();
  clock.setTime('2027-03-15T06:20:00Z');
  await createRouteWithFares([5, 6, 7]);
  await createItem('queue', { level: 'long', waitMin: 20 });

  await sendCommuteAlertsAt(MONDAY_MORNING);

  expect(relay.notifications).toMatchObject([
    {
      title: 'Madina → Circle',
      message: 'GHS 6.00 (10 min ago) · Long queue, 20 min wait',
      data: { body: { routeId: ROUTE_ID } },
    },
  ]);
});

it.each([
  ['before the morning time', 0, '2027-03-15T06:29:59Z'],
  ['at the morning time', 1, MONDAY_MORNING],
  ['after a 15-minute outage', 1, '2027-03-15T06:45:59Z'],
  ['after a 16-minute outage', 0, '2027-03-15T06:46:00Z'],
  ['at the afternoon time', 1, '2027-03-15T16:30:00Z'],
  ['on Saturday', 0, '2027-03-13T06:30:00Z'],
  ['on Sunday', 0, '2027-03-14T06:30:00Z'],
])('%s sends %i alerts', async (_description, alertCount, timestamp) => {
  await createSubscriber();

  await sendCommuteAlertsAt(timestamp);

  expect(relay.notifications).toHaveLength(alertCount);
});

it('sends nothing without a saved route', async () => {
  await createSubscriber({ savedRouteId: null });

  await sendCommuteAlertsAt(MONDAY_MORNING);

  expect(relay.notifications).toEqual([]);
});

describe('with a token registered 5 times, after a change from 06:30 to 06:00', () => {
  let user;

  beforeEach(async () => {
    user = await createSubscriber();
    for (let launchCount = 1; launchCount < 5; launchCount += 1) {
      await putPushToken(user, user.pushToken).expect(200);
    }
    await sendRequest(user, 'PATCH', '/me', { morningTime: '06:00' }).expect(200);
  });

  it('sends one alert at 06:00 across a restart', async () => {
    await sendCommuteAlertsAt('2027-03-15T06:00:00Z');
    await sendCommuteAlertsAt('2027-03-15T06:01:00Z', await startRelayInstance());

    expect(listPushedTokens()).toEqual([user.pushToken]);
  });

  it('sends nothing at 06:30', async () => {
    await sendCommuteAlertsAt(MONDAY_MORNING);

    expect(relay.notifications).toEqual([]);
  });
});

it('sends one alert when two instances run together', async () => {
  await createSubscriber();
  const instances = [testServer, await startRelayInstance()];

  await Promise.all(instances.map((instance) => sendCommuteAlertsAt(MONDAY_MORNING, instance)));

  expect(relay.notifications).toHaveLength(1);
});

it('does not repeat a slot that is moved to later in the day', async () => {
  const user = await createSubscriber();
  await sendCommuteAlertsAt(MONDAY_MORNING);
  await sendRequest(user, 'PATCH', '/me', { morningTime: '07:00' }).expect(200);

  await sendCommuteAlertsAt('2027-03-15T07:00:00Z');

  expect(relay.notifications).toHaveLength(1);
});

it('does not repeat a 23:59 alert after midnight', async () => {
  await createSubscriber({ afternoonTime: '23:59' });
  await sendCommuteAlertsAt('2027-03-15T23:59:00Z');

  await sendCommuteAlertsAt('2027-03-16T00:00:00Z');

  expect(relay.notifications).toHaveLength(1);
});

it("reaches each of a user's phones", async () => {
  const user = await createSubscriber();
  await putPushToken(await signInUser(user.email), 'second-token', 'ios').expect(200);

  await sendCommuteAlertsAt(MONDAY_MORNING);

  expect(listPushedTokens().sort()).toEqual([user.pushToken, 'second-token']);
});

it('skips a phone that registered after the alert was due', async () => {
  clock.setTime('2027-03-15T06:31:00Z');
  await createSubscriber();

  await sendCommuteAlertsAt('2027-03-15T06:32:00Z');

  expect(relay.notifications).toEqual([]);
});

it.each([
  ['2027-03-16T23:59:00Z', 1],
  ['2027-03-17T00:00:00Z', 0],
])("at %s keeps %i of Monday's claims", async (timestamp, claimCount) => {
  await createSubscriber();
  await sendCommuteAlertsAt(MONDAY_MORNING);
  clock.setTime(timestamp);

  await deleteOldAlertClaims(testServer.context);

  expect(await testServer.context.models.CommuteAlert.count()).toBe(claimCount);
});
