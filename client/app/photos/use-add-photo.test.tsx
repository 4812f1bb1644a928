import { ApiError } from '@dayline/core';
import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { chooseFromLibrary, openCamera, openPhotos } from '@/test/open-photos';
import { pressControl } from '@/test/render-app';

const UPLOAD_ROUTE = 'POST /shops/:id/photos';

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

  it('shows progress on a tile during the upload', async () => {
    const { server } = await openPhotos(createOpenShop());
    server.pauseRoute(UPLOAD_ROUTE);

    await chooseFromLibrary();

    expect(await screen.findByLabelText('Uploading photo')).toBeOnTheScreen();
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

describe('after a refusal', () => {
  async function refuseUpload(errorCode) {
    const { server } = await openPhotos(createOpenShop());
    server.failRoute(UPLOAD_ROUTE, new ApiError(errorCode, 'Refused'));
    await chooseFromLibrary();
  }

  it('discards a photo that is too large', async () => {
    await refuseUpload('payload_too_large');

    await screen.findByText(/That file is too large/);
    expect(screen.queryByLabelText('Retry upload')).toBeNull();
  });

  it('keeps a photo that exceeded the limit, for a retry once there is room', async () => {
    await refuseUpload('photo_limit_reached');

    await screen.findByText(/the limit of 30 photos/);
    expect(await screen.findByLabelText('Retry upload')).toBeOnTheScreen();
  });
});

describe('after a network failure', () => {
  async function failUpload() {
    const { server } = await openPhotos(createOpenShop());
    const restoreRoute = server.failRoute(UPLOAD_ROUTE);
    await chooseFromLibrary();
    await screen.findByLabelText('Retry upload');
    restoreRoute();
    return server;
  }

  it('retries with the same clientId', async () => {
    const server = await failUpload();

    await pressControl('Retry upload');

    await findCover();
    const [firstClientId, secondClientId] = listClientIds(server);
    expect(firstClientId).toEqual(expect.any(String));
    expect(secondClientId).toBe(firstClientId);
  });

  it('gives the next picked photo a new clientId', async () => {
    const server = await failUpload();

    await pressControl('Remove photo');
    await chooseFromLibrary();

    await findCover();
    const [firstClientId, secondClientId] = listClientIds(server);
    expect(secondClientId).not.toBe(firstClientId);
  });

  it('offers no retry for a removed photo', async () => {
    await failUpload();

    await pressControl('Remove photo');

    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('asks before leaving the screen', async () => {
    await failUpload();

    await pressControl('Back');

    expect(
      await screen.findByText('Leave without this photo?'),
    ).toBeOnTheScreen();
  });
});

function listClientIds(server) {
  return server.requests
    .filter(({ route }) => route === UPLOAD_ROUTE)
    .map(({ body }) => body.clientId);
}
