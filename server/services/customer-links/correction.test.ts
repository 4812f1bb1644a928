import { beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../test/client';
import {
  AVA,
  BEN,
  bookContact,
  toBookingFields,
} from '../../test/customer-links';
import { createProfile, editProfile, listProfiles } from '../../test/customers';
import { createShop } from '../../test/shops';

const MISSPELLED = { name: 'Ava Chne', phone: AVA.phone };
const TEAM_DATA = { notes: 'No fringe', blocked: true };

let shop;

beforeEach(async () => {
  shop = await createShop({ capacity: 10 });
});

/** Returns the booking's `customerProfileId` after the correction. */
async function correctBooking({ id }, contact) {
  const request = shop.owner.patch(`/bookings/${id}`, toBookingFields(contact));
  return (await readBody(request)).customerProfileId;
}

describe('fixing a typo', () => {
  it.each([
    ['name', 'Ava Chne'],
    ['phone', '+12125550132'],
    ['email', 'ava@exmaple.com'],
  ])(
    'corrects the %s of the profile that the booking created',
    async (field, value) => {
      const booking = await bookContact(shop, { ...AVA, [field]: value });
      const { id } = await editProfile(
        shop,
        booking.customerProfileId,
        TEAM_DATA,
      );

      await correctBooking(booking, AVA);

      expect(await listProfiles(shop)).toMatchObject([
        { ...AVA, ...TEAM_DATA, id },
      ]);
    },
  );

  it('works a second time', async () => {
    const booking = await bookContact(shop, MISSPELLED);
    await correctBooking(booking, {
      ...AVA,
      name: 'Ava Chan',
      email: BEN.email,
    });

    await correctBooking(booking, AVA);

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });

  it('corrects the profile with the last booking that repeats the typo', async () => {
    const firstBooking = await bookContact(shop, MISSPELLED);
    const secondBooking = await bookContact(shop, MISSPELLED);

    await correctBooking(firstBooking, AVA);
    await correctBooking(secondBooking, AVA);

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });

  it('deletes the duplicate that the typo created', async () => {
    await createProfile(shop, AVA);

    const id = await correctBooking(await bookContact(shop, MISSPELLED), AVA);

    expect(await listProfiles(shop)).toMatchObject([{ ...AVA, id }]);
  });

  it('keeps the notes and block of that duplicate', async () => {
    const { id } = await createProfile(shop, AVA);
    const booking = await bookContact(shop, MISSPELLED);
    await editProfile(shop, booking.customerProfileId, TEAM_DATA);

    await correctBooking(booking, AVA);

    expect(await listProfiles(shop)).toMatchObject([
      { ...AVA, ...TEAM_DATA, id },
    ]);
  });

  it('corrects an email that the booking filled in', async () => {
    await createProfile(shop, { ...AVA, email: null });
    const booking = await bookContact(shop, {
      ...AVA,
      email: 'av@example.com',
    });

    await correctBooking(booking, AVA);

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });
});

describe('another phone number for the same person', () => {
  it.each([
    ['the team entered', createProfile],
    ['an earlier booking supplied', bookContact],
  ])('does not replace one that %s', async (_, addCustomer) => {
    await addCustomer(shop, AVA);
    const booking = await bookContact(shop, { ...AVA, email: null });

    await correctBooking(booking, { name: AVA.name, phone: BEN.phone });

    expect(await listProfiles(shop)).toMatchObject([AVA]);
  });
});

describe('removing the phone and email', () => {
  it.each([
    ['clears them from the profile', false, { phone: null, email: null }],
    ['leaves them on a blocked profile', true, AVA],
  ])('%s', async (_, blocked, expected) => {
    const booking = await bookContact(shop, AVA);
    await editProfile(shop, booking.customerProfileId, { blocked });

    await correctBooking(booking, { name: AVA.name });

    expect(await listProfiles(shop)).toMatchObject([expected]);
  });
});

describe('entering a different person', () => {
  it('leaves no profile of a person with no other trace', async () => {
    await correctBooking(await bookContact(shop, AVA), BEN);

    expect(await listProfiles(shop)).toMatchObject([BEN]);
  });

  it('keeps a profile with notes and a block as it is', async () => {
    const booking = await bookContact(shop, AVA);
    await editProfile(shop, booking.customerProfileId, TEAM_DATA);

    const id = await correctBooking(booking, BEN);

    expect(await listProfiles(shop)).toMatchObject([
      { ...AVA, ...TEAM_DATA },
      { ...BEN, id, notes: '', blocked: false },
    ]);
  });

  it('does not rename a customer to a relative with the same phone', async () => {
    const booking = await bookContact(shop, AVA);
    await bookContact(shop, AVA);
    const mia = { name: 'Mia Chen', phone: AVA.phone };

    const id = await correctBooking(booking, mia);

    expect(await listProfiles(shop)).toMatchObject([AVA, { ...mia, id }]);
  });

  it('takes their details back from a profile that was picked by mistake', async () => {
    const { id: customerProfileId } = await createProfile(shop);
    const booking = await bookContact(
      shop,
      { ...BEN, name: AVA.name },
      { customerProfileId },
    );

    const id = await correctBooking(booking, BEN);

    expect(await listProfiles(shop)).toMatchObject([
      { name: AVA.name, phone: null, email: null },
      { ...BEN, id },
    ]);
  });
});
