import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  getBooking,
} from '../../test/fixtures/bookings';
import { readIds, readItems } from '../../test/client';
import {
  createDayOff,
  createShop,
  createStaffMember,
  createWeek,
  setHours,
} from '../../test/fixtures/shops';
import { setClock } from '../../test/test-server';
import { toInstant, TODAY } from '../../test/time';

function listConflictIds(shop) {
  return readIds(shop.owner.get('/booking-conflicts'));
}

describe('booking conflicts', () => {
  it('are the bookings outside the new hours, earliest first', async () => {
    const shop = await createShop();
    const late = await createBooking(shop, { startAt: toInstant('11:00') });
    await createBooking(shop, { startAt: toInstant('10:00') });
    const early = await createBooking(shop, { startAt: toInstant('09:00') });

    await setHours(shop, createWeek(10, 11));

    expect(await listConflictIds(shop)).toEqual([early.id, late.id]);
  });

  it('of a personal day off are that person’s bookings', async () => {
    const shop = await createShop();
    await createBooking(shop);
    const { id: staffId } = await createStaffMember(shop);
    const booking = await createBooking(shop, { staffId });

    await createDayOff(shop, { staffId });

    expect(await readItems(shop.owner.get('/booking-conflicts'))).toEqual([
      { ...booking, events: undefined, customerSummary: undefined },
    ]);
  });

  it('exclude a booking with the staff member of one and the start of another', async () => {
    const shop = await createShop();
    const early = await createBooking(shop, { startAt: toInstant('09:00') });
    const { startAt } = await createBooking(shop);
    const { id: staffId } = await createStaffMember(shop);
    const onDayOff = await createBooking(shop, { staffId, startAt });

    await setHours(shop, createWeek(10, 12));
    await createDayOff(shop, { staffId });

    expect(await listConflictIds(shop)).toEqual([early.id, onDayOff.id]);
  });

  it('include a booking in progress that started on yesterday’s day off', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop, {
      startAt: toInstant('23:30', TODAY),
      overrideHours: true,
    });
    await createDayOff(shop, { startDate: TODAY, endDate: TODAY });

    setClock(toInstant('00:15'));

    expect(await listConflictIds(shop)).toEqual([booking.id]);
  });

  it('are neither cancelled nor moved', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop);

    await createDayOff(shop);

    expect(await getBooking(shop, booking.id)).toEqual(booking);
  });

  it('exclude a cancelled booking', async () => {
    const shop = await createShop();
    await cancelBooking(shop, await createBooking(shop));

    await createDayOff(shop);

    expect(await listConflictIds(shop)).toEqual([]);
  });

  it('exclude a booking that has ended', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop);
    setClock(booking.endAt);

    await createDayOff(shop);

    expect(await listConflictIds(shop)).toEqual([]);
  });
});
