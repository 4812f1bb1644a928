import { screen, userEvent } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { findBookingRow, openBookings } from '../screens/open-bookings';
import { openShop, pressControl } from '../render-app';

/** The user has the staff role and a request from Nora; a colleague has one from Leo. */
function createShopAsStaff() {
  const shop = createOpenShop({ priceMinor: 5500 });
  const colleague = shop.addStaffMember({ displayName: 'Theo' });
  const request = { startAt: '2027-06-07T10:00:00-04:00', status: 'pending' };
  shop.addBooking({ ...request, customerName: 'Nora Whitfield' });
  shop.addBooking({
    ...request,
    customerName: 'Leo Park',
    staffId: colleague.id,
  });
  shop.membership.role = 'staff';
  return shop;
}

it('lists only their own bookings', async () => {
  await openBookings(createShopAsStaff());

  expect(await findBookingRow('Nora Whitfield')).toBeOnTheScreen();
  expect(screen.queryByText('Leo Park')).toBeNull();
});

it('shows only their own column on Today', async () => {
  await openShop(createShopAsStaff());

  expect(await screen.findByTestId('timeline')).toHaveTextContent(/Nora/);
  expect(screen.queryByText(/Theo|Leo/)).toBeNull();
});

it('counts only their own bookings', async () => {
  await openShop(createShopAsStaff());

  expect(await screen.findByText('1 booking · $55 booked')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Request')).toBeOnTheScreen();
});

it("does not find a colleague's booking in a search", async () => {
  await openBookings(createShopAsStaff());

  await pressControl('Search');
  await userEvent.paste(screen.getByRole('searchbox'), 'Leo');

  expect(await screen.findByText('No bookings found')).toBeOnTheScreen();
});
