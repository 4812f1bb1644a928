import { randomUUID } from 'expo-crypto';
import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService } from '../dependencies';

/** expo-document-picker copies each picked file into this directory of the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-camera, expo-image-picker and expo-image-manipulator each write a copy of a photo here, and never delete it. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

const SPREADSHEET_MIME_TYPES = [
  // Includes text/comma-separated-values, Android's own type for CSV.
  'text/*',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  // On Android, a downloaded file keeps the type that its server declared.
  ...(Platform.OS === 'android'
    ? ['application/csv', 'application/x-csv', 'application/octet-stream']
    : []),
];

/**
 * `shareAsync` resolves while the file is still needed: on Android before the receiving
 * app has read it, and on iOS when the user cancels one app and returns to the sheet.
 */
const SHARE_RETENTION_MS = 10 * 60_000;

export async function pickSpreadsheetAsset(): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
  return assets?.[0] ?? null;
}

export const files: FileService = {
  async pickSpreadsheet() {
    const asset = await pickSpreadsheetAsset();
    if (!asset) return null;
    const { uri, name } = asset;
    const copy = new File(uri);
    return {
      name,
      // An Android document provider need not report a size.
      byteCount: asset.size ?? copy.size,
      // The server reads the format from the bytes.
      content: { uri, name, type: 'application/octet-stream' },
      deleteCopy: () => deleteFromCache(copy),
    };
  },

  async shareCsvDownload({ url, headers }, fileName, signal) {
    const directory = new Directory(
      Paths.cache,
      EXPORT_DIRECTORY_NAME,
      randomUUID(),
    );
    try {
      directory.create({ intermediates: true });
      const file = new File(directory, fileName);
      await File.downloadFileAsync(url, file, { headers, signal });
      if (signal.aborted) throw new Error(`Download of ${url} was aborted`);
      await shareAsync(file.uri, { mimeType: 'text/csv' });
    } catch (error) {
      // Android leaves the part that it has downloaded.
      deleteFromCache(directory);
      throw error;
    }
    setTimeout(() => deleteFromCache(directory), SHARE_RETENTION_MS);
  },

  clearCache() {
    deleteFromCache(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    deleteFromCache(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  },

  deletePhotoCopies() {
    for (const name of PHOTO_DIRECTORY_NAMES) {
      deleteFromCache(new Directory(Paths.cache, name));
    }
  },
};

function deleteFromCache(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // `entry` does not exist, or the next launch deletes it.
  }
}
