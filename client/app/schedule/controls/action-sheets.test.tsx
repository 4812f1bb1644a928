import { screen } from '@testing-library/react-native';
import { createBookedShop, openCachedShop } from '@/test/offline';
import { pressControl, setOnline } from '@/test/render-app';

async function openStaffActions(name, shop = createBookedShop()) {
  const app = await openCachedShop(shop);
  await pressControl(name);
  await screen.findByText('Block time');
  return app;
}

it("opens a colleague's week from their column", async () => {
  await openStaffActions('Theo');

  await pressControl('Week view');

  expect(await screen.findByRole('radio', { name: 'Theo' })).toBeChecked();
});

it('adds a day off on the date shown', async () => {
  const shop = createBookedShop();
  await openStaffActions('Maya', shop);

  await pressControl(/^Add a day off/);

  expect(
    await screen.findByRole('button', { name: 'Monday, Jun 7' }),
  ).toBeSelected();
});

it('offers the staff role no change of hours', async () => {
  const shop = createBookedShop();
  shop.membership.role = 'staff';

  await openStaffActions('Maya', shop);

  expect(screen.queryByText(/^(Change|Add a day|Cover)/)).not.toBeOnTheScreen();
});

it('offers no change of hours on a past date', async () => {
  await openCachedShop(createBookedShop());
  await pressControl('Previous day');

  await pressControl('Calendar actions');

  await screen.findByText('Block time');
  expect(screen.queryByText(/^Change/)).not.toBeOnTheScreen();
});

it('disables Block time while offline', async () => {
  const { device } = await openStaffActions('Maya');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: /^Block time/ })).toBeDisabled();
});
