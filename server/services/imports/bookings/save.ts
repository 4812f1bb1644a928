import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@dayline/core';
import {
  insertImportedBookings,
  type ImportedBooking,
} from '../../../models/imports/bookings/insert';
import { upsertUsers } from '../../../models/imports/bookings/users';
import { NO_PROFILE_LINK } from '../../../models/customers/links';
import { publishLiveEvents } from '../../../models/live-events';
import { insertJobs } from '../../../models/notifications/jobs';
import { createUpdateEvent, type BookingState } from '../../bookings/changes';
import type { ShopContext } from '../../context';
import type { LinkedContact } from '../../customer-links/link-contact';
import { createReminderJobs } from '../../notifications/enqueue';
import { visitInBatches } from '../rows';
import { getEntryTerms } from './catalog';
import type { AssignedEntry } from './plan';

/** Writes what `recordNewBooking` does, but queues only the reminders. Call it under the shop's lock. */
export async function saveBookings(
  context: ShopContext,
  entries: AssignedEntry[],
  linkByEntry: Map<AssignedEntry, LinkedContact>,
): Promise<void> {
  const { database, shop, user, clock } = context;
  const now = toTimestamp(clock.getNowMs());
  const emails = entries.flatMap(({ email }) => email ?? []);
  const userIdByEmail = await upsertUsers(database, [...new Set(emails)], now);

  const bookings: ImportedBooking[] = [];
  const importId = randomUUID();
  // Most indexes of bookings are ordered by start.
  const sortedEntries = [...entries].sort(
    (left, right) => left.startMs - right.startMs,
  );
  await visitInBatches(sortedEntries, (entry) => {
    const id = createOrderedId(importId, bookings.length);
    bookings.push(toBooking(id, entry, linkByEntry.get(entry), userIdByEmail));
  });
  await insertImportedBookings(database, bookings, {
    shopId: shop.id,
    currency: shop.currency,
    updatedAt: now,
    actorId: user.id,
  });

  const states = bookings.map(
    ({ id, staffId, customerId, startAt }): BookingState => ({
      id,
      shopId: shop.id,
      staffId,
      customerId,
      status: 'confirmed',
      startAt,
    }),
  );
  await insertJobs(
    database,
    states.flatMap((state) => createReminderJobs(context, state)),
  );
  // Any one event refreshes all the bookings on its recipients' screens.
  const stateByStaffId = new Map(states.map((state) => [state.staffId, state]));
  await publishLiveEvents(
    database,
    [...stateByStaffId.values()].map((after) =>
      createUpdateEvent({ before: null, after }),
    ),
  );
}

/**
 * Returns a UUID that sorts by `index` beside the others of its import. Fully
 * random ones would rewrite every page of each index on a booking's id.
 */
function createOrderedId(importId: string, index: number): string {
  const indexDigits = index.toString(16).padStart(4, '0').slice(-4);
  return `${importId.slice(0, 8)}-${indexDigits}${randomUUID().slice(13)}`;
}

/** An entry with no `linked` contact is a walk-in. */
function toBooking(
  id: string,
  entry: AssignedEntry,
  linked: LinkedContact | undefined,
  userIdByEmail: Map<string | null, string>,
): ImportedBooking {
  return {
    id,
    clientId: entry.clientId,
    staffId: entry.assignee.id,
    customerName: linked ? entry.name : '',
    customerPhone: entry.typedPhone ?? linked?.profile.phone ?? null,
    // Never the profile's: the address decides which account sees the booking.
    customerEmail: entry.email,
    customerId: userIdByEmail.get(entry.email) ?? null,
    startAt: toTimestamp(entry.startMs),
    partySize: entry.partySize,
    note: entry.notes,
    ...(linked?.link ?? NO_PROFILE_LINK),
    ...getEntryTerms(entry),
  };
}
