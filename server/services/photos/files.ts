/**
 * A photo's two files. They are written before its row is inserted and deleted
 * after the row's deletion commits, so a row never lacks its files.
 */
import { randomUUID } from 'node:crypto';
import { ApiError } from '@dayline/core';
import type { PhotoStorage } from '../../adapters/photo-storage';
import type { EncodedImage } from './image';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Returns the `objectKey` of the new photo. */
export async function writePhotoFiles(
  storage: PhotoStorage,
  image: EncodedImage,
): Promise<string> {
  const objectKey = `${randomUUID()}.jpg`;
  for (const variant of PHOTO_VARIANTS) {
    await storage.writeObject(
      getVariantKey(objectKey, variant),
      image[variant],
    );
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

export async function deletePhotoFiles(
  storage: PhotoStorage,
  photos: { objectKey: string }[],
): Promise<void> {
  for (const { objectKey } of photos) {
    for (const variant of PHOTO_VARIANTS) {
      await storage.deleteObject(getVariantKey(objectKey, variant));
    }
  }
}

function getVariantKey(objectKey: string, variant: PhotoVariant): string {
  return variant === 'full' ? objectKey : `${variant}-${objectKey}`;
}
