import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  addVisit,
  findCustomerRow,
  openCustomers,
} from '@/test/screens/open-customers';
import { fillField, pressControl } from '@/test/render-app';

async function openDueList() {
  const shop = createOpenShop();
  const helen = shop.addCustomer({
    name: 'Helen Okoye',
    phone: '2025550143',
    usualIntervalDays: 28,
    dueSince: '2027-05-24T14:00:00.000Z',
  });
  addVisit(shop, helen, '2027-04-26');
  shop.addCustomer({ name: 'Leo Park' });
  const app = await openCustomers(shop);
  await pressControl('Due for a visit', 'radio');
  return app;
}

it('offers to import or add the first customer', async () => {
  await openCustomers(createOpenShop());

  expect(await screen.findByText('Import customers')).toBeOnTheScreen();
  expect(screen.getByText('Add a customer')).toBeOnTheScreen();
});

it("reads out a row's block, phone number and last visit", async () => {
  const shop = createOpenShop();
  const nora = shop.addCustomer({ phone: '2025550143', blocked: true });
  addVisit(shop, nora, '2027-05-17');

  await openCustomers(shop);

  expect(await findCustomerRow(nora.name)).toHaveAccessibleName(
    'Nora Whitfield, Blocked, (202) 555-0143, Visited 3 weeks ago',
  );
});

it('loads the next page at the end of the list', async () => {
  const shop = createOpenShop();
  const customerCount = DEFAULT_PAGE_SIZE + 1;
  for (let index = 0; index < customerCount; index++) shop.addCustomer();
  await openCustomers(shop);
  const list = await screen.findByTestId('customer-list');

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(customerCount));
});

describe('Due for a visit', () => {
  it('lists only who is overdue', async () => {
    await openDueList();

    expect(await screen.findByText('2 wk overdue')).toBeOnTheScreen();
    expect(screen.queryByText('Leo Park')).toBeNull();
  });

  it('texts a customer with one press', async () => {
    const { device } = await openDueList();

    await pressControl('Text: Helen Okoye');

    expect(device.links.openUrl).toHaveBeenCalledWith('sms:+12025550143');
  });

  it('widens a search with no results to all customers', async () => {
    await openDueList();
    await fillField('Search customers', 'Leo');

    await pressControl('Search all customers');

    expect(await findCustomerRow('Leo Park')).toBeOnTheScreen();
  });
});
