import { createSession } from '@trofare/backend/services/session.service.js';
import { findOrCreateUser } from '@trofare/backend/services/user.service.js';
import { createAuthSubject } from '@trofare/backend/utils/hashes.js';
import { createFakeClock } from '@trofare/dev/fakes/clock.js';
import { startMockPushRelay } from '@trofare/dev/fakes/push-relay.js';
import { DEV_AUTH_SECRET, startDevServer } from '@trofare/dev/server.js';
import { randomUUID } from 'node:crypto';

/** A Wednesday morning in Accra. */
const START_TIME = '2027-01-13T06:42:00Z';

/** Starts the real server on `databaseUrl`, with a clock that stands at START_TIME. */
export async function startTestServer({ databaseUrl, mediaDirectory }) {
  const pushRelay = await startMockPushRelay();
  const {
    port,
    context,
    stopServer: stopApi,
  } = await startDevServer({
    environment: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      PUSH_RELAY_URL: pushRelay.url,
    },
    clock: createFakeClock(START_TIME),
  });

  async function stopServer() {
    await stopApi();
    await pushRelay.stopRelay();
  }

  /** Resolves to the `{ token, userId }` of a signed-in user, who is created if `email` is new. */
  async function signInUser({ email = `${randomUUID()}@trofare.test`, ...attributes } = {}) {
    const user = await findOrCreateUser(context, createAuthSubject(DEV_AUTH_SECRET, email));
    await user.set(attributes).save();
    return { token: await createSession(context, user.id), userId: user.id };
  }

  /** Posts as the user of `session`, or as a new user, and resolves to the reply's body. */
  async function postJson(path, body, session) {
    const { token } = session ?? (await signInUser());
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`POST ${path} failed: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  }

  /** Flags the post as each of `flagCount` new users. */
  async function flagPost(postId, flagCount) {
    for (let flagIndex = 0; flagIndex < flagCount; flagIndex += 1) {
      await postJson(`/posts/${postId}/flag`, {});
    }
  }

  return { port, context, pushRelay, stopServer, signInUser, postJson, flagPost };
}
