import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { testServer } from './server.js';
import { startTcpServer } from './tcp-server.js';

function connectToDatabase() {
  const { host, port } = new pg.Client(testServer.databaseUrl);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** Starts a TCP proxy that injects faults between an instance and the test file's database. */
export async function startDatabaseProxy() {
  let shouldDropConnection = () => false;
  let shouldStallConnection = () => false;
  let shouldDropReply = () => false;
  const stalledSockets = [];
  const receivedMessages = [];

  const { port, sockets } = await startTcpServer((socket) => {
    const databaseSocket = connectToDatabase();
    pipeline(databaseSocket, socket, () => socket.destroy());
    socket.on('close', () => databaseSocket.destroy());
    socket.on('data', (message) => {
      receivedMessages.push(message);
      if (shouldDropReply(message)) databaseSocket.prependListener('data', () => socket.destroy());
      if (shouldStallConnection(message)) {
        databaseSocket.cork();
        stalledSockets.push(databaseSocket);
      }
      if (shouldDropConnection(message)) socket.destroy();
      else databaseSocket.write(message);
    });
  });

  const proxyUrl = new URL(testServer.databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  proxyUrl.searchParams.delete('host');

  return {
    databaseUrl: proxyUrl.href,
    hasReceived: (text) => receivedMessages.some((message) => message.includes(text)),

    /** Drops every connection, new ones included. */
    dropAllConnections() {
      shouldDropConnection = () => true;
      for (const socket of sockets) socket.destroy();
    },

    /** Drops a connection instead of forwarding a query that contains `sql`. */
    dropConnectionAt(sql) {
      shouldDropConnection = (message) => message.includes(sql);
    },

    /** Forwards a query that contains `sql`, and drops its connection instead of the reply. */
    dropReplyTo(sql) {
      shouldDropReply = (message) => message.includes(sql);
    },

    /** Keeps connections open and forwards no query. */
    stallAllConnections() {
      shouldStallConnection = () => true;
    },

    stallConnectionAt(sql) {
      shouldStallConnection = (message) => message.includes(sql);
    },

    clearFaults() {
      shouldDropConnection = () => false;
      shouldDropReply = () => false;
      shouldStallConnection = () => false;
      for (const socket of stalledSockets.splice(0)) socket.uncork();
    },
  };
}
