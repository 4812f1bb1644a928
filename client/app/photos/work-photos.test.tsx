import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  chooseFromLibrary,
  deleteViewedPhoto,
} from '@/test/screens/open-photos';
import { openShop, openTab, pressControl } from '@/test/render-app';
import { moveRow } from '@/test/reorder';

/** Opens the two work photos of a user with the staff role. A colleague's are stored between them. */
async function openOwnWorkPhotos({ colleaguePhotoCount = 1 } = {}) {
  const shop = createOpenShop();
  const { staffId } = shop.membership;
  const colleague = shop.addStaffMember({ displayName: 'Theo' });
  shop.membership.role = 'staff';
  shop.addPhoto({ kind: 'work', targetId: staffId, caption: 'Bob' });
  for (let index = 0; index < colleaguePhotoCount; index++) {
    shop.addPhoto({ kind: 'work', targetId: colleague.id, caption: 'Fade' });
  }
  shop.addPhoto({ kind: 'work', targetId: staffId, caption: 'Braid' });
  await openShop(shop);
  await openTab('Profile');
  await pressControl(/work photos/i);
  await screen.findByText('Your work');
  return shop;
}

it("omits a colleague's photos", async () => {
  await openOwnWorkPhotos();

  expect(screen.getByText('2 photos')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Fade/)).toBeNull();
});

it("uploads as the user's own work without asking whose it is", async () => {
  const shop = await openOwnWorkPhotos();

  await chooseFromLibrary();

  await screen.findByText('3 photos');
  expect(shop.photos.at(-1)).toMatchObject({
    kind: 'work',
    targetId: shop.membership.staffId,
  });
});

it("names no colleague's photo in a new order", async () => {
  const { server, photos } = await openOwnWorkPhotos();
  const [bob, , braid] = photos;
  await pressControl('Reorder');

  await moveRow('Braid', 'moveUp');

  await waitFor(() =>
    expect(server.requests.map(({ body }) => body)).toContainEqual({
      ids: [braid.id, bob.id],
    }),
  );
});

it("deletes the tapped photo, not the colleague's at the same index", async () => {
  const shop = await openOwnWorkPhotos();

  await pressControl('Photo 2, Braid');
  await deleteViewedPhoto();

  expect(shop.photos.map(({ caption }) => caption)).toEqual(['Bob', 'Fade']);
});

it("counts the colleagues' photos toward the limit", async () => {
  await openOwnWorkPhotos({ colleaguePhotoCount: 28 });

  expect(screen.getByText(/The team has used all 30/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
});
