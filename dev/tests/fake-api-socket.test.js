import { jest } from '@jest/globals';
import { createSignedInClient } from './fake-api-client.js';

const API_URL = 'http://api.trofare.test';
const SUBSCRIPTION = { rooms: ['route:madina_circle'] };

let api;
let socket;
let fareListener;

function waitForEvent(eventName) {
  return new Promise((resolve) => socket.on(eventName, resolve));
}

beforeEach(async () => {
  ({ api } = createSignedInClient());
  fareListener = jest.fn();
  socket = api.createSocket(API_URL).on('fare:new', fareListener).emit('subscribe', SUBSCRIPTION);
  await waitForEvent('connect');
});

it('delivers an event to a joined room', () => {
  api.addFareReport({ routeId: 'madina_circle', amount: 6 });

  expect(fareListener.mock.calls).toMatchObject([
    [{ route: { currentFare: 6 }, fareReport: { amount: 6 } }],
  ]);
});

it('delivers no event of another room', () => {
  api.addFareReport({ routeId: 'circle_osu', amount: 6 });

  expect(fareListener).not.toHaveBeenCalled();
});

it('delivers no event after unsubscribe', () => {
  socket.emit('unsubscribe', SUBSCRIPTION);

  api.addFareReport({ routeId: 'madina_circle', amount: 6 });

  expect(fareListener).not.toHaveBeenCalled();
});

it('delivers an incident to the room of a route that passes it', async () => {
  const eventPromise = waitForEvent('incident:new');

  api.addIncident({ type: 'accident', stationId: '37' });

  expect(await eventPromise).toMatchObject({ incident: { type: 'accident' } });
});

it('stays disconnected when autoConnect is false', async () => {
  const idleSocket = api.createSocket(API_URL, { autoConnect: false });

  socket = api.createSocket(API_URL);
  await waitForEvent('connect');

  expect(idleSocket.connected).toBe(false);
});

it('refuses an unknown token', async () => {
  socket = api.createSocket(API_URL, { auth: { authorization: 'Bearer unknown' } });

  expect(await waitForEvent('connect_error')).toEqual(new Error('unauthorized'));
});

it('disconnects when sockets become unreachable', async () => {
  const reasonPromise = waitForEvent('disconnect');

  api.setSocketsReachable(false);

  expect(await reasonPromise).toBe('transport close');
});

it('reconnects without its rooms', async () => {
  api.setSocketsReachable(false);

  api.setSocketsReachable(true);
  await waitForEvent('connect');

  expect(socket.rooms.size).toBe(0);
});
