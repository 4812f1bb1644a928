import { randomBytes } from 'node:crypto';
import { MS_PER_MINUTE } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { countStatuses, createClient, sendInParallel } from '../test/client';
import {
  ACCESS_CODE,
  createPrivateShop,
  editAccessCode,
  enterCode,
  getPublic,
} from '../test/fixtures/public-page';
import {
  advanceClock,
  dumpDatabase,
  startSecondServer,
} from '../test/test-server';
import { generateCode } from './codes';

it('generates codes of 8 characters with no look-alikes', () => {
  const codes = Array.from({ length: 200 }, generateCode);

  expect(codes.join('')).toMatch(/^[^0O1IL2Z5S8BUV]{1600}$/);
});

describe('the limit on unknown codes', () => {
  let shop;

  beforeEach(async () => {
    shop = await createPrivateShop();
  });

  function sendWrongCodes(count) {
    return sendInParallel(count, (index) => enterCode(shop, `WRONG${index}`));
  }

  it('checks 20 of 60 parallel guesses', async () => {
    const responses = await sendWrongCodes(60);

    expect(countStatuses(responses)).toEqual({ 422: 20, 429: 40 });
  });

  it('refuses the right code after 20 guesses', async () => {
    await sendWrongCodes(20);

    const response = await enterCode(shop, ACCESS_CODE);

    expect(response.body).toEqual({
      code: 'rate_limited',
      message: expect.stringContaining(
        'unknown_codes_per_address of 20 codes per 15 min',
      ),
    });
  });

  it('serves 60 parallel photos for the right code after 19 guesses', async () => {
    await sendWrongCodes(19);

    const responses = await sendInParallel(60, () =>
      getPublic(shop.photo.url, ACCESS_CODE),
    );

    expect(countStatuses(responses)).toEqual({ 200: 60 });
  });

  it('adds up the guesses of every route', async () => {
    const account = await signIn();
    await sendWrongCodes(16);
    await getPublic(shop.pagePath, 'WRONG');
    await getPublic(`${shop.pagePath}/reviews`, 'WRONG');
    await getPublic(shop.photo.url, 'WRONG');
    await account.post('/invites/redeem', { code: 'WRONG' });

    expect((await getPublic(shop.pagePath, ACCESS_CODE)).status).toBe(429);
  });

  it('does not count a deactivated code', async () => {
    await editAccessCode(shop, { active: false });

    const responses = await sendInParallel(25, () =>
      getPublic(shop.pagePath, ACCESS_CODE),
    );

    expect(countStatuses(responses)).toEqual({ 403: 25 });
  });

  it('does not count a request with no code', async () => {
    const responses = await sendInParallel(25, () => getPublic(shop.pagePath));

    expect(countStatuses(responses)).toEqual({ 403: 25 });
  });

  it('does not apply to the page of a public shop', async () => {
    await sendWrongCodes(20);
    await shop.owner.patch('', { visibility: 'public' });

    expect((await getPublic(shop.pagePath, 'WRONG')).status).toBe(200);
  });

  it('gives the rest of the 15 minutes since the first guess in Retry-After', async () => {
    await sendWrongCodes(1);
    advanceClock(5 * MS_PER_MINUTE);
    await sendWrongCodes(19);

    const { headers } = await enterCode(shop, ACCESS_CODE);

    expect(headers['retry-after']).toBe('600');
  });

  it('counts from 0 after 15 minutes', async () => {
    await sendWrongCodes(20);
    advanceClock(15 * MS_PER_MINUTE);

    const responses = await sendWrongCodes(21);

    expect(countStatuses(responses)).toEqual({ 422: 20, 429: 1 });
  });

  it('changes nothing when it refuses', async () => {
    await sendWrongCodes(20);
    const dumpBefore = await dumpDatabase();

    await enterCode(shop, ACCESS_CODE);

    expect(await dumpDatabase()).toEqual(dumpBefore);
  });

  it('holds across servers', async () => {
    await sendWrongCodes(20);
    const client = createClient({ url: await startSecondServer() });

    expect((await enterCode(shop, ACCESS_CODE, client)).status).toBe(429);
  });

  it('takes a forwarded address of 8,000 characters', async () => {
    const url = await startSecondServer({ trustedProxyCount: 1 });
    const request = enterCode(shop, 'WRONG', createClient({ url }));
    // Random, since PostgreSQL compresses an index entry.
    const address = randomBytes(4000).toString('hex');

    const response = await request.set('X-Forwarded-For', address);

    expect(response.status).toBe(422);
  });

  it('counts each IP address separately', async () => {
    await sendWrongCodes(20);
    const url = await startSecondServer({ trustedProxyCount: 1 });
    const request = enterCode(shop, ACCESS_CODE, createClient({ url }));

    const response = await request.set('X-Forwarded-For', '192.0.2.1');

    expect(response.status).toBe(204);
  });
});
