import { once } from 'node:events';
import { expect, it, vi } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { createClient } from '../test/client';
import { POLL_OPTIONS } from '../test/shop-lock';
import { createWebSocket } from '../test/socket';
import { dependencies, logLines } from '../test/test-server';

/** The line is written when the response closes, which can be after the client has read it. */
function waitForEntry(fields) {
  return vi.waitFor(() => {
    const entries = logLines.map((line) => JSON.parse(line));
    expect(entries).toContainEqual(expect.objectContaining(fields));
  }, POLL_OPTIONS);
}

it.each([
  ['/assets/index.css', '/assets'],
  ['/unsubscribe/secret', '/unsubscribe/:token'],
  ['/book/unknown-shop', '/book/:slug'],
])('logs %s as the route %s', async (path, route) => {
  const { headers } = await createClient().get(path);

  await waitForEntry({ requestId: headers['x-request-id'], route });
});

it('logs no status for a request whose client leaves first', async () => {
  const request = createClient().post('/auth/code', {
    email: 'ava@example.com',
  });
  vi.spyOn(dependencies.mailer, 'sendEmail').mockImplementation(() => {
    request.abort();
    return new Promise(() => undefined);
  });

  await expect(request).rejects.toThrow();

  await waitForEntry({ route: '/auth/code', status: null });
});

it('logs an accepted upgrade under the id in its X-Request-Id header', async () => {
  const { token } = await signIn();

  const [{ headers }] = await once(
    createWebSocket(`/ws?token=${token}`),
    'upgrade',
  );

  await waitForEntry({ requestId: headers['x-request-id'], status: 101 });
});
