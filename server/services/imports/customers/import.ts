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
import { PREVIEW_ROW_COUNT, readRows } from '../rows';
import { readTable } from '../table';
import { applyEntries, type ImportOutcome } from './apply';
import { readCustomerEntry, type CustomerEntry } from './entry';

export async function importCustomers(
  context: ShopContext,
  request: ImportCustomersRequest,
  file: Buffer,
): Promise<CustomerImportResult> {
  const table = await readTable(file, request, {
    fields: CUSTOMER_IMPORT_FIELDS,
    requiredFields: ['name'],
  });
  const { entries, skippedRows } = await readRows(table, (row) =>
    readCustomerEntry(row, context.shop.countryCode),
  );
  const outcome = request.dryRun
    ? await importEntries(context, entries, request)
    : await withShopLock(context, (context) =>
        importEntries(context, entries, request),
      );
  const previewRows = entries
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ rowNumber, name, phone, email, notes }) => ({
      rowNumber,
      name,
      phone,
      email,
      notes,
    }));
  return { ...table.layout, ...outcome, skippedRows, previewRows };
}

async function importEntries(
  { database, shop, clock }: ShopContext,
  entries: CustomerEntry[],
  { dryRun }: ImportCustomersRequest,
): Promise<ImportOutcome> {
  const index = await loadProfileIndex(database, shop.id);
  const outcome = await applyEntries(index, entries, {
    shopId: shop.id,
    createdAt: toTimestamp(clock.getNowMs()),
  });
  if (!dryRun) {
    await raiseMemoryLimits(database);
    await index.saveChanges(database, shop.id);
    await updateShopStatistics(database, outcome.createdCount);
  }
  return outcome;
}
