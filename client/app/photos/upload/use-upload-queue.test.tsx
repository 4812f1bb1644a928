import { ApiError } from '@dayline/core';
import { screen, userEvent } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { chooseFromLibrary, openPhotos } from '@/test/screens/open-photos';
import { pressControl } from '@/test/render-app';

const UPLOAD_ROUTE = 'POST /shops/:id/photos';

/** Picks one photo for each of `uris`. The stored photo has that URI as its `file`. */
async function uploadPhotos(shop, uris) {
  const { device } = await openPhotos(shop);
  device.photoLibrary.pickPhotos.mockResolvedValue(
    uris.map((uri) => ({ uri })),
  );
  device.photoEncoder.encodePhoto.mockImplementation(async ({ uri }) => {
    if (uri === 'corrupt') throw new Error('Cannot decode');
    return uri;
  });
  await chooseFromLibrary();
}

function listFiles(shop) {
  return shop.photos.map(({ file }) => file);
}

it('stores several photos in the order of picking', async () => {
  const shop = createOpenShop();

  await uploadPhotos(shop, ['c', 'a', 'b']);

  await screen.findByText('3 of 30');
  expect(listFiles(shop)).toEqual(['c', 'a', 'b']);
});

it('does not send a photo that was removed while it waited', async () => {
  const shop = createOpenShop();
  const resumeRoute = shop.server.pauseRoute(UPLOAD_ROUTE);
  await uploadPhotos(shop, ['a', 'b', 'c']);

  const [removeButton] = await screen.findAllByLabelText('Remove photo');
  await userEvent.press(removeButton);
  resumeRoute();

  await screen.findByText('2 of 30');
  expect(listFiles(shop)).toEqual(['a', 'c']);
});

it('stores a photo once when its response was lost', async () => {
  const shop = createOpenShop();
  shop.server.loseNextResponse(UPLOAD_ROUTE);
  await uploadPhotos(shop, ['a', 'b']);

  await pressControl('Retry upload');

  await screen.findByText('2 of 30');
  expect(listFiles(shop)).toEqual(['a', 'b']);
});

describe('after a refusal', () => {
  async function refuseUpload(errorCode) {
    const shop = createOpenShop();
    shop.server.failRoute(UPLOAD_ROUTE, new ApiError(errorCode, 'Refused'));
    await uploadPhotos(shop, ['a']);
  }

  it('marks the unusable photo and uploads the others', async () => {
    const shop = createOpenShop();

    await uploadPhotos(shop, ['a', 'corrupt', 'b']);

    await screen.findByText('2 of 30');
    expect(screen.getByText("Can't use")).toBeOnTheScreen();
    expect(listFiles(shop)).toEqual(['a', 'b']);
  });

  it('offers no retry for a photo that is too large', async () => {
    await refuseUpload('payload_too_large');

    await screen.findByText(/That file is too large/);
    expect(screen.queryByText(/^Retry/)).toBeNull();
  });

  it('keeps a photo that exceeded the limit, for a retry once there is room', async () => {
    await refuseUpload('photo_limit_reached');

    await screen.findByText(/the limit of 30 photos/);
    expect(await screen.findByLabelText('Retry upload')).toBeOnTheScreen();
  });
});

describe('after a network failure', () => {
  async function failUploads(uris) {
    const shop = createOpenShop();
    const restoreRoute = shop.server.failRoute(UPLOAD_ROUTE);
    await uploadPhotos(shop, uris);
    await screen.findByText(/^Couldn't upload/);
    restoreRoute();
    return shop;
  }

  it('retries every picked photo in order', async () => {
    const shop = await failUploads(['c', 'a', 'b']);

    await pressControl('Retry');

    await screen.findByText('3 of 30');
    expect(listFiles(shop)).toEqual(['c', 'a', 'b']);
  });

  it('keeps the photos while another kind is shown', async () => {
    await failUploads(['a', 'b']);

    await pressControl('Work', 'radio');
    await pressControl('Shop, upload failed', 'radio');

    expect(screen.getAllByText('Not sent')).toHaveLength(2);
  });

  it('retries with the kind that the photo was picked for', async () => {
    const shop = await failUploads(['a']);
    await pressControl('Work', 'radio');

    await pressControl('Retry');

    await pressControl('Shop', 'radio');
    await screen.findByText('1 of 30');
    expect(shop.photos).toMatchObject([{ kind: 'shop' }]);
  });

  it('offers no retry for a removed photo', async () => {
    await failUploads(['a']);

    await pressControl('Remove photo');

    expect(screen.queryByText(/^Retry/)).toBeNull();
  });

  it('asks before leaving the screen', async () => {
    await failUploads(['a']);

    await pressControl('Back');

    expect(
      await screen.findByText('Leave without uploading?'),
    ).toBeOnTheScreen();
  });
});
