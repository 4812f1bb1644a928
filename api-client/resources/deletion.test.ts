import { expect, it, vi } from 'vitest';
import { createApiClient } from '../index';

it.each([
  ['an account', (api) => api.deleteUser()],
  ['a shop', (api) => api.deleteShop('1')],
])('gives the deletion of %s a timeout of 60 s', async (_, sendDeletion) => {
  const adapter = vi.fn().mockResolvedValue({ status: 204, data: '' });

  await sendDeletion(
    createApiClient({ baseUrl: '', getToken: () => 'token', adapter }),
  );

  expect(adapter.mock.calls[0][0].timeout).toBe(60_000);
});
