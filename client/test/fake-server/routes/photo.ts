import {
  applyOrder,
  parseRequest,
  reorderSchema,
  toSinglePage,
  updatePhotoSchema,
  uploadMessagePhotoSchema,
  uploadPhotoSchema,
} from '@dayline/core';
import { deleteRow, getRow } from '../rows';

export const photoRoutes = {
  'GET /shops/:id/photos': ({ shop }) => toSinglePage(shop.photos),
  'POST /shops/:id/photos': ({ shop, body }) => {
    if (body.kind === 'message') {
      const { targetId } = parseRequest(uploadMessagePhotoSchema, body);
      return getRow(shop.conversations, targetId).addPhoto({ file: body.file });
    }
    const photo = shop.addPhoto({
      ...parseRequest(uploadPhotoSchema, body),
      file: body.file,
    });
    if (photo.kind === 'staff') {
      getRow(shop.staff, photo.targetId).photoId ??= photo.id;
    }
    return photo;
  },
  'PUT /shops/:id/photos/order': ({ shop, body }) => {
    const { ids } = parseRequest(reorderSchema, body);
    const { kind } = getRow(shop.photos, ids[0]);
    shop.photos = applyOrder(shop.photos, ids);
    return toSinglePage(shop.photos.filter((photo) => photo.kind === kind));
  },
  'PATCH /shops/:id/photos/:id': ({ shop, id, body }) =>
    Object.assign(
      getRow(shop.photos, id),
      parseRequest(updatePhotoSchema, body),
    ),
  'DELETE /shops/:id/photos/:id': ({ shop, id }) => {
    deleteRow(shop.photos, id);
    for (const member of shop.staff) {
      if (member.photoId === id) member.photoId = null;
    }
  },
};
