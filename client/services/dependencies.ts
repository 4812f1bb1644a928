import {
  type DownloadRequest,
  type HttpAdapter,
  type SocketFactory,
  type UploadFile,
} from '@dayline/api-client';
import type { ComponentType, Ref } from 'react';

/** Everything that a test or a browser must replace. An entry point passes it to `App`. */
export interface AppDependencies extends DeviceServices {
  apiUrl: string;
  /** Offline data that another version stored is discarded. */
  appVersion: string;
  push: PushService;
  /** Replaces the network transport of the API client. */
  httpAdapter?: HttpAdapter;
  /** Replaces the global `WebSocket`. */
  createSocket?: SocketFactory;
}

export interface DeviceServices {
  clock: Clock;
  locale: DeviceLocale;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  links: LinkService;
  sharing: SharingService;
  files: FileService;
  photoLibrary: PhotoLibrary;
  camera: Camera;
  photoEncoder: PhotoEncoder;
}

export interface Clock {
  getNowMs(): number;
}

export interface DeviceLocale {
  languageTag: string;
  timezone: string;
  countryCode: string | null;
  currency: string | null;
  /** Null follows `languageTag`. */
  uses24HourClock: boolean | null;
  usesDecimalComma: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
  /** Calls `handler` with each URL that opens the app, and once with the one that launched it. Returns the unsubscribe function. */
  onReceive(handler: (url: string) => void): () => void;
}

export interface PushService {
  /** Asks for the permission if the system still allows asking. Resolves to the phone's token, or to null if refused. */
  register(): Promise<string | null>;
  /** Gives up the token, and removes the notifications that the phone shows. */
  unregister(): Promise<void>;
  /** Never asks. */
  hasPermission(): Promise<boolean>;
  /** Also calls `handler` once for the tap that launched the app. Returns the unsubscribe function. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  /** Calls `handler` when the system replaces the token that `register` gave. Returns the unsubscribe function. */
  onTokenChange(handler: () => void): () => void;
  /** Shows no push about `conversationId` while the app is in the foreground. Returns the function that ends this. */
  muteConversation(conversationId: string): () => void;
}

export interface ReceivedPush {
  /** To be parsed with core's `pushDataSchema`. */
  data: unknown;
  /** False for a push that arrives while the app is in the foreground. */
  isTapped: boolean;
}

/** Each method also resolves when the user closes the system's dialog. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  printHtml(html: string): Promise<void>;
}

/** The app's own copy of a file that the user picked. */
export interface PickedFile {
  name: string;
  byteCount: number;
  content: UploadFile;
  deleteCopy(): void;
}

export interface FileService {
  /** Offers CSV and Excel files. Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /**
   * Streams the response to a temporary file and opens the share sheet. Rejects
   * without sharing for an error status, a broken connection or an aborted `signal`.
   */
  shareCsvDownload(
    request: DownloadRequest,
    fileName: string,
    signal: AbortSignal,
  ): Promise<void>;
  /** Deletes every picked spreadsheet's copy and every downloaded file. */
  clearCache(): void;
  /** Deletes the app's copies of the photos that were taken, picked or encoded, which an unsent photo still needs. */
  deletePhotoCopies(): void;
}

/** An image on the device. */
export interface LocalPhoto {
  uri: string;
}

export interface PhotoLibrary {
  /** Asks if the system still allows asking. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to at most `maxCount` photos, and to none when the user cancels. */
  pickPhotos(maxCount: number): Promise<LocalPhoto[]>;
}

export interface Camera {
  /** Asks if the system still allows asking. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<LocalPhoto>;
}

export interface PhotoEncoder {
  /** Resizes and compresses `photo` to core's `PHOTO_LIMITS`. */
  encodePhoto(photo: LocalPhoto): Promise<UploadFile>;
}
