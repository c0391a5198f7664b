import { renderPicture } from '@trofare/dev/demo/pictures/index.js';
import { POSTS } from '@trofare/dev/demo/post-contents.js';
import {
  fillField,
  getButton,
  getText,
  openMeRow,
  openTab,
  pressButton,
} from '../support/actions.js';
import { failRequests, setOffline, stallRequests } from '../support/network.js';
import { attachPhoto, writePost } from '../support/post-actions.js';
import { captureScreen } from './support/capture.js';
import { test } from './support/fixtures.js';

const LONGEST_TEXT = POSTS.find(({ author }) => author === 'KaneshieMarketRunner').text;

/** Scrolls in steps, because the list renders only the rows near the screen. */
async function scrollToText(page, text) {
  while ((await getText(page, text).count()) === 0) {
    await page.getByTestId('post-list').evaluate((list) => list.scrollBy(0, 100));
  }
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('feed', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openTab(page, 'Feed');
  await pressButton(page, 'Like, 2 likes');
  await captureScreen(page, 'feed');

  await pressButton(page, 'Options for the post by BoldCocoa');
  await captureScreen(page, 'feed-menu');

  await pressButton(page, 'Close');
  await pressButton(page, 'Open the photo by BoldCocoa');
  await captureScreen(page, 'photo');

  await pressButton(page, 'Close');
  await scrollToText(page, LONGEST_TEXT);
  await captureScreen(page, 'feed-longest-post');

  await scrollToText(page, 'No older posts');
  await captureScreen(page, 'feed-end');

  await writePost(page, 'The road to Circle is clear.');
  await pressButton(page, 'Post');
  await getText(page, 'just now').waitFor();
  await captureScreen(page, 'feed-posted');
});

test('feed loading', async ({ openApp }) => {
  const page = await openApp({ preparePage: (page) => stallRequests(page, '**/posts') });
  await openTab(page, 'Feed');
  await captureScreen(page, 'feed-loading');
});

test('feed error', async ({ openApp }) => {
  const page = await openApp({ preparePage: (page) => failRequests(page, '**/posts') });
  await openTab(page, 'Feed');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'feed-error');

  await page.route('**/posts', (route) => route.fulfill({ json: { posts: [], nextCursor: null } }));
  await pressButton(page, 'Try again');
  await getText(page, 'No posts yet').waitFor();
  await captureScreen(page, 'feed-empty');
});

test('feed offline', async ({ openApp, commuterSession }) => {
  const page = await openApp({
    session: commuterSession,
    preparePage: (page) => failRequests(page, '**/media/*'),
  });
  await openTab(page, 'Feed');
  await getButton(page, 'Load the photo again').first().waitFor();
  await captureScreen(page, 'feed-photo-error');

  await setOffline(page, true);
  await writePost(page, 'No cars at Lapaz. Walk to the next stop.');
  await pressButton(page, 'Post');
  await getButton(page, '1 pending').waitFor();
  await captureScreen(page, 'feed-pending');
});

test('compose', async ({ openApp, commuterSession }) => {
  const page = await openApp({
    session: commuterSession,
    preparePage: (page) => stallRequests(page, '**/media'),
  });
  await writePost(page, '');
  await captureScreen(page, 'compose-empty');

  await pressButton(page, 'Tag a route');
  await page.getByRole('searchbox').fill('Madina');
  await captureScreen(page, 'compose-route-picker');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Madina to/ })
    .first()
    .click();
  await fillField(page, 'Your post', `${LONGEST_TEXT}!`);
  await pressButton(page, 'Post');
  await captureScreen(page, 'compose-too-long');

  await fillField(page, 'Your post', 'First car out and the road is clear.');
  await attachPhoto(page, await renderPicture('sunrise'));
  await captureScreen(page, 'compose-photo');

  await pressButton(page, 'Post');
  await captureScreen(page, 'compose-uploading');

  await pressButton(page, 'Stop');
  await setOffline(page, true);
  await pressButton(page, 'Post');
  await captureScreen(page, 'compose-offline');
});

test('compose camera refused', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await page.goto(`${page.url()}&camera=blocked`);
  await writePost(page, 'Look at this queue');
  await pressButton(page, 'Camera');
  await getButton(page, 'Settings').waitFor();
  await captureScreen(page, 'compose-camera-refused');
});

test('my posts', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await openMeRow(page, 'My posts');
  await getText(page, 'Under review').waitFor();
  await captureScreen(page, 'my-posts');

  await pressButton(page, /^Options for the post/);
  await pressButton(page, 'Edit post');
  await captureScreen(page, 'compose-edit');
});

test('my posts empty', async ({ openApp, server }) => {
  const page = await openApp({ session: await server.signInUser() });
  await openMeRow(page, 'My posts');
  await getText(page, 'You have not posted yet').waitFor();
  await captureScreen(page, 'my-posts-empty');
});

test('my posts after the session expires', async ({ openApp, commuterSession }) => {
  const page = await openApp({ session: commuterSession });
  await failRequests(page, '**/me/posts', { status: 401, code: 'unauthorized' });
  await openMeRow(page, 'My posts');
  await getText(page, 'Sign in to continue').waitFor();
  await pressButton(page, 'Back');
  await getText(page, 'Sign in to see your posts').waitFor();

  await captureScreen(page, 'my-posts-guest');
});
