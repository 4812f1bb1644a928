import { ApiError } from '@dayline/core';
import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  choosePortrait,
  openStaffEditor,
} from '@/test/screens/open-staff-profile';
import { fillField, pressControl } from '@/test/render-app';

const UPLOAD_ROUTE = 'POST /shops/:id/photos';

function createShopWithPortrait() {
  const shop = createOpenShop();
  const [maya] = shop.staff;
  const oldPhoto = shop.addPhoto({ kind: 'staff', targetId: maya.id });
  maya.photoId = oldPhoto.id;
  return { shop, maya, oldPhoto };
}

async function replacePortrait(shop) {
  await openStaffEditor(shop, /^Maya/);
  await choosePortrait();
}

async function saveNewPersonWithPortrait(shop) {
  await openStaffEditor(shop, 'Add a person');
  await choosePortrait();
  await screen.findByRole('button', { name: 'Change photo' });
  await fillField('Display name', 'Priya');
  await pressControl('Save');
}

it('deletes the photo that it replaces', async () => {
  const { shop, maya, oldPhoto } = createShopWithPortrait();

  await replacePortrait(shop);

  await screen.findByText('Photo saved');
  expect(maya.photoId).not.toBe(oldPhoto.id);
  expect(shop.photos).toMatchObject([{ id: maya.photoId }]);
});

it("keeps a replaced photo that is not the person's own", async () => {
  const shop = createOpenShop();
  const shopPhoto = shop.addPhoto({ kind: 'shop' });
  shop.staff[0].photoId = shopPhoto.id;

  await replacePortrait(shop);

  await screen.findByText('Photo saved');
  expect(shop.photos).toContain(shopPhoto);
});

it.each([
  UPLOAD_ROUTE,
  'PATCH /shops/:id/staff/:id',
  'DELETE /shops/:id/photos/:id',
])('leaves one photo after a lost response to %s', async (route) => {
  const { shop, maya } = createShopWithPortrait();
  shop.server.loseNextResponse(route);
  await replacePortrait(shop);

  await pressControl('Retry upload');

  await screen.findByText('Photo saved');
  expect(shop.photos).toMatchObject([{ id: maya.photoId }]);
});

it('deletes a removed photo', async () => {
  const { shop, maya } = createShopWithPortrait();
  await openStaffEditor(shop, /^Maya/);

  await pressControl('Remove photo');
  await pressControl('Remove');

  await screen.findByRole('button', { name: 'Add photo' });
  expect(maya.photoId).toBeNull();
  expect(shop.photos).toEqual([]);
});

it('keeps the old photo when the server refuses the file', async () => {
  const { shop, maya, oldPhoto } = createShopWithPortrait();
  const error = new ApiError('invalid_file', 'file is not an image');
  shop.server.failRoute(UPLOAD_ROUTE, error);

  await replacePortrait(shop);

  await screen.findByText(/isn't a photo we can use/);
  expect(screen.queryByText('Retry upload')).toBeNull();
  expect(maya.photoId).toBe(oldPhoto.id);
});

it('asks before leaving with a photo that failed to upload', async () => {
  const shop = createOpenShop();
  shop.server.failRoute(UPLOAD_ROUTE);
  await replacePortrait(shop);
  await screen.findByText('Retry upload');

  await pressControl('Back');

  expect(await screen.findByText('Leave anyway')).toBeOnTheScreen();
});

it("uploads a new person's photo on Save", async () => {
  const shop = createOpenShop();

  await saveNewPersonWithPortrait(shop);

  await screen.findByText('Profile saved');
  const { id, photoId } = shop.staff[1];
  expect(shop.photos).toMatchObject([{ id: photoId, targetId: id }]);
});

it("says on Save that the server cannot store a new person's photo", async () => {
  const shop = createOpenShop();
  const error = new ApiError('storage_unavailable', 'Photo storage failed');
  shop.server.failRoute(UPLOAD_ROUTE, error);

  await saveNewPersonWithPortrait(shop);

  expect(
    await screen.findByText(/can't save photos right now/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

it("keeps a new person's photo for the next Save when its upload fails", async () => {
  const shop = createOpenShop();
  const restoreRoute = shop.server.failRoute(UPLOAD_ROUTE);
  await saveNewPersonWithPortrait(shop);
  await screen.findByText(/Your photo is still here/);
  restoreRoute();

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(shop.staff).toHaveLength(2);
  expect(shop.staff[1].photoId).toBe(shop.photos[0].id);
});
