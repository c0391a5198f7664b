import { once } from 'node:events';
import { createServer } from 'node:net';
import { registerCleanup } from './server.js';

/** Listens on loopback until the current test ends. Returns `{ port, sockets }`. */
export async function startTcpServer(handleConnection) {
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    handleConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { port: server.address().port, sockets };
}
