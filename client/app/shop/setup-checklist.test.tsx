import { screen } from '@testing-library/react-native';
import { FakeServer } from '@/test/fake-server/fake-server';
import {
  openShop,
  openTab,
  pressControl,
  pressMenuAction,
  setOnline,
} from '@/test/render-app';

function createCompleteDraft() {
  const shop = new FakeServer().addShop({ status: 'draft' });
  shop.addService({ durationMin: 45 });
  shop.addHours({ weekdays: [1, 2, 3, 4, 5, 6] });
  shop.addPhoto();
  return shop;
}

it('summarizes each step that is done', async () => {
  await openShop(createCompleteDraft());

  expect(await screen.findByText('Beauty · 18 Alder Street')).toBeOnTheScreen();
  expect(screen.getByText('Cut and finish · 45 min · $55')).toBeOnTheScreen();
  expect(screen.getByText('Mon to Sat')).toBeOnTheScreen();
  expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

it('names the steps that remain', async () => {
  await openShop(new FakeServer().addShop({ status: 'draft' }));

  expect(
    await screen.findByText(/^Add a service, your hours and a photo/),
  ).toBeOnTheScreen();
});

it('opens Services when the only service is turned off', async () => {
  const shop = createCompleteDraft();
  shop.services[0].active = false;
  await openShop(shop);

  await pressControl(/Turn on one of your services/);

  expect(
    await screen.findByRole('heading', { name: 'Services' }),
  ).toBeOnTheScreen();
});

it('opens the editor of a service that nobody performs', async () => {
  const shop = createCompleteDraft();
  shop.services[0].staffIds = [];
  await openShop(shop);

  await pressControl(/Choose who performs/);

  expect(await screen.findByText('Who performs it')).toBeOnTheScreen();
});

describe('a photo that failed to upload', () => {
  async function failUpload() {
    const shop = createCompleteDraft();
    shop.photos = [];
    const restoreRoute = shop.server.failRoute('POST /shops/:id/photos');
    await openShop(shop);
    await pressControl(/Shop photo/);
    await pressMenuAction('Choose from library');
    await screen.findByText('Not uploaded yet');
    restoreRoute();
  }

  it('is sent again from its step', async () => {
    await failUpload();

    await pressControl(/Shop photo/);

    expect(await screen.findByText('Ready to publish')).toBeOnTheScreen();
  });

  it('makes the checklist ask before it closes', async () => {
    await failUpload();

    await pressControl('Back');

    expect(
      await screen.findByText('Leave without uploading?'),
    ).toBeOnTheScreen();
  });
});

it('disables Publish while one of two photos is not uploaded', async () => {
  const shop = createCompleteDraft();
  shop.photos = [];
  const { device } = await openShop(shop);
  device.photoLibrary.pickPhotos.mockResolvedValue([
    { uri: 'a' },
    { uri: 'b' },
  ]);
  shop.server.loseNextResponse('POST /shops/:id/photos');

  await pressControl(/Shop photo/);
  await pressMenuAction('Choose from library');

  await screen.findByText('Ready to publish');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('offers the booking link after publishing', async () => {
  await openShop(createCompleteDraft());
  await screen.findByText('Ready to publish');

  await pressControl('Publish');

  expect(
    await screen.findByRole('button', { name: 'Share link' }),
  ).toBeOnTheScreen();
});

it('goes back to Today after publishing, also when opened from the Shop tab', async () => {
  await openShop(createCompleteDraft());
  await pressControl('Back');
  await openTab('Shop');
  await pressControl(/Finish setup/);
  await pressControl('Publish');
  await screen.findByRole('heading', { name: 'Booking link' });

  await pressControl('Back');

  expect(await screen.findByTestId('tab-Today')).toBeSelected();
});

it('shows the step that someone else undid when Publish is refused', async () => {
  const shop = createCompleteDraft();
  await openShop(shop);
  await screen.findByText('Ready to publish');
  shop.photos = [];

  await pressControl('Publish');

  expect(await screen.findByText('One step to go')).toBeOnTheScreen();
});

it('is not offered to the staff role', async () => {
  const shop = createCompleteDraft();
  shop.membership.role = 'staff';

  await openShop(shop);

  await screen.findByText('Requests');
  expect(screen.queryByText('Finish setup')).toBeNull();
});

it('disables Publish while offline', async () => {
  const { device } = await openShop(createCompleteDraft());
  await screen.findByText('Ready to publish');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
