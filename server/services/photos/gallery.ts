import {
  ApiError,
  applyOrder,
  getPhotoUrls,
  PHOTO_LIMITS,
  toSinglePage,
  type List,
  type Member,
  type Photo,
  type PhotoKind,
  type PhotoQuery,
  type ReorderRequest,
  type UpdatePhotoRequest,
  type UploadPhotoRequest,
} from '@dayline/core';
import {
  countPhotos,
  deletePhotos,
  findPhotoByClientId,
  insertPhoto,
  selectPhotos,
  updateMissingProfilePhoto,
  updatePhotoCaption,
  updatePhotoOrder,
  type NewPhoto,
  type StoredPhoto,
} from '../../models/photos';
import { requireRole, requireStaffAccess } from '../access';
import type { ShopContext } from '../context';
import {
  requireIds,
  requirePhoto,
  requireService,
  requireStaffMember,
} from '../lookups';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { deletePhotoFiles } from './files';
import { storeUpload } from './upload';

interface PhotoTarget {
  kind: PhotoKind;
  targetId?: string | null;
}

export async function listPhotos(
  { database, shop }: ShopContext,
  query: PhotoQuery,
): Promise<List<Photo>> {
  const photos = await selectPhotos(database, shop.id, query);
  return toSinglePage(photos.map(addUrls));
}

export async function uploadPhoto(
  context: ShopContext,
  request: UploadPhotoRequest,
  file: Buffer,
): Promise<Creation<Photo>> {
  requireTargetAccess(context.membership, request);
  return storeUpload(context, file, (image) =>
    createPhoto(context, { ...request, ...image }),
  );
}

export function editPhoto(
  context: ShopContext,
  photoId: string,
  changes: UpdatePhotoRequest,
): Promise<Photo> {
  return withShopLock(context, async (context) => {
    const { database, membership } = context;
    const photo = await requirePhoto(context, photoId);
    requireTargetAccess(membership, photo);
    const { caption = photo.caption } = changes;
    return addUrls(await updatePhotoCaption(database, photoId, caption));
  });
}

export function reorderPhotos(
  context: ShopContext,
  { ids }: ReorderRequest,
): Promise<List<Photo>> {
  return withShopLock(context, async (context) => {
    const { database, shop, membership } = context;
    const photos = await selectPhotos(database, shop.id, {});
    requireIds('Photo', ids, photos);
    const movedPhotos = photos.filter(({ id }) => ids.includes(id));
    for (const photo of movedPhotos) requireTargetAccess(membership, photo);

    const kinds = new Set(movedPhotos.map(({ kind }) => kind));
    for (const kind of kinds) {
      const photosOfKind = photos.filter((photo) => photo.kind === kind);
      await updatePhotoOrder(database, applyOrder(photosOfKind, ids));
    }
    const { items } = await listPhotos(context, {});
    return toSinglePage(items.filter(({ kind }) => kinds.has(kind)));
  });
}

export async function removePhoto(
  context: ShopContext,
  photoId: string,
): Promise<void> {
  const deletedPhoto = await withShopLock(context, async (context) => {
    const { database, shop, membership } = context;
    const photo = await requirePhoto(context, photoId);
    requireTargetAccess(membership, photo);
    await deletePhotos(database, shop.id, [photo]);
    return photo;
  });
  await deletePhotoFiles(context, [deletedPhoto]);
}

function createPhoto(
  context: ShopContext,
  newPhoto: NewPhoto,
): Promise<Creation<Photo>> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const { clientId, kind, targetId } = newPhoto;
    const existing =
      clientId && (await findPhotoByClientId(database, shop.id, clientId));
    if (existing) return new Creation(addUrls(existing), { isRepeat: true });

    await requireTarget(context, newPhoto);
    const photoCount = await countPhotos(database, shop.id, kind);
    if (photoCount >= PHOTO_LIMITS.maxCountPerKind) {
      throw new ApiError(
        'photo_limit_reached',
        `kind ${kind} is at its limit of ${PHOTO_LIMITS.maxCountPerKind} photos`,
      );
    }
    const photo = await insertPhoto(database, shop.id, newPhoto);
    if (kind === 'staff' && targetId) {
      await updateMissingProfilePhoto(database, targetId, photo.id);
    }
    return new Creation(addUrls(photo));
  });
}

async function requireTarget(
  context: ShopContext,
  { kind, targetId }: PhotoTarget,
): Promise<void> {
  if (!targetId) return;
  if (kind === 'service') {
    await requireService(context, targetId);
  } else {
    await requireStaffMember(context, targetId);
  }
}

/** The photos of a staff member are theirs to change; all others need a manager. */
function requireTargetAccess(
  member: Member,
  { kind, targetId }: PhotoTarget,
): void {
  if (targetId && (kind === 'staff' || kind === 'work')) {
    requireStaffAccess(member, targetId);
  } else {
    requireRole(member, 'manager');
  }
}

function addUrls(photo: StoredPhoto): Photo {
  return { ...photo, ...getPhotoUrls(photo.id) };
}
