import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { cancelBooking, postReschedule } from '../test/fixtures/bookings';
import {
  createConversation,
  listMessages,
  patchCustomerEmail,
  sendOnSocket,
} from '../test/fixtures/chat';
import { readBody } from '../test/client';
import { addMember, createShop } from '../test/fixtures/shops';
import { listRecipients, openSocket, waitForDeliveries } from '../test/socket';
import { deleteMembership } from '../test/fixtures/team';
import { executeSql } from '../test/test-server';

describe('booking.updated', () => {
  let shop;
  let accounts;

  function createStaffConversation(customer = accounts.customer) {
    return createConversation({
      shop,
      customer,
      staffId: accounts.staff.staffId,
    });
  }

  function listBookingRecipients(action, names = Object.keys(accounts)) {
    const entries = names.map((name) => [name, accounts[name]]);
    return listRecipients(
      'booking.updated',
      Object.fromEntries(entries),
      action,
    );
  }

  beforeEach(async () => {
    shop = await createShop({ capacity: 2 });
    accounts = {
      owner: shop.owner,
      manager: await addMember(shop, 'manager'),
      staff: await addMember(shop, 'staff'),
      colleague: await addMember(shop, 'staff'),
      customer: await signIn(),
      otherCustomer: await signIn(),
      otherOwner: (await createShop()).owner,
    };
  });

  it('holds only the ids of the shop and the booking', async () => {
    const socket = await openSocket(accounts.customer);

    const { booking } = await createStaffConversation();

    expect(await socket.waitForData('booking.updated')).toEqual({
      shopId: shop.id,
      bookingId: booking.id,
    });
  });

  it('reaches exactly those who may see a new booking in a class', async () => {
    await createStaffConversation(accounts.otherCustomer);

    const recipients = await listBookingRecipients(createStaffConversation);

    expect(recipients).toEqual(['owner', 'manager', 'staff', 'customer']);
  });

  it('reaches both staff members of a reassignment', async () => {
    const { booking } = await createStaffConversation();
    const body = {
      startAt: booking.startAt,
      staffId: accounts.colleague.staffId,
    };

    const recipients = await listBookingRecipients(() =>
      postReschedule(shop, booking, body),
    );

    expect(recipients).toEqual([
      'owner',
      'manager',
      'staff',
      'colleague',
      'customer',
    ]);
  });

  it('reaches both customers of an email change', async () => {
    const conversation = await createStaffConversation();
    const { email } = accounts.otherCustomer.user;

    const recipients = await listBookingRecipients(() =>
      patchCustomerEmail(conversation, email),
    );

    expect(recipients).toEqual([
      'owner',
      'manager',
      'staff',
      'customer',
      'otherCustomer',
    ]);
  });

  it('skips a member who is removed while their socket is open', async () => {
    const recipients = await listBookingRecipients(async () => {
      await readBody(deleteMembership(shop.owner, accounts.manager));
      await createStaffConversation();
    });

    expect(recipients).toEqual(['owner', 'staff', 'customer']);
  });

  it('tells the team that an ended booking has lost its account', async () => {
    const { booking } = await createStaffConversation();
    await cancelBooking(shop, booking);

    const recipients = await listBookingRecipients(
      () => accounts.customer.delete('/me'),
      ['staff', 'colleague'],
    );

    expect(recipients).toEqual(['staff']);
  });
});

describe('an ended session', () => {
  it.each([
    ['sign-out', (account) => account.post('/auth/sign-out')],
    ['account deletion', (account) => account.delete('/me')],
  ])('has its socket closed with 1008 on %s', async (_, endSession) => {
    const account = await signIn();
    const socket = await openSocket(account);

    await readBody(endSession(account));

    expect(await socket.closeCode).toBe(1008);
  });

  it("leaves the socket of the user's other session open", async () => {
    const account = await signIn();
    const otherSocket = await openSocket(await signIn(account.user.email));

    await readBody(account.post('/auth/sign-out'));
    await waitForDeliveries();

    expect(await otherSocket.waitForPong()).toEqual({ type: 'pong' });
  });

  it('can send nothing even before its event arrives', async () => {
    const conversation = await createConversation();
    const { customer } = conversation;
    const socket = await openSocket(customer);
    // The session check that follows the upgrade would close the socket.
    await socket.waitForPong();
    await executeSql(`delete from sessions where user_id = $1`, [
      customer.user.id,
    ]);

    const error = await sendOnSocket(socket, conversation);

    expect(error.code).toBe('unauthenticated');
    expect(await listMessages(conversation)).toEqual([]);
  });
});
