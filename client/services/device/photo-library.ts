import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoLibrary } from '../dependencies';

export const photoLibrary: PhotoLibrary = {
  async requestPermission() {
    // Also granted for iOS's limited access, and on Android 13 and later, which asks for nothing.
    const permission = await requestMediaLibraryPermissionsAsync();
    return permission.granted;
  },
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return result.assets ?? [];
  },
};
