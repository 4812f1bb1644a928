import { ApiError, type Photo, type PhotoKind } from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { LocalPhoto } from '@/services/dependencies';
import { getShopKey } from '@/services/query-keys';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { upsertItem } from './upsert-item';
import { useShopApi, useShopList } from './use-shop-api';

/** What a photo shows: the shop, or the service or person with `targetId`. */
export interface PhotoTarget {
  kind: PhotoKind;
  targetId?: string;
}

/** A picked image that the server has not confirmed. A retry reuses its `clientId`. */
export interface UnsentPhoto extends LocalPhoto, PhotoTarget {
  clientId: string;
}

export function usePhotos(kind: PhotoKind): UseQueryResult<Photo[]> {
  const { api } = useShopApi();
  return useShopList(['photos', kind], (shopId) =>
    api.listPhotos(shopId, { kind }),
  );
}

/** Resizes and uploads a photo. `usePhotos` lists it without waiting for the refetch. */
export function useUploadPhoto(): SaveAction<UnsentPhoto, void> {
  const { api, shopId } = useShopApi();
  const { photoEncoder } = useRuntime();
  const queryClient = useQueryClient();
  return useSave(async ({ uri, ...request }) => {
    const file = await photoEncoder.encodePhoto({ uri }).catch((error) => {
      throw new ApiError('invalid_file', `Cannot encode uri ${uri}: ${error}`);
    });
    const photo = await api.uploadPhoto(shopId, request, file);
    queryClient.setQueryData<Photo[]>(
      getShopKey(shopId, 'photos', photo.kind),
      (photos) => photos && upsertItem(photos, photo),
    );
  });
}

export function useDeletePhoto(): SaveAction<Photo, void> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async (photo) => {
    await api.deletePhoto(shopId, photo.id);
    queryClient.setQueryData<Photo[]>(
      getShopKey(shopId, 'photos', photo.kind),
      (photos) => photos?.filter(({ id }) => id !== photo.id),
    );
  });
}
