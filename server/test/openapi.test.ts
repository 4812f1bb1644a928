import { expect, it } from 'vitest';
import { signIn } from './accounts';
import { checkAgainstOpenApi } from './openapi';

it.each([
  ['an undocumented field', { tokenHash: 'abc' }, 'additionalProperties'],
  ['a missing field', { email: undefined }, 'required'],
  ['a malformed timestamp', { createdAt: 'Friday' }, 'createdAt'],
])('refuses a body with %s', async (_, fields, expectedMessage) => {
  const account = await signIn();
  const { request, status, type, body } = await account.get('/me');

  const response = { request, status, type, body: { ...body, ...fields } };

  expect(() => checkAgainstOpenApi(response)).toThrow(expectedMessage);
});

it('refuses an undocumented status', async () => {
  const account = await signIn();
  const { request, type, body } = await account.get('/me');

  const response = { request, status: 201, type, body };

  expect(() => checkAgainstOpenApi(response)).toThrow(
    'Status 201 of GET /me is not documented',
  );
});
