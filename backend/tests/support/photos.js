import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createItem, createTestUser } from './fixtures.js';
import { sendRequest } from './requests.js';
import { testServer } from './server.js';

export function createPlainImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export const SMALL_JPEG = await createPlainImage(80, 60).jpeg().toBuffer();

export function uploadPhoto(user, photoBytes = SMALL_JPEG) {
  return sendRequest(user, 'POST', '/media').attach('photo', photoBytes, 'photo.jpg');
}

/** Uploads a photo as a new user. Returns `{ user, photoKey }`. */
export async function createUpload(photoBytes) {
  const user = await createTestUser();
  const { body } = await uploadPhoto(user, photoBytes).expect(201);
  return { user, photoKey: body.photoKey };
}

export async function createPhotoPost(photoBytes) {
  const { user, photoKey } = await createUpload(photoBytes);
  return createItem('post', { text: null, photoKey }, user);
}

export async function listPhotoFiles(photoKey) {
  const filePaths = await readdir(testServer.mediaDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.includes(photoKey));
}
