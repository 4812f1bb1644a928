import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  chooseFromLibrary,
  createShopWithPhotos,
  openCamera,
  openPhotos,
} from '@/test/screens/open-photos';
import { pressControl, pressMenuAction } from '@/test/render-app';

function findCover() {
  return screen.findByRole('button', { name: 'Cover photo' });
}

describe('from the library', () => {
  it("uploads the encoder's output", async () => {
    const shop = createOpenShop();
    const { device } = await openPhotos(shop);
    device.photoEncoder.encodePhoto.mockResolvedValue('encoded file');

    await chooseFromLibrary();

    await findCover();
    expect(shop.photos).toMatchObject([{ kind: 'shop', file: 'encoded file' }]);
  });

  it('limits the selection to the room left by stored and pending photos', async () => {
    const { server, device } = await openPhotos(createShopWithPhotos(25));
    server.pauseRoute('POST /shops/:id/photos');

    await chooseFromLibrary();
    await screen.findByLabelText('Uploading photo');
    await chooseFromLibrary();

    await screen.findByText('Waiting');
    expect(device.photoLibrary.pickPhotos.mock.calls).toEqual([[5], [4]]);
  });

  it('reports a photo that the library cannot load', async () => {
    const { device } = await openPhotos(createOpenShop());
    device.photoLibrary.pickPhotos.mockRejectedValue(
      new Error('Download failed'),
    );

    await chooseFromLibrary();

    expect(
      await screen.findByText(/Couldn't open that photo/),
    ).toBeOnTheScreen();
  });

  it('reports a file that the encoder cannot decode', async () => {
    const { device } = await openPhotos(createOpenShop());
    device.photoEncoder.encodePhoto.mockRejectedValue(new Error('Corrupt'));

    await chooseFromLibrary();

    expect(
      await screen.findByText(/isn't a photo we can use/),
    ).toBeOnTheScreen();
  });
});

describe('from the camera', () => {
  it('uploads only the photo that was kept after a retake', async () => {
    const shop = createOpenShop();
    const { device } = await openPhotos(shop);
    await openCamera();

    await pressControl('Shutter');
    await pressControl('Retake');
    await pressControl('Shutter');
    await pressControl('Use photo');

    await findCover();
    expect(device.photoEncoder.encodePhoto.mock.calls).toEqual([
      [{ uri: 'file:///camera.jpg' }],
    ]);
  });

  it('explains why the camera is needed when its permission is denied', async () => {
    const { device } = await openPhotos(createOpenShop());
    device.camera.requestPermission.mockResolvedValue(false);

    await openCamera();

    expect(
      await screen.findByText(/Dayline needs the camera/),
    ).toBeOnTheScreen();
  });
});

describe('the target', () => {
  async function uploadTo(kindLabel, targetName) {
    await pressControl(kindLabel, 'radio');
    await pressControl('Upload');
    if (targetName) await pressControl(targetName);
    await pressMenuAction('Choose from library');
    await screen.findByText('1 of 30');
  }

  it('is the chosen service', async () => {
    const shop = createOpenShop();
    const service = shop.addService({ name: 'Balayage' });
    await openPhotos(shop);

    await uploadTo('Services', /Balayage/);

    expect(shop.photos).toMatchObject([
      { kind: 'service', targetId: service.id },
    ]);
  });

  it('may be nobody for a work photo', async () => {
    const shop = createOpenShop();
    shop.addStaffMember({ displayName: 'Theo' });
    await openPhotos(shop);

    await uploadTo('Work', /The whole team/);

    expect(shop.photos).toMatchObject([{ kind: 'work', targetId: null }]);
  });

  it('is not asked for in a shop of one person', async () => {
    const shop = createOpenShop();
    await openPhotos(shop);

    await uploadTo('Work');

    expect(shop.photos).toMatchObject([{ targetId: shop.staff[0].id }]);
  });

  it('gets their first staff photo as the profile photo', async () => {
    await openPhotos(createOpenShop());

    await uploadTo('Staff');

    expect(await screen.findByText('Profile photo')).toBeOnTheScreen();
  });
});
