import {
  closeSetupChecklist,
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
  createSeededShop,
  createUnbookedShop,
} from '../../support/shops';

async function requestServiceDeletion(page, namePattern) {
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
  await pressControl(page, namePattern);
  await pressControl(page, 'Delete service');
  await expect(page.getByRole('dialog')).toBeVisible();
}

async function openOwnBookings(page) {
  await openTab(page, 'Shop');
  await pressControl(page, /^Staff/);
  await pressControl(page, /^Maya/);
  await pressControl(page, 'Upcoming bookings');
}

test('empty', async ({ page, backend }) => {
  await launchApp(page, await createUnbookedShop(backend));
  await openOwnBookings(page);
  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'empty');
});

test('default', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await requestServiceDeletion(page, /^Balayage/);
  await expect(getVisibleText(page, 'See all')).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'sheet');

  await pressControl(page, /^See all/);
  await expect(getVisibleText(page, 'Upcoming bookings')).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'offline');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /bookings$/);
  const account = await createUnbookedShop(backend);
  await launchApp(page, account);
  await requestServiceDeletion(page, /^Balayage/);
  await captureScreen(page, 'upcoming-bookings', 'sheet-loading');

  await launchApp(page, account);
  await openOwnBookings(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /bookings$/);
  const account = await createUnbookedShop(backend);
  await launchApp(page, account);
  await requestServiceDeletion(page, /^Balayage/);
  await expect(
    getVisibleText(page, "Couldn't load the bookings"),
  ).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'sheet-load-failed');

  await launchApp(page, account);
  await openOwnBookings(page);
  await expect(
    getVisibleText(page, "Couldn't load these bookings"),
  ).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await requestServiceDeletion(page, /^Express/);
  await expect(getVisibleText(page, 'See all')).toBeAttached();
  await captureCrowdedScreen(page, 'upcoming-bookings', 'sheet-crowded');

  await pressControl(page, /^See all/);
  await expect(page.getByTestId('booking-list')).toBeVisible();
  await captureCrowdedScreen(page, 'upcoming-bookings');
});
