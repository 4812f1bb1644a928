import { describe, expect, it, onTestFinished } from 'vitest';
import { signIn } from '../test/fixtures/accounts';
import { createClient } from '../test/client';
import { executeSql, logLines } from '../test/test-server';

describe('a request that reaches no service', () => {
  it('gets not_found for an unknown path', async () => {
    const response = await createClient().get('/unknown');

    expect(response).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it.each(['{"email":', '[]', '"text"'])(
    'gets a field error for the body %s',
    async (body) => {
      const response = await createClient()
        .post('/auth/code')
        .type('json')
        .send(body);

      expect(response.body.fieldErrors).toHaveProperty('body');
    },
  );

  it('gets a field error for a body that is not sent as JSON', async () => {
    const account = await signIn();

    const response = await account
      .patch('/me')
      .type('form')
      .send('{"displayName":"Mia"}');

    expect(response.body.fieldErrors).toHaveProperty('body');
  });

  it('gets a field error for each required field without a body', async () => {
    const response = await createClient().post('/auth/verify');

    expect(Object.keys(response.body.fieldErrors)).toEqual(['email', 'code']);
  });
});

it("answers a refused range of an asset without the asset's headers", async () => {
  const { headers } = await createClient()
    .get('/assets/index.css')
    .set('Range', 'bytes=999999-');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'application/json; charset=utf-8',
  });
});

describe('a query that fails', () => {
  const displayName = 'Private Name';

  async function sendFailingRequest(account) {
    await executeSql(
      `alter table users add constraint no_name check (display_name = '')`,
    );
    onTestFinished(() =>
      executeSql('alter table users drop constraint no_name'),
    );
    return account.patch('/me', { displayName });
  }

  it('is answered without its details', async () => {
    const response = await sendFailingRequest(await signIn());

    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'Unexpected server error',
    });
  });

  it('is logged without its parameters or the token', async () => {
    const account = await signIn();

    await sendFailingRequest(account);

    const log = logLines.join('');
    expect(log).toContain('no_name');
    expect(log).not.toContain(displayName);
    expect(log).not.toContain(account.token);
  });
});
