import type { Photo, PhotoKind, Shop } from '@dayline/core';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from './database';
import { shopColumns } from './shops';
import { updateSortOrder } from './sort-order';
import { photos, staffMembers } from './tables/catalog';
import { shops } from './tables/shops';

export type StoredPhoto = Omit<Photo, 'url' | 'thumbnailUrl'>;

export type NewPhoto = Omit<typeof photos.$inferInsert, 'shopId' | 'sortOrder'>;

interface PhotoFilter {
  kind?: PhotoKind;
  targetId?: string;
}

const photoColumns = {
  id: photos.id,
  shopId: photos.shopId,
  kind: photos.kind,
  targetId: photos.targetId,
  objectKey: photos.objectKey,
  width: photos.width,
  height: photos.height,
  caption: photos.caption,
  sortOrder: photos.sortOrder,
  createdAt: photos.createdAt,
};

/** Inserts the photo after the shop's other photos of its kind. */
export function insertPhoto(
  database: Database,
  shopId: string,
  fields: NewPhoto,
): Promise<StoredPhoto> {
  const sortOrder = sql`(
    select coalesce(max(${photos.sortOrder}) + 1, 0) from ${photos}
    where ${photos.shopId} = ${shopId} and ${photos.kind} = ${fields.kind}
  )`;
  return database
    .insert(photos)
    .values({ ...fields, shopId, sortOrder })
    .returning(photoColumns)
    .then(getOnlyRow);
}

export function selectPhotos(
  database: Database,
  shopId: string,
  { kind, targetId }: PhotoFilter,
): Promise<StoredPhoto[]> {
  return database
    .select(photoColumns)
    .from(photos)
    .where(
      and(
        eq(photos.shopId, shopId),
        kind ? eq(photos.kind, kind) : undefined,
        targetId ? eq(photos.targetId, targetId) : undefined,
      ),
    )
    .orderBy(photos.kind, photos.sortOrder);
}

export function countPhotos(
  database: Database,
  shopId: string,
  kind: PhotoKind,
): Promise<number> {
  return database.$count(
    photos,
    and(eq(photos.shopId, shopId), eq(photos.kind, kind)),
  );
}

export function findPhoto(
  database: Database,
  shopId: string,
  photoId: string,
): Promise<StoredPhoto | undefined> {
  return database
    .select(photoColumns)
    .from(photos)
    .where(and(eq(photos.shopId, shopId), eq(photos.id, photoId)))
    .then(getOptionalRow);
}

export function findPhotoByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<StoredPhoto | undefined> {
  return database
    .select(photoColumns)
    .from(photos)
    .where(and(eq(photos.shopId, shopId), eq(photos.clientId, clientId)))
    .then(getOptionalRow);
}

/** Finds a photo of any shop. The caller checks access against the `shop` it returns. */
export function findPhotoWithShop(
  database: Database,
  photoId: string,
): Promise<{ photo: StoredPhoto; shop: Shop } | undefined> {
  return database
    .select({ photo: photoColumns, shop: shopColumns })
    .from(photos)
    .innerJoin(shops, eq(shops.id, photos.shopId))
    .where(eq(photos.id, photoId))
    .then(getOptionalRow);
}

export function updatePhotoCaption(
  database: Database,
  photoId: string,
  caption: string,
): Promise<StoredPhoto> {
  return database
    .update(photos)
    .set({ caption })
    .where(eq(photos.id, photoId))
    .returning(photoColumns)
    .then(getOnlyRow);
}

export function updatePhotoOrder(
  database: Database,
  orderedPhotos: StoredPhoto[],
): Promise<void> {
  return updateSortOrder(database, photos, orderedPhotos);
}

/** Sets the `photoId` of the staff member, unless they have one. */
export async function updateMissingProfilePhoto(
  database: Database,
  staffId: string,
  photoId: string,
): Promise<void> {
  await database
    .update(staffMembers)
    .set({ photoId })
    .where(and(eq(staffMembers.id, staffId), isNull(staffMembers.photoId)));
}

/** Leaves the work photos of `staffId` in the shop's gallery, credited to nobody. */
export async function unlinkWorkPhotos(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<void> {
  await database
    .update(photos)
    .set({ targetId: null })
    .where(
      and(
        eq(photos.shopId, shopId),
        eq(photos.kind, 'work'),
        eq(photos.targetId, staffId),
      ),
    );
}

/** Also clears each staff member's `photoId` that names one of the photos. */
export async function deletePhotos(
  database: Database,
  shopId: string,
  storedPhotos: StoredPhoto[],
): Promise<void> {
  if (storedPhotos.length === 0) return;
  const photoIds = storedPhotos.map((photo) => photo.id);
  await database
    .update(staffMembers)
    .set({ photoId: null })
    .where(
      and(
        eq(staffMembers.shopId, shopId),
        inArray(staffMembers.photoId, photoIds),
      ),
    );
  await database.delete(photos).where(inArray(photos.id, photoIds));
}
