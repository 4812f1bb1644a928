import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createPhotoStorage } from './photo-storage';

const LINUX_MAX_PATH_LENGTH = 4095;

let parentDirectory;

beforeEach(async () => {
  parentDirectory = await mkdtemp(join(tmpdir(), 'dayline-storage-'));
});

afterEach(() => rm(parentDirectory, { recursive: true }));

it('creates a missing directory, and leaves it empty', async () => {
  const directory = join(parentDirectory, 'dayline', 'photos');

  await createPhotoStorage(directory);

  expect(await readdir(directory)).toEqual([]);
});

it('refuses a directory in which no file can be created', async () => {
  // No file name fits in this path, whereas a file mode would deny nothing to root.
  const directory = parentDirectory.padEnd(
    LINUX_MAX_PATH_LENGTH,
    '/'.padEnd(100, 'a'),
  );

  await expect(createPhotoStorage(directory)).rejects.toThrow(
    'PHOTO_DIRECTORY is not writable',
  );
});
