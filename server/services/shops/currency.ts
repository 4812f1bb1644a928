import {
  ApiError,
  createFieldError,
  INTEGER_BOUNDS,
  rescalePrice,
} from '@dayline/core';
import { hasBookings } from '../../models/bookings/bookings';
import { selectServices, updateService } from '../../models/services';
import type { ShopContext } from '../context';

/** Stores each service's amount in the minor unit of `currency`. Call it under the shop's lock. */
export async function changeCurrency(
  { database, shop }: ShopContext,
  currency: string,
): Promise<void> {
  if (await hasBookings(database, shop.id)) {
    throw new ApiError(
      'has_bookings',
      `Cannot change currency to ${currency}: the shop has bookings in ${shop.currency}`,
    );
  }
  for (const service of await selectServices(database, shop.id)) {
    const priceMinor = rescalePrice(
      service.priceMinor,
      shop.currency,
      currency,
    );
    if (priceMinor > INTEGER_BOUNDS.priceMinor.max) {
      throw createFieldError(
        'currency',
        `currency ${currency} takes priceMinor of service ${service.id} past ${INTEGER_BOUNDS.priceMinor.max}`,
      );
    }
    if (priceMinor !== service.priceMinor) {
      await updateService(database, { ...service, priceMinor });
    }
  }
}
