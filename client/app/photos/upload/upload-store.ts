import { ApiError, type ErrorCode } from '@dayline/core';
import { createStore, type StoreApi } from 'zustand';
import type { UnsentPhoto } from '@/hooks/data/photos';

/** No retry can fix `tooLarge` and `unusable`. They stay listed to show which photo was refused. */
export type UploadStatus =
  'waiting' | 'uploading' | 'failed' | 'tooLarge' | 'unusable';

/** The refusals that concern one photo, and so do not stop the others. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, UploadStatus>> = {
  payload_too_large: 'tooLarge',
  invalid_file: 'unusable',
  photo_limit_reached: 'failed',
  not_found: 'failed',
};

export interface Upload extends UnsentPhoto {
  status: UploadStatus;
  /** From 0 to 1. */
  progress: number;
}

interface UploadState {
  /** In the order of picking. */
  uploads: Upload[];
  /** Also queues the failed uploads again, so that `photos` cannot overtake them. */
  addUploads: (photos: UnsentPhoto[]) => void;
  updateUpload: (clientId: string, changes: Partial<Upload>) => void;
  failUpload: (clientId: string, error: unknown) => void;
  removeUpload: (clientId: string) => void;
}

/** Tells whether `upload` can still become a stored photo. */
export function isPending({ status }: Upload): boolean {
  return status !== 'tooLarge' && status !== 'unusable';
}

export function createUploadStore(): StoreApi<UploadState> {
  return createStore<UploadState>((set, get) => ({
    uploads: [],
    addUploads(photos) {
      const newUploads = photos.map((photo): Upload => ({
        ...photo,
        status: 'waiting',
        progress: 0,
      }));
      const oldUploads = replaceStatus(get().uploads, 'failed', 'waiting');
      set({ uploads: [...oldUploads, ...newUploads] });
    },
    updateUpload(clientId, changes) {
      set({
        uploads: get().uploads.map((upload) =>
          upload.clientId === clientId ? { ...upload, ...changes } : upload,
        ),
      });
    },
    failUpload(clientId, error) {
      const refusalStatus =
        error instanceof ApiError && STATUS_BY_ERROR_CODE[error.code];
      get().updateUpload(clientId, { status: refusalStatus || 'failed' });
      if (!refusalStatus) {
        set({ uploads: replaceStatus(get().uploads, 'waiting', 'failed') });
      }
    },
    removeUpload(clientId) {
      set({
        uploads: get().uploads.filter((upload) => upload.clientId !== clientId),
      });
    },
  }));
}

function replaceStatus(
  uploads: Upload[],
  fromStatus: UploadStatus,
  toStatus: UploadStatus,
): Upload[] {
  return uploads.map((upload) =>
    upload.status === fromStatus ? { ...upload, status: toStatus } : upload,
  );
}
