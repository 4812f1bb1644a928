import type {
  DeviceServices,
  NetworkMonitor,
  PhotoEncoder,
  TokenStorage,
} from '@/services/dependencies';
import { createDeviceServices } from '@/services/device';
import { resizePhoto } from '@/services/device/photo-encoder';

const TOKEN_KEY = 'session-token';

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    reportState();
    addEventListener('online', reportState);
    addEventListener('offline', reportState);
    return () => {
      removeEventListener('online', reportState);
      removeEventListener('offline', reportState);
    };
  },
};

const photoEncoder: PhotoEncoder = {
  async encodePhoto(photo) {
    const { uri } = await resizePhoto(photo);
    return (await fetch(uri)).blob();
  },
};

/** Prints from a frame, because expo-print's web module prints the app's own page instead of `html`. */
async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** The phone's services, with a stand-in for each one that a browser lacks. */
export function createBrowserServices(): DeviceServices {
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    tokenStorage,
    network,
    photoEncoder,
    links: {
      ...deviceServices.links,
      openSettings: async () => alert('On a phone, this opens Settings.'),
    },
    sharing: {
      ...deviceServices.sharing,
      shareText: async (text) => alert(`On a phone, this shares:\n\n${text}`),
      printHtml,
    },
  };
}
