import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../test/accounts';
import { cancelBooking, postReschedule } from '../test/bookings';
import {
  createConversation,
  listMessages,
  patchCustomerEmail,
  sendOnSocket,
} from '../test/chat';
import { readBody } from '../test/client';
import { addMember, createShop } from '../test/shops';
import {
  listReceivedData,
  openSocket,
  waitForDeliveries,
} from '../test/socket';
import { deleteMembership } from '../test/team';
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

  /** Returns the name of an account for each frame that it receives because of `action`. */
  async function listRecipients(action, names = Object.keys(accounts)) {
    await waitForDeliveries();
    const sockets = await Promise.all(
      names.map((name) => openSocket(accounts[name])),
    );
    await action();
    const recipients = [];
    for (const [index, socket] of sockets.entries()) {
      const updates = await listReceivedData(socket, 'booking.updated');
      recipients.push(...updates.map(() => names[index]));
    }
    return recipients;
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

    const recipients = await listRecipients(createStaffConversation);

    expect(recipients).toEqual(['owner', 'manager', 'staff', 'customer']);
  });

  it('reaches both staff members of a reassignment', async () => {
    const { booking } = await createStaffConversation();
    const body = {
      startAt: booking.startAt,
      staffId: accounts.colleague.staffId,
    };

    const recipients = await listRecipients(() =>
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

    const recipients = await listRecipients(() =>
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
    const recipients = await listRecipients(async () => {
      await readBody(deleteMembership(shop.owner, accounts.manager));
      await createStaffConversation();
    });

    expect(recipients).toEqual(['owner', 'staff', 'customer']);
  });

  it('tells the team that an ended booking has lost its account', async () => {
    const { booking } = await createStaffConversation();
    await cancelBooking(shop, booking);

    const recipients = await listRecipients(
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
