import {
  ApiError,
  hasErrorCode,
  isRefusal,
  type ErrorCode,
} from '@dayline/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { isAccessError } from '@/services/access';
import { describeError } from '@/services/error-messages';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { invalidateAfterSave } from '@/services/query-client';
import type { Toast } from '@/stores/toast-store';
import { useRuntime } from './use-runtime';

const DEFAULT_FAILURE_MESSAGE = "Couldn't save. Your edits are still here.";

export interface SaveCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the toast for these refusals. */
  onRefusal?: Partial<Record<ErrorCode, (error: ApiError) => void>>;
  /** What Retry does instead of resending the input. A form passes its submit, so that later edits count. */
  onRetry?: () => void;
  /** The toast for a failure that Retry may fix. */
  failureMessage?: string;
}

export interface SaveAction<Input, Result> {
  /** Does nothing while an earlier call is in flight. */
  save: (input: Input, callbacks?: SaveCallbacks<Result>) => void;
  isSaving: boolean;
}

/**
 * The one way to write to the server. It refreshes what is on screen
 * afterwards, gives haptic feedback and shows a failure as a toast. Callbacks
 * run only while the calling component is mounted.
 */
export function useSave<Input, Result>(
  sendRequest: (input: Input) => Promise<Result>,
): SaveAction<Input, Result> {
  const { queryClient, toastStore } = useRuntime();
  const { showToast, dismissToast } = toastStore.getState();
  const isMountedRef = useRef(false);
  const isSavingRef = useRef(false);
  const retryToastRef = useRef<Toast | null>(null);
  const mutation = useMutation({
    mutationFn: sendRequest,
    // A refusal also refreshes: it usually means that someone else changed the data.
    onSettled: (_result, error) => {
      if (!isAccessError(error)) invalidateAfterSave(queryClient);
    },
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      dismissToast(retryToastRef.current);
    };
  }, [dismissToast]);

  function reportFailure(
    error: unknown,
    input: Input,
    callbacks: SaveCallbacks<Result>,
  ): void {
    if (isAccessError(error)) return;
    if (!isMountedRef.current) {
      // A request whose response was lost has taken effect.
      const outcome = isRefusal(error)
        ? "wasn't saved"
        : 'may not have been saved';
      showToast({
        kind: 'error',
        message: `Your last change ${outcome}. ${describeError(error)}`,
      });
    } else if (error instanceof ApiError && callbacks.onRefusal?.[error.code]) {
      callbacks.onRefusal[error.code]?.(error);
    } else if (isRefusal(error)) {
      showToast({ kind: 'error', message: describeError(error) });
    } else {
      retryToastRef.current = {
        kind: 'error',
        // Otherwise nothing says that a form would save without its photo.
        message: hasErrorCode(error, 'storage_unavailable')
          ? describeError(error)
          : (callbacks.failureMessage ?? DEFAULT_FAILURE_MESSAGE),
        onRetry: callbacks.onRetry ?? (() => void save(input, callbacks)),
      };
      showToast(retryToastRef.current);
    }
  }

  async function save(
    input: Input,
    callbacks: SaveCallbacks<Result> = {},
  ): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    dismissToast(retryToastRef.current);

    let result: Result;
    try {
      result = await mutation.mutateAsync(input);
    } catch (error) {
      playErrorHaptic();
      reportFailure(error, input, callbacks);
      return;
    } finally {
      isSavingRef.current = false;
    }
    playSuccessHaptic();
    if (isMountedRef.current) callbacks.onSuccess?.(result);
  }

  return { save, isSaving: mutation.isPending };
}
