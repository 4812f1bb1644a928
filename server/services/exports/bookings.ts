import {
  createWallClockConverter,
  getCustomerLabel,
  getDecimalCount,
  getUtcDate,
  toMajorUnits,
  toTimestamp,
  type BookingExportQuery,
  type BookingStatus,
} from '@dayline/core';
import {
  selectBookingIds,
  selectExportedBookings,
  type ExportedBooking,
} from '../../models/exports';
import { toDateFilter } from '../bookings/read';
import type { ShopContext } from '../context';
import { FileStream } from '../results';
import { generateCsv, type CsvColumns } from './csv';

const LABEL_BY_STATUS: Record<BookingStatus, string> = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  declined: 'Declined',
  cancelled_by_shop: 'Cancelled by shop',
  cancelled_by_customer: 'Cancelled by customer',
  completed: 'Completed',
  no_show: 'No-show',
};

export async function exportBookings(
  { database, shop }: ShopContext,
  query: BookingExportQuery,
): Promise<FileStream> {
  const { timezone } = shop;
  const ids = await selectBookingIds(
    database,
    shop.id,
    toDateFilter(query, timezone),
  );
  const chunks = generateCsv(
    {
      columns: createColumns(timezone, query.decimalComma ? ',' : '.'),
      ids,
      selectRows: (batchIds) => selectExportedBookings(database, batchIds),
    },
    query,
  );
  return new FileStream({ fileName: 'bookings.csv', chunks });
}

function createColumns(
  timezone: string,
  decimalSeparator: string,
): CsvColumns<ExportedBooking> {
  const toWallClockMs = createWallClockConverter(timezone);
  return {
    Date: ({ startMs }) => getUtcDate(toWallClockMs(startMs)),
    Time: ({ startMs }) => toTimestamp(toWallClockMs(startMs)).slice(11, 16),
    Customer: getCustomerLabel,
    Phone: ({ customerPhone }) => customerPhone,
    Email: ({ customerEmail }) => customerEmail,
    Service: ({ serviceName }) => serviceName,
    Staff: ({ staffName }) => staffName,
    Minutes: ({ durationMin }) => durationMin,
    'Party size': ({ partySize }) => partySize,
    Price: ({ priceMinor, currency }) =>
      toMajorUnits(priceMinor, currency)
        .toFixed(getDecimalCount(currency))
        .replace('.', decimalSeparator),
    Currency: ({ currency }) => currency,
    Status: ({ status }) => LABEL_BY_STATUS[status],
    Source: ({ source }) => (source === 'customer' ? 'Online' : 'Shop'),
    Note: ({ note }) => note,
  };
}
