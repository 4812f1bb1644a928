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
import { postFile, type UploadFile } from '../upload';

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
      postFile(http, `/shops/${shopId}/photos`, {
        fields: request,
        file,
        onProgress,
      }),
    uploadMessagePhoto: (shopId, request, file) =>
      postFile(http, `/shops/${shopId}/photos`, { fields: request, file }),
    updatePhoto: (shopId, photoId, request) =>
      http.patch(`/shops/${shopId}/photos/${photoId}`, request),
    reorderPhotos: (shopId, request) =>
      http.put(`/shops/${shopId}/photos/order`, request),
    deletePhoto: (shopId, photoId) =>
      http.delete(`/shops/${shopId}/photos/${photoId}`),
  };
}
