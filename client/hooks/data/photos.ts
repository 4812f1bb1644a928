import {
  ApiError,
  applyOrder,
  type Photo,
  type PhotoKind,
  type StaffMember,
  type UpdatePhotoRequest,
} from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LocalPhoto } from '@/services/dependencies';
import { getShopKey } from '@/services/query-keys';
import { useDeleteItem } from '../saving/use-delete-item';
import { useSaveItem } from '../saving/use-save-item';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { upsertItem } from '../saving/upsert-item';
import { useReorder, type Reordering } from '../saving/use-reorder';
import { useShopApi } from './use-shop-api';

/** What a photo shows: the shop, or the service or person with `targetId`. */
export interface PhotoTarget {
  kind: PhotoKind;
  targetId?: string;
}

/** A picked image that the server has not confirmed. A retry reuses its `clientId`. */
export interface UnsentPhoto extends LocalPhoto, PhotoTarget {
  clientId: string;
}

/** An undefined `kind` or `targetId` matches every photo. */
export function matchesTarget(
  photo: Photo | UnsentPhoto,
  { kind, targetId }: Partial<PhotoTarget>,
): boolean {
  return (
    (!kind || photo.kind === kind) && (!targetId || photo.targetId === targetId)
  );
}

/** Lists all photos, or those of `kind` and `targetId`. Every call shares one request. */
export function usePhotos(
  kind?: PhotoKind,
  targetId?: string,
): UseQueryResult<Photo[]> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'photos'),
    queryFn: async () => (await api.listPhotos(shopId, {})).items,
    select: (photos) =>
      photos.filter((photo) => matchesTarget(photo, { kind, targetId })),
  });
}

interface PhotoUpload extends UnsentPhoto {
  /** Receives the fraction of the file that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/**
 * Returns the function that resizes and uploads a photo, to be called inside
 * a `useSave`. `usePhotos` lists the result without waiting for the refetch.
 */
export function useUploadPhoto(): (upload: PhotoUpload) => Promise<Photo> {
  const { api, shopId } = useShopApi();
  const { photoEncoder } = useRuntime();
  const updateCachedPhotos = useUpdateCachedPhotos();
  return async ({ uri, clientId, kind, targetId, onProgress }) => {
    const file = await photoEncoder.encodePhoto({ uri }).catch((error) => {
      throw new ApiError('invalid_file', `Cannot encode uri ${uri}: ${error}`);
    });
    const request = { clientId, kind, targetId };
    const photo = await api.uploadPhoto(shopId, request, file, onProgress);
    updateCachedPhotos((photos) => upsertItem(photos, photo));
    return photo;
  };
}

export function useUpdatePhoto(
  photoId: string,
): SaveAction<UpdatePhotoRequest, Photo> {
  const { api, shopId } = useShopApi();
  return useSaveItem(['photos'], (request) =>
    api.updatePhoto(shopId, photoId, request),
  );
}

export function usePhotoOrder(photos: Photo[]): Reordering<Photo> {
  return useReorder(photos, useSavePhotoOrder());
}

/** Moves a shop photo to the front of its kind. */
export function useSetCoverPhoto(): SaveAction<string, void> {
  const { data: photos = [] } = usePhotos('shop');
  const savePhotoOrder = useSavePhotoOrder();
  return useSave((photoId) => {
    const otherIds = photos.map(({ id }) => id).filter((id) => id !== photoId);
    return savePhotoOrder([photoId, ...otherIds]);
  });
}

export function useSetProfilePhoto(): SaveAction<
  { staffId: string; photoId: string },
  StaffMember
> {
  const { api, shopId } = useShopApi();
  return useSaveItem(['staff'], ({ staffId, photoId }) =>
    api.updateStaffMember(shopId, staffId, { photoId }),
  );
}

export function useDeletePhoto(): SaveAction<string, void> {
  const { api } = useShopApi();
  return useDeleteItem(['photos'], api.deletePhoto);
}

function useSavePhotoOrder(): (ids: string[]) => Promise<void> {
  const { api, shopId } = useShopApi();
  const updateCachedPhotos = useUpdateCachedPhotos();
  return async (ids) => {
    await api.reorderPhotos(shopId, { ids });
    updateCachedPhotos((photos) => applyOrder(photos, ids));
  };
}

type PhotoListUpdate = (photos: Photo[]) => Photo[];

function useUpdateCachedPhotos(): (update: PhotoListUpdate) => void {
  const { shopId } = useShopApi();
  const queryClient = useQueryClient();
  return (update) =>
    queryClient.setQueryData<Photo[]>(
      getShopKey(shopId, 'photos'),
      (photos) => photos && update(photos),
    );
}
