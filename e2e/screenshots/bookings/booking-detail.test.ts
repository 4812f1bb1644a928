import {
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { getBookingRow, openBookings } from '../../support/features/bookings';
import {
  captureActionMenu,
  captureCrowdedScreen,
  captureScreen,
} from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createCrowdedShop, createSeededShop } from '../../support/shops';

const BOOKING_PATH = /bookings\/[^/]+$/;

async function openBooking(page, namePrefix) {
  await getBookingRow(page, namePrefix).click();
  await expect(getVisibleText(page, 'History')).toBeVisible();
}

test('cancelling a confirmed booking', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await openBooking(page, 'Nora Whitfield');
  await captureScreen(page, 'booking-detail', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'booking-detail', 'offline');

  await page.context().setOffline(false);
  await pressControl(page, 'More actions');
  await pressMenuAction(page, 'Cancel booking');
  await pressControl(page, 'The shop', 'radio');
  await pressControl(page, 'Staff unavailable', 'radio');
  await captureScreen(page, 'booking-detail', 'cancel');

  await pressControl(page, 'Cancel booking');
  await expect(getVisibleText(page, 'Why the shop cancelled')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'cancelled');
});

test('declining a request', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await openBooking(page, 'Leo Park');
  await captureScreen(page, 'booking-detail', 'pending');

  await pressControl(page, 'Decline Leo Park');
  await captureScreen(page, 'booking-detail', 'decline');

  await failRequests(page, 'POST', /status$/);
  await pressControl(page, 'Fully booked', 'radio');
  await pressControl(page, 'Decline request');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'save-failed');

  await stallRequests(page, 'POST', /status$/);
  await pressControl(page, 'Decline request');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'saving');
});

test('a booking that has started', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await openBooking(page, 'Omar Haddad');
  await captureScreen(page, 'booking-detail', 'started');

  await pressControl(page, 'Mark no-show');
  await captureScreen(page, 'booking-detail', 'no-show');
});

test('a rescheduled and a shop-entered booking', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await openBooking(page, 'Ben Adler');
  await captureScreen(page, 'booking-detail', 'rescheduled');

  await pressControl(page, 'Back');
  await openBooking(page, 'Jo Marsh');
  await captureActionMenu(page, 'booking-detail', 'menu', 'More actions');
});

test('without data', async ({ page, backend }) => {
  // Only a conflict after the cached days is listed without its history.
  const account = await createSeededShop(backend);
  await account.api.createDayOff(account.shopId, {
    startDate: '2027-01-16',
    endDate: '2027-01-16',
    label: '',
  });
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Hours/);
  await pressControl(page, /needs? a new time/);
  await stallRequests(page, 'GET', BOOKING_PATH);
  const rows = page
    .getByTestId('booking-list')
    .getByRole('button', { name: /Confirmed/ });
  await rows.first().click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'loading');

  await pressControl(page, 'Back');
  await failRequests(page, 'GET', BOOKING_PATH);
  await rows.nth(1).click();
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'load-failed');

  await page.route(BOOKING_PATH, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await pressControl(page, 'Try again');
  await expect(getVisibleText(page, 'Booking not found')).toBeVisible();
  await captureScreen(page, 'booking-detail', 'not-found');
});

test('crowded', async ({ page, backend }) => {
  await openBookings(page, await createCrowdedShop(backend));
  await openBooking(page, 'Alexandria');
  await captureCrowdedScreen(page, 'booking-detail');

  await getVisibleText(page, 'Booked by').scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, 'booking-detail', 'crowded-history');

  await pressControl(page, 'More actions');
  await pressMenuAction(page, 'Cancel booking');
  await pressControl(page, 'The shop', 'radio');
  await captureCrowdedScreen(page, 'booking-detail', 'crowded-cancel');
});
