import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openShop, openTab, pressControl } from '../render-app';

export const IMPORT_ROUTE = 'POST /shops/:id/imports/customers';

/** Two customers, and row 3 with no name. */
export const CUSTOMER_LINES = [
  'Name,Email',
  'Ava Chen,ava@mail.example',
  ',nobody@mail.example',
  'José Núñez,jose@mail.example',
];

export async function openImportAndExport(
  shop = createOpenShop(),
  options = {},
) {
  const app = await openShop(shop, options);
  await openTab('Shop');
  await pressControl(/^Import and export/);
  return { ...app, shop };
}

export async function openImport(kind = 'customers', shop = createOpenShop()) {
  const app = await openImportAndExport(shop);
  await pressControl(new RegExp(`^Import (upcoming )?${kind}`));
  return app;
}

export function createPickedFile(lines = CUSTOMER_LINES) {
  const content = new Blob([lines.join('\n')]);
  return {
    name: 'list.csv',
    byteCount: content.size,
    content,
    deleteCopy: jest.fn(),
  };
}

/** Picks a CSV file of `lines`, and returns it. */
export async function chooseFile(device, lines = CUSTOMER_LINES, fields = {}) {
  const file = { ...createPickedFile(lines), ...fields };
  device.files.pickSpreadsheet.mockResolvedValueOnce(file);
  await pressControl(/^Choose (another )?file/);
  return file;
}

/** Opens the preview of `CUSTOMER_LINES`. */
export async function openPreview(shop = createOpenShop()) {
  const app = await openImport('customers', shop);
  const file = await chooseFile(app.device);
  await pressControl('Continue');
  await screen.findByText('Ready to import');
  return { ...app, file };
}
