import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '@dayline/core';

/**
 * Stores files under keys that the server generates; a key never holds user
 * input. Each method rejects with `storage_unavailable` if the disk fails it.
 */
export interface PhotoStorage {
  /** A failure can leave a part of the object. */
  writeObject(objectKey: string, content: Buffer): Promise<void>;
  /** Resolves to undefined when no object has `objectKey`. */
  readObject(objectKey: string): Promise<Buffer | undefined>;
  deleteObject(objectKey: string): Promise<void>;
}

/** Only this creates `directory`. If it is missing later, its volume may be unmounted. */
export async function createPhotoStorage(
  directory: string,
): Promise<PhotoStorage> {
  await prepareDirectory(directory).catch((cause: Error) => {
    throw new Error(`PHOTO_DIRECTORY is not writable: ${cause.message}`);
  });
  return {
    writeObject: (objectKey, content) =>
      writeFile(join(directory, objectKey), content, { flush: true }).catch(
        (cause) => throwStorageError('writable', cause),
      ),
    readObject: (objectKey) =>
      readFile(join(directory, objectKey))
        .catch(ignoreMissingFile)
        .catch((cause) => throwStorageError('readable', cause)),
    deleteObject: (objectKey) =>
      rm(join(directory, objectKey), { force: true }).catch((cause) =>
        throwStorageError('writable', cause),
      ),
  };
}

async function prepareDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  // An empty file takes no block, so a disk full of photos does not keep bookings down.
  const probePath = join(directory, `probe-${randomUUID()}`);
  await writeFile(probePath, '');
  await rm(probePath);
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** The caller of the API gets the message, so it omits the path. */
function throwStorageError(
  access: 'readable' | 'writable',
  { syscall, code }: NodeJS.ErrnoException,
): never {
  throw new ApiError(
    'storage_unavailable',
    `PHOTO_DIRECTORY is not ${access}: ${syscall} failed with ${code}`,
  );
}
