import {
  addEventListener,
  clearInitialURL,
  getLinkingURL,
  openSettings,
  openURL,
} from 'expo-linking';
import type { LinkService } from '../dependencies';

export const links: LinkService = {
  openUrl: openURL,
  openSettings,
  onReceive(handler) {
    function reportUrl(url: string): void {
      // Otherwise the next subscriber would get `url` as the launch URL.
      clearInitialURL();
      handler(url);
    }

    const subscription = addEventListener('url', ({ url }) => reportUrl(url));
    const launchUrl = getLinkingURL();
    if (launchUrl) reportUrl(launchUrl);
    return () => subscription.remove();
  },
};
