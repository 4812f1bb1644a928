import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { getVisibleText, launchApp, pressControl } from '../../support/app';
import { getBookingRow, openBookings } from '../../support/features/bookings';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
} from '../../support/shops';

/** The list mounts more rows as it scrolls, so its end keeps moving. */
async function scrollToListEnd(page, lastElement) {
  await expect(async () => {
    await page.getByTestId('booking-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(lastElement).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

test('answering a request', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await expect(getBookingRow(page, 'Ava Chen')).toBeVisible();
  await captureScreen(page, 'bookings', 'default');

  await getBookingRow(page, 'Leo Park').scrollIntoViewIfNeeded();
  await captureScreen(page, 'bookings', 'scrolled');

  await failRequests(page, 'POST', /status$/);
  await pressControl(page, 'Confirm Leo Park');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'bookings', 'save-failed');

  await stallRequests(page, 'POST', /status$/);
  await pressControl(page, 'Confirm Leo Park');
  await expect(page.getByLabel('Confirm Leo Park')).toBeDisabled();
  await captureScreen(page, 'bookings', 'saving');
});

test('filtering', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await pressControl(page, 'From today');
  await captureScreen(page, 'bookings', 'date-filter');

  await pressControl(page, 'Choose dates…', 'radio');
  await pressControl(page, 'Tuesday, Jan 5');
  await pressControl(page, 'Thursday, Jan 14');
  await captureScreen(page, 'bookings', 'date-range');

  await pressControl(page, /^Show Jan 5/);
  await pressControl(page, 'Status');
  await pressControl(page, 'Pending', 'checkbox');
  await pressControl(page, 'No-show', 'checkbox');
  await captureScreen(page, 'bookings', 'status-filter');

  await pressControl(page, 'Show bookings');
  await pressControl(page, 'Staff');
  await captureScreen(page, 'bookings', 'staff-filter');

  await pressControl(page, /^Theo/, 'radio');
  await expect(getBookingRow(page, 'Leo Park')).toBeVisible();
  await captureScreen(page, 'bookings', 'filtered');
});

test('searching', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await pressControl(page, 'Search');
  await page.getByRole('searchbox').fill('Nora W');
  await expect(getVisibleText(page, /^1 booking$/)).toBeVisible();
  await captureScreen(page, 'bookings', 'search');

  await page.getByRole('searchbox').fill('Norx');
  await expect(getVisibleText(page, 'No bookings found')).toBeVisible();
  await captureScreen(page, 'bookings', 'no-results');
});

test('requests', async ({ page, backend }) => {
  await page.clock.setSystemTime('2027-01-08T11:40:00-08:00');
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, /Requests$/);
  await expect(getVisibleText(page, 'Overdue')).toBeVisible();
  await expect(getBookingRow(page, 'Clara Voss')).toBeVisible();
  await captureScreen(page, 'bookings', 'requests');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'bookings', 'offline');

  await page.context().setOffline(false);
  await captureCrowdedScreen(page, 'bookings', 'crowded-requests');
});

test('the next page', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await expect(getBookingRow(page, 'Ava Chen')).toBeVisible();
  await failRequests(page, 'GET', /bookings$/);
  await scrollToListEnd(page, page.getByRole('button', { name: 'Try again' }));
  await captureScreen(page, 'bookings', 'page-failed');

  await stallRequests(page, 'GET', /bookings$/);
  await pressControl(page, 'Try again');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'bookings', 'page-loading');
});

test.describe('on a phone in another timezone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('as a staff member', async ({ page, backend }) => {
    await openBookings(
      page,
      await createSeededShop(backend, TEST_LOGINS.staff),
    );
    await expect(getVisibleText(page, /^Confirm$/)).toBeVisible();
    await captureScreen(page, 'bookings', 'staff-role');
  });
});

test('empty', async ({ page, backend }) => {
  await openBookings(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();
  await captureScreen(page, 'bookings', 'empty');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /bookings$/);
  await openBookings(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'bookings', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /bookings$/);
  await openBookings(page, await createEmptyShop(backend));
  await expect(
    getVisibleText(page, "Couldn't load your bookings"),
  ).toBeVisible();
  await captureScreen(page, 'bookings', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openBookings(page, await createCrowdedShop(backend));
  await expect(getVisibleText(page, '8 bookings')).toBeVisible();
  await captureCrowdedScreen(page, 'bookings');

  await pressControl(page, 'Staff');
  await captureCrowdedScreen(page, 'bookings', 'crowded-staff-filter');
});
