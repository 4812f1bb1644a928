import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { findCustomerRow, openCustomers } from '../screens/open-customers';
import { fillField } from '../render-app';

it('finds a customer by part of their name', async () => {
  const shop = createOpenShop();
  shop.addCustomer({ name: 'Leo Park' });
  shop.addCustomer({ name: 'Zoë Adler' });
  await openCustomers(shop);
  await findCustomerRow('Leo Park');

  await fillField('Search customers', 'ZOE ad');

  await waitFor(() => expect(screen.queryByText('Leo Park')).toBeNull());
  expect(await findCustomerRow('Zoë Adler')).toBeOnTheScreen();
});
