import type { Database } from '@dayline/server/models/database/index';
import { users } from '@dayline/server/models/tables/accounts';
import {
  bookingEvents,
  bookings,
} from '@dayline/server/models/tables/bookings';
import { conversations } from '@dayline/server/models/tables/chat';
import { customerProfiles } from '@dayline/server/models/tables/customers';
import { insertRows } from '../insert-rows';
import type { Salon } from '../salon';
import { generateBookingRows, type BookingRow } from './booking-rows';

export async function insertBookings(
  database: Database,
  salon: Salon,
): Promise<BookingRow[]> {
  const { userRows, profileRows, bookingRows, eventRows } =
    generateBookingRows(salon);
  await insertRows(database, users, userRows);
  await insertRows(database, customerProfiles, profileRows);
  await insertRows(database, bookings, bookingRows);
  await insertRows(database, bookingEvents, eventRows);
  await insertRows(
    database,
    conversations,
    bookingRows
      .filter(({ customerId }) => customerId)
      .map(({ id, shopId, staffId, customerId }) => ({
        bookingId: id,
        shopId,
        staffId,
        customerId,
      })),
  );
  return bookingRows;
}
