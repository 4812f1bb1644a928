import type { BookingSettings } from '@dayline/core';
import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { bookingSettings } from '../tables/shops';

export async function insertBookingSettings(
  database: Database,
  settings: BookingSettings,
): Promise<void> {
  await database.insert(bookingSettings).values(settings);
}

const getSettingsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(bookingSettings)
    .where(eq(bookingSettings.shopId, sql.placeholder('shopId')))
    .prepare('find_booking_settings'),
);

export function findBookingSettings(
  database: Database,
  shopId: string,
): Promise<BookingSettings | undefined> {
  return getSettingsQuery(database).execute({ shopId }).then(getOptionalRow);
}

export function updateBookingSettings(
  database: Database,
  settings: BookingSettings,
): Promise<BookingSettings> {
  return database
    .update(bookingSettings)
    .set(settings)
    .where(eq(bookingSettings.shopId, settings.shopId))
    .returning()
    .then(getOnlyRow);
}
