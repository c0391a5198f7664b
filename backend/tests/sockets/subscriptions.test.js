import fc from 'fast-check';
import {
  connectSocket,
  createTestUser,
  sendRequest,
  setUpTestServer,
  subscribeToRooms,
  testServer,
  waitForEvent,
} from '../support/index.js';

setUpTestServer();

function listRooms(roomCount) {
  return Array.from({ length: roomCount }, (_value, index) => `station:stop-${index}`);
}

function listJoinedRooms(socket) {
  const { rooms } = testServer.context.io.sockets.sockets.get(socket.id);
  return [...rooms].filter((room) => room !== socket.id);
}

describe('handshake', () => {
  it('accepts a session token', async () => {
    expect((await connectSocket(await createTestUser())).connected).toBe(true);
  });

  it('rejects a revoked token', async () => {
    const user = await createTestUser();
    await sendRequest(user, 'POST', '/auth/sign-out');

    await expect(connectSocket(user)).rejects.toThrow('unauthorized');
  });
});

describe('rooms', () => {
  it('acknowledges a subscription to 100 rooms', async () => {
    const socket = await connectSocket();

    expect(await socket.emitWithAck('subscribe', { rooms: listRooms(100) })).toEqual({
      rooms: listRooms(100),
    });
  });

  it('refuses a 101st room', async () => {
    const socket = await subscribeToRooms(listRooms(100));

    const reply = await socket.emitWithAck('subscribe', { rooms: ['incidents'] });

    expect(reply.error.code).toBe('room_limit');
  });

  it('does not count a repeated room against the limit', async () => {
    const socket = await subscribeToRooms(listRooms(100));

    expect(await socket.emitWithAck('subscribe', { rooms: listRooms(1) })).toEqual({
      rooms: listRooms(1),
    });
  });

  it('leaves only the unsubscribed rooms', async () => {
    const socket = await subscribeToRooms(['incidents', 'station:madina']);

    await socket.emitWithAck('unsubscribe', { rooms: ['incidents'] });

    expect(listJoinedRooms(socket)).toEqual(['station:madina']);
  });

  it("refuses another socket's private room", async () => {
    const otherSocket = await connectSocket();

    expect(listJoinedRooms(await subscribeToRooms([otherSocket.id]))).toEqual([]);
  });
});

describe('invalid messages', () => {
  it.each(['subscribe', 'unsubscribe'])(
    'answers any invalid %s payload with invalid_input',
    async (eventName) => {
      const socket = await connectSocket();
      const payloads = fc.oneof(
        fc.jsonValue(),
        fc.uint8Array(),
        fc.record({ rooms: fc.array(fc.jsonValue(), { minLength: 1 }) }),
      );

      await fc.assert(
        fc.asyncProperty(payloads, async (payload) => {
          expect((await socket.emitWithAck(eventName, payload)).error.code).toBe('invalid_input');
        }),
        { seed: 1 },
      );
    },
  );

  it.each(['subscribe', 'error', 'cache:invalidate'])(
    'stays connected after a bare %s event',
    async (eventName) => {
      const socket = await connectSocket();

      socket.emit(eventName);

      expect(await socket.emitWithAck('subscribe', { rooms: [] })).toEqual({ rooms: [] });
    },
  );

  it('disconnects a socket that sends more than 16 KiB', async () => {
    const socket = await connectSocket();

    socket.emit('subscribe', { rooms: ['x'.repeat(16 * 1024)] });

    expect(await waitForEvent(socket, 'disconnect')).toBe('transport close');
  });
});
