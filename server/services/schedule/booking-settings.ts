import type {
  BookingSettings,
  UpdateBookingSettingsRequest,
} from '@dayline/core';
import {
  selectBookingSettings,
  updateBookingSettings,
} from '../../models/schedule/booking-settings';
import type { ShopContext } from '../context';
import { withShopLock } from '../shop-lock';

export function getBookingSettings({
  database,
  shop,
}: ShopContext): Promise<BookingSettings> {
  return selectBookingSettings(database, shop.id);
}

export function editBookingSettings(
  context: ShopContext,
  changes: UpdateBookingSettingsRequest,
): Promise<BookingSettings> {
  return withShopLock(context, async ({ database, shop }) => {
    const settings = await selectBookingSettings(database, shop.id);
    return updateBookingSettings(database, { ...settings, ...changes });
  });
}
