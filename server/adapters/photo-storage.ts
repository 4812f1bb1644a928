import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Stores files under keys that the server generates; a key never holds user input. */
export interface PhotoStorage {
  writeObject(objectKey: string, content: Buffer): Promise<void>;
  /** Resolves to undefined when no object has `objectKey`. */
  readObject(objectKey: string): Promise<Buffer | undefined>;
  deleteObject(objectKey: string): Promise<void>;
}

export async function createPhotoStorage(
  directory: string,
): Promise<PhotoStorage> {
  await mkdir(directory, { recursive: true }).catch((cause: Error) => {
    throw new Error(`PHOTO_DIRECTORY is not usable: ${cause.message}`);
  });
  return {
    writeObject: (objectKey, content) =>
      writeFile(join(directory, objectKey), content, { flush: true }),
    readObject: (objectKey) =>
      readFile(join(directory, objectKey)).catch(ignoreMissingFile),
    deleteObject: (objectKey) =>
      rm(join(directory, objectKey), { force: true }),
  };
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
