import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  createPendingBooking,
  getBooking,
  postBooking,
} from '../../test/fixtures/bookings';
import { readIds, readItems } from '../../test/client';
import { createPhoto } from '../../test/fixtures/photos';
import {
  createEmptyShop,
  createService,
  createShop,
  createStaffMember,
  SERVICE_FIELDS,
} from '../../test/fixtures/shops';
import { listPhotoFiles, setClock } from '../../test/test-server';
import { toInstant } from '../../test/time';

describe('creating a service', () => {
  it('makes it active with an empty description by default', async () => {
    const shop = await createEmptyShop();

    expect(await createService(shop)).toMatchObject({
      ...SERVICE_FIELDS,
      staffIds: [shop.staffId],
      description: '',
      active: true,
    });
  });

  it('appends it to the list', async () => {
    const shop = await createEmptyShop();
    await createService(shop, { name: 'Trim' });
    await createService(shop, { name: 'Colour' });

    expect(await readItems(shop.owner.get('/services'))).toMatchObject([
      { name: 'Trim', sortOrder: 0 },
      { name: 'Colour', sortOrder: 1 },
    ]);
  });

  it('names every invalid field', async () => {
    const shop = await createEmptyShop();

    const response = await shop.owner.post('/services', {
      ...SERVICE_FIELDS,
      durationMin: 7,
      capacity: 51,
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual([
      'durationMin',
      'capacity',
      'staffIds',
    ]);
  });
});

describe('editing a service', () => {
  it('changes only the fields sent', async () => {
    const shop = await createEmptyShop();
    const service = await createService(shop, {
      active: false,
      description: 'Wash and cut',
    });

    const response = await shop.owner.patch(`/services/${service.id}`, {
      priceMinor: 0,
    });

    expect(response.body).toEqual({ ...service, priceMinor: 0 });
  });

  it('replaces its staff, as the staff list shows', async () => {
    const shop = await createShop();
    const colleague = await createStaffMember(shop, { serviceIds: [] });

    await shop.owner.patch(`/services/${shop.serviceId}`, {
      staffIds: [colleague.id],
    });

    expect(await readItems(shop.owner.get('/staff'))).toMatchObject([
      { id: shop.staffId, serviceIds: [] },
      { id: colleague.id, serviceIds: [shop.serviceId] },
    ]);
  });

  it('leaves its bookings as they were agreed', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop);

    await shop.owner
      .patch(`/services/${shop.serviceId}`, {
        name: 'Restyle',
        priceMinor: 9000,
        durationMin: 90,
        bufferMin: 15,
      })
      .expect(200);

    expect(await getBooking(shop, booking.id)).toEqual(booking);
  });
});

describe('reordering services', () => {
  async function createServiceIds(shop, count) {
    for (let index = 0; index < count; index++) await createService(shop);
    return readIds(shop.owner.get('/services'));
  }

  it('lists them in the new order', async () => {
    const shop = await createEmptyShop();
    const [first, second, third] = await createServiceIds(shop, 3);

    await shop.owner.put('/services/order', { ids: [third, first, second] });

    expect(await readIds(shop.owner.get('/services'))).toEqual([
      third,
      first,
      second,
    ]);
  });

  it('keeps the index of a service that ids omits', async () => {
    const shop = await createEmptyShop();
    const [first, second, third] = await createServiceIds(shop, 3);

    const request = shop.owner.put('/services/order', { ids: [third, first] });

    expect(await readIds(request)).toEqual([third, second, first]);
  });

  it('accepts empty ids from a shop with no services', async () => {
    const shop = await createEmptyShop();

    const request = shop.owner.put('/services/order', { ids: [] });

    expect(await readIds(request)).toEqual([]);
  });
});

describe('deleting a service', () => {
  function deleteService(shop) {
    return shop.owner.delete(`/services/${shop.serviceId}`);
  }

  it('removes it from the list', async () => {
    const shop = await createShop();

    await deleteService(shop);

    expect(await readIds(shop.owner.get('/services'))).toEqual([]);
  });

  it('removes it from its staff members', async () => {
    const shop = await createShop();

    await deleteService(shop);

    expect(await readItems(shop.owner.get('/staff'))).toMatchObject([
      { serviceIds: [] },
    ]);
  });

  it('makes it unbookable', async () => {
    const shop = await createShop();

    await deleteService(shop);

    expect((await postBooking(shop)).body.code).toBe('not_found');
  });

  it('deletes its photos with their files', async () => {
    const shop = await createShop();
    await createPhoto(shop, { kind: 'service', targetId: shop.serviceId });

    await deleteService(shop);

    expect(await readIds(shop.owner.get('/photos'))).toEqual([]);
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('leaves the photos of another service', async () => {
    const shop = await createShop();
    const { id: targetId } = await createService(shop);
    const photo = await createPhoto(shop, { kind: 'service', targetId });

    await deleteService(shop).expect(204);

    expect(await readIds(shop.owner.get('/photos'))).toEqual([photo.id]);
  });

  it.each([
    ['confirmed', createBooking],
    ['pending', createPendingBooking],
  ])(
    'is refused while it has an upcoming %s booking',
    async (_, addBooking) => {
      const shop = await createShop();
      await addBooking(shop);

      const response = await deleteService(shop);

      expect(response.body.code).toBe('has_future_bookings');
    },
  );

  it('is refused while a booking is in progress', async () => {
    const shop = await createShop();
    await createBooking(shop, { startAt: toInstant('10:00') });
    setClock(toInstant('10:59'));

    const response = await deleteService(shop);

    expect(response.body.code).toBe('has_future_bookings');
  });

  it('succeeds once its booking is cancelled', async () => {
    const shop = await createShop();
    await cancelBooking(shop, await createBooking(shop));

    expect((await deleteService(shop)).status).toBe(204);
  });

  it('succeeds while only another service has bookings', async () => {
    const shop = await createShop();
    const otherService = await createService(shop);
    await createBooking(shop, { serviceId: otherService.id });

    expect((await deleteService(shop)).status).toBe(204);
  });

  it('keeps its past bookings', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop);
    setClock(booking.endAt);

    await deleteService(shop).expect(204);

    expect(await getBooking(shop, booking.id)).toEqual(booking);
  });
});
