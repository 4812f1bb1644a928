import type { Shop } from '@dayline/core';
import { findMembershipByUser } from '../../models/memberships';
import { findPhotoWithShop } from '../../models/photos';
import type { RequestContext } from '../context';
import { createNotFoundError } from '../lookups';
import { requireActiveCode } from '../public-page/access';
import { FileContent } from '../results';
import { readPhotoFile, type PhotoVariant } from './files';
import { IMAGE_CONTENT_TYPE } from './image';

/** Private, because a shared cache would go on serving a shop that has stopped being public. */
const CACHE_CONTROL = 'private, max-age=86400, immutable';

export async function downloadPhoto(
  context: RequestContext,
  photoId: string,
  variant: PhotoVariant,
): Promise<FileContent> {
  const { database, photoStorage } = context;
  const row = await findPhotoWithShop(database, photoId);
  if (!row) throw createNotFoundError('Photo', photoId);
  const needsCode = !(await isVisibleWithoutCode(context, row.shop));
  if (needsCode) {
    if (row.shop.status !== 'published') {
      throw createNotFoundError('Photo', photoId);
    }
    await requireActiveCode(context, row.shop.id);
  }

  return new FileContent({
    content: await readPhotoFile(photoStorage, row.photo.objectKey, variant),
    contentType: IMAGE_CONTENT_TYPE,
    // A cached photo would outlast the deactivation of its code.
    cacheControl: needsCode ? 'no-store' : CACHE_CONTROL,
  });
}

async function isVisibleWithoutCode(
  { database, caller }: RequestContext,
  shop: Shop,
): Promise<boolean> {
  if (shop.status === 'published' && shop.visibility === 'public') return true;
  if (!caller) return false;
  return Boolean(await findMembershipByUser(database, shop.id, caller.user.id));
}
