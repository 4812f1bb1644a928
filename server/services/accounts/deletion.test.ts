import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { postVerify, requestCode, signIn } from '../../test/fixtures/accounts';
import {
  createBooking,
  createPendingBooking,
  getBooking,
  postBooking,
} from '../../test/fixtures/bookings';
import { countStatuses, readBody, sendInParallel } from '../../test/client';
import {
  queueAtLock,
  queueAtShopLock,
  runDuringLockWait,
} from '../../test/shop-lock';
import { createShop, SHOP_PROFILE } from '../../test/fixtures/shops';
import {
  createInvite,
  deleteMembership,
  getStaffMember,
  joinShop,
  listRoles,
  postRedeem,
  redeemAsNewUser,
} from '../../test/fixtures/team';
import { dumpDatabase, setClock } from '../../test/test-server';
import { toInstant } from '../../test/time';

const EMAIL = 'ava.chen@example.com';

let shop;
let account;

beforeEach(async () => {
  shop = await createShop();
  account = await signIn(EMAIL);
});

function deleteAccount() {
  return account.delete('/me');
}

describe('deleting an account', () => {
  it('ends its sessions on other devices', async () => {
    const otherDevice = await signIn(EMAIL);

    await deleteAccount();

    expect((await otherDevice.get('/me')).body.code).toBe('unauthenticated');
  });

  it('leaves neither its id nor its email address in any table', async () => {
    const manager = await joinShop(shop, account, { role: 'manager' });
    await readBody(postBooking(shop, { customerEmail: EMAIL }, manager));

    await deleteAccount();

    const dump = JSON.stringify(await dumpDatabase());
    expect(dump).not.toContain(account.user.id);
    expect(dump).not.toContain(EMAIL);
  });

  it('leaves every shop', async () => {
    const otherShop = await createShop();
    await joinShop(shop, account);
    await joinShop(otherShop, account);

    await deleteAccount();

    expect(await listRoles(shop.owner)).toEqual(['owner']);
    expect(await listRoles(otherShop.owner)).toEqual(['owner']);
  });

  it('deactivates its staff member', async () => {
    const { staffId } = await joinShop(shop, account);

    await deleteAccount();

    expect((await getStaffMember(shop.owner, staffId)).active).toBe(false);
  });

  it.each([
    ['confirmed', createBooking],
    ['pending', createPendingBooking],
  ])('cancels its upcoming %s booking', async (fromStatus, addBooking) => {
    const { id } = await addBooking(shop, { customerEmail: EMAIL });

    await deleteAccount();

    const { status, events } = await getBooking(shop, id);
    expect(status).toBe('cancelled_by_customer');
    expect(events.at(-1)).toMatchObject({ fromStatus, toStatus: status });
  });

  it('cancels its booking in progress', async () => {
    const { id } = await createBooking(shop, { customerEmail: EMAIL });
    setClock(toInstant('10:59'));

    await deleteAccount();

    expect((await getBooking(shop, id)).status).toBe('cancelled_by_customer');
  });

  it('unlinks a past booking and keeps its status', async () => {
    const { id } = await createBooking(shop, { customerEmail: EMAIL });
    setClock(toInstant('11:00'));

    await deleteAccount();

    expect(await getBooking(shop, id)).toMatchObject({
      status: 'confirmed',
      customerName: 'Ava Chen',
      customerId: null,
      customerEmail: null,
    });
  });

  it('does not change the booking of another customer', async () => {
    await createBooking(shop, { customerEmail: EMAIL });
    const booking = await createBooking(shop, {
      customerEmail: 'ben@example.com',
      startAt: toInstant('11:00'),
    });

    await readBody(deleteAccount());

    expect(await getBooking(shop, booking.id)).toEqual(booking);
  });

  it('changes no shop if the user is the last owner of one', async () => {
    await joinShop(shop, account);
    await createBooking(shop, { customerEmail: EMAIL });
    await account.post('/shops', SHOP_PROFILE);
    const dumpBefore = await dumpDatabase();

    const response = await deleteAccount();

    expect(response.body.code).toBe('last_owner');
    expect(await dumpDatabase()).toEqual(dumpBefore);
  });
});

describe('a deletion that waits for the lock of a shop', () => {
  beforeEach(async () => {
    await joinShop(shop, account);
  });

  it('is refused if the user creates a shop meanwhile', async () => {
    const response = await runDuringLockWait(shop, deleteAccount(), () =>
      readBody(account.post('/shops', SHOP_PROFILE)),
    );

    expect(response.body.code).toBe('last_owner');
  });

  it('deactivates the staff member in a shop that the user joins meanwhile', async () => {
    const otherShop = await createShop();
    let member;

    await runDuringLockWait(shop, deleteAccount(), async () => {
      member = await joinShop(otherShop, account);
    });

    const staffMember = await getStaffMember(otherShop.owner, member.staffId);
    expect(staffMember.active).toBe(false);
  });

  it('cancels a booking that another shop enters meanwhile', async () => {
    const otherShop = await createShop();
    let booking;

    await runDuringLockWait(shop, deleteAccount(), async () => {
      booking = await createBooking(otherShop, { customerEmail: EMAIL });
    });

    const { status } = await getBooking(otherShop, booking.id);
    expect(status).toBe('cancelled_by_customer');
  });
});

describe('a request that arrives just before a deletion commits', () => {
  /** Blocks the deletion after it has locked the user, when it updates a booking in another shop. */
  async function sendDuringDeletion(request) {
    await createBooking(await createShop(), { customerEmail: EMAIL });
    const lockBookings = (transaction) =>
      transaction.execute(sql`select from bookings for update`);
    const [deletion, response] = await queueAtLock(lockBookings, [
      deleteAccount(),
      request,
    ]);
    await readBody(deletion);
    return response;
  }

  it('creates no shop', async () => {
    const response = await sendDuringDeletion(
      account.post('/shops', SHOP_PROFILE),
    );

    expect(response.body.code).toBe('unauthenticated');
  });

  it('does not rename the user', async () => {
    const response = await sendDuringDeletion(
      account.patch('/me', { displayName: 'Ava' }),
    );

    expect(response.body.code).toBe('unauthenticated');
  });

  it('does not use up an invite', async () => {
    const invite = await createInvite(shop);

    const response = await sendDuringDeletion(postRedeem(account, invite));

    expect(response.body.code).toBe('unauthenticated');
    expect((await redeemAsNewUser(invite)).status).toBe(201);
  });

  it('links a booking with the email address to a new user', async () => {
    const request = postBooking(shop, { customerEmail: EMAIL });

    const { customerId } = await readBody(sendDuringDeletion(request));

    expect(customerId).toBe((await signIn(EMAIL)).user.id);
  });

  it('signs in to a new account', async () => {
    const request = postVerify(EMAIL, await requestCode(EMAIL));

    const { user } = await readBody(sendDuringDeletion(request));

    expect(user.id).not.toBe(account.user.id);
  });
});

describe('simultaneous deletions', () => {
  it('of one account answer 204 or 401', async () => {
    await joinShop(shop, account);

    const responses = await sendInParallel(8, deleteAccount);

    for (const { status } of responses) expect(status).toBeOneOf([204, 401]);
  });

  it('succeed for users who joined two shops in opposite orders', async () => {
    const otherShop = await createShop();
    const otherAccount = await signIn();
    await joinShop(shop, account);
    await joinShop(otherShop, account);
    await joinShop(otherShop, otherAccount);
    await joinShop(shop, otherAccount);

    const responses = await queueAtShopLock(shop, [
      deleteAccount(),
      otherAccount.delete('/me'),
    ]);

    expect(countStatuses(responses)).toEqual({ 204: 2 });
  });

  it('of a former member and of their former shop run in turn', async () => {
    await deleteMembership(await joinShop(shop, account));

    const responses = await queueAtShopLock(shop, [
      shop.owner.delete(''),
      deleteAccount(),
    ]);

    expect(countStatuses(responses)).toEqual({ 204: 2 });
  });
});
