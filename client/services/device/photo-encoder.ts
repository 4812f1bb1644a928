import { PHOTO_LIMITS } from '@dayline/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalPhoto, PhotoEncoder } from '../dependencies';

export async function resizePhoto(photo: LocalPhoto): Promise<LocalPhoto> {
  const { maxEdgePx, jpegQuality } = PHOTO_LIMITS;
  const context = ImageManipulator.manipulate(photo.uri);
  // The size is read from the decoded image, where the EXIF rotation is already applied.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(
      width > height ? { width: maxEdgePx } : { height: maxEdgePx },
    );
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
}

export const photoEncoder: PhotoEncoder = {
  async encodePhoto(photo) {
    const { uri } = await resizePhoto(photo);
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
  },
};
