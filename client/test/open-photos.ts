import { screen } from '@testing-library/react-native';
import { openShop, openTab, pressControl, pressMenuAction } from './render-app';

/** Opens Photos from the Shop tab, and waits until it has loaded. */
export async function openPhotos(shop) {
  const app = await openShop(shop);
  await openTab('Shop');
  await pressControl(/^Photos/);
  await screen.findByRole('button', { name: 'Upload' });
  return app;
}

export async function chooseFromLibrary() {
  await pressControl('Upload');
  await pressMenuAction('Choose from library');
}

export async function openCamera() {
  await pressControl('Upload');
  await pressMenuAction('Take photo');
}
