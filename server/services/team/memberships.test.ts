import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking, getBooking } from '../../test/fixtures/bookings';
import { readBody, readIds, readItems } from '../../test/client';
import { queueAtShopLock } from '../../test/shop-lock';
import { addMember, createShop } from '../../test/fixtures/shops';
import {
  deleteMembership,
  getStaffMember,
  joinShop,
  listRoles,
  patchRole,
} from '../../test/fixtures/team';

let shop;

beforeEach(async () => {
  shop = await createShop();
});

describe('the list of memberships', () => {
  it('holds the details of each user, in the order joined', async () => {
    const member = await addMember(shop, 'staff');
    await member.account.patch('/me', { displayName: 'Leo' });

    expect(await readItems(shop.owner.get('/memberships'))).toMatchObject([
      { role: 'owner', email: shop.owner.user.email, displayName: '' },
      { role: 'staff', email: member.user.email, displayName: 'Leo' },
    ]);
  });
});

describe('changing a role', () => {
  it.each([
    ['owner', 'staff', 'owner', 200],
    ['owner', 'owner', 'staff', 200],
    ['manager', 'staff', 'manager', 200],
    ['manager', 'manager', 'staff', 200],
    ['manager', 'staff', 'owner', 403],
    ['manager', 'owner', 'manager', 403],
  ])(
    'as %s from %s to %s answers %i',
    async (role, fromRole, toRole, expected) => {
      const member = await addMember(shop, role);
      const target = await addMember(shop, fromRole);

      const response = await patchRole(member, target, toRole);

      expect(response.status).toBe(expected);
    },
  );

  it('does not let a manager make themselves an owner', async () => {
    const manager = await addMember(shop, 'manager');

    const response = await patchRole(manager, manager, 'owner');

    expect(response.body.code).toBe('forbidden');
  });

  it('gives the rights of a manager at once', async () => {
    const member = await addMember(shop, 'staff');

    await patchRole(shop.owner, member, 'manager');

    expect((await member.patch('', { name: 'Aura' })).status).toBe(200);
  });

  it('hides the bookings of colleagues at once', async () => {
    const manager = await addMember(shop, 'manager');
    await createBooking(shop, { staffId: shop.staffId });

    await patchRole(shop.owner, manager, 'staff');

    expect(await readIds(manager.get('/bookings'))).toEqual([]);
  });

  it('keeps the staff member', async () => {
    const manager = await addMember(shop, 'manager');

    const response = await patchRole(shop.owner, manager, 'staff');

    expect(response.body.staffId).toBe(manager.staffId);
  });

  it('to staff creates a staff member for a membership with none', async () => {
    const manager = await addMember(shop, 'manager');
    await manager.account.patch('/me', { displayName: 'Leo' });
    await shop.owner.delete(`/staff/${manager.staffId}`);

    const { staffId } = await readBody(patchRole(shop.owner, manager, 'staff'));

    expect((await getStaffMember(shop.owner, staffId)).displayName).toBe('Leo');
  });
});

describe('giving a member a staff member', () => {
  function postStaffMember({ membershipId }) {
    return shop.owner.post(`/memberships/${membershipId}/staff`);
  }

  it('links a new one to a membership with none', async () => {
    const manager = await addMember(shop, 'manager');
    await shop.owner.delete(`/staff/${manager.staffId}`);

    const { id } = await readBody(postStaffMember(manager));

    expect(await readItems(shop.owner.get('/memberships'))).toMatchObject([
      { staffId: shop.staffId },
      { staffId: id },
    ]);
  });

  it('returns the one that they have', async () => {
    const manager = await addMember(shop, 'manager');

    const { id } = await readBody(postStaffMember(manager));

    expect(id).toBe(manager.staffId);
  });
});

describe('removing a member', () => {
  it.each([
    ['owner', 'owner', 204],
    ['manager', 'manager', 204],
    ['manager', 'owner', 403],
    ['staff', 'staff', 403],
  ])('as %s, of role %s, answers %i', async (role, targetRole, expected) => {
    const member = await addMember(shop, role);
    const target = await addMember(shop, targetRole);

    const response = await deleteMembership(member, target);

    expect(response.status).toBe(expected);
  });

  it('ends their access at once', async () => {
    const member = await addMember(shop, 'staff');

    await deleteMembership(shop.owner, member);

    expect((await member.get('/bookings')).body.code).toBe('forbidden');
  });

  it('deactivates only their staff member', async () => {
    const member = await addMember(shop, 'staff');

    await deleteMembership(shop.owner, member);

    expect(await readItems(shop.owner.get('/staff'))).toMatchObject([
      { id: shop.staffId, active: true },
      { id: member.staffId, active: false },
    ]);
  });

  it('keeps their upcoming bookings', async () => {
    const member = await addMember(shop, 'staff');
    const booking = await createBooking(shop, { staffId: member.staffId });

    await readBody(deleteMembership(shop.owner, member));

    expect(await getBooking(shop, booking.id)).toEqual(booking);
  });

  it('lets a new invite give them their staff member back', async () => {
    const member = await addMember(shop, 'staff');
    const { account, staffId } = member;
    await deleteMembership(shop.owner, member);

    const rejoinedMember = await joinShop(shop, account, { staffId });

    expect(rejoinedMember.staffId).toBe(staffId);
  });
});

describe('leaving', () => {
  it.each(['owner', 'manager', 'staff'])(
    'is open to the role %s',
    async (role) => {
      const member = await addMember(shop, role);

      await deleteMembership(member);

      expect(await listRoles(shop.owner)).toEqual(['owner']);
    },
  );

  it('deactivates the staff member', async () => {
    const member = await addMember(shop, 'staff');

    await deleteMembership(member);

    const staffMember = await getStaffMember(shop.owner, member.staffId);
    expect(staffMember.active).toBe(false);
  });

  it('succeeds for a member who is demoted at the same time', async () => {
    const manager = await addMember(shop, 'manager');

    const responses = await queueAtShopLock(shop, [
      patchRole(shop.owner, manager, 'staff'),
      deleteMembership(manager),
    ]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 204 }]);
  });
});
