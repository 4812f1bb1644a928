import { TEST_LOGINS } from '@dayline/dev/test-logins';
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
  createEmptyShop,
  createSeededShop,
} from '../../support/shops';

test('a full day', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await expect(getVisibleText(page, /^Next · in/)).toBeVisible();
  await captureScreen(page, 'today', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'today', 'offline');

  await page.context().setOffline(false);
  await captureCrowdedScreen(page, 'today', 'large-text');
});

test('refresh failed', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await expect(getVisibleText(page, /^Next · in/)).toBeVisible();
  await failRequests(page, 'GET', /bookings$/);
  await page.clock.setSystemTime('2027-01-08T10:50:00-08:00');
  await openTab(page, 'Shop');
  await openTab(page, 'Today');
  await expect(getVisibleText(page, "Couldn't refresh.")).toBeVisible();
  await captureScreen(page, 'today', 'refresh-failed');
});

test('scrolled to the last column', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'Hide summary');
  await page
    .getByRole('button', { name: /with Priya/ })
    .last()
    .scrollIntoViewIfNeeded();
  await expect(
    page.getByRole('button', { name: 'Priya', exact: true }),
  ).toBeInViewport();
  await captureScreen(page, 'today', 'summary-hidden');
});

test('overlapping bookings and a day off', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  const today = '2027-01-08';
  const { items } = await api.listBookings(shopId, { from: today, to: today });
  const noShow = items.find(({ status }) => status === 'no_show');
  await api.createBooking(shopId, {
    serviceId: noShow.serviceId,
    staffId: noShow.staffId,
    startAt: noShow.startAt,
    customerName: 'Max Reed',
    overrideWindow: true,
  });
  await api.createDayOff(shopId, {
    staffId: items.find(({ staffName }) => staffName === 'Maya').staffId,
    startDate: today,
    endDate: today,
    label: '',
  });
  await launchApp(page, account);
  await expect(getVisibleText(page, 'Max Reed')).toBeVisible();
  await captureScreen(page, 'today', 'overlaps');
});

test('as a staff member', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await expect(
    page.getByRole('button', { name: 'Theo', exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'today', 'staff-role');
});

test('after closing', async ({ page, backend }) => {
  await page.clock.setSystemTime('2027-01-08T21:20:00-08:00');
  await launchApp(page, await createSeededShop(backend));
  await expect(getVisibleText(page, /^5\sPM$/)).toBeInViewport();
  await captureScreen(page, 'today', 'after-closing');
});

test('closed all day', async ({ page, backend }) => {
  await page.clock.setSystemTime('2027-01-31T10:42:00-08:00');
  const account = await createSeededShop(backend);
  await account.api.createDayOff(account.shopId, {
    startDate: '2027-01-31',
    endDate: '2027-02-01',
    label: 'Repainting',
  });
  await launchApp(page, account);
  await expect(getVisibleText(page, 'Closed today')).toBeVisible();
  await captureScreen(page, 'today', 'closed');
});

test('no bookings', async ({ page, backend }) => {
  await page.clock.setSystemTime('2027-02-05T10:42:00-08:00');
  await launchApp(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Nothing booked')).toBeVisible();
  await captureScreen(page, 'today', 'empty');
});

test('a draft shop in another timezone', async ({ page, backend }) => {
  await launchApp(
    page,
    await createEmptyShop(backend, { timezone: 'America/Denver' }),
  );
  await closeSetupChecklist(page);
  await expect(getVisibleText(page, 'Finish setup')).toBeVisible();
  await captureScreen(page, 'today', 'draft');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /bookings$/);
  await launchApp(page, await createEmptyShop(backend));
  await closeSetupChecklist(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'today', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /bookings$/);
  await launchApp(page, await createEmptyShop(backend));
  await closeSetupChecklist(page);
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'today', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  const block = page.getByRole('button', { name: /with Maya, 11:05/ });
  await block.scrollIntoViewIfNeeded();
  await captureScreen(page, 'today', 'short-bookings');
  await captureCrowdedScreen(page, 'today');
});
