import { MAX_ROOMS_PER_SOCKET } from '@trofare/common/limits.js';
import { findSession } from '../services/session.service.js';
import { subscriptionSchema } from '../validators/subscription.validator.js';

async function authenticateSocket(context, socket, next) {
  const { authorization } = socket.handshake.auth;
  if (authorization === undefined) return next();

  try {
    const session =
      typeof authorization === 'string' && (await findSession(context, authorization));
    next(session ? undefined : new Error('unauthorized'));
  } catch {
    next(new Error('database_unavailable'));
  }
}

function joinRooms(socket, rooms) {
  // Socket.IO also keeps each socket in a room named after its own id.
  const roomCount = new Set([...socket.rooms, ...rooms]).size - 1;
  if (roomCount > MAX_ROOMS_PER_SOCKET) {
    const message = `a socket can join at most ${MAX_ROOMS_PER_SOCKET} rooms, got ${roomCount}`;
    return { error: { code: 'room_limit', message } };
  }
  socket.join(rooms);
  return { rooms };
}

function leaveRooms(socket, rooms) {
  for (const room of rooms) socket.leave(room);
  return { rooms };
}

function handleRoomEvent(socket, eventName, changeRooms) {
  socket.on(eventName, (...eventArguments) => {
    const { value, error } = subscriptionSchema.validate(eventArguments[0]);
    const reply = error
      ? { error: { code: 'invalid_input', message: error.message } }
      : changeRooms(socket, value.rooms);

    const acknowledge = eventArguments.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);
  });
}

export function acceptSubscriptions(context) {
  context.io.use((socket, next) => authenticateSocket(context, socket, next));
  context.io.on('connection', (socket) => {
    handleRoomEvent(socket, 'subscribe', joinRooms);
    handleRoomEvent(socket, 'unsubscribe', leaveRooms);
  });
}
