import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { chooseFromLibrary } from '@/test/screens/open-photos';
import { openServices } from '@/test/screens/open-services';
import { pressControl } from '@/test/render-app';
import { listRowLabels } from '@/test/reorder';

/** Opens a service with two photos. Another service has one. */
async function openServiceWithPhotos() {
  const shop = createOpenShop();
  const [otherService] = shop.services;
  const service = shop.addService({ name: 'Balayage' });
  shop.addPhoto({ kind: 'service', targetId: otherService.id });
  shop.addPhoto({ kind: 'service', targetId: service.id, caption: 'Before' });
  shop.addPhoto({ kind: 'service', targetId: service.id, caption: 'After' });
  const app = await openServices(shop);
  await pressControl(/^Balayage/);
  return app;
}

it('limits the selection to the room that all services share', async () => {
  const { device } = await openServiceWithPhotos();

  await chooseFromLibrary();

  await screen.findByRole('button', { name: 'Photo 3' });
  expect(device.photoLibrary.pickPhotos).toHaveBeenCalledWith(27);
});

it("reorders only the service's own photos", async () => {
  await openServiceWithPhotos();

  await pressControl('Reorder');

  expect(listRowLabels()).toEqual(['Before', 'After']);
});
