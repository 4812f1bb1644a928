import { screen, userEvent } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  addVisit,
  findCustomerRow,
  openCustomers,
  openProfile,
  pressProfileAction,
} from '@/test/screens/open-customers';
import { pressControl, setOnline } from '@/test/render-app';

function createShopWithCustomer(fields = {}) {
  const shop = createOpenShop({ priceMinor: 5500 });
  return { shop, customer: shop.addCustomer(fields) };
}

it('shows the figures of a regular', async () => {
  const { shop, customer } = createShopWithCustomer({ usualIntervalDays: 35 });
  for (const date of ['2027-03-22', '2027-04-26', '2027-05-31']) {
    addVisit(shop, customer, date);
  }
  addVisit(shop, customer, '2027-05-28', { status: 'no_show' });

  await openProfile(shop);

  expect(screen.getByLabelText('Visits: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent: $165')).toBeOnTheScreen();
  expect(screen.getByLabelText('No-show: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Visits every 5 weeks')).toBeOnTheScreen();
});

it('opens a booking of the customer', async () => {
  const { shop, customer } = createShopWithCustomer();
  addVisit(shop, customer, '2027-05-31', { note: 'A shade warmer' });
  addVisit(shop, shop.addCustomer({ name: 'Leo Park' }), '2027-05-31');
  await openProfile(shop);

  await pressControl(/May 31 · Maya/);

  expect(await screen.findByText('A shade warmer')).toBeOnTheScreen();
});

it('escapes the address that it opens in the mail app', async () => {
  const { shop } = createShopWithCustomer({ email: 'nora?cc=x@mail.example' });
  const { device } = await openProfile(shop);

  await pressControl('Email');

  expect(device.links.openUrl).toHaveBeenCalledWith(
    'mailto:nora%3Fcc%3Dx@mail.example',
  );
});

it('offers no call for an imported phone that has no digits', async () => {
  await openProfile(createShopWithCustomer({ phone: 'ask her mother' }).shop);

  expect(screen.queryByLabelText('Call')).toBeNull();
});

it('can call but not edit while offline', async () => {
  const { shop } = createShopWithCustomer({ phone: '2025550143' });
  const { device } = await openProfile(shop);

  await setOnline(device, false);

  expect(screen.getByLabelText('Call')).toBeEnabled();
  for (const label of ['Book', 'Edit', 'Add team notes', 'More actions']) {
    expect(screen.getByLabelText(label)).toBeDisabled();
  }
});

it('blocks the customer', async () => {
  await openProfile(createShopWithCustomer().shop);

  await pressProfileAction('Block online booking');
  await pressControl('Block customer');

  expect(
    await screen.findByText('Blocked from booking online'),
  ).toBeOnTheScreen();
});

it('unblocks the customer from the notice', async () => {
  const { shop, customer } = createShopWithCustomer({ blocked: true });
  await openProfile(shop);

  await pressControl(/Blocked from booking online/);
  await pressControl('Unblock customer');

  await screen.findByText('Customer unblocked');
  expect(customer.blocked).toBe(false);
});

it('drops a customer that is not found from the cached list', async () => {
  const { shop, customer } = createShopWithCustomer();
  const { server } = await openCustomers(shop);
  const row = await findCustomerRow(customer.name);
  shop.customers = [];
  server.pauseRoute('GET /shops/:id/customers');

  await userEvent.press(row);
  await screen.findByText('Customer not found');
  await pressControl('Go back');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});
