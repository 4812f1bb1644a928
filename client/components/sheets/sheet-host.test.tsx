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

function getModalScreen() {
  return screen
    .UNSAFE_getAllByType('RNSScreen')
    .find(({ props }) => props.stackPresentation === 'modal');
}

it("turns off the screen's swipe while a sheet is open", async () => {
  await openCurrencySheet();

  expect(getModalScreen()).toHaveProp('gestureEnabled', false);
});

it('turns the swipe back on when the sheet closes', async () => {
  await openCurrencySheet();

  await pressControl('Close');

  expect(getModalScreen()).toHaveProp('gestureEnabled', true);
});
