import { MS_PER_MINUTE } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { readIds } from '../../test/client';
import {
  AVA,
  BEN,
  bookContact,
  createPastBooking,
  createShopWithAlias,
  mergeProfiles,
  postMerge,
} from '../../test/fixtures/customer-links';
import {
  createProfile,
  editProfile,
  listProfiles,
} from '../../test/fixtures/customers';
import { createEmptyShop, createShop } from '../../test/fixtures/shops';
import {
  listReceivedData,
  openSocket,
  waitForDeliveries,
} from '../../test/socket';
import { advanceClock } from '../../test/test-server';

let shop;
let kept;
let duplicate;

beforeEach(async () => {
  shop = await createShop({ capacity: 10 });
  duplicate = await createProfile(shop, BEN);
  advanceClock(MS_PER_MINUTE);
  kept = await createProfile(shop, AVA);
});

function mergeDuplicate() {
  return mergeProfiles(shop, kept.id, duplicate.id);
}

describe('a merge', () => {
  it('leaves one profile with its own details and the earlier createdAt', async () => {
    await mergeDuplicate();

    expect(await listProfiles(shop)).toMatchObject([
      { ...AVA, id: kept.id, createdAt: duplicate.createdAt },
    ]);
  });

  it('fills an empty phone and email', async () => {
    await editProfile(shop, kept.id, { phone: null, email: null });

    expect(await mergeDuplicate()).toMatchObject({ ...BEN, name: AVA.name });
  });

  it('keeps the bookings of both', async () => {
    await createPastBooking(shop, { customerProfileId: kept.id });
    await createPastBooking(shop, { customerProfileId: duplicate.id });

    expect(await mergeDuplicate()).toMatchObject({
      visitCount: 2,
      spentMinor: 8000,
    });
  });

  it('keeps all notes of both, past the limit of one request', async () => {
    const notes = ['a'.repeat(2000), 'b'.repeat(2000)];
    await editProfile(shop, kept.id, { notes: notes[0] });
    await editProfile(shop, duplicate.id, { notes: notes[1] });

    expect(await mergeDuplicate()).toMatchObject({ notes: notes.join('\n\n') });
  });

  it('keeps the block of the duplicate', async () => {
    await editProfile(shop, duplicate.id, { blocked: true });

    expect(await mergeDuplicate()).toMatchObject({ blocked: true });
  });

  it("still matches the duplicate's details after a second merge", async () => {
    await editProfile(shop, kept.id, { email: null });
    await mergeDuplicate();
    const { id } = await createProfile(shop, { email: 'chen@example.com' });
    await mergeProfiles(shop, id, kept.id);

    await bookContact(shop, { ...BEN, phone: null });
    await bookContact(shop, { ...BEN, email: null });

    expect(await listProfiles(shop)).toMatchObject([{ id }]);
  });

  it("still matches the duplicate's email if another shop has it too", async () => {
    await createShopWithAlias(BEN);
    await mergeDuplicate();

    const booking = await bookContact(shop, { ...BEN, phone: null });

    expect(booking.customerProfileId).toBe(kept.id);
  });

  it('lets each account see only its own bookings', async () => {
    const booking = await bookContact(shop, AVA);
    await bookContact(shop, BEN);

    await mergeDuplicate();

    const customer = await signIn(AVA.email);
    expect(await readIds(customer.get('/customer/bookings'))).toEqual([
      booking.id,
    ]);
  });

  it('sends a frame to the team and none to the customer', async () => {
    const { id: bookingId } = await bookContact(shop, BEN);
    await waitForDeliveries();
    const teamSocket = await openSocket(shop.owner);
    const customerSocket = await openSocket(await signIn(BEN.email));

    await mergeDuplicate();

    expect(await listReceivedData(teamSocket, 'booking.updated')).toEqual([
      { shopId: shop.id, bookingId },
    ]);
    expect(await listReceivedData(customerSocket, 'booking.updated')).toEqual(
      [],
    );
  });

  it('refuses a profile as its own duplicate', async () => {
    const { body } = await postMerge(shop, kept.id, kept.id);

    expect(body.fieldErrors).toHaveProperty('duplicateId');
  });

  it("does not find another shop's duplicate", async () => {
    const { id } = await createProfile(await createEmptyShop());

    const response = await postMerge(shop, kept.id, id);

    expect(response.status).toBe(404);
  });
});
