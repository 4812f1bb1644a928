import {
  toTimestamp,
  type BookingImportResult,
  type ImportBookingsRequest,
  type SkippedRow,
} from '@dayline/core';
import {
  raiseMemoryLimits,
  updateShopStatistics,
} from '../../../models/imports/bulk-write';
import { requireUnsuspendedShop } from '../../bookings/slots';
import type { ShopContext } from '../../context';
import { loadProfileIndex } from '../../customers/profile-index';
import { withShopLock } from '../../shop-lock';
import { findNameMismatch } from '../profiles';
import { PREVIEW_ROW_COUNT, readRows } from '../rows';
import { isWalkInContact, linkProfiles } from './customers';
import { readBookingEntry, type BookingEntry } from './entry';
import { readBookingFile, type BookingFile } from './file';
import { planBookings, type AssignedEntry } from './plan';
import { saveBookings } from './save';
import { createPriceReader } from './terms';

interface FileEntries {
  entries: BookingEntry[];
  skippedRows: SkippedRow[];
}

type ImportOutcome = Omit<
  BookingImportResult,
  keyof BookingFile['table']['layout'] | 'ambiguousDate'
>;

export async function importBookings(
  context: ShopContext,
  request: ImportBookingsRequest,
  file: Buffer,
): Promise<BookingImportResult> {
  const { timezone, currency } = context.shop;
  const bookingFile = await readBookingFile(file, request);
  const fileEntries = await readEntries(context, bookingFile);
  const outcome = request.dryRun
    ? await importEntries(context, fileEntries, request)
    : await withShopLock(context, async (context) => {
        // Either can have changed during the wait for the lock.
        const currentEntries =
          context.shop.timezone === timezone &&
          context.shop.currency === currency
            ? fileEntries
            : await readEntries(context, bookingFile);
        return importEntries(context, currentEntries, request);
      });
  const { table, ambiguousDate } = bookingFile;
  return { ...table.layout, ...outcome, ambiguousDate };
}

function readEntries(
  { shop: { timezone, countryCode, currency }, clock }: ShopContext,
  { table, starts, dateOrder }: BookingFile,
): Promise<FileEntries> {
  const options = {
    ...starts,
    dateOrder,
    timezone,
    countryCode,
    nowMs: clock.getNowMs(),
    readPriceMinor: createPriceReader(currency),
    contactCache: new Map(),
  };
  return readRows(table, (row) => readBookingEntry(row, options));
}

async function importEntries(
  context: ShopContext,
  { entries, skippedRows }: FileEntries,
  { dryRun }: ImportBookingsRequest,
): Promise<ImportOutcome> {
  const { database, shop, clock } = context;
  requireUnsuspendedShop(shop);
  const plan = await planBookings(context, entries);
  const { newEntries, unchangedEntries } = plan;
  const index = await loadProfileIndex(database, shop.id);
  const now = toTimestamp(clock.getNowMs());
  const namedEntries = newEntries.filter((entry) => !isWalkInContact(entry));
  const linkByEntry = await linkProfiles(index, namedEntries, now);
  if (!dryRun) {
    await raiseMemoryLimits(database);
    await index.saveChanges(database, shop.id);
    await saveBookings(context, newEntries, linkByEntry);
    await updateShopStatistics(database, newEntries.length);
  }

  const nameMismatches = [...linkByEntry].flatMap(
    ([entry, { profile }]) => findNameMismatch(entry, profile) ?? [],
  );
  return {
    createdCount: newEntries.length,
    updatedCount: 0,
    unchangedCount: unchangedEntries.length,
    skippedRows: sortByRowNumber([...skippedRows, ...plan.skippedRows]),
    nameMismatches: sortByRowNumber(nameMismatches),
    previewRows: listPreviewRows([...newEntries, ...unchangedEntries]),
  };
}

function listPreviewRows(
  entries: AssignedEntry[],
): BookingImportResult['previewRows'] {
  return sortByRowNumber(entries)
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ rowNumber, name, service, assignee, startMs }) => ({
      rowNumber,
      customerName: name,
      serviceName: service.name,
      staffName: assignee.displayName,
      startAt: toTimestamp(startMs),
    }));
}

function sortByRowNumber<Row extends { rowNumber: number }>(
  rows: Row[],
): Row[] {
  return [...rows].sort((left, right) => left.rowNumber - right.rowNumber);
}
