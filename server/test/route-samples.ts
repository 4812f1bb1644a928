/** One valid request for every route, so that a test can cover the whole route table. */
import { requestCode } from './accounts';
import { createBooking } from './bookings';
import { createClient } from './client';
import { JPEG_FILE } from './images';
import { createPhoto } from './photos';
import {
  createDayOff,
  createService,
  createShop,
  createStaffMember,
  createWeek,
  DAY_OFF_FIELDS,
  SERVICE_FIELDS,
  SHOP_PROFILE,
} from './shops';
import { TODAY, toInstant, TOMORROW } from './time';

export function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Returns the rows of an `it.each` whose `%s` is the route's name. */
export function toRouteCases(routes) {
  return routes.map((route) => [getRouteName(route), route]);
}

/** Creates a shop in which every list has an item, and the inputs that fit it. */
export async function createSamples() {
  const shop = await createShop();
  const { serviceId } = shop;
  const booking = await createBooking(shop, {
    startAt: toInstant('10:00', TODAY),
  });
  const dayOff = await createDayOff(shop, { startDate: TODAY, endDate: TODAY });
  const service = await createService(shop);
  const staffMember = await createStaffMember(shop);
  const photo = await createPhoto(shop);
  const email = 'sample@example.com';
  const startAt = toInstant('11:00');

  return {
    shop,
    idByCollection: {
      bookings: booking.id,
      'days-off': dayOff.id,
      photos: photo.id,
      services: service.id,
      staff: staffMember.id,
    },
    inputByRouteName: {
      'POST /auth/code': { email },
      'POST /auth/verify': { email, code: await requestCode(email) },
      'PATCH /me': { displayName: 'Mia' },
      'POST /shops': SHOP_PROFILE,
      'PATCH /shops/:shopId': { name: 'Studio Noor' },
      'POST /shops/:shopId/services': { ...SERVICE_FIELDS, staffIds: [] },
      'PATCH /shops/:shopId/services/:id': { name: 'Trim' },
      'POST /shops/:shopId/staff': { displayName: 'Leo' },
      'PATCH /shops/:shopId/staff/:id': { title: 'Colourist' },
      'PUT /shops/:shopId/hours': { staffId: null, ranges: createWeek(8, 18) },
      'POST /shops/:shopId/days-off': DAY_OFF_FIELDS,
      'PATCH /shops/:shopId/days-off/:id': { label: 'Training' },
      'PATCH /shops/:shopId/booking-settings': { leadTimeMin: 0 },
      'GET /shops/:shopId/slots': { serviceId, from: TODAY, to: TOMORROW },
      'GET /shops/:shopId/bookings': { from: TODAY },
      'POST /shops/:shopId/bookings': {
        serviceId,
        startAt,
        customerName: 'Ben',
      },
      'PATCH /shops/:shopId/bookings/:id': { note: 'Running late' },
      'POST /shops/:shopId/bookings/:id/status': {
        status: 'cancelled_by_customer',
      },
      'POST /shops/:shopId/bookings/:id/reschedule': { startAt },
      'GET /shops/:shopId/photos': { kind: 'shop' },
      'POST /shops/:shopId/photos': { kind: 'shop' },
    },
  };
}

/** Returns the body or the query of the sample request of `route`. */
export function getSampleInput(samples, route) {
  return samples.inputByRouteName[getRouteName(route)];
}

/** Sends the sample request of `route` as the shop's owner, with any part replaced by `overrides`. */
export function sendSample(samples, route, overrides = {}) {
  const {
    token = samples.shop.owner.token,
    shopId = samples.shop.id,
    input = getSampleInput(samples, route),
    id = samples.idByCollection[route.path.match(/([\w-]+)\/:id/)?.[1]],
  } = overrides;
  const path = route.path.replace(':shopId', shopId).replace(':id', id);
  const client = createClient({ token });
  return route.isMultipart
    ? client.post(path).field(input).attach('file', JPEG_FILE, 'photo.jpg')
    : client[route.method](path, input);
}
