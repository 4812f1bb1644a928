import {
  anyPhotoSchema,
  createListSchema,
  photoQuerySchema,
  photoSchema,
  reorderSchema,
  updatePhotoSchema,
  uploadAnyPhotoSchema,
} from '@dayline/core';
import {
  definePublicRoute,
  defineShopRoute,
  defineUserRoute,
  type Route,
} from '../../http/route';
import { requireMembership } from '../../services/access';
import {
  requireUploadAccess,
  uploadMessagePhoto,
} from '../../services/chat/photos';
import { downloadPhoto } from '../../services/photos/download';
import {
  editPhoto,
  listPhotos,
  removePhoto,
  reorderPhotos,
  uploadPhoto,
} from '../../services/photos/gallery';
import { IMAGE_CONTENT_TYPE } from '../../services/photos/image';

const uploadRoute = defineUserRoute({
  method: 'post',
  path: '/shops/:shopId/photos',
  summary: 'Upload a photo as a member, or a chat image as a participant',
  body: uploadAnyPhotoSchema,
  isMultipart: true,
  response: anyPhotoSchema,
  isCreation: true,
  handle: (context, { body, file }) =>
    body.kind === 'message'
      ? uploadMessagePhoto(context, body, file)
      : uploadPhoto(requireMembership(context, 'staff'), body, file),
});

export const photoRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/photos',
    summary: 'List the photos',
    query: photoQuerySchema,
    response: createListSchema(photoSchema),
    handle: (context, { query }) => listPhotos(context, query),
  }),
  {
    ...uploadRoute,
    // Access depends on the body's `kind`, but a stranger is refused before their file is read.
    async execute(context, readInput) {
      await requireUploadAccess(context);
      return uploadRoute.execute(context, readInput);
    },
  },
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
    summary:
      "Download a photo as a member or with access to its shop's page, or a chat image as a participant",
    fileType: IMAGE_CONTENT_TYPE,
    takesOptionalCredentials: true,
    handle: (context, { id }) => downloadPhoto(context, id, 'full'),
  }),
  definePublicRoute({
    method: 'get',
    path: '/photos/:id/thumbnail',
    summary: 'Download the thumbnail of a photo, with the same access',
    fileType: IMAGE_CONTENT_TYPE,
    takesOptionalCredentials: true,
    handle: (context, { id }) => downloadPhoto(context, id, 'thumbnail'),
  }),
];
