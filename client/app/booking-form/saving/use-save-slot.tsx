import {
  isOutsideWindow,
  type BookingDetail,
  type BookingSettings,
} from '@dayline/core';
import { useEffect, useRef } from 'react';
import { useNow } from '@/hooks/use-now';
import type { SaveAction } from '@/hooks/use-save';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { describeError } from '@/services/error-messages';
import { WindowWarningSheet } from './window-warning-sheet';

interface SlotRequest {
  startAt: string;
  overrideWindow?: boolean;
}

interface SaveSlotOptions<Request> {
  action: SaveAction<Request, BookingDetail>;
  settings: BookingSettings;
  onSuccess: (booking: BookingDetail, request: Request) => void;
  onSlotTaken: () => void;
  onRetry: () => void;
}

interface SaveSlotControls<Request> {
  /** Calls `onAccept`, after a warning if `startAt` is outside the booking window. Each start warns once. */
  confirmStart: (startAt: string, onAccept: () => void) => void;
  /** Sends `request` once its start is confirmed. */
  saveSlot: (request: Request) => void;
}

/** Adds the booking window's warning and the handling of `slot_taken` to a save that takes a slot. */
export function useSaveSlot<Request extends SlotRequest>({
  action,
  settings,
  onSuccess,
  onSlotTaken,
  onRetry,
}: SaveSlotOptions<Request>): SaveSlotControls<Request> {
  const { nowMs } = useNow();
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const acceptedStartAtRef = useRef<string | null>(null);
  // The user can pick another time while the toast with Retry is showing.
  const onRetryRef = useRef(onRetry);
  useEffect(() => {
    onRetryRef.current = onRetry;
  });

  function showWarning(startAt: string, onAccept: () => void): void {
    openSheet(
      <WindowWarningSheet
        startAt={startAt}
        settings={settings}
        onAccept={() => {
          acceptedStartAtRef.current = startAt;
          onAccept();
        }}
      />,
    );
  }

  function confirmStart(startAt: string, onAccept: () => void): void {
    const needsWarning =
      startAt !== acceptedStartAtRef.current &&
      isOutsideWindow(Date.parse(startAt), { ...settings, nowMs });
    if (needsWarning) {
      showWarning(startAt, onAccept);
    } else {
      onAccept();
    }
  }

  function sendRequest(request: Request): void {
    const overrideWindow = request.startAt === acceptedStartAtRef.current;
    action.save(
      { ...request, overrideWindow },
      {
        onSuccess: (booking) => onSuccess(booking, request),
        onRetry: () => onRetryRef.current(),
        onRefusal: {
          outside_window: () =>
            showWarning(request.startAt, () => sendRequest(request)),
          slot_taken(error) {
            showToast({ kind: 'error', message: describeError(error) });
            onSlotTaken();
          },
        },
      },
    );
  }

  function saveSlot(request: Request): void {
    confirmStart(request.startAt, () => sendRequest(request));
  }

  return { confirmStart, saveSlot };
}
