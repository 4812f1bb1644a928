import { getBookingVersion } from '@dayline/server/models/notifications/booking-snapshot';
import { sendCustomerEmail } from '@dayline/server/services/notifications/customer-email';
import { signIn } from '../support/backend';
import { captureEmailHtml } from '../support/capture-email';
import {
  createBookableShop,
  MONDAY_START_AT,
} from '../support/features/bookable-shop';
import { sendMessages } from '../support/features/chat';
import {
  createRequestScenario,
  skipJobDelays,
  waitForEmail,
} from '../support/emails';
import { test as baseTest } from '../support/fixtures';
import { createLongName } from '../support/shops';

const REASON = 'Theo is away that day. Sorry! He has time on Thursday.';

const test = baseTest.extend({
  /** Captures the first email whose subject matches `subjectPattern`. */
  captureEmail: ({ backend, page }, use) =>
    use(async (audience, state, subjectPattern) => {
      const { html } = await waitForEmail(backend, subjectPattern);
      await captureEmailHtml(page, html, audience, state);
    }),
});

test.use({ hasJobWorker: true });

function changeStatus({ owner, booking }, status, reason) {
  return owner.api.changeBookingStatus(owner.shopId, booking.id, {
    status,
    reason,
  });
}

function rescheduleBooking({ owner, booking }, request) {
  return owner.api.rescheduleBooking(owner.shopId, booking.id, request);
}

/** Gives `staffId` an account, which is told what colleagues do to its bookings. */
async function addMember(backend, { api, shopId }, staffId) {
  const { code } = await api.createInvite(shopId, { role: 'staff', staffId });
  const member = await signIn(backend, `${staffId}@juniper.example`);
  await member.api.redeemInvite({ code });
}

async function addImani(backend, owner) {
  const { id } = await owner.api.createStaffMember(owner.shopId, {
    displayName: 'Imani',
    serviceIds: [owner.haircutId, owner.classId],
  });
  await addMember(backend, owner, id);
  return id;
}

async function createConfirmedScenario(backend) {
  const scenario = await createRequestScenario(backend);
  await changeStatus(scenario, 'confirmed');
  return scenario;
}

async function createPastScenario(backend) {
  const scenario = await createConfirmedScenario(backend);
  await rescheduleBooking(scenario, {
    startAt: '2027-01-08T09:00:00-08:00',
    overrideWindow: true,
  });
  await addMember(backend, scenario.owner, scenario.owner.theoId);
  return scenario;
}

test('sign-in, request and decline', async ({ backend, captureEmail }) => {
  const scenario = await createRequestScenario(backend);
  await captureEmail('account', 'sign-in-code', /sign-in code$/);
  await captureEmail('customer', 'requested', /^Requested/);
  await captureEmail('team', 'requested', /^New request/);

  await addMember(backend, scenario.owner, scenario.owner.theoId);
  await changeStatus(scenario, 'declined', REASON);
  await captureEmail('customer', 'declined', /^Declined/);
  await captureEmail('team', 'declined', /^Request declined/);
});

test('confirmation and reminder', async ({ backend, captureEmail }) => {
  await createConfirmedScenario(backend);
  await captureEmail('customer', 'confirmed', /^Confirmed/);

  await skipJobDelays(backend);
  await captureEmail('customer', 'reminder', /^Reminder/);
});

test('changes by the shop', async ({ backend, captureEmail }) => {
  const scenario = await createConfirmedScenario(backend);
  const startAt = '2027-01-14T15:30:00-08:00';
  await rescheduleBooking(scenario, { startAt });
  await captureEmail('customer', 'moved', /^Moved/);

  const staffId = await addImani(backend, scenario.owner);
  await rescheduleBooking(scenario, { startAt, staffId });
  await captureEmail('team', 'reassigned', /^Covering for Theo/);

  const serviceId = scenario.owner.classId;
  await rescheduleBooking(scenario, { startAt, staffId, serviceId });
  await captureEmail('customer', 'updated', /^Updated/);
  await captureEmail('team', 'updated', /^Booking updated/);

  await changeStatus(
    scenario,
    'cancelled_by_shop',
    'We’re closed for repairs. Sorry!',
  );
  await captureEmail('customer', 'cancelled-by-shop', /^Cancelled/);
  await captureEmail('team', 'cancelled-by-shop', /^Booking cancelled/);
});

test('a cancelled class', async ({ backend, captureEmail }) => {
  const owner = await createBookableShop(backend);
  const classKey = {
    serviceId: owner.classId,
    staffId: await addImani(backend, owner),
    startAt: MONDAY_START_AT,
  };
  await owner.api.createBooking(owner.shopId, {
    ...classKey,
    customerName: 'Sam Ortiz',
  });

  await owner.api.cancelClass(owner.shopId, {
    ...classKey,
    reason: 'We’re closed for repairs. Sorry!',
  });
  await captureEmail('team', 'class', /^Class cancelled/);
});

test('cover for an absence', async ({ backend, captureEmail }) => {
  const { owner, booking } = await createConfirmedScenario(backend);
  const { api, shopId, haircutId, theoId } = owner;
  const imaniId = await addImani(backend, owner);
  await addMember(backend, owner, theoId);
  const laterBooking = await api.createBooking(shopId, {
    serviceId: haircutId,
    staffId: theoId,
    startAt: '2027-01-11T14:00:00-08:00',
    customerName: 'Sam Ortiz',
  });

  await api.reassignBookings(shopId, {
    assignments: [booking, laterBooking].map(({ id }) => ({
      bookingId: id,
      staffId: imaniId,
    })),
  });
  await captureEmail('customer', 'reassigned', /^Now with Imani/);
  await captureEmail('team', 'assignment', /^Covering for Theo: from/);
  await captureEmail('team', 'unassignment', /^2 bookings reassigned/);
});

test('a confirmation sent after a move', async ({ backend, captureEmail }) => {
  const { dependencies, inbox } = backend;
  const scenario = await createConfirmedScenario(backend);
  const { id: bookingId, customerId: userId } = scenario.booking;
  const after = await getBookingVersion(dependencies.database, bookingId);
  await waitForEmail(backend, /^Confirmed/);
  inbox.emails.length = 0;
  await rescheduleBooking(scenario, { startAt: '2027-01-14T15:30:00-08:00' });

  await sendCustomerEmail(dependencies, {
    userId,
    bookingId,
    topic: { type: 'change', before: null, after },
  });
  await captureEmail('customer', 'superseded', /^Confirmed/);
});

test('changes by the customer', async ({ backend, captureEmail }) => {
  const { owner, customer, booking } = await createRequestScenario(backend);
  await customer.api.cancelCustomerBooking(booking.id);
  await captureEmail('customer', 'withdrawn', /^Withdrawn/);
  await captureEmail('team', 'withdrawn', /^Request withdrawn/);

  await owner.api.updateBookingSettings(owner.shopId, { confirmMode: 'auto' });
  const { shop, serviceId, startAt, customerName } = booking;
  const { id } = await customer.api.createCustomerBooking(shop, {
    serviceId,
    startAt,
    customerName,
  });
  await captureEmail('team', 'confirmed', /^New booking/);

  await customer.api.rescheduleCustomerBooking(id, {
    startAt: '2027-01-14T15:30:00-08:00',
  });
  await captureEmail('team', 'moved', /^Booking moved/);

  await customer.api.cancelCustomerBooking(id);
  await captureEmail('customer', 'cancelled-by-customer', /^Cancelled/);
  await captureEmail('team', 'cancelled-by-customer', /^Booking cancelled/);
});

test('review', async ({ backend, captureEmail }) => {
  const scenario = await createPastScenario(backend);
  await changeStatus(scenario, 'completed');
  await captureEmail('customer', 'completed', /^How was your visit/);
  await captureEmail('team', 'completed', /^Booking completed/);

  await scenario.customer.api.createReview(scenario.booking.id, {
    rating: 4,
    text: 'Theo listened, and the cut is just what I asked for. I waited a few minutes.',
  });
  await captureEmail('team', 'review', /^New 4-star review/);
});

test('no-show', async ({ backend, captureEmail }) => {
  await changeStatus(await createPastScenario(backend), 'no_show');
  await captureEmail('customer', 'no-show', /^Missed/);
  await captureEmail('team', 'no-show', /^No-show/);
});

test('unread messages', async ({ backend, captureEmail }) => {
  const { owner, customer, booking } = await createConfirmedScenario(backend);
  await sendMessages(backend, customer, booking.conversationId, [
    'Is there parking nearby?',
    'I might be five minutes late.',
  ]);
  await skipJobDelays(backend);
  await captureEmail('team', 'messages', /^2 new messages from Nora/);

  await sendMessages(backend, owner, booking.conversationId, [
    'Yes, there are two spaces behind the studio.\nSee you Monday!',
  ]);
  await skipJobDelays(backend);
  await captureEmail('customer', 'messages', /^New message from Juniper/);
});

test('crowded', async ({ backend, captureEmail }) => {
  await createRequestScenario(
    backend,
    { name: createLongName('Salon'), addressText: createLongName('1800') },
    `Like this one: https://example.com/${'photo'.repeat(30)}`,
  );
  await captureEmail('customer', 'crowded', /^Requested/);
  await captureEmail('team', 'crowded', /^New request/);
});
