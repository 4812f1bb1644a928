import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createOpenShop } from '@/test/create-shop';
import { fillField, openShop, openTab, pressControl } from '@/test/render-app';

async function openProfileEditor() {
  const app = await openShop(createOpenShop());
  await openTab('Shop');
  await pressControl(/^Shop profile/);
  return app;
}

async function openCurrencySheet() {
  await pressControl(/^Currency/);
  await screen.findByRole('heading', { name: 'Currency' });
}

function isSwipeEnabled() {
  return screen.UNSAFE_getByProps({ stackPresentation: 'modal' }).props
    .gestureEnabled;
}

if (Platform.OS === 'ios') {
  it("turns off the screen's swipe while a sheet is open", async () => {
    await openProfileEditor();

    await openCurrencySheet();

    expect(isSwipeEnabled()).toBe(false);
  });

  it('turns the swipe back on when the sheet closes', async () => {
    await openProfileEditor();
    await openCurrencySheet();

    await pressControl('Close');

    expect(isSwipeEnabled()).toBe(true);
  });

  it('shows a toast only in the sheet over a modal screen', async () => {
    const { server } = await openProfileEditor();
    server.failRoute('PATCH /shops/:id');
    await fillField('Shop name', 'Juniper');
    await pressControl('Save');
    await screen.findByText(/^Couldn't save/);

    await openCurrencySheet();

    expect(
      screen.getByText(/^Couldn't save/, { includeHiddenElements: true }),
    ).toBeVisible();
  });
} else {
  it("closes the sheet and keeps its screen on Android's back", async () => {
    await openProfileEditor();
    await openCurrencySheet();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: /^Currency/ })).toBeOnTheScreen();
  });
}
