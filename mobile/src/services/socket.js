import { MAX_ROOMS_PER_SOCKET } from '@trofare/common/limits.js';
import { MINUTE_MS } from '@trofare/common/time.js';
import { observeStore } from '../store';
import { selectCanUseNetwork, updateConnection } from '../store/connection.slice';
import { selectToken } from '../store/session.slice';
import { createBackoff } from './backoff';
import { EVENT_HANDLERS } from './cache-updates';
import { isPublicQuery } from './query-keys';

export function createSocketClient({ apiUrl, store, queryClient, session }, createSocket) {
  // Each subscription is one caller's list of rooms, newest first.
  let subscriptions = [];
  let joinedRooms = [];
  let hasMissedEvents = false;
  let handshakeToken = null;

  const socket = createSocket(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MINUTE_MS,
  });
  const handshakeBackoff = createBackoff(reconnectSocket);

  function syncRooms() {
    if (!socket.connected) return;

    const rooms = [...new Set(subscriptions.flat())].slice(0, MAX_ROOMS_PER_SOCKET);
    const removedRooms = joinedRooms.filter((room) => !rooms.includes(room));
    const addedRooms = rooms.filter((room) => !joinedRooms.includes(room));
    if (removedRooms.length > 0) socket.emit('unsubscribe', { rooms: removedRooms });
    if (addedRooms.length > 0) socket.emit('subscribe', { rooms: addedRooms });
    joinedRooms = rooms;
  }

  function reconnectSocket() {
    socket.disconnect();
    handshakeToken = selectToken(store.getState());
    socket.auth = handshakeToken ? { authorization: `Bearer ${handshakeToken}` } : {};
    if (selectCanUseNetwork(store.getState())) socket.connect();
  }

  socket.on('connect', () => {
    store.dispatch(updateConnection({ isLive: true }));
    handshakeBackoff.resetBackoff();
    joinedRooms = [];
    syncRooms();
    if (hasMissedEvents) {
      queryClient.invalidateQueries({ predicate: isPublicQuery }, { cancelRefetch: false });
    }
  });

  socket.on('disconnect', () => {
    hasMissedEvents = true;
    store.dispatch(updateConnection({ isLive: false }));
  });

  socket.on('connect_error', (error) => {
    hasMissedEvents = true;
    if (error.message === 'unauthorized') session.expireSession(handshakeToken);
    // Socket.IO does not retry a handshake that the server refused.
    if (error.message === 'database_unavailable') handshakeBackoff.scheduleRetry();
  });

  for (const [eventName, applyEvent] of Object.entries(EVENT_HANDLERS)) {
    socket.on(eventName, (payload) => applyEvent(queryClient, payload));
  }

  /** Keeps the socket connected while the app is online in the foreground. Returns the stop function. */
  function startSocket() {
    reconnectSocket();
    const unsubscribeFunctions = [
      observeStore(store, selectCanUseNetwork, reconnectSocket),
      observeStore(store, selectToken, reconnectSocket),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      handshakeBackoff.resetBackoff();
      socket.disconnect();
    };
  }

  /** Returns the function that ends the subscription. */
  function subscribeToRooms(rooms) {
    // Deferred, so that replacing a subscription sends only the rooms that differ.
    subscriptions = [rooms, ...subscriptions];
    Promise.resolve().then(syncRooms);
    return () => {
      subscriptions = subscriptions.filter((subscription) => subscription !== rooms);
      Promise.resolve().then(syncRooms);
    };
  }

  /** Calls `handler(payload)` for each `eventName`. Returns the unsubscribe function. */
  function onEvent(eventName, handler) {
    socket.on(eventName, handler);
    return () => socket.off(eventName, handler);
  }

  return { startSocket, subscribeToRooms, onEvent };
}
