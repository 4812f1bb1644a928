import type {
  BookingSettings,
  UpdateBookingSettingsRequest,
} from '@dayline/core';
import { updateBookingSettings } from '../../models/schedule/booking-settings';
import type { ShopContext } from '../context';
import { requireBookingSettings } from '../lookups';
import { withShopLock } from '../shop-lock';

export function getBookingSettings(
  context: ShopContext,
): Promise<BookingSettings> {
  return requireBookingSettings(context);
}

export function editBookingSettings(
  context: ShopContext,
  changes: UpdateBookingSettingsRequest,
): Promise<BookingSettings> {
  return withShopLock(context, async (context) => {
    const settings = await requireBookingSettings(context);
    return updateBookingSettings(context.database, { ...settings, ...changes });
  });
}
