import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { readBody } from '../test/client';
import { startDatabaseProxy } from '../test/database-proxy';
import { createWebSocket, requestUpgrade } from '../test/socket';
import { logLines, startSecondServer } from '../test/test-server';

describe('an upgrade', () => {
  it.each(['/ws', '/ws?token=', '/ws?token=unknown', '/ws?token=%00%ff'])(
    'to %s fails with 401',
    async (path) => {
      expect(await requestUpgrade(path)).toMatchObject({
        status: 401,
        body: { code: 'unauthenticated' },
      });
    },
  );

  it('fails with 401 after sign-out', async () => {
    const account = await signIn();
    await readBody(account.post('/auth/sign-out'));

    const response = await requestUpgrade(`/ws?token=${account.token}`);

    expect(response.status).toBe(401);
  });

  it('to another path fails with 404', async () => {
    const { token } = await signIn();

    const response = await requestUpgrade(`/socket?token=${token}`);

    expect(response.status).toBe(404);
  });

  it('past RATE_LIMIT_PER_MINUTE fails with 429 and Retry-After', async () => {
    const url = await startSecondServer({ rateLimitPerMinute: 1 });
    const { token } = await signIn();
    await requestUpgrade(`/ws?token=${token}`, { url });

    const response = await requestUpgrade(`/ws?token=${token}`, { url });

    expect(response.status).toBe(429);
    expect(response.headers).toHaveProperty('retry-after');
  });

  it('with an invalid token counts toward the limit of its address', async () => {
    const url = await startSecondServer({ rateLimitPerMinute: 1 });
    await requestUpgrade('/ws?token=unknown', { url });

    const response = await requestUpgrade('/ws?token=unknown', { url });

    expect(response.status).toBe(429);
  });

  it('that its client resets leaves the server running', async () => {
    const webSocket = createWebSocket('/ws?token=unknown', {
      finishRequest: (request) =>
        request.end(() => request.socket.resetAndDestroy()),
    });
    await once(webSocket, 'error');

    expect((await requestUpgrade('/ws')).status).toBe(401);
  });

  it('during a database outage fails with 503 and logs no token', async () => {
    const proxy = await startDatabaseProxy();
    const url = await startSecondServer({ databaseUrl: proxy.url });
    const { token } = await signIn();
    proxy.resetConnections();

    const response = await requestUpgrade(`/ws?token=${token}`, { url });

    expect(response.status).toBe(503);
    expect(logLines.join()).toContain('"route":"/ws"');
    expect(logLines.join()).not.toContain(token);
  });
});

describe('an API request that offers an upgrade to HTTP/2', () => {
  it('is answered over HTTP/1.1', async () => {
    const account = await signIn();

    const response = await account
      .patch('/me', { displayName: 'Zoë' })
      .set({ Connection: 'Upgrade', Upgrade: 'h2c' });

    expect(response.body.displayName).toBe('Zoë');
  });
});
