import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { chooseFromLibrary, openPhotos } from '../screens/open-photos';
import { pressControl } from '../render-app';

async function uploadWithLibraryDenied() {
  const { device } = await openPhotos(createOpenShop());
  device.photoLibrary.requestPermission.mockResolvedValue(false);
  await chooseFromLibrary();
  return device;
}

it('explains why the photo library is needed when its permission is denied', async () => {
  const device = await uploadWithLibraryDenied();

  expect(
    await screen.findByText(/Dayline needs your photo library/),
  ).toBeOnTheScreen();
  expect(device.photoLibrary.pickPhotos).not.toHaveBeenCalled();
});

it("opens the phone's settings from the explanation", async () => {
  const device = await uploadWithLibraryDenied();

  await pressControl('Open settings');

  expect(device.links.openSettings).toHaveBeenCalledTimes(1);
});
