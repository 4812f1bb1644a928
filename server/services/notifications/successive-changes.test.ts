/** Every change in these tests is made before any job runs. */
import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  postReschedule,
  postStatus,
} from '../../test/fixtures/bookings';
import { parseCalendarEvent } from '../../test/calendar';
import { readBody } from '../../test/client';
import {
  bookAsNewCustomer,
  editSettings,
} from '../../test/fixtures/customer-bookings';
import {
  CUSTOMER_EMAIL,
  enablePush,
  registerDevice,
  runJobs,
} from '../../test/fixtures/notifications';
import { createPublishedShop } from '../../test/fixtures/public-page';
import { createShop, createStaffMember } from '../../test/fixtures/shops';
import { toInstant } from '../../test/time';

/** Books 10:00 and moves the booking to 11:00. */
async function createMovedBooking() {
  const shop = await createShop();
  const booking = await createBooking(shop, { customerEmail: CUSTOMER_EMAIL });
  await readBody(
    postReschedule(shop, booking, { startAt: toInstant('11:00') }),
  );
  return { shop, booking };
}

async function createRequest() {
  const shop = await createPublishedShop();
  await editSettings(shop, { confirmMode: 'manual' });
  await registerDevice(shop.owner, 'owner-token');
  return { shop, ...(await bookAsNewCustomer(shop)) };
}

/** Lists the part before the colon of each subject that `user` received. */
function listSubjectPrefixes(emails, { user }) {
  return emails
    .filter(({ to }) => to === user.email)
    .map(({ subject }) => subject.split(':')[0]);
}

describe('the customer', () => {
  it('gets an email for each change', async () => {
    const { shop, booking, customer } = await createRequest();
    await readBody(postStatus(shop, booking, { status: 'confirmed' }));
    await readBody(
      postReschedule(shop, booking, { startAt: toInstant('11:00') }),
    );
    await cancelBooking(shop, booking);

    expect(listSubjectPrefixes(await runJobs(), customer)).toEqual([
      'Requested',
      'Confirmed',
      'Moved',
      'Cancelled',
    ]);
  });

  it('gets the calendar event of each change, with a rising SEQUENCE', async () => {
    const { shop, booking } = await createMovedBooking();
    await cancelBooking(shop, booking);

    const events = (await runJobs()).map(({ attachments }) =>
      parseCalendarEvent(attachments[0].content),
    );

    const uid = booking.id;
    expect(events).toMatchObject([
      { uid, sequence: 0, status: 'CONFIRMED', dtstart: toInstant('10:00') },
      { uid, sequence: 1, status: 'CONFIRMED', dtstart: toInstant('11:00') },
      { uid, sequence: 2, status: 'CANCELLED', method: 'CANCEL' },
    ]);
  });
});

describe('the team', () => {
  it('gets an email for each change by the customer', async () => {
    const { shop, customer, path } = await createRequest();
    await readBody(customer.post(`${path}/cancel`, {}));

    expect(listSubjectPrefixes(await runJobs(), shop.owner)).toEqual([
      'New request',
      'Request withdrawn',
    ]);
  });

  it('reads the current status in the push of an earlier change', async () => {
    const { notifications } = await enablePush();
    const { customer, path } = await createRequest();
    await readBody(customer.post(`${path}/cancel`, {}));

    await runJobs();

    expect(notifications[0]).toMatchObject({
      title: 'New request · Studio Mia',
      message: expect.stringContaining('It is now marked as cancelled.'),
    });
  });
});

describe('the email of an earlier change', () => {
  it('names the staff member of that change', async () => {
    const { shop, booking } = await createMovedBooking();
    const { id: staffId } = await createStaffMember(shop, {
      displayName: 'Zed',
    });
    await readBody(
      postReschedule(shop, booking, { staffId, startAt: booking.startAt }),
    );

    const [email] = await runJobs();

    expect(email.text).toContain(`With: ${booking.staffName}`);
  });

  it.each(['text', 'html'])(
    'gives the current start in its %s part',
    async (part) => {
      await createMovedBooking();

      const [email] = await runJobs();

      expect(email[part]).toMatch(
        /It is now confirmed for Tue, Jun 4, 11:00\sAM/,
      );
    },
  );

  it('is the only one with that notice', async () => {
    await createMovedBooking();

    const [, lastEmail] = await runJobs();

    expect(lastEmail.text).not.toContain('has since changed');
  });
});
