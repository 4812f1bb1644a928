import { screen } from '@testing-library/react-native';
import {
  openShop,
  openTab,
  pressControl,
  pressMenuAction,
} from '../render-app';

/** Opens My profile the way that the user's role does, and waits until it has loaded. */
export async function openMyProfile(shop) {
  const app = await openShop(shop);
  if (shop.membership.role === 'staff') {
    await openTab('Profile');
  } else {
    await openTab('Shop');
    await pressControl('My profile');
  }
  await screen.findByText('Account name');
  return app;
}

/** Opens Staff editor with the control `controlName` of the Staff screen. */
export async function openStaffEditor(shop, controlName) {
  const app = await openShop(shop);
  await openTab('Shop');
  await pressControl(/^Staff/);
  await pressControl(controlName);
  await screen.findByLabelText('Display name');
  return app;
}

export async function choosePortrait() {
  await pressControl(/^(Add|Change) photo/);
  await pressMenuAction('Choose from library');
}
