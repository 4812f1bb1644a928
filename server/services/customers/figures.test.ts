import { addDays, MS_PER_DAY, MS_PER_MINUTE, toTimestamp } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { postStatus } from '../../test/fixtures/bookings';
import { readBody, readItems } from '../../test/client';
import {
  createProfile,
  editProfile,
  getProfile,
  insertProfileBookings,
  listProfileNames,
  listProfiles,
} from '../../test/fixtures/customers';
import { readPageIds } from '../../test/paging';
import {
  createService,
  createShop,
  createStaffMember,
} from '../../test/fixtures/shops';
import { advanceClock } from '../../test/test-server';
import { NOW, TODAY, toInstant } from '../../test/time';

function subtractDays(dayCount) {
  return toTimestamp(Date.parse(NOW) - dayCount * MS_PER_DAY);
}

async function createProfileWithBookings(shop, bookings, fields) {
  const profile = await createProfile(shop, fields);
  await insertProfileBookings(shop, profile, bookings);
  return getProfile(shop, profile.id);
}

function createProfileWithVisits(shop, agesInDays, fields) {
  const visits = agesInDays.map((age) => ({ startAt: subtractDays(age) }));
  return createProfileWithBookings(shop, visits, fields);
}

describe("a profile's figures", () => {
  it('count each booking by its status', async () => {
    const profile = await createProfileWithBookings(await createShop(), [
      { startAt: subtractDays(9), priceMinor: 2 ** 31 },
      { startAt: subtractDays(8), priceMinor: 500 },
      { startAt: subtractDays(7), status: 'no_show' },
      { startAt: subtractDays(6), status: 'cancelled_by_customer' },
      { startAt: subtractDays(5), status: 'confirmed' },
      { startAt: toInstant('09:00'), status: 'confirmed' },
      { startAt: toInstant('10:00'), status: 'pending' },
      { startAt: toInstant('11:00'), status: 'declined' },
    ]);

    expect(profile).toMatchObject({
      visitCount: 2,
      lastVisitAt: subtractDays(8),
      spentMinor: 2 ** 31 + 500,
      noShowCount: 1,
      upcomingCount: 2,
    });
  });

  it.each([
    ['completed', { visitCount: 1, spentMinor: 4000, noShowCount: 0 }],
    ['no_show', { visitCount: 0, spentMinor: 0, noShowCount: 1 }],
  ])('follow a change to %s', async (status, expected) => {
    const shop = await createShop();
    const { id } = await createProfileWithBookings(shop, [
      { startAt: subtractDays(1), status: 'confirmed' },
    ]);
    const [booking] = await readItems(shop.owner.get('/bookings'));

    await readBody(postStatus(shop, booking, { status }));

    expect(await getProfile(shop, id)).toMatchObject(expected);
  });

  it('are the same in the list', async () => {
    const shop = await createShop();
    const detail = await createProfileWithVisits(shop, [30, 20, 10]);

    const [listed] = await listProfiles(shop);

    expect(detail).toMatchObject(listed);
  });
});

describe('the last service and staff member', () => {
  it.each([
    ['the last visit', 'completed', 2],
    ['the latest booking if there is no visit', 'no_show', 0],
  ])('are those of %s', async (_, status, ageInDays) => {
    const shop = await createShop();
    const { id: serviceId } = await createService(shop, { name: 'Colour' });
    const { id: staffId } = await createStaffMember(shop);

    const profile = await createProfileWithBookings(shop, [
      { startAt: subtractDays(3), status },
      { startAt: subtractDays(ageInDays), status, serviceId, staffId },
      { startAt: subtractDays(1), status: 'cancelled_by_customer' },
    ]);

    expect(profile).toMatchObject({
      lastServiceId: serviceId,
      lastStaffId: staffId,
    });
  });
});

describe('the usual interval', () => {
  it.each([
    ['is null with two visits', [29, 1], null],
    ['is known from the third visit', [57, 29, 1], 28],
    ['lies between two different gaps', [71, 43, 1], 35],
    ['ignores one long absence', [400, 372, 29, 1], 28],
    ['follows the recent visits', [262, 202, 142, 82, 22, 15, 8, 1], 7],
  ])('%s', async (_, agesInDays, expected) => {
    const profile = await createProfileWithVisits(
      await createShop(),
      agesInDays,
    );

    expect(profile.usualIntervalDays).toBe(expected);
  });

  it.each([
    [2, null],
    [3, 28],
  ])(
    'with two services on each of %i days is %s',
    async (dayCount, expected) => {
      const dates = Array.from({ length: dayCount }, (_, index) =>
        addDays(TODAY, -1 - 28 * index),
      );
      const visits = dates.flatMap((date) => [
        { startAt: toInstant('09:00', date) },
        { startAt: toInstant('18:00', date) },
      ]);

      const profile = await createProfileWithBookings(
        await createShop(),
        visits,
      );

      expect(profile.usualIntervalDays).toBe(expected);
    },
  );

  it('ignores a no-show between two visits', async () => {
    const shop = await createShop();
    const profile = await createProfileWithVisits(shop, [57, 29, 1]);

    await insertProfileBookings(shop, profile, [
      { startAt: subtractDays(15), status: 'no_show' },
    ]);

    expect((await getProfile(shop, profile.id)).usualIntervalDays).toBe(28);
  });
});

describe('the due filter', () => {
  const DUE_AGES_IN_DAYS = [96, 68, 40];

  it('includes a regular once the usual interval has passed', async () => {
    const shop = await createShop();
    await createProfileWithVisits(shop, [83, 55, 27]);

    advanceClock(MS_PER_DAY - MS_PER_MINUTE);
    expect(await listProfiles(shop, { due: true })).toEqual([]);

    advanceClock(MS_PER_MINUTE);
    expect(await listProfiles(shop, { due: true })).toMatchObject([
      { dueSince: toInstant('08:00') },
    ]);
  });

  it('leaves out a customer who is no regular', async () => {
    const shop = await createShop();
    await createProfileWithVisits(shop, [300, 290]);

    expect(await listProfiles(shop, { due: true })).toEqual([]);
  });

  it.each([
    ['confirmed', 0],
    ['pending', 0],
    ['cancelled_by_customer', 1],
  ])('with a %s booking tomorrow selects %i', async (status, expectedCount) => {
    const shop = await createShop();
    const profile = await createProfileWithVisits(shop, DUE_AGES_IN_DAYS);

    await insertProfileBookings(shop, profile, [
      { startAt: toInstant('10:00'), status },
    ]);

    expect(await listProfiles(shop, { due: true })).toHaveLength(expectedCount);
  });

  it("leaves out another shop's regular", async () => {
    await createProfileWithVisits(await createShop(), DUE_AGES_IN_DAYS);

    expect(await listProfiles(await createShop(), { due: true })).toEqual([]);
  });

  it('leaves out a blocked customer', async () => {
    const shop = await createShop();
    const { id } = await createProfileWithVisits(shop, DUE_AGES_IN_DAYS);

    await editProfile(shop, id, { blocked: true });

    expect(await listProfiles(shop, { due: true })).toEqual([]);
  });

  it('pages from the customer who fell due last', async () => {
    const shop = await createShop();
    const earliest = await createProfileWithVisits(shop, [420, 410, 400]);
    const latest = await createProfileWithVisits(shop, [181, 121, 61]);
    const tiedIds = [
      (await createProfileWithVisits(shop, DUE_AGES_IN_DAYS)).id,
      (await createProfileWithVisits(shop, DUE_AGES_IN_DAYS)).id,
    ].sort();

    expect(
      await readPageIds(shop.owner, '/customers', { due: true, limit: 2 }),
    ).toEqual([
      [latest.id, tiedIds[1]],
      [tiedIds[0], earliest.id],
    ]);
  });

  it('combines with a search', async () => {
    const shop = await createShop();
    await createProfileWithVisits(shop, DUE_AGES_IN_DAYS, { name: 'Ava Chen' });
    await createProfileWithVisits(shop, DUE_AGES_IN_DAYS, {
      name: 'Ben Okafor',
    });
    await createProfile(shop, { name: 'Mei Chen' });

    expect(await listProfileNames(shop, { due: true, q: 'chen' })).toEqual([
      'Ava Chen',
    ]);
  });
});
