import { describe, expect, it } from 'vitest';
import { cancelBooking, createBooking } from '../../test/fixtures/bookings';
import { readBody } from '../../test/client';
import { createShop, createWeek, setHours } from '../../test/fixtures/shops';
import { TODAY, toInstant } from '../../test/time';

async function readLines(shop, query) {
  const { text } = await shop.owner.get('/exports/bookings.csv', query);
  return text.split('\r\n').slice(1, -1);
}

describe('GET /exports/bookings.csv', () => {
  it('is a CSV download that no cache stores', async () => {
    const shop = await createShop();

    const { headers } = await shop.owner.get('/exports/bookings.csv');

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': expect.stringMatching(
        /^attachment; .*bookings\.csv/,
      ),
      'cache-control': 'no-store',
    });
  });

  it("holds only a byte-order mark and the header when all bookings are another shop's", async () => {
    await createBooking(await createShop());
    const shop = await createShop();

    const { text } = await shop.owner.get('/exports/bookings.csv');

    expect(text).toBe(
      '\uFEFFDate,Time,Customer,Phone,Email,Service,Staff,Minutes,Party size,Price,Currency,Status,Source,Note\r\n',
    );
  });

  it("lists the bookings by start, in the shop's timezone", async () => {
    const shop = await createShop();
    const { staffName } = await createBooking(shop, {
      customerName: 'Zoë 王',
      customerEmail: 'zoe@mail.example',
      note: 'Says "hi",\ntwice',
    });
    await cancelBooking(
      shop,
      await createBooking(shop, { startAt: toInstant('09:00') }),
    );

    expect(await readLines(shop)).toEqual([
      `2030-06-04,09:00,Ava Chen,,,Haircut,${staffName},60,1,40.00,USD,Cancelled by customer,Shop,`,
      `2030-06-04,10:00,Zoë 王,,zoe@mail.example,Haircut,${staffName},60,1,40.00,USD,Confirmed,Shop,"Says ""hi"",\ntwice"`,
    ]);
  });

  it('keeps a formula text', async () => {
    const shop = await createShop();
    await createBooking(shop, {
      customerName: '=1+1',
      customerPhone: '+12025550101',
    });

    expect(await readLines(shop)).toEqual([
      expect.stringContaining(",'=1+1,'+12025550101,"),
    ]);
  });

  it('ends a range at local midnight', async () => {
    const shop = await createShop();
    await setHours(shop, createWeek(0, 24));
    await createBooking(shop, { startAt: toInstant('23:00', TODAY) });
    await createBooking(shop, { startAt: toInstant('00:00') });

    expect(await readLines(shop, { from: TODAY, to: TODAY })).toEqual([
      expect.stringMatching(/^2030-06-03,23:00,/),
    ]);
  });

  it('uses semicolons and decimal commas with decimalComma', async () => {
    const shop = await createShop();
    await createBooking(shop);

    expect(await readLines(shop, { decimalComma: true })).toEqual([
      expect.stringContaining(';40,00;USD;'),
    ]);
  });

  it.each([
    ['JPY', '4000'],
    ['KWD', '4.000'],
  ])('writes 4000 minor units of %s as %s', async (currency, price) => {
    const shop = await createShop();
    await readBody(shop.owner.patch('', { currency }));
    await readBody(
      shop.owner.patch(`/services/${shop.serviceId}`, { priceMinor: 4000 }),
    );
    await createBooking(shop);

    expect(await readLines(shop)).toEqual([
      expect.stringContaining(`,${price},${currency},`),
    ]);
  });
});
