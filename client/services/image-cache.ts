import { Image } from 'expo-image';

/** expo-image cannot remove a single image, so this removes all of them. */
export function clearImageCache(): void {
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
