import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  createBookings,
  createPendingBooking,
} from '../../test/fixtures/bookings';
import { readBody, readIds } from '../../test/client';
import {
  createService,
  createShop,
  createStaffMember,
  createWeek,
  setHours,
} from '../../test/fixtures/shops';
import { setClock } from '../../test/test-server';
import { TODAY, toInstant, TOMORROW } from '../../test/time';

function listIds(shop, query) {
  return readIds(shop.owner.get('/bookings', query));
}

describe('listing bookings', () => {
  it('orders them by start', async () => {
    const shop = await createShop();
    const later = await createBooking(shop, { startAt: toInstant('11:00') });
    const earlier = await createBooking(shop, { startAt: toInstant('09:00') });

    expect(await listIds(shop)).toEqual([earlier.id, later.id]);
    expect(await listIds(shop, { order: 'desc' })).toEqual([
      later.id,
      earlier.id,
    ]);
  });

  it('omits those of another shop, even when filtered by its staff member', async () => {
    const { staffId } = await createBooking(await createShop());

    expect(await listIds(await createShop(), { staffId })).toEqual([]);
  });

  it('gives each booking its own events with includeEvents', async () => {
    const shop = await createShop();
    const cancelled = await cancelBooking(
      shop,
      await createBooking(shop, { startAt: toInstant('09:00') }),
    );
    const confirmed = await createBooking(shop, {
      startAt: toInstant('11:00'),
    });

    const { items } = await readBody(
      shop.owner.get('/bookings', { includeEvents: true }),
    );

    expect(items).toEqual([cancelled, confirmed]);
    expect(items.map(({ events }) => events.length)).toEqual([2, 1]);
  });

  it('omits the events by default', async () => {
    const shop = await createShop();
    await createBooking(shop);

    const { items } = await readBody(shop.owner.get('/bookings'));

    expect(items[0]).not.toHaveProperty('events');
  });

  it('filters by several statuses', async () => {
    const shop = await createShop();
    const pending = await createPendingBooking(shop, {
      startAt: toInstant('09:00'),
    });
    const cancelled = await cancelBooking(shop, await createBooking(shop));
    await createBooking(shop);

    const ids = await listIds(shop, {
      status: 'pending,cancelled_by_customer',
    });

    expect(ids).toEqual([pending.id, cancelled.id]);
  });

  it('applies the other filters to each of several statuses', async () => {
    const shop = await createShop();
    await createBooking(shop);
    const { id: staffId } = await createStaffMember(shop);
    const booking = await createBooking(shop, { staffId });

    const ids = await listIds(shop, { staffId, status: 'pending,confirmed' });

    expect(ids).toEqual([booking.id]);
  });

  it('filters by staff member', async () => {
    const shop = await createShop();
    await createBooking(shop);
    const { id: staffId } = await createStaffMember(shop);
    const booking = await createBooking(shop, { staffId });

    expect(await listIds(shop, { staffId })).toEqual([booking.id]);
  });

  it('filters by service', async () => {
    const shop = await createShop();
    await createBooking(shop, { startAt: toInstant('09:00') });
    const { id: serviceId } = await createService(shop);
    const booking = await createBooking(shop, { serviceId });

    expect(await listIds(shop, { serviceId })).toEqual([booking.id]);
  });

  it('omits ended and cancelled bookings when upcoming is true', async () => {
    const shop = await createShop();
    await createBooking(shop, { startAt: toInstant('09:00') });
    const running = await createBooking(shop, { startAt: toInstant('10:00') });
    const later = await createBooking(shop, { startAt: toInstant('11:00') });
    await cancelBooking(shop, later);
    setClock(toInstant('10:30'));

    expect(await listIds(shop, { upcoming: true })).toEqual([running.id]);
  });

  it('omits a booking in progress when ended is true', async () => {
    const shop = await createShop();
    const ended = await createBooking(shop, { startAt: toInstant('09:00') });
    await createBooking(shop, { startAt: toInstant('10:00') });
    setClock(toInstant('10:00'));

    expect(await listIds(shop, { ended: true })).toEqual([ended.id]);
  });

  it('reads from and to as inclusive dates in the shop’s timezone', async () => {
    const shop = await createShop();
    await setHours(shop, createWeek(0, 24));
    await createBooking(shop, { startAt: toInstant('23:00', TODAY) });
    const first = await createBooking(shop, { startAt: toInstant('00:00') });
    const last = await createBooking(shop, { startAt: toInstant('23:00') });
    await createBooking(shop, { startAt: last.endAt });

    const ids = await listIds(shop, { from: TOMORROW, to: TOMORROW });

    expect(ids).toEqual([first.id, last.id]);
  });
});

describe('paging', () => {
  async function listPages(shop, query) {
    const pages = [];
    let cursor;
    do {
      const page = await readBody(
        shop.owner.get('/bookings', { ...query, cursor }),
      );
      pages.push(page.items.map((booking) => booking.id));
      cursor = page.nextCursor;
    } while (cursor !== null);
    return pages;
  }

  it.each(['asc', 'desc'])(
    'visits bookings that share a start once in order %s',
    async (order) => {
      const shop = await createShop({ capacity: 4 });
      await createBookings(shop, { count: 4, startAt: toInstant('10:00') });
      await createBookings(shop, { count: 4, startAt: toInstant('09:00') });

      const pages = await listPages(shop, { order, limit: 3 });

      expect(pages.map((page) => page.length)).toEqual([3, 3, 2]);
      expect(pages.flat()).toEqual(await listIds(shop, { order }));
    },
  );

  it.each(['asc', 'desc'])(
    'merges several statuses in order %s',
    async (order) => {
      const shop = await createShop({ capacity: 2 });
      for (const time of ['10:00', '11:00', '09:00']) {
        await createBooking(shop, { startAt: toInstant(time) });
        await createPendingBooking(shop, { startAt: toInstant(time) });
      }

      const pages = await listPages(shop, {
        status: 'pending,confirmed',
        order,
        limit: 1,
      });

      expect(pages.flat()).toEqual(await listIds(shop, { order }));
    },
  );

  it('gives a full last page no cursor', async () => {
    const shop = await createShop({ capacity: 2 });
    await createBookings(shop, { count: 2 });

    expect(await listPages(shop, { limit: 2 })).toHaveLength(1);
  });

  it('repeats nothing when a booking is added before the cursor', async () => {
    const shop = await createShop();
    await createBooking(shop, { startAt: toInstant('10:00') });
    const last = await createBooking(shop, { startAt: toInstant('11:00') });
    const { nextCursor } = await readBody(
      shop.owner.get('/bookings', { limit: 1 }),
    );
    await createBooking(shop, { startAt: toInstant('09:00') });

    expect(await listIds(shop, { cursor: nextCursor })).toEqual([last.id]);
  });
});

describe('searching', () => {
  it.each([
    ['okaf', { customerName: 'Ben Okafor' }],
    ['ÉLODIE', { customerName: 'élodie Roux' }],
    ['jose', { customerName: 'José Núñez' }],
    ['ose nun', { customerName: 'José Núñez' }],
    ['n o', { customerName: 'Ben Okafor' }],
    ['Søren', { customerName: 'Soren Holm' }],
    ['O’Br', { customerName: "Tess O'Brien" }],
    ['iß', { customerName: 'Jan Weiss' }],
    ['％', { customerName: '100% Hair' }],
    ['KA', { customerName: 'Ben Okafor' }],
    ['r', { customerName: 'Ben Okafor' }],
    ['Él', { customerName: 'élodie Roux' }],
    ['小龙', { customerName: '李小龙' }],
    ['%', { customerName: '100% Hair' }],
    ['_', { customerName: 'ben_okafor' }],
    ['\\', { customerName: 'Ben\\Eva' }],
    ['54', { customerName: 'Studio 54' }],
    ['5550100', { customerPhone: '(212) 555-0100' }],
    ['212-555', { customerPhone: '2125550100' }],
    ['+1 212 555 0100', { customerPhone: '(212) 555-0100' }],
    ['+1 212 555', { customerPhone: '(212) 555-0100' }],
    ['\u202d212 555\u202c', { customerPhone: '(212) 555-0100' }],
    ['(212) 555-0100', { customerPhone: '+12125550100' }],
  ])('for "%s" finds only %j', async (q, customer) => {
    const shop = await createShop({ capacity: 2 });
    await createBooking(shop, {
      customerName: 'Ava Chen',
      customerPhone: '917 333 0177',
    });
    const booking = await createBooking(shop, customer);

    expect(await listIds(shop, { q })).toEqual([booking.id]);
    expect(await listIds(shop, { q, from: TODAY })).toEqual([booking.id]);
  });

  it.each(['aa', 'ac', 'eh', 'chen ava', 'ava hen'])(
    'does not match "%s" to a name in which these letters are not consecutive',
    async (q) => {
      const shop = await createShop();
      await createBooking(shop, { customerName: 'Ava Chen' });

      expect(await listIds(shop, { q })).toEqual([]);
    },
  );

  it('does not match the digits in a name against phone numbers', async () => {
    const shop = await createShop();
    await createBooking(shop, { customerPhone: '212 555 0100' });

    expect(await listIds(shop, { q: 'Room 212' })).toEqual([]);
  });
});
