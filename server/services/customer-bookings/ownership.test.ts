import { beforeEach, describe, expect, it } from 'vitest';
import { routes } from '../../routes';
import { signIn } from '../../test/fixtures/accounts';
import { getBooking } from '../../test/fixtures/bookings';
import { readBody, readIds } from '../../test/client';
import {
  bookAsNewCustomer,
  createLinkedBooking,
  editService,
} from '../../test/fixtures/customer-bookings';
import { createPublishedShop } from '../../test/fixtures/public-page';
import { toRouteCases } from '../../test/route-samples';
import { queueAtShopLock } from '../../test/shop-lock';
import { toInstant, TOMORROW } from '../../test/time';

const DATES = { from: TOMORROW, to: TOMORROW };

const BOOKING_ROUTE_CASES = toRouteCases(
  routes.filter(({ path }) => path.startsWith('/customer/bookings/:id')),
);

let shop;

beforeEach(async () => {
  shop = await createPublishedShop();
});

/** Sends input that is valid for each route of a booking. */
function sendRequest(account, { method, path }, booking) {
  const input = { ...DATES, startAt: toInstant('11:00'), rating: 5 };
  return account[method](path.replace(':id', booking.id), input);
}

describe('a customer in a class', () => {
  let customer;
  let path;
  let otherBooking;

  beforeEach(async () => {
    await editService(shop, { capacity: 5 });
    ({ customer, path } = await bookAsNewCustomer(shop));
    ({ booking: otherBooking } = await bookAsNewCustomer(shop, {
      customerName: 'Ben Okafor',
      customerPhone: '(212) 555-0100',
      note: 'Knee injury',
    }));
  });

  it.each(BOOKING_ROUTE_CASES)(
    'does not find the booking of another attendee with %s',
    async (_, route) => {
      const response = await sendRequest(customer, route, otherBooking);

      expect(response.body).toEqual({
        code: 'not_found',
        message: `Booking ${otherBooking.id} does not exist`,
      });
    },
  );

  it('reads nothing of another attendee in their own responses', async () => {
    const responses = await Promise.all(
      [
        '/customer/bookings',
        path,
        `${path}/slots`,
        `${path}/calendar.ics`,
        shop.pagePath,
        `${shop.pagePath}/slots`,
      ].map((readPath) =>
        customer
          .get(readPath, { ...DATES, serviceId: shop.serviceId })
          .expect(200),
      ),
    );

    const text = responses.map((response) => response.text).join();
    const {
      id,
      customerId,
      customerName,
      customerPhone,
      customerEmail,
      note,
      conversationId,
    } = await getBooking(shop, otherBooking.id);
    const privateValues = [
      id,
      customerId,
      customerName,
      customerPhone,
      customerEmail,
      note,
      conversationId,
    ];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });
});

it('does not treat the owner of the shop as the customer of its bookings', async () => {
  const { path } = await bookAsNewCustomer(shop);

  expect((await shop.owner.account.get(path)).status).toBe(404);
});

describe('a corrected email address', () => {
  let customer;
  let booking;

  beforeEach(async () => {
    customer = await signIn();
    booking = await createLinkedBooking(shop, customer);
  });

  function patchEmail() {
    return shop.owner.patch(`/bookings/${booking.id}`, {
      customerEmail: 'ben@example.com',
    });
  }

  it('removes the booking from the list of the old address', async () => {
    await readBody(patchEmail());

    expect(await readIds(customer.get('/customer/bookings'))).toEqual([]);
  });

  it('stops a cancellation by the old address that waits for the lock', async () => {
    const [, response] = await queueAtShopLock(shop, [
      patchEmail(),
      customer.post(`/customer/bookings/${booking.id}/cancel`),
    ]);

    expect(response.body.code).toBe('not_found');
  });
});
