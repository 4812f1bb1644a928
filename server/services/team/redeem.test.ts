import { MS_PER_DAY } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import {
  countStatuses,
  readBody,
  readIds,
  sendInParallel,
} from '../../test/client';
import { queueAtShopLock } from '../../test/shop-lock';
import {
  addMember,
  createShop,
  createStaffMember,
} from '../../test/fixtures/shops';
import { expectNoChange } from '../../test/stored-state';
import {
  createInvite,
  deleteMembership,
  getStaffMember,
  joinShop,
  listRoles,
  postRedeem,
  redeemAsNewUser,
} from '../../test/fixtures/team';
import { advanceClock, dumpDatabase } from '../../test/test-server';

let shop;
let invite;
let account;

beforeEach(async () => {
  shop = await createShop();
  invite = await createInvite(shop, { role: 'manager' });
  account = await signIn('leo.park@example.com');
});

describe('redeeming an invite', () => {
  it('creates a membership with its role', async () => {
    const response = await postRedeem(account, invite);

    expect(response.body).toMatchObject({
      shopId: shop.id,
      userId: account.user.id,
      role: 'manager',
    });
  });

  it('ignores the case and the spaces of the code', async () => {
    const code = [...invite.code.toLowerCase()].join(' ');

    const response = await postRedeem(account, { code });

    expect(response.status).toBe(201);
  });

  it('links the staff member that it names and creates no other', async () => {
    const { id: staffId } = await createStaffMember(shop);

    const member = await joinShop(shop, account, { staffId });

    expect(member.staffId).toBe(staffId);
    expect(await readIds(member.get('/staff'))).toEqual([
      shop.staffId,
      staffId,
    ]);
  });

  it.each([
    [{ displayName: 'Leo Park' }, 'Leo Park'],
    [{}, 'Team member'],
  ])('names the new staff member of user %j %s', async (fields, expected) => {
    await account.patch('/me', fields);

    const { staffId } = await readBody(postRedeem(account, invite));

    const staffMember = await getStaffMember(shop.owner, staffId);
    expect(staffMember.displayName).toBe(expected);
  });

  it('succeeds until its 7 days are over', async () => {
    advanceClock(7 * MS_PER_DAY - 1);

    expect((await postRedeem(account, invite)).status).toBe(201);
  });
});

describe('a code is invalid', () => {
  it('when it is unknown', async () => {
    const response = await postRedeem(account, { code: 'UNKNOWN1' });

    expect(response.body.code).toBe('invalid_code');
  });

  it('after 7 days', async () => {
    advanceClock(7 * MS_PER_DAY);
    const newAccount = await signIn();

    const response = await expectNoChange(() => postRedeem(newAccount, invite));

    expect(response.body).toEqual({
      code: 'invalid_code',
      message: expect.stringContaining('7 days'),
    });
  });

  it('once someone has used it', async () => {
    await postRedeem(account, invite);

    expect((await redeemAsNewUser(invite)).body.code).toBe('invalid_code');
  });

  it('for its user after their removal', async () => {
    const { id: membershipId } = await readBody(postRedeem(account, invite));
    await deleteMembership(shop.owner, { membershipId });

    expect((await postRedeem(account, invite)).body.code).toBe('invalid_code');
  });

  it('after its user has deleted their account', async () => {
    await postRedeem(account, invite);
    await readBody(account.delete('/me'));

    expect((await redeemAsNewUser(invite)).body.code).toBe('invalid_code');
  });
});

describe('a member of the shop', () => {
  it('is refused and changes nothing', async () => {
    const member = await addMember(shop, 'staff');
    const dumpBefore = await dumpDatabase();

    const response = await postRedeem(member.account, invite);

    expect(response.body.code).toBe('already_member');
    expect(await dumpDatabase()).toEqual(dumpBefore);
  });

  it('gets already_member when repeating their own request', async () => {
    await postRedeem(account, invite);

    const response = await postRedeem(account, invite);

    expect(response.body.code).toBe('already_member');
  });
});

describe('the limit on guesses', () => {
  it('refuses a right code after 20 unknown ones', async () => {
    await sendInParallel(20, () => postRedeem(account, { code: 'UNKNOWN1' }));

    expect((await postRedeem(account, invite)).body.code).toBe('rate_limited');
  });

  it('does not count an expired code', async () => {
    advanceClock(7 * MS_PER_DAY);

    const responses = await sendInParallel(21, () =>
      postRedeem(account, invite),
    );

    expect(countStatuses(responses)).toEqual({ 422: 21 });
  });
});

describe('simultaneous requests', () => {
  it('of 20 users redeem an invite once', async () => {
    const accounts = [];
    while (accounts.length < 20) accounts.push(await signIn());

    const responses = await Promise.all(
      accounts.map((account) => postRedeem(account, invite)),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 422: 19 });
    expect(await listRoles(shop.owner)).toEqual(['owner', 'manager']);
  });

  it('of one user use up one of two invites', async () => {
    const secondInvite = await createInvite(shop);

    const responses = await queueAtShopLock(shop, [
      postRedeem(account, invite),
      postRedeem(account, secondInvite),
    ]);

    expect(responses).toMatchObject([{ status: 201 }, { status: 409 }]);
    expect((await redeemAsNewUser(secondInvite)).status).toBe(201);
  });

  it.each([
    ['invite', () => shop.owner.delete(`/invites/${invite.id}`)],
    ['shop', () => shop.owner.delete('')],
  ])('redeem nothing once the %s is deleted', async (_, createDeletion) => {
    const [, response] = await queueAtShopLock(shop, [
      createDeletion(),
      postRedeem(account, invite),
    ]);

    expect(response.body.code).toBe('invalid_code');
  });
});
