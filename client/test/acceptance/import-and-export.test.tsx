import { screen, waitFor } from '@testing-library/react-native';
import {
  openImportAndExport,
  openPreview,
} from '../screens/open-import-export';
import { pressControl } from '../render-app';

it('imports a customer list, apart from the row that it reports', async () => {
  const { shop } = await openPreview();
  expect(shop.customers).toEqual([]);

  await pressControl('Import 2 customers');
  await screen.findByText('2 customers imported');
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText("The customer's name is missing.")).toBeOnTheScreen();
  await pressControl('View customers');

  expect(await screen.findByText('José Núñez')).toBeOnTheScreen();
});

it('shares the customer export, named for the shop and the date', async () => {
  const { device, server, shop } = await openImportAndExport();

  await pressControl(/^Export customers/);

  await waitFor(() =>
    expect(device.files.shareCsvDownload).toHaveBeenCalledWith(
      {
        url: `https://dayline.example/shops/${shop.profile.id}/exports/customers.csv`,
        headers: { Authorization: `Bearer ${server.token}` },
      },
      `${shop.profile.slug}-customers-2027-06-07.csv`,
      expect.anything(),
    ),
  );
});
