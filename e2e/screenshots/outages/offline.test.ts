import {
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  LAUNCH_PATHS,
  NEXT_WEDNESDAY,
  reloadOffline,
  waitForOfflineData,
} from '../../support/offline';
import { createSeededShop } from '../../support/shops';

test.beforeEach(async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await waitForOfflineData(page);
  await page.clock.setSystemTime(NEXT_WEDNESDAY);
});

test('cold start', async ({ page }) => {
  await reloadOffline(page);
  await expect(page.getByTestId('timeline')).toBeVisible();
  await captureScreen(page, 'today', 'cold-start');

  await openTab(page, 'Bookings');
  await expect(getVisibleText(page, 'saved on this phone')).toBeVisible();
  await captureScreen(page, 'bookings', 'cold-start');

  await page
    .getByTestId('booking-list')
    .getByRole('button', { name: /Confirmed/ })
    .first()
    .click();
  await expect(getVisibleText(page, 'History')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'cold-start');

  await pressControl(page, 'Back');
  await openTab(page, 'Shop');
  await captureScreen(page, 'shop', 'cold-start');

  await pressControl(page, /^Services/);
  await expect(page.getByLabel('New service')).toBeDisabled();
  await expect(page.getByRole('switch').first()).toBeDisabled();
  await captureScreen(page, 'services', 'cold-start');
});

test('searching and filtering', async ({ page }) => {
  await reloadOffline(page);
  await openTab(page, 'Bookings');
  await pressControl(page, 'Search');
  await page.getByRole('searchbox').fill('Norx');
  await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
  await captureScreen(page, 'bookings', 'offline-no-results');

  await pressControl(page, 'Close search');
  await pressControl(page, 'From today');
  await pressControl(page, /^Past/, 'radio');
  await expect(getVisibleText(page, "Couldn't load")).toBeVisible();
  await captureScreen(page, 'bookings', 'offline-uncached-dates');
});

test('after the cached days', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-19T10:42:00-08:00');
  await reloadOffline(page);
  await expect(getVisibleText(page, "Couldn't load")).toBeVisible();
  await captureScreen(page, 'today', 'offline-uncached-date');
});

test('the server is unreachable', async ({ page }) => {
  await failRequests(page, 'GET', LAUNCH_PATHS);
  await page.reload();
  await openTab(page, 'Bookings');
  await expect(getVisibleText(page, 'saved on this phone')).toBeVisible();
  await captureScreen(page, 'bookings', 'server-unreachable');
  await captureCrowdedScreen(page, 'bookings', 'crowded-server-unreachable');
});

test('the server hangs', async ({ page }) => {
  await stallRequests(page, 'GET', LAUNCH_PATHS);
  await page.reload();
  await expect(getVisibleText(page, 'Still refreshing.')).toBeVisible();
  await captureScreen(page, 'today', 'server-hangs');
});
