import { CUSTOMER_IMPORT_FIELDS } from '@dayline/core';
import { readCustomerEntry } from '../../services/imports/customers/entry';
import { readRows } from '../../services/imports/rows';
import { readTable } from '../../services/imports/table';

/** Reads `content` as the dry run of a shop in the US does, with no database. */
export async function readCustomers(content, request = {}) {
  const table = await readTable(
    Buffer.from(content),
    { dryRun: true, ...request },
    { fields: CUSTOMER_IMPORT_FIELDS, requiredFields: ['name'] },
  );
  const { entries, skippedRows } = await readRows(table, (row) =>
    readCustomerEntry(row, 'US'),
  );
  return { ...table.layout, entries, skippedRows };
}

export async function readNames(content, request) {
  const { entries } = await readCustomers(content, request);
  return entries.map(({ name }) => name);
}

/** Returns the `fileProblem` for which `content` is refused. */
export function readFileProblem(content) {
  return readCustomers(content).then(
    () => undefined,
    (error) => error.fileProblem ?? Promise.reject(error),
  );
}
