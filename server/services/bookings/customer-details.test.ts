import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import {
  createBooking,
  createPendingBooking,
} from '../../test/fixtures/bookings';
import { createShop } from '../../test/fixtures/shops';

const customerEmail = 'ava@example.com';

function patchBooking(shop, booking, changes) {
  return shop.owner.patch(`/bookings/${booking.id}`, changes);
}

describe('the customerEmail of a new booking', () => {
  it('links the user who has that address', async () => {
    const { user } = await signIn(customerEmail);

    const booking = await createBooking(await createShop(), {
      customerEmail: ' Ava@Example.com',
    });

    expect(booking.customerId).toBe(user.id);
  });

  it('links whoever signs in with that address later', async () => {
    const booking = await createBooking(await createShop(), { customerEmail });

    const { user } = await signIn(customerEmail);

    expect(user.id).toBe(booking.customerId);
  });

  it('links nobody when it is empty', async () => {
    const booking = await createBooking(await createShop(), {
      customerEmail: '',
    });

    expect(booking).toMatchObject({ customerId: null, customerEmail: null });
  });
});

describe('correcting the customer details', () => {
  it('changes only the fields sent', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop, {
      customerEmail,
      note: 'Fringe',
    });
    const changes = { customerName: 'Eva Chen', customerPhone: '555 0100' };

    const response = await patchBooking(shop, booking, changes);

    expect(response.body).toEqual({ ...booking, ...changes });
  });

  it('links the user of a changed email', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop, { customerEmail });
    const { user } = await signIn('eva@example.com');

    const response = await patchBooking(shop, booking, {
      customerEmail: user.email,
    });

    expect(response.body).toMatchObject({
      customerId: user.id,
      customerEmail: user.email,
    });
  });

  it('unlinks the user of a removed email', async () => {
    const shop = await createShop();
    const booking = await createBooking(shop, { customerEmail });

    const response = await patchBooking(shop, booking, { customerEmail: null });

    expect(response.body).toMatchObject({
      customerId: null,
      customerEmail: null,
    });
  });

  it('is refused for a booking that the customer made', async () => {
    const shop = await createShop();
    const booking = await createPendingBooking(shop);

    const response = await patchBooking(shop, booking, { customerEmail });

    expect(response.body.code).toBe('booking_not_allowed');
  });
});
