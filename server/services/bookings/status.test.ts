import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  createPendingBooking,
  getBooking,
  postStatus,
} from '../../test/fixtures/bookings';
import { createClient } from '../../test/client';
import { createShop, suspendShop } from '../../test/fixtures/shops';
import { setClock } from '../../test/test-server';

describe('changing the status', () => {
  it('refuses a decline with a blank reason', async () => {
    const shop = await createShop();
    const booking = await createPendingBooking(shop);

    const response = await postStatus(shop, booking, {
      status: 'declined',
      reason: '  ',
    });

    expect(response.body.fieldErrors).toHaveProperty('reason');
  });

  it('stores the reason of a decline', async () => {
    const shop = await createShop();
    const booking = await createPendingBooking(shop);

    const response = await postStatus(shop, booking, {
      status: 'declined',
      reason: 'Fully booked',
    });

    expect(response.body).toMatchObject({
      status: 'declined',
      statusReason: 'Fully booked',
    });
  });

  it.each(['completed', 'no_show'])(
    'refuses %s before the start',
    async (status) => {
      const shop = await createShop();
      const booking = await createBooking(shop);

      const response = await postStatus(shop, booking, { status });

      expect(response.body.code).toBe('invalid_transition');
    },
  );

  it.each(['completed', 'no_show'])(
    'accepts %s from the start on',
    async (status) => {
      const shop = await createShop();
      const booking = await createBooking(shop);
      setClock(booking.startAt);

      const response = await postStatus(shop, booking, { status });

      expect(response.body).toMatchObject({
        status,
        updatedAt: booking.startAt,
      });
    },
  );

  it('leaves a booking in a final status unchanged', async () => {
    const shop = await createShop();
    const booking = await cancelBooking(shop, await createBooking(shop));

    const response = await postStatus(shop, booking, { status: 'confirmed' });

    expect(response.body.code).toBe('invalid_transition');
    expect(await getBooking(shop, booking.id)).toEqual(booking);
  });

  it('lets a suspended shop cancel', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop);
    await suspendShop(shop);

    const response = await postStatus(shop, booking, {
      status: 'cancelled_by_shop',
      reason: 'Closed',
    });

    expect(response.body.status).toBe('cancelled_by_shop');
  });
});

describe('the events of a booking', () => {
  it('hold each move, oldest first, also within one millisecond', async () => {
    const shop = await createShop();
    const booking = await createPendingBooking(shop);
    await postStatus(shop, booking, { status: 'confirmed' });

    const { events } = await cancelBooking(shop, booking);

    expect(events).toMatchObject([
      { fromStatus: null },
      { fromStatus: 'pending', toStatus: 'confirmed' },
      { fromStatus: 'confirmed', toStatus: 'cancelled_by_customer' },
    ]);
  });

  it.each([
    { profile: { displayName: 'Mia Rossi' }, actorName: 'Mia Rossi' },
    { profile: {}, actorName: null },
  ])(
    'give an actor without a staff member the account name $actorName',
    async ({ profile, actorName }) => {
      const shop = await createShop();
      const booking = await createBooking(shop);
      setClock(booking.endAt);
      await shop.owner.delete(`/staff/${shop.staffId}`);
      await createClient({ token: shop.owner.token }).patch('/me', profile);

      const { events } = await getBooking(shop, booking.id);

      expect(events).toMatchObject([{ actorName }]);
    },
  );
});
