import { getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import {
  createAlwaysOpenShop,
  createHourlyService,
  createPastBooking,
  openInsights,
} from '../../support/features/insights';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createLongName } from '../../support/shops';

const SCREEN = 'unmarked-bookings';
const BOOKINGS_PATH = /\/bookings$/;
const STATUS_PATH = /\/status$/;
const NOTICE = /not marked yet/;

/** Opens Insights for a shop with one ended booking for each of `customerNames`. */
async function openWithBookings(page, backend, customerNames) {
  const account = await createAlwaysOpenShop(backend);
  const serviceId = await createHourlyService(account);
  for (const [index, customerName] of customerNames.entries()) {
    await createPastBooking(account, {
      serviceId,
      customerName,
      startAt: `2027-01-0${5 + index}T10:00:00-08:00`,
    });
  }
  await openInsights(page, account);
  await expect(getVisibleText(page, NOTICE)).toBeVisible();
}

async function captureWhenVisible(page, text, state) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, SCREEN, state);
}

test('marking', async ({ page, backend }) => {
  await openWithBookings(page, backend, [
    'Nora Whitfield',
    'Leo Park',
    'Ava Chen',
  ]);
  await pressControl(page, NOTICE);
  await captureWhenVisible(page, 'Leo Park', 'default');

  await pressControl(page, 'Mark no-show: Leo Park');
  await captureWhenVisible(page, 'Mark as a no-show?', 'no-show');
  await pressControl(page, 'Close');

  await page.context().setOffline(true);
  await captureWhenVisible(page, "You're offline.", 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'POST', STATUS_PATH);
  await pressControl(page, 'Mark completed: Leo Park');
  await captureWhenVisible(page, "Couldn't update", 'save-failed');

  await stallRequests(page, 'POST', STATUS_PATH);
  await pressControl(page, 'Mark completed: Leo Park');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
});

test('empty', async ({ page, backend }) => {
  await openWithBookings(page, backend, ['Leo Park']);
  await pressControl(page, NOTICE);
  await pressControl(page, 'Mark completed: Leo Park');
  await captureWhenVisible(page, 'Nothing left to mark', 'empty');
});

test('loading', async ({ page, backend }) => {
  await openWithBookings(page, backend, ['Leo Park']);
  await stallRequests(page, 'GET', BOOKINGS_PATH);
  await pressControl(page, NOTICE);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await openWithBookings(page, backend, ['Leo Park']);
  await failRequests(page, 'GET', BOOKINGS_PATH);
  await pressControl(page, NOTICE);
  await captureWhenVisible(page, "Couldn't load these", 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openWithBookings(page, backend, [
    createLongName('Alexandria'),
    'Bo Li',
  ]);
  await pressControl(page, NOTICE);
  await expect(getVisibleText(page, 'Bo Li')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);
});
