import { describe, expect, it } from 'vitest';
import { createBooking } from '../../test/fixtures/bookings';
import { readBody, readIds } from '../../test/client';
import { createTimeBlock } from '../../test/fixtures/schedules';
import {
  createDayOff,
  createShop,
  createStaffMember,
} from '../../test/fixtures/shops';
import { toInstant, TODAY } from '../../test/time';

function createTimes(startTime, endTime) {
  return { startAt: toInstant(startTime), endAt: toInstant(endTime) };
}

function listConflictIds(shop) {
  return readIds(shop.owner.get('/booking-conflicts'));
}

describe('a booking placed over a time block', () => {
  /** The booking takes 10:00 to 11:00, and its buffer until 11:15. */
  async function bookOverBlock() {
    const shop = await createShop({ bufferMin: 15 });
    const block = await createTimeBlock(shop, createTimes('10:00', '10:30'));
    const booking = await createBooking(shop, { overrideHours: true });
    return { shop, block, booking };
  }

  function moveBlock(shop, { id }, times) {
    return readBody(shop.owner.patch(`/time-blocks/${id}`, times));
  }

  it('is a conflict once a second block overlaps its buffer', async () => {
    const { shop, booking } = await bookOverBlock();

    await createTimeBlock(shop, createTimes('11:10', '12:00'));

    expect(await listConflictIds(shop)).toEqual([booking.id]);
  });

  it('is a conflict once another block moves onto it', async () => {
    const { shop, booking } = await bookOverBlock();
    const otherBlock = await createTimeBlock(shop);

    await moveBlock(shop, otherBlock, createTimes('10:30', '11:00'));

    expect(await listConflictIds(shop)).toEqual([booking.id]);
  });

  it('is no conflict when its block moves within it', async () => {
    const { shop, block } = await bookOverBlock();

    await moveBlock(shop, block, createTimes('10:30', '11:00'));

    expect(await listConflictIds(shop)).toEqual([]);
  });

  it('is no conflict through a block that starts at its end', async () => {
    const { shop } = await bookOverBlock();

    await createTimeBlock(shop, createTimes('11:15', '12:00'));

    expect(await listConflictIds(shop)).toEqual([]);
  });

  it('is no conflict through a colleague’s block', async () => {
    const { shop } = await bookOverBlock();
    const { id: staffId } = await createStaffMember(shop);

    await createTimeBlock(shop, { ...createTimes('10:00', '11:00'), staffId });

    expect(await listConflictIds(shop)).toEqual([]);
  });
});

describe('a booking placed on a day off', () => {
  async function bookOnDayOff() {
    const shop = await createShop();
    const dayOff = await createDayOff(shop, { staffId: shop.staffId });
    const booking = await createBooking(shop, { overrideHours: true });
    return { shop, dayOff, booking };
  }

  it('is a conflict once the shop also closes that day', async () => {
    const { shop, booking } = await bookOnDayOff();

    await createDayOff(shop);

    expect(await listConflictIds(shop)).toEqual([booking.id]);
  });

  it('is a conflict once another day off is extended to it', async () => {
    const { shop, dayOff, booking } = await bookOnDayOff();
    const { id } = await createDayOff(shop, {
      startDate: TODAY,
      endDate: TODAY,
    });

    await readBody(
      shop.owner.patch(`/days-off/${id}`, { endDate: dayOff.endDate }),
    );

    expect(await listConflictIds(shop)).toEqual([booking.id]);
  });

  it('is no conflict when another shop closes that day', async () => {
    const { shop } = await bookOnDayOff();

    await createDayOff(await createShop());

    expect(await listConflictIds(shop)).toEqual([]);
  });

  it('is no conflict when its day off is extended', async () => {
    const { shop, dayOff } = await bookOnDayOff();

    await readBody(
      shop.owner.patch(`/days-off/${dayOff.id}`, { startDate: TODAY }),
    );

    expect(await listConflictIds(shop)).toEqual([]);
  });
});
