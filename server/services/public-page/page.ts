import {
  buildPublicPage,
  getPageAccess,
  getPhotoUrls,
  getShopPath,
  MAX_DATE,
  PAGE_REVIEW_COUNT,
  summarizeReviews,
  toWallClock,
  type PublicPage,
  type ShopPreview,
} from '@dayline/core';
import { selectAccessCodes } from '../../models/public-page/access-codes';
import { selectPhotos } from '../../models/photos';
import {
  selectReviewCounts,
  selectReviews,
} from '../../models/public-page/reviews';
import { findShopHours } from '../../models/schedule/shop-calendar';
import { selectServices } from '../../models/services';
import { selectStaff } from '../../models/staff';
import type { ShopContext, ShopScopedContext } from '../context';
import { createNotFoundError } from '../lookups';

export async function getPublicPage(
  context: ShopScopedContext,
): Promise<PublicPage> {
  const { database, shop, clock } = context;
  const today = toWallClock(clock.getNowMs(), shop.timezone).date;
  const shopHours = await findShopHours(database, shop, {
    from: today,
    to: MAX_DATE,
  });
  if (!shopHours) throw createNotFoundError('Shop', shop.id);
  const { schedule, settings } = shopHours;
  const photos = await selectPhotos(database, shop.id, {});
  return buildPublicPage({
    shop,
    bookingSettings: settings,
    services: await selectServices(database, shop.id),
    staff: await selectStaff(database, shop.id),
    hours: schedule.hours,
    daysOff: schedule.daysOff,
    dateHours: schedule.dateHours,
    photos: photos.map((photo) => ({ ...photo, ...getPhotoUrls(photo.id) })),
    reviews: await selectReviews(
      database,
      shop.id,
      { hidden: false },
      { limit: PAGE_REVIEW_COUNT },
    ),
    rating: summarizeReviews(await selectReviewCounts(database, shop.id)),
  });
}

export async function getPreview(context: ShopContext): Promise<ShopPreview> {
  const { database, shop, settings } = context;
  return {
    access: getPageAccess(shop, await selectAccessCodes(database, shop.id)),
    page: await getPublicPage(context),
    bookingUrl: settings.publicUrl + getShopPath(shop.slug),
  };
}
