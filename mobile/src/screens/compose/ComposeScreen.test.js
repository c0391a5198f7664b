import { screen } from '@testing-library/react-native';
import {
  api,
  device,
  fillField,
  getButton,
  openScreen,
  openTab,
  pickStation,
  pressButton,
  restartApp,
  setOnline,
  signInWithEmail,
} from '../../../tests/support';
import {
  listLoadedPostTexts,
  openFeed,
  PHOTO_SIZE,
  POST_TEXT,
  writePost,
} from '../../../tests/support/posts';

describe('a text post', () => {
  beforeEach(() => openFeed(api.createUser()));

  it('appears in the feed, trimmed', async () => {
    await writePost(` ${POST_TEXT}\n`);

    await pressButton('Post');

    expect(listLoadedPostTexts()).toEqual([POST_TEXT]);
  });

  it('counts an emoji as one character', async () => {
    await writePost('Hi 😩');

    expect(screen.getByText('4/280')).toBeVisible();
  });

  it.each([
    ['blank text', '  ', 'Write something or add a photo'],
    ['281 characters', 'a'.repeat(281), 'Use at most 280 characters'],
  ])('rejects %s', async (_description, text, expectedMessage) => {
    await writePost(text);

    await pressButton('Post');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('takes a station tag', async () => {
    await writePost();
    await pressButton('Tag a station');
    await pickStation('Madina');

    await pressButton('Post');

    expect(api.state.posts).toMatchObject([{ stationId: 'madina', routeId: null }]);
  });

  it('takes a route tag', async () => {
    await writePost();
    await pressButton('Tag a route');
    await fillField('Station or route', 'madina');
    await pressButton(/^Madina to/);

    await pressButton('Post');

    expect(api.state.posts).toMatchObject([
      { stationId: null, routeId: expect.stringMatching(/^madina_/) },
    ]);
  });

  describe('written offline', () => {
    beforeEach(async () => {
      await setOnline(false);
      await writePost();
      await pressButton('Post');
    });

    it('is pending in the feed after a restart', async () => {
      await restartApp();
      await openTab('Feed');

      expect(screen.getByText('Pending · sends when you are back online')).toBeVisible();
    });

    it('is published once on reconnect', async () => {
      await setOnline(true);

      expect(listLoadedPostTexts()).toEqual([POST_TEXT]);
      expect(screen.getAllByText(POST_TEXT)).toHaveLength(1);
    });
  });
});

describe('a draft', () => {
  const CAMERA_PHOTO = { uri: 'file:///cache/camera.jpg', ...PHOTO_SIZE };

  async function killAppBehindCamera(runWhileStopped) {
    device.photos.takePhoto = () => new Promise(() => {});
    await pressButton('Camera');
    device.photos.pendingPhoto = CAMERA_PHOTO;
    await restartApp(runWhileStopped);
  }

  beforeEach(async () => {
    await openFeed(api.createUser());
    await writePost();
  });

  it('is restored with the photo that the camera took', async () => {
    await killAppBehindCamera();

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue(POST_TEXT);
    expect(screen.getByLabelText('Your photo').props.source[0].uri).toBe(CAMERA_PHOTO.uri);
  });

  it('keeps its text when the photo cannot be recovered', async () => {
    jest.spyOn(device.photos, 'recoverPhoto').mockRejectedValue(new Error('decoding failed'));

    await killAppBehindCamera();

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue(POST_TEXT);
  });

  it('is restored after a permission change restarts the app', async () => {
    device.photos.isCameraAllowed = false;
    await pressButton('Camera');
    await pressButton('Settings');

    await restartApp();

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue(POST_TEXT);
  });

  it('does not return after the user discards it', async () => {
    await killAppBehindCamera();
    await pressButton('Back');
    await pressButton('Discard');

    await restartApp();

    expect(screen.queryByText('New post')).toBeNull();
  });

  it('does not return after its post is sent', async () => {
    device.photos.isCameraAllowed = false;
    await pressButton('Camera');
    await pressButton('Settings');
    await pressButton('Post');

    await restartApp();

    expect(screen.queryByText('New post')).toBeNull();
  });

  it('is not shown to the next account', async () => {
    await killAppBehindCamera(() => device.secureStorage.values.clear());
    await openScreen('SignIn', { purpose: 'continue' });

    await signInWithEmail('next@trofare.test');

    expect(screen.queryByText('New post')).toBeNull();
  });
});

it('opens for a guest after sign-in', async () => {
  await openFeed();
  await pressButton('Write a post');

  await signInWithEmail();

  expect(getButton('Post')).toBeVisible();
});
