import { MAX_ROOMS_PER_SOCKET } from '@trofare/common/limits.js';
import { EventEmitter } from 'node:events';
import { ApiError } from './replies.js';
import { cloneJson, findSession } from './state.js';

/** The part of socket.io-client's Socket that the app uses. `server` is `{ state, isReachable }`. */
class FakeSocket {
  connected = false;
  // True while the socket reconnects by itself.
  active = false;
  rooms = new Set();
  sendBuffer = [];
  emitter = new EventEmitter();

  constructor(server, auth) {
    this.server = server;
    this.auth = auth;
  }

  on(eventName, listener) {
    this.emitter.on(eventName, listener);
    return this;
  }

  off(eventName, listener) {
    if (listener) this.emitter.off(eventName, listener);
    else this.emitter.removeAllListeners(eventName);
    return this;
  }

  emit(...packet) {
    if (this.connected) this.sendPacket(...packet);
    else this.sendBuffer.push(packet);
    return this;
  }

  connect() {
    this.active = true;
    // Asynchronous, so that listeners added after this call get the `connect` event.
    Promise.resolve().then(() => {
      if (typeof this.auth === 'function') this.auth((auth) => this.completeHandshake(auth));
      else this.completeHandshake(this.auth);
    });
    return this;
  }

  disconnect() {
    this.active = false;
    this.closeConnection('io client disconnect');
    return this;
  }

  completeHandshake({ authorization } = {}) {
    if (!this.active || this.connected) return;

    if (!this.server.isReachable) {
      this.emitter.emit('connect_error', new Error('websocket error'));
    } else if (authorization !== undefined && !findSession(this.server.state, authorization)) {
      this.active = false;
      this.emitter.emit('connect_error', new Error('unauthorized'));
    } else {
      this.connected = true;
      for (const packet of this.sendBuffer.splice(0)) this.sendPacket(...packet);
      this.emitter.emit('connect');
    }
  }

  closeConnection(reason) {
    if (!this.connected) return;
    this.connected = false;
    this.rooms.clear();
    this.emitter.emit('disconnect', reason);
  }

  /** `eventName` is `subscribe` or `unsubscribe`. */
  sendPacket(eventName, { rooms }, acknowledge = () => {}) {
    const otherRooms = [...this.rooms].filter((room) => !rooms.includes(room));
    const nextRooms = new Set(eventName === 'subscribe' ? [...otherRooms, ...rooms] : otherRooms);
    if (nextRooms.size > MAX_ROOMS_PER_SOCKET) {
      acknowledge(new ApiError(400, 'room_limit').reply.body);
      return;
    }
    this.rooms = nextRooms;
    acknowledge({ rooms });
  }
}

export function createSocketServer(state) {
  const server = { state, isReachable: true };
  const sockets = [];

  return {
    /** Every socket that was created. Each has a Set of its joined `rooms`. */
    sockets,

    /** Has the signature of socket.io-client's `io`. */
    createSocket(_url, { auth, autoConnect = true } = {}) {
      const socket = new FakeSocket(server, auth);
      sockets.push(socket);
      return autoConnect ? socket.connect() : socket;
    },

    /** false drops every connection and its rooms. true reconnects the sockets that were trying to. */
    setSocketsReachable(isReachable) {
      server.isReachable = isReachable;
      for (const socket of sockets.filter(({ active }) => active)) {
        if (isReachable) socket.connect();
        else socket.closeConnection('transport close');
      }
    },

    /** Emits to the sockets in any of `rooms`, or to every connected socket without `rooms`. */
    emitEvent(eventName, payload, rooms) {
      for (const socket of sockets.filter(({ connected }) => connected)) {
        if (!rooms || rooms.some((room) => socket.rooms.has(room))) {
          socket.emitter.emit(eventName, payload && cloneJson(payload));
        }
      }
    },
  };
}
