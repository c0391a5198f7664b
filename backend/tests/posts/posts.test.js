import { MINUTE_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createTestUser,
  describeError,
  getBody,
  moderateItem,
  postAsNewUsers,
  publishPost,
  ROUTE_ID,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

async function listFeed(viewer) {
  return (await getBody('/posts', viewer)).posts;
}

describe('publishing', () => {
  it('trims the text', async () => {
    expect((await createItem('post', { text: '  Line one\nLine two \n' })).text).toBe(
      'Line one\nLine two',
    );
  });

  it.each([undefined, null, '', ' \n\t', '\u200b \u3164'])(
    'rejects the text %j without a photo',
    async (text) => {
      expect(describeError(await publishPost(await createTestUser(), { text }))).toBe(
        '400 invalid_input',
      );
    },
  );

  it.each([
    [280, 201],
    [281, 400],
  ])('answers a text of %i emoji with %i', async (length, status) => {
    expect((await publishPost(await createTestUser(), { text: '🚐'.repeat(length) })).status).toBe(
      status,
    );
  });

  it.each([{ stationId: 'madina' }, { routeId: ROUTE_ID }])('stores the tag %j', async (tag) => {
    await createItem('post', tag);

    expect(await listFeed()).toMatchObject([tag]);
  });

  it.each([{ stationId: 'unknown' }, { routeId: 'unknown' }])(
    'returns 404 for the tag %j',
    async (tag) => {
      expect((await publishPost(await createTestUser(), tag)).status).toBe(404);
    },
  );
});

describe('editing', () => {
  it.each([
    [15 * MINUTE_MS, 200],
    [15 * MINUTE_MS + 1, 409],
  ])('after %i ms gets %i', async (ageMs, status) => {
    const { user, url } = await createItem('post');
    clock.advanceTime(ageMs);

    expect((await sendRequest(user, 'PATCH', url, { text: 'Edited' })).status).toBe(status);
  });

  it('cannot blank a post without a photo', async () => {
    const { user, url } = await createItem('post');

    expect(describeError(await sendRequest(user, 'PATCH', url, { text: ' ' }))).toBe(
      '400 invalid_input',
    );
  });
});

describe('feed', () => {
  it('lists each post once, newest first, while new posts arrive', async () => {
    const user = await createTestUser();
    const texts = Array.from({ length: 25 }, (_value, index) => `Post ${index}`);
    for (const text of texts) await publishPost(user, { text });

    const firstPage = await getBody('/posts');
    await publishPost(user);
    const secondPage = await getBody(`/posts?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.posts, ...secondPage.posts].map(({ text }) => text)).toEqual(
      texts.toReversed(),
    );
  });

  it('has no cursor when the posts fill exactly one page', async () => {
    const user = await createTestUser();
    await Promise.all(Array.from({ length: 20 }, () => publishPost(user)));

    expect((await getBody('/posts')).nextCursor).toBeNull();
  });

  it("marks the viewer's own posts", async () => {
    const { user } = await createItem('post');
    await createItem('post');

    expect(await listFeed(user)).toMatchObject([{ isOwn: false }, { isOwn: true }]);
  });
});

describe('likes', () => {
  async function createLikedPost() {
    const likeUrl = `${(await createItem('post')).url}/like`;
    const user = await createTestUser();
    await sendRequest(user, 'PUT', likeUrl).expect(204);
    return { user, likeUrl };
  }

  it('count once per user', async () => {
    const { user, likeUrl } = await createLikedPost();

    await sendRequest(user, 'PUT', likeUrl);

    expect(await listFeed(user)).toMatchObject([{ likeCount: 1, isLiked: true }]);
  });

  it('are not marked for another viewer', async () => {
    await createLikedPost();

    expect(await listFeed(await createTestUser())).toMatchObject([
      { likeCount: 1, isLiked: false },
    ]);
  });

  it('are refused for a hidden post', async () => {
    const post = await createItem('post');
    await moderateItem(post, 'hide');

    const response = await sendRequest(await createTestUser(), 'PUT', `${post.url}/like`);

    expect(describeError(response)).toBe('404 post_not_found');
  });

  it('are removed once when the removal is repeated', async () => {
    const { user, likeUrl } = await createLikedPost();

    await sendRequest(user, 'DELETE', likeUrl);
    await sendRequest(user, 'DELETE', likeUrl);

    expect(await listFeed(user)).toMatchObject([{ likeCount: 0, isLiked: false }]);
  });
});

describe('flags', () => {
  it.each([
    [2, 1],
    [3, 0],
  ])('from %i users leave %i posts in the feed', async (flagCount, postCount) => {
    const { url } = await createItem('post');

    await postAsNewUsers(`${url}/flag`, flagCount);

    expect(await listFeed()).toHaveLength(postCount);
  });

  it('count once per user', async () => {
    const { url } = await createItem('post');
    const [user] = await postAsNewUsers(`${url}/flag`, 2);

    await sendRequest(user, 'POST', `${url}/flag`).expect(204);

    expect(await listFeed()).toHaveLength(1);
  });

  it('are not cleared by an edit', async () => {
    const { user, url } = await createItem('post');
    await postAsNewUsers(`${url}/flag`, 2);
    await sendRequest(user, 'PATCH', url, { text: 'Edited' }).expect(200);

    await postAsNewUsers(`${url}/flag`, 1);

    expect(await listFeed()).toEqual([]);
  });
});

describe('blocks', () => {
  async function blockNewAuthor() {
    const post = await createItem('post');
    const [viewer] = await postAsNewUsers(`${post.url}/block-author`, 1);
    const { blocks } = await getBody('/me/blocks', viewer);
    return { viewer, blockUrl: `/me/blocks/${blocks[0].id}` };
  }

  it("remove the author's posts from the viewer's feed", async () => {
    const { viewer } = await blockNewAuthor();

    expect(await listFeed(viewer)).toEqual([]);
  });

  it("do not affect another viewer's feed", async () => {
    await blockNewAuthor();

    expect(await listFeed(await createTestUser())).toHaveLength(1);
  });

  it('can be lifted', async () => {
    const { viewer, blockUrl } = await blockNewAuthor();

    await sendRequest(viewer, 'DELETE', blockUrl);

    expect(await listFeed(viewer)).toHaveLength(1);
  });

  it('cannot be lifted by another user', async () => {
    const { viewer, blockUrl } = await blockNewAuthor();

    await sendRequest(await createTestUser(), 'DELETE', blockUrl);

    expect(await listFeed(viewer)).toEqual([]);
  });
});

it.each(['flag', 'block-author'])("refuses %s on the caller's own post", async (action) => {
  const { user, url } = await createItem('post');

  expect(describeError(await sendRequest(user, 'POST', `${url}/${action}`))).toBe('403 own_item');
});
