import { screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  getButton,
  openScreen,
  pressButton,
  queryButton,
  renderApp,
} from '../../../tests/support';
import {
  listLoadedPostTexts,
  openPostMenu,
  PHOTO_SIZE,
  POST_TEXT,
} from '../../../tests/support/posts';

async function openMyPosts({ status = 'visible', ...postFields } = {}) {
  const user = api.createUser();
  api.addPost({ user, text: POST_TEXT, ...postFields }).status = status;
  await renderApp({ user });
  await openScreen('MyPosts');
  return user;
}

async function editPost(text) {
  await openPostMenu();
  await pressButton('Edit post');
  await fillField('Your post', text);
  await pressButton('Save changes');
}

it("lists only the user's posts", async () => {
  api.addPost({ text: 'Good morning' });

  await openMyPosts();

  expect(listLoadedPostTexts()).toEqual([POST_TEXT]);
});

it('marks a hidden post as under review', async () => {
  await openMyPosts({ status: 'hidden' });

  expect(screen.getByText('Under review')).toBeVisible();
});

it("requests a hidden post's photo with the session token", async () => {
  const user = await openMyPosts({ status: 'hidden', photoSize: PHOTO_SIZE });

  const [{ headers }] = screen.getByTestId('post-photo').props.source;
  expect(headers).toEqual({ Authorization: `Bearer ${user.token}` });
});

it('shows the edit of a 14-minute-old post', async () => {
  await openMyPosts({ ageSeconds: 14 * 60 });

  await editPost('The queue is back');

  expect(listLoadedPostTexts()).toEqual(['The queue is back']);
});

it('lets an edit clear the text of a photo post', async () => {
  await openMyPosts({ photoSize: PHOTO_SIZE });

  await editPost('');

  expect(api.state.posts).toMatchObject([{ text: null, photoKey: expect.any(String) }]);
});

it('offers only deletion after 15 minutes', async () => {
  await openMyPosts({ ageSeconds: 15 * 60 + 1 });

  await openPostMenu();

  expect(getButton('Delete post')).toBeVisible();
  expect(queryButton('Edit post')).toBeNull();
});

it('deletes a post after confirmation', async () => {
  await openMyPosts();
  await openPostMenu();
  await pressButton('Delete post');

  await pressButton('Delete');

  expect(screen.getByText('You have not posted yet')).toBeVisible();
});
