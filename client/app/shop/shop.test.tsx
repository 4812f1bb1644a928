import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openShop, openTab, pressControl } from '@/test/render-app';

async function openShopTab(shop = createOpenShop()) {
  await openShop(shop);
  await openTab('Shop');
}

function getRow(title) {
  return screen.getByRole('button', { name: title });
}

it('summarizes the services, hours and photos', async () => {
  const shop = createOpenShop();
  shop.addPhoto();
  shop.addPhoto();

  await openShopTab(shop);

  await screen.findByText('2');
  expect(getRow('Services')).toHaveTextContent(/Services1/);
  expect(getRow('Hours')).toHaveTextContent(/Opens at 9\sAM/);
  expect(getRow('Photos')).toHaveTextContent(/Photos2/);
});

it('opens Photos from the cover of a shop with no photo', async () => {
  await openShopTab();

  await pressControl(/Add a cover photo/);

  expect(
    await screen.findByRole('heading', { name: 'Photos' }),
  ).toBeOnTheScreen();
});

it('explains a suspension', async () => {
  const shop = createOpenShop();
  shop.profile.status = 'suspended';

  await openShopTab(shop);

  expect(await screen.findByText('This shop is suspended')).toBeOnTheScreen();
});

it('opens My profile from the avatar', async () => {
  await openShopTab();

  await pressControl('Your account');

  expect(
    await screen.findByRole('heading', { name: 'My profile' }),
  ).toBeOnTheScreen();
});

it('reports a failed first load only once', async () => {
  const shop = createOpenShop();
  shop.server.failRoute('GET /shops/:id/photos');

  await openShopTab(shop);

  await screen.findByText("Couldn't load some details");
  expect(screen.queryByText(/Couldn't refresh/)).toBeNull();
});

it('loads the missing details when the failure notice is pressed', async () => {
  const shop = createOpenShop();
  const restoreRoute = shop.server.failRoute('GET /shops/:id/photos');
  await openShopTab(shop);
  await screen.findByText("Couldn't load some details");

  restoreRoute();
  await pressControl(/Tap to try again/);

  expect(await screen.findByText('Add a cover photo')).toBeOnTheScreen();
});
