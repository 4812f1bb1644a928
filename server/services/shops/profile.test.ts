import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { cancelBooking, createBooking } from '../../test/fixtures/bookings';
import { createClient, readBody, readItems } from '../../test/client';
import {
  createEmptyShop,
  createShop,
  SHOP_PROFILE,
} from '../../test/fixtures/shops';
import { setClock } from '../../test/test-server';

describe('creating a shop', () => {
  async function createShopAndGetStaffName(account) {
    const shop = await readBody(account.post('/shops', SHOP_PROFILE));
    const [staffMember] = await readItems(
      account.get(`/shops/${shop.id}/staff`),
    );
    return staffMember.displayName;
  }

  it('stores a public draft that the caller owns', async () => {
    const account = await signIn();

    const response = await account.post('/shops', SHOP_PROFILE);

    expect(response.body).toMatchObject({
      ...SHOP_PROFILE,
      status: 'draft',
      visibility: 'public',
      ownerId: account.user.id,
    });
  });

  it('links the owner’s membership to a staff member', async () => {
    const { id, owner, staffId } = await createEmptyShop();

    const response = await createClient({ token: owner.token }).get(
      '/memberships',
    );

    expect(response.body.items).toMatchObject([
      { shopId: id, role: 'owner', staffId },
    ]);
  });

  it('names that staff member after the user', async () => {
    const account = await signIn();
    await account.patch('/me', { displayName: 'Mia Rossi' });

    expect(await createShopAndGetStaffName(account)).toBe('Mia Rossi');
  });

  it('keeps the email address out of the staff name of a user with no name', async () => {
    const account = await signIn('mia.rossi@example.com');

    expect(await createShopAndGetStaffName(account)).toBe('Team member');
  });

  it.each([
    { emojiCount: 1, expectedStatus: 400 },
    { emojiCount: 80, expectedStatus: 201 },
  ])(
    'answers $expectedStatus for a name of $emojiCount emoji',
    async ({ emojiCount, expectedStatus }) => {
      const account = await signIn();
      const name = '💇'.repeat(emojiCount);

      const response = await account.post('/shops', { ...SHOP_PROFILE, name });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('editing a shop', () => {
  it('changes only the fields sent, and so keeps the slug', async () => {
    const { owner } = await createEmptyShop();
    const original = await readBody(owner.get(''));
    const changes = { name: 'Noor', visibility: 'private', countryCode: null };

    await owner.patch('', changes);

    expect(await readBody(owner.get(''))).toEqual({ ...original, ...changes });
  });

  it('ignores a status in the body', async () => {
    const { owner } = await createEmptyShop();

    const response = await owner.patch('', { status: 'published' });

    expect(response.body.status).toBe('draft');
  });

  it('refuses a new timezone while a booking is upcoming', async () => {
    const shop = await createShop();
    await createBooking(shop);

    const response = await shop.owner.patch('', { timezone: 'Europe/Rome' });

    expect(response.body.code).toBe('has_future_bookings');
  });

  it('accepts a new timezone once the last booking has ended', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop);
    setClock(booking.endAt);

    const response = await shop.owner.patch('', { timezone: 'Europe/Rome' });

    expect(response.body.timezone).toBe('Europe/Rome');
  });

  it('accepts a new currency before the first booking', async () => {
    const shop = await createShop();

    const response = await shop.owner.patch('', { currency: 'EUR' });

    expect(response.body.currency).toBe('EUR');
  });

  it.each([
    ['EUR', 1250],
    ['KWD', 12_500],
    ['JPY', 13],
  ])('stores a price of 12.50 in %s as %i', async (currency, priceMinor) => {
    const shop = await createShop({ priceMinor: 1250 });

    await readBody(shop.owner.patch('', { currency }));

    expect(await readItems(shop.owner.get('/services'))).toMatchObject([
      { priceMinor },
    ]);
  });

  it('refuses a currency in which a price is too large', async () => {
    const shop = await createShop({ priceMinor: 2_000_000_000 });

    const response = await shop.owner.patch('', { currency: 'KWD' });

    expect(response.body.fieldErrors).toHaveProperty('currency');
  });

  it('refuses a new currency after any booking, even a cancelled one', async () => {
    const shop = await createShop();
    await cancelBooking(shop, await createBooking(shop));

    const response = await shop.owner.patch('', { currency: 'EUR' });

    expect(response.body.code).toBe('has_bookings');
  });

  it('accepts the unchanged timezone and currency despite bookings', async () => {
    const shop = await createShop();
    await createBooking(shop);

    const response = await shop.owner.patch('', SHOP_PROFILE);

    expect(response.status).toBe(200);
  });
});
