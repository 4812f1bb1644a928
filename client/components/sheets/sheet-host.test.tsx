import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openShop, openTab, pressControl } from '@/test/render-app';

async function openCurrencySheet() {
  await openShop(createOpenShop());
  await openTab('Shop');
  await pressControl(/^Shop profile/);
  await pressControl(/^Currency/);
  await screen.findByRole('heading', { name: 'Currency' });
}

function isSwipeEnabled() {
  return screen.UNSAFE_getByProps({ stackPresentation: 'modal' }).props.gestureEnabled;
}

it("turns off the screen's swipe while a sheet is open", async () => {
  await openCurrencySheet();

  expect(isSwipeEnabled()).toBe(false);
});

it('turns the swipe back on when the sheet closes', async () => {
  await openCurrencySheet();

  await pressControl('Close');

  expect(isSwipeEnabled()).toBe(true);
});
