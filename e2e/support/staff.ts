import { expect, type Page } from '@playwright/test';
import { closeSetupChecklist, launchApp, openTab, pressControl } from './app';
import { renderSamplePhotos } from './photo-library';
import type { ShopAccount } from './shops';

const MENU_CLOSE_TIMEOUT_MS = 4000;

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
  const files = (await renderSamplePhotos())
    .slice(-1)
    .map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await pressControl(page, /^(Add|Change) photo$/);
  const fileChooser = page.waitForEvent('filechooser');
  const action = page.getByRole('button', { name: 'Choose from library' });
  // The menu ignores presses while it slides in.
  await expect(async () => {
    await action.click();
    await expect(action).toBeHidden({ timeout: MENU_CLOSE_TIMEOUT_MS });
  }).toPass();
  await (await fileChooser).setFiles(files);
}
