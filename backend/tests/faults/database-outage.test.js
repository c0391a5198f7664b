import { jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { startDatabaseProxy } from '../support/database-proxy.js';
import {
  bindToInstance,
  connectSocket,
  createItem,
  createTestUser,
  describeError,
  getBody,
  postFareReport,
  registerCleanup,
  requestCode,
  ROUTE_ID,
  sendRequest,
  setUpTestServer,
  startExtraInstance,
  subscribeToRooms,
  waitForEvent,
  waitForEventDelivery,
} from '../support/index.js';

setUpTestServer();

let proxy;
let instance;
let user;

beforeEach(async () => {
  // Sequelize warns when it cannot roll back on a lost connection.
  jest.spyOn(console, 'warn').mockImplementation();
  proxy = await startDatabaseProxy();
  instance = await startExtraInstance({ environment: { DATABASE_URL: proxy.databaseUrl } });
  await waitForEventDelivery(instance);
  user = bindToInstance(await createTestUser(), instance);
  registerCleanup(proxy.clearFaults);
});

describe('while connections are dropped', () => {
  it.each([
    ['a health check', () => sendRequest(instance, 'GET', '/health')],
    ['a read', () => sendRequest(instance, 'GET', '/routes')],
    ['a write', () => postFareReport(user)],
    ['a code request', () => requestCode('ama@trofare.test', instance)],
  ])('returns 503 for %s', async (_description, createRequest) => {
    proxy.dropAllConnections();

    expect(describeError(await createRequest())).toBe('503 database_unavailable');
  });

  it('rejects a socket handshake with database_unavailable', async () => {
    proxy.dropAllConnections();

    await expect(connectSocket(user)).rejects.toThrow('database_unavailable');
  });
});

describe('after connections were dropped', () => {
  beforeEach(async () => {
    proxy.dropAllConnections();
    await sendRequest(instance, 'GET', '/routes').expect(503);
    proxy.clearFaults();
  });

  it('serves the read that failed', async () => {
    expect((await sendRequest(instance, 'GET', '/routes')).status).toBe(200);
  });

  it('returns 503 when a new connection drops during its setup', async () => {
    proxy.dropConnectionAt('SET client_min_messages');

    expect(describeError(await sendRequest(instance, 'GET', '/health'))).toBe(
      '503 database_unavailable',
    );
  });
});

it("delivers another instance's events to an open socket after two outages", async () => {
  const socket = await subscribeToRooms([`route:${ROUTE_ID}`], instance);
  for (let outageCount = 0; outageCount < 2; outageCount += 1) {
    proxy.dropAllConnections();
    await sendRequest(instance, 'GET', '/health').expect(503);
    proxy.clearFaults();
    await waitForEventDelivery(instance);
  }
  const eventPromise = waitForEvent(socket, 'fare:new');

  await createItem('fare', { amount: 6 });

  expect((await eventPromise).route.currentFare).toBe(6);
});

it.each(['INSERT INTO "point_events"', 'COMMIT'])(
  'awards a retried report once when its connection dropped at %s',
  async (sql) => {
    const id = randomUUID();
    proxy.dropConnectionAt(sql);
    await postFareReport(user, { id }).expect(503);
    proxy.clearFaults();

    const response = await postFareReport(user, { id }).expect(201);

    expect(response.body.user.points).toBe(10);
  },
);

describe('a cached route detail', () => {
  async function getInstanceFare() {
    return (await getBody(`/routes/${ROUTE_ID}`, instance)).route.currentFare;
  }

  it('shows a retried report whose first commit lost its reply', async () => {
    const report = { id: randomUUID(), amount: 6 };
    await getInstanceFare();
    proxy.dropReplyTo('COMMIT');
    await postFareReport(user, report).expect(503);
    proxy.clearFaults();

    await postFareReport(user, report).expect(200);

    expect(await getInstanceFare()).toBe(6);
  });

  it("shows another instance's report while the listening connection is down", async () => {
    proxy.dropAllConnections();
    await sendRequest(instance, 'GET', '/health').expect(503);
    proxy.dropConnectionAt('LISTEN');
    await getInstanceFare();

    await createItem('fare', { amount: 6 });

    expect(await getInstanceFare()).toBe(6);
  });
});

describe('when the database stops answering', () => {
  it('returns 503 to more requests than the pool has connections', async () => {
    proxy.stallAllConnections();

    const responses = await Promise.all(Array.from({ length: 15 }, () => postFareReport(user)));

    expect(new Set(responses.map(describeError))).toEqual(new Set(['503 database_unavailable']));
  });

  it('accepts a write once it answers again', async () => {
    proxy.stallAllConnections();
    await postFareReport(user).expect(503);

    proxy.clearFaults();

    expect((await postFareReport(user)).status).toBe(201);
  });
});
