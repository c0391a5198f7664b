import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@trofare/common/time.js';
import {
  advanceTime,
  api,
  API_URL,
  getButton,
  listRequests,
  openTab,
  pressButton,
  pressControl,
  queryButton,
  restartApp,
  ROUTE_ID,
  setOnline,
  triggerEvent,
} from '../../../tests/support';
import {
  listLoadedPostTexts,
  openFeed,
  PHOTO_SIZE,
  POST_TEXT,
  refreshPostList,
  scrollToPost,
  UNAVAILABLE,
} from '../../../tests/support/posts';

/** Returns the posts' texts, newest first. */
function addPosts(postCount, fields) {
  const texts = Array.from({ length: postCount }, (_value, index) => `Post ${index}`);
  texts.forEach((text) => api.addPost({ text, ...fields }));
  return texts.reverse();
}

function listThumbnailUris() {
  return screen.getAllByTestId('post-photo').map(({ props }) => props.source[0].uri);
}

function failImage(image) {
  return triggerEvent(() => fireEvent(image, 'error', { nativeEvent: { error: 'timeout' } }));
}

describe('the feed', () => {
  it("shows a post's author, level and age", async () => {
    const user = api.createUser({ displayName: 'BoldCocoa', points: 5000 });
    api.addPost({ user, text: POST_TEXT, ageSeconds: 12 * 60 });

    await openFeed();

    expect(screen.getByTestId('post-list')).toHaveTextContent(/BoldCocoa.*Legend.*12 min ago/);
  });

  it('invites the first post when it is empty', async () => {
    await openFeed();

    expect(screen.getByText('No posts yet')).toBeVisible();
  });

  it('shows the stored posts after an offline launch', async () => {
    api.addPost({ text: POST_TEXT });
    await openFeed();
    await setOnline(false);

    await restartApp();
    await openTab('Feed');

    expect(screen.getByText(POST_TEXT)).toBeVisible();
    expect(screen.getByText('Offline · Last updated 06:42')).toBeVisible();
  });
});

describe('a tag', () => {
  it.each([
    ['Madina', { stationId: 'madina' }, 'Report queue'],
    ['Madina to Circle', { routeId: ROUTE_ID }, 'Report fare'],
  ])('opens %s', async (label, tagIds, expectedButton) => {
    api.addPost({ text: POST_TEXT, ...tagIds });
    await openFeed();

    await pressControl('link', label);

    expect(getButton(expectedButton)).toBeVisible();
  });

  it('is left out when its route was removed', async () => {
    api.addPost({ text: POST_TEXT }).routeId = 'removed_route';

    await openFeed();

    expect(screen.getByText(POST_TEXT)).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('a photo', () => {
  let photoUrl;

  beforeEach(async () => {
    photoUrl = `${API_URL}/media/${api.addPost({ photoSize: PHOTO_SIZE }).photoKey}`;
    await openFeed();
  });

  it('loads as a thumbnail in the list', () => {
    expect(listThumbnailUris()).toEqual([`${photoUrl}?size=thumbnail`]);
  });

  it('opens at full size', async () => {
    await pressButton(/^Open the photo/);

    expect(screen.getByLabelText(/^Photo by/).props.source[0].uri).toBe(`${photoUrl}?size=full`);
  });

  it('loads a failed thumbnail again on a tap', async () => {
    await failImage(screen.getByTestId('post-photo'));

    await pressButton('Load the photo again');

    expect(listThumbnailUris()).toHaveLength(1);
  });

  it('says when the full size fails to load', async () => {
    await pressButton(/^Open the photo/);

    await failImage(screen.getByLabelText(/^Photo by/));

    expect(screen.getByText('Could not load the full photo')).toBeVisible();
  });
});

describe('paging', () => {
  let expectedTexts;

  beforeEach(async () => {
    expectedTexts = addPosts(35);
    await openFeed();
  });

  it('lists each post once, newest first, while new posts arrive', async () => {
    api.addPost({ text: POST_TEXT });

    await scrollToPost(16);

    expect(listLoadedPostTexts()).toEqual(expectedTexts);
  });

  it('lists each post once after a refresh moves the page boundary', async () => {
    await scrollToPost(16);
    await scrollToPost(0);
    api.addPost({ text: POST_TEXT });
    await refreshPostList();

    await scrollToPost(16);

    expect(listLoadedPostTexts()).toEqual([POST_TEXT, ...expectedTexts]);
  });

  it('downloads one page for a refresh', async () => {
    await scrollToPost(16);
    await scrollToPost(0);
    api.requests.length = 0;

    await refreshPostList();

    expect(listRequests('GET /posts')).toHaveLength(1);
  });

  describe('after a return to the second page', () => {
    beforeEach(async () => {
      await scrollToPost(16);
      await scrollToPost(25);
      await openTab('Fares');
      api.addPost({ text: POST_TEXT });
      await advanceTime(2 * MINUTE_MS);
      api.requests.length = 0;
      await openTab('Feed');
    });

    it('refreshes only that page', () => {
      expect(listRequests('GET /posts')).toMatchObject([{ query: { cursor: expect.any(String) } }]);
      expect(listLoadedPostTexts()).toEqual(expectedTexts);
    });

    it('loads new posts when the user reaches the top', async () => {
      await scrollToPost(0);

      expect(listLoadedPostTexts()[0]).toBe(POST_TEXT);
    });
  });

  it('loads a failed page on Try again', async () => {
    api.failNextRequest('GET /posts', UNAVAILABLE);
    await scrollToPost(16);

    await pressButton('Try again');

    expect(listLoadedPostTexts()).toEqual(expectedTexts);
  });

  it('loads the page that was reached offline on reconnect', async () => {
    await setOnline(false);
    await scrollToPost(16);

    await setOnline(true);

    expect(listLoadedPostTexts()).toEqual(expectedTexts);
  });
});

describe('a recycled row', () => {
  beforeEach(async () => {
    addPosts(20, { photoSize: PHOTO_SIZE });
    await openFeed(api.createUser());
  });

  it("does not keep another post's like", async () => {
    await pressButton('Like, 0 likes');

    await scrollToPost(12);

    expect(queryButton(/^Unlike/)).toBeNull();
  });

  it("does not keep another post's photo failure", async () => {
    await failImage(screen.getAllByTestId('post-photo')[0]);

    await scrollToPost(12);

    expect(queryButton('Load the photo again')).toBeNull();
  });

  it('gives its image the recycling key of the current photo', async () => {
    await scrollToPost(12);

    const { source, recyclingKey } = screen.getAllByTestId('post-photo')[0].props;
    expect(source[0].uri).toContain(`/${recyclingKey}?`);
  });
});
