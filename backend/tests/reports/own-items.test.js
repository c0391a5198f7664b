import { DAY_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createTestUser,
  describeError,
  getBody,
  moderateItem,
  postQueueReport,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

describe.each([
  ['fare', { amount: 7 }],
  ['queue', { level: 'long' }],
  ['incident', { note: 'Cleared' }],
  ['post', { text: 'Edited' }],
])('an item of kind %s', (kind, changes) => {
  async function listOwnItems(user) {
    if (kind === 'post') return (await getBody('/me/posts', user)).posts;
    return (await getBody(`/me/reports?kind=${kind}`, user)).reports;
  }

  it('can be edited by its author', async () => {
    const { user, url } = await createItem(kind);

    await sendRequest(user, 'PATCH', url, changes);

    expect(await listOwnItems(user)).toMatchObject([changes]);
  });

  it('can be deleted by its author', async () => {
    const { user, url } = await createItem(kind);
    clock.advanceTime(DAY_MS);

    await sendRequest(user, 'DELETE', url);

    expect(await listOwnItems(user)).toEqual([]);
  });

  it.each(['PATCH', 'DELETE'])('refuses %s by another user', async (method) => {
    const { url } = await createItem(kind);

    expect(describeError(await sendRequest(await createTestUser(), method, url, changes))).toBe(
      '403 forbidden',
    );
  });

  it("is not in another user's list", async () => {
    await createItem(kind);

    expect(await listOwnItems(await createTestUser())).toEqual([]);
  });

  it("stays in its author's list while hidden", async () => {
    const item = await createItem(kind);

    await moderateItem(item, 'hide');

    expect(await listOwnItems(item.user)).toMatchObject([{ status: 'hidden' }]);
  });

  it('stays hidden after an edit', async () => {
    const item = await createItem(kind);
    await moderateItem(item, 'hide');

    await sendRequest(item.user, 'PATCH', item.url, changes).expect(200);

    expect(await listOwnItems(item.user)).toMatchObject([{ status: 'hidden' }]);
  });
});

it("counts a user's items by kind", async () => {
  const { user } = await createItem('fare');
  await createItem('fare', {}, user);
  await createItem('post', {}, user);
  await createItem('queue');

  expect((await getBody('/me/item-counts', user)).itemCounts).toEqual({
    fare: 2,
    queue: 0,
    incident: 0,
    post: 1,
  });
});

it("pages a user's reports", async () => {
  const { user, id } = await createItem('queue');
  await Promise.all(Array.from({ length: 20 }, () => postQueueReport(user)));
  const { nextCursor } = await getBody('/me/reports?kind=queue', user);

  const page = await getBody(`/me/reports?kind=queue&cursor=${nextCursor}`, user);

  expect(page).toMatchObject({ reports: [{ id }], nextCursor: null });
});
