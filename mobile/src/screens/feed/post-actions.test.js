import { screen } from '@testing-library/react-native';
import {
  api,
  getButton,
  listRequests,
  pressButton,
  queryButton,
  setOnline,
  signInWithEmail,
  triggerEvent,
} from '../../../tests/support';
import {
  listLoadedPostTexts,
  openFeed,
  openPostMenu,
  POST_TEXT,
  refreshPostList,
  scrollToPost,
  UNAVAILABLE,
} from '../../../tests/support/posts';

let author;
let post;

beforeEach(() => {
  author = api.createUser({ displayName: 'LoudHorn' });
  post = api.addPost({ user: author, text: POST_TEXT, likeCount: 2 });
});

describe('a like', () => {
  let sendRequest;

  /** Applies the next request at once. Its reply arrives when the returned function is called. */
  function deferNextReply() {
    let resolveReply;
    api.httpAdapter.mockImplementationOnce(async (config) => {
      const response = await sendRequest(config);
      await new Promise((resolve) => {
        resolveReply = resolve;
      });
      return response;
    });
    return () => triggerEvent(resolveReply);
  }

  beforeEach(async () => {
    sendRequest = api.httpAdapter;
    jest.spyOn(api, 'httpAdapter');
    await openFeed(api.createUser());
  });

  it('shows before the server answers', async () => {
    api.stallNextRequest('PUT /posts/{id}/like');

    await pressButton('Like, 2 likes');

    expect(getButton('Unlike, 3 likes')).toBeVisible();
  });

  it('stays after the server confirms it', async () => {
    await pressButton('Like, 2 likes');

    expect(post.likeCount).toBe(3);
    expect(getButton('Unlike, 3 likes')).toBeVisible();
  });

  it('is undone when the server fails', async () => {
    api.failNextRequest('PUT /posts/{id}/like', UNAVAILABLE);

    await pressButton('Like, 2 likes');

    expect(getButton('Like, 2 likes')).toBeVisible();
  });

  it('needs a connection', async () => {
    await setOnline(false);

    await pressButton('Like, 2 likes');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
  });

  it('survives a refresh while it is unconfirmed', async () => {
    api.stallNextRequest('PUT /posts/{id}/like');
    await pressButton('Like, 2 likes');

    await refreshPostList();

    expect(getButton('Unlike, 3 likes')).toBeVisible();
  });

  it('counts once when a refresh already includes it', async () => {
    const deliverReply = deferNextReply();
    await pressButton('Like, 2 likes');
    await refreshPostList();

    await deliverReply();

    expect(getButton('Unlike, 3 likes')).toBeVisible();
  });

  it('restarts a refresh that began before it', async () => {
    api.stallNextRequest('GET /posts');
    await refreshPostList();
    post.likeCount = 10;

    await pressButton('Like, 2 likes');

    expect(getButton('Unlike, 11 likes')).toBeVisible();
  });

  it('removes a post that was hidden meanwhile', async () => {
    post.status = 'hidden';

    await pressButton('Like, 2 likes');

    expect(screen.queryByText(POST_TEXT)).toBeNull();
  });

  describe('tapped four times during one request', () => {
    beforeEach(async () => {
      const deliverReply = deferNextReply();
      for (let tapCount = 0; tapCount < 4; tapCount += 1) await pressButton(/^(Like|Unlike),/);
      await deliverReply();
    });

    it('ends in the state of the last tap', () => {
      expect(post.likeCount).toBe(2);
      expect(getButton('Like, 2 likes')).toBeVisible();
    });

    it('sends no request for the taps in between', () => {
      expect(listRequests(`PUT /posts/${post.id}/like`)).toHaveLength(1);
      expect(listRequests(`DELETE /posts/${post.id}/like`)).toHaveLength(1);
    });
  });
});

it("sends a guest's like after sign-in", async () => {
  await openFeed();
  await pressButton('Like, 2 likes');

  await signInWithEmail();

  expect(getButton('Unlike, 3 likes')).toBeVisible();
});

describe("the menu of another rider's post", () => {
  async function blockAuthor() {
    await pressButton('Options for the post by LoudHorn');
    await pressButton('Block this rider');
    await pressButton('Block');
  }

  it('offers a commuter no edit, delete or hide', async () => {
    await openFeed(api.createUser());

    await openPostMenu();

    expect(getButton('Report abuse')).toBeVisible();
    expect(queryButton(/^(Edit|Delete|Hide) post$/)).toBeNull();
  });

  it('removes the post with its third flag', async () => {
    api.addFlag(post);
    api.addFlag(post);
    await openFeed(api.createUser());
    await openPostMenu();

    await pressButton('Report abuse');

    expect(listLoadedPostTexts()).toEqual([]);
  });

  it('lets an admin hide the post', async () => {
    await openFeed(api.createUser({ role: 'admin' }));
    await openPostMenu();

    await pressButton('Hide post');

    expect(listLoadedPostTexts()).toEqual([]);
  });

  it("removes only the blocked rider's posts", async () => {
    api.addPost({ text: 'Good morning' });
    await openFeed(api.createUser());

    await blockAuthor();

    expect(listLoadedPostTexts()).toEqual(['Good morning']);
  });

  it("removes the blocked rider's posts from the pages above", async () => {
    for (let index = 0; index < 30; index += 1) api.addPost({ text: 'Good morning' });
    api.addPost({ user: author, text: POST_TEXT });
    await openFeed(api.createUser());
    await scrollToPost(16);
    await scrollToPost(28);

    await blockAuthor();

    expect(listLoadedPostTexts()).toEqual(Array(30).fill('Good morning'));
  });
});
