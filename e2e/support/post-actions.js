import { fillField, getButton, openTab, pressButton } from './actions.js';

/** Opens Compose from the Feed tab, and types `text`. */
export async function writePost(page, text) {
  await openTab(page, 'Feed');
  await pressButton(page, 'Write a post');
  await fillField(page, 'Your post', text);
}

export async function attachPhoto(page, jpegBytes) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Gallery');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpegBytes });
  await getButton(page, 'Remove photo').waitFor();
}
