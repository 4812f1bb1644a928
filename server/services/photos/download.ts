import { ApiError, type Shop } from '@dayline/core';
import { findMembershipByUser } from '../../models/memberships';
import { findPhotoWithShop } from '../../models/photos';
import { requireUser } from '../access';
import type { RequestContext } from '../context';
import { createNotFoundError } from '../lookups';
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
  await requireViewAccess(context, row.shop);

  return new FileContent({
    content: await readPhotoFile(photoStorage, row.photo.objectKey, variant),
    contentType: IMAGE_CONTENT_TYPE,
    cacheControl: CACHE_CONTROL,
  });
}

async function requireViewAccess(
  context: RequestContext,
  shop: Shop,
): Promise<void> {
  if (shop.status === 'published' && shop.visibility === 'public') return;
  const { database, user } = requireUser(context);
  if (!(await findMembershipByUser(database, shop.id, user.id))) {
    throw new ApiError(
      'forbidden',
      `User ${user.id} is not a member of the photo's shop`,
    );
  }
}
