import { MS_PER_DAY, MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { requestCode, signIn } from '../../test/fixtures/accounts';
import { advanceClock, dependencies, executeSql } from '../../test/test-server';
import { removeExpiredCredentials } from './expiry';

describe('removeExpiredCredentials', () => {
  it('deletes a sign-in code after 10 minutes and no sooner', async () => {
    await requestCode('expired@example.com');
    advanceClock(1);
    await requestCode('valid@example.com');
    advanceClock(10 * MS_PER_MINUTE - 1);

    await removeExpiredCredentials(dependencies);

    expect(await executeSql('select email from sign_in_codes')).toEqual([
      { email: 'valid@example.com' },
    ]);
  });

  it('deletes a session after 90 days without use and no sooner', async () => {
    await signIn();
    advanceClock(1);
    const { user } = await signIn();
    advanceClock(90 * MS_PER_DAY - 1);

    await removeExpiredCredentials(dependencies);

    expect(await executeSql('select user_id from sessions')).toEqual([
      { user_id: user.id },
    ]);
  });
});
