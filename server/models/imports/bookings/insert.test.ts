import { randomUUID } from 'node:crypto';
import { getBookingTerms } from '@dayline/core';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createShop, SERVICE_FIELDS } from '../../../test/fixtures/shops';
import { dependencies } from '../../../test/test-server';
import { NOW } from '../../../test/time';
import { withTransaction } from '../../database';
import { insertImportedBookings } from './insert';

const ROW_COUNT = 1000;

function insertBookings(database, shop, count) {
  const bookings = Array.from({ length: count }, () => ({
    ...getBookingTerms({ ...SERVICE_FIELDS, id: shop.serviceId }, 1),
    id: randomUUID(),
    staffId: shop.staffId,
    customerName: '',
    suppliedProfileFields: [],
    startAt: NOW,
    partySize: 1,
    note: '',
  }));
  return insertImportedBookings(database, bookings, {
    shopId: shop.id,
    currency: 'USD',
    updatedAt: NOW,
    actorId: shop.owner.user.id,
  });
}

async function countScannedRows(database) {
  const { rows } = await database.execute(
    sql`select seq_tup_read from pg_stat_xact_user_tables where relname = 'bookings'`,
  );
  return Number(rows[0].seq_tup_read);
}

describe('insertImportedBookings', () => {
  it('does not scan the table for each row on a connection that saw it small', async () => {
    const shop = await createShop();

    const scannedRowCount = await withTransaction(
      dependencies.pool,
      async (database) => {
        await insertBookings(database, shop, 1);
        await database.execute(sql`analyze bookings`);
        await insertBookings(database, shop, 10);
        const countBefore = await countScannedRows(database);
        await insertBookings(database, shop, ROW_COUNT);
        return (await countScannedRows(database)) - countBefore;
      },
    );

    expect(scannedRowCount).toBeLessThan(10 * ROW_COUNT);
  });
});
