// A caller is `{ token, baseUrl }`. Without `token` it is a guest, and without `baseUrl` it calls the
// test file's instance.
import supertest from 'supertest';
import { ROUTE_ID } from './database.js';
import { validateReply } from './openapi.js';
import { testServer } from './server.js';

export const GUEST = {};

/** Returns a supertest request, which rejects when its reply does not match docs/openapi.yaml. */
export function sendRequest({ token, baseUrl = testServer.baseUrl }, method, url, body) {
  const request = supertest(baseUrl)[method.toLowerCase()](url);
  if (token) request.auth(token, { type: 'bearer' });
  return request
    .send(body)
    .expect((response) =>
      validateReply({ method, url, status: response.status, body: response.body }),
    );
}

/** Resolves to the body of a GET that must succeed. */
export async function getBody(url, caller = GUEST) {
  const response = await sendRequest(caller, 'GET', url).expect(200);
  return response.body;
}

export function getRouteDetail(routeId = ROUTE_ID) {
  return getBody(`/routes/${routeId}`);
}

export async function getAccount(user) {
  return (await getBody('/me', user)).user;
}

/** Returns an error reply's status and code, such as "404 route_not_found". */
export function describeError({ status, body }) {
  return `${status} ${body.error?.code}`;
}

export function postFareReport(user, fields) {
  return sendRequest(user, 'POST', '/fare-reports', {
    routeId: ROUTE_ID,
    amount: 6,
    vehicle: 'trotro',
    ...fields,
  });
}

export function postQueueReport(user, fields) {
  return sendRequest(user, 'POST', '/queue-reports', {
    stationId: 'madina',
    level: 'short',
    ...fields,
  });
}

export function postIncident(user, fields) {
  return sendRequest(user, 'POST', '/incidents', {
    type: 'traffic',
    stationId: 'madina',
    ...fields,
  });
}

export function publishPost(user, fields) {
  return sendRequest(user, 'POST', '/posts', { text: 'Cars are loading fast', ...fields });
}

export function requestCode(email, caller = GUEST) {
  return sendRequest(caller, 'POST', '/auth/request-code', { email });
}

export function verifyCode(email, code, caller = GUEST) {
  return sendRequest(caller, 'POST', '/auth/verify-code', { email, code });
}

export function postRouteSuggestion(user, fields) {
  return sendRequest(user, 'POST', '/route-suggestions', {
    originStationId: 'madina',
    destName: 'Oyibi',
    ...fields,
  });
}

/** Returns a caller that sends the requests of `user` to another `instance`. */
export function bindToInstance(user, { baseUrl }) {
  return { ...user, baseUrl };
}
