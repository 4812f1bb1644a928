/**
 * A photo's two files. They are written before its row is inserted and deleted
 * after the row's deletion commits, so a row never lacks its files.
 */
import { randomUUID } from 'node:crypto';
import { ApiError } from '@dayline/core';
import type { PhotoStorage } from '../../adapters/photo-storage';
import type { ServerDependencies } from '../../dependencies';
import type { EncodedImage } from './image';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Returns the `objectKey` of the new photo. A failure leaves neither file. */
export async function writePhotoFiles(
  storage: PhotoStorage,
  image: EncodedImage,
): Promise<string> {
  const objectKey = `${randomUUID()}.jpg`;
  try {
    for (const variant of PHOTO_VARIANTS) {
      await storage.writeObject(
        getVariantKey(objectKey, variant),
        image[variant],
      );
    }
  } catch (error) {
    // The error of the write names the cause, also when the deletion fails.
    await deleteVariants(storage, objectKey).catch(() => undefined);
    throw error;
  }
  return objectKey;
}

/** A file can be missing after a concurrent deletion, or a restore of the database alone. */
export async function readPhotoFile(
  storage: PhotoStorage,
  objectKey: string,
  variant: PhotoVariant,
): Promise<Buffer> {
  const content = await storage.readObject(getVariantKey(objectKey, variant));
  if (!content) {
    throw new ApiError(
      'not_found',
      `The photo has no file of variant ${variant}`,
    );
  }
  return content;
}

/** Never rejects, since the rows of `photos` are already gone. A file that stays is logged. */
export async function deletePhotoFiles(
  { photoStorage, logger }: ServerDependencies,
  photos: { objectKey: string }[],
): Promise<void> {
  for (const { objectKey } of photos) {
    await deleteVariants(photoStorage, objectKey).catch((error: Error) =>
      logger.warn(
        { objectKey, reason: error.message },
        'photo files not deleted',
      ),
    );
  }
}

async function deleteVariants(
  storage: PhotoStorage,
  objectKey: string,
): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await storage.deleteObject(getVariantKey(objectKey, variant));
  }
}

function getVariantKey(objectKey: string, variant: PhotoVariant): string {
  return variant === 'full' ? objectKey : `${variant}-${objectKey}`;
}
