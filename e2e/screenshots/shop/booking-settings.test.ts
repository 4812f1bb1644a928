import {
  fillField,
  getVisibleText,
  openShopTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createEmptyShop, createLongName } from '../../support/shops';

const SCREEN = 'booking-settings';
const SETTINGS_PATH = /\/booking-settings$/;

async function openSettings(page, backend, settings = {}) {
  const account = await createEmptyShop(backend);
  await account.api.updateBookingSettings(account.shopId, settings);
  await openShopTab(page, account);
  await pressControl(page, /^Booking settings/);
}

test('editing', async ({ page, backend }) => {
  await openSettings(page, backend);
  await expect(getVisibleText(page, 'Customers can book from')).toBeVisible();
  await captureScreen(page, SCREEN, 'default');

  await pressControl(page, /^Notice to book:/);
  await captureScreen(page, SCREEN, 'lead-time');
  await pressControl(page, '2 hours', 'radio');

  await pressControl(page, /^Confirmation:/);
  await captureScreen(page, SCREEN, 'confirm-mode');
  await pressControl(page, /^By request/, 'radio');

  await pressControl(page, 'Any allergies?', 'radio');
  await getVisibleText(page, 'above the note box').scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'edited');

  await pressControl(page, 'Back');
  await expect(getVisibleText(page, 'Discard changes')).toBeVisible();
  await captureScreen(page, SCREEN, 'discard');
  await pressControl(page, 'Keep editing');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
});

test('saving', async ({ page, backend }) => {
  await openSettings(page, backend, { advanceDays: 3 });
  await pressControl(page, /^Notice to book:/);
  await pressControl(page, '5 days', 'radio');
  await fillField(page, 'Question for customers', 'Any allergies?');
  await getVisibleText(page, 'above the note box').scrollIntoViewIfNeeded();
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Notice to book')).toBeInViewport();
  await captureScreen(page, SCREEN, 'invalid');

  await pressControl(page, /^How far ahead:/);
  await pressControl(page, '30 days', 'radio');
  await failRequests(page, 'PATCH', SETTINGS_PATH);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'PATCH', SETTINGS_PATH);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', SETTINGS_PATH);
  await openSettings(page, backend);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', SETTINGS_PATH);
  await openSettings(page, backend);
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openSettings(page, backend, {
    leadTimeMin: 10_079,
    advanceDays: 365,
    confirmMode: 'manual',
    cancelCutoffHours: 167,
    notePrompt: createLongName('Did you hear about us from'),
  });
  await expect(getVisibleText(page, 'Customers can book from')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);

  await getVisibleText(page, 'above the note box').scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'crowded-end');
});
