import type { CreateStaffMemberRequest, StaffMember } from '@dayline/core';
import { type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalPhoto } from '@/services/dependencies';
import { useDeleteItem } from '../saving/use-delete-item';
import { useSaveItem } from '../saving/use-save-item';
import { type SaveAction } from '../use-save';
import type { Loadable } from './loadable';
import { useUploadPhoto } from './photos';
import { useIdempotentCreate } from '../saving/use-idempotent-create';
import { usePartialUpdate } from '../saving/use-partial-update';
import { useShopApi, useShopList } from './use-shop-api';

/** A picked image that is not yet a person's photo. A retry reuses its `clientId`. */
export interface UnsentPortrait extends LocalPhoto {
  clientId: string;
}

interface PortraitChange {
  staffMember: StaffMember;
  /** Null removes their photo. */
  portrait: UnsentPortrait | null;
}

export function useStaff(): UseQueryResult<StaffMember[]> {
  const { api } = useShopApi();
  return useShopList(['staff'], api.listStaff);
}

/** `data` is null when the shop has no staff member with `staffId`. */
export function useStaffMember(
  staffId: string | null,
): Loadable<StaffMember | null> {
  const query = useStaff();
  const data =
    query.data && (query.data.find(({ id }) => id === staffId) ?? null);
  return { ...query, data };
}

/** Saves the fields that differ from `original`, or creates a staff member if that is null. */
export function useSaveStaffMember(
  original: StaffMember | null,
): SaveAction<CreateStaffMemberRequest, StaffMember> {
  const { api, shopId } = useShopApi();
  const createStaffMember = useIdempotentCreate<
    CreateStaffMemberRequest,
    StaffMember
  >({
    createEntity: (request) => api.createStaffMember(shopId, request),
    updateEntity: ({ id }, values) => api.updateStaffMember(shopId, id, values),
  });
  const updateStaffMember = usePartialUpdate<
    CreateStaffMemberRequest,
    StaffMember
  >((id, changes) => api.updateStaffMember(shopId, id, changes));
  return useSaveItem(['staff'], (values) =>
    original ? updateStaffMember(original, values) : createStaffMember(values),
  );
}

export function useSetStaffActive(
  staffId: string,
): SaveAction<boolean, StaffMember> {
  const { api, shopId } = useShopApi();
  return useSaveItem(['staff'], (active) =>
    api.updateStaffMember(shopId, staffId, { active }),
  );
}

/** Sets or removes a person's photo, and deletes the one that it replaces, which would count toward the shop's limit. */
export function useSavePortrait(): SaveAction<PortraitChange, StaffMember> {
  const { api, shopId } = useShopApi();
  const uploadPhoto = useUploadPhoto();
  // Outlives a failed attempt, which may have stored a photo or changed `photoId`.
  const [portraitIds] = useState(() => new Set<string | null>());

  return useSaveItem(['staff'], async ({ staffMember, portrait }) => {
    const target = { kind: 'staff', targetId: staffMember.id } as const;
    const photoId =
      portrait && (await uploadPhoto({ ...portrait, ...target })).id;
    portraitIds.add(staffMember.photoId).add(photoId);
    const savedMember = await api.updateStaffMember(shopId, staffMember.id, {
      photoId,
    });

    const { items } = await api.listPhotos(shopId, { kind: target.kind });
    const replacedPhotos = items.filter(
      ({ id, targetId }) =>
        targetId === staffMember.id && id !== photoId && portraitIds.has(id),
    );
    for (const { id } of replacedPhotos) await api.deletePhoto(shopId, id);
    return savedMember;
  });
}

export function useDeleteStaffMember(): SaveAction<string, void> {
  const { api } = useShopApi();
  return useDeleteItem(['staff'], api.deleteStaffMember);
}
