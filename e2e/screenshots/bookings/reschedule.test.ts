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

const SCREEN = 'reschedule';

async function openReschedule(page, customerName) {
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: customerName }).first().click();
  await pressControl(page, 'Reschedule');
}

async function pickMondayTime(page) {
  await pressControl(page, /^Monday/, 'radio');
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .first()
    .click();
}

test('moving a booking', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openReschedule(page, 'Grace Bell');
  await expect(getVisibleText(page, 'Current')).toBeVisible();
  await captureScreen(page, SCREEN, 'default');

  await pressControl(page, 'Next week');
  await pickMondayTime(page);
  await captureScreen(page, SCREEN, 'selected');

  await pressControl(page, 'Close');
  await expect(getVisibleText(page, 'Keep editing')).toBeVisible();
  await captureScreen(page, SCREEN, 'discard');
  await pressControl(page, 'Keep editing');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'POST', /reschedule$/);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'POST', /reschedule$/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
});

test('after changes by someone else', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  const {
    items: [booking],
  } = await api.listBookings(shopId, {
    q: 'Nora Whitfield',
    from: '2027-01-08',
  });
  await api.updateService(shopId, booking.serviceId, { active: false });
  await launchApp(page, account);
  await openReschedule(page, 'Nora Whitfield');
  await expect(getVisibleText(page, 'Afternoon')).toBeVisible();
  await captureScreen(page, SCREEN, 'service-unavailable');

  await pickMondayTime(page);
  await api.changeBookingStatus(shopId, booking.id, {
    status: 'cancelled_by_customer',
  });
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, "can't be moved")).toBeVisible();
  await captureScreen(page, SCREEN, 'cancelled');
});

test('loading', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  await stallRequests(page, 'GET', /booking-settings$/);
  await launchApp(page, account);
  await openReschedule(page, 'Grace Bell');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');

  await failRequests(page, 'GET', /booking-settings$/);
  await launchApp(page, account);
  await openReschedule(page, 'Grace Bell');
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await openReschedule(page, 'Alexandria');
  await expect(getVisibleText(page, 'Current')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);

  await getVisibleText(page, 'Current').scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, SCREEN, 'crowded-times');
});
