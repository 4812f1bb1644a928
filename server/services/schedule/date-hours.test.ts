import { describe, expect, it } from 'vitest';
import {
  createBooking,
  listSlotTimes,
  readSlotTimes,
} from '../../test/fixtures/bookings';
import { createClient, readBody, readIds, readItems } from '../../test/client';
import { createPublishedShop } from '../../test/fixtures/public-page';
import {
  createRange,
  putDateHours,
  setDateHours,
} from '../../test/fixtures/schedules';
import {
  createDayOff,
  createShop,
  createStaffMember,
  createWeek,
  setHours,
} from '../../test/fixtures/shops';
import { TODAY, TOMORROW, YESTERDAY } from '../../test/time';

const USUAL_TIMES = ['09:00', '10:00', '11:00'];
const EXTENDED_TIMES = [...USUAL_TIMES, '12:00', '13:00'];

function listDateHours(shop, query) {
  return readItems(shop.owner.get('/date-hours', query));
}

describe('PUT /date-hours', () => {
  it('stores and returns the ranges earliest first', async () => {
    const shop = await createShop();
    const ranges = [createRange(9, 12), createRange(14, 16)];
    const expected = {
      staffId: null,
      date: TOMORROW,
      ranges,
      workingStaffIds: null,
    };

    const saved = await setDateHours(shop, { ranges: ranges.toReversed() });

    expect(saved).toEqual(expected);
    expect(await listDateHours(shop)).toEqual([expected]);
  });

  it('replaces the earlier hours of that date whole', async () => {
    const shop = await createShop();
    await setDateHours(shop, { workingStaffIds: [shop.staffId] });

    const saved = await setDateHours(shop, { ranges: [createRange(7, 8)] });

    expect(await listDateHours(shop)).toEqual([saved]);
  });

  it('restores the weekly hours for empty ranges', async () => {
    const shop = await createShop();
    await setDateHours(shop);

    await setDateHours(shop, { ranges: [] });

    expect(await listSlotTimes(shop)).toEqual(USUAL_TIMES);
  });

  it('keeps the hours of another shop when it restores the shop’s', async () => {
    const otherShop = await createShop();
    const otherHours = await setDateHours(otherShop);

    await setDateHours(await createShop(), { ranges: [] });

    expect(await listDateHours(otherShop)).toEqual([otherHours]);
  });

  it('keeps the hours of another date when it restores one', async () => {
    const shop = await createShop();
    const todayHours = await setDateHours(shop, { date: TODAY });

    await setDateHours(shop, { date: TOMORROW, ranges: [] });

    expect(await listDateHours(shop)).toEqual([todayHours]);
  });

  it('keeps a person’s hours when it restores the shop’s', async () => {
    const shop = await createShop();
    await setDateHours(shop);
    const personal = await setDateHours(shop, { staffId: shop.staffId });

    await setDateHours(shop, { ranges: [] });

    expect(await listDateHours(shop)).toEqual([personal]);
  });

  it.each([
    [
      'three ranges',
      [createRange(7, 8), createRange(9, 10), createRange(11, 12)],
    ],
    ['overlapping ranges', [createRange(9, 12), createRange(11, 14)]],
    ['a range that closes when it opens', [createRange(9, 9)]],
  ])('refuses %s', async (_name, ranges) => {
    const { owner } = await createShop();

    expect((await putDateHours(owner, { ranges })).status).toBe(400);
  });

  it('refuses workingStaffIds for a person', async () => {
    const { owner, staffId } = await createShop();

    const response = await putDateHours(owner, {
      staffId,
      workingStaffIds: [staffId],
    });

    expect(response.status).toBe(400);
  });
});

describe('GET /date-hours', () => {
  it('lists the dates of the range in order', async () => {
    const shop = await createShop();
    for (const date of ['2030-06-05', TOMORROW, TODAY, YESTERDAY]) {
      await setDateHours(shop, { date });
    }

    const items = await listDateHours(shop, { from: TODAY, to: TOMORROW });

    expect(items.map(({ date }) => date)).toEqual([TODAY, TOMORROW]);
  });
});

describe('the shop’s hours for a date', () => {
  it('replace the slots of that date, for the team and for customers', async () => {
    const shop = await createPublishedShop();
    const query = { serviceId: shop.serviceId, from: TOMORROW, to: TOMORROW };

    await setDateHours(shop, { ranges: [createRange(11, 13)] });

    const publicSlots = createClient().get(
      `/public/shops/${shop.slug}/slots`,
      query,
    );
    expect(await listSlotTimes(shop)).toEqual(['11:00', '12:00']);
    expect(await readSlotTimes(publicSlots)).toEqual(['11:00', '12:00']);
  });

  it('leave the same weekday of the next week', async () => {
    const shop = await createShop();

    await setDateHours(shop);

    const nextWeek = { from: '2030-06-11', to: '2030-06-11' };
    expect(await listSlotTimes(shop, nextWeek)).toEqual(USUAL_TIMES);
  });

  it('give way to a day off', async () => {
    const shop = await createShop();
    await createDayOff(shop);

    await setDateHours(shop);

    expect(await listSlotTimes(shop)).toEqual([]);
  });

  it('apply whole to workingStaffIds, whatever their weekly hours', async () => {
    const shop = await createShop();
    await setHours(shop, createWeek(10, 11), shop.staffId);

    await setDateHours(shop, { workingStaffIds: [shop.staffId] });

    expect(await listSlotTimes(shop)).toEqual(EXTENDED_TIMES);
  });

  it('leave the usual hours to someone outside workingStaffIds', async () => {
    const shop = await createShop();

    await setDateHours(shop, { workingStaffIds: [] });

    expect(await listSlotTimes(shop)).toEqual(USUAL_TIMES);
  });

  it('skip the hour that daylight saving omits', async () => {
    const shop = await createShop();
    const date = '2031-03-09';

    await setDateHours(shop, { date, ranges: [createRange(1, 5)] });

    expect(await listSlotTimes(shop, { from: date, to: date })).toEqual([
      '01:00',
      '03:00',
      '04:00',
    ]);
  });

  it('make a booking outside them a conflict', async () => {
    const shop = await createShop();
    const { id } = await createBooking(shop);

    await setDateHours(shop, { ranges: [createRange(9, 10)] });

    expect(await readIds(shop.owner.get('/booking-conflicts'))).toEqual([id]);
  });

  it('are the working time in insights', async () => {
    const shop = await createShop();
    await createBooking(shop);
    await setDateHours(shop);

    const insights = await readBody(
      shop.owner.get('/insights', { from: TOMORROW, to: TOMORROW }),
    );

    expect(insights).toMatchObject({ workingMin: 300, filledMin: 60 });
  });
});

describe('a person’s hours for a date', () => {
  it('count only within the shop’s', async () => {
    const shop = await createShop();

    await setDateHours(shop, {
      staffId: shop.staffId,
      ranges: [createRange(11, 15)],
    });

    expect(await listSlotTimes(shop)).toEqual(['11:00']);
  });

  it('give way to their day off', async () => {
    const shop = await createShop();
    await createDayOff(shop, { staffId: shop.staffId });

    await setDateHours(shop, { staffId: shop.staffId });

    expect(await listSlotTimes(shop)).toEqual([]);
  });
});

describe('deleting a staff member', () => {
  it('removes them from the hours of every date', async () => {
    const shop = await createShop();
    const { id: staffId } = await createStaffMember(shop);
    await setDateHours(shop, { staffId });
    await setDateHours(shop, { workingStaffIds: [shop.staffId, staffId] });

    await readBody(shop.owner.delete(`/staff/${staffId}`));

    expect(await listDateHours(shop)).toMatchObject([
      { staffId: null, workingStaffIds: [shop.staffId] },
    ]);
  });
});
