import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';
import type { SharingService } from '../dependencies';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  printHtml: (html) => printAsync({ html }),
};
