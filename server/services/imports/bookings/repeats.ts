/** Tells which rows the shop already has a booking for. A booking stands for one row at most. */
import { createHash } from 'node:crypto';
import { getCustomerLabel, getNameKey, toStoredPhone } from '@dayline/core';
import type { ExistingBooking } from '../../../models/imports/bookings/existing';
import { visitInBatches } from '../rows';
import type { ResolvedEntry } from './catalog';
import { groupByKey } from './group';

export interface KeyedEntry extends ResolvedEntry {
  /** Its booking keeps it through every later move, cancellation and edit. */
  clientId: string;
}

/** Gives each entry a `clientId` that is the same in every import. Equal rows are numbered. */
export async function addClientIds(
  entries: ResolvedEntry[],
): Promise<KeyedEntry[]> {
  const keyedEntries: KeyedEntry[] = [];
  const countByHash = new Map<string, number>();
  await visitInBatches(entries, (entry) => {
    const hash = hashEntry(entry);
    const count = (countByHash.get(hash) ?? 0) + 1;
    countByHash.set(hash, count);
    keyedEntries.push({ clientId: `import:${hash}:${count}`, ...entry });
  });
  return keyedEntries;
}

/** Pairs each entry with the booking that it created, or else with one that has its start, service and customer. */
export async function matchExistingBookings(
  entries: KeyedEntry[],
  bookings: ExistingBooking[],
  countryCode: string | null,
): Promise<Map<KeyedEntry, ExistingBooking>> {
  const bookingByEntry = new Map<KeyedEntry, ExistingBooking>();
  const entryByClientId = new Map<string | null, KeyedEntry>(
    entries.map((entry) => [entry.clientId, entry]),
  );
  const otherBookings: ExistingBooking[] = [];
  for (const booking of bookings) {
    const entry = entryByClientId.get(booking.clientId);
    if (entry) bookingByEntry.set(entry, booking);
    else otherBookings.push(booking);
  }

  const entriesByKey = groupByKey(
    entries.filter((entry) => !bookingByEntry.has(entry)),
    ({ startMs, service, name }) => getBookingKey(startMs, service.id, name),
  );
  await visitInBatches(otherBookings, (booking) => {
    const { startMs, serviceId, staffId } = booking;
    const key = getBookingKey(startMs, serviceId, getCustomerLabel(booking));
    const candidates = (entriesByKey.get(key) ?? []).filter(
      (entry) =>
        !bookingByEntry.has(entry) && !isNamesake(entry, booking, countryCode),
    );
    const entry =
      candidates.find(({ staffMember }) => staffMember?.id === staffId) ??
      candidates[0];
    if (entry) bookingByEntry.set(entry, booking);
  });
  return bookingByEntry;
}

function hashEntry({
  startMs,
  service,
  staffMember,
  name,
  phone,
  email,
}: ResolvedEntry): string {
  const key = getBookingKey(startMs, service.id, name);
  return createHash('shake128', { outputLength: 16 })
    .update(JSON.stringify([key, staffMember?.id, phone, email]))
    .digest('base64url');
}

function getBookingKey(
  startMs: number,
  serviceId: string,
  customerName: string,
): string {
  return `${startMs} ${serviceId} ${getNameKey(customerName)}`;
}

/** Tells whether `booking` is another person's. With the same staff member, another number is taken for a correction. */
function isNamesake(
  { email, phone, staffMember }: KeyedEntry,
  { customerEmail, customerPhone, staffId }: ExistingBooking,
  countryCode: string | null,
): boolean {
  if (email && customerEmail) return email !== customerEmail;
  if (!phone || !customerPhone || !staffMember) return false;
  return (
    staffMember.id !== staffId &&
    phone !== toStoredPhone(customerPhone, countryCode)
  );
}
