import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  closeSetupChecklist,
  getVisibleText,
  launchApp,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { waitForOfflineData } from '../../support/offline';
import { createCrowdedShop, createSeededShop } from '../../support/shops';

async function goToDate(page, label) {
  await pressControl(page, 'Go to date');
  await pressControl(page, label);
}

async function waitForBookings(page) {
  await expect(
    getVisibleText(page, /^(\d+ bookings? · |No bookings$)/),
  ).toBeVisible();
}

test('days and weeks', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await waitForBookings(page);
  await pressControl(page, 'Calendar actions');
  await captureScreen(page, 'today', 'actions');

  await pressControl(page, 'Close');
  await pressControl(page, 'Theo');
  await captureScreen(page, 'today', 'staff-actions');

  await pressControl(page, 'Close');
  await pressControl(page, 'Go to date');
  await captureScreen(page, 'today', 'month-picker');

  await pressControl(page, 'Wednesday, Jan 13');
  await waitForBookings(page);
  await captureScreen(page, 'today', 'another-day');

  await pressControl(page, 'Go to today');
  await pressControl(page, 'Week view');
  await waitForBookings(page);
  await captureScreen(page, 'today', 'week');
});

test('a week as a staff member', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await pressControl(page, 'Week view');
  await waitForBookings(page);
  await captureScreen(page, 'today', 'week-staff-role');
});

test('dates that are not cached', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await waitForOfflineData(page);
  await stallRequests(page, 'GET', /bookings$/);
  await goToDate(page, 'Thursday, Jan 21');
  await expect(getVisibleText(page, 'Loading bookings…')).toBeVisible();
  await captureScreen(page, 'today', 'another-day-loading');

  await failRequests(page, 'GET', /bookings$/);
  await goToDate(page, 'Thursday, Jan 28');
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'today', 'another-day-load-failed');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'back online')).toBeVisible();
  await captureScreen(page, 'today', 'another-day-offline');

  await goToDate(page, 'Tuesday, Jan 12');
  await pressControl(page, 'Week view');
  await waitForBookings(page);
  await captureScreen(page, 'today', 'week-offline');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await pressControl(page, 'Week view');
  await waitForBookings(page);
  await captureCrowdedScreen(page, 'today', 'week-crowded');

  await pressControl(page, 'Calendar actions');
  await pressControl(page, /^Day view/);
  await pressControl(page, 'Previous day');
  await waitForBookings(page);
  await captureCrowdedScreen(page, 'today', 'another-day-crowded');

  await pressControl(page, 'Maya');
  await captureCrowdedScreen(page, 'today', 'staff-actions-crowded');
});
