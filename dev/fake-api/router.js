import { ApiError } from './replies.js';
import { AUTH_ENDPOINTS } from './resources/auth.js';
import { DEPARTURE_ENDPOINTS } from './resources/departures.js';
import { FARE_CHANGE_ENDPOINTS } from './resources/fare-changes.js';
import { FARE_REPORT_ENDPOINTS } from './resources/fare-reports.js';
import { INCIDENT_ENDPOINTS } from './resources/incidents.js';
import { LEADERBOARD_ENDPOINTS } from './resources/leaderboard.js';
import { ME_ENDPOINTS } from './resources/me.js';
import { MEDIA_ENDPOINTS } from './resources/media.js';
import { POST_ENDPOINTS } from './resources/posts.js';
import { QUEUE_REPORT_ENDPOINTS } from './resources/queue-reports.js';
import { RAIL_LINE_ENDPOINTS } from './resources/rail-lines.js';
import { REVIEW_ENDPOINTS } from './resources/review.js';
import { ROUTE_SUGGESTION_ENDPOINTS } from './resources/route-suggestions.js';
import { ROUTE_ENDPOINTS } from './resources/routes.js';
import { STATION_ENDPOINTS } from './resources/stations.js';
import { findRow, findSession } from './state.js';

/** Maps "METHOD /path/{parameter}" to its guard, if it has one, and its handler. */
const ENDPOINTS = {
  'GET /health': [() => ({ body: { status: 'ok' } })],
  ...AUTH_ENDPOINTS,
  ...DEPARTURE_ENDPOINTS,
  ...FARE_CHANGE_ENDPOINTS,
  ...FARE_REPORT_ENDPOINTS,
  ...INCIDENT_ENDPOINTS,
  ...LEADERBOARD_ENDPOINTS,
  ...ME_ENDPOINTS,
  ...MEDIA_ENDPOINTS,
  ...POST_ENDPOINTS,
  ...QUEUE_REPORT_ENDPOINTS,
  ...RAIL_LINE_ENDPOINTS,
  ...REVIEW_ENDPOINTS,
  ...ROUTE_SUGGESTION_ENDPOINTS,
  ...ROUTE_ENDPOINTS,
  ...STATION_ENDPOINTS,
};

/** Returns the path parameters if the request matches `operation`, such as "PATCH /posts/{id}", or null. */
export function matchOperation(operation, { method, path }) {
  const pattern = new RegExp(`^${operation.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function runEndpoint(context, request) {
  const operation = Object.keys(ENDPOINTS).find((key) => matchOperation(key, request));
  if (!operation) throw new Error(`the fake API has no endpoint ${request.method} ${request.path}`);

  const session = findSession(context.state, request.authorization);
  const user = session && findRow(context.state.users, { id: session.userId });
  const params = matchOperation(operation, request);
  const results = ENDPOINTS[operation].map((runStep) =>
    runStep({ ...context, ...request, params, session, user }),
  );
  return results.at(-1);
}

/** `request` is `{ method, path, query, body, authorization }`. Returns `{ status, body }`. */
export function handleRequest(context, request) {
  try {
    const reply = runEndpoint(context, request);
    return reply ? { status: 200, ...reply } : { status: 204, body: '' };
  } catch (error) {
    if (error instanceof ApiError) return error.reply;
    throw error;
  }
}
