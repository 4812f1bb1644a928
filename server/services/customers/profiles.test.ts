import { describe, expect, it } from 'vitest';
import { countStatuses, sendInParallel } from '../../test/client';
import {
  createShopWithAlias,
  mergeProfiles,
} from '../../test/fixtures/customer-links';
import {
  createProfile,
  editProfile,
  patchProfile,
  postProfile,
} from '../../test/fixtures/customers';
import { createEmptyShop } from '../../test/fixtures/shops';
import { expectNoChange } from '../../test/stored-state';
import { NOW } from '../../test/time';

const EMAIL = 'ava@example.com';

describe('creating a profile', () => {
  it('answers with the profile and empty figures', async () => {
    const shop = await createEmptyShop();

    const response = await postProfile(shop, { email: EMAIL, notes: 'Tea' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      name: 'Ava Chen',
      phone: null,
      email: EMAIL,
      notes: 'Tea',
      blocked: false,
      createdAt: NOW,
      visitCount: 0,
      lastVisitAt: null,
      usualIntervalDays: null,
      dueSince: null,
      spentMinor: 0,
      noShowCount: 0,
      upcomingCount: 0,
      lastServiceId: null,
      lastStaffId: null,
    });
  });

  it.each([
    ['(212) 555-0100', '+12125550100'],
    ['+44 7700 900123', '+447700900123'],
    ['555-01', '555-01'],
  ])('stores the phone number %s as %s', async (phone, expected) => {
    const shop = await createEmptyShop();

    expect((await createProfile(shop, { phone })).phone).toBe(expected);
  });

  it('gives an email address to only one of several parallel requests', async () => {
    const shop = await createEmptyShop();

    const responses = await sendInParallel(5, () =>
      postProfile(shop, { email: EMAIL }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
  });

  it("accepts the email address of another shop's profile and alias", async () => {
    await createShopWithAlias({ email: EMAIL });

    const response = await postProfile(await createEmptyShop(), {
      email: EMAIL,
    });

    expect(response.status).toBe(201);
  });

  it('answers a repeated clientId with the first profile, although its email address is taken', async () => {
    const shop = await createEmptyShop();
    const fields = { clientId: 'client-1', email: EMAIL };
    const profile = await createProfile(shop, fields);

    const response = await postProfile(shop, fields);

    expect(response).toMatchObject({ status: 200, body: profile });
  });
});

describe('editing a profile', () => {
  it('changes only the fields sent', async () => {
    const shop = await createEmptyShop();
    const profile = await createProfile(shop, {
      phone: '212 555 0100',
      email: EMAIL,
      notes: 'Tea',
    });

    const edited = await editProfile(shop, profile.id, { blocked: true });

    expect(edited).toEqual({ ...profile, blocked: true });
  });

  it('stores the phone number in E.164', async () => {
    const shop = await createEmptyShop();
    const { id } = await createProfile(shop);

    const edited = await editProfile(shop, id, { phone: '212.555.0100' });

    expect(edited.phone).toBe('+12125550100');
  });

  it('clears an emptied phone number and email address', async () => {
    const shop = await createEmptyShop();
    const { id } = await createProfile(shop, {
      phone: '212 555 0100',
      email: EMAIL,
    });

    const edited = await editProfile(shop, id, { phone: '', email: '' });

    expect(edited).toMatchObject({ phone: null, email: null });
  });

  it("accepts the profile's own email address", async () => {
    const shop = await createEmptyShop();
    const { id } = await createProfile(shop, { email: EMAIL });

    expect((await patchProfile(shop, id, { email: EMAIL })).status).toBe(200);
  });

  it("refuses another profile's email address in any letter case", async () => {
    const shop = await createEmptyShop();
    await createProfile(shop, { email: EMAIL });
    const { id } = await createProfile(shop, { name: 'Ben Okafor' });

    const response = await expectNoChange(() =>
      patchProfile(shop, id, { email: EMAIL.toUpperCase(), notes: 'Tea' }),
    );

    expect(response.body.code).toBe('email_taken');
  });
});

describe("a merged duplicate's email address", () => {
  async function createMergedProfile(shop) {
    const profile = await createProfile(shop, { email: 'new@example.com' });
    const duplicate = await createProfile(shop, { email: EMAIL });
    return mergeProfiles(shop, profile.id, duplicate.id);
  }

  it('is refused for another profile', async () => {
    const shop = await createEmptyShop();
    await createMergedProfile(shop);

    const response = await postProfile(shop, { email: EMAIL });

    expect(response.body.code).toBe('email_taken');
  });

  it('can become that of the remaining profile', async () => {
    const shop = await createEmptyShop();
    const { id } = await createMergedProfile(shop);

    expect((await editProfile(shop, id, { email: EMAIL })).email).toBe(EMAIL);
  });
});
