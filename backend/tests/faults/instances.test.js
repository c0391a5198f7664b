import { MINUTE_MS } from '@trofare/common/time.js';
import { randomUUID } from 'node:crypto';
import {
  bindToInstance,
  clock,
  createItem,
  createTestUser,
  createTestUsers,
  describeError,
  getAccount,
  getBody,
  getRouteDetail,
  GUEST,
  postFareReport,
  recordEvents,
  requestCode,
  ROUTE_ID,
  sendAdminRequest,
  sendRequest,
  setUpTestServer,
  startExtraInstance,
  subscribeToRooms,
  testServer,
  waitForEvent,
  waitForEventDelivery,
  waitUntil,
} from '../support/index.js';
import { runWithRouteLocked } from '../support/row-locks.js';

setUpTestServer();

describe('a second instance', () => {
  let instance;

  beforeEach(async () => {
    instance = await startExtraInstance();
    await waitForEventDelivery(instance);
  });

  it("delivers the first instance's events", async () => {
    const socket = await subscribeToRooms([`route:${ROUTE_ID}`], instance);
    const eventPromise = waitForEvent(socket, 'fare:new');

    await createItem('fare');

    expect((await eventPromise).fareReport).toEqual((await getRouteDetail()).fareReports[0]);
  });

  it.each([
    ['/routes', 'fare:new', () => createItem('fare')],
    ['/queues', 'queue:new', () => createItem('queue')],
    [`/routes/${ROUTE_ID}`, 'incident:new', () => createItem('incident')],
    ['/stations', 'network:changed', () => sendAdminRequest('DELETE', '/admin/stations/lapaz')],
  ])('invalidates %s before it delivers %s', async (url, eventName, runWrite) => {
    const socket = await subscribeToRooms([`route:${ROUTE_ID}`, 'station:madina'], instance);
    await getBody(url, instance);
    const bodyPromise = waitForEvent(socket, eventName).then(() => getBody(url, instance));

    await runWrite();

    expect(await bodyPromise).toEqual(await getBody(url));
  });

  it('invalidates 1,000 keys before it delivers the next event', async () => {
    const socket = await subscribeToRooms([], instance);
    const keys = Array.from({ length: 1000 }, (_value, index) => `routes/${index}`);
    const getValue = (value) =>
      instance.context.cache.getValue(keys.at(-1), async () => ({ value }));
    await getValue('old');
    const valuePromise = waitForEvent(socket, 'marker').then(() => getValue('new'));

    testServer.context.cache.invalidateKeys(keys);
    testServer.context.io.emit('marker');

    expect(await valuePromise).toBe('new');
  });

  it('shares the rate limits', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestCode('ama@trofare.test')));

    expect(describeError(await requestCode('ama@trofare.test', instance))).toBe('429 rate_limited');
  });

  it('rejects a token that the first instance revoked', async () => {
    const user = await createTestUser();
    await getAccount(bindToInstance(user, instance));

    await sendRequest(user, 'POST', '/auth/sign-out');

    expect((await sendRequest(bindToInstance(user, instance), 'GET', '/me')).status).toBe(401);
  });

  it('awards 10 points in all for simultaneous reports to both', async () => {
    const user = await createTestUser();
    const callers = Array(5)
      .fill([user, bindToInstance(user, instance)])
      .flat();

    await Promise.all(callers.map((caller) => postFareReport(caller)));

    expect((await getAccount(user)).points).toBe(10);
  });

  it('stores one report for an id that is sent to both', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    const responses = await Promise.all(
      [user, bindToInstance(user, instance)].map((caller) => postFareReport(caller, { id })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });

  it('counts its spike against the hourly limit of both', async () => {
    await createItem(
      'queue',
      { level: 'very_long' },
      bindToInstance(await createTestUser(), instance),
    );
    clock.advanceTime(50 * MINUTE_MS);
    const id = randomUUID();

    const events = await recordEvents(['station:madina'], () =>
      createItem('queue', { id, level: 'very_long' }),
    );

    expect(events.filter(({ payload }) => payload.queueReport.id === id)).toMatchObject([
      { name: 'queue:new' },
    ]);
  });
});

describe("while another instance holds a route's lock", () => {
  it('serves reads during more waiting writes than the pool has connections', async () => {
    const users = await createTestUsers(15);
    let writesPromise;

    const response = await runWithRouteLocked(async () => {
      writesPromise = Promise.all(users.map((user) => postFareReport(user).expect(201)));
      await waitUntil(() => users.every(({ id }) => testServer.context.locks.isBusy(`user:${id}`)));
      return sendRequest(GUEST, 'GET', '/posts');
    });
    await writesPromise;

    expect(response.status).toBe(200);
  });

  it('times out all waiting writes with 503', async () => {
    const users = await createTestUsers(15);

    const responses = await runWithRouteLocked(() =>
      Promise.all(users.map((user) => postFareReport(user))),
    );

    expect(new Set(responses.map(describeError))).toEqual(new Set(['503 database_unavailable']));
  });
});
