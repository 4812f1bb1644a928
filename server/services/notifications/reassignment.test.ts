import { getWeekday } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { createBooking, postReschedule } from '../../test/fixtures/bookings';
import { parseCalendarEvent } from '../../test/calendar';
import { readBody } from '../../test/client';
import {
  bookAsNewCustomer,
  editService,
} from '../../test/fixtures/customer-bookings';
import {
  CUSTOMER_EMAIL,
  enablePush,
  findEmailTo,
  listAddresses,
  registerDevice,
  runJobs,
  runJobsAt,
} from '../../test/fixtures/notifications';
import { createPublishedShop } from '../../test/fixtures/public-page';
import { postReassignment } from '../../test/fixtures/reassignments';
import { addMember, createShop } from '../../test/fixtures/shops';
import { deleteMembership } from '../../test/fixtures/team';
import { toInstant, TODAY, TOMORROW } from '../../test/time';

async function addNamedMember(shop, displayName) {
  const member = await addMember(shop, 'staff');
  await readBody(shop.owner.patch(`/staff/${member.staffId}`, { displayName }));
  return member;
}

/** Books a customer with Maya at 10:00, and sends what that causes. */
async function bookMaya() {
  const shop = await createShop();
  const maya = await addNamedMember(shop, 'Maya');
  const theo = await addNamedMember(shop, 'Theo');
  const booking = await createBooking(shop, {
    staffId: maya.staffId,
    customerEmail: CUSTOMER_EMAIL,
  });
  await runJobs();
  return { shop, maya, theo, booking };
}

async function reassignToTheo() {
  const scenario = await bookMaya();
  const { shop, booking, theo } = scenario;
  await readBody(postReassignment(shop, [booking], theo.staffId));
  return scenario;
}

async function moveToTheo() {
  const scenario = await bookMaya();
  const { shop, booking, theo } = scenario;
  const request = { startAt: toInstant('11:00'), staffId: theo.staffId };
  await readBody(postReschedule(shop, booking, request));
  return scenario;
}

/** Maya loses her bookings of 10:00 and 09:00 in one action. */
async function reassignTwoToTheo() {
  const scenario = await bookMaya();
  const { shop, maya, theo, booking } = scenario;
  const earlierBooking = await createBooking(shop, {
    staffId: maya.staffId,
    startAt: toInstant('09:00'),
  });
  await runJobs();
  await readBody(
    postReassignment(shop, [booking, earlierBooking], theo.staffId),
  );
  return scenario;
}

/** Returns the previous teacher's emails after a customer moved to the owner's class. */
async function listEmailsOfClassMove(role) {
  const shop = await createPublishedShop();
  const teacher = await addMember(shop, role);
  const weekday = getWeekday(TOMORROW);
  await editService(shop, {
    startTimes: [
      { staffId: teacher.staffId, weekday, startMin: 10 * 60 },
      { staffId: shop.staffId, weekday, startMin: 11 * 60 },
    ],
  });
  const { customer, path } = await bookAsNewCustomer(shop);
  await runJobs();
  const startAt = toInstant('11:00');
  await readBody(customer.post(`${path}/reschedule`, { startAt }));
  return runJobsFor(teacher);
}

async function runJobsFor(member) {
  return (await runJobs()).filter(({ to }) => to === member.user.email);
}

function findCustomerEmail(emails) {
  return emails.find(({ to }) => to === CUSTOMER_EMAIL);
}

describe('the customer', () => {
  it('is told of the new staff member, not of a move', async () => {
    await reassignToTheo();

    expect(findCustomerEmail(await runJobs())).toMatchObject({
      subject: expect.stringMatching(/^Now with Theo: Haircut/),
      text: expect.stringContaining(
        'keeps its time. It is now with Theo instead of Maya.',
      ),
    });
  });

  it('gets the calendar event with a higher SEQUENCE', async () => {
    const { booking } = await reassignToTheo();

    const { attachments } = findCustomerEmail(await runJobs());

    expect(parseCalendarEvent(attachments[0].content)).toMatchObject({
      uid: booking.id,
      sequence: 1,
      dtstart: booking.startAt,
    });
  });

  it('gets one reminder, which names the new staff member', async () => {
    await reassignToTheo();
    await runJobs();

    expect(await runJobsAt(toInstant('10:00', TODAY))).toMatchObject([
      { to: CUSTOMER_EMAIL, text: expect.stringContaining('With: Theo') },
    ]);
  });

  it('is told of both changes of a move to a colleague', async () => {
    await moveToTheo();

    expect(findCustomerEmail(await runJobs()).text).toMatch(
      /has a new time\..+It is now with Theo instead of Maya\./,
    );
  });
});

describe('the new staff member', () => {
  it('is told whom they cover for', async () => {
    const { theo } = await reassignToTheo();

    expect(await runJobsFor(theo)).toMatchObject([
      { subject: expect.stringMatching(/^Covering for Maya: Ava Chen/) },
    ]);
  });

  it('gets one email for several bookings', async () => {
    const { theo } = await reassignTwoToTheo();

    expect(await runJobsFor(theo)).toMatchObject([
      {
        subject: expect.stringMatching(/^Covering for Maya: from .+9:00/),
        text: expect.stringContaining('passed 2 bookings from Maya to you'),
      },
    ]);
  });
});

describe('the previous staff member', () => {
  it('gets one email for all of their bookings', async () => {
    const { maya } = await reassignTwoToTheo();

    expect(await runJobsFor(maya)).toMatchObject([
      { subject: expect.stringMatching(/^2 bookings reassigned: from .+9:00/) },
    ]);
  });

  it('is told that the customer moved to another class', async () => {
    expect(await listEmailsOfClassMove('staff')).toMatchObject([
      { text: expect.stringContaining('The customer moved this booking') },
    ]);
  });

  it('is told of a customer’s move once as a manager', async () => {
    expect(await listEmailsOfClassMove('manager')).toHaveLength(1);
  });

  it('learns only the previous time of a booking that moved', async () => {
    const { maya } = await moveToTheo();

    const { text } = findEmailTo(await runJobs(), maya);

    expect(text).toContain('10:00');
    expect(text).not.toMatch(/11:00|Theo|Ava/);
  });

  it('gets a push that opens their schedule', async () => {
    const { notifications } = await enablePush();
    const { shop, maya, theo, booking } = await bookMaya();
    await registerDevice(maya, 'maya-token');

    await readBody(postReassignment(shop, [booking], theo.staffId));
    await runJobs();

    expect(notifications).toMatchObject([
      { data: { subject: 'schedule', shopId: shop.id, date: TOMORROW } },
    ]);
  });

  it('is not told after leaving the shop', async () => {
    const { shop, maya } = await reassignToTheo();
    await readBody(deleteMembership(shop.owner, maya));

    expect(listAddresses(await runJobs())).not.toContain(maya.user.email);
  });

  it('is not told of losing a booking that they have got back', async () => {
    const { shop, maya, booking } = await reassignToTheo();
    await readBody(postReassignment(shop, [booking], maya.staffId));

    const emails = await runJobsFor(maya);

    expect(emails.map(({ subject }) => subject)).not.toContainEqual(
      expect.stringContaining('reassigned'),
    );
  });
});
