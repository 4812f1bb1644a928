import {
  createWallClockConverter,
  getUtcDate,
  type ExportQuery,
} from '@dayline/core';
import {
  selectExportedProfiles,
  selectProfileIds,
  type ExportedProfile,
} from '../../models/exports';
import type { ShopContext } from '../context';
import { FileStream } from '../results';
import { generateCsv, type CsvColumns } from './csv';

export async function exportCustomers(
  { database, shop }: ShopContext,
  query: ExportQuery,
): Promise<FileStream> {
  const chunks = generateCsv(
    {
      columns: createColumns(shop.timezone),
      ids: await selectProfileIds(database, shop.id),
      selectRows: (ids) => selectExportedProfiles(database, shop.id, ids),
    },
    query,
  );
  return new FileStream({ fileName: 'customers.csv', chunks });
}

function createColumns(timezone: string): CsvColumns<ExportedProfile> {
  const toWallClockMs = createWallClockConverter(timezone);
  return {
    Name: ({ name }) => name,
    Phone: ({ phone }) => phone,
    Email: ({ email }) => email,
    Notes: ({ notes }) => notes,
    Blocked: ({ blocked }) => (blocked ? 'Yes' : 'No'),
    Visits: ({ visitCount }) => visitCount,
    'Last visit': ({ lastVisitAt }) =>
      lastVisitAt && getUtcDate(toWallClockMs(Date.parse(lastVisitAt))),
    'Dayline ID': ({ id }) => id,
  };
}
