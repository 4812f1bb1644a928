import { MAX_DATE } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { cancelBooking, createBooking } from '../../test/fixtures/bookings';
import {
  createConversation,
  patchCustomerEmail,
  sendMessage,
} from '../../test/fixtures/chat';
import {
  readBody,
  readIds,
  readItems,
  sendInParallel,
} from '../../test/client';
import {
  createCustomerBooking,
  createLinkedBooking,
  editService,
} from '../../test/fixtures/customer-bookings';
import { readPageIds } from '../../test/paging';
import { createPublishedShop } from '../../test/fixtures/public-page';
import {
  createVisit,
  editReview,
  postReview,
} from '../../test/fixtures/reviews';
import { createWeek, setHours } from '../../test/fixtures/shops';
import { executeSql, setClock } from '../../test/test-server';
import { toInstant } from '../../test/time';

const LIST_PATH = '/customer/bookings';

let shop;
let customer;

beforeEach(async () => {
  shop = await createPublishedShop();
  customer = await signIn();
});

describe('the list of bookings', () => {
  function bookAt(time, bookedShop = shop) {
    return createCustomerBooking(bookedShop, customer, {
      startAt: toInstant(time),
    });
  }

  function listIds(period) {
    return readIds(customer.get(LIST_PATH, { period }));
  }

  it('holds those of every shop, latest first', async () => {
    const earlier = await bookAt('09:00');
    const later = await bookAt('10:00', await createPublishedShop());

    expect(await listIds()).toEqual([later.id, earlier.id]);
  });

  it('has those that have not ended as upcoming, earliest first', async () => {
    const later = await bookAt('11:00');
    const inProgress = await bookAt('10:00');
    await bookAt('09:00');
    setClock(toInstant('10:30'));

    expect(await listIds('upcoming')).toEqual([inProgress.id, later.id]);
  });

  it('has the ended and the cancelled ones as past, latest first', async () => {
    const ended = await bookAt('09:00');
    await bookAt('10:00');
    const cancelled = await cancelBooking(shop, await bookAt('11:00'));
    setClock(ended.endAt);

    expect(await listIds('past')).toEqual([cancelled.id, ended.id]);
  });

  it.each(['upcoming', undefined])(
    'pages through bookings that share a start for period %s',
    async (period) => {
      await editService(shop, { capacity: 3 });
      await sendInParallel(3, () => bookAt('10:00'));
      const ids = await listIds(period);

      const pages = await readPageIds(customer, LIST_PATH, {
        period,
        limit: 2,
      });

      expect(pages).toEqual([ids.slice(0, 2), ids.slice(2)]);
    },
  );

  it('holds a booking that the team entered before the address had signed in', async () => {
    const { id } = await createBooking(shop, {
      customerEmail: 'Ben@Example.com',
    });

    const newCustomer = await signIn('ben@example.com');

    expect(await readIds(newCustomer.get(LIST_PATH))).toEqual([id]);
  });

  it('holds a booking that ends after MAX_DATE', async () => {
    await setHours(shop, createWeek(18, 19));

    const { id } = await createLinkedBooking(shop, customer, {
      startAt: `${MAX_DATE}T23:00:00Z`,
      overrideWindow: true,
    });

    expect(await listIds()).toEqual([id]);
  });
});

describe.each([
  [
    'by its id',
    (account, { id }) => readBody(account.get(`${LIST_PATH}/${id}`)),
  ],
  [
    'in the list',
    async (account) => (await readItems(account.get(LIST_PATH)))[0],
  ],
])('a booking %s', (_, readBooking) => {
  it('has the note that its customer wrote', async () => {
    const booking = await createCustomerBooking(shop, customer, {
      note: 'First visit',
    });

    expect((await readBooking(customer, booking)).note).toBe('First visit');
  });

  it('omits the note that the team wrote', async () => {
    const booking = await createLinkedBooking(shop, customer, {
      note: 'Owes $20',
    });

    expect((await readBooking(customer, booking)).note).toBe('');
  });

  it('has the unread count of the customer, not that of the shop', async () => {
    const booking = await createCustomerBooking(shop, customer);
    await executeSql(
      'update conversations set customer_unread_count = 2, shop_unread_count = 5',
    );

    expect((await readBooking(customer, booking)).unreadCount).toBe(2);
  });

  it('has no unread count of the customer before a corrected address', async () => {
    const conversation = await createConversation({ shop });
    await sendMessage(shop.owner, conversation);
    await readBody(patchCustomerEmail(conversation, customer.user.email));

    const { unreadCount } = await readBooking(customer, conversation.booking);

    expect(unreadCount).toBe(0);
  });

  it('has its review, without telling that the shop hid it', async () => {
    const visit = await createVisit(shop);
    const createdReview = await readBody(postReview(visit, { rating: 2 }));
    await editReview(shop, createdReview, { hidden: true, reply: 'Sorry' });

    const { review } = await readBooking(visit.customer, visit.booking);

    expect(review).toMatchObject({ rating: 2, reply: 'Sorry' });
    expect(review).not.toHaveProperty('hidden');
  });
});

it('serves a booking as a calendar file that may not be cached', async () => {
  const { id } = await createCustomerBooking(shop, customer);

  const response = await customer.get(`${LIST_PATH}/${id}/calendar.ics`);

  expect(response.headers).toMatchObject({
    'content-type': 'text/calendar; charset=utf-8',
    'cache-control': 'no-store',
  });
  expect(response.text).toContain('DTSTART:20300604T140000Z');
});
