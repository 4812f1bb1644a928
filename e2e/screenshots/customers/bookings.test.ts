import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
} from '../../support/app';
import { getBookingRow, openBookings } from '../../support/features/bookings';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCustomerReview,
  openReviews,
} from '../../support/features/reviews';
import {
  createCrowdedShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';

const PROFILE_PATH = /customers\/[^/]+$/;
/** What an iPhone's keyboard leaves of the screen, plus the bottom inset that it covers. */
const ABOVE_KEYBOARD_VIEWPORT = { width: 390, height: 542 };

async function captureWithText(page, text, screen, state) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, screen, state);
}

async function pickMondayTime(page) {
  await pressControl(page, /^Monday/, 'radio');
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .first()
    .click();
}

async function findBooking({ api, shopId }, customerName) {
  const query = { q: customerName, from: '2027-01-08' };
  return (await api.listBookings(shopId, query)).items[0];
}

test('suggestions', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await pressControl(page, 'New booking');
  await pickMondayTime(page);
  await pressControl(page, 'Continue');

  await fillField(page, 'Customer name', 'Nor');
  await pressControl(page, /^Choose Nora Whitfield/);
  await captureWithText(
    page,
    'Sensitive scalp',
    'new-booking',
    'customer-chosen',
  );

  await fillField(page, 'Customer name', 'Dex');
  await pressControl(page, /^Choose Dex Harlow/);
  await captureWithText(page, '3 no-shows', 'new-booking', 'customer-blocked');

  await pressControl(page, /^Remove Dex Harlow/);
  await fillField(page, 'Phone', '503 555 0104');
  await captureWithText(
    page,
    'Joanna Marsh',
    'new-booking',
    'phone-suggestions',
  );

  await fillField(page, 'Phone', '');
  await page.setViewportSize(ABOVE_KEYBOARD_VIEWPORT);
  await fillField(page, 'Customer name', 'Ma');
  await expect(
    page.getByRole('button', { name: /^Choose/ }).nth(2),
  ).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'new-booking', 'suggestions-above-keyboard');
});

test('booking again', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await getBookingRow(page, 'Ava Chen').click();
  await captureWithText(page, 'Book again', 'booking-detail', 'completed');

  await pressControl(page, 'Book again');
  await captureWithText(page, 'Afternoon', 'book-again', 'default');

  await pickMondayTime(page);
  await captureWithText(page, 'Edit details', 'book-again', 'selected');

  await failRequests(page, 'POST', /bookings$/);
  await pressControl(page, 'Save booking');
  await captureWithText(page, 'Retry', 'book-again', 'save-failed');

  await stallRequests(page, 'POST', /bookings$/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'book-again', 'saving');
});

test('editing the details of a repeated booking', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await getBookingRow(page, 'Ava Chen').click();
  await pressControl(page, 'Book again');
  await pickMondayTime(page);
  await pressControl(page, 'Edit details');
  await captureWithText(page, 'Customer name', 'book-again', 'customer');
});

test('booking again while offline', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend));
  await getBookingRow(page, 'Ava Chen').click();
  await pressControl(page, 'Book again');
  await expect(getVisibleText(page, 'Afternoon')).toBeVisible();

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline.", 'book-again', 'offline');
});

test('booking again when something is missing', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { serviceId } = await findBooking(account, 'Eli Brooks');
  await account.api.updateService(account.shopId, serviceId, { active: false });
  await openBookings(page, account);
  await getBookingRow(page, 'Ava Chen').click();
  await stallRequests(page, 'GET', PROFILE_PATH);
  await pressControl(page, 'Book again');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'book-again', 'loading');

  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await getBookingRow(page, 'Eli Brooks').click();
  await failRequests(page, 'GET', PROFILE_PATH);
  await pressControl(page, 'Book again');
  await captureWithText(page, 'Try again', 'book-again', 'load-failed');

  await page.route(PROFILE_PATH, (route) => route.continue());
  // The app repeats a failed load within a minute.
  await page.clock.fastForward('01:00');
  await captureWithText(page, 'Afternoon', 'book-again', 'service-unavailable');
});

test('what a staff member sees', async ({ page, backend }) => {
  await openBookings(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await getBookingRow(page, 'Leo Park').click();
  await captureWithText(page, 'visits with you', 'booking-detail', 'staff');
});

test('a blocked and an erased customer', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  const { customerProfileId } = await findBooking(account, 'Leo Park');
  await api.updateCustomerProfile(shopId, customerProfileId, { blocked: true });
  const erasedBooking = await findBooking(account, 'Sam Ortiz');
  await api.eraseCustomerProfile(shopId, erasedBooking.customerProfileId);
  await openBookings(page, account);
  await captureWithText(page, 'Anonymous', 'bookings', 'erased-customer');

  await getBookingRow(page, 'Anonymous').click();
  await captureWithText(
    page,
    'Details erased',
    'booking-detail',
    'erased-customer',
  );

  await pressControl(page, 'Back');
  await getBookingRow(page, 'Leo Park').click();
  await captureWithText(page, /^Blocked/, 'booking-detail', 'blocked-customer');
});

test("an erased customer's review", async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  await createCustomerReview(backend, account, {
    customerName: 'Odette Marsh',
    rating: 4,
  });
  const [customer] = (await api.listCustomerProfiles(shopId, { q: 'Odette' }))
    .items;
  await api.eraseCustomerProfile(shopId, customer.id);
  await openReviews(page, account);
  await captureWithText(page, 'Anonymous', 'reviews', 'erased-customer');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const { id, customerProfileId } = await findBooking(account, 'Alexandria');
  await api.updateCustomerProfile(shopId, customerProfileId, {
    notes: createLongName('Ask for').repeat(5),
    blocked: true,
  });
  await api.changeBookingStatus(shopId, id, {
    status: 'cancelled_by_customer',
  });
  await openBookings(page, account);
  await pressControl(page, /^Alexandria.*Cancelled/);
  await expect(getVisibleText(page, 'Team notes')).toBeVisible();
  await captureCrowdedScreen(page, 'booking-detail', 'crowded-customer');

  await pressControl(page, 'Book again');
  await pickMondayTime(page);
  await captureCrowdedScreen(page, 'book-again');

  await pressControl(page, 'Edit details');
  await fillField(page, 'Customer name', 'Alex');
  await page.getByRole('button', { name: /^Choose Alexandria/ }).waitFor();
  await captureCrowdedScreen(page, 'new-booking', 'crowded-suggestions');
});
