import type {
  BookingImportResult,
  CustomerImportResult,
  ImportBookingsRequest,
} from '@dayline/core';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '@/services/dependencies';
import { isIdleBackgroundQuery } from '@/services/query-client';
import { getShopKey } from '@/services/query-keys';
import {
  useCancellableTask,
  type CancellableTask,
} from '../../use-cancellable-task';
import { useRuntime } from '../../use-runtime';
import { useSave, type SaveAction } from '../../use-save';
import { useShopApi } from '../use-shop-api';

export type ImportKind = 'customers' | 'bookings';

/** The response to a dry run or an import. */
export type ImportReport = CustomerImportResult | BookingImportResult;

/** What the user has set. The server detects the rest. */
export type ImportChoices = Omit<ImportBookingsRequest, 'dryRun'>;

interface ImportInput {
  file: PickedFile;
  choices: ImportChoices;
}

interface Importer {
  dryRun: CancellableTask<ImportInput, ImportReport>;
  importAction: SaveAction<ImportInput, ImportReport>;
  /** The fraction of the file that the latest request has sent, from 0 to 1. */
  uploadProgress: number;
}

interface ImporterOptions {
  kind: ImportKind;
  /** Its copy is deleted when it is replaced or the caller unmounts, once no import needs it. */
  currentFile: PickedFile | null;
  /** Also called after the caller has unmounted. */
  onImported: (report: ImportReport) => void;
}

export function useImporter({
  kind,
  currentFile,
  onImported,
}: ImporterOptions): Importer {
  const { api, shopId } = useShopApi();
  const { queryClient } = useRuntime();
  const [uploadProgress, setUploadProgress] = useState(0);
  const importRequestRef = useRef<Promise<ImportReport> | null>(null);

  useEffect(
    () => () => {
      void Promise.allSettled([importRequestRef.current]).then(() =>
        currentFile?.deleteCopy(),
      );
    },
    [currentFile],
  );

  function sendFile(
    { content, byteCount }: PickedFile,
    request: ImportBookingsRequest,
    signal?: AbortSignal,
  ): Promise<ImportReport> {
    setUploadProgress(0);
    const postImport =
      kind === 'customers' ? api.importCustomers : api.importBookings;
    return postImport(shopId, request, {
      file: content,
      byteCount,
      onProgress: setUploadProgress,
      signal,
    });
  }

  const dryRun = useCancellableTask(({ file, choices }: ImportInput, signal) =>
    sendFile(file, { ...choices, dryRun: true }, signal),
  );
  const importAction = useSave(async ({ file, choices }: ImportInput) => {
    importRequestRef.current = sendFile(file, choices);
    const report = await importRequestRef.current;
    // `useSave` does not refresh the days that are loaded only for offline reading.
    void queryClient.invalidateQueries({
      queryKey: getShopKey(shopId),
      predicate: isIdleBackgroundQuery,
    });
    onImported(report);
    return report;
  });
  return { dryRun, importAction, uploadProgress };
}
