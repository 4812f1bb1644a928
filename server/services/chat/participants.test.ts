import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { postReschedule } from '../../test/fixtures/bookings';
import {
  createConversation,
  createMessagePhoto,
  getMessages,
  markRead,
  patchCustomerEmail,
  postMessagePhoto,
  sendMessage,
  sendOnSocket,
} from '../../test/fixtures/chat';
import { readBody } from '../../test/client';
import { getPhotoFile } from '../../test/fixtures/photos';
import { addMember, createShop } from '../../test/fixtures/shops';
import { listReceivedData, openSocket } from '../../test/socket';
import { deleteMembership, patchRole } from '../../test/fixtures/team';
import { NOW } from '../../test/time';

const ALL_ACTIONS = ['list', 'download', 'upload', 'send', 'receive'];

/** Opens a socket of `account`, sends `changeRequest` if given, and then tries each action on `conversation`. */
async function listAllowedActions(account, conversation, changeRequest) {
  const { url } = await createMessagePhoto(conversation);
  await sendMessage(conversation.customer, conversation);
  const socket = await openSocket(account);
  if (changeRequest) await readBody(changeRequest);

  await markRead(conversation.owner, conversation, NOW);
  await sendMessage(conversation.owner, conversation);
  const receivedData = [
    ...(await listReceivedData(socket, 'message.read')),
    ...(await listReceivedData(socket, 'message.new')),
  ];
  const isAllowedByAction = {
    list: (await getMessages(account, conversation)).ok,
    download: (await getPhotoFile(url, account)).ok,
    upload: (await postMessagePhoto(account, conversation)).ok,
    send: 'id' in (await sendOnSocket(socket, conversation)),
    receive: receivedData.length > 0,
  };
  return ALL_ACTIONS.filter((action) => isAllowedByAction[action]);
}

function postReassignment({ shop, booking }, { staffId }) {
  return postReschedule(shop, booking, { startAt: booking.startAt, staffId });
}

describe('a conversation allows every action to', () => {
  it('its customer', async () => {
    const conversation = await createConversation();

    const actions = await listAllowedActions(
      conversation.customer,
      conversation,
    );

    expect(actions).toEqual(ALL_ACTIONS);
  });

  it('a member who is promoted to manager', async () => {
    const conversation = await createConversation();
    const member = await addMember(conversation.shop, 'staff');
    const promotion = patchRole(conversation.owner, member, 'manager');

    const actions = await listAllowedActions(member, conversation, promotion);

    expect(actions).toEqual(ALL_ACTIONS);
  });

  it('the staff member to whom its booking is reassigned', async () => {
    const conversation = await createConversation();
    const member = await addMember(conversation.shop, 'staff');
    const reassignment = postReassignment(conversation, member);

    const actions = await listAllowedActions(
      member,
      conversation,
      reassignment,
    );

    expect(actions).toEqual(ALL_ACTIONS);
  });
});

describe('a conversation allows no action to', () => {
  it('another customer in the same class', async () => {
    const conversation = await createConversation();
    const { customer } = await createConversation({ shop: conversation.shop });

    expect(await listAllowedActions(customer, conversation)).toEqual([]);
  });

  it('the owner of another shop', async () => {
    const conversation = await createConversation();
    const { owner } = await createShop();

    expect(await listAllowedActions(owner, conversation)).toEqual([]);
  });

  it('a manager who is removed', async () => {
    const conversation = await createConversation();
    const member = await addMember(conversation.shop, 'manager');
    const removal = deleteMembership(conversation.owner, member);

    expect(await listAllowedActions(member, conversation, removal)).toEqual([]);
  });

  it('a manager who is demoted to staff', async () => {
    const conversation = await createConversation();
    const member = await addMember(conversation.shop, 'manager');
    const demotion = patchRole(conversation.owner, member, 'staff');

    const actions = await listAllowedActions(member, conversation, demotion);

    expect(actions).toEqual([]);
  });

  it('the staff member from whom its booking is reassigned', async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');
    const conversation = await createConversation({
      shop,
      staffId: member.staffId,
    });
    const reassignment = postReassignment(conversation, shop.owner);

    const actions = await listAllowedActions(
      member,
      conversation,
      reassignment,
    );

    expect(actions).toEqual([]);
  });

  it.each(['old', 'new'])(
    "the %s address after its booking's email changes",
    async (address) => {
      const conversation = await createConversation();
      const accounts = { old: conversation.customer, new: await signIn() };
      const change = patchCustomerEmail(conversation, accounts.new.user.email);

      const actions = await listAllowedActions(
        accounts[address],
        conversation,
        change,
      );

      expect(actions).toEqual([]);
    },
  );
});

describe('not_found answers', () => {
  it('a message to a conversation that does not exist', async () => {
    const id = '00000000-0000-4000-8000-000000000000';

    const error = await sendMessage(await signIn(), { id });

    expect(error.code).toBe('not_found');
  });

  it.each([
    ['customer', 'shop'],
    ['owner', 'customer'],
  ])('a message from the %s for side %s', async (sender, side) => {
    const conversation = await createConversation();

    const error = await sendMessage(conversation[sender], conversation, {
      side,
    });

    expect(error.code).toBe('not_found');
  });

  it('a read receipt from someone else', async () => {
    const conversation = await createConversation();

    const socket = await markRead(await signIn(), conversation, NOW);

    expect((await socket.waitForData('error')).code).toBe('not_found');
  });
});
