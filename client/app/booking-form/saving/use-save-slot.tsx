import {
  isOutsideWindow,
  type BookingDetail,
  type BookingSettings,
} from '@dayline/core';
import { useRef } from 'react';
import { useLatestCallback } from '@/hooks/saving/use-latest-callback';
import { useNow } from '@/hooks/use-now';
import type { SaveAction } from '@/hooks/use-save';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { describeError } from '@/services/error-messages';
import type { Exceptions } from '../placement/warnings';
import type { SlotChoice } from '../slot-picker/custom-time';
import { WarningSheet } from './warning-sheet';

interface SlotRequest {
  startAt: string;
  overrideWindow?: boolean;
  overrideHours?: boolean;
}

interface SaveSlotOptions<Request> {
  action: SaveAction<Request, BookingDetail>;
  settings: BookingSettings;
  onSuccess: (booking: BookingDetail, request: Request) => void;
  onSlotTaken: () => void;
  onRetry: () => void;
}

interface SaveSlotControls<Request> {
  /** Calls `onAccept`, after a warning if `choice` needs an override. Each choice warns once. */
  confirmChoice: (choice: SlotChoice, onAccept: () => void) => void;
  /** Sends `request`, which books `choice`, once that is confirmed. */
  saveSlot: (choice: SlotChoice, request: Request) => void;
}

/** Adds the warning before an override and the handling of `slot_taken` to a save that takes a slot. */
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
  const acceptedRef = useRef<Exceptions | null>(null);
  // The user can pick another time while the toast with Retry is showing.
  const retrySave = useLatestCallback(onRetry);

  function getAcceptedExceptions(startAt: string): Exceptions | undefined {
    const accepted = acceptedRef.current;
    return accepted?.startAt === startAt ? accepted : undefined;
  }

  function showWarning(exceptions: Exceptions, onAccept: () => void): void {
    openSheet(
      <WarningSheet
        exceptions={exceptions}
        settings={settings}
        onAccept={() => {
          acceptedRef.current = exceptions;
          onAccept();
        }}
      />,
    );
  }

  function confirmChoice(choice: SlotChoice, onAccept: () => void): void {
    const { startAt, hoursWarnings } = choice;
    const exceptions = {
      startAt,
      hoursWarnings,
      isOutsideWindow: isOutsideWindow(Date.parse(startAt), {
        ...settings,
        nowMs,
      }),
    };
    if (hasNewException(exceptions, getAcceptedExceptions(startAt))) {
      showWarning(exceptions, onAccept);
    } else {
      onAccept();
    }
  }

  function sendRequest(choice: SlotChoice, request: Request): void {
    const { startAt, hoursWarnings } = choice;
    const overrides = {
      overrideWindow: getAcceptedExceptions(startAt)?.isOutsideWindow ?? false,
      overrideHours: hoursWarnings.length > 0,
    };
    action.save(
      { ...request, ...overrides },
      {
        onSuccess: (booking) => onSuccess(booking, request),
        onRetry: retrySave,
        onRefusal: {
          outside_window: () =>
            showWarning({ startAt, hoursWarnings, isOutsideWindow: true }, () =>
              sendRequest(choice, request),
            ),
          slot_taken(error) {
            showToast({ kind: 'error', message: describeError(error) });
            onSlotTaken();
          },
        },
      },
    );
  }

  function saveSlot(choice: SlotChoice, request: Request): void {
    confirmChoice(choice, () => sendRequest(choice, request));
  }

  return { confirmChoice, saveSlot };
}

function hasNewException(
  exceptions: Exceptions,
  accepted: Exceptions | undefined,
): boolean {
  const acceptedTitles = accepted?.hoursWarnings.map(({ title }) => title);
  return (
    (exceptions.isOutsideWindow && !accepted?.isOutsideWindow) ||
    exceptions.hoursWarnings.some(
      ({ title }) => !acceptedTitles?.includes(title),
    )
  );
}
