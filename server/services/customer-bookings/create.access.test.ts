import { ACCESS_CODE_HEADER } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteUser } from '../../models/accounts/users';
import { signIn } from '../../test/fixtures/accounts';
import { countStatuses, readBody, sendInParallel } from '../../test/client';
import { postCustomerBooking } from '../../test/fixtures/customer-bookings';
import {
  ACCESS_CODE,
  createPrivateShop,
} from '../../test/fixtures/public-page';
import {
  queueAtLock,
  queueAtShopLock,
  runDuringLockWait,
} from '../../test/shop-lock';
import { suspendShop } from '../../test/fixtures/shops';
import { executeSql } from '../../test/test-server';

let shop;
let customer;

beforeEach(async () => {
  shop = await createPrivateShop();
  customer = await signIn();
});

function postWithCode() {
  return postCustomerBooking(shop, customer).set(
    ACCESS_CODE_HEADER,
    ACCESS_CODE,
  );
}

it('answers more simultaneous requests with an access code than the pool has connections', async () => {
  const responses = await sendInParallel(30, postWithCode);

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 29 });
});

describe('a booking that waits for the lock of the shop', () => {
  async function postBehind(request) {
    const [, response] = await queueAtShopLock(shop, [request, postWithCode()]);
    return response;
  }

  it('is refused once its access code is deactivated', async () => {
    const response = await postBehind(
      shop.owner.patch(`/access-codes/${shop.accessCode.id}`, {
        active: false,
      }),
    );

    expect(response.body.code).toBe('access_code_required');
  });

  it('is refused once a public shop is private, as its code has not passed the guess limit', async () => {
    await readBody(shop.owner.patch('', { visibility: 'public' }));

    const response = await postBehind(
      shop.owner.patch('', { visibility: 'private' }),
    );

    expect(response.body.code).toBe('access_code_required');
  });

  it('is refused once the shop is unpublished', async () => {
    const response = await postBehind(shop.owner.post('/unpublish'));

    expect(response.body.code).toBe('not_found');
  });

  it('is refused once the shop is suspended', async () => {
    const response = await runDuringLockWait(shop, postWithCode(), () =>
      suspendShop(shop),
    );

    expect(response.body.code).toBe('not_found');
  });

  it('is refused once the slug belongs to a new shop', async () => {
    const response = await runDuringLockWait(shop, postWithCode(), async () => {
      await executeSql('delete from shops');
      await createPrivateShop();
    });

    expect(response.body.message).toBe('slug names no published shop');
  });

  it('is refused once the customer has signed out', async () => {
    const response = await runDuringLockWait(shop, postWithCode(), () =>
      customer.post('/auth/sign-out'),
    );

    expect(response.body.code).toBe('unauthenticated');
  });

  it('follows a confirmMode that changed meanwhile', async () => {
    const response = await postBehind(
      shop.owner.patch('/booking-settings', { confirmMode: 'manual' }),
    );

    expect(response.body.status).toBe('pending');
  });
});

it('refuses a booking that arrives just before the deletion of its account commits', async () => {
  const [response] = await queueAtLock(
    (transaction) => deleteUser(transaction, customer.user.id),
    [postWithCode()],
  );

  expect(response.body.code).toBe('unauthenticated');
});
