import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@trofare/common/time.js';
import { CanceledError } from 'axios';
import {
  advanceTime,
  api,
  device,
  fillField,
  getButton,
  listRequests,
  pressButton,
  setOnline,
  signInWithEmail,
  triggerEvent,
} from '../../../tests/support';
import { openFeed, POST_TEXT, writePost, UNAVAILABLE } from '../../../tests/support/posts';

beforeEach(async () => {
  jest.spyOn(api, 'httpAdapter');
  await openFeed(api.createUser({ email: 'rider@trofare.test' }));
  await writePost();
});

describe('choosing a photo', () => {
  it.each(['Camera', 'Gallery'])('from %s makes a post without text valid', async (source) => {
    await fillField('Your post', '');
    await pressButton(source);

    await pressButton('Post');

    expect(getButton(/^Open the photo/)).toBeVisible();
  });

  it('attaches nothing when the picker is cancelled', async () => {
    device.photos.nextPhoto = null;

    await pressButton('Gallery');

    expect(getButton('Gallery')).toBeVisible();
  });

  it('disables Post until the photo is ready', async () => {
    device.photos.pickPhoto = () => new Promise(() => {});

    await pressButton('Gallery');

    expect(getButton('Post')).toBeDisabled();
  });

  it('says when the photo is unreadable', async () => {
    jest.spyOn(device.photos, 'pickPhoto').mockRejectedValue(new Error('decoding failed'));

    await pressButton('Gallery');

    expect(screen.getByText('That photo did not work')).toBeVisible();
  });

  it('leads to the system settings when the camera is refused', async () => {
    device.photos.isCameraAllowed = false;
    await pressButton('Camera');

    await pressButton('Settings');

    expect(device.calls).toContainEqual({ name: 'openSettings' });
  });
});

describe('a photo post', () => {
  /** Presses Post, and resolves to the axios config of an upload that ends only when aborted. */
  async function startSlowUpload() {
    let uploadConfig;
    api.httpAdapter.mockImplementationOnce((config) => {
      uploadConfig = config;
      return new Promise((_resolve, reject) => {
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
      });
    });
    await pressButton('Post');
    return uploadConfig;
  }

  beforeEach(() => pressButton('Gallery'));

  it('shows the progress of its upload', async () => {
    const { onUploadProgress } = await startSlowUpload();

    await triggerEvent(() => onUploadProgress({ progress: 0.42 }));

    expect(screen.getByText('Sending photo: 42%')).toBeVisible();
  });

  it('can be sent after its upload was stopped', async () => {
    await startSlowUpload();
    await pressButton('Stop');

    await pressButton('Post');

    expect(api.state.posts).toHaveLength(1);
  });

  it('needs a connection', async () => {
    await setOnline(false);

    await pressButton('Post');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
    expect(screen.getByLabelText('Your photo')).toBeVisible();
  });

  it('keeps the form when the upload fails', async () => {
    api.failNextRequest('POST /media', { status: 503, code: 'media_unavailable' });

    await pressButton('Post');

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue(POST_TEXT);
    expect(screen.getByLabelText('Your photo')).toBeVisible();
  });

  it('does not upload the photo again on a retry', async () => {
    api.failNextRequest('POST /posts', UNAVAILABLE);
    await pressButton('Post');

    await pressButton('Retry');

    expect(listRequests('POST /media')).toHaveLength(1);
  });

  it('uploads the photo again when the server has expired it', async () => {
    api.failNextRequest('POST /posts', { status: 404, code: 'photo_not_found' });
    await pressButton('Post');

    await pressButton('Post');

    expect(listRequests('POST /media')).toHaveLength(2);
  });

  it('keeps its photo through the sign-in that a 401 opens', async () => {
    api.state.sessions.length = 0;
    await pressButton('Post');
    await signInWithEmail();

    await pressButton('Post');

    expect(api.state.posts).toMatchObject([{ photoKey: expect.any(String) }]);
  });

  it('does not publish a photo that was removed after a lost reply', async () => {
    api.dropNextReply('POST /posts');
    await pressButton('Post');
    await advanceTime(2 * SECOND_MS);
    await pressButton('Remove photo');

    await pressButton('Post');

    expect(api.state.posts).toMatchObject([{ text: POST_TEXT, photoKey: null }]);
  });
});
