import { io } from 'socket.io-client';
import { GUEST } from './requests.js';
import { registerCleanup, testServer } from './server.js';
import { waitUntil } from './wait.js';

/** Resolves to the payload of the socket's next `eventName`. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Resolves to a socket that stays connected until the current test ends. */
export function connectSocket({ token, baseUrl = testServer.baseUrl } = GUEST) {
  const socket = io(baseUrl, {
    auth: token ? { authorization: `Bearer ${token}` } : {},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  registerCleanup(() => socket.disconnect());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export async function subscribeToRooms(rooms, caller) {
  const socket = await connectSocket(caller);
  await socket.emitWithAck('subscribe', { rooms });
  return socket;
}

/** Resolves to each `{ name, payload }` that `runAction` causes a subscriber of `rooms` to receive. */
export async function recordEvents(rooms, runAction) {
  const socket = await subscribeToRooms(rooms);
  // An instance delivers its events in order, so every earlier event precedes the marker.
  function flushEvents() {
    testServer.context.io.to(socket.id).emit('marker');
    return waitForEvent(socket, 'marker');
  }

  await flushEvents();
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await runAction();
  await flushEvents();
  return events.filter(({ name }) => name !== 'marker');
}

/** Waits until `instance` receives the events of the test file's instance. */
export async function waitForEventDelivery(instance) {
  let isDelivered = false;
  instance.context.io.once('probe', () => (isDelivered = true));
  await waitUntil(() => {
    testServer.context.io.serverSideEmit('probe');
    return isDelivered;
  });
}
