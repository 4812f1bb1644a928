import { ACCESS_CODE_HEADER } from '@dayline/core';
import { createClient, readBody } from './client';
import { createPhoto } from './photos';
import { createShop } from './shops';

export const ACCESS_CODE = 'FRIENDS-1';

/** Publishes a `createShop` that has `fields` in its profile and one `photo`. */
export async function createPublishedShop(fields = {}) {
  const shop = await createShop();
  const photo = await createPhoto(shop);
  await readBody(shop.owner.patch('', fields));
  const { slug } = await readBody(shop.owner.post('/publish'));
  return { ...shop, photo, slug, pagePath: `/public/shops/${slug}` };
}

/** Publishes a private shop whose one `accessCode` is `ACCESS_CODE`. */
export async function createPrivateShop() {
  const shop = await createPublishedShop({ visibility: 'private' });
  const accessCode = await createAccessCode(shop, { code: ACCESS_CODE });
  return { ...shop, accessCode };
}

export function postAccessCode(shop, fields = {}) {
  return shop.owner.post('/access-codes', { label: 'Friends', ...fields });
}

export function createAccessCode(shop, fields) {
  return readBody(postAccessCode(shop, fields));
}

export function editAccessCode({ owner, accessCode }, changes) {
  return readBody(owner.patch(`/access-codes/${accessCode.id}`, changes));
}

/** Requests `path` anonymously, with `code` in the access code header if given. */
export function getPublic(path, code) {
  const request = createClient().get(path);
  return code ? request.set(ACCESS_CODE_HEADER, code) : request;
}

/** Requests `path` with the `Accept` header of a browser's navigation. */
export function getHtml(path, client = createClient()) {
  return client.get(path).accept('text/html,application/xhtml+xml,*/*;q=0.8');
}

export function enterCode(shop, code, client = createClient()) {
  return client.post(`${shop.pagePath}/access`, { code });
}
