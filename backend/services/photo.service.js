import { DAY_MS } from '@trofare/common/time.js';
import { Op } from 'sequelize';
import { createNotFoundError } from '../utils/errors.js';
import { logError } from '../utils/logger.js';
import { encodePhoto } from '../utils/photo-encoder.js';
import { getRow } from './row.service.js';

const UNUSED_PHOTO_TTL_MS = DAY_MS;

function getFileName(photoKey, size) {
  return `${photoKey}.${size}.jpg`;
}

/** Stores an upload and returns its key. */
export async function storePhoto({ models, gateways, clock }, userId, uploadBytes) {
  const { width, height, fullBytes, thumbnailBytes } = await encodePhoto(uploadBytes);
  // The row comes first, so that the cleanup job finds the files of an interrupted upload.
  const { key } = await models.Photo.create({ userId, width, height, createdAt: clock.now() });
  await gateways.media.saveFile(getFileName(key, 'full'), fullBytes);
  await gateways.media.saveFile(getFileName(key, 'thumbnail'), thumbnailBytes);
  return key;
}

/** A photo is public while its post is visible. Otherwise only its uploader and admins can load it. */
export async function loadPhoto({ models, gateways }, { photoKey, size, session }) {
  const photo = await getRow(models.Photo, photoKey, {
    include: { association: 'post', attributes: ['status'] },
  });
  const isPrivileged = session && (session.userId === photo.userId || session.role === 'admin');
  if (photo.post?.status !== 'visible' && !isPrivileged) {
    throw createNotFoundError('photo', photoKey);
  }

  return gateways.media.loadFile(getFileName(photoKey, size));
}

/**
 * Deletes the photos whose `userId` was cleared. A failure is only logged, because the rows remain
 * and the next call retries them.
 */
export async function deleteOwnerlessPhotos({ models, gateways, logger }) {
  try {
    for (const photo of await models.Photo.findAll({ where: { userId: null } })) {
      await gateways.media.deleteFile(getFileName(photo.key, 'full'));
      await gateways.media.deleteFile(getFileName(photo.key, 'thumbnail'));
      await photo.destroy();
    }
  } catch (error) {
    logError(logger, 'photo deletion failed', error);
  }
}

/** An upload can be attached for half its lifetime, so that attaching never races with cleanup. */
export function isPhotoAttachable(photo, userId, now) {
  return photo.userId === userId && now - photo.createdAt < UNUSED_PHOTO_TTL_MS / 2;
}

export async function deleteUnusedPhotos(context) {
  const { models, clock } = context;
  const unusedPhotos = await models.Photo.findAll({
    include: { association: 'post', attributes: [] },
    where: { '$post.id$': null, createdAt: { [Op.lte]: clock.now() - UNUSED_PHOTO_TTL_MS } },
  });
  await models.Photo.update(
    { userId: null },
    { where: { key: unusedPhotos.map(({ key }) => key) } },
  );
  await deleteOwnerlessPhotos(context);
}
