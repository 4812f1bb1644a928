import { fireEvent, screen } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createOpenShop } from '@/test/create-shop';
import {
  createShopWithPhotos,
  deleteViewedPhoto,
  openPhotos,
} from '@/test/screens/open-photos';
import { fillField, pressControl, setOnline } from '@/test/render-app';

async function openViewer(shop, tileLabel) {
  const app = await openPhotos(shop);
  await pressControl(tileLabel);
  return app;
}

describe('deleting', () => {
  it('deletes the tapped photo after a confirmation', async () => {
    const shop = createShopWithPhotos(2);
    const [cover] = shop.photos;
    await openViewer(shop, 'Photo 2');

    await deleteViewedPhoto();

    expect(await screen.findByText('1 of 30')).toBeOnTheScreen();
    expect(shop.photos).toEqual([cover]);
  });

  it('deletes the photo that a swipe brought into view', async () => {
    const shop = createShopWithPhotos(2);
    const [cover] = shop.photos;
    const { width, height } = initialWindowMetrics.frame;
    await openViewer(shop, 'Cover photo');

    fireEvent.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    });
    await deleteViewedPhoto();

    expect(shop.photos).toEqual([cover]);
  });

  it('warns that the only shop photo leaves no cover', async () => {
    await openViewer(createShopWithPhotos(1), 'Cover photo');

    await pressControl('Delete');

    expect(screen.getByText(/will have no cover/)).toBeOnTheScreen();
  });
});

describe('the caption', () => {
  async function typeCaption(shop, caption) {
    await openViewer(shop, 'Cover photo');
    await pressControl('Add caption');
    await fillField('Caption', caption);
  }

  it('shows under the photo once it is saved', async () => {
    await typeCaption(createShopWithPhotos(1), 'The lounge');

    await pressControl('Save caption');

    await screen.findByRole('button', { name: 'Edit caption' });
    expect(screen.getByText('The lounge')).toBeOnTheScreen();
  });

  it('is limited to 200 characters', async () => {
    await typeCaption(createShopWithPhotos(1), 'a'.repeat(201));

    await pressControl('Save caption');

    expect(await screen.findByText(/200 characters/)).toBeOnTheScreen();
  });

  it('stays as typed when the save fails', async () => {
    const shop = createShopWithPhotos(1);
    shop.server.failRoute('PATCH /shops/:id/photos/:id');
    await typeCaption(shop, 'The lounge');

    await pressControl('Save caption');

    await screen.findByText('Retry');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('The lounge');
  });

  it('is not dropped without a question', async () => {
    await typeCaption(createShopWithPhotos(1), 'The lounge');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('makes a photo the cover and keeps the order of the others', async () => {
  const shop = createShopWithPhotos(3);
  const [first, second, third] = shop.photos;
  await openViewer(shop, 'Photo 3');

  await pressControl('Make cover');

  await screen.findByText('Cover photo');
  expect(shop.photos).toEqual([third, first, second]);
});

it("makes a staff photo that person's profile photo", async () => {
  const shop = createOpenShop();
  const member = shop.addStaffMember({ displayName: 'Theo' });
  const photo = shop.addPhoto({ kind: 'staff', targetId: member.id });
  await openPhotos(shop);
  await pressControl('Staff', 'radio');
  await pressControl('Photo 1');

  await pressControl('Use as profile');

  await screen.findByText('Profile photo · Theo');
  expect(member.photoId).toBe(photo.id);
});

it('disables its actions while offline', async () => {
  const { device } = await openViewer(createShopWithPhotos(2), 'Photo 2');

  await setOnline(device, false);

  for (const name of ['Add caption', 'Make cover', 'Delete']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
