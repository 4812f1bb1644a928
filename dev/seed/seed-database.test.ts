import {
  BOOKING_STATUSES,
  evaluateSetup,
  findMatchingContact,
  isSetupComplete,
  listSlots,
  PHOTO_KINDS,
  toStoredPhone,
} from '@dayline/core';
import { users } from '@dayline/server/models/tables/accounts';
import { beforeAll, expect, it } from 'vitest';
import { TEST_LOGINS } from '../test-logins';
import { loadSeededSalon, withEmptyDatabase } from '../test/seeded-salon';
import { DUPLICATE, PROFILES } from './profile-data';
import { seedDatabase } from './seed-database';

const FRIDAY_MORNING = '2027-01-08T10:42:00-08:00';

let salon;

beforeAll(async () => {
  salon = await loadSeededSalon({ now: FRIDAY_MORNING });
});

function listTodayBookings() {
  return salon.bookings.filter((booking) => booking.date === salon.today);
}

it('publishes the shop in Los Angeles time by default', () => {
  expect(salon.shop).toMatchObject({
    status: 'published',
    timezone: 'America/Los_Angeles',
  });
});

it.each([
  ['salon', () => salon],
  ['private shop', () => salon.privateShop],
])('completes every setup step of the %s', (_, getShop) => {
  const shop = getShop();
  const shopPhotos = shop.photos.filter((photo) => photo.kind === 'shop');

  const setup = evaluateSetup({ ...shop, shopPhotoCount: shopPhotos.length });

  expect(setup).toSatisfy(isSetupComplete);
});

it('gives each test login but newOwner the role that it is named for', () => {
  const emailByRole = Object.fromEntries(
    salon.members.map(({ role, email }) => [role, email]),
  );

  expect(emailByRole).toEqual({
    owner: TEST_LOGINS.owner,
    manager: TEST_LOGINS.manager,
    staff: TEST_LOGINS.staff,
  });
});

it('makes the private shop a later membership of the owner', () => {
  const salonMembership = salon.members.find(({ role }) => role === 'owner');
  const [membership] = salon.privateShop.members;

  expect(membership.email).toBe(TEST_LOGINS.owner);
  expect(membership.creationOrder).toBeGreaterThan(
    salonMembership.creationOrder,
  );
});

it('publishes the private shop with an active and a deactivated code', () => {
  expect(salon.privateShop).toMatchObject({
    shop: { status: 'published' },
    accessCodes: [{ active: true }, { active: false }],
  });
});

it('has one open invite', () => {
  expect(salon.invites).toMatchObject([{ usedBy: null }]);
});

it('has visible reviews that average 4.7', () => {
  const reviews = salon.reviews.filter((review) => !review.hidden);

  const ratingSum = reviews.reduce((sum, { rating }) => sum + rating, 0);

  expect(ratingSum / reviews.length).toBeCloseTo(4.7, 1);
});

it('has photos of every kind', () => {
  const kinds = salon.photos.map((photo) => photo.kind);

  expect(new Set(kinds)).toEqual(new Set(PHOTO_KINDS));
});

it.each(['Maya', 'Theo', 'Imani'])('sets the portrait of %s', (name) => {
  const { id, photoId } = salon.staff.find(
    ({ displayName }) => displayName === name,
  );

  expect(salon.photos).toContainEqual(
    expect.objectContaining({ id: photoId, kind: 'staff', targetId: id }),
  );
});

it('writes a file for each photo', () => {
  const objectKeys = salon.photos.map((photo) => photo.objectKey);

  expect(salon.photoFiles).toEqual(expect.arrayContaining(objectKeys));
});

it('starts the history six months ago', () => {
  expect(salon.bookings[0].date).toBe('2026-07-09');
});

it('ends the bookings in two weeks', () => {
  expect(salon.bookings.at(-1).date).toBe('2027-01-22');
});

it('has every status from today on', () => {
  const statuses = salon.bookings
    .filter((booking) => booking.date >= salon.today)
    .map((booking) => booking.status);

  expect(new Set(statuses)).toEqual(new Set(BOOKING_STATUSES));
});

it.each([
  ['Ava Chen', 'completed'],
  ['Eli Brooks', 'no_show'],
  ['Omar Haddad', 'confirmed'],
  ['Nora Whitfield', 'confirmed'],
  ['Leo Park', 'pending'],
  ['Kit Lowe', 'cancelled_by_customer'],
])('has %s as %s at 10:42', (customerName, status) => {
  const booking = listTodayBookings().find(
    (candidate) => candidate.customerName === customerName,
  );

  expect(booking.status).toBe(status);
});

it("books 4 seats in today's class", () => {
  const attendees = listTodayBookings().filter(
    (booking) => booking.serviceName === 'Braiding class',
  );

  expect(attendees).toHaveLength(4);
});

it('has upcoming classes that are part full and empty', () => {
  const service = salon.services.find(({ name }) => name === 'Braiding class');
  const bookingWindow = {
    ...salon.settings,
    nowMs: Date.parse(FRIDAY_MORNING),
  };

  const days = listSlots(
    { ...salon, service, staffIds: service.staffIds, partySize: 1 },
    { from: '2027-01-09', to: '2027-01-22', bookingWindow },
  );

  const emptyFlags = days
    .flatMap((day) => day.slots)
    .map((slot) => slot.availableSeats === service.capacity);
  expect(emptyFlags).toEqual([false, false, true, true]);
});

it("blocks Maya's lunch today", () => {
  const { id } = salon.staff.find(({ displayName }) => displayName === 'Maya');

  expect(salon.timeBlocks).toContainEqual(
    expect.objectContaining({
      staffId: id,
      startMs: Date.parse('2027-01-08T13:15:00-08:00'),
    }),
  );
});

it('stays open until 21:00 next Friday', () => {
  expect(salon.dateHours).toMatchObject([
    { staffId: null, date: '2027-01-15', ranges: [{ closeMin: 1260 }] },
  ]);
});

it('had a walk-in with no profile yesterday', () => {
  expect(salon.bookings.filter(({ isWalkIn }) => isWalkIn)).toMatchObject([
    { date: '2027-01-07', status: 'completed', customerProfileId: null },
  ]);
});

it('has over three bookings per customer', () => {
  const customerIds = new Set(
    salon.bookings.map((booking) => booking.customerId),
  );

  expect(salon.bookings.length / customerIds.size).toBeGreaterThan(3);
});

it('links each booking to the profile that the matching rule finds', () => {
  const bookings = salon.bookings.filter(({ isWalkIn }) => !isWalkIn);
  const expectedIds = bookings.map(
    (booking) =>
      findMatchingContact(salon.profiles, {
        name: booking.customerName,
        phone: toStoredPhone(booking.customerPhone, 'US'),
        email: booking.customerEmail,
      }).id,
  );

  expect(bookings.map((booking) => booking.customerProfileId)).toEqual(
    expectedIds,
  );
});

it('stores every team note and block', () => {
  expect(salon.profiles).toEqual(
    expect.arrayContaining(
      PROFILES.map((profile) => expect.objectContaining(profile)),
    ),
  );
});

it('gives the duplicate the phone number of the original', () => {
  const { phone } = salon.profiles.find(({ name }) => name === DUPLICATE.name);

  expect(salon.profiles).toContainEqual(
    expect.objectContaining({ name: DUPLICATE.originalName, phone }),
  );
});

it('stores the same bookings for the same clock', async () => {
  const describeBooking = ({ startAt, customerName, serviceName, updatedAt }) =>
    `${startAt} ${customerName} ${serviceName} ${updatedAt}`;

  const secondSalon = await loadSeededSalon({ now: FRIDAY_MORNING });

  expect(secondSalon.bookings.map(describeBooking)).toEqual(
    salon.bookings.map(describeBooking),
  );
});

it('stores no row when its last step fails', () =>
  withEmptyDatabase(FRIDAY_MORNING, async (dependencies) => {
    const photoStorage = {
      writeObject: () => Promise.reject(new Error('disk full')),
    };

    const seeding = seedDatabase({ ...dependencies, photoStorage });

    await expect(seeding).rejects.toThrow('disk full');
    expect(await dependencies.database.$count(users)).toBe(0);
  }));
