import { fireEvent, screen } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createOpenShop } from '@/test/create-shop';
import { openPhotos } from '@/test/open-photos';
import { pressControl, setOnline } from '@/test/render-app';

function createShopWithPhotos(photoCount) {
  const shop = createOpenShop();
  for (let index = 0; index < photoCount; index++) shop.addPhoto();
  return shop;
}

async function deleteViewedPhoto() {
  await pressControl('Delete');
  await pressControl('Delete photo');
  await screen.findByText('Photo deleted');
}

it('marks only the first photo as the cover', async () => {
  await openPhotos(createShopWithPhotos(3));

  expect(screen.getAllByText('Cover')).toHaveLength(1);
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

it('deletes the tapped photo after a confirmation', async () => {
  const shop = createShopWithPhotos(2);
  const [cover] = shop.photos;
  await openPhotos(shop);

  await pressControl('Photo 2');
  await deleteViewedPhoto();

  expect(await screen.findByText('1 of 30')).toBeOnTheScreen();
  expect(shop.photos).toEqual([cover]);
});

it('deletes the photo that a swipe brought into view', async () => {
  const shop = createShopWithPhotos(2);
  const [cover] = shop.photos;
  const { width, height } = initialWindowMetrics.frame;
  await openPhotos(shop);
  await pressControl('Cover photo');

  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height },
      layoutMeasurement: { width, height },
    },
  });
  await deleteViewedPhoto();

  expect(shop.photos).toEqual([cover]);
});
