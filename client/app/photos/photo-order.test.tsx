import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openPhotos } from '@/test/screens/open-photos';
import { pressControl } from '@/test/render-app';
import { listRowLabels, moveRow } from '@/test/reorder';

const ORDER_ROUTE = 'PUT /shops/:id/photos/order';

async function openPhotoOrder() {
  const shop = createOpenShop();
  shop.addPhoto({ caption: 'Studio' });
  shop.addPhoto({ caption: 'Lounge' });
  await openPhotos(shop);
  await pressControl('Reorder');
  return shop;
}

it('makes the photo that is moved to the top the cover', async () => {
  await openPhotoOrder();

  await moveRow('Lounge', 'moveUp');
  await pressControl('Back');

  expect(await screen.findByLabelText('Cover photo, Lounge')).toBeOnTheScreen();
});

it('shows the new order before the server answers', async () => {
  const { server } = await openPhotoOrder();
  server.pauseRoute(ORDER_ROUTE);

  await moveRow('Lounge', 'moveUp');

  expect(listRowLabels()).toEqual(['Lounge', 'Studio']);
});

it('restores the order when the save fails', async () => {
  const { server } = await openPhotoOrder();
  server.failRoute(ORDER_ROUTE);

  await moveRow('Lounge', 'moveUp');

  await screen.findByText('Retry');
  expect(listRowLabels()).toEqual(['Studio', 'Lounge']);
});

it('saves the failed order on Retry', async () => {
  const shop = await openPhotoOrder();
  const restoreRoute = shop.server.failRoute(ORDER_ROUTE);
  await moveRow('Lounge', 'moveUp');
  await screen.findByText('Retry');
  restoreRoute();

  await pressControl('Retry');

  await waitFor(() => expect(shop.photos[0].caption).toBe('Lounge'));
});
