import { MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it, vi } from 'vitest';
import { RecipientRejectedError } from '../../adapters/mailer';
import {
  postCode,
  postVerify,
  requestCode,
  signIn,
} from '../../test/fixtures/accounts';
import { countStatuses, sendInParallel } from '../../test/client';
import {
  advanceClock,
  dependencies,
  dumpDatabase,
  logLines,
  sentEmails,
} from '../../test/test-server';

const EMAIL = 'mia@example.com';

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

describe('sending a code', () => {
  it('emails the trimmed, lower-cased address', async () => {
    await postCode('  Mia@Example.COM ');

    expect(sentEmails).toMatchObject([{ to: EMAIL }]);
  });

  it('puts the code of the subject in the text and the HTML part', async () => {
    const code = await requestCode(EMAIL);

    expect(sentEmails[0].text).toContain(code);
    expect(sentEmails[0].html).toContain(`>${code}</p>`);
  });

  it('answers alike for a known and an unknown address', async () => {
    await signIn(EMAIL);

    const responses = [
      await postCode(EMAIL),
      await postCode('new@example.com'),
    ];

    expect(countStatuses(responses)).toEqual({ 204: 2 });
  });

  it('stores only a hash of the code', async () => {
    await requestCode(EMAIL);

    expect((await dumpDatabase()).sign_in_codes).toEqual([
      {
        email: EMAIL,
        code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
        attempt_count: 0,
        expires_at: expect.any(Date),
      },
    ]);
  });
});

describe('when the mail server refuses the email', () => {
  it('logs the reason', async () => {
    vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValue(
      new Error('Greeting never received'),
    );

    await postCode(EMAIL);

    expect(logLines.join('')).toContain('Greeting never received');
  });
});

describe('when the mail server rejects the address', () => {
  function rejectRecipients() {
    vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValue(
      new RecipientRejectedError('550 No such user'),
    );
  }

  it('answers with a field error', async () => {
    rejectRecipients();

    const response = await postCode(EMAIL);

    expect(response.body.fieldErrors).toHaveProperty('email');
  });

  it('counts the request toward the limits', async () => {
    rejectRecipients();
    await sendInParallel(5, () => postCode(EMAIL));

    const response = await postCode(EMAIL);

    expect(response.body.code).toBe('rate_limited');
  });
});

describe('verifying a code', () => {
  it('returns a token that identifies the user', async () => {
    const account = await signIn(EMAIL);

    const response = await account.get('/me');

    expect(response.body).toMatchObject({ email: EMAIL, displayName: '' });
  });

  it('returns the same user at each sign-in', async () => {
    const first = await signIn(EMAIL);

    const second = await signIn(EMAIL);

    expect(second.user).toEqual(first.user);
  });

  it('accepts a code while another address has one', async () => {
    const code = await requestCode(EMAIL);
    await requestCode('other@example.com');

    const response = await postVerify(EMAIL, code);

    expect(response.status).toBe(200);
  });

  it('refuses the code of another address', async () => {
    const code = await requestCode('other@example.com');

    const response = await postVerify(EMAIL, code);

    expect(response.body.code).toBe('invalid_code');
  });

  it.each([
    { ageMs: 10 * MS_PER_MINUTE - 1, expectedStatus: 200 },
    { ageMs: 10 * MS_PER_MINUTE, expectedStatus: 422 },
  ])(
    'answers $expectedStatus for a code of age $ageMs ms',
    async ({ ageMs, expectedStatus }) => {
      const code = await requestCode(EMAIL);
      advanceClock(ageMs);

      const response = await postVerify(EMAIL, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts a code once, also in parallel', async () => {
    const code = await requestCode(EMAIL);

    const responses = await sendInParallel(4, () => postVerify(EMAIL, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 3 });
  });

  it('refuses a code that a newer one replaced', async () => {
    const oldCode = await requestCode(EMAIL);
    await requestCode(EMAIL);

    const response = await postVerify(EMAIL, oldCode);

    expect(response.body.code).toBe('invalid_code');
  });

  it.each([
    { guessCount: 4, expectedStatus: 200 },
    { guessCount: 5, expectedStatus: 422 },
  ])(
    'answers $expectedStatus for the code after $guessCount wrong guesses',
    async ({ guessCount, expectedStatus }) => {
      const code = await requestCode(EMAIL);
      await sendInParallel(guessCount, () =>
        postVerify(EMAIL, getWrongCode(code)),
      );

      const response = await postVerify(EMAIL, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('grants 5 attempts to 40 parallel guesses', async () => {
    const code = await requestCode(EMAIL);

    await sendInParallel(40, () => postVerify(EMAIL, getWrongCode(code)));

    expect((await dumpDatabase()).sign_in_codes[0].attempt_count).toBe(5);
  });

  it('gives a new code new attempts', async () => {
    const oldCode = await requestCode(EMAIL);
    await sendInParallel(5, () => postVerify(EMAIL, getWrongCode(oldCode)));

    const response = await postVerify(EMAIL, await requestCode(EMAIL));

    expect(response.status).toBe(200);
  });

  it('does not store the token', async () => {
    const { token } = await signIn();

    expect(JSON.stringify(await dumpDatabase())).not.toContain(token);
  });
});

describe('signing out', () => {
  it('ends the session at once', async () => {
    const account = await signIn();

    await account.post('/auth/sign-out');

    expect((await account.get('/me')).status).toBe(401);
  });

  it('leaves the other sessions of the user', async () => {
    const phone = await signIn(EMAIL);
    const tablet = await signIn(EMAIL);

    await phone.post('/auth/sign-out');

    expect((await tablet.get('/me')).status).toBe(200);
  });
});
