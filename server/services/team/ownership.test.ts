import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { readBody } from '../../test/client';
import { queueAtShopLock } from '../../test/shop-lock';
import {
  addMember,
  createShop,
  createShopClient,
  SHOP_PROFILE,
} from '../../test/fixtures/shops';
import {
  deleteMembership,
  getOwnerId,
  joinShop,
  listRoles,
  patchRole,
  postTransfer,
} from '../../test/fixtures/team';
import { dumpDatabase } from '../../test/test-server';

/** The requests by which an owner gives up the role without naming a successor. */
const RESIGNATIONS = [
  ['leave', (owner) => deleteMembership(owner)],
  ['demote themselves', (owner) => patchRole(owner, owner, 'manager')],
  ['delete their account', (owner) => owner.account.delete('/me')],
];

let shop;

beforeEach(async () => {
  shop = await createShop();
});

describe('the last owner', () => {
  it.each(RESIGNATIONS)('cannot %s', async (_, sendResignation) => {
    await addMember(shop, 'manager');
    const dumpBefore = await dumpDatabase();

    const response = await sendResignation(shop.owner);

    expect(response.body.code).toBe('last_owner');
    expect(await dumpDatabase()).toEqual(dumpBefore);
  });

  it('can be given the owner role again', async () => {
    const response = await patchRole(shop.owner, shop.owner, 'owner');

    expect(response.status).toBe(200);
  });
});

describe('ownerId', () => {
  it.each(RESIGNATIONS)(
    'passes to the other owner when its user asks to %s',
    async (_, sendResignation) => {
      await addMember(shop, 'manager');
      const secondOwner = await addMember(shop, 'owner');

      await sendResignation(shop.owner);

      expect(await getOwnerId(secondOwner)).toBe(secondOwner.user.id);
    },
  );

  it('stays when another owner leaves', async () => {
    const leavingOwner = await addMember(shop, 'owner');
    await addMember(shop, 'owner');
    const recipient = await addMember(shop, 'manager');
    await postTransfer(shop.owner, recipient);

    await readBody(deleteMembership(leavingOwner));

    expect(await getOwnerId(recipient)).toBe(recipient.user.id);
  });

  it('can pass to someone whose own shop has the same clientId', async () => {
    const [creator, successor] = [await signIn(), await signIn()];
    const body = { ...SHOP_PROFILE, clientId: 'form-1' };
    await readBody(successor.post('/shops', body));
    const { id } = await readBody(creator.post('/shops', body));
    const owner = createShopClient(id, creator);
    const member = await joinShop({ owner }, successor);
    await patchRole(owner, member, 'owner');

    await creator.delete('/me');

    expect(await getOwnerId(member)).toBe(successor.user.id);
  });
});

describe('transferring ownership', () => {
  it('makes the recipient an owner and the caller a manager', async () => {
    const member = await addMember(shop, 'staff');

    await postTransfer(shop.owner, member);

    expect(await listRoles(member)).toEqual(['manager', 'owner']);
  });

  it('answers with the recipient as ownerId', async () => {
    const member = await addMember(shop, 'staff');

    const response = await postTransfer(shop.owner, member);

    expect(response.body.ownerId).toBe(member.user.id);
  });

  it('refuses the caller as the recipient', async () => {
    const response = await postTransfer(shop.owner, shop.owner);

    expect(response.body.fieldErrors).toHaveProperty('membershipId');
  });
});

describe('a shop keeps an owner', () => {
  describe.each(RESIGNATIONS)(
    'if one of two owners asks to %s',
    (_, sendFirst) => {
      it.each(RESIGNATIONS)(
        'while the other asks to %s',
        async (_, sendSecond) => {
          const secondOwner = await addMember(shop, 'owner');

          const [, response] = await queueAtShopLock(shop, [
            sendFirst(shop.owner),
            sendSecond(secondOwner),
          ]);

          expect(response.body.code).toBe('last_owner');
          expect(await getOwnerId(secondOwner)).toBe(secondOwner.user.id);
        },
      );
    },
  );

  it.each([
    ['demote', (owner, target) => patchRole(owner, target, 'manager')],
    ['remove', deleteMembership],
  ])('if two owners %s each other', async (_, sendRequest) => {
    const secondOwner = await addMember(shop, 'owner');

    const [, response] = await queueAtShopLock(shop, [
      sendRequest(secondOwner, shop.owner),
      sendRequest(shop.owner, secondOwner),
    ]);

    expect(response.body.code).toBe('forbidden');
    expect(await getOwnerId(secondOwner)).toBe(secondOwner.user.id);
  });

  it.each(RESIGNATIONS)(
    'if the recipient asks to %s just after a transfer',
    async (_, sendResignation) => {
      const manager = await addMember(shop, 'manager');

      await queueAtShopLock(shop, [
        postTransfer(shop.owner, manager),
        sendResignation(manager),
      ]);

      expect(await listRoles(shop.owner)).toEqual(['manager', 'owner']);
    },
  );

  it('if the recipient leaves just before a transfer', async () => {
    const manager = await addMember(shop, 'manager');

    await queueAtShopLock(shop, [
      deleteMembership(manager),
      postTransfer(shop.owner, manager),
    ]);

    expect(await listRoles(shop.owner)).toEqual(['owner']);
  });

  it('and gains no second one from two simultaneous transfers', async () => {
    const first = await addMember(shop, 'staff');
    const second = await addMember(shop, 'staff');

    await queueAtShopLock(shop, [
      postTransfer(shop.owner, first),
      postTransfer(shop.owner, second),
    ]);

    expect(await listRoles(shop.owner)).toEqual(['manager', 'owner', 'staff']);
  });
});
