import type {
  List,
  Photo,
  PhotoQuery,
  UploadPhotoRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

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
  uploadPhoto(
    shopId: string,
    request: UploadPhotoRequest,
    file: UploadFile,
  ): Promise<Photo>;
  deletePhoto(shopId: string, photoId: string): Promise<void>;
}

export function createPhotosApi(http: HttpClient): PhotosApi {
  return {
    listPhotos: (shopId, query) => http.get(`/shops/${shopId}/photos`, query),
    uploadPhoto: (shopId, request, file) =>
      http.post(`/shops/${shopId}/photos`, createFormData(request, file), {
        // Without it axios labels the body as URL-encoded on React Native, which Android refuses.
        headers: { 'Content-Type': 'multipart/form-data' },
      }),
    deletePhoto: (shopId, photoId) =>
      http.delete(`/shops/${shopId}/photos/${photoId}`),
  };
}

function createFormData(
  request: UploadPhotoRequest,
  file: UploadFile,
): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(request)) {
    if (value !== undefined) formData.append(name, value);
  }
  formData.append('file', file);
  return formData;
}
