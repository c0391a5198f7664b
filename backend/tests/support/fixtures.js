import { randomUUID } from 'node:crypto';
import { createSession } from '../../services/session.service.js';
import { findOrCreateUser } from '../../services/user.service.js';
import { createAuthSubject } from '../../utils/hashes.js';
import {
  describeError,
  getRouteDetail,
  postFareReport,
  postIncident,
  postQueueReport,
  publishPost,
  requestCode,
  sendRequest,
  verifyCode,
} from './requests.js';
import { mailGateway, testServer } from './server.js';

export const ITEM_KINDS = {
  fare: { path: '/fare-reports', fieldName: 'fareReport', postItem: postFareReport },
  queue: { path: '/queue-reports', fieldName: 'queueReport', postItem: postQueueReport },
  incident: { path: '/incidents', fieldName: 'incident', postItem: postIncident },
  post: { path: '/posts', fieldName: 'post', postItem: publishPost },
};

/** Creates a signed-in user with the model `attributes`: `{ id, displayName, email, token }`. */
export async function createTestUser(attributes = {}) {
  const { context } = testServer;
  const email = `${randomUUID()}@trofare.test`;
  const user = await findOrCreateUser(
    context,
    createAuthSubject(context.settings.AUTH_SECRET, email),
  );
  await user.set(attributes).save();
  const token = await createSession(context, user.id);
  return { id: user.id, displayName: user.displayName, email, token };
}

export function createTestAdmin() {
  return createTestUser({ role: 'admin' });
}

export function createTestUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser()));
}

/** Signs in through the API, as the app does. */
export async function signInUser(email) {
  await requestCode(email).expect(204);
  const { body } = await verifyCode(email, mailGateway.findSignInCode(email)).expect(200);
  return { ...body.user, email, token: body.token };
}

/** Creates an item as `user` or a new user. Returns it with its `kind`, `url` and `user`. */
export async function createItem(kind, fields, user) {
  const { path, fieldName, postItem } = ITEM_KINDS[kind];
  const author = user ?? (await createTestUser());
  const { body } = await postItem(author, fields).expect(201);
  const item = body[fieldName];
  return { ...item, kind, url: `${path}/${item.id}`, user: author };
}

/** Reports each of `amounts` as a different user, on ROUTE_ID by default. Returns the route. */
export async function createRouteWithFares(amounts, reportFields = {}) {
  for (const amount of amounts) await createItem('fare', { ...reportFields, amount });
  return (await getRouteDetail(reportFields.routeId)).route;
}

/** Sends `POST url` as each of `userCount` new users, and returns them. */
export async function postAsNewUsers(url, userCount) {
  const users = await createTestUsers(userCount);
  const responses = await Promise.all(users.map((user) => sendRequest(user, 'POST', url)));
  expect(responses.filter(({ ok }) => !ok).map(describeError)).toEqual([]);
  return users;
}

export async function sendAdminRequest(method, url, body) {
  return sendRequest(await createTestAdmin(), method, url, body);
}

/** `action` is `hide`, `restore` or `suspend-author`. */
export async function moderateItem({ kind, id }, action) {
  const admin = await createTestAdmin();
  await sendRequest(admin, 'POST', `/admin/review/${kind}/${id}/${action}`).expect(204);
}
