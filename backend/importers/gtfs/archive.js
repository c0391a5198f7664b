import { unzipSync } from 'fflate';
import { readFile, stat } from 'node:fs/promises';
import { win32 } from 'node:path';
import { SetupError } from '../../utils/errors.js';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_ARCHIVE_MEGABYTES = 100;
const MAX_EXTRACTED_MEGABYTES = 20;

function assertSizeWithinLimit(subject, byteCount, maxMegabytes) {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes > maxMegabytes) {
    throw new SetupError(`${subject} must be at most ${maxMegabytes} MB, got ${megabytes} MB`);
  }
}

export async function readArchiveFile(filePath) {
  try {
    assertSizeWithinLimit('the zip', (await stat(filePath)).size, MAX_ARCHIVE_MEGABYTES);
    return await readFile(filePath);
  } catch (error) {
    throw new SetupError(`Cannot read ${filePath}: ${error.message}`);
  }
}

/** Returns a Map from each of `fileNames` to its bytes, from any directory of the zip `archive`. */
export function extractFiles(archive, fileNames) {
  const pathsByFileName = new Map();
  let totalByteCount = 0;

  // fflate calls this before it inflates an entry, and never allocates more than `originalSize`.
  function selectEntry({ name: path, originalSize }) {
    // win32 accepts both directory separators.
    const fileName = win32.basename(path).toLowerCase();
    if (!fileNames.includes(fileName)) return false;
    if (pathsByFileName.has(fileName)) {
      throw new Error(`expected one ${fileName}, got ${pathsByFileName.get(fileName)} and ${path}`);
    }
    pathsByFileName.set(fileName, path);
    totalByteCount += originalSize;
    assertSizeWithinLimit(
      `the total size of ${fileNames.join(', ')}`,
      totalByteCount,
      MAX_EXTRACTED_MEGABYTES,
    );
    return true;
  }

  let bytesByPath;
  try {
    bytesByPath = unzipSync(archive, { filter: selectEntry });
  } catch (error) {
    throw new SetupError(`Cannot unzip the feed: ${error.message}`);
  }

  const missingNames = fileNames.filter((fileName) => !pathsByFileName.has(fileName));
  if (missingNames.length > 0) throw new SetupError(`The zip has no ${missingNames.join(', ')}`);
  return new Map([...pathsByFileName].map(([fileName, path]) => [fileName, bytesByPath[path]]));
}
