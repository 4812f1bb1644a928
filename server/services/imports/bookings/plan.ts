import {
  listBookableStaff,
  MAX_OCCUPIED_MS,
  toWallClock,
  type Interval,
  type SkippedRow,
  type StaffMember,
} from '@dayline/core';
import { selectOccupyingBookings } from '../../../models/bookings/scheduled';
import { selectExistingBookings } from '../../../models/imports/bookings/existing';
import { selectServices } from '../../../models/services';
import { selectStaff } from '../../../models/staff';
import type { ShopContext } from '../../context';
import { requireShopCalendar } from '../../lookups';
import { mapRows, RowError, visitInBatches } from '../rows';
import { BookingCalendar } from './calendar';
import { getEntryTerms, indexCatalog, resolveNames } from './catalog';
import type { BookingEntry } from './entry';
import {
  addClientIds,
  matchExistingBookings,
  type KeyedEntry,
} from './repeats';

export interface AssignedEntry extends KeyedEntry {
  assignee: Pick<StaffMember, 'id' | 'displayName'>;
}

export interface BookingPlan {
  newEntries: AssignedEntry[];
  /** Those for which the shop already has a booking. */
  unchangedEntries: AssignedEntry[];
  skippedRows: SkippedRow[];
}

/** Decides which of `entries` become bookings, and who takes each. It writes nothing. */
export async function planBookings(
  context: ShopContext,
  entries: BookingEntry[],
): Promise<BookingPlan> {
  const { database, shop } = context;
  const staff = await selectStaff(database, shop.id);
  const catalog = indexCatalog(await selectServices(database, shop.id), staff);
  const resolved = await mapRows(entries, getEntryName, (entry) =>
    resolveNames(catalog, entry),
  );
  const keyedEntries = await addClientIds(resolved.entries);

  const interval = getAffectedInterval(context, entries);
  const existingBookings = await selectExistingBookings(database, shop.id, {
    interval,
    clientIds: keyedEntries.map(({ clientId }) => clientId),
  });
  const bookingByEntry = await matchExistingBookings(
    keyedEntries,
    existingBookings,
    shop.countryCode,
  );

  const calendar = await loadCalendar(context, interval);
  const unmatchedEntries = keyedEntries.filter(
    (entry) => !bookingByEntry.has(entry),
  );
  const assigned = await mapRows(
    sortForAssignment(unmatchedEntries),
    getEntryName,
    (entry) => assignEntry(calendar, staff, entry),
  );
  return {
    newEntries: assigned.entries,
    unchangedEntries: [...bookingByEntry].map(([entry, booking]) => ({
      assignee: { id: booking.staffId, displayName: booking.staffName },
      ...entry,
    })),
    skippedRows: [...resolved.skippedRows, ...assigned.skippedRows],
  };
}

function getEntryName({ name }: BookingEntry): string {
  return name;
}

/** Returns the interval that holds the start of every booking that can overlap one of `entries`. */
function getAffectedInterval(
  { clock }: ShopContext,
  entries: BookingEntry[],
): Interval {
  let firstStartMs = clock.getNowMs();
  let lastStartMs = firstStartMs;
  for (const { startMs } of entries) {
    firstStartMs = Math.min(firstStartMs, startMs);
    lastStartMs = Math.max(lastStartMs, startMs);
  }
  return {
    startMs: firstStartMs - MAX_OCCUPIED_MS,
    endMs: lastStartMs + MAX_OCCUPIED_MS,
  };
}

async function loadCalendar(
  context: ShopContext,
  interval: Interval,
): Promise<BookingCalendar> {
  const { database, shop } = context;
  const { timezone } = shop;
  const { staff, schedule } = await requireShopCalendar(context, {
    from: toWallClock(interval.startMs, timezone).date,
    to: toWallClock(interval.endMs, timezone).date,
  });
  const bookings = await selectOccupyingBookings(database, shop.id, {
    staffIds: staff.map(({ id }) => id),
    interval,
  });
  const calendar = new BookingCalendar(schedule);
  await visitInBatches(bookings, (booking) => calendar.addBooking(booking));
  return calendar;
}

/** Puts the rows for Anyone last, so that none of them takes the person whom a later row names. */
function sortForAssignment(entries: KeyedEntry[]): KeyedEntry[] {
  return [
    ...entries.filter(({ staffMember }) => staffMember),
    ...entries.filter(({ staffMember }) => !staffMember),
  ];
}

/** Adds `entry` to `calendar`, or skips its row. */
function assignEntry(
  calendar: BookingCalendar,
  staff: StaffMember[],
  entry: KeyedEntry,
): AssignedEntry {
  const { service, startMs, partySize } = entry;
  const candidates = listCandidates(staff, entry);
  const staffIds = candidates.map(({ id }) => id);
  const { durationMin, bufferMin } = getEntryTerms(entry);
  const staffId = calendar.chooseStaff({
    service: {
      id: service.id,
      capacity: service.capacity,
      durationMin,
      bufferMin,
    },
    staffIds,
    startMs,
    partySize,
  });
  const assignee = candidates.find(({ id }) => id === staffId);
  if (!assignee) throw new RowError('slot_taken');

  calendar.addBooking({
    staffId: assignee.id,
    serviceId: service.id,
    status: 'confirmed',
    startMs,
    durationMin,
    bufferMin,
    partySize,
  });
  return { assignee, ...entry };
}

/** Lists who may take `entry` if they are free, or skips its row. */
function listCandidates(
  staff: StaffMember[],
  { service, staffMember, partySize }: KeyedEntry,
): StaffMember[] {
  const bookableStaff = listBookableStaff(service, staff);
  if (bookableStaff.length === 0) {
    throw new RowError('not_bookable', 'service', service.name);
  }
  if (staffMember && !bookableStaff.includes(staffMember)) {
    throw new RowError('not_bookable', 'staff', staffMember.displayName);
  }
  if (partySize > service.capacity) {
    throw new RowError('invalid_value', 'partySize', String(partySize));
  }
  return staffMember ? [staffMember] : bookableStaff;
}
