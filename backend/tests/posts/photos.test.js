import { DAY_MS, HOUR_MS } from '@trofare/common/time.js';
import { deleteUnusedPhotos } from '../../services/photo.service.js';
import {
  clock,
  createPhotoPost,
  createTestAdmin,
  createTestUser,
  createUpload,
  describeError,
  getBody,
  GUEST,
  listPhotoFiles,
  moderateItem,
  publishPost,
  sendRequest,
  setUpTestServer,
  testServer,
} from '../support/index.js';

setUpTestServer();

async function getPhotoStatus(caller, { photoKey }) {
  return (await sendRequest(caller, 'GET', `/media/${photoKey}`)).status;
}

describe('attaching', () => {
  it("gives the feed the photo's size", async () => {
    const { photoKey } = await createPhotoPost();

    expect((await getBody('/posts')).posts).toMatchObject([
      { photoKey, photoSize: { width: 80, height: 60 } },
    ]);
  });

  it("is refused for another user's upload", async () => {
    const { photoKey } = await createUpload();

    expect(describeError(await publishPost(await createTestUser(), { photoKey }))).toBe(
      '404 photo_not_found',
    );
  });

  it('is refused for a photo that another post uses', async () => {
    const { user, photoKey } = await createPhotoPost();

    expect(describeError(await publishPost(user, { photoKey }))).toBe('409 conflict');
  });

  it('is refused 12 hours after the upload', async () => {
    const { user, photoKey } = await createUpload();
    clock.advanceTime(12 * HOUR_MS);

    expect(describeError(await publishPost(user, { photoKey }))).toBe('404 photo_not_found');
  });
});

describe('access', () => {
  it('is public for a visible post', async () => {
    expect(await getPhotoStatus(GUEST, await createPhotoPost())).toBe(200);
  });

  it('is not public before the photo is attached', async () => {
    expect(await getPhotoStatus(GUEST, await createUpload())).toBe(404);
  });

  it.each([
    ['a guest', 404, () => GUEST],
    ['another user', 404, () => createTestUser()],
    ['the author', 200, (post) => post.user],
    ['an admin', 200, () => createTestAdmin()],
  ])('for a hidden post gives %s status %i', async (_description, status, getCaller) => {
    const post = await createPhotoPost();
    await moderateItem(post, 'hide');

    expect(await getPhotoStatus(await getCaller(post), post)).toBe(status);
  });

  it('ends for the author when the post is deleted', async () => {
    const post = await createPhotoPost();

    await sendRequest(post.user, 'DELETE', post.url);

    expect(await getPhotoStatus(post.user, post)).toBe(404);
  });
});

describe('files', () => {
  it('are deleted with their post', async () => {
    const { user, url, photoKey } = await createPhotoPost();

    await sendRequest(user, 'DELETE', url);

    expect(await listPhotoFiles(photoKey)).toEqual([]);
  });

  it.each([
    ['a day-old unused upload', 0, createUpload, DAY_MS],
    ['a newer unused upload', 2, createUpload, DAY_MS - 1],
    ['a day-old post', 2, createPhotoPost, DAY_MS],
  ])(
    'of %s number %i after the cleanup job',
    async (_description, fileCount, createPhoto, ageMs) => {
      const { photoKey } = await createPhoto();
      clock.advanceTime(ageMs);

      await deleteUnusedPhotos(testServer.context);

      expect(await listPhotoFiles(photoKey)).toHaveLength(fileCount);
    },
  );
});
