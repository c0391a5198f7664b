// An in-memory server for the app's screen tests. It takes its rules from common/ and its time from
// Date.now(). It does not validate input: a test arranges a refusal with failNextRequest.
import { createArrangements } from './arrangements.js';
import { createHttpServer } from './http-server.js';
import { createSocketServer } from './socket-server.js';
import { createState } from './state.js';

/** `validateReply({ method, url, status, body })` throws when a reply breaks the API contract. */
export function createFakeApi({ validateReply }) {
  const state = createState();
  const { emitEvent, ...socketControls } = createSocketServer(state);
  const context = { state, emitEvent };

  return {
    state,
    ...createHttpServer(context, validateReply),
    ...socketControls,
    ...createArrangements(context),
  };
}
