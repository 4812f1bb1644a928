import type { DownloadRequest } from '@dayline/api-client';
import { isRefusal, toWallClock } from '@dayline/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { isAccessError } from '@/services/access';
import { describeError } from '@/services/error-messages';
import { playErrorHaptic } from '@/services/haptics';
import type { Toast } from '@/stores/toast-store';
import { useCurrentShop } from '../use-current-shop';
import { useRuntime } from '../use-runtime';

/** Without `period`, every booking is exported. */
type ExportSelection =
  | { kind: 'customers' }
  | { kind: 'bookings'; period?: { from: string; to: string } };

interface ExportAction {
  /** Does nothing while an earlier call is in progress. */
  shareExport: (selection: ExportSelection) => void;
  /** The kind that is being downloaded or shared. */
  pendingKind: ExportSelection['kind'] | null;
}

/** Downloads a CSV file and opens the share sheet. A failure shows as a toast, and unmounting cancels the download. */
export function useExport(): ExportAction {
  const { showToast, dismissToast } = useRuntime().toastStore.getState();
  const controllerRef = useRef<AbortController | null>(null);
  const failureToastRef = useRef<Toast | null>(null);
  const mutation = useMutation({ mutationFn: useDownloadAndShare() });

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      dismissToast(failureToastRef.current);
    },
    [dismissToast],
  );

  async function shareExport(selection: ExportSelection): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    dismissToast(failureToastRef.current);
    try {
      await mutation.mutateAsync({ selection, signal });
    } catch (error) {
      if (signal.aborted || isAccessError(error)) return;
      playErrorHaptic();
      failureToastRef.current = isRefusal(error)
        ? { kind: 'error', message: describeError(error) }
        : {
            kind: 'error',
            message: `Couldn't export your ${selection.kind}.`,
            onRetry: () => void shareExport(selection),
          };
      showToast(failureToastRef.current);
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    shareExport,
    pendingKind: mutation.isPending ? mutation.variables.selection.kind : null,
  };
}

interface ExportTask {
  selection: ExportSelection;
  signal: AbortSignal;
}

function useDownloadAndShare(): (task: ExportTask) => Promise<void> {
  const { api, clock, files } = useRuntime();
  const { shop } = useCurrentShop();

  function createRequest(selection: ExportSelection): DownloadRequest {
    if (selection.kind === 'customers') {
      return api.createCustomerExportRequest(shop.id);
    }
    const { from, to } = selection.period ?? {};
    return api.createBookingExportRequest(shop.id, { from, to });
  }

  function getFileName(selection: ExportSelection): string {
    const dates =
      selection.kind === 'bookings' && selection.period
        ? `${selection.period.from}-to-${selection.period.to}`
        : toWallClock(clock.getNowMs(), shop.timezone).date;
    return `${shop.slug}-${selection.kind}-${dates}.csv`;
  }

  return async ({ selection, signal }) => {
    // The phone's downloader discards an error's body and accepts a captive
    // portal's page. This request needs the same role, and throws for both.
    await api.listCustomerProfiles(shop.id, { limit: 1 });
    await files.shareCsvDownload(
      createRequest(selection),
      getFileName(selection),
      signal,
    );
  };
}
