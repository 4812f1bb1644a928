import { getWeekday } from '@dayline/core';
import { screen } from '@testing-library/react-native';
import { createCoverShop, openCover } from '@/test/screens/open-cover';
import { openStaffEditor } from '@/test/screens/open-staff-profile';
import { fillField, pressControl } from '@/test/render-app';

async function chooseColleague(name) {
  await pressControl(/^Nora Whitfield: .+ Change$/);
  await pressControl(name, 'radio');
}

it('applies the colleague whom the manager chose instead', async () => {
  const { shop, imani, booking } = createCoverShop();
  await openCover(shop);

  await chooseColleague(/Imani/);
  await pressControl('Reassign 1 booking');

  await screen.findByText('Theo has no upcoming bookings left on these dates.');
  expect(booking.staffId).toBe(imani.id);
});

it('offers Reschedule for a booking that is left as it is', async () => {
  await openCover(createCoverShop().shop);

  await chooseColleague(/Leave as it is/);

  await screen.findByRole('button', { name: 'Reschedule Nora Whitfield' });
  expect(screen.queryByText(/^Reassign/)).not.toBeOnTheScreen();
});

it('shows a class as one choice', async () => {
  const { shop, theo, addBooking } = createCoverShop({ capacity: 3 });
  addBooking(theo, '10:00', { customerName: 'Leo Park' });

  await openCover(shop);

  expect(screen.getAllByText('Goes to Maya')).toHaveLength(1);
  expect(screen.getByText('Reassign 2 bookings')).toBeOnTheScreen();
});

it('cancels a class that no colleague teaches', async () => {
  const { shop, theo, booking, addBooking } = createCoverShop({ capacity: 3 });
  shop.services[0].staffIds = [theo.id];
  addBooking(theo, '10:00', { customerEmail: 'leo@example.com' });
  await openCover(shop);
  const name = 'Cancel Cut and finish';
  await screen.findByRole('button', { name, disabled: false });

  await pressControl(name);
  await fillField('Reason', 'Theo is ill');
  await pressControl('Cancel class');

  await screen.findByText(/^Theo has no upcoming bookings/);
  expect(booking.status).toBe('cancelled_by_shop');
});

it('offers to text a customer who has no email', async () => {
  const { shop, theo, addBooking } = createCoverShop();
  addBooking(theo, '14:00', {
    customerName: 'Leo Park',
    customerPhone: '+12125550142',
  });
  await openCover(shop);

  await pressControl('Reassign 2 bookings');

  expect(
    await screen.findByRole('button', { name: 'Text Leo Park' }),
  ).toBeOnTheScreen();
});

it('says why a proposal was refused, and shows the new one', async () => {
  const { shop, maya, addBooking } = createCoverShop();
  await openCover(shop);
  addBooking(maya, '10:00');

  await pressControl('Reassign 1 booking');

  await screen.findByText(/^A colleague is no longer free/);
  expect(await screen.findByText('Goes to Imani')).toBeOnTheScreen();
});

it('retries with the choice that was made after the failure', async () => {
  const { shop, imani, booking } = createCoverShop();
  await openCover(shop);
  const restoreRoute = shop.server.failRoute('POST /shops/:id/reassignments');
  await pressControl('Reassign 1 booking');
  await screen.findByText(/^Couldn't reassign/);
  restoreRoute();
  await chooseColleague(/Imani/);

  await pressControl('Retry');

  await screen.findByText('1 booking reassigned');
  expect(booking.staffId).toBe(imani.id);
});

it('adds the missing day off', async () => {
  const { shop, theo } = createCoverShop();
  await openCover(shop);

  await pressControl('Add day off');

  await screen.findByText('Added the day off');
  expect(screen.queryByText(/has no day off yet/)).not.toBeOnTheScreen();
  expect(shop.daysOff).toMatchObject([
    { staffId: theo.id, startDate: '2027-06-07', endDate: '2027-06-07' },
  ]);
});

it('offers no day off for a date on which the shop is closed', async () => {
  const { shop } = createCoverShop();
  shop.addDayOff({ startDate: '2027-06-07' });

  await openCover(shop);

  expect(screen.queryByText('Add day off')).not.toBeOnTheScreen();
});

it('says that class times with no bookings are not covered', async () => {
  const { shop, theo } = createCoverShop();
  const weekday = getWeekday('2027-06-07');
  shop.services[0].startTimes = [{ staffId: theo.id, weekday, startMin: 900 }];

  await openCover(shop);

  expect(
    await screen.findByText('Only booked classes get cover'),
  ).toBeOnTheScreen();
});

it('hands over all dates from the list of upcoming bookings', async () => {
  const { shop, theo } = createCoverShop();
  shop.addBooking({ staffId: theo.id, startAt: '2027-09-01T10:00:00-04:00' });
  await openStaffEditor(shop, /Theo/);
  await pressControl('Upcoming bookings');

  await pressControl('Hand over to colleagues');

  expect(await screen.findByText('Reassign 2 bookings')).toBeOnTheScreen();
});
