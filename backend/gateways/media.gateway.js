import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError, createNotFoundError } from '../utils/errors.js';

function createStorageError(cause) {
  const message = `the media directory is unavailable: ${cause.code}`;
  return new ApiError(503, 'media_unavailable', message, { cause });
}

export function createMediaGateway({ mediaDirectory }) {
  // File names start with a UUID. Its first two characters spread them over 256 directories.
  function getFilePath(fileName) {
    return path.join(mediaDirectory, fileName.slice(0, 2), fileName);
  }

  return {
    async saveFile(fileName, bytes) {
      const filePath = getFilePath(fileName);
      try {
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, bytes, { flush: true });
      } catch (error) {
        throw createStorageError(error);
      }
    },

    async loadFile(fileName) {
      try {
        return await readFile(getFilePath(fileName));
      } catch (error) {
        throw error.code === 'ENOENT'
          ? createNotFoundError('photo', fileName)
          : createStorageError(error);
      }
    },

    async deleteFile(fileName) {
      await rm(getFilePath(fileName), { force: true });
    },
  };
}
