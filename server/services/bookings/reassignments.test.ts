import { MAX_REASSIGNMENT_COUNT } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  createPendingBooking,
  getBooking,
  postBooking,
} from '../../test/fixtures/bookings';
import { readBody, readItems } from '../../test/client';
import {
  getProposal,
  postReassignment,
} from '../../test/fixtures/reassignments';
import { queueAtShopLock } from '../../test/shop-lock';
import {
  addMember,
  createDayOff,
  createShop,
  createStaffMember,
  createWeek,
  setHours,
  suspendShop,
} from '../../test/fixtures/shops';
import { expectNoChange } from '../../test/stored-state';
import { executeSql, setClock } from '../../test/test-server';
import { toInstant, TODAY, YESTERDAY } from '../../test/time';

/** The owner has `booking` at 10:00 tomorrow, and one colleague. */
async function createScenario(serviceFields) {
  const shop = await createShop(serviceFields);
  const booking = await createBooking(shop);
  const { id: colleagueId } = await createStaffMember(shop);
  return { shop, booking, colleagueId };
}

function bookOwner(shop, time, fields = {}) {
  const startAt = toInstant(time);
  return createBooking(shop, { staffId: shop.staffId, startAt, ...fields });
}

async function expectRefusal(request, code) {
  const { body } = await expectNoChange(() => request);
  expect(body.code).toBe(code);
  return body;
}

describe('GET /reassignments', () => {
  it('proposes a free colleague, and null where there is none', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    const startAt = toInstant('11:00');
    const request = await createPendingBooking(shop, {
      staffId: shop.staffId,
      startAt,
    });
    await createBooking(shop, { staffId: colleagueId, startAt });

    expect((await getProposal(shop)).assignments).toEqual([
      { bookingId: booking.id, staffId: colleagueId },
      { bookingId: request.id, staffId: null },
    ]);
  });

  it('leaves out ended and cancelled bookings, and other dates', async () => {
    const shop = await createShop();
    await createBooking(shop, {
      startAt: toInstant('10:00', YESTERDAY),
      overrideWindow: true,
    });
    await cancelBooking(
      shop,
      await createBooking(shop, { startAt: toInstant('10:00', TODAY) }),
    );
    await createBooking(shop);

    const proposal = await getProposal(shop, { from: YESTERDAY, to: TODAY });

    expect(proposal.assignments).toEqual([]);
  });

  it('omits the whole class at which the limit falls', async () => {
    const { shop, booking } = await createScenario();
    // The 500th and 501st bookings share a start.
    await executeSql(
      `insert into bookings (
         shop_id, service_id, staff_id, start_at, end_at, service_name, customer_name,
         duration_min, buffer_min, party_size, price_minor, currency, status, source, updated_at
       )
       select shop_id, service_id, staff_id, start_at + shift, end_at + shift, service_name, customer_name,
         duration_min, buffer_min, party_size, price_minor, currency, status, source, updated_at
       from bookings, (
         select least(hour_count, $2::int - 1) * interval '1 hour' as shift
         from generate_series(1, $2::int) as hour_count
       ) as shifts
       where id = $1`,
      [booking.id, MAX_REASSIGNMENT_COUNT],
    );

    const proposal = await getProposal(shop, { to: '2030-12-31' });

    expect(proposal.isTruncated).toBe(true);
    expect(proposal.assignments).toHaveLength(MAX_REASSIGNMENT_COUNT - 1);
  });
});

describe('POST /reassignments', () => {
  it('applies a proposal as it came, skipping what nobody can take', async () => {
    const { shop, colleagueId } = await createScenario();
    await bookOwner(shop, '11:00');
    await createBooking(shop, {
      staffId: colleagueId,
      startAt: toInstant('11:00'),
    });

    const response = await shop.owner.post('/reassignments', {
      assignments: (await getProposal(shop)).assignments,
    });

    expect(response.status).toBe(204);
    expect(
      await readItems(shop.owner.get('/bookings', { staffId: shop.staffId })),
    ).toMatchObject([{ startAt: toInstant('11:00') }]);
  });

  it('logs an event that names the new staff member', async () => {
    const { shop, booking, colleagueId } = await createScenario();

    await readBody(postReassignment(shop, [booking], colleagueId));

    expect((await getBooking(shop, booking.id)).events.at(-1)).toMatchObject({
      fromStartAt: booking.startAt,
      toStartAt: booking.startAt,
      fromStaffName: booking.staffName,
      toStaffName: 'Noor',
      actorId: shop.owner.user.id,
    });
  });

  it('gives the conversation to the new staff member', async () => {
    const shop = await createShop();
    const previous = await addMember(shop, 'staff');
    const next = await addMember(shop, 'staff');
    const booking = await createBooking(shop, {
      staffId: previous.staffId,
      customerEmail: 'ava@example.com',
    });

    await readBody(postReassignment(shop, [booking], next.staffId));

    const path = `/conversations/${booking.conversationId}`;
    expect((await previous.get(path)).status).toBe(404);
    expect((await next.get(path)).status).toBe(200);
  });

  it('covers a deactivated service of a deactivated staff member', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    const changes = { active: false };
    await readBody(shop.owner.patch(`/services/${shop.serviceId}`, changes));
    await readBody(shop.owner.patch(`/staff/${shop.staffId}`, changes));

    const response = await postReassignment(shop, [booking], colleagueId);

    expect(response.status).toBe(204);
  });

  it('clears what was overridden for the previous staff member', async () => {
    const { shop, colleagueId } = await createScenario();
    await createDayOff(shop, { staffId: shop.staffId });
    const booking = await bookOwner(shop, '11:00', { overrideHours: true });

    await readBody(postReassignment(shop, [booking], colleagueId));

    const { overriddenConflicts } = await getBooking(shop, booking.id);
    expect(overriddenConflicts).toEqual([]);
  });

  it('swaps the bookings of two staff members', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    const otherBooking = await createBooking(shop, { staffId: colleagueId });

    const response = await shop.owner.post('/reassignments', {
      assignments: [
        { bookingId: booking.id, staffId: colleagueId },
        { bookingId: otherBooking.id, staffId: shop.staffId },
      ],
    });

    expect(response.status).toBe(204);
  });

  it('changes nothing when it is repeated', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    await readBody(postReassignment(shop, [booking], colleagueId));

    const { status } = await expectNoChange(() =>
      postReassignment(shop, [booking], colleagueId),
    );

    expect(status).toBe(204);
  });

  it('applies none and names the booking when one colleague is busy', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    const earlierBooking = await bookOwner(shop, '09:00');
    await createBooking(shop, { staffId: colleagueId });

    const { message } = await expectRefusal(
      postReassignment(shop, [earlierBooking, booking], colleagueId),
      'slot_taken',
    );

    expect(message).toContain(booking.id);
  });

  it('refuses assignments that collide with each other', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    const otherBooking = await createBooking(shop, { staffId: colleagueId });
    const { id: staffId } = await createStaffMember(shop);

    await expectRefusal(
      postReassignment(shop, [booking, otherBooking], staffId),
      'slot_taken',
    );
  });

  it('leaves the attendees of a class whom it does not name', async () => {
    const { shop, booking, colleagueId } = await createScenario({
      capacity: 3,
    });
    const otherAttendee = await bookOwner(shop, '10:00');

    await readBody(postReassignment(shop, [booking], colleagueId));

    expect((await getProposal(shop)).assignments).toEqual([
      { bookingId: otherAttendee.id, staffId: colleagueId },
    ]);
  });

  it('refuses a class that exceeds the seats of the colleague', async () => {
    const { shop, booking, colleagueId } = await createScenario({
      capacity: 2,
    });
    const otherAttendee = await bookOwner(shop, '10:00');
    await createBooking(shop, { staffId: colleagueId });

    await expectRefusal(
      postReassignment(shop, [booking, otherAttendee], colleagueId),
      'slot_taken',
    );
  });

  it('refuses a cancelled booking', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    await cancelBooking(shop, booking);

    await expectRefusal(
      postReassignment(shop, [booking], colleagueId),
      'invalid_transition',
    );
  });

  it('refuses a booking that has ended', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    setClock(booking.endAt);

    const response = await postReassignment(shop, [booking], colleagueId);

    expect(response.body.code).toBe('invalid_transition');
  });

  it('refuses a colleague whose booking runs on from the day before', async () => {
    const shop = await createShop();
    await setHours(shop, createWeek(0, 24));
    const booking = await bookOwner(shop, '00:00');
    const { id: staffId } = await createStaffMember(shop);
    await createBooking(shop, {
      staffId,
      startAt: toInstant('23:30', TODAY),
      overrideHours: true,
    });

    await expectRefusal(
      postReassignment(shop, [booking], staffId),
      'slot_taken',
    );
  });

  it('refuses a repeated bookingId', async () => {
    const { shop, booking, colleagueId } = await createScenario();

    await expectRefusal(
      postReassignment(shop, [booking, booking], colleagueId),
      'invalid_request',
    );
  });

  it('refuses the booking and the staff member of another shop', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    const other = await createScenario();

    await expectRefusal(
      postReassignment(shop, [other.booking], colleagueId),
      'not_found',
    );
    await expectRefusal(
      postReassignment(shop, [booking], other.colleagueId),
      'not_found',
    );
  });

  it('refuses a suspended shop', async () => {
    const { shop, booking, colleagueId } = await createScenario();
    await suspendShop(shop);

    await expectRefusal(
      postReassignment(shop, [booking], colleagueId),
      'booking_not_allowed',
    );
  });
});

describe('a reassignment that races with a new booking of the colleague', () => {
  async function createRequests() {
    const { shop, booking, colleagueId } = await createScenario();
    return {
      shop,
      reassignment: postReassignment(shop, [booking], colleagueId),
      creation: postBooking(shop, { staffId: colleagueId }),
    };
  }

  it('is refused if the booking takes the lock first', async () => {
    const { shop, reassignment, creation } = await createRequests();

    const responses = await queueAtShopLock(shop, [creation, reassignment]);

    expect(responses.map(({ status }) => status)).toEqual([201, 409]);
  });

  it('refuses the booking if it takes the lock first', async () => {
    const { shop, reassignment, creation } = await createRequests();

    const responses = await queueAtShopLock(shop, [reassignment, creation]);

    expect(responses.map(({ status }) => status)).toEqual([204, 409]);
  });
});
