import { insertAccount } from '@dayline/dev/accounts';
import { createDeployment } from '@dayline/dev/deployment';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createBookingRequest } from './support/customer-bookings';
import { waitForDueJobs } from './support/notifications';
import {
  blockBookingWrites,
  countOutcomes,
  sendRequest,
  waitForBlockedQueries,
} from './support/requests';
import {
  createApi,
  createPublishedShop,
  SERVICE_FIELDS,
  toStartAt,
} from './support/shop';

const REQUEST_COUNT = 500;
const startAt = toStartAt('10:00');

let deployment;
let servers;
let shop;
let ownerApi;

beforeAll(async () => {
  deployment = await createDeployment();
  servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
  shop = await createPublishedShop(deployment, servers[0]);
  ownerApi = createApi(servers[0], shop.ownerToken);
});

afterAll(() => deployment.remove());

/** Alternates between the processes, and lets neither write until both have a transaction open. */
async function raceRequests(requests) {
  const unblockWrites = await blockBookingWrites(deployment);
  const outcomes = Promise.all(
    requests.map((request, index) => sendRequest(servers[index % 2], request)),
  );
  await waitForBlockedQueries(deployment, 2).finally(unblockWrites);
  return outcomes;
}

async function createStaffId() {
  const { id } = await ownerApi.createStaffMember(shop.id, {
    displayName: 'Theo',
  });
  return id;
}

async function createServiceId(staffIds, capacity) {
  const { id } = await ownerApi.createService(shop.id, {
    ...SERVICE_FIELDS,
    staffIds,
    capacity,
  });
  return id;
}

describe('500 simultaneous requests of the team and of customers for one start', () => {
  let customers;

  beforeAll(async () => {
    customers = await Promise.all(
      Array.from({ length: REQUEST_COUNT }, () =>
        insertAccount(deployment.database),
      ),
    );
  });

  /** Each process gets the team's route and the customers' in turn. */
  function isTeamRequest(index) {
    return index % 4 < 2;
  }

  function raceBookings(getFields) {
    const customerFields = {
      customerName: 'Ava Chen',
      customerPhone: '+14155550132',
    };
    return raceRequests(
      customers.map(({ token }, index) => {
        const body = { startAt, ...customerFields, ...getFields(index) };
        return isTeamRequest(index)
          ? { path: `/shops/${shop.id}/bookings`, token: shop.ownerToken, body }
          : { path: `/public/shops/${shop.slug}/bookings`, token, body };
      }),
    );
  }

  function raceReschedules(bookingIds) {
    return raceRequests(
      customers.map(({ token }, index) => {
        const path = `/bookings/${bookingIds[index]}/reschedule`;
        const body = { startAt };
        return isTeamRequest(index)
          ? { path: `/shops/${shop.id}${path}`, token: shop.ownerToken, body }
          : { path: `/customer${path}`, token, body };
      }),
    );
  }

  /** Gives each customer a booking in an hour of their own after `startAt`, and returns the ids. */
  async function insertLaterBookings(serviceId, staffId) {
    const { rows } = await deployment.database.query(
      `insert into bookings (
         shop_id, service_id, staff_id, customer_id, start_at, end_at,
         service_name, customer_name, duration_min, buffer_min, party_size,
         price_minor, currency, status, source, updated_at
       )
       select $1, $2, $3, customer_id,
         $4::timestamptz + hour_count * interval '1 hour',
         $4::timestamptz + (hour_count + 1) * interval '1 hour',
         'Haircut', 'Ava Chen', 60, 0, 1, 4000, 'USD', 'confirmed', 'customer', now()
       from unnest($5::uuid[]) with ordinality as customers (customer_id, hour_count)
       returning id`,
      [
        shop.id,
        serviceId,
        staffId,
        startAt,
        customers.map(({ userId }) => userId),
      ],
    );
    return rows.map(({ id }) => id);
  }

  async function selectBookingsAtStart(staffIds) {
    const { rows } = await deployment.database.query(
      `select staff_id as "staffId", service_id as "serviceId" from bookings
       where start_at = $1 and staff_id = any($2)`,
      [startAt, staffIds],
    );
    return rows;
  }

  it.each([1, 12])('fill a capacity of %i exactly', async (capacity) => {
    const staffId = await createStaffId();
    const serviceId = await createServiceId([staffId], capacity);

    const outcomes = await raceBookings(() => ({ serviceId, staffId }));

    expect(countOutcomes(outcomes)).toEqual({
      201: capacity,
      '409 slot_taken': REQUEST_COUNT - capacity,
    });
    expect(await selectBookingsAtStart([staffId])).toHaveLength(capacity);
  });

  it('fill only one of two services of one staff member', async () => {
    const staffId = await createStaffId();
    const serviceIds = [
      await createServiceId([staffId], 4),
      await createServiceId([staffId], 4),
    ];

    const outcomes = await raceBookings((index) => ({
      serviceId: serviceIds[index % 2],
      staffId,
    }));

    const bookings = await selectBookingsAtStart([staffId]);
    expect(countOutcomes(outcomes)).toEqual({ 201: 4, '409 slot_taken': 496 });
    expect(bookings).toHaveLength(4);
    expect(new Set(bookings.map(({ serviceId }) => serviceId)).size).toBe(1);
  });

  it('give each staff member one booking for Anyone', async () => {
    const staffIds = await Promise.all(
      Array.from({ length: 3 }, createStaffId),
    );
    const serviceId = await createServiceId(staffIds, 1);

    const outcomes = await raceBookings(() => ({ serviceId }));

    const bookings = await selectBookingsAtStart(staffIds);
    expect(countOutcomes(outcomes)).toEqual({ 201: 3, '409 slot_taken': 497 });
    expect(bookings.map(({ staffId }) => staffId).sort()).toEqual(
      staffIds.sort(),
    );
  });

  it('move only one of 500 bookings there', async () => {
    const staffId = await createStaffId();
    const serviceId = await createServiceId([staffId], 1);
    const bookingIds = await insertLaterBookings(serviceId, staffId);

    const outcomes = await raceReschedules(bookingIds);

    expect(countOutcomes(outcomes)).toEqual({ 200: 1, '409 slot_taken': 499 });
    expect(await selectBookingsAtStart([staffId])).toHaveLength(1);
  });
});

describe('a reassignment among simultaneous bookings of the colleague', () => {
  const startsAt = ['13:00', '14:00', '15:00'].map((time) => toStartAt(time));

  it('double-books nobody', async () => {
    const [absentId, colleagueId] = [
      await createStaffId(),
      await createStaffId(),
    ];
    const serviceId = await createServiceId([absentId, colleagueId], 1);
    const fields = { serviceId, customerName: 'Ava Chen' };
    const assignments = [];
    for (const startAt of startsAt) {
      const request = { ...fields, startAt, staffId: absentId };
      const { id } = await ownerApi.createBooking(shop.id, request);
      assignments.push({ bookingId: id, staffId: colleagueId });
    }
    const token = shop.ownerToken;

    const [reassignment, ...creations] = await raceRequests([
      { path: `/shops/${shop.id}/reassignments`, token, body: { assignments } },
      ...[...startsAt, ...startsAt].map((startAt) => ({
        path: `/shops/${shop.id}/bookings`,
        token,
        body: { ...fields, startAt, staffId: colleagueId },
      })),
    ]);

    const { items } = await ownerApi.listBookings(shop.id, {
      staffId: colleagueId,
    });
    expect(items.map(({ startAt }) => Date.parse(startAt))).toEqual(
      startsAt.map(Date.parse),
    );
    expect([
      ['204', { '409 slot_taken': 6 }],
      ['409 slot_taken', { 201: 3, '409 slot_taken': 3 }],
    ]).toContainEqual([reassignment, countOutcomes(creations)]);
  });
});

describe('a request that the owner confirms while a manager declines it', () => {
  let customer;
  let booking;
  let outcomes;
  let winningStatus;

  async function createManagerToken() {
    const { token } = await insertAccount(deployment.database);
    const { code } = await ownerApi.createInvite(shop.id, { role: 'manager' });
    await createApi(servers[0], token).redeemInvite({ code });
    return token;
  }

  beforeAll(async () => {
    const managerToken = await createManagerToken();
    await ownerApi.updateBookingSettings(shop.id, { confirmMode: 'manual' });
    customer = await insertAccount(deployment.database);
    const customerApi = createApi(servers[0], customer.token);
    const { id } = await customerApi.createCustomerBooking(
      shop,
      createBookingRequest(shop, 0),
    );
    await waitForDueJobs(deployment);
    deployment.inbox.emails.length = 0;

    const path = `/shops/${shop.id}/bookings/${id}/status`;
    outcomes = await raceRequests([
      { path, token: shop.ownerToken, body: { status: 'confirmed' } },
      {
        path,
        token: managerToken,
        body: { status: 'declined', reason: 'Fully booked' },
      },
    ]);

    await waitForDueJobs(deployment);
    winningStatus = outcomes[0] === '200' ? 'confirmed' : 'declined';
    booking = await ownerApi.getBooking(shop.id, id);
  });

  it('accepts only one of the two', () => {
    expect(countOutcomes(outcomes)).toEqual({
      200: 1,
      '409 invalid_transition': 1,
    });
  });

  it('has the status of the winner', () => {
    expect(booking.status).toBe(winningStatus);
  });

  it('gains one event', () => {
    expect(booking.events.map(({ toStatus }) => toStatus)).toEqual([
      'pending',
      winningStatus,
    ]);
  });

  it('sends the customer one email', () => {
    const subjects = deployment.inbox.emails
      .filter(({ recipients }) => recipients.includes(customer.email))
      .map(({ subject }) => subject.toLowerCase());

    expect(subjects).toEqual([expect.stringContaining(winningStatus)]);
  });
});
