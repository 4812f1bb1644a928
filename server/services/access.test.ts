import { MS_PER_DAY } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { createClient } from '../test/client';
import { expectNoChange } from '../test/stored-state';
import { advanceClock } from '../test/test-server';

describe('a session token', () => {
  it('is refused when unknown', async () => {
    const response = await createClient({ token: 'unknown' }).get('/me');

    expect(response.body.code).toBe('unauthenticated');
  });

  it('works until 90 days without use are over', async () => {
    const account = await signIn();
    advanceClock(90 * MS_PER_DAY - 1);

    const response = await account.get('/me');

    expect(response.status).toBe(200);
  });

  it('expires after 90 days without use', async () => {
    const account = await signIn();
    advanceClock(90 * MS_PER_DAY);

    const response = await expectNoChange(() => account.get('/me'));

    expect(response.body).toEqual({
      code: 'unauthenticated',
      message: expect.stringContaining('90 days'),
    });
  });

  it('lasts another 90 days from each use', async () => {
    const account = await signIn();
    advanceClock(89 * MS_PER_DAY);
    await account.get('/me');
    advanceClock(89 * MS_PER_DAY);

    const response = await account.get('/me');

    expect(response.status).toBe(200);
  });

  it('is not extended by the use of another', async () => {
    const account = await signIn();
    const otherAccount = await signIn();
    advanceClock(89 * MS_PER_DAY);
    await otherAccount.get('/me');
    advanceClock(MS_PER_DAY);

    const response = await account.get('/me');

    expect(response.status).toBe(401);
  });

  it('does not block a public route when it is invalid', async () => {
    const response = await createClient({ token: 'unknown' }).get('/health');

    expect(response.status).toBe(200);
  });
});
