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
import { createCrowdedShop, createSeededShop } from '../../support/shops';

async function requestServiceDeletion(page, namePattern) {
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
  await pressControl(page, namePattern);
  await pressControl(page, 'Delete service');
  await expect(page.getByRole('dialog')).toBeVisible();
}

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
  await launchApp(page, await createSeededShop(backend));
  await requestServiceDeletion(page, /^Balayage/);
  await captureScreen(page, 'upcoming-bookings', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /bookings$/);
  await launchApp(page, await createSeededShop(backend));
  await requestServiceDeletion(page, /^Balayage/);
  await expect(
    getVisibleText(page, "Couldn't load the bookings"),
  ).toBeVisible();
  await captureScreen(page, 'upcoming-bookings', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await requestServiceDeletion(page, /^Express/);
  await expect(getVisibleText(page, 'See all')).toBeAttached();
  await captureCrowdedScreen(page, 'upcoming-bookings');
});
