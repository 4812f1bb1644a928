import type {
  BookingExportQuery,
  BookingImportResult,
  CustomerImportResult,
  ExportQuery,
  ImportBookingsRequest,
  ImportCustomersRequest,
} from '@dayline/core';
import type { DownloadRequest, HttpClient } from '../http-client';
import { getUploadTimeoutMs, postFile, type UploadFile } from '../upload';

interface ImportUpload {
  file: UploadFile;
  byteCount: number;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export interface ImportExportApi {
  importCustomers(
    shopId: string,
    request: ImportCustomersRequest,
    upload: ImportUpload,
  ): Promise<CustomerImportResult>;
  importBookings(
    shopId: string,
    request: ImportBookingsRequest,
    upload: ImportUpload,
  ): Promise<BookingImportResult>;
  createCustomerExportRequest(
    shopId: string,
    query: ExportQuery,
  ): DownloadRequest;
  createBookingExportRequest(
    shopId: string,
    query: BookingExportQuery,
  ): DownloadRequest;
}

export function createImportExportApi(http: HttpClient): ImportExportApi {
  function postImport<Result>(
    path: string,
    request: ImportCustomersRequest | ImportBookingsRequest,
    { byteCount, ...upload }: ImportUpload,
  ): Promise<Result> {
    const columns = request.columns && JSON.stringify(request.columns);
    return postFile(http, path, {
      ...upload,
      fields: { ...request, columns },
      timeoutMs: getUploadTimeoutMs(byteCount),
    });
  }

  return {
    importCustomers: (shopId, request, upload) =>
      postImport(`/shops/${shopId}/imports/customers`, request, upload),
    importBookings: (shopId, request, upload) =>
      postImport(`/shops/${shopId}/imports/bookings`, request, upload),
    createCustomerExportRequest: (shopId, query) =>
      http.createDownloadRequest(
        `/shops/${shopId}/exports/customers.csv`,
        query,
      ),
    createBookingExportRequest: (shopId, query) =>
      http.createDownloadRequest(
        `/shops/${shopId}/exports/bookings.csv`,
        query,
      ),
  };
}
