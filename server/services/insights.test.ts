import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  postStatus,
} from '../test/fixtures/bookings';
import { readBody } from '../test/client';
import { listProfiles } from '../test/fixtures/customers';
import {
  createService,
  createShop,
  createStaffMember,
  createWeek,
  setHours,
} from '../test/fixtures/shops';
import { setClock } from '../test/test-server';
import { toInstant, TOMORROW } from '../test/time';

/** In New York, the clocks go from 02:00 to 03:00 on that Sunday. */
const WEEKEND = { from: '2030-03-09', to: '2030-03-10' };

/** Mia's haircut costs $40 for 60 minutes; Noor's yoga $15 a person for 60, plus a buffer of 30. */
const BOOKINGS = [
  ['2030-03-09T04:00Z', 'haircut', 'Ava', 'completed'], // Friday 23:00
  ['2030-03-09T05:00Z', 'haircut', 'Ava', 'completed'], // Saturday 00:00
  ['2030-03-10T04:00Z', 'haircut', 'Ben', 'completed'], // Saturday 23:00
  ['2030-03-10T06:00Z', 'yoga', 'Cy', 'completed', 2], // Sunday 01:00
  ['2030-03-10T06:00Z', 'yoga', 'Di', 'completed'], // Sunday 01:00
  ['2030-03-10T07:00Z', 'haircut', 'Cy', 'completed'], // Sunday 03:00
  ['2030-03-10T14:00Z', 'haircut', 'Eve', 'no_show'], // Sunday 10:00
  ['2030-03-10T15:00Z', 'haircut', 'Eve', 'cancelled_by_customer'], // Sunday 11:00
  ['2030-03-10T16:00Z', 'haircut', 'Eve', 'confirmed'], // Sunday 12:00
  ['2030-03-11T03:00Z', 'haircut', 'Ben', 'completed'], // Sunday 23:00
  ['2030-03-11T04:00Z', 'haircut', 'Di', 'completed'], // Monday 00:00
];

async function createBookedShop() {
  const shop = await createShop();
  await setHours(shop, createWeek(0, 24));
  await readBody(
    shop.owner.patch(`/staff/${shop.staffId}`, { displayName: 'Mia' }),
  );
  const noor = await createStaffMember(shop);
  const yoga = await createService(shop, {
    name: 'Yoga',
    priceMinor: 1500,
    capacity: 5,
    bufferMin: 30,
    staffIds: [noor.id],
  });
  const idsByKind = {
    haircut: { serviceId: shop.serviceId, staffId: shop.staffId },
    yoga: { serviceId: yoga.id, staffId: noor.id },
  };
  for (const [start, kind, customerName, status, partySize] of BOOKINGS) {
    const booking = await createBooking(shop, {
      ...idsByKind[kind],
      startAt: new Date(start).toISOString(),
      customerName,
      customerEmail: `${customerName}@mail.example`,
      partySize,
      overrideWindow: true,
    });
    if (status !== 'confirmed')
      await readBody(postStatus(shop, booking, { status }));
  }
  return { ...shop, noor, yoga };
}

function getInsights(shop, range = WEEKEND) {
  return readBody(shop.owner.get('/insights', range));
}

async function findProfileId(shop, name) {
  const profiles = await listProfiles(shop);
  return profiles.find((profile) => profile.name === name).id;
}

describe('GET /insights', () => {
  it('gives the figures of a weekend with a daylight-saving change', async () => {
    const shop = await createBookedShop();

    expect(await getInsights(shop)).toEqual({
      revenueMinor: 4 * 4000 + 3 * 1500,
      completedCount: 6,
      bookingCount: 8,
      unmarkedCount: 1,
      noShowCount: 1,
      noShowRate: 1 / 7,
      workingMin: (24 + 23) * 60 + 23 * 60,
      filledMin: 5 * 60 + 90,
      filledRate: 390 / 4200,
      customerCount: 4,
      returningCount: 2,
      returningRate: 0.5,
      days: [
        { date: '2030-03-09', revenueMinor: 8000, completedCount: 2 },
        { date: '2030-03-10', revenueMinor: 12_500, completedCount: 4 },
      ],
      services: [
        {
          id: shop.serviceId,
          name: 'Haircut',
          revenueMinor: 16_000,
          completedCount: 4,
        },
        {
          id: shop.yoga.id,
          name: 'Yoga',
          revenueMinor: 4500,
          completedCount: 2,
        },
      ],
      staff: [
        {
          id: shop.staffId,
          name: 'Mia',
          revenueMinor: 16_000,
          completedCount: 4,
        },
        {
          id: shop.noor.id,
          name: 'Noor',
          revenueMinor: 4500,
          completedCount: 2,
        },
      ],
      busyHours: [
        { weekday: 0, hour: 1, bookingCount: 2 },
        { weekday: 0, hour: 3, bookingCount: 1 },
        { weekday: 0, hour: 10, bookingCount: 1 },
        { weekday: 0, hour: 12, bookingCount: 1 },
        { weekday: 0, hour: 23, bookingCount: 1 },
        { weekday: 6, hour: 0, bookingCount: 1 },
        { weekday: 6, hour: 23, bookingCount: 1 },
      ],
      firstBookingDate: '2030-03-08',
    });
  });

  it('keeps the figures of a deleted service and staff member', async () => {
    const shop = await createBookedShop();
    const expectedInsights = await getInsights(shop);

    await readBody(shop.owner.delete(`/services/${shop.yoga.id}`));
    await readBody(shop.owner.delete(`/staff/${shop.noor.id}`));

    expect(await getInsights(shop)).toEqual(expectedInsights);
  });

  it('counts no working time of a deleted staff member after their last booking', async () => {
    const shop = await createBookedShop();
    const monday = { from: '2030-03-11', to: '2030-03-11' };

    await readBody(shop.owner.delete(`/staff/${shop.noor.id}`));

    expect(await getInsights(shop, monday)).toMatchObject({
      workingMin: 24 * 60,
    });
  });

  it('changes only the customer figures when a customer is erased', async () => {
    const shop = await createBookedShop();
    const previousInsights = await getInsights(shop);

    await readBody(
      shop.owner.delete(`/customers/${await findProfileId(shop, 'Ben')}`),
    );

    expect(await getInsights(shop)).toEqual({
      ...previousInsights,
      customerCount: 3,
      returningCount: 1,
      returningRate: 1 / 3,
    });
  });

  it('counts merged profiles as one customer', async () => {
    const shop = await createBookedShop();

    await readBody(
      shop.owner.post(`/customers/${await findProfileId(shop, 'Cy')}/merge`, {
        duplicateId: await findProfileId(shop, 'Ava'),
      }),
    );

    expect(await getInsights(shop)).toMatchObject({
      customerCount: 3,
      returningCount: 2,
    });
  });

  it('does not take a cancelled booking for the first one', async () => {
    const shop = await createShop();
    await cancelBooking(shop, await createBooking(shop));

    expect(
      await getInsights(shop, { from: TOMORROW, to: TOMORROW }),
    ).toMatchObject({ firstBookingDate: null, workingMin: 0 });
  });

  it('counts a booking as unmarked only once it has ended', async () => {
    const shop = await createShop();
    await createBooking(shop, { startAt: toInstant('09:00') });
    await createBooking(shop, { startAt: toInstant('10:00') });
    setClock(toInstant('10:00'));

    expect(
      await getInsights(shop, { from: TOMORROW, to: TOMORROW }),
    ).toMatchObject({ unmarkedCount: 1 });
  });

  it("gives a new shop no rates and none of another shop's bookings", async () => {
    await createBookedShop();

    expect(await getInsights(await createShop())).toMatchObject({
      bookingCount: 0,
      noShowRate: null,
      filledRate: null,
      returningRate: null,
      firstBookingDate: null,
    });
  });

  it.each([
    ['2032-01-01', 200],
    ['2032-01-02', 400],
    ['2029-12-31', 400],
  ])('answers a range from 2030-01-01 to %s with %i', async (to, status) => {
    const shop = await createShop();

    const response = await shop.owner.get('/insights', {
      from: '2030-01-01',
      to,
    });

    expect(response.status).toBe(status);
  });
});

describe('GET /insights with untilCurrentTime', () => {
  const query = { from: WEEKEND.to, to: WEEKEND.to, untilCurrentTime: true };

  it('ends an earlier date at the same wall-clock time', async () => {
    const shop = await createBookedShop();
    setClock(toInstant('04:00'));

    expect(await getInsights(shop, query)).toMatchObject({
      revenueMinor: 3 * 1500 + 4000,
      bookingCount: 3,
      workingMin: 2 * 3 * 60,
      filledMin: 90 + 60,
    });
  });

  it('ignores the outcome of a booking that was in progress at that time', async () => {
    const shop = await createBookedShop();
    setClock(toInstant('23:30'));

    expect(await getInsights(shop, query)).toMatchObject({
      bookingCount: 6,
      completedCount: 3,
      unmarkedCount: 1,
      customerCount: 2,
    });
  });

  it("counts today's booking as soon as it is marked completed", async () => {
    const shop = await createBookedShop();
    setClock('2030-03-10T23:00:00-04:00');

    expect(await getInsights(shop, query)).toMatchObject({
      completedCount: 4,
      customerCount: 3,
    });
  });

  it('leaves out a booking that starts later today', async () => {
    const shop = await createBookedShop();
    setClock('2030-03-10T22:59:00-04:00');

    expect(await getInsights(shop, query)).toMatchObject({ bookingCount: 5 });
  });
});
