import type { DownloadRequest } from '@dayline/api-client';
import { toWallClock } from '@dayline/core';
import { useEffect, useRef } from 'react';
import type { Toast } from '@/stores/toast-store';
import {
  useCancellableTask,
  type CancellableTask,
} from '../../use-cancellable-task';
import { useCurrentShop } from '../../use-current-shop';
import { useRuntime } from '../../use-runtime';

/** Without `period`, every booking is exported. */
type ExportSelection =
  | { kind: 'customers' }
  | { kind: 'bookings'; period?: { from: string; to: string } };

interface ExportAction {
  /** Does nothing while an earlier call is pending. */
  shareExport: (selection: ExportSelection) => void;
  /** The kind that is being downloaded or shared. */
  pendingKind: ExportSelection['kind'] | null;
}

/** Downloads a CSV file and opens the share sheet. A failure shows as a toast, and unmounting cancels the download. */
export function useExport(): ExportAction {
  const { showToast, dismissToast } = useRuntime().toastStore.getState();
  const failureToastRef = useRef<Toast | null>(null);
  const task = useExportTask();

  useEffect(() => () => dismissToast(failureToastRef.current), [dismissToast]);

  function shareExport(selection: ExportSelection): void {
    dismissToast(failureToastRef.current);
    task.start(selection, {
      onError() {
        failureToastRef.current = {
          kind: 'error',
          message: `Couldn't export your ${selection.kind}.`,
          onRetry: () => shareExport(selection),
        };
        showToast(failureToastRef.current);
      },
    });
  }

  return { shareExport, pendingKind: task.pendingInput?.kind ?? null };
}

function useExportTask(): CancellableTask<ExportSelection, void> {
  const { api, clock, files, locale } = useRuntime();
  const { shop } = useCurrentShop();

  function createRequest(selection: ExportSelection): DownloadRequest {
    const query = locale.usesDecimalComma ? { decimalComma: true } : {};
    if (selection.kind === 'customers') {
      return api.createCustomerExportRequest(shop.id, query);
    }
    const { from, to } = selection.period ?? {};
    return api.createBookingExportRequest(shop.id, { from, to, ...query });
  }

  function getFileName(selection: ExportSelection): string {
    const dates =
      selection.kind === 'bookings' && selection.period
        ? `${selection.period.from}-to-${selection.period.to}`
        : toWallClock(clock.getNowMs(), shop.timezone).date;
    return `${shop.slug}-${selection.kind}-${dates}.csv`;
  }

  return useCancellableTask(async (selection, signal) => {
    // The phone's downloader discards an error's body and accepts a captive
    // portal's page. This request needs the same role, and throws for both.
    await api.listCustomerProfiles(shop.id, { limit: 1 });
    await files.shareCsvDownload(
      createRequest(selection),
      getFileName(selection),
      signal,
    );
  });
}
