import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createSecurityHeaders } from './security-headers';

async function listDirectives(publicUrl) {
  const app = express()
    .use(createSecurityHeaders(publicUrl))
    .use((_request, response) => response.end());
  const { headers } = await supertest(app).get('/');
  return headers['content-security-policy'].split(';');
}

describe('the content security policy', () => {
  it.each([
    ['http://dayline.example:4000', 'ws://dayline.example:4000'],
    ['https://dayline.example', 'wss://dayline.example'],
  ])('of %s allows a socket to %s', async (publicUrl, expectedOrigin) => {
    expect(await listDirectives(publicUrl)).toContain(
      `connect-src 'self' ${expectedOrigin}`,
    );
  });

  it('leaves requests on plain http', async () => {
    expect(await listDirectives('http://dayline.example')).not.toContain(
      'upgrade-insecure-requests',
    );
  });

  it('allows an image from a blob', async () => {
    expect(await listDirectives('https://dayline.example')).toContain(
      "img-src 'self' data: blob:",
    );
  });
});
