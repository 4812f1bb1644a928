import { fireEvent, screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { createShopWithPhotos, openPhotos } from '@/test/screens/open-photos';
import { pressControl, setOnline } from '@/test/render-app';

it('marks only the first photo as the cover', async () => {
  await openPhotos(createShopWithPhotos(3));

  expect(screen.getAllByText('Cover')).toHaveLength(1);
});

it('loads a photo again after its request fails in the viewer', async () => {
  await openPhotos(createShopWithPhotos(1));
  await pressControl(/^Cover/);
  fireEvent(await screen.findByLabelText('Photo'), 'error', {
    nativeEvent: { error: 'Timed out' },
  });

  await pressControl(/^Couldn't load the full photo/);

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});

it('disables Upload at the limit of 30 photos', async () => {
  await openPhotos(createShopWithPhotos(30));

  expect(screen.getByText('30 of 30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
});

it('disables Upload while offline', async () => {
  const { device } = await openPhotos(createOpenShop());

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
});

it('counts each kind against its own limit', async () => {
  const shop = createShopWithPhotos(30);
  shop.addPhoto({ kind: 'work' });
  await openPhotos(shop);

  await pressControl('Work', 'radio');

  expect(screen.getByText('1 of 30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeEnabled();
});

it('names the service under its photo', async () => {
  const shop = createOpenShop({ name: 'Balayage' });
  shop.addPhoto({ kind: 'service', targetId: shop.services[0].id });
  await openPhotos(shop);

  await pressControl('Services', 'radio');

  expect(screen.getByText('Balayage')).toBeOnTheScreen();
});

it('offers to add a service when there is none to photograph', async () => {
  const shop = createOpenShop();
  shop.services = [];
  await openPhotos(shop);

  await pressControl('Services', 'radio');

  expect(screen.getByRole('button', { name: 'Add a service' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});
