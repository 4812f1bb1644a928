import {
  ApiError,
  createDayOffSchema,
  createServiceSchema,
  evaluateSetup,
  isSetupComplete,
  parseRequest,
  replaceHoursSchema,
  toSinglePage,
  updateDayOffSchema,
  updateServiceSchema,
  updateShopSchema,
  uploadPhotoSchema,
} from '@dayline/core';
import { deleteRow, getRow } from './fake-shop';

function getSetup({ profile, services, staff, hours, photos }) {
  const shopPhotoCount = photos.filter(({ kind }) => kind === 'shop').length;
  return evaluateSetup({
    shop: profile,
    services,
    staff,
    hours,
    shopPhotoCount,
  });
}

export const shopRoutes = {
  'GET /shops/:id': ({ shop }) => shop.profile,
  'PATCH /shops/:id': ({ shop, body }) =>
    Object.assign(shop.profile, parseRequest(updateShopSchema, body)),
  'GET /shops/:id/setup': ({ shop }) => getSetup(shop),
  'POST /shops/:id/publish': ({ shop }) => {
    if (!isSetupComplete(getSetup(shop))) {
      throw new ApiError('setup_incomplete', 'A setup step is not done');
    }
    return Object.assign(shop.profile, { status: 'published' });
  },
  'GET /shops/:id/booking-settings': ({ shop }) => shop.settings,

  'GET /shops/:id/staff': ({ shop }) =>
    toSinglePage(
      shop.staff.map((member) => ({
        ...member,
        serviceIds: shop.services
          .filter(({ staffIds }) => staffIds.includes(member.id))
          .map(({ id }) => id),
      })),
    ),

  'GET /shops/:id/services': ({ shop }) => toSinglePage(shop.services),
  'POST /shops/:id/services': ({ shop, body }) =>
    shop.addService(parseRequest(createServiceSchema, body)),
  'PATCH /shops/:id/services/:id': ({ shop, id, body }) =>
    Object.assign(
      getRow(shop.services, id),
      parseRequest(updateServiceSchema, body),
    ),
  'DELETE /shops/:id/services/:id': ({ shop, id }) =>
    deleteRow(shop.services, id),

  'GET /shops/:id/hours': ({ shop }) => toSinglePage(shop.hours),
  'PUT /shops/:id/hours': ({ shop, body }) => {
    const { staffId, ranges } = parseRequest(replaceHoursSchema, body);
    shop.hours = shop.hours.filter((range) => range.staffId !== staffId);
    for (const { weekday, ...range } of ranges) {
      shop.addHours({ staffId, weekdays: [weekday], ...range });
    }
    return toSinglePage(shop.hours);
  },

  'GET /shops/:id/days-off': ({ shop }) => toSinglePage(shop.daysOff),
  'POST /shops/:id/days-off': ({ shop, body }) =>
    shop.addDayOff(parseRequest(createDayOffSchema, body)),
  'PATCH /shops/:id/days-off/:id': ({ shop, id, body }) =>
    Object.assign(
      getRow(shop.daysOff, id),
      parseRequest(updateDayOffSchema, body),
    ),
  'DELETE /shops/:id/days-off/:id': ({ shop, id }) =>
    deleteRow(shop.daysOff, id),

  'GET /shops/:id/photos': ({ shop, query }) =>
    toSinglePage(shop.photos.filter(({ kind }) => kind === query.kind)),
  'POST /shops/:id/photos': ({ shop, body }) =>
    shop.addPhoto({
      ...parseRequest(uploadPhotoSchema, body),
      file: body.file,
    }),
  'DELETE /shops/:id/photos/:id': ({ shop, id }) => deleteRow(shop.photos, id),
};
