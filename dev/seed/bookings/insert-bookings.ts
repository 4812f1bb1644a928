import type { Database } from '@dayline/server/models/database';
import { users } from '@dayline/server/models/tables/accounts';
import {
  bookingEvents,
  bookings,
} from '@dayline/server/models/tables/bookings';
import type { Salon } from '../salon';
import { generateBookingRows } from './booking-rows';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 500;

export async function insertBookings(
  database: Database,
  salon: Salon,
): Promise<void> {
  const { userRows, bookingRows, eventRows } = generateBookingRows(salon);
  await database.insert(users).values(userRows);
  for (const batch of splitIntoBatches(bookingRows)) {
    await database.insert(bookings).values(batch);
  }
  for (const batch of splitIntoBatches(eventRows)) {
    await database.insert(bookingEvents).values(batch);
  }
}

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    batches.push(rows.slice(start, start + BATCH_SIZE));
  }
  return batches;
}
