import {
  ApiError,
  evaluateSetup,
  isSetupComplete,
  type Shop,
  type ShopSetup,
} from '@dayline/core';
import { selectHoursRanges } from '../../models/schedule/hours';
import { countPhotos } from '../../models/photos';
import { selectServices } from '../../models/services';
import { updateShop } from '../../models/shops';
import { selectStaff } from '../../models/staff';
import type { ShopContext } from '../context';
import { withShopLock } from '../shop-lock';

export async function getSetup({
  database,
  shop,
}: ShopContext): Promise<ShopSetup> {
  return evaluateSetup({
    shop,
    services: await selectServices(database, shop.id),
    staff: await selectStaff(database, shop.id),
    hours: await selectHoursRanges(database, shop.id),
    shopPhotoCount: await countPhotos(database, shop.id, 'shop'),
  });
}

export function publishShop(context: ShopContext): Promise<Shop> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    requireChangeableStatus(shop);
    const setup = await getSetup(context);
    if (!isSetupComplete(setup)) {
      throw new ApiError(
        'setup_incomplete',
        `Every setup step must be true: ${JSON.stringify(setup)}`,
      );
    }
    return updateShop(database, { ...shop, status: 'published' });
  });
}

export function unpublishShop(context: ShopContext): Promise<Shop> {
  return withShopLock(context, ({ database, shop }) => {
    requireChangeableStatus(shop);
    return updateShop(database, { ...shop, status: 'draft' });
  });
}

function requireChangeableStatus(shop: Shop): void {
  if (shop.status === 'suspended') {
    throw new ApiError(
      'invalid_transition',
      'A shop with status suspended cannot change its own status',
    );
  }
}
