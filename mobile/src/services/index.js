import { io } from 'socket.io-client';
import { createStore } from '../store';
import { createHttpClient } from './api/http-client';
import { monitorConnection } from './connection';
import { createOutbox } from './outbox';
import { loadPreferences, persistPreferences } from './preferences';
import { createQueryClient } from './query-client';
import { loadQueryCache, persistQueryCache } from './query-persistence';
import { createSession } from './session';
import { createSocketClient } from './socket';

/** Builds everything that screens reach through `useServices`. */
export function createServices({ apiUrl, device, httpAdapter, createSocket = io }) {
  const store = createStore();
  const queryClient = createQueryClient();
  const session = createSession({ device, store, queryClient });
  const http = createHttpClient({ apiUrl, httpAdapter, store, session });
  const baseServices = { apiUrl, device, store, queryClient, session, http };
  const outbox = createOutbox(baseServices);
  const socketClient = createSocketClient(baseServices, createSocket);

  /** Loads the stored state, without waiting for the network. Resolves to the stop function. */
  async function startServices() {
    await Promise.all([
      session.loadSession(),
      outbox.loadOutbox(),
      loadPreferences(baseServices),
      loadQueryCache(baseServices),
    ]);
    const stopFunctions = [
      persistPreferences(baseServices),
      persistQueryCache(baseServices),
      monitorConnection(baseServices),
      socketClient.startSocket(),
      outbox.startOutbox(),
    ];
    // A session can end without its replies leaving the stored cache, as in the background task.
    session.removeOtherUsersQueries();

    return () => stopFunctions.forEach((stopService) => stopService());
  }

  return { ...baseServices, outbox, socketClient, startServices };
}
