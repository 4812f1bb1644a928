import {
  type List,
  type MessagePhoto,
  type Photo,
  type PhotoQuery,
  type ReorderRequest,
  type UpdatePhotoRequest,
  type UploadMessagePhotoRequest,
  type UploadPhotoRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

/** On Android the timeout covers sending the body, and 1 MB takes 30 s on a weak signal. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** A browser uploads a Blob; React Native streams the file at `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

declare global {
  interface FormData {
    /** React Native's overload, which the DOM types lack. */
    append(name: string, value: UploadFile): void;
  }
}

export interface PhotosApi {
  listPhotos(shopId: string, query: PhotoQuery): Promise<List<Photo>>;
  /** `onProgress` receives the fraction of the body that has been sent, from 0 to 1. */
  uploadPhoto(
    shopId: string,
    request: UploadPhotoRequest,
    file: UploadFile,
    onProgress?: (progress: number) => void,
  ): Promise<Photo>;
  /** For either side of the conversation. */
  uploadMessagePhoto(
    shopId: string,
    request: UploadMessagePhotoRequest,
    file: UploadFile,
  ): Promise<MessagePhoto>;
  updatePhoto(
    shopId: string,
    photoId: string,
    request: UpdatePhotoRequest,
  ): Promise<Photo>;
  reorderPhotos(shopId: string, request: ReorderRequest): Promise<List<Photo>>;
  deletePhoto(shopId: string, photoId: string): Promise<void>;
}

export function createPhotosApi(http: HttpClient): PhotosApi {
  return {
    listPhotos: (shopId, query) => http.get(`/shops/${shopId}/photos`, query),
    uploadPhoto: (shopId, request, file, onProgress) =>
      postPhoto(http, shopId, createFormData(request, file), onProgress),
    uploadMessagePhoto: (shopId, request, file) =>
      postPhoto(http, shopId, createFormData(request, file)),
    updatePhoto: (shopId, photoId, request) =>
      http.patch(`/shops/${shopId}/photos/${photoId}`, request),
    reorderPhotos: (shopId, request) =>
      http.put(`/shops/${shopId}/photos/order`, request),
    deletePhoto: (shopId, photoId) =>
      http.delete(`/shops/${shopId}/photos/${photoId}`),
  };
}

function postPhoto<Result>(
  http: HttpClient,
  shopId: string,
  formData: FormData,
  onProgress?: (progress: number) => void,
): Promise<Result> {
  return http.post(`/shops/${shopId}/photos`, formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

function createFormData(
  request: UploadPhotoRequest | UploadMessagePhotoRequest,
  file: UploadFile,
): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(request)) {
    if (value !== undefined) formData.append(name, value);
  }
  formData.append('file', file);
  return formData;
}
