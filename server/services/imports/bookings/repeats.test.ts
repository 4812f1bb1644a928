import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  postReschedule,
} from '../../../test/fixtures/bookings';
import { readBody } from '../../../test/client';
import {
  importRows,
  listBookings,
} from '../../../test/imports/bookings/requests';
import {
  addMember,
  createShop,
  createStaffMember,
} from '../../../test/fixtures/shops';
import { expectNoChange } from '../../../test/stored-state';
import { toInstant, YESTERDAY } from '../../../test/time';

/** A class has free seats, so the capacity rule cannot be what stops a repeat. */
function createClassShop() {
  return createShop({ capacity: 10 });
}

async function expectUnchanged(shop, rows) {
  const result = await expectNoChange(() => importRows(shop, rows));
  expect(result.unchangedCount).toBe(rows.length);
}

describe('a second import of a file', () => {
  it('changes nothing, whoever sends it and in whatever order', async () => {
    const shop = await createClassShop();
    const rows = [
      {},
      {},
      { email: 'ava@mail.example', date: '2030-07-01' },
      { name: 'Ben Ito', phone: '202 555 0101' },
    ];
    await importRows(shop, rows);

    await expectUnchanged(
      { owner: await addMember(shop, 'manager') },
      rows.toReversed(),
    );
  });

  it.each([YESTERDAY, '2030-07-01'])(
    'changes nothing after its booking moved to %s',
    async (date) => {
      const shop = await createClassShop();
      await importRows(shop, [{}]);
      const [booking] = await listBookings(shop);
      const startAt = toInstant('09:00', date);
      await readBody(
        postReschedule(shop, booking, { startAt, overrideWindow: true }),
      );

      await expectUnchanged(shop, [{}]);
    },
  );

  it('changes nothing after its booking was cancelled', async () => {
    const shop = await createClassShop();
    await importRows(shop, [{}]);
    const [booking] = await listBookings(shop);
    await cancelBooking(shop, booking);

    await expectUnchanged(shop, [{}]);
  });

  it("changes nothing after its booking's details were corrected", async () => {
    const shop = await createClassShop();
    await importRows(shop, [{ note: 'Patch test' }]);
    const [{ id }] = await listBookings(shop);
    await readBody(
      shop.owner.patch(`/bookings/${id}`, {
        customerName: 'Eva Chen',
        note: '',
      }),
    );

    await expectUnchanged(shop, [{ note: 'Patch test' }]);
  });

  it('changes nothing if it now has more columns', async () => {
    const shop = await createClassShop();
    await createStaffMember(shop);
    await importRows(shop, [{}]);

    await expectUnchanged(shop, [{ staff: 'Noor', phone: '202 555 0101' }]);
  });

  it('adds a row that is new, even if it equals another', async () => {
    const shop = await createClassShop();
    await importRows(shop, [{}]);

    const result = await importRows(shop, [{ name: 'Ben Ito' }, {}, {}]);

    expect(result).toMatchObject({ createdCount: 2, unchangedCount: 1 });
  });
});

describe('a booking that the team entered', () => {
  it('is not imported again', async () => {
    const shop = await createClassShop();
    await createBooking(shop, { customerEmail: 'ava@mail.example' });

    await expectUnchanged(shop, [{ name: 'AVA CHEN' }]);
  });

  it('does not stand for a row with another email address', async () => {
    const shop = await createClassShop();
    await createBooking(shop, { customerEmail: 'ava@mail.example' });

    const result = await importRows(shop, [{ email: 'chen@mail.example' }]);

    expect(result.createdCount).toBe(1);
  });

  it('does not stand for a row with another phone number and staff member', async () => {
    const shop = await createShop();
    await createBooking(shop, { customerPhone: '202 555 0101' });
    await createStaffMember(shop);

    const result = await importRows(shop, [
      { phone: '202 555 0199', staff: 'Noor' },
    ]);

    expect(result.createdCount).toBe(1);
  });

  it('stands for the row with its staff member first', async () => {
    const shop = await createShop();
    const noor = await createStaffMember(shop);
    await createStaffMember(shop, { displayName: 'Sam' });
    await createBooking(shop, { staffId: noor.id });

    const result = await importRows(shop, [
      { staff: 'Sam' },
      { staff: 'Noor' },
    ]);

    expect(result).toMatchObject({ createdCount: 1, unchangedCount: 1 });
  });
});
