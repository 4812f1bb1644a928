import type { ApiError, StaffMember } from '@dayline/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { usePhotoPicker } from '@/app/photos/use-photo-picker';
import type { DiscardWording } from '@/components/sheets/discard-sheet';
import { useSavePortrait, type UnsentPortrait } from '@/hooks/data/staff';
import { useRuntime } from '@/hooks/use-runtime';
import { describeError } from '@/services/error-messages';

export const UNSENT_PORTRAIT_WORDING: DiscardWording = {
  title: 'Leave without this photo?',
  message: "The new profile photo hasn't been saved yet.",
  discardLabel: 'Leave anyway',
  cancelLabel: 'Stay here',
};

export interface PortraitFlow {
  /** The picked image, until it is the person's photo. */
  unsentUri: string | null;
  isBusy: boolean;
  showSourceMenu: () => void;
  /** Calls `onSent` once no photo is left to send, at once if there is none. */
  sendUnsentPhoto: (staffMember: StaffMember, onSent?: () => void) => void;
  discardUnsentPhoto: () => void;
}

/**
 * Takes or picks a person's photo and saves it at once, keeping it for a retry
 * if that fails. While `staffMember` is null, it waits for `sendUnsentPhoto`.
 */
export function usePortrait(staffMember: StaffMember | null): PortraitFlow {
  const { toastStore } = useRuntime();
  const { showToast, dismissToast } = toastStore.getState();
  const { save, isSaving } = useSavePortrait();
  const [unsentPhoto, setUnsentPhoto] = useState<UnsentPortrait | null>(null);
  const { showSourceMenu, isReadingLibrary } = usePhotoPicker({
    maxCount: 1,
    onPick: (photos) => photos.forEach(({ uri }) => pickPhoto(uri)),
  });

  function pickPhoto(uri: string): void {
    const portrait = { uri, clientId: randomUUID() };
    setUnsentPhoto(portrait);
    if (staffMember) sendPhoto(staffMember, portrait);
  }

  function sendPhoto(
    member: StaffMember,
    portrait: UnsentPortrait,
    onSent = (): void => showToast({ kind: 'success', message: 'Photo saved' }),
  ): void {
    save(
      { staffMember: member, portrait },
      {
        onSuccess() {
          setUnsentPhoto(null);
          onSent();
        },
        onRefusal: {
          payload_too_large: rejectPhoto,
          invalid_file: rejectPhoto,
        },
        failureMessage: "Couldn't upload. Your photo is still here.",
      },
    );
  }

  function rejectPhoto(error: ApiError): void {
    setUnsentPhoto(null);
    showToast({ kind: 'error', message: describeError(error) });
  }

  return {
    unsentUri: unsentPhoto?.uri ?? null,
    isBusy: isReadingLibrary || isSaving,
    showSourceMenu,
    sendUnsentPhoto(member, onSent) {
      if (unsentPhoto) {
        sendPhoto(member, unsentPhoto, onSent);
      } else {
        onSent?.();
      }
    },
    discardUnsentPhoto() {
      setUnsentPhoto(null);
      // The toast's Retry would still upload the photo.
      dismissToast(toastStore.getState().toast);
    },
  };
}
