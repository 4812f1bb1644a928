import { MS_PER_DAY } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { readBody, readIds, readItems } from '../../test/client';
import {
  addMember,
  createShop,
  createStaffMember,
} from '../../test/fixtures/shops';
import {
  createInvite,
  deleteMembership,
  patchRole,
  postInvite,
  postTransfer,
  redeemAsNewUser,
} from '../../test/fixtures/team';
import { advanceClock } from '../../test/test-server';

let shop;

beforeEach(async () => {
  shop = await createShop();
});

function listInviteIds() {
  return readIds(shop.owner.get('/invites'));
}

describe('creating an invite', () => {
  it('generates a code of 8 characters without look-alikes', async () => {
    const { code } = await createInvite(shop);

    expect(code).toMatch(/^[A-Z0-9]{8}$/);
    expect(code).not.toMatch(/[0O1IL]/);
  });

  it('refuses the owner role', async () => {
    const response = await postInvite(shop.owner, { role: 'owner' });

    expect(response.body.fieldErrors).toHaveProperty('role');
  });

  it('refuses a staff member who has an account', async () => {
    const response = await postInvite(shop.owner, { staffId: shop.staffId });

    expect(response.body.code).toBe('already_member');
  });

  it('replaces only the open invite of the same staff member', async () => {
    const { id: staffId } = await createStaffMember(shop);
    const unnamedInvite = await createInvite(shop);
    await createInvite(shop, { staffId });

    const invite = await createInvite(shop, { staffId });

    expect(await listInviteIds()).toEqual([invite.id, unnamedInvite.id]);
  });
});

describe('the list of invites', () => {
  it('holds a used invite with its user', async () => {
    const invite = await createInvite(shop);

    const { userId } = await readBody(redeemAsNewUser(invite));

    expect(await readItems(shop.owner.get('/invites'))).toEqual([
      { ...invite, usedBy: userId },
    ]);
  });

  it('keeps a used invite when its sender is demoted', async () => {
    const manager = await addMember(shop, 'manager');
    const invite = await createInvite(shop, {}, manager);
    await readBody(redeemAsNewUser(invite));

    await readBody(patchRole(shop.owner, manager, 'staff'));

    expect(await listInviteIds()).toEqual([invite.id]);
  });

  it('omits an expired invite', async () => {
    await createInvite(shop);
    advanceClock(MS_PER_DAY);
    const laterInvite = await createInvite(shop);

    advanceClock(6 * MS_PER_DAY);

    expect(await listInviteIds()).toEqual([laterInvite.id]);
  });
});

describe('an open invite', () => {
  it('ends when it is revoked', async () => {
    const invite = await createInvite(shop);

    await shop.owner.delete(`/invites/${invite.id}`);

    expect((await redeemAsNewUser(invite)).body.code).toBe('invalid_code');
  });

  it('ends when its staff member is deleted', async () => {
    const { id: staffId } = await createStaffMember(shop);
    const invite = await createInvite(shop, { staffId });

    await shop.owner.delete(`/staff/${staffId}`);

    expect((await redeemAsNewUser(invite)).body.code).toBe('invalid_code');
  });

  it('stays when a member with the staff role is removed', async () => {
    const invite = await createInvite(shop, { role: 'manager' });

    await deleteMembership(shop.owner, await addMember(shop, 'staff'));

    expect(await listInviteIds()).toEqual([invite.id]);
  });

  it('stays when a manager leaves another shop', async () => {
    const invite = await createInvite(shop, { role: 'manager' });
    const manager = await addMember(await createShop(), 'manager');

    await readBody(deleteMembership(manager));

    expect(await listInviteIds()).toEqual([invite.id]);
  });

  it('stays when its sender goes from owner to manager', async () => {
    const invite = await createInvite(shop);

    await postTransfer(shop.owner, await addMember(shop, 'manager'));

    expect(await listInviteIds()).toEqual([invite.id]);
  });
});

describe.each([
  ['is removed', (manager) => deleteMembership(shop.owner, manager)],
  ['leaves', (manager) => deleteMembership(manager)],
  ['is demoted to staff', (manager) => patchRole(shop.owner, manager, 'staff')],
])('a manager who %s', (_, endManagerRole) => {
  it('loses the invites that they sent', async () => {
    const manager = await addMember(shop, 'manager');
    await createInvite(shop, {}, manager);
    const ownerInvite = await createInvite(shop);

    await endManagerRole(manager);

    expect(await listInviteIds()).toEqual([ownerInvite.id]);
  });

  it('knows no code that still grants the manager role', async () => {
    const manager = await addMember(shop, 'manager');
    await createInvite(shop, { role: 'manager' });
    const [invite] = await readItems(manager.get('/invites'));

    await endManagerRole(manager);

    expect((await redeemAsNewUser(invite)).body.code).toBe('invalid_code');
  });
});

describe('revoking a used invite', () => {
  it('is refused', async () => {
    const invite = await createInvite(shop);
    await redeemAsNewUser(invite);

    const response = await shop.owner.delete(`/invites/${invite.id}`);

    expect(response.body.code).toBe('already_member');
  });
});
