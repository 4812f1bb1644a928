import {
  CUSTOMER_IMPORT_FIELDS,
  toTimestamp,
  type CustomerImportResult,
  type ImportCustomersRequest,
} from '@dayline/core';
import {
  raiseMemoryLimits,
  updateShopStatistics,
} from '../../../models/imports/bulk-write';
import type { ShopContext } from '../../context';
import { loadProfileIndex } from '../../customers/profile-index';
import { withShopLock } from '../../shop-lock';
import {
  PREVIEW_ROW_COUNT,
  readRows,
  type ImportRow,
  type MappedRows,
} from '../rows';
import { readTable, type ImportTable } from '../table';
import { applyEntries, sumOutcomes, type ImportOutcome } from './apply';
import { readCustomerEntry, type CustomerEntry } from './entry';

/** PostgreSQL writes the profiles of one chunk while the next is read and matched. */
export const CHUNK_ROW_COUNT = 10_000;

type RowsResult = Omit<CustomerImportResult, keyof ImportTable['layout']>;

export async function importCustomers(
  context: ShopContext,
  request: ImportCustomersRequest,
  file: Buffer,
): Promise<CustomerImportResult> {
  const table = await readTable(file, request, {
    fields: CUSTOMER_IMPORT_FIELDS,
    requiredFields: ['name'],
  });
  const result = request.dryRun
    ? await importRows(context, table, request)
    : await withShopLock(context, async (context) => {
        await raiseMemoryLimits(context.database);
        const result = await importRows(context, table, request);
        await updateShopStatistics(context.database, result.createdCount);
        return result;
      });
  return { ...table.layout, ...result };
}

async function importRows(
  { database, shop, clock }: ShopContext,
  table: ImportTable,
  { dryRun }: ImportCustomersRequest,
): Promise<RowsResult> {
  const index = await loadProfileIndex(database, shop.id);
  const options = { shopId: shop.id, createdAt: toTimestamp(clock.getNowMs()) };
  const saveChanges = async (): Promise<void> => {
    if (!dryRun) await index.saveChanges(database, shop.id);
  };
  // Without ids, the entries with an address are matched first, so they need no later chunk.
  const hasIds = table.layout.columns.some(
    ({ field }) => field === 'profileId',
  );
  const isDeferred = ({ email }: CustomerEntry): boolean =>
    hasIds || email === null;

  const chunks: MappedRows<CustomerEntry>[] = [];
  const outcomes: ImportOutcome[] = [];

  async function matchEntries(entries: CustomerEntry[]): Promise<void> {
    outcomes.push(await applyEntries(index, entries, options));
  }

  async function matchChunk(rows: ImportRow[]): Promise<void> {
    const chunk = await readRows({ ...table, rows }, (row) =>
      readCustomerEntry(row, shop.countryCode),
    );
    chunks.push(chunk);
    await matchEntries(chunk.entries.filter((entry) => !isDeferred(entry)));
  }

  for (let start = 0; start < table.rows.length; start += CHUNK_ROW_COUNT) {
    const rows = table.rows.slice(start, start + CHUNK_ROW_COUNT);
    await waitForBoth(saveChanges(), matchChunk(rows));
  }
  const entries = chunks.flatMap((chunk) => chunk.entries);
  await waitForBoth(saveChanges(), matchEntries(entries.filter(isDeferred)));
  await saveChanges();

  return {
    ...sumOutcomes(outcomes),
    skippedRows: chunks.flatMap((chunk) => chunk.skippedRows),
    previewRows: entries.slice(0, PREVIEW_ROW_COUNT).map(toPreviewRow),
  };
}

/** Unlike `Promise.all`, it never rejects while `write` could still send a statement after the rollback. */
async function waitForBoth(
  write: Promise<void>,
  match: Promise<void>,
): Promise<void> {
  await Promise.allSettled([write, match]);
  await Promise.all([write, match]);
}

function toPreviewRow(entry: CustomerEntry): RowsResult['previewRows'][number] {
  const { rowNumber, name, phone, email, notes } = entry;
  return { rowNumber, name, phone, email, notes };
}
