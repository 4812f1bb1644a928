import { MS_PER_DAY } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import {
  cancelBooking,
  createBooking,
  postReschedule,
  postStatus,
} from '../../test/fixtures/bookings';
import { createClient, readBody } from '../../test/client';
import {
  bookAsNewCustomer,
  editSettings,
} from '../../test/fixtures/customer-bookings';
import {
  CUSTOMER_EMAIL,
  listAddresses,
  runJobs,
  runJobsAt,
} from '../../test/fixtures/notifications';
import { createPublishedShop } from '../../test/fixtures/public-page';
import { createShop } from '../../test/fixtures/shops';
import { toInstant } from '../../test/time';

const START_AT = toInstant('10:00', '2030-06-06');
const DUE_AT = toInstant('10:00', '2030-06-05');
const LATER_START_AT = toInstant('10:00', '2030-06-07');

/** Returns a booking at `START_AT` whose confirmation has been sent. */
async function createUpcomingBooking(fields = {}) {
  const shop = await createShop();
  const booking = await createBooking(shop, {
    customerEmail: CUSTOMER_EMAIL,
    startAt: START_AT,
    ...fields,
  });
  await runJobs();
  return { shop, booking };
}

async function moveBooking({ shop, booking }, startAt) {
  await readBody(postReschedule(shop, booking, { startAt }));
  await runJobs();
}

describe('a reminder', () => {
  it('is sent 24 hours before the start', async () => {
    await createUpcomingBooking();

    expect(await runJobsAt(toInstant('09:58', '2030-06-05'))).toEqual([]);
    expect(await runJobsAt(DUE_AT)).toMatchObject([
      { to: CUSTOMER_EMAIL, subject: expect.stringMatching(/^Reminder/) },
    ]);
  });

  it('is not sent for a booking made inside those 24 hours', async () => {
    const shop = await createShop();
    await createBooking(shop, {
      customerEmail: CUSTOMER_EMAIL,
      startAt: toInstant('11:00', '2030-06-03'),
    });

    expect(await runJobsAt(toInstant('10:59', '2030-06-03'))).toMatchObject([
      { subject: expect.stringMatching(/^Confirmed/) },
    ]);
  });

  it('is not sent for a booking moved inside those 24 hours', async () => {
    const scenario = await createUpcomingBooking();
    await runJobsAt(toInstant('09:30', '2030-06-05'));
    await moveBooking(scenario, toInstant('09:00', '2030-06-06'));

    expect(await runJobsAt(DUE_AT)).toEqual([]);
  });

  it('is not sent for a cancelled booking', async () => {
    const { shop, booking } = await createUpcomingBooking();
    await cancelBooking(shop, booking);
    await runJobs();

    expect(await runJobsAt(DUE_AT)).toEqual([]);
  });

  it('is sent only for the new start of a moved booking', async () => {
    await moveBooking(await createUpcomingBooking(), LATER_START_AT);

    expect(await runJobsAt(DUE_AT)).toEqual([]);
    expect(await runJobs(MS_PER_DAY)).toMatchObject([
      { subject: expect.stringMatching(/^Reminder.*Jun 7/) },
    ]);
  });

  it('is sent once for a booking that was moved and moved back', async () => {
    const scenario = await createUpcomingBooking();
    await moveBooking(scenario, LATER_START_AT);
    await moveBooking(scenario, START_AT);

    expect(await runJobsAt(DUE_AT)).toHaveLength(1);
  });

  it('is sent for a request once it is confirmed', async () => {
    const shop = await createPublishedShop();
    await editSettings(shop, { confirmMode: 'manual' });
    const { booking } = await bookAsNewCustomer(shop, { startAt: START_AT });
    await readBody(postStatus(shop, booking, { status: 'confirmed' }));
    await runJobs();

    expect(await runJobsAt(DUE_AT)).toHaveLength(1);
  });

  it('goes to an address that was added later', async () => {
    const { shop, booking } = await createUpcomingBooking({
      customerEmail: null,
    });
    await shop.owner.patch(`/bookings/${booking.id}`, {
      customerEmail: CUSTOMER_EMAIL,
    });
    await runJobs();

    expect(listAddresses(await runJobsAt(DUE_AT))).toEqual([CUSTOMER_EMAIL]);
  });

  it('is dropped when an outage delays it until the start', async () => {
    await createUpcomingBooking();

    expect(await runJobsAt(START_AT)).toEqual([]);
  });

  it('follows reminderEmails', async () => {
    await createUpcomingBooking();
    const customer = await signIn(CUSTOMER_EMAIL);
    await readBody(customer.patch('/me', { reminderEmails: false }));

    expect(await runJobsAt(DUE_AT)).toEqual([]);
  });
});

describe('the List-Unsubscribe URL of a reminder', () => {
  async function getUnsubscribePath() {
    await createUpcomingBooking();
    const [{ headers }] = await runJobsAt(DUE_AT);
    return new URL(headers['List-Unsubscribe'].slice(1, -1)).pathname;
  }

  it('turns only reminderEmails off for a one-click form', async () => {
    const path = await getUnsubscribePath();

    await createClient().post(path, 'List-Unsubscribe=One-Click').expect(204);

    const { user } = await signIn(CUSTOMER_EMAIL);
    expect(user).toMatchObject({
      reminderEmails: false,
      emailNotifications: true,
    });
  });

  it('can be repeated', async () => {
    const path = await getUnsubscribePath();
    await createClient().post(path);

    await createClient().post(path).expect(204);
  });

  it('is not found with the id of the user as its token', async () => {
    const { user } = await signIn();

    await createClient().post(`/unsubscribe/${user.id}`).expect(404);
  });
});
