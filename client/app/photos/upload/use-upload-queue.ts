import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useUploadPhoto, type UnsentPhoto } from '@/hooks/data/photos';
import { useRuntime } from '@/hooks/use-runtime';
import { useSave } from '@/hooks/use-save';
import { createUploadStore, type Upload } from './upload-store';

interface UploadQueue {
  uploads: Upload[];
  enqueuePhotos: (photos: UnsentPhoto[]) => void;
  retryUploads: () => void;
  discardUpload: (clientId: string) => void;
}

/** Uploads one photo at a time, because the server orders photos by their arrival. */
export function useUploadQueue(): UploadQueue {
  const { toastStore } = useRuntime();
  const uploadPhoto = useUploadPhoto();
  const [store] = useState(createUploadStore);
  const { uploads, addUploads, updateUpload, failUpload, removeUpload } =
    useStore(store);
  const { save } = useSave(sendWaitingUploads);

  // Without its screen, an upload could neither show a failure nor be retried.
  useEffect(() => () => store.setState({ uploads: [] }), [store]);

  /** Rejects with the last failure, once no upload is waiting. */
  async function sendWaitingUploads(): Promise<void> {
    const upload = store
      .getState()
      .uploads.find(({ status }) => status === 'waiting');
    if (upload) await sendUpload(upload).finally(sendWaitingUploads);
  }

  async function sendUpload(upload: Upload): Promise<void> {
    const { clientId } = upload;
    updateUpload(clientId, { status: 'uploading', progress: 0 });
    try {
      await uploadPhoto({
        ...upload,
        onProgress: (progress) => updateUpload(clientId, { progress }),
      });
    } catch (error) {
      failUpload(clientId, error);
      throw error;
    }
    removeUpload(clientId);
  }

  function enqueuePhotos(photos: UnsentPhoto[]): void {
    addUploads(photos);
    save(undefined, {
      failureMessage: "Couldn't upload. Your photos are still here.",
      onRetry: retryUploads,
    });
  }

  function retryUploads(): void {
    enqueuePhotos([]);
  }

  function discardUpload(clientId: string): void {
    removeUpload(clientId);
    // The toast may report this photo's failure and offer to retry it.
    const { toast, dismissToast } = toastStore.getState();
    dismissToast(toast);
  }

  return { uploads, enqueuePhotos, retryUploads, discardUpload };
}
