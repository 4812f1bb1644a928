import { MS_PER_MINUTE } from '@dayline/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { LINK_BATCH_SIZE } from '../../models/customers/unlinked';
import { createBooking } from '../../test/fixtures/bookings';
import { AVA, bookContact } from '../../test/fixtures/customer-links';
import { createProfile, listProfiles } from '../../test/fixtures/customers';
import { createShop } from '../../test/fixtures/shops';
import { expectNoChange } from '../../test/stored-state';
import {
  advanceClock,
  dependencies,
  executeSql,
  startSecondServer,
} from '../../test/test-server';
import { NOW, toInstant } from '../../test/time';
import { linkExistingBookings } from './link-existing';
import { ProfileIndex } from './profile-index';

let shop;

beforeEach(async () => {
  shop = await createShop({ capacity: 10 });
});

/** Leaves the bookings as a release without profiles stored them. */
function deleteProfiles() {
  return executeSql(`
    update bookings set customer_profile_id = null, supplied_profile_fields = '{}';
    delete from customer_profiles`);
}

function copyBooking(copyCount) {
  const columns = `shop_id, service_id, service_name, staff_id, customer_name,
    customer_phone, start_at, end_at, duration_min, buffer_min, party_size,
    price_minor, currency, source, updated_at`;
  return executeSql(
    `insert into bookings (${columns}, status)
     select ${columns}, 'completed' from bookings, generate_series(1, $1)`,
    [copyCount],
  );
}

describe('linkExistingBookings', () => {
  it('takes createdAt from the first booking, and fills fields from later ones', async () => {
    await bookContact(shop, { name: AVA.name, phone: '(212) 555-0123' });
    advanceClock(MS_PER_MINUTE);
    await bookContact(shop, AVA, { startAt: toInstant('11:00') });
    await deleteProfiles();

    await linkExistingBookings(dependencies.pool);

    expect(await listProfiles(shop)).toMatchObject([
      { ...AVA, createdAt: NOW },
    ]);
  });

  it("does not match a customer's own booking by phone and name", async () => {
    await bookContact(shop, AVA);
    await executeSql(`update bookings set source = 'customer'`);
    await deleteProfiles();
    await createProfile(shop, { ...AVA, email: null });

    await linkExistingBookings(dependencies.pool);

    expect(await listProfiles(shop)).toHaveLength(2);
  });

  it("matches a deleted account's bookings by phone and name", async () => {
    await bookContact(shop, { ...AVA, email: null });
    await executeSql(`update bookings set source = 'customer'`);
    await deleteProfiles();
    await copyBooking(1);

    await linkExistingBookings(dependencies.pool);

    expect(await listProfiles(shop)).toHaveLength(1);
  });

  it('links more bookings with one start than a batch holds', async () => {
    await bookContact(shop, AVA);
    await deleteProfiles();
    await copyBooking(LINK_BATCH_SIZE + 1);

    await linkExistingBookings(dependencies.pool);

    expect(await listProfiles(shop)).toMatchObject([
      { visitCount: LINK_BATCH_SIZE + 1 },
    ]);
  });

  it('creates each profile once when servers start together', async () => {
    await createBooking(shop);
    await deleteProfiles();

    await Promise.all([startSecondServer(), startSecondServer()]);

    expect(await listProfiles(shop)).toHaveLength(1);
  });

  it('stores nothing if it fails after writing profiles', async () => {
    await createBooking(shop);
    await deleteProfiles();
    const { saveChanges } = ProfileIndex.prototype;
    vi.spyOn(ProfileIndex.prototype, 'saveChanges').mockImplementationOnce(
      async function (...parameters) {
        await saveChanges.apply(this, parameters);
        throw new Error('Interrupted');
      },
    );

    await expectNoChange(() =>
      expect(linkExistingBookings(dependencies.pool)).rejects.toThrow(
        'Interrupted',
      ),
    );
  });

  it('skips linked and anonymous bookings', async () => {
    await createBooking(shop);
    await deleteProfiles();
    await executeSql(`update bookings set customer_name = ''`);
    await createBooking(shop);

    await expectNoChange(() => linkExistingBookings(dependencies.pool));
  });
});
