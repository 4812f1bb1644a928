import { MAX_JSON_BODY_BYTES } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { createSecurityHeaders } from './security-headers';
import { signIn } from './test/fixtures/accounts';
import { createClient } from './test/client';
import { createPhoto, getPhotoFile } from './test/fixtures/photos';
import { createEmptyShop } from './test/fixtures/shops';
import { requestUpgrade } from './test/socket';

function listDirectives(publicUrl) {
  return createSecurityHeaders(publicUrl)['content-security-policy'].split(';');
}

describe('the content security policy', () => {
  it('allows only what the site loads', () => {
    expect(listDirectives('https://dayline.example')).toEqual([
      "default-src 'none'",
      "script-src 'self'",
      "style-src 'self'",
      "font-src 'self'",
      "img-src 'self' blob:",
      "connect-src 'self' wss://dayline.example",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ]);
  });

  it('allows a plain socket on plain http', () => {
    expect(listDirectives('http://dayline.example:4000')).toContain(
      "connect-src 'self' ws://dayline.example:4000",
    );
  });
});

describe('the security headers and a request id', () => {
  const getPath = (path) => createClient().get(path);

  async function getPhoto() {
    const shop = await createEmptyShop();
    const { url } = await createPhoto(shop);
    return getPhotoFile(url, shop.owner);
  }

  function postLargeBody() {
    const email = 'x'.repeat(MAX_JSON_BODY_BYTES);
    return createClient().post('/auth/code', { email });
  }

  async function requestUpgradeWithoutKey() {
    const { token } = await signIn();
    return getPath(`/ws?token=${token}`).set({
      Connection: 'Upgrade',
      Upgrade: 'websocket',
    });
  }

  it.each([
    ['an API response', 200, () => getPath('/health')],
    ['a page', 200, () => getPath('/')],
    ['an asset', 200, () => getPath('/assets/index.css')],
    ['a photo', 200, getPhoto],
    ['a missing page', 404, () => getPath('/unknown').accept('html')],
    ['a missing route', 404, () => getPath('/unknown')],
    ['the directory of the assets', 404, () => getPath('/assets')],
    ['a refused body', 413, postLargeBody],
    ['an upgrade without a token', 401, () => requestUpgrade('/ws')],
    ['a malformed upgrade', 400, requestUpgradeWithoutKey],
  ])('are on %s', async (_name, expectedStatus, sendRequest) => {
    expect(await sendRequest()).toMatchObject({
      status: expectedStatus,
      headers: {
        'content-security-policy':
          expect.stringContaining("default-src 'none'"),
        'permissions-policy': expect.stringContaining('camera=()'),
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'DENY',
        'x-request-id': expect.any(String),
      },
    });
  });
});

it('does not name the framework', async () => {
  const { headers } = await createClient().get('/health');

  expect(headers).not.toHaveProperty('x-powered-by');
});
