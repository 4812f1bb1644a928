import { selectMessagePhotos } from '../../models/chat/message-photos';
import { selectPhotos } from '../../models/photos';
import { deleteShop, upsertRetiredSlug } from '../../models/shops';
import { requireNoUpcomingBookings } from '../bookings/upcoming';
import type { ShopContext } from '../context';
import { deletePhotoFiles } from '../photos/files';
import { withShopLock } from '../shop-lock';

export async function removeShop(context: ShopContext): Promise<void> {
  const deletedPhotos = await withShopLock(context, async (context) => {
    const { database, shop, user } = context;
    await requireNoUpcomingBookings(context, `delete shop ${shop.id}`);

    const photos = await selectPhotos(database, shop.id, {});
    const messagePhotos = await selectMessagePhotos(database, shop.id);
    await deleteShop(database, shop.id);
    await upsertRetiredSlug(database, shop.slug, user.id);
    return [...photos, ...messagePhotos];
  });
  await deletePhotoFiles(context, deletedPhotos);
}
