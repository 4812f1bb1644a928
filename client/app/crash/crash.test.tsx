import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { pressControl, renderApp } from '@/test/render-app';

// React logs every error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => console.error.mockRestore());

async function openShopWithMalformedCurrency() {
  const shop = createOpenShop();
  const { server, profile } = shop;
  // Today formats the total price of its bookings.
  shop.addBooking({ startAt: '2027-06-07T14:00:00.000Z' });
  profile.currency = 'malformed';
  await renderApp(server, { token: server.createSession() });
  await pressControl(/Juniper Studio/);
  await screen.findByRole('heading', { name: 'Something went wrong' });
  return profile;
}

it('returns to Shop picker from a shop that cannot be shown', async () => {
  await openShopWithMalformedCurrency();

  await pressControl('Go to your shops');

  expect(
    await screen.findByRole('heading', { name: 'Your shops' }),
  ).toBeOnTheScreen();
});

it('reloads the shop on Try again', async () => {
  const profile = await openShopWithMalformedCurrency();
  profile.currency = 'USD';

  await pressControl('Try again');

  expect(await screen.findByTestId('timeline')).toBeOnTheScreen();
});
