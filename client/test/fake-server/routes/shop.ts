import {
  ApiError,
  applyOrder,
  createDayOffSchema,
  createServiceSchema,
  evaluateSetup,
  isSetupComplete,
  parseRequest,
  reorderSchema,
  replaceHoursSchema,
  toSinglePage,
  updateBookingSettingsSchema,
  updateDayOffSchema,
  updateServiceSchema,
  updateShopSchema,
} from '@dayline/core';
import { deleteRow, getRow } from '../rows';
import { requireNoUpcomingBookings } from '../upcoming';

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
  'POST /shops/:id/unpublish': ({ shop }) =>
    Object.assign(shop.profile, { status: 'draft' }),

  'GET /shops/:id/booking-settings': ({ shop }) => shop.settings,
  'PATCH /shops/:id/booking-settings': ({ shop, body }) =>
    Object.assign(
      shop.settings,
      parseRequest(updateBookingSettingsSchema, body),
    ),

  'GET /shops/:id/services': ({ shop }) => toSinglePage(shop.services),
  'POST /shops/:id/services': ({ shop, body }) =>
    shop.addService(parseRequest(createServiceSchema, body)),
  'PATCH /shops/:id/services/:id': ({ shop, id, body }) =>
    Object.assign(
      getRow(shop.services, id),
      parseRequest(updateServiceSchema, body),
    ),
  'PUT /shops/:id/services/order': ({ shop, body }) => {
    const { ids } = parseRequest(reorderSchema, body);
    shop.services = applyOrder(shop.services, ids);
    return toSinglePage(shop.services);
  },
  'DELETE /shops/:id/services/:id': ({ shop, id }) => {
    requireNoUpcomingBookings(shop, ({ serviceId }) => serviceId === id);
    deleteRow(shop.services, id);
  },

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
};
