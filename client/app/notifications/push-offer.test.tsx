import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { relaunchApp } from '@/test/offline';
import { openShop, openTab, pressControl } from '@/test/render-app';
import { enterSentCode, requestCode } from '@/test/sign-in';

const TITLE = 'Never miss a customer';

async function declineOffer() {
  const app = await openShop(createOpenShop());
  await openTab('Bookings');
  await pressControl('No thanks');
  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
  return app;
}

it.each(['Bookings', 'Shop'])('turns push on from %s', async (tabName) => {
  const { server } = await openShop(createOpenShop());
  await openTab(tabName);

  await pressControl('Turn on push notifications');

  await screen.findByText('Push notifications are on');
  expect(server.device).not.toBeNull();
});

it('is not made for a shop that customers cannot book', async () => {
  const shop = createOpenShop();
  shop.profile.status = 'suspended';
  await openShop(shop);

  await openTab('Shop');

  await screen.findByText('Add a cover photo');
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('does not return after a relaunch once it is declined', async () => {
  const { server } = await declineOffer();

  await relaunchApp(server, { isOnline: true });
  await openTab('Bookings');

  await screen.findByTestId('booking-list');
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('returns for the next session', async () => {
  const { server } = await declineOffer();

  await relaunchApp(server, { token: null, isOnline: true });
  await requestCode('maya@juniper.example');
  await enterSentCode(server);
  await pressControl(/Juniper Studio/);
  await openTab('Bookings');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
