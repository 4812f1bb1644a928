import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import {
  cancelBooking,
  createBooking,
  postReschedule,
  postStatus,
} from '../../test/fixtures/bookings';
import { readBody } from '../../test/client';
import {
  bookAsNewCustomer,
  editSettings,
} from '../../test/fixtures/customer-bookings';
import {
  CUSTOMER_EMAIL,
  findEmailTo,
  listAddresses,
  runJobs,
  runJobsAt,
} from '../../test/fixtures/notifications';
import { createPublishedShop } from '../../test/fixtures/public-page';
import { createShop, createStaffMember } from '../../test/fixtures/shops';
import { setClock } from '../../test/test-server';
import { toInstant } from '../../test/time';

async function createEmailedBooking(fields = {}) {
  const shop = await createShop();
  const booking = await createBooking(shop, {
    customerEmail: CUSTOMER_EMAIL,
    ...fields,
  });
  return { shop, booking };
}

/** Returns a booking whose confirmation has been sent. */
async function createAnnouncedBooking() {
  const scenario = await createEmailedBooking();
  await runJobs();
  return scenario;
}

async function createRequest() {
  const shop = await createPublishedShop();
  await editSettings(shop, { confirmMode: 'manual' });
  return { shop, ...(await bookAsNewCustomer(shop)) };
}

function moveBooking({ shop, booking }, time) {
  return readBody(postReschedule(shop, booking, { startAt: toInstant(time) }));
}

function recordAttendance({ shop, booking }, status) {
  setClock(booking.endAt);
  return readBody(postStatus(shop, booking, { status }));
}

describe('a confirmation', () => {
  it('names the shop and gives the time in its timezone', async () => {
    await createEmailedBooking();

    const [email] = await runJobs();

    expect(email.subject).toMatch(
      /^Confirmed: Haircut at Studio Mia, Tue, Jun 4, 10:00\sAM$/,
    );
    expect(email.text).toMatch(/10:00\sAM – 11:00\sAM Eastern Time/);
  });

  it.each(['text', 'html'])(
    'links to the booking in its %s part',
    async (part) => {
      const { booking } = await createEmailedBooking();

      const [email] = await runJobs();

      expect(email[part]).toContain(
        `http://dayline.example/account/bookings/${booking.id}`,
      );
    },
  );

  it('leaves out the note that the team wrote', async () => {
    await createEmailedBooking({ note: 'Always late' });

    const [email] = await runJobs();

    expect(JSON.stringify(email)).not.toContain('Always late');
  });

  it('keeps an address of several lines in one row', async () => {
    const { shop } = await createEmailedBooking();
    await readBody(
      shop.owner.patch('', { addressText: '18 Alder Street\nPrice: Free' }),
    );

    const [email] = await runJobs();

    expect(email.text).toContain('Address: 18 Alder Street Price: Free');
  });

  it('is sent to a customer who turned reminders off', async () => {
    const customer = await signIn(CUSTOMER_EMAIL);
    await readBody(customer.patch('/me', { reminderEmails: false }));
    await createEmailedBooking();

    expect(listAddresses(await runJobs())).toEqual([CUSTOMER_EMAIL]);
  });
});

describe('a request', () => {
  it('is acknowledged without a calendar file', async () => {
    const { customer } = await createRequest();

    expect(findEmailTo(await runJobs(), customer)).toMatchObject({
      subject: expect.stringMatching(/^Requested/),
      attachments: [],
    });
  });

  it('is called withdrawn when its customer cancels it', async () => {
    const { customer, path } = await createRequest();
    await runJobs();

    await readBody(customer.post(`${path}/cancel`, {}));

    expect(findEmailTo(await runJobs(), customer).subject).toMatch(
      /^Withdrawn/,
    );
  });

  it('is declined with the reason', async () => {
    const { shop, booking } = await createRequest();
    await runJobs();

    await postStatus(shop, booking, {
      status: 'declined',
      reason: 'Fully booked',
    });

    expect(await runJobs()).toMatchObject([
      { text: expect.stringContaining('> Fully booked') },
    ]);
  });
});

describe('a change', () => {
  it('of the start names the previous one', async () => {
    await moveBooking(await createAnnouncedBooking(), '11:00');

    const [email] = await runJobs();

    expect(email.text).toMatch(/It was Tue, Jun 4, 10:00\sAM/);
  });

  it('of only the staff member is not called a move', async () => {
    const { shop, booking } = await createAnnouncedBooking();
    const { id: staffId } = await createStaffMember(shop);

    await postReschedule(shop, booking, { staffId, startAt: booking.startAt });

    expect(await runJobs()).toMatchObject([
      { subject: expect.stringMatching(/^Now with Noor/) },
    ]);
  });

  it('to no_show is emailed', async () => {
    await recordAttendance(await createAnnouncedBooking(), 'no_show');

    expect(await runJobs()).toMatchObject([
      { subject: expect.stringMatching(/^Missed/) },
    ]);
  });
});

describe('a review invitation', () => {
  async function completeVisit() {
    const scenario = await createAnnouncedBooking();
    await recordAttendance(scenario, 'completed');
    return { ...scenario, customer: await signIn(CUSTOMER_EMAIL) };
  }

  it('links to the review page and to unsubscribe', async () => {
    const { booking } = await completeVisit();

    const [email] = await runJobs();

    expect(email.text).toContain(`/account/bookings/${booking.id}/review`);
    expect(email.text).toContain('/unsubscribe/');
  });

  it('follows reminderEmails', async () => {
    const { customer } = await completeVisit();
    await readBody(customer.patch('/me', { reminderEmails: false }));

    expect(await runJobs()).toEqual([]);
  });
});

describe('a delayed email', () => {
  it('is sent although the booking has ended', async () => {
    const { booking } = await createEmailedBooking();

    expect(await runJobsAt(booking.endAt)).toMatchObject([
      { subject: expect.stringMatching(/^Confirmed/) },
    ]);
  });

  it('goes to a corrected address, and not to the mistyped one', async () => {
    const { shop, booking } = await createEmailedBooking({
      customerEmail: 'typo@example.com',
    });

    await shop.owner.patch(`/bookings/${booking.id}`, {
      customerEmail: CUSTOMER_EMAIL,
    });

    expect(listAddresses(await runJobs())).toEqual([CUSTOMER_EMAIL]);
  });

  it('does not reach a deleted account', async () => {
    await createEmailedBooking();
    const customer = await signIn(CUSTOMER_EMAIL);
    await readBody(customer.delete('/me'));

    expect(listAddresses(await runJobs())).not.toContain(CUSTOMER_EMAIL);
  });

  it('is dropped with its shop', async () => {
    const { shop, booking } = await createEmailedBooking();
    await cancelBooking(shop, booking);
    await readBody(shop.owner.delete(''));

    expect(await runJobs()).toEqual([]);
  });
});
