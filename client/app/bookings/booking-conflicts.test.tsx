import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openHours } from '@/test/screens/open-hours';
import { pressControl } from '@/test/render-app';

/** Leo's booking starts an hour after the shop closes. */
function createShopWithConflict(bookingFields = {}) {
  const shop = createOpenShop();
  shop.addBooking({
    startAt: '2027-06-08T19:00:00-04:00',
    customerName: 'Leo Park',
    ...bookingFields,
  });
  return shop;
}

async function openConflicts(shop) {
  await openHours(shop);
  await pressControl(/needs? a new time/);
  await screen.findByText('Leo Park');
}

it('says that a booking is outside the working hours', async () => {
  await openConflicts(createShopWithConflict());

  expect(await screen.findByText('Outside working hours')).toBeOnTheScreen();
});

it('names the day off that a booking falls on', async () => {
  const shop = createShopWithConflict();
  shop.addDayOff({ startDate: '2027-06-08', label: 'Team training' });

  await openConflicts(shop);

  expect(
    await screen.findByText('Shop closed: Team training'),
  ).toBeOnTheScreen();
});

it('offers Decline instead of Cancel for a request', async () => {
  await openConflicts(createShopWithConflict({ status: 'pending' }));
  expect(screen.queryByText('Cancel booking')).toBeNull();

  await pressControl('Decline Leo Park');

  expect(screen.getByText('Decline this request?')).toBeOnTheScreen();
});

it('opens Reschedule for a booking', async () => {
  await openConflicts(createShopWithConflict());

  await pressControl('Reschedule Leo Park');

  expect(
    await screen.findByRole('heading', { name: 'Reschedule' }),
  ).toBeOnTheScreen();
});

it('shows All clear as soon as the last conflict is cancelled', async () => {
  const shop = createShopWithConflict();
  await openConflicts(shop);
  shop.server.pauseRoute('GET /shops/:id/booking-conflicts');

  await pressControl('Cancel Leo Park');
  await pressControl('The customer', 'radio');
  await pressControl('Cancel booking');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it('keeps a booking at its time', async () => {
  const shop = createShopWithConflict();
  await openConflicts(shop);

  await pressControl('Keep Leo Park');

  await screen.findByText('All clear');
  expect(shop.bookings).toMatchObject([
    {
      startAt: '2027-06-08T23:00:00.000Z',
      overriddenConflicts: ['outside_hours'],
    },
  ]);
});

it('does not undo a colleague’s reschedule by Keep', async () => {
  const shop = createShopWithConflict();
  await openConflicts(shop);
  const startAt = '2027-06-08T14:00:00.000Z';
  shop.bookings[0].startAt = startAt;

  await pressControl('Keep Leo Park');

  await screen.findByText('All clear');
  expect(shop.bookings).toMatchObject([{ startAt }]);
});

describe('Find cover', () => {
  function addPersonalDayOff(shop) {
    shop.addDayOff({ staffId: shop.staff[0].id, startDate: '2027-06-08' });
  }

  it('opens for a person’s day off', async () => {
    const shop = createShopWithConflict();
    shop.addStaffMember({ displayName: 'Theo' });
    addPersonalDayOff(shop);
    await openConflicts(shop);

    await pressControl('Find cover');

    expect(
      await screen.findByRole('heading', { name: /^Cover/ }),
    ).toBeOnTheScreen();
  });

  it('is not offered without an active colleague', async () => {
    const shop = createShopWithConflict();
    shop.addStaffMember({ displayName: 'Theo', active: false });
    addPersonalDayOff(shop);

    await openConflicts(shop);

    await screen.findByText('Maya has the day off');
    expect(screen.queryByText('Find cover')).toBeNull();
  });

  it('is not offered for a booking outside the hours', async () => {
    const shop = createShopWithConflict();
    shop.addStaffMember({ displayName: 'Theo' });

    await openConflicts(shop);

    await screen.findByText('Outside working hours');
    expect(screen.queryByText('Find cover')).toBeNull();
  });
});
