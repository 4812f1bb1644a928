import type { Shop } from '@dayline/core';
import { findMessagePhoto } from '../../models/chat/message-photos';
import { findMembershipByUser } from '../../models/memberships';
import { findPhotoWithShop } from '../../models/photos';
import { findParticipant } from '../chat/participants';
import type { RequestContext } from '../context';
import { createNotFoundError } from '../lookups';
import { requireActiveCode } from '../public-page/access';
import { FileContent } from '../results';
import { readPhotoFile, type PhotoVariant } from './files';
import { IMAGE_CONTENT_TYPE } from './image';

/** Private, because a shared cache would go on serving a shop that has stopped being public. */
const CACHE_CONTROL = 'private, max-age=86400, immutable';

interface PhotoAccess {
  objectKey: string;
  isCacheable: boolean;
}

export async function downloadPhoto(
  context: RequestContext,
  photoId: string,
  variant: PhotoVariant,
): Promise<FileContent> {
  const access =
    (await findGalleryAccess(context, photoId)) ??
    (await findChatAccess(context, photoId));
  if (!access) throw createNotFoundError('Photo', photoId);

  const { objectKey, isCacheable } = access;
  return new FileContent({
    content: await readPhotoFile(context.photoStorage, objectKey, variant),
    contentType: IMAGE_CONTENT_TYPE,
    cacheControl: isCacheable ? CACHE_CONTROL : 'no-store',
  });
}

async function findGalleryAccess(
  context: RequestContext,
  photoId: string,
): Promise<PhotoAccess | undefined> {
  const row = await findPhotoWithShop(context.database, photoId);
  if (!row) return undefined;
  const needsCode = !(await isVisibleWithoutCode(context, row.shop));
  if (needsCode) {
    if (row.shop.status !== 'published') return undefined;
    await requireActiveCode(context, row.shop.id);
  }
  // A cached photo would outlast the deactivation of its code.
  return { objectKey: row.photo.objectKey, isCacheable: !needsCode };
}

async function findChatAccess(
  { database, caller }: RequestContext,
  photoId: string,
): Promise<PhotoAccess | undefined> {
  if (!caller) return undefined;
  const photo = await findMessagePhoto(database, photoId);
  if (!photo) return undefined;
  const participant = await findParticipant(database, caller.user.id, {
    conversationId: photo.targetId,
  });
  // A browser's cache would serve the photo to whoever signs in next.
  return participant && { objectKey: photo.objectKey, isCacheable: false };
}

async function isVisibleWithoutCode(
  { database, caller }: RequestContext,
  shop: Shop,
): Promise<boolean> {
  if (shop.status === 'published' && shop.visibility === 'public') return true;
  if (!caller) return false;
  return Boolean(await findMembershipByUser(database, shop.id, caller.user.id));
}
