import { once } from 'node:events';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient } from './client';
import { NOW } from './time';

const ID = '00000000-0000-4000-8000-000000000000';

const USER = {
  id: ID,
  email: 'mia@example.com',
  displayName: 'Mia',
  emailNotifications: true,
  reminderEmails: true,
  createdAt: NOW,
};

/** Requests `path` from a server that answers with `body` and `status`. */
async function getStubResponse(path, body, status = 200) {
  const server = express()
    .use((_request, response) => response.status(status).json(body))
    .listen(0, '127.0.0.1');
  onTestFinished(() => once(server.close(), 'close'));
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return createClient({ url }).get(path);
}

describe('the test client rejects', () => {
  it.each([
    ['an undocumented field', { tokenHash: 'abc' }],
    ['a missing field', { email: undefined }],
    [
      "a timestamp in PostgreSQL's format",
      { createdAt: '2030-06-03 12:00:00+00' },
    ],
  ])('a body with %s', async (_, fields) => {
    const [fieldName] = Object.keys(fields);

    await expect(
      getStubResponse('/me', { ...USER, ...fields }),
    ).rejects.toThrow(fieldName);
  });

  it('an undocumented field of a nullable object', async () => {
    const body = { items: [{ cover: { objectKey: 'a.jpg' } }] };

    await expect(getStubResponse('/public/shops', body)).rejects.toThrow(
      'objectKey',
    );
  });

  it('an error with an undocumented code', async () => {
    const body = { code: 'unknown', message: 'Failed' };

    await expect(getStubResponse('/me', body, 400)).rejects.toThrow('/code');
  });

  it('an undocumented status', async () => {
    await expect(getStubResponse('/me', USER, 201)).rejects.toThrow(
      'Status 201 of GET /me is not documented',
    );
  });

  it('JSON from an undocumented path', async () => {
    await expect(getStubResponse('/me/', USER)).rejects.toThrow(
      'Status 200 of GET /me/ is not documented',
    );
  });
});
