import {
  createListSchema,
  photoQuerySchema,
  photoSchema,
  reorderSchema,
  updatePhotoSchema,
  uploadPhotoSchema,
} from '@dayline/core';
import { definePublicRoute, defineShopRoute, type Route } from '../http/route';
import { downloadPhoto } from '../services/photos/download';
import {
  editPhoto,
  listPhotos,
  removePhoto,
  reorderPhotos,
  uploadPhoto,
} from '../services/photos/gallery';
import { IMAGE_CONTENT_TYPE } from '../services/photos/image';

export const photoRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/photos',
    summary: 'List the photos',
    query: photoQuerySchema,
    response: createListSchema(photoSchema),
    handle: (context, { query }) => listPhotos(context, query),
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/photos',
    summary: 'Upload a photo',
    body: uploadPhotoSchema,
    isMultipart: true,
    response: photoSchema,
    isCreation: true,
    handle: (context, { body, file }) => uploadPhoto(context, body, file),
  }),
  defineShopRoute('staff', {
    method: 'put',
    path: '/photos/order',
    summary: 'Reorder photos within their kinds, and list those kinds',
    body: reorderSchema,
    response: createListSchema(photoSchema),
    handle: (context, { body }) => reorderPhotos(context, body),
  }),
  defineShopRoute('staff', {
    method: 'patch',
    path: '/photos/:id',
    summary: 'Change the caption of a photo',
    body: updatePhotoSchema,
    response: photoSchema,
    handle: (context, { id, body }) => editPhoto(context, id, body),
  }),
  defineShopRoute('staff', {
    method: 'delete',
    path: '/photos/:id',
    summary: 'Delete a photo and its files',
    handle: (context, { id }) => removePhoto(context, id),
  }),
  definePublicRoute({
    method: 'get',
    path: '/photos/:id',
    summary: "Download a photo as a member or with access to its shop's page",
    fileType: IMAGE_CONTENT_TYPE,
    handle: (context, { id }) => downloadPhoto(context, id, 'full'),
  }),
  definePublicRoute({
    method: 'get',
    path: '/photos/:id/thumbnail',
    summary: 'Download the thumbnail of a photo, with the same access',
    fileType: IMAGE_CONTENT_TYPE,
    handle: (context, { id }) => downloadPhoto(context, id, 'thumbnail'),
  }),
];
