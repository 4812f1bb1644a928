import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openCustomers, openProfile } from '@/test/screens/open-customers';
import { fillField, pressControl } from '@/test/render-app';

async function enterNewCustomer(shop) {
  await openCustomers(shop);
  await pressControl('New customer');
  await fillField('Name', 'Leo Park');
}

it("opens a new customer's profile", async () => {
  await enterNewCustomer(createOpenShop());

  await pressControl('Save');

  expect(
    await screen.findByRole('heading', { name: 'Leo Park' }),
  ).toBeOnTheScreen();
});

it('asks before Close discards a typed name', async () => {
  await enterNewCustomer(createOpenShop());

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Leo Park')).toBeOnTheScreen();
});

it('stores one customer when Retry follows a lost response', async () => {
  const shop = createOpenShop();
  await enterNewCustomer(shop);
  shop.server.loseNextResponse('POST /shops/:id/customers');

  await pressControl('Save');
  await pressControl('Retry');

  await screen.findByRole('heading', { name: 'Leo Park' });
  expect(shop.customers).toHaveLength(1);
});

it("shows another customer's email address as an error of the field", async () => {
  const shop = createOpenShop();
  shop.addCustomer({ email: 'nora@mail.example' });
  await enterNewCustomer(shop);

  await fillField('Email', 'nora@mail.example');
  await pressControl('Save');

  expect(await screen.findByText(/^Another customer already/)).toHaveProp(
    'role',
    'alert',
  );
});

it('sends only the edited field', async () => {
  const shop = createOpenShop();
  shop.addCustomer({ phone: '2025550143' });
  const { server } = await openProfile(shop);
  await pressControl('Add team notes');

  await fillField('Team notes', 'Sensitive scalp');
  await pressControl('Save');

  await screen.findByText('Sensitive scalp');
  const { body } = server.requests.find(
    ({ route }) => route === 'PATCH /shops/:id/customers/:id',
  );
  expect(body).toEqual({ notes: 'Sensitive scalp' });
});
