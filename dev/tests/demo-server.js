import { createSession } from '@trofare/backend/services/session.service.js';
import { findOrCreateUser } from '@trofare/backend/services/user.service.js';
import { createAuthSubject } from '@trofare/backend/utils/hashes.js';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../database.js';
import { loadDemoData } from '../demo/index.js';
import { createFakeClock } from '../fakes/clock.js';
import { DEV_AUTH_SECRET, startDevServer } from '../server.js';

/** Starts a server on a temporary database with the demo data loaded at `startTimestamp`. */
export async function startDemoServer(startTimestamp) {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'trofare-media-'));
  const { port, context, stopServer } = await startDevServer({
    environment: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    clock: createFakeClock(startTimestamp),
  });
  await loadDemoData(context);

  return {
    context,
    async signInUser(email) {
      const { id } = await findOrCreateUser(context, createAuthSubject(DEV_AUTH_SECRET, email));
      return { id, token: await createSession(context, id) };
    },
    async getJson(urlPath, user) {
      const headers = user ? { Authorization: `Bearer ${user.token}` } : {};
      const response = await fetch(`http://127.0.0.1:${port}${urlPath}`, { headers });
      return response.json();
    },
    async stopServer() {
      await stopServer();
      await dropTemporaryDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
