import { expect, it } from 'vitest';
import { routes } from '../routes';
import {
  createSamples,
  getRouteName,
  getSampleInput,
  sendSample,
} from '../test/route-samples';
import { dumpDatabase } from '../test/test-server';

/** Returns, for each request field that holds an id, an input that names an entity of a new shop. */
async function createForeignInputs() {
  const { shop, idByCollection } = await createSamples();
  const { staffId, serviceId } = shop;
  return {
    staffId: { staffId },
    staffIds: { staffIds: [staffId] },
    serviceId: { serviceId },
    serviceIds: { serviceIds: [serviceId] },
    photoId: { photoId: idByCollection.photos },
    excludeBookingId: { excludeBookingId: idByCollection.bookings },
    'service targetId': { kind: 'service', targetId: serviceId },
    'staff targetId': { kind: 'staff', targetId: staffId },
    'work targetId': { kind: 'work', targetId: staffId },
  };
}

it.each([
  ['POST /shops/:shopId/services', 'staffIds'],
  ['PATCH /shops/:shopId/services/:id', 'staffIds'],
  ['POST /shops/:shopId/staff', 'serviceIds'],
  ['POST /shops/:shopId/staff', 'photoId'],
  ['PATCH /shops/:shopId/staff/:id', 'serviceIds'],
  ['PATCH /shops/:shopId/staff/:id', 'photoId'],
  ['PUT /shops/:shopId/hours', 'staffId'],
  ['POST /shops/:shopId/days-off', 'staffId'],
  ['PATCH /shops/:shopId/days-off/:id', 'staffId'],
  ['GET /shops/:shopId/slots', 'serviceId'],
  ['GET /shops/:shopId/slots', 'staffId'],
  ['GET /shops/:shopId/slots', 'excludeBookingId'],
  ['POST /shops/:shopId/bookings', 'serviceId'],
  ['POST /shops/:shopId/bookings', 'staffId'],
  ['POST /shops/:shopId/bookings/:id/reschedule', 'serviceId'],
  ['POST /shops/:shopId/bookings/:id/reschedule', 'staffId'],
  ['POST /shops/:shopId/photos', 'service targetId'],
  ['POST /shops/:shopId/photos', 'staff targetId'],
  ['POST /shops/:shopId/photos', 'work targetId'],
])('%s refuses the %s of another shop', async (routeName, field) => {
  const route = routes.find((route) => getRouteName(route) === routeName);
  const samples = await createSamples();
  const foreignInputs = await createForeignInputs();
  const dumpBefore = await dumpDatabase();

  const response = await sendSample(samples, route, {
    input: { ...getSampleInput(samples, route), ...foreignInputs[field] },
  });

  expect(response.body.code).toBe('not_found');
  expect(await dumpDatabase()).toEqual(dumpBefore);
});
