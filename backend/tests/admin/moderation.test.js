import { MINUTE_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createPhotoPost,
  createRouteWithFares,
  createTestAdmin,
  describeError,
  getAccount,
  getBody,
  getRouteDetail,
  moderateItem,
  postAsNewUsers,
  postFareReport,
  publishPost,
  ROUTE_ID,
  sendAdminRequest,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

async function listReviewItems() {
  return (await sendAdminRequest('GET', '/admin/review')).body.reviewItems;
}

describe('review', () => {
  it('lists a post that 3 flags hid', async () => {
    const { id, url, photoKey } = await createPhotoPost();

    await postAsNewUsers(`${url}/flag`, 3);

    expect(await listReviewItems()).toMatchObject([
      { kind: 'post', id, photoKey, flagCount: 3, status: 'hidden', isPending: true },
    ]);
  });

  it.each([
    ['fare', 'visible'],
    ['incident', 'active'],
  ])('lists a flagged %s report, which stays %s', async (kind, status) => {
    const { url } = await createItem(kind, { note: 'An insult' });

    await postAsNewUsers(`${url}/flag`, 3);

    expect(await listReviewItems()).toMatchObject([{ kind, status, isPending: true }]);
  });

  it('lists hidden items of every kind, oldest first', async () => {
    const kinds = ['post', 'queue', 'fare', 'incident'];
    for (const kind of kinds) {
      await moderateItem(await createItem(kind), 'hide');
      clock.advanceTime(MINUTE_MS);
    }

    expect(await listReviewItems()).toMatchObject(
      kinds.map((kind) => ({ kind, isPending: false })),
    );
  });

  it.each([
    ['restored', (post) => moderateItem(post, 'restore')],
    ['deleted', (post) => sendAdminRequest('DELETE', `/admin/review/post/${post.id}`)],
  ])('omits a flagged post once it is %s', async (_description, resolveReview) => {
    const post = await createItem('post');
    await postAsNewUsers(`${post.url}/flag`, 1);

    await resolveReview(post);

    expect(await listReviewItems()).toEqual([]);
  });
});

describe('a restored post', () => {
  async function createRestoredPost() {
    const post = await createItem('post');
    const flagUrl = `${post.url}/flag`;
    const flaggers = await postAsNewUsers(flagUrl, 3);
    await moderateItem(post, 'restore');
    return { flagUrl, flaggers };
  }

  it('cannot be hidden again by the same users', async () => {
    const { flagUrl, flaggers } = await createRestoredPost();

    for (const user of flaggers) await sendRequest(user, 'POST', flagUrl);

    expect((await getBody('/posts')).posts).toHaveLength(1);
  });

  it('can be hidden by 3 other users', async () => {
    const { flagUrl } = await createRestoredPost();

    await postAsNewUsers(flagUrl, 3);

    expect((await getBody('/posts')).posts).toEqual([]);
  });
});

describe('a moderated fare report', () => {
  it.each([
    [['hide'], 0],
    [['hide', 'hide'], 0],
    [['hide', 'restore'], 10],
    [['restore'], 10],
  ])('after %j is worth %i points', async (actions, points) => {
    const report = await createItem('fare');

    for (const action of actions) await moderateItem(report, action);

    expect(await getAccount(report.user)).toMatchObject({ points, weeklyPoints: points });
  });

  it.each([
    [['hide'], 5.5],
    [['hide', 'restore'], 6],
  ])('after %j gives a fare of %d', async (actions, currentFare) => {
    const report = await createItem('fare', { amount: 7 });
    await createRouteWithFares([5, 6]);

    for (const action of actions) await moderateItem(report, action);

    expect((await getRouteDetail()).route.currentFare).toBe(currentFare);
  });

  it("leaves the route's list while hidden", async () => {
    await moderateItem(await createItem('fare'), 'hide');

    expect((await getRouteDetail()).fareReports).toEqual([]);
  });

  it('keeps its cooldown while hidden', async () => {
    const report = await createItem('fare');
    await moderateItem(report, 'hide');

    expect((await postFareReport(report.user)).body.award.reason).toBe('cooldown');
  });

  it('regains no points when it was edited into an outlier while hidden', async () => {
    await createRouteWithFares([6]);
    const report = await createItem('fare');
    await moderateItem(report, 'hide');
    await sendRequest(report.user, 'PATCH', report.url, { amount: 25 });

    await moderateItem(report, 'restore');

    expect((await getAccount(report.user)).points).toBe(0);
  });
});

it.each([
  ['incident', '/incidents', { incidents: [] }],
  ['incident', `/routes/${ROUTE_ID}`, { incidents: [] }],
  ['queue', '/stations/madina', { queue: null, queueReports: [], queueHistory: [] }],
  ['queue', `/routes/${ROUTE_ID}/watch-payload`, { queue: { level: null } }],
])('omits a hidden %s report from %s', async (kind, url, expectedFields) => {
  const report = await createItem(kind);
  await getBody(url);

  await moderateItem(report, 'hide');

  expect(await getBody(url)).toMatchObject(expectedFields);
});

describe('a suspended author', () => {
  let post;

  beforeEach(async () => {
    post = await createItem('post');
    await moderateItem(post, 'suspend-author');
  });

  it('cannot change their nickname', async () => {
    expect(
      describeError(await sendRequest(post.user, 'PATCH', '/me', { displayName: 'Kofi' })),
    ).toBe('403 suspended');
  });

  it('can save a commute', async () => {
    expect((await sendRequest(post.user, 'PATCH', '/me', { savedRouteId: ROUTE_ID })).status).toBe(
      200,
    );
  });

  it('can delete their post', async () => {
    expect((await sendRequest(post.user, 'DELETE', post.url)).status).toBe(204);
  });

  it('can publish once the suspension is lifted', async () => {
    const { body } = await sendAdminRequest('GET', '/admin/suspensions');

    await sendAdminRequest('DELETE', `/admin/suspensions/${body.suspensions[0].id}`);

    expect((await publishPost(post.user)).status).toBe(201);
  });

  it('is listed without a name after deleting their account', async () => {
    await sendRequest(post.user, 'DELETE', '/me');

    expect((await sendAdminRequest('GET', '/admin/suspensions')).body.suspensions).toMatchObject([
      { author: null },
    ]);
  });
});

it('refuses to suspend an admin', async () => {
  const { id } = await createItem('post', {}, await createTestAdmin());

  expect(
    describeError(await sendAdminRequest('POST', `/admin/review/post/${id}/suspend-author`)),
  ).toBe('409 author_is_admin');
});
