import { isRefusal, toTimestamp, type Photo } from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import type { Creation } from '../results';
import { deletePhotoFiles, writePhotoFiles } from './files';
import { encodeImage } from './image';

type StoredImage = Pick<Photo, 'objectKey' | 'width' | 'height' | 'createdAt'>;

/** Re-encodes `file`, writes its files and calls `createRow`. The files are deleted again if no row names them. */
export async function storeUpload<Entity>(
  dependencies: ServerDependencies,
  file: Buffer,
  createRow: (image: StoredImage) => Promise<Creation<Entity>>,
): Promise<Creation<Entity>> {
  const { photoStorage, clock } = dependencies;
  const encodedImage = await encodeImage(file);
  const image = {
    objectKey: await writePhotoFiles(photoStorage, encodedImage),
    width: encodedImage.width,
    height: encodedImage.height,
    createdAt: toTimestamp(clock.getNowMs()),
  };

  try {
    const creation = await createRow(image);
    if (creation.isRepeat) await deletePhotoFiles(dependencies, [image]);
    return creation;
  } catch (error) {
    // Only a refusal proves that there is no row: a lost connection can hide a commit.
    if (isRefusal(error)) await deletePhotoFiles(dependencies, [image]);
    throw error;
  }
}
