import type {
  DeviceServices,
  FileService,
  NetworkMonitor,
  PhotoEncoder,
  TokenStorage,
} from '@/services/dependencies';
import { createDeviceServices } from '@/services/device';
import { pickSpreadsheetAsset } from '@/services/device/files';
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

const files: FileService = {
  async pickSpreadsheet() {
    const asset = await pickSpreadsheetAsset();
    if (!asset?.file) return null;
    return {
      name: asset.name,
      byteCount: asset.file.size,
      content: asset.file,
      deleteCopy: () => URL.revokeObjectURL(asset.uri),
    };
  },
  async shareCsvDownload({ url, headers }, fileName, signal) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`GET ${url} answered with status ${response.status}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A browser stores no copies.
  clearCache() {},
  deletePhotoCopies() {},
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
    files,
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
