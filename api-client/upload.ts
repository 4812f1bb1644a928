import type { HttpClient } from './http-client';

/** On Android the timeout covers sending the body, and 1 MB takes 30 s on a weak signal. */
const UPLOAD_TIMEOUT_MS = 60_000;
const UPLOAD_MS_PER_BYTE = 30_000 / 2 ** 20;

/** A browser uploads a Blob; React Native streams the file at `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

declare global {
  interface FormData {
    /** React Native's overload, which the DOM types lack. */
    append(name: string, value: UploadFile): void;
  }
}

interface Upload {
  fields: Record<string, string | number | boolean | undefined>;
  file: UploadFile;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** For a file that may be much larger than a photo. */
export function getUploadTimeoutMs(byteCount: number): number {
  return UPLOAD_TIMEOUT_MS + Math.round(byteCount * UPLOAD_MS_PER_BYTE);
}

export function postFile<Result>(
  http: HttpClient,
  path: string,
  { fields, file, onProgress, signal, timeoutMs = UPLOAD_TIMEOUT_MS }: Upload,
): Promise<Result> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, String(value));
  }
  formData.append('file', file);
  return http.post(path, formData, {
    signal,
    timeout: timeoutMs,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
