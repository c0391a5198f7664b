import { expect } from '@playwright/test';
import { MAX_PHOTO_BYTES } from '@trofare/common/limits.js';
import sharp from 'sharp';
import { getButton, getText, openMeRow, openTab, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { setOffline } from '../support/network.js';
import { attachPhoto, writePost } from '../support/post-actions.js';

const POST_TEXT = 'Cars are loading fast at Madina';
const PENDING_TEXT = 'Pending · sends when you are back online';

/** A portrait as a camera stores it: landscape pixels with an EXIF rotation. */
function createCameraJpeg() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'gray', noise } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 98 })
    .toBuffer();
}

test('a rotated photo over 2 MB is posted upright at 1600 px', async ({ openApp, server }) => {
  const jpegBytes = await createCameraJpeg();
  expect(jpegBytes.length).toBeGreaterThan(MAX_PHOTO_BYTES);
  const page = await openApp({ session: await server.signInUser() });
  await writePost(page, POST_TEXT);
  await attachPhoto(page, jpegBytes);

  await pressButton(page, 'Post');
  await pressButton(page, /^Open the photo/);

  const photo = page.getByRole('img', { name: /^Photo by/ });
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  await expect(photo).toHaveJSProperty('naturalHeight', 1600);
});

test('a text post written offline is pending until reconnect', async ({ openApp, server }) => {
  const page = await openApp({ session: await server.signInUser() });
  await openTab(page, 'Feed');
  await getText(page, 'No posts yet').waitFor();
  await setOffline(page, true);
  await writePost(page, POST_TEXT);
  await pressButton(page, 'Post');
  await expect(getText(page, PENDING_TEXT)).toBeVisible();

  await setOffline(page, false);

  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
  await expect(getText(page, POST_TEXT)).toHaveCount(1);
  await expect(getText(page, PENDING_TEXT)).toBeHidden();
  expect(await server.context.models.Post.count()).toBe(1);
});

test.describe('a post that a third user flags', () => {
  let flaggerPage;

  test.beforeEach(async ({ openApp, server }) => {
    const { post } = await server.postJson('/posts', { text: POST_TEXT });
    await server.flagPost(post.id, 2);
    flaggerPage = await openApp({ session: await server.signInUser() });
    await openTab(flaggerPage, 'Feed');
    await pressButton(flaggerPage, /^Options for the post/);
    await pressButton(flaggerPage, 'Report abuse');
    await getText(flaggerPage, 'Reported').waitFor();
  });

  test('disappears from the feed', async () => {
    await expect(getText(flaggerPage, 'No posts yet')).toBeVisible();
  });

  test('appears in Review as hidden', async ({ openApp, server }) => {
    const page = await openApp({ session: await server.signInUser({ role: 'admin' }) });

    await openMeRow(page, 'Admin');
    await pressButton(page, 'Open Review');

    await expect(getText(page, POST_TEXT)).toBeVisible();
    await expect(getText(page, '3 flags')).toBeVisible();
    await expect(getText(page, 'Hidden from riders')).toBeVisible();
  });
});
