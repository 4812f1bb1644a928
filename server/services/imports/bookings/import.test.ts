import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  createPendingBooking,
} from '../../../test/fixtures/bookings';
import {
  importFile,
  importRows,
  listBookings,
  listBookingValues,
  postRows,
} from '../../../test/imports/bookings/requests';
import { readSample } from '../../../test/imports/files';
import { queueAtShopLock, runDuringLockWait } from '../../../test/shop-lock';
import {
  createService,
  createShop,
  createStaffMember,
  suspendShop,
} from '../../../test/fixtures/shops';
import { expectNoChange } from '../../../test/stored-state';
import { executeSql } from '../../../test/test-server';
import { toInstant, TOMORROW } from '../../../test/time';

async function createSampleShop() {
  const shop = await createShop({ capacity: 2 });
  const facial = await createService(shop, {
    name: 'Crème facial',
    capacity: 2,
  });
  const serviceIds = [shop.serviceId, facial.id];
  const noor = await createStaffMember(shop, {
    displayName: 'Noor Haddad',
    serviceIds,
  });
  await createStaffMember(shop, { displayName: 'Zoë Martin', serviceIds });
  return { ...shop, staffId: noor.id };
}

async function exportBookings(shop) {
  const { text } = await shop.owner.get('/exports/bookings.csv');
  return text;
}

describe('importBookings', () => {
  it.each(['sample.csv', 'sample.xlsx'])(
    'imports %s with no mapping',
    async (fileName) => {
      const shop = await createSampleShop();

      await importFile(shop, readSample(`bookings/${fileName}`));

      expect(await listBookings(shop)).toMatchObject([
        {
          startAt: toInstant('09:00'),
          customerName: 'Ava Chen',
          customerPhone: '(202) 555-0101',
          customerEmail: 'ava.chen@mail.example',
          staffName: 'Noor Haddad',
          note: 'Prefers mornings, no fragrance',
        },
        {
          startAt: toInstant('14:10'),
          customerName: 'José Núñez',
          staffName: 'Zoë Martin',
        },
        {
          startAt: toInstant('11:00', '2030-06-25'),
          serviceName: 'Crème facial',
          partySize: 2,
        },
        { startAt: toInstant('16:45', '2030-07-01'), customerName: 'Ava Chen' },
      ]);
    },
  );

  it("imports the upcoming bookings of another shop's export", async () => {
    const source = await createSampleShop();
    const { staffId } = source;
    const fields = {
      customerName: '=Zoë 王',
      customerPhone: '+44 20 7946 0101',
      customerEmail: 'zoe@mail.example',
      partySize: 2,
      note: '- patch test,\n- "6N"',
    };
    await cancelBooking(source, await createBooking(source, { staffId }));
    await createBooking(source, { staffId, ...fields });
    await createPendingBooking(source, {
      staffId,
      startAt: toInstant('11:00'),
    });
    const shop = await createSampleShop();

    await importFile(shop, await exportBookings(source));

    expect(await listBookings(shop)).toMatchObject([
      { ...fields, startAt: toInstant('10:00'), staffName: 'Noor Haddad' },
      { startAt: toInstant('11:00'), status: 'confirmed' },
    ]);
  });

  it('reports every row once, in the order of the file', async () => {
    const shop = await createShop();
    await createStaffMember(shop);
    await importRows(shop, [{ staff: 'Noor' }]);

    const result = await importRows(shop, [
      { staff: 'Noor' },
      { staff: 'Noor', name: 'Ben Ito' },
      { service: 'Massage' },
      { date: 'soon' },
      { staff: 'noor', time: '11:00', service: 'HAIRCUT' },
    ]);

    const names = {
      customerName: 'Ava Chen',
      serviceName: 'Haircut',
      staffName: 'Noor',
    };
    expect(result).toMatchObject({
      createdCount: 1,
      updatedCount: 0,
      unchangedCount: 1,
      skippedRows: [{ rowNumber: 3 }, { rowNumber: 4 }, { rowNumber: 5 }],
      previewRows: [
        { ...names, rowNumber: 2, startAt: toInstant('10:00') },
        { ...names, rowNumber: 6, startAt: toInstant('11:00') },
      ],
    });
  });

  it('gives the same result in a dry run, which stores nothing', async () => {
    const shop = await createSampleShop();
    const file = readSample('bookings/sample.csv');

    const preview = await expectNoChange(() =>
      importFile(shop, file, { dryRun: true }),
    );

    expect(await importFile(shop, file)).toEqual(preview);
  });

  it('creates no profile and no user for a skipped row', async () => {
    const shop = await createShop();
    await createBooking(shop);

    await expectNoChange(() =>
      importRows(shop, [
        { name: 'Ben Ito', email: 'ben@mail.example' },
        { name: 'Cy Park', email: 'cy@mail.example', service: 'Massage' },
      ]),
    );
  });

  it.each([true, false])(
    'refuses a suspended shop with dryRun %s',
    async (dryRun) => {
      const shop = await createShop();
      await suspendShop(shop);

      const response = await postRows(shop, [{}], { dryRun });

      expect(response.body.code).toBe('booking_not_allowed');
    },
  );

  it('does not double-book between concurrent imports', async () => {
    const shop = await createShop();

    await queueAtShopLock(shop, [
      postRows(shop, [{}]),
      postRows(shop, [{ name: 'Ben Ito' }]),
    ]);

    expect(await listBookingValues(shop, 'customerName')).toEqual(['Ava Chen']);
  });

  it('uses a timezone that was set during its wait for the lock', async () => {
    const shop = await createShop();

    await runDuringLockWait(shop, postRows(shop, [{}]), () =>
      executeSql(`update shops set timezone = 'UTC'`),
    );

    expect(await listBookingValues(shop, 'startAt')).toEqual([
      `${TOMORROW}T10:00:00.000Z`,
    ]);
  });

  it('uses a currency that was set during its wait for the lock', async () => {
    const shop = await createShop();

    await runDuringLockWait(shop, postRows(shop, [{ price: '55' }]), () =>
      executeSql(`update shops set currency = 'JPY'`),
    );

    expect(await listBookingValues(shop, 'priceMinor')).toEqual([55]);
  });
});
