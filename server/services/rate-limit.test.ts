import { MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { postCode, signIn } from '../test/fixtures/accounts';
import { countStatuses, createClient, sendInParallel } from '../test/client';
import { expectNoChange } from '../test/stored-state';
import { executeSql, sentEmails, startSecondServer } from '../test/test-server';

const EMAIL = 'mia@example.com';

/** The limiters read the system time, so time passes for them by moving their rows. */
function ageRateLimits(durationMin) {
  return executeSql('update rate_limits set expire = expire - $1', [
    durationMin * MS_PER_MINUTE,
  ]);
}

function exhaustEmailLimit() {
  return sendInParallel(5, () => postCode(EMAIL));
}

describe('sign-in code limits', () => {
  it('sends 5 of 12 parallel codes for one email', async () => {
    const responses = await sendInParallel(12, () => postCode(EMAIL));

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 7 });
    expect(sentEmails).toHaveLength(5);
  });

  it('gives the rest of the window in Retry-After', async () => {
    await exhaustEmailLimit();
    await ageRateLimits(5);

    const response = await postCode(EMAIL);

    const retryAfterSeconds = Number(response.headers['retry-after']);
    expect(Math.ceil(retryAfterSeconds / 60)).toBe(10);
  });

  it('sends again after 15 minutes', async () => {
    await exhaustEmailLimit();
    await ageRateLimits(15);

    const response = await postCode(EMAIL);

    expect(response.status).toBe(204);
  });

  it('refuses the 6th code for one email in 15 minutes', async () => {
    await exhaustEmailLimit();

    const response = await expectNoChange(() => postCode(EMAIL).expect(429));

    expect(response.body.message).toContain(
      'sign_in_codes_per_email of 5 requests per 900 s',
    );
  });

  it('refuses the 21st code for one email in a day', async () => {
    for (let windowIndex = 0; windowIndex < 5; windowIndex += 1) {
      await ageRateLimits(5 * 60);
      await sendInParallel(4, () => postCode(EMAIL));
    }

    const response = await expectNoChange(() => postCode(EMAIL).expect(429));

    expect(sentEmails).toHaveLength(20);
    expect(response.body.message).toContain(
      'sign_in_codes_per_email_daily of 20 requests per 86400 s',
    );
  });

  it('refuses the 61st code for one IP address in an hour', async () => {
    await sendInParallel(60, (index) => postCode(`user${index}@example.com`));

    const response = await expectNoChange(() => postCode(EMAIL).expect(429));

    expect(sentEmails).toHaveLength(60);
    expect(response.body.message).toContain(
      'sign_in_codes_per_address of 60 requests per 3600 s',
    );
  });

  it('holds across servers', async () => {
    await exhaustEmailLimit();
    const client = createClient({ url: await startSecondServer() });

    const response = await postCode(EMAIL, client);

    expect(response.body.code).toBe('rate_limited');
  });
});

describe('RATE_LIMIT_PER_MINUTE', () => {
  it('refuses the requests past it', async () => {
    const url = await startSecondServer({ rateLimitPerMinute: 3 });

    const responses = await sendInParallel(5, () =>
      createClient({ url }).get('/health'),
    );

    expect(countStatuses(responses)).toEqual({ 200: 3, 429: 2 });
  });

  it('is named in the refusal of a write, which stores nothing', async () => {
    const url = await startSecondServer({ rateLimitPerMinute: 2 });
    const { token } = await signIn();
    const client = createClient({ url, token });
    await sendInParallel(2, () => client.get('/me'));

    const response = await expectNoChange(() =>
      client.patch('/me', { displayName: 'Mia' }),
    );

    expect(response.body.message).toContain(
      'RATE_LIMIT_PER_MINUTE of 2 requests per 60 s',
    );
  });

  it('counts each user of one IP address separately', async () => {
    const url = await startSecondServer({ rateLimitPerMinute: 1 });
    const accounts = [await signIn(), await signIn()];

    const responses = await Promise.all(
      accounts.map(({ token }) => createClient({ url, token }).get('/me')),
    );

    expect(countStatuses(responses)).toEqual({ 200: 2 });
  });

  it.each([
    { trustedProxyCount: 0, expectedCount: 1 },
    { trustedProxyCount: 1, expectedCount: 2 },
  ])(
    'sees $expectedCount of 2 forwarded addresses with TRUST_PROXY $trustedProxyCount',
    async ({ trustedProxyCount, expectedCount }) => {
      const url = await startSecondServer({
        rateLimitPerMinute: 1,
        trustedProxyCount,
      });

      const responses = await sendInParallel(2, (index) =>
        createClient({ url })
          .get('/health')
          .set('X-Forwarded-For', `192.0.2.${index}`),
      );

      expect(countStatuses(responses)[200]).toBe(expectedCount);
    },
  );
});
