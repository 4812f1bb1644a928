import { screen } from '@testing-library/react-native';
import { findBookingDetail } from '@/test/screens/booking-form';
import { FakeServer } from '@/test/fake-server/fake-server';
import { openShop, openTab, pressControl } from '@/test/render-app';

/** Maya and Theo, and Nora's booking with Maya tomorrow at 10:00 AM. */
function createShop() {
  const shop = new FakeServer().addShop();
  shop.addStaffMember({ displayName: 'Theo' });
  const service = shop.addService();
  shop.addHours({ closeMin: 12 * 60 });
  const booking = shop.addBooking({ startAt: '2027-06-08T10:00:00-04:00' });
  return { shop, service, booking };
}

async function openReschedule(shop) {
  await openShop(shop);
  await openTab('Bookings');
  await pressControl(/Nora Whitfield/);
  await pressControl('Reschedule');
}

async function saveTime(slotName) {
  await pressControl(slotName, 'radio');
  await pressControl('Save');
}

it('moves a booking to a time that overlaps its own, and returns', async () => {
  const { shop, booking } = createShop();
  await openReschedule(shop);

  await saveTime('10:30 AM');

  expect(await findBookingDetail()).toBeOnTheScreen();
  expect(booking).toMatchObject({
    startAt: '2027-06-08T14:30:00.000Z',
    staffName: 'Maya',
  });
});

it('shows the current time disabled', async () => {
  await openReschedule(createShop().shop);

  expect(
    await screen.findByRole('radio', { name: '10:00 AM, current time' }),
  ).toBeDisabled();
});

it("offers the next free time when the current one is the day's only time", async () => {
  const { shop } = createShop();
  shop.hours = [];
  shop.addHours({ openMin: 10 * 60, closeMin: 11 * 60 });

  await openReschedule(shop);

  expect(
    await screen.findByText('Next free time: Wed, Jun 9, 10:00 AM'),
  ).toBeOnTheScreen();
});

it('moves a booking to another staff member at the same time', async () => {
  const { shop, booking } = createShop();
  await openReschedule(shop);
  await pressControl('Theo', 'radio');

  await saveTime('10:00 AM');

  await findBookingDetail();
  expect(booking.staffName).toBe('Theo');
});

it('lets the server assign whoever is free for Anyone', async () => {
  const { shop, booking } = createShop();
  shop.addBooking({
    startAt: '2027-06-08T11:00:00-04:00',
    customerName: 'Leo Park',
  });
  await openReschedule(shop);
  await pressControl('Anyone', 'radio');

  await saveTime('11:00 AM');

  await findBookingDetail();
  expect(booking.staffName).toBe('Theo');
});

it('shows the agreed duration and price after the service has changed', async () => {
  const { shop, service } = createShop();
  Object.assign(service, { priceMinor: 9000, durationMin: 30 });

  await openReschedule(shop);

  expect(await screen.findByText('1 h · $55')).toBeOnTheScreen();
});

it('offers no service that is too small for the party', async () => {
  const { shop, service, booking } = createShop();
  service.capacity = 2;
  booking.partySize = 2;
  shop.addService({ name: 'Skin fade', capacity: 1 });
  await openReschedule(shop);

  await pressControl(/^Change service/);

  await screen.findByText('Choose a service');
  expect(screen.queryByText('Skin fade')).toBeNull();
});

it('warns that a deactivated service will be replaced', async () => {
  const { shop, service } = createShop();
  service.active = false;
  shop.addService({ name: 'Skin fade' });

  await openReschedule(shop);

  expect(
    await screen.findByText('Cut and finish is no longer available'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Skin fade')).toBeOnTheScreen();
});

it("moves a deactivated staff member's booking to a colleague", async () => {
  const { shop, booking } = createShop();
  shop.staff[0].active = false;
  await openReschedule(shop);
  await screen.findByText('Maya no longer performs this service');

  await saveTime('10:00 AM');

  await findBookingDetail();
  expect(booking.staffName).toBe('Theo');
});

it('says so when the booking was cancelled in the meantime', async () => {
  const { shop, booking } = createShop();
  await openReschedule(shop);
  await pressControl('11:00 AM', 'radio');
  booking.status = 'cancelled_by_customer';

  await pressControl('Save');

  expect(
    await screen.findByText("This booking can't be moved"),
  ).toBeOnTheScreen();
});
