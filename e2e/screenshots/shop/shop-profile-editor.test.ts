import {
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
} from '../../support/shops';

test('a shop with bookings', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openTab(page, 'Shop');
  await pressControl(page, /^Shop profile/);
  await expect(getVisibleText(page, 'Shop name')).toBeVisible();
  await captureScreen(page, 'shop-profile-editor', 'default');

  await pressControl(page, /^Time zone:/);
  await pressControl(page, /^Denver/, 'radio');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'upcoming bookings')).toBeInViewport();
  await captureScreen(page, 'shop-profile-editor', 'timezone-refused');

  await pressControl(page, 'Close');
  await expect(getVisibleText(page, 'Discard changes')).toBeVisible();
  await captureScreen(page, 'shop-profile-editor', 'discard');
  await pressControl(page, 'Keep editing');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'shop-profile-editor', 'offline');
});

test('saving', async ({ page, backend }) => {
  await launchApp(page, await createEmptyShop(backend));
  await pressControl(page, /Shop profile/);
  await fillField(page, 'Phone', 'ask at the desk');
  await pressControl(page, 'Save');
  await getVisibleText(page, 'Enter a phone number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shop-profile-editor', 'invalid');

  await fillField(page, 'Phone', '(503) 555-0142');
  await failRequests(page, 'PATCH', /^\/shops\//);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'shop-profile-editor', 'save-failed');

  await stallRequests(page, 'PATCH', /^\/shops\//);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'shop-profile-editor', 'saving');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await pressControl(page, /Shop profile/);
  await expect(getVisibleText(page, 'Shop name')).toBeVisible();
  await captureCrowdedScreen(page, 'shop-profile-editor');

  await page.getByLabel('Description').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shop-profile-editor', 'crowded-end');
});
