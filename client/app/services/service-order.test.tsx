import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '@/test/fake-server/fake-server';
import { openServices } from '@/test/screens/open-services';
import { pressControl, setOnline } from '@/test/render-app';
import { listRowLabels, moveRow } from '@/test/reorder';

const ORDER_ROUTE = 'PUT /shops/:id/services/order';

async function openThreeServices() {
  const shop = new FakeServer().addShop();
  for (const name of ['Cut', 'Colour', 'Fade']) shop.addService({ name });
  return { shop, ...(await openServices(shop)) };
}

async function waitForStoredOrder(shop, expectedNames) {
  await waitFor(() =>
    expect(shop.services.map(({ name }) => name)).toEqual(expectedNames),
  );
}

it('saves the order after Move up', async () => {
  const { shop } = await openThreeServices();

  await moveRow('Fade', 'moveUp');

  await waitForStoredOrder(shop, ['Cut', 'Fade', 'Colour']);
});

it('offers the first row only Move down', async () => {
  await openThreeServices();

  expect(await screen.findByRole('button', { name: 'Reorder Cut' })).toHaveProp(
    'accessibilityActions',
    [{ name: 'moveDown', label: 'Move down' }],
  );
});

it('shows the new order before the server answers', async () => {
  const { server } = await openThreeServices();
  server.pauseRoute(ORDER_ROUTE);

  await moveRow('Cut', 'moveDown');

  expect(listRowLabels()).toEqual(['Colour', 'Cut', 'Fade']);
});

it('saves a move made while the previous one is in flight', async () => {
  const { shop, server } = await openThreeServices();
  const resumeRoute = server.pauseRoute(ORDER_ROUTE);

  await moveRow('Cut', 'moveDown');
  await moveRow('Cut', 'moveDown');
  resumeRoute();

  await waitForStoredOrder(shop, ['Colour', 'Fade', 'Cut']);
});

it('restores the stored order when the save fails', async () => {
  const { server } = await openThreeServices();
  server.failRoute(ORDER_ROUTE);

  await moveRow('Cut', 'moveDown');

  await screen.findByText("Couldn't save the new order.");
  expect(listRowLabels()).toEqual(['Cut', 'Colour', 'Fade']);
});

it('saves the failed order on Retry', async () => {
  const { shop, server } = await openThreeServices();
  const restoreRoute = server.failRoute(ORDER_ROUTE);
  await moveRow('Cut', 'moveDown');
  await screen.findByText("Couldn't save the new order.");

  restoreRoute();
  await pressControl('Retry');

  await waitForStoredOrder(shop, ['Colour', 'Cut', 'Fade']);
});

it('disables the handles while offline', async () => {
  const { device } = await openThreeServices();
  const handle = await screen.findByRole('button', { name: 'Reorder Cut' });

  await setOnline(device, false);

  expect(handle).toBeDisabled();
});
