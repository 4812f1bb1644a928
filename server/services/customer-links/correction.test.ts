import { beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../test/client';
import {
  AVA,
  BEN,
  bookContact,
  mergeProfiles,
  toBookingFields,
} from '../../test/fixtures/customer-links';
import {
  createProfile,
  editProfile,
  listProfiles,
} from '../../test/fixtures/customers';
import { createShop } from '../../test/fixtures/shops';

const MISSPELLED_EMAIL = 'ava@exmaple.com';

let shop;

beforeEach(async () => {
  shop = await createShop({ capacity: 10 });
});

/** Returns the booking's `customerProfileId` after the correction. */
async function correctBooking({ id }, contact) {
  const request = shop.owner.patch(`/bookings/${id}`, toBookingFields(contact));
  return (await readBody(request)).customerProfileId;
}

describe('a profile that holds only the corrected booking', () => {
  it('takes the details of each correction', async () => {
    const booking = await bookContact(shop, { name: 'Ava' });
    await correctBooking(booking, AVA);

    await correctBooking(booking, { ...BEN, phone: null });

    expect(await listProfiles(shop)).toMatchObject([
      { ...BEN, phone: null, id: booking.customerProfileId },
    ]);
  });

  it('is deleted if the details match another profile', async () => {
    await createProfile(shop, AVA);
    const booking = await bookContact(shop, { name: 'Ava', phone: AVA.phone });

    const id = await correctBooking(booking, { ...AVA, email: null });

    expect(await listProfiles(shop)).toMatchObject([{ ...AVA, id }]);
  });
});

describe('a correction that keeps the name', () => {
  it('replaces an email that the booking filled in', async () => {
    await createProfile(shop, { ...AVA, email: null });
    const booking = await bookContact(shop, {
      ...AVA,
      email: MISSPELLED_EMAIL,
    });

    await correctBooking(booking, AVA);

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });

  it.each([
    ['the team entered', createProfile],
    ['an earlier booking supplied', bookContact],
  ])('does not replace a phone that %s', async (_, addCustomer) => {
    await addCustomer(shop, AVA);
    const booking = await bookContact(shop, { ...AVA, email: null });

    await correctBooking(booking, { name: AVA.name, phone: BEN.phone });

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });

  it('does not replace an email that the team has edited since', async () => {
    const booking = await bookContact(shop, {
      ...AVA,
      email: MISSPELLED_EMAIL,
    });
    await editProfile(shop, booking.customerProfileId, AVA);

    await correctBooking(booking, { ...AVA, email: BEN.email });

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });

  it('removes nothing from a blocked profile', async () => {
    const booking = await bookContact(shop, AVA);
    await editProfile(shop, booking.customerProfileId, { blocked: true });

    await correctBooking(booking, { name: AVA.name, phone: BEN.phone });

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });

  it("leaves the profile that someone else's email had matched", async () => {
    await createProfile(shop, AVA);
    const booking = await bookContact(shop, { ...BEN, email: AVA.email });

    const id = await correctBooking(booking, BEN);

    expect(await listProfiles(shop)).toMatchObject([AVA, { ...BEN, id }]);
  });

  it('adds a phone to a profile that was renamed since', async () => {
    const booking = await bookContact(shop, { name: 'Ava' });
    await editProfile(shop, booking.customerProfileId, { name: AVA.name });

    await correctBooking(booking, { name: 'Ava', phone: AVA.phone });

    expect(await listProfiles(shop)).toMatchObject([{ ...AVA, email: null }]);
  });

  it('moves the booking to the profile that has the new email', async () => {
    const { id } = await createProfile(shop, AVA);
    const { id: customerProfileId } = await createProfile(shop);
    const booking = await bookContact(
      shop,
      { name: AVA.name },
      { customerProfileId },
    );

    expect(await correctBooking(booking, AVA)).toBe(id);
  });
});

describe('a correction of the name', () => {
  it("keeps the booking with its profile if that is the profile's name", async () => {
    const booking = await bookContact(shop, { name: 'Ava' });
    const { id } = await editProfile(shop, booking.customerProfileId, AVA);

    expect(await correctBooking(booking, { name: AVA.name })).toBe(id);
  });

  it.each([
    ['notes', (id) => editProfile(shop, id, { notes: 'No fringe' })],
    ['a block', (id) => editProfile(shop, id, { blocked: true })],
    ['another booking', () => bookContact(shop, AVA)],
    [
      'an alias',
      async (id) => mergeProfiles(shop, id, (await createProfile(shop)).id),
    ],
  ])('does not change a profile that has %s', async (_, addData) => {
    const booking = await bookContact(shop, AVA);
    await addData(booking.customerProfileId);

    const id = await correctBooking(booking, BEN);

    expect(await listProfiles(shop)).toMatchObject([AVA, { ...BEN, id }]);
  });

  it('does not change a profile that existed before the booking', async () => {
    await createProfile(shop, AVA);

    const id = await correctBooking(await bookContact(shop, AVA), BEN);

    expect(await listProfiles(shop)).toMatchObject([AVA, { ...BEN, id }]);
  });

  it('does not pass a block to a relative with a similar name', async () => {
    const eva = { name: 'Eva Chen', phone: AVA.phone };
    await createProfile(shop, eva);
    const booking = await bookContact(shop, { ...AVA, email: null });
    await editProfile(shop, booking.customerProfileId, { blocked: true });

    await correctBooking(booking, eva);

    expect(await listProfiles(shop)).toMatchObject([
      { name: AVA.name, blocked: true },
      { name: eva.name, blocked: false },
    ]);
  });
});
