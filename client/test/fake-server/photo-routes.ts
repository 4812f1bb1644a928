import { parseRequest, toSinglePage, uploadPhotoSchema } from '@dayline/core';
import { deleteRow, getRow } from './fake-shop';

export const photoRoutes = {
  'GET /shops/:id/photos': ({ shop, query }) =>
    toSinglePage(
      shop.photos.filter(({ kind }) => !query.kind || kind === query.kind),
    ),
  'POST /shops/:id/photos': ({ shop, body }) =>
    shop.addPhoto({
      ...parseRequest(uploadPhotoSchema, body),
      file: body.file,
    }),
  'DELETE /shops/:id/photos/:id': ({ shop, id }) => deleteRow(shop.photos, id),
};
