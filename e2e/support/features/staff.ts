import { type Page } from '@playwright/test';
import { closeSetupChecklist, launchApp, openTab, pressControl } from '../app';
import { answerSourceMenu, renderSamplePhotos } from './photo-library';
import type { ShopAccount } from '../shops';

/** Launches the app and opens My profile the way that the account's role does. */
export async function openMyProfile(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  const { items } = await account.api.listMemberships();
  const membership = items.find(({ shopId }) => shopId === account.shopId);
  await launchApp(page, account);
  if (membership?.role === 'staff') return openTab(page, 'Profile');
  if (membership?.shopStatus === 'draft') await closeSetupChecklist(page);
  await openTab(page, 'Shop');
  await pressControl(page, 'My profile');
}

/** Presses a person's photo and answers the file chooser with a sample. */
export async function choosePortrait(page: Page): Promise<void> {
  const photos = await renderSamplePhotos();
  await pressControl(page, /^(Add|Change) photo$/);
  await answerSourceMenu(page, photos.slice(-1));
}
