import { setStringAsync } from 'expo-clipboard';
import { printAsync, type FilePrintOptions } from 'expo-print';
import { Share } from 'react-native';
import type { SharingService } from '../dependencies';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async printHtml(html) {
    // Without `textZoom`, Android scales the printed text by the system's text size.
    const options: FilePrintOptions = { html, textZoom: 100 };
    try {
      await printAsync(options);
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
};

/** On iOS, `printAsync` rejects when the user closes the dialog without printing. */
function isPrintCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_PRINT_INCOMPLETE'
  );
}
