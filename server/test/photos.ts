import { createClient, readBody } from './client';
import { JPEG_FILE } from './images';

export function postPhoto(member, fields = {}, file = JPEG_FILE) {
  return member
    .post('/photos')
    .field({ kind: 'shop', ...fields })
    .attach('file', file, 'photo.jpg');
}

export function createPhoto(shop, fields, file) {
  return readBody(postPhoto(shop.owner, fields, file));
}

/** Requests a photo's `url` or `thumbnailUrl` as `account`, or anonymously. */
export function getPhotoFile(url, account) {
  return createClient({ token: account?.token }).get(url);
}
