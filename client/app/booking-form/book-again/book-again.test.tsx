import { screen, waitFor } from '@testing-library/react-native';
import { findBookingDetail, getSlotNames } from '@/test/screens/booking-form';
import { createOpenShop } from '@/test/create-shop';
import { openBookingDetail } from '@/test/screens/open-bookings';
import { openProfile } from '@/test/screens/open-customers';
import { fillField, pressControl } from '@/test/render-app';

/** Nora's last visit was a cut with Maya. Today she cancelled a balayage with Theo. */
function createShop() {
  const shop = createOpenShop();
  shop.settings.slotStepMin = 60;
  const theo = shop.addStaffMember({ displayName: 'Theo' });
  const balayage = shop.addService({ name: 'Balayage' });
  const { customerProfileId } = shop.addBooking({
    startAt: '2027-05-03T10:00:00-04:00',
    status: 'completed',
  });
  const terms = { customerProfileId, serviceId: balayage.id, staffId: theo.id };
  shop.addBooking({
    ...terms,
    startAt: '2027-06-07T15:00:00-04:00',
    status: 'cancelled_by_customer',
  });
  return { shop, theo, balayage, terms };
}

async function openBookAgain(shop) {
  await openBookingDetail(shop, shop.bookings[1]);
  await pressControl('Book again');
  await screen.findByRole('radio', { name: '10:00 AM' });
}

async function submitBooking() {
  await pressControl('10:00 AM', 'radio');
  await pressControl('Save booking');
}

it.each(['manager', 'staff'])(
  'repeats a finished booking for the %s role',
  async (role) => {
    const { shop, theo, terms } = createShop();
    Object.assign(shop.membership, { role, staffId: theo.id });
    await openBookAgain(shop);

    await submitBooking();

    await screen.findByText('Booking saved');
    expect(shop.bookings[2]).toMatchObject(terms);
  },
);

it('saves a note that is added under Edit details', async () => {
  const { shop } = createShop();
  await openBookAgain(shop);
  await pressControl('10:00 AM', 'radio');

  await pressControl('Edit details');
  await fillField('Note', 'A shade warmer');
  await pressControl('Save booking');

  await screen.findByText('Booking saved');
  expect(shop.bookings[2].note).toBe('A shade warmer');
});

it('leads to the details instead of saving while one is invalid', async () => {
  await openBookAgain(createShop().shop);
  await pressControl('10:00 AM', 'radio');
  await pressControl('Edit details');
  await fillField('Email', 'nora@');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('stores one booking on Retry after a lost response has taken its time', async () => {
  const { shop } = createShop();
  shop.server.loseNextResponse('POST /shops/:id/bookings');
  await openBookAgain(shop);
  await submitBooking();
  await waitFor(() => expect(getSlotNames()).not.toContain('10:00 AM'));

  await pressControl('Retry');

  await screen.findByText('Booking saved');
  expect(shop.bookings).toHaveLength(3);
});

it('lets the staff role save again after a merge refused the first attempt', async () => {
  const { shop, theo } = createShop();
  Object.assign(shop.membership, { role: 'staff', staffId: theo.id });
  await openBookAgain(shop);
  const { id: customerProfileId } = shop.addCustomer({ notes: 'Merged notes' });
  shop.customers.shift();
  for (const booking of shop.bookings)
    booking.customerProfileId = customerProfileId;
  await submitBooking();
  await screen.findByText('Merged notes');

  await pressControl('Save booking');

  await screen.findByText('Booking saved');
  expect(shop.bookings[2]).toMatchObject({ customerProfileId });
});

it('closes without a question while it holds only prefilled values', async () => {
  await openBookAgain(createShop().shop);

  await pressControl('Close');

  expect(await findBookingDetail()).toBeOnTheScreen();
});

it('says that the service can no longer be booked', async () => {
  const { shop, balayage } = createShop();
  balayage.active = false;

  await openBookAgain(shop);

  expect(screen.getByText('Balayage is no longer available')).toBeOnTheScreen();
});

it('says that the staff member can no longer be booked', async () => {
  const { shop, theo } = createShop();
  theo.active = false;

  await openBookAgain(shop);

  expect(
    screen.getByText('Theo no longer performs Balayage'),
  ).toBeOnTheScreen();
});

it('does not fill in a customer whom a colleague has erased', async () => {
  const shop = createOpenShop();
  shop.addCustomer();
  await openProfile(shop);
  shop.customers = [];

  await pressControl('Book');

  expect(await screen.findByText('Customer not found')).toBeOnTheScreen();
  expect(screen.queryByText('Save booking')).toBeNull();
});
