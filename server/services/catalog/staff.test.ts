import { describe, expect, it } from 'vitest';
import {
  createBooking,
  getBooking,
  postBooking,
} from '../../test/fixtures/bookings';
import { createClient, readIds, readItems } from '../../test/client';
import { createPhoto } from '../../test/fixtures/photos';
import {
  addMember,
  createDayOff,
  createShop,
  createStaffMember,
  createWeek,
  setHours,
} from '../../test/fixtures/shops';
import { listPhotoFiles, setClock } from '../../test/test-server';

describe('creating a staff member', () => {
  it('needs only a name', async () => {
    const shop = await createShop();

    const response = await shop.owner.post('/staff', { displayName: 'Leo' });

    expect(response.body).toMatchObject({
      displayName: 'Leo',
      title: '',
      bio: '',
      photoId: null,
      serviceIds: [],
      active: true,
    });
  });

  it('adds them to the staff of their services', async () => {
    const shop = await createShop();

    const { id } = await createStaffMember(shop, {
      serviceIds: [shop.serviceId],
    });

    expect(await readItems(shop.owner.get('/services'))).toMatchObject([
      { staffIds: [shop.staffId, id] },
    ]);
  });
});

describe('listing the staff', () => {
  it('keeps the creation order after an edit', async () => {
    const shop = await createShop();
    const zoe = await createStaffMember(shop, { displayName: 'Zoe' });
    const ana = await createStaffMember(shop, { displayName: 'Ana' });
    await shop.owner.patch(`/staff/${shop.staffId}`, { displayName: 'Mia' });

    expect(await readIds(shop.owner.get('/staff'))).toEqual([
      shop.staffId,
      zoe.id,
      ana.id,
    ]);
  });
});

describe('editing a staff member', () => {
  it('changes only the fields sent', async () => {
    const shop = await createShop();
    const staffMember = await createStaffMember(shop, { bio: 'Curls' });

    const response = await shop.owner.patch(`/staff/${staffMember.id}`, {
      active: false,
    });

    expect(response.body).toEqual({ ...staffMember, active: false });
  });

  it('lets the staff role change their own profile', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');
    const photo = await createPhoto(shop, {
      kind: 'staff',
      targetId: member.staffId,
    });
    const profile = {
      displayName: 'Noor K.',
      title: 'Stylist',
      bio: 'Curls',
      photoId: photo.id,
    };

    const response = await member.patch(`/staff/${member.staffId}`, profile);

    expect(response.body).toMatchObject(profile);
  });

  it('refuses the staff role the photo of a colleague', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');
    const { id: photoId } = await createPhoto(shop, {
      kind: 'staff',
      targetId: shop.staffId,
    });

    const response = await member.patch(`/staff/${member.staffId}`, {
      photoId,
    });

    expect(response.body.code).toBe('forbidden');
  });

  it('refuses the staff role the profile of a colleague', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');

    const response = await member.patch(`/staff/${shop.staffId}`, { bio: '' });

    expect(response.body.code).toBe('forbidden');
  });

  it.each([{ active: false }, { serviceIds: [] }])(
    'refuses the staff role the change %j to themselves',
    async (changes) => {
      const member = await addMember(await createShop(), 'staff');

      const response = await member.patch(`/staff/${member.staffId}`, changes);

      expect(response.body.code).toBe('forbidden');
    },
  );
});

describe('deleting a staff member', () => {
  function deleteStaffMember(shop, staffId = shop.staffId) {
    return shop.owner.delete(`/staff/${staffId}`);
  }

  it('removes them from the list', async () => {
    const shop = await createShop();

    await deleteStaffMember(shop);

    expect(await readIds(shop.owner.get('/staff'))).toEqual([]);
  });

  it('removes them from their services', async () => {
    const shop = await createShop();

    await deleteStaffMember(shop);

    expect(await readItems(shop.owner.get('/services'))).toMatchObject([
      { staffIds: [] },
    ]);
  });

  it('makes them unbookable', async () => {
    const shop = await createShop();
    await deleteStaffMember(shop);

    const response = await postBooking(shop, { staffId: shop.staffId });

    expect(response.body.code).toBe('not_found');
  });

  it('is refused while they have an upcoming booking', async () => {
    const shop = await createShop();
    await createBooking(shop);

    const response = await deleteStaffMember(shop);

    expect(response.body.code).toBe('has_future_bookings');
  });

  it('succeeds while only a colleague has bookings', async () => {
    const shop = await createShop();
    const colleague = await createStaffMember(shop);
    await createBooking(shop, { staffId: colleague.id });

    expect((await deleteStaffMember(shop)).status).toBe(204);
  });

  it('keeps their name on past bookings', async () => {
    const shop = await createShop();
    const { id } = await createStaffMember(shop, { displayName: 'Leo' });
    const booking = await createBooking(shop, { staffId: id });
    setClock(booking.endAt);

    await deleteStaffMember(shop, id).expect(204);

    expect((await getBooking(shop, booking.id)).staffName).toBe('Leo');
  });

  it('deletes their hours but not those of the shop', async () => {
    const shop = await createShop();
    const shopHours = await readItems(shop.owner.get('/hours'));
    await setHours(shop, createWeek(10, 11), shop.staffId);

    await deleteStaffMember(shop);

    expect(await readItems(shop.owner.get('/hours'))).toEqual(shopHours);
  });

  it('deletes their days off but not those of the shop', async () => {
    const shop = await createShop();
    const shopDayOff = await createDayOff(shop);
    await createDayOff(shop, { staffId: shop.staffId });

    await deleteStaffMember(shop);

    expect(await readItems(shop.owner.get('/days-off'))).toEqual([shopDayOff]);
  });

  it('deletes their profile photo with its files', async () => {
    const shop = await createShop();
    const photo = await createPhoto(shop, {
      kind: 'staff',
      targetId: shop.staffId,
    });
    await shop.owner.patch(`/staff/${shop.staffId}`, { photoId: photo.id });

    await deleteStaffMember(shop);

    expect(await readIds(shop.owner.get('/photos'))).toEqual([]);
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('leaves their work photos to the shop', async () => {
    const shop = await createShop();
    const photo = await createPhoto(shop, {
      kind: 'work',
      targetId: shop.staffId,
    });

    await deleteStaffMember(shop);

    expect(await readItems(shop.owner.get('/photos'))).toEqual([
      { ...photo, targetId: null },
    ]);
  });

  it('ends a membership with the staff role', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');

    await deleteStaffMember(shop, member.staffId);

    expect((await member.get('')).body.code).toBe('forbidden');
  });

  it('keeps the membership of a manager', async () => {
    const shop = await createShop();
    const { token, staffId } = await addMember(shop, 'manager');

    await deleteStaffMember(shop, staffId);

    const memberships = await readItems(
      createClient({ token }).get('/memberships'),
    );
    expect(memberships).toMatchObject([{ role: 'manager', staffId: null }]);
  });

  it('does not let a manager remove an owner', async () => {
    const shop = await createShop();
    const manager = await addMember(shop, 'manager');

    await manager.delete(`/staff/${shop.owner.staffId}`);

    const memberships = await readItems(shop.owner.account.get('/memberships'));
    expect(memberships).toMatchObject([{ role: 'owner', staffId: null }]);
  });
});
