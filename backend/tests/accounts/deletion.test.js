import {
  createItem,
  createPhotoPost,
  createRouteWithFares,
  createTestUser,
  describeError,
  dumpTables,
  getBody,
  getRouteDetail,
  ITEM_KINDS,
  listPhotoFiles,
  moderateItem,
  postAsNewUsers,
  postRouteSuggestion,
  publishPost,
  sendRequest,
  setUpTestServer,
  signInUser,
  testServer,
} from '../support/index.js';
import { waitForBlockedQueries } from '../support/row-locks.js';

setUpTestServer();

function deleteAccount(user) {
  return sendRequest(user, 'DELETE', '/me').expect(204);
}

it('revokes the token', async () => {
  const user = await createTestUser();

  await deleteAccount(user);

  expect((await sendRequest(user, 'GET', '/me')).status).toBe(401);
});

it("leaves no row with the user's id", async () => {
  const { user } = await createPhotoPost();
  for (const kind of Object.keys(ITEM_KINDS)) await createItem(kind, {}, user);
  const otherPost = await createItem('post');
  await sendRequest(user, 'PUT', `${otherPost.url}/like`).expect(204);
  await sendRequest(user, 'POST', `${otherPost.url}/flag`).expect(204);
  await sendRequest(user, 'POST', `${otherPost.url}/block-author`).expect(204);
  await postRouteSuggestion(user).expect(201);

  await deleteAccount(user);

  expect(await dumpTables(testServer.context)).not.toContain(user.id);
});

it("deletes the user's photo files", async () => {
  const { user, photoKey } = await createPhotoPost();

  await deleteAccount(user);

  expect(await listPhotoFiles(photoKey)).toEqual([]);
});

it('recalculates a fare', async () => {
  const { user } = await createItem('fare', { amount: 7 });
  await createRouteWithFares([5, 6]);

  await deleteAccount(user);

  expect((await getRouteDetail()).route.currentFare).toBe(5.5);
});

it.each([
  ['queue', 'queues'],
  ['incident', 'incidents'],
  ['post', 'posts'],
])("removes the user's %s from /%s", async (kind, listName) => {
  const { user } = await createItem(kind);
  await getBody(`/${listName}`);

  await deleteAccount(user);

  expect((await getBody(`/${listName}`))[listName]).toEqual([]);
});

it('shortens an incident that the user confirmed', async () => {
  const { url, expiresAt } = await createItem('incident');
  const [user] = await postAsNewUsers(`${url}/confirm`, 1);

  await deleteAccount(user);

  expect((await getBody('/incidents')).incidents).toMatchObject([{ confirmCount: 0, expiresAt }]);
});

it("removes the user's like from a count", async () => {
  const { url } = await createItem('post');
  const user = await createTestUser();
  await sendRequest(user, 'PUT', `${url}/like`).expect(204);

  await deleteAccount(user);

  expect((await getBody('/posts')).posts).toMatchObject([{ likeCount: 0 }]);
});

it("shows a post that the user's third flag hid", async () => {
  const { url } = await createItem('post');
  const [user] = await postAsNewUsers(`${url}/flag`, 3);

  await deleteAccount(user);

  expect((await getBody('/posts')).posts).toHaveLength(1);
});

it('keeps a flagged post hidden when an admin hid it', async () => {
  const post = await createItem('post');
  const [user] = await postAsNewUsers(`${post.url}/flag`, 1);
  await moderateItem(post, 'hide');

  await deleteAccount(user);

  expect((await getBody('/posts')).posts).toEqual([]);
});

it('keeps a suspension for the next account of that email address', async () => {
  const post = await createItem('post');
  await moderateItem(post, 'suspend-author');

  await deleteAccount(post.user);

  expect(describeError(await publishPost(await signInUser(post.user.email)))).toBe('403 suspended');
});

it('returns 401 to requests that overlap the deletion', async () => {
  const user = await createTestUser();

  const responses = await Promise.all([1, 2, 3].map(() => sendRequest(user, 'DELETE', '/me')));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 401, 401]);
});

it('returns 409 for blocking an author who is being deleted', async () => {
  const { sequelize, models } = testServer.context;
  const { user: author, url } = await createItem('post');
  const viewer = await createTestUser();
  let errorPromise;

  await sequelize.transaction(async (transaction) => {
    await models.User.destroy({ where: { id: author.id }, transaction });
    errorPromise = sendRequest(viewer, 'POST', `${url}/block-author`).then(describeError);
    await waitForBlockedQueries(1);
  });

  expect(await errorPromise).toBe('409 conflict');
});
