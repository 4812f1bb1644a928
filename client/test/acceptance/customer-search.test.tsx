import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { findCustomerRow, openCustomers } from '../open-customers';
import { fillField } from '../render-app';

it.each([
  ['name', 'ZOE ad'],
  ['phone number', '(202) 555-01'],
  ['email address', 'za@mail'],
])('finds a customer by part of their %s', async (_field, searchText) => {
  const shop = createOpenShop();
  shop.addCustomer({ name: 'Leo Park' });
  shop.addCustomer({
    name: 'Zoë Adler',
    phone: '2025550143',
    email: 'za@mail.example',
  });
  await openCustomers(shop);
  await findCustomerRow('Leo Park');

  await fillField('Search customers', searchText);

  await waitFor(() => expect(screen.queryByText('Leo Park')).toBeNull());
  expect(await findCustomerRow('Zoë Adler')).toBeOnTheScreen();
});
