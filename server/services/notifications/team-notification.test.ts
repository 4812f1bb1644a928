import { MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { createBooking, postReschedule } from '../../test/fixtures/bookings';
import { readBody, readItems } from '../../test/client';
import {
  bookAsNewCustomer,
  postCustomerBooking,
} from '../../test/fixtures/customer-bookings';
import {
  enablePush,
  findEmailTo,
  listAddresses,
  listJobs,
  registerDevice,
  runJobs,
} from '../../test/fixtures/notifications';
import { createPublishedShop } from '../../test/fixtures/public-page';
import { createGorushResponse } from '../../test/push-gateway';
import { createReview } from '../../test/fixtures/reviews';
import { addMember, createShop } from '../../test/fixtures/shops';
import { deleteMembership } from '../../test/fixtures/team';
import { executeSql } from '../../test/test-server';

function toAddresses(...accounts) {
  return accounts.map(({ user }) => user.email).sort();
}

/** The owner books `staff`, who has a device. */
async function bookColleague() {
  const shop = await createShop();
  const staff = await addMember(shop, 'staff');
  await registerDevice(staff, 'staff-token');
  const booking = await createBooking(shop, { staffId: staff.staffId });
  return { shop, staff, booking };
}

describe('a change by the customer', () => {
  it('reaches owners, managers and only the assigned staff member', async () => {
    const shop = await createPublishedShop();
    const manager = await addMember(shop, 'manager');
    const staff = await addMember(shop, 'staff');
    await addMember(shop, 'staff');

    const { customer } = await bookAsNewCustomer(shop, {
      staffId: staff.staffId,
    });

    expect(listAddresses(await runJobs())).toEqual(
      toAddresses(customer, shop.owner, manager, staff),
    );
  });

  it('reaches nobody in another shop', async () => {
    const { owner: otherOwner } = await createShop();

    await bookAsNewCustomer(await createPublishedShop());

    expect(findEmailTo(await runJobs(), otherOwner)).toBeUndefined();
  });

  it('reaches a member who is that customer only as the customer', async () => {
    const shop = await createPublishedShop();

    await readBody(postCustomerBooking(shop, shop.owner.account));

    expect(await runJobs()).toMatchObject([
      { subject: expect.stringMatching(/^Confirmed/) },
    ]);
  });

  it('is emailed with a link into the app', async () => {
    const shop = await createPublishedShop();
    const { booking } = await bookAsNewCustomer(shop);

    expect(findEmailTo(await runJobs(), shop.owner).text).toContain(
      `http://dayline.example/open?subject=booking&shopId=${shop.id}&bookingId=${booking.id}`,
    );
  });

  it('is still told when it was the deletion of their account', async () => {
    const { customer } = await bookAsNewCustomer(await createPublishedShop());
    await runJobs();

    await readBody(customer.delete('/me'));

    expect(await runJobs()).toMatchObject([
      { text: expect.stringContaining('Ava Chen cancelled this booking') },
    ]);
  });

  it('keeps HTML in a name or note as text', async () => {
    const markup = '<i title="x">';
    const shop = await createPublishedShop({
      name: markup,
      addressText: markup,
    });
    await bookAsNewCustomer(shop, { customerName: markup, note: markup });

    const html = (await runJobs()).map((email) => email.html).join('');

    expect(html).toContain('&lt;i title=&quot;x&quot;&gt;');
    expect(html).not.toContain('<i ');
  });
});

describe('a change by a member', () => {
  it('reaches only the assigned staff member', async () => {
    const shop = await createShop();
    await addMember(shop, 'manager');
    const staff = await addMember(shop, 'staff');

    await createBooking(shop, { staffId: staff.staffId });

    expect(listAddresses(await runJobs())).toEqual(toAddresses(staff));
  });

  it('names that member', async () => {
    const { shop } = await bookColleague();
    await readBody(
      shop.owner.patch(`/staff/${shop.staffId}`, { displayName: 'Maya' }),
    );

    const [email] = await runJobs();

    expect(email.text).toContain('Maya made this booking');
  });

  it('adds no job for their own booking without a customer email', async () => {
    await createBooking(await createShop());

    expect(await listJobs()).toEqual([]);
  });
});

describe('a review', () => {
  it('is emailed with its rating and text', async () => {
    const shop = await createShop();

    await createReview(shop, { rating: 4, text: 'Lovely cut' });

    expect(findEmailTo(await runJobs(), shop.owner)).toMatchObject({
      subject: 'New 4-star review from Ava Chen · Studio Mia',
      text: expect.stringContaining('> Lovely cut'),
    });
  });
});

describe('a waiting notification', () => {
  it('does not reach a removed member', async () => {
    const { notifications } = await enablePush();
    const { shop, staff } = await bookColleague();
    await readBody(deleteMembership(shop.owner, staff));

    expect([...(await runJobs()), ...notifications]).toEqual([]);
  });

  it('is replaced by the news that the staff member lost the booking', async () => {
    const { notifications } = await enablePush();
    const { shop, booking } = await bookColleague();
    await readBody(
      postReschedule(shop, booking, {
        startAt: booking.startAt,
        staffId: shop.staffId,
      }),
    );

    expect([...(await runJobs()), ...notifications]).toMatchObject([
      { subject: expect.stringMatching(/^Booking reassigned/) },
      { title: 'Booking reassigned · Studio Mia' },
    ]);
  });

  it('is only pushed once emailNotifications is off', async () => {
    const { notifications } = await enablePush();
    const { staff } = await bookColleague();
    await readBody(staff.account.patch('/me', { emailNotifications: false }));

    expect(await runJobs()).toEqual([]);
    expect(notifications).toHaveLength(1);
  });
});

describe('a push', () => {
  it('names the shop and opens the booking', async () => {
    const { notifications } = await enablePush();
    const { shop, booking } = await bookColleague();

    await runJobs();

    expect(notifications).toMatchObject([
      {
        tokens: ['staff-token'],
        title: 'New booking · Studio Mia',
        data: { subject: 'booking', shopId: shop.id, bookingId: booking.id },
      },
    ]);
  });

  it('does not reach a session that has signed out', async () => {
    const { notifications } = await enablePush();
    const { staff } = await bookColleague();
    await readBody(staff.account.post('/auth/sign-out'));

    await runJobs();

    expect(notifications).toEqual([]);
  });

  it('does not reach an expired session', async () => {
    const { notifications } = await enablePush();
    await bookColleague();
    await executeSql(
      `update sessions set last_used_at = last_used_at - interval '91 days'`,
    );

    await runJobs();

    expect(notifications).toEqual([]);
  });

  it('does not follow its token to another user', async () => {
    const { notifications } = await enablePush();
    const { shop } = await bookColleague();
    await registerDevice(await addMember(shop, 'staff'), 'staff-token');

    await runJobs();

    expect(notifications).toEqual([]);
  });

  it('deletes a dead token instead of retrying', async () => {
    const { respond } = await enablePush();
    respond.mockImplementation((response) =>
      response.json(createGorushResponse('Unregistered')),
    );
    const { staff } = await bookColleague();

    await runJobs();

    expect(await readItems(staff.account.get('/devices'))).toEqual([]);
    expect(await listJobs()).toEqual([]);
  });

  it('deletes no token but the dead one', async () => {
    const { respond } = await enablePush();
    respond.mockImplementation((response) =>
      response.json(createGorushResponse('Unregistered')),
    );
    const { shop } = await bookColleague();
    await registerDevice(shop.owner, 'owner-token');

    await runJobs();

    expect(await readItems(shop.owner.account.get('/devices'))).toHaveLength(1);
  });

  it('is retried only for the device that failed', async () => {
    const { notifications, respond } = await enablePush();
    respond.mockImplementationOnce((response) => response.sendStatus(503));
    const shop = await createPublishedShop();
    await registerDevice(shop.owner, 'owner-token');
    await registerDevice(await addMember(shop, 'manager'), 'manager-token');
    await bookAsNewCustomer(shop);

    await runJobs();
    await runJobs(MS_PER_MINUTE);

    expect(notifications).toHaveLength(3);
  });
});
