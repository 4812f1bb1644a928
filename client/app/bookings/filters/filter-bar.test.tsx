import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openBookings } from '@/test/screens/open-bookings';
import { fillField, openTab, pressControl } from '@/test/render-app';

/** Ava had a request yesterday, Ben is confirmed today, and Cleo has a request with Theo tomorrow. */
function createShopWithBookings() {
  const shop = createOpenShop();
  shop.addBooking({
    customerName: 'Ava',
    startAt: '2027-06-06T10:00:00-04:00',
    status: 'pending',
  });
  shop.addBooking({
    customerName: 'Ben',
    customerPhone: '212 555 0142',
    startAt: '2027-06-07T10:00:00-04:00',
  });
  shop.addBooking({
    customerName: 'Cleo',
    startAt: '2027-06-08T10:00:00-04:00',
    status: 'pending',
    staffId: shop.addStaffMember({ displayName: 'Theo' }).id,
  });
  return shop;
}

async function expectCustomers(expectedNames) {
  await waitFor(() => {
    const names = screen.getAllByText(/^(Ava|Ben|Cleo|Dev)$/);
    expect(names.map(({ props }) => props.children)).toEqual(expectedNames);
  });
}

async function searchBookings(searchText) {
  await pressControl('Search');
  await fillField('Name or phone', searchText);
}

it('lists the bookings from today by default', async () => {
  await openBookings(createShopWithBookings());

  await expectCustomers(['Ben', 'Cleo']);
});

it('filters by a range of dates picked in the calendar', async () => {
  await openBookings(createShopWithBookings());

  await pressControl('From today');
  await pressControl('Choose dates…', 'radio');
  await pressControl('Sunday, Jun 6');
  await pressControl('Monday, Jun 7');
  await pressControl('Show Jun 6 – Jun 7');

  await expectCustomers(['Ava', 'Ben']);
});

it('filters by several statuses', async () => {
  const shop = createShopWithBookings();
  shop.addBooking({
    customerName: 'Dev',
    startAt: '2027-06-09T10:00:00-04:00',
    status: 'declined',
  });
  await openBookings(shop);

  await pressControl('Status');
  await pressControl('Pending', 'checkbox');
  await pressControl('Declined', 'checkbox');
  await pressControl('Show bookings');

  await expectCustomers(['Cleo', 'Dev']);
});

it('filters by staff member', async () => {
  await openBookings(createShopWithBookings());

  await pressControl('Staff');
  await pressControl('Theo', 'radio');

  await expectCustomers(['Cleo']);
});

it('has no staff filter for the staff role', async () => {
  const shop = createShopWithBookings();
  shop.membership.role = 'staff';

  await openBookings(shop);

  await expectCustomers(['Ben']);
  expect(screen.queryByText('Staff')).toBeNull();
});

it('searches by phone number', async () => {
  await openBookings(createShopWithBookings());

  await searchBookings('0142');

  await expectCustomers(['Ben']);
});

it('widens a search to all dates', async () => {
  await openBookings(createShopWithBookings());
  await searchBookings('ava');
  await screen.findByText('No bookings found');

  await pressControl('Search all dates');

  await expectCustomers(['Ava']);
});

it('clears the filters when nothing matches', async () => {
  await openBookings(createShopWithBookings());
  await searchBookings('nobody');

  await pressControl('Clear filters');

  await expectCustomers(['Ben', 'Cleo']);
});

it('lists every request each time the tile on Today is pressed', async () => {
  await openBookings(createShopWithBookings());
  await openTab('Today');
  await pressControl('2 Requests');
  await expectCustomers(['Ava', 'Cleo']);
  await searchBookings('cleo');
  await expectCustomers(['Cleo']);

  await openTab('Today');
  await pressControl('2 Requests');

  await expectCustomers(['Ava', 'Cleo']);
});
