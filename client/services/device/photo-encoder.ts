import { PHOTO_LIMITS } from '@dayline/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalPhoto, PhotoEncoder } from '../dependencies';

/**
 * Releases each native object explicitly: a decoded 48-megapixel photo holds
 * about 200 MB until the garbage collector runs.
 */
export async function resizePhoto(photo: LocalPhoto): Promise<LocalPhoto> {
  const { maxEdgePx, jpegQuality } = PHOTO_LIMITS;
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    // The size is read from the decoded image, where the EXIF rotation is already applied.
    const originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    originalImage.release();

    if (Math.max(width, height) > maxEdgePx) {
      context.resize(
        width > height ? { width: maxEdgePx } : { height: maxEdgePx },
      );
    }
    const resizedImage = await context.renderAsync();
    return await resizedImage
      .saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })
      .finally(() => resizedImage.release());
  } finally {
    context.release();
  }
}

export const photoEncoder: PhotoEncoder = {
  async encodePhoto(photo) {
    const { uri } = await resizePhoto(photo);
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
  },
};
