import { MAX_PHOTO_BYTES } from '@trofare/common/limits.js';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import {
  createPhotoPost,
  createPlainImage,
  createTestUser,
  describeError,
  getBody,
  sendRequest,
  setUpTestServer,
  SMALL_JPEG,
  uploadPhoto,
} from '../support/index.js';

setUpTestServer();

const PHOTO_SHAPE = { width: 1600, height: 1200, channels: 3 };

function createNoiseLayer(width) {
  const raw = { width, height: (width * 3) / 4, channels: 3 };
  const outputLength = raw.width * raw.height * raw.channels;
  const pixels = createHash('shake128', { outputLength }).update(String(width)).digest();
  return sharp(pixels, { raw }).resize(PHOTO_SHAPE.width, PHOTO_SHAPE.height).raw().toBuffer();
}

/** Sums noise of several scales, because a photograph has similar contrast at every scale. */
async function createDetailedJpeg() {
  const layers = await Promise.all([8, 24, 72, 216, 648].map(createNoiseLayer));
  const pixels = layers[0].map(
    (_value, index) => layers.reduce((sum, layer) => sum + layer[index], 0) / layers.length,
  );
  return sharp(pixels, { raw: PHOTO_SHAPE }).jpeg().toBuffer();
}

/** A 200×100 image with a black left edge, tagged to be rotated 90° clockwise for display. */
function createRotatedJpeg() {
  return createPlainImage(150, 100)
    .extend({ left: 50, background: 'black' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '5/1 36/1 13/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function getServedBytes(uploadBytes, size = 'full') {
  const { photoKey } = await createPhotoPost(uploadBytes);
  return getBody(`/media/${photoKey}?size=${size}`);
}

async function getServedMetadata(uploadBytes) {
  return sharp(await getServedBytes(uploadBytes)).metadata();
}

it('applies the EXIF orientation', async () => {
  const servedBytes = await getServedBytes(await createRotatedJpeg());

  const { data, info } = await sharp(servedBytes)
    .threshold()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  expect({ height: info.height, topRight: data[info.width - 1], bottomRight: data.at(-1) }).toEqual(
    { height: 200, topRight: 0, bottomRight: 255 },
  );
});

it('drops all metadata', async () => {
  const metadata = await getServedMetadata(await createRotatedJpeg());

  expect(['exif', 'icc', 'iptc', 'xmp', 'orientation'].filter((name) => name in metadata)).toEqual(
    [],
  );
});

it('reduces the long edge to 1600 px', async () => {
  const uploadBytes = await createPlainImage(1000, 2000).jpeg().toBuffer();

  expect(await getServedMetadata(uploadBytes)).toMatchObject({ width: 800, height: 1600 });
});

it.each(['png', 'webp'])('converts %s to JPEG', async (format) => {
  const uploadBytes = await createPlainImage(80, 60).toFormat(format).toBuffer();

  expect((await getServedMetadata(uploadBytes)).format).toBe('jpeg');
});

it('makes a thumbnail of about 40 kB from a detailed photo', async () => {
  const thumbnailBytes = await getServedBytes(await createDetailedJpeg(), 'thumbnail');

  expect(thumbnailBytes.length).toBeGreaterThan(30_000);
  expect(thumbnailBytes.length).toBeLessThan(50_000);
});

it.each([
  ['text', () => Buffer.from('not an image')],
  ['an empty file', () => Buffer.alloc(0)],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', async () => (await createDetailedJpeg()).subarray(0, 100_000)],
  ['an image of more than 25 million pixels', () => createPlainImage(5001, 5000).jpeg().toBuffer()],
])('rejects %s', async (_description, createBytes) => {
  expect(describeError(await uploadPhoto(await createTestUser(), await createBytes()))).toBe(
    '415 invalid_photo',
  );
});

it.each([
  [MAX_PHOTO_BYTES, 201],
  [MAX_PHOTO_BYTES + 1, 413],
  [5 * MAX_PHOTO_BYTES, 413],
])('answers a file of %i bytes with %i', async (byteCount, status) => {
  const paddedJpeg = Buffer.concat([SMALL_JPEG], byteCount);

  expect((await uploadPhoto(await createTestUser(), paddedJpeg)).status).toBe(status);
});

it('rejects a file in another multipart field', async () => {
  const response = await sendRequest(await createTestUser(), 'POST', '/media').attach(
    'image',
    SMALL_JPEG,
    'photo.jpg',
  );

  expect(describeError(response)).toBe('400 invalid_input');
});

it('rejects an incomplete multipart body', async () => {
  const response = await sendRequest(await createTestUser(), 'POST', '/media')
    .type('multipart/form-data; boundary=x')
    .send('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc');

  expect(describeError(response)).toBe('400 invalid_input');
});
