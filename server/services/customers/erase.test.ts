import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import {
  createBooking,
  getBooking,
  postStatus,
} from '../../test/fixtures/bookings';
import { createMessagePhoto, sendMessage } from '../../test/fixtures/chat';
import { readBody, readItems } from '../../test/client';
import { createCustomerBooking } from '../../test/fixtures/customer-bookings';
import {
  AVA,
  BEN,
  bookContact,
  createHighCapacityShop,
  createPastBooking,
  mergeProfiles,
  toBookingFields,
} from '../../test/fixtures/customer-links';
import {
  createProfile,
  editProfile,
  listProfiles,
} from '../../test/fixtures/customers';
import { listJobs, runJobs } from '../../test/fixtures/notifications';
import { getPublic } from '../../test/fixtures/public-page';
import { editReview, postReview } from '../../test/fixtures/reviews';
import { addMember, createShop } from '../../test/fixtures/shops';
import {
  listReceivedData,
  openSocket,
  waitForDeliveries,
} from '../../test/socket';
import { expectNoChange } from '../../test/stored-state';
import {
  dumpDatabase,
  executeSql,
  listPhotoFiles,
} from '../../test/test-server';
import { toInstant, YESTERDAY } from '../../test/time';

let shop;
let booking;

beforeEach(async () => {
  shop = await createHighCapacityShop();
  booking = await createPastBooking(shop, toBookingFields(AVA));
});

function deleteCustomer() {
  return shop.owner.delete(`/customers/${booking.customerProfileId}`);
}

/** Returns the names of the tables in which any column holds one of `values`. */
async function listTablesWith(values) {
  return Object.entries(await dumpDatabase())
    .filter(([, rows]) => {
      const text = JSON.stringify(rows).toLowerCase();
      return values.some((value) => text.includes(value.toLowerCase()));
    })
    .map(([name]) => name)
    .sort();
}

async function reviewVisit(customer, text, reply) {
  const review = await readBody(postReview({ customer, booking }, { text }));
  await editReview(shop, review, { reply });
}

/** Stores "private" in each text about `customer`, and gives them the alias `BEN`. */
async function useEveryFeature(customer) {
  const profileId = booking.customerProfileId;
  await editProfile(shop, profileId, { notes: 'private notes' });
  await mergeProfiles(shop, profileId, (await createProfile(shop, BEN)).id);
  const ownBooking = await createCustomerBooking(shop, customer, {
    note: 'private note',
  });
  await readBody(
    postStatus(shop, ownBooking, {
      status: 'cancelled_by_shop',
      reason: 'private reason',
    }),
  );
  const conversation = { id: booking.conversationId, shop, customer };
  const { id: photoId } = await createMessagePhoto(conversation);
  await sendMessage(customer, conversation, { text: 'private text', photoId });
  await reviewVisit(customer, 'private review', 'private reply');
}

describe('erasing a customer', () => {
  it('is refused while they have an upcoming booking', async () => {
    await bookContact(shop, AVA);

    const response = await expectNoChange(deleteCustomer);

    expect(response.body.code).toBe('has_future_bookings');
  });

  it('leaves nothing of them in any table, job or file but their own account', async () => {
    const photoFiles = await listPhotoFiles();
    const customer = await signIn(AVA.email);
    await useEveryFeature(customer);
    const values = [
      ...Object.values(AVA),
      ...Object.values(BEN),
      customer.user.id,
      'private',
    ];
    const accountTables = ['rate_limits', 'sessions', 'users'];
    const listShopTables = async () =>
      (await listTablesWith(values)).filter(
        (name) => !accountTables.includes(name),
      );
    expect(await listShopTables()).toEqual([
      'booking_events',
      'bookings',
      'conversations',
      'customer_aliases',
      'customer_profiles',
      'messages',
      'reviews',
    ]);

    await readBody(deleteCustomer());

    expect(await listShopTables()).toEqual([]);
    expect(await listJobs()).toEqual([]);
    expect(await listPhotoFiles()).toEqual(photoFiles);
    expect(await readItems(customer.get('/customer/bookings'))).toEqual([]);
  });

  it('deletes the user that only typing their address created', async () => {
    await readBody(deleteCustomer());

    expect(await listTablesWith(Object.values(AVA))).toEqual([]);
  });

  it('deletes their messages about a booking that went to someone else', async () => {
    const { id, conversationId } = await bookContact(shop, AVA);
    await sendMessage(
      await signIn(AVA.email),
      { id: conversationId },
      { text: 'private text' },
    );
    await readBody(shop.owner.patch(`/bookings/${id}`, toBookingFields(BEN)));

    await readBody(deleteCustomer());

    expect(await listTablesWith(['private'])).toEqual([]);
  });

  it("deletes an imported booking's clientId, which is a hash of their details", async () => {
    await executeSql(`update bookings set client_id = 'import:private:1'`);

    await readBody(deleteCustomer());

    expect(await listTablesWith(['private'])).toEqual([]);
  });

  it('keeps a past booking with its price and history', async () => {
    await readBody(deleteCustomer());

    expect(await getBooking(shop, booking.id)).toEqual({
      ...booking,
      ...toBookingFields({ name: '' }),
      customerId: null,
      customerProfileId: null,
      customerSummary: null,
      conversationId: null,
    });
  });

  it('keeps only the rating of a review', async () => {
    await reviewVisit(
      await signIn(AVA.email),
      'Great cut. A. C.',
      'Thanks, Avie!',
    );

    await readBody(deleteCustomer());

    expect(
      await readItems(getPublic(`${shop.pagePath}/reviews`)),
    ).toMatchObject([
      { rating: 5, text: '', reply: null, reviewerName: 'Customer' },
    ]);
  });

  it('does not change their booking or its jobs in another shop', async () => {
    await runJobs();
    const otherShop = await createShop();
    const otherBooking = await bookContact(otherShop, AVA);
    const jobs = await listJobs();

    await readBody(deleteCustomer());

    expect(await getBooking(otherShop, otherBooking.id)).toEqual(otherBooking);
    expect(await listJobs()).toEqual(jobs);
  });

  it('sends a frame to the team and to the customer', async () => {
    await waitForDeliveries();
    const sockets = [
      await openSocket(shop.owner),
      await openSocket(await signIn(AVA.email)),
    ];

    await readBody(deleteCustomer());

    for (const socket of sockets) {
      expect(await listReceivedData(socket, 'booking.updated')).toEqual([
        { shopId: shop.id, bookingId: booking.id },
      ]);
    }
  });
});

describe('the booking of an erased customer', () => {
  it('is "Anonymous" in an email to the team', async () => {
    const { staffId } = await addMember(shop, 'staff');
    const overdueBooking = await createBooking(shop, {
      staffId,
      customerProfileId: booking.customerProfileId,
      startAt: toInstant('11:00', YESTERDAY),
      overrideWindow: true,
    });
    await readBody(deleteCustomer());

    await readBody(postStatus(shop, overdueBooking, { status: 'no_show' }));

    expect(await runJobs()).toMatchObject([
      { subject: expect.stringContaining('No-show: Anonymous, ') },
    ]);
  });

  it('gets a profile with a new name', async () => {
    await readBody(deleteCustomer());

    await shop.owner.patch(`/bookings/${booking.id}`, toBookingFields(BEN));

    expect(await listProfiles(shop)).toMatchObject([{ ...BEN, visitCount: 1 }]);
  });

  it('takes no phone without a name', async () => {
    await readBody(deleteCustomer());

    const { body } = await shop.owner.patch(`/bookings/${booking.id}`, {
      customerPhone: BEN.phone,
    });

    expect(body.fieldErrors).toHaveProperty('customerName');
  });
});
