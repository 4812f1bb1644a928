import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import { createEmptyShop, createSeededShop } from '../../support/shops';
import { openMyProfile } from '../../support/features/staff';

const PUSH = 'Push notifications';

function tapNotification(page, data) {
  return page.evaluate(
    (data) => globalThis.fakePush.tapNotification(data),
    data,
  );
}

test('the offer', async ({ page, backend }) => {
  const { token } = await createSeededShop(backend);
  // The user of `launchApp` has answered the offer.
  await page.addInitScript(
    (token) => localStorage.setItem('session-token', token),
    token,
  );
  await page.goto('/');
  await pressControl(page, /Juniper Studio/);
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'Never miss a customer')).toBeVisible();
  await captureScreen(page, 'shop', 'push-offer');

  await openTab(page, 'Bookings');
  await expect(page.getByTestId('booking-list')).toContainText('Never miss');
  await captureScreen(page, 'bookings', 'push-offer');
  await captureCrowdedScreen(page, 'bookings', 'push-offer-crowded');
});

test('the switches', async ({ page, backend }) => {
  const account = await createSeededShop(backend, TEST_LOGINS.staff);
  await openMyProfile(page, account);
  await pressControl(page, PUSH, 'switch');
  await expect
    .poll(async () => (await account.api.listDevices()).items)
    .toHaveLength(1);
  await getVisibleText(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-profile', 'push-on');

  await failRequests(page, 'DELETE', /devices$/);
  await pressControl(page, PUSH, 'switch');
  await expect(getVisibleText(page, "Couldn't turn off")).toBeVisible();
  await captureScreen(page, 'my-profile', 'push-save-failed');
});

test('permission denied', async ({ page, backend }) => {
  await openMyProfile(page, await createSeededShop(backend));
  await page.evaluate(() => (globalThis.fakePush.isPermitted = false));
  await pressControl(page, PUSH, 'switch');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'my-profile', 'push-permission-denied');

  await pressControl(page, 'Not now');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'my-profile', 'push-blocked');
});

test('crowded', async ({ page, backend }) => {
  await openMyProfile(page, await createSeededShop(backend));
  await captureCrowdedScreen(page, 'my-profile', 'notifications-crowded');
  // The larger text moves the section out of view, so this replaces that capture.
  await page.getByRole('switch', { name: 'Email' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-profile', 'notifications-crowded');
});

test('a tap that switches shop over a form', async ({ page, backend }) => {
  const { api, shopId } = await createSeededShop(backend);
  const [booking] = (await api.listBookings(shopId, { upcoming: true })).items;
  await openMyProfile(page, await createEmptyShop(backend, { name: 'Fern' }));
  await pressControl(page, /^Account name/);
  await fillField(page, 'Your name', 'Maya Lin');

  await tapNotification(page, {
    subject: 'booking',
    shopId,
    bookingId: booking.id,
  });
  await expect(getVisibleText(page, 'Discard your changes?')).toBeVisible();
  await captureScreen(page, 'my-profile', 'discard-for-notification');

  await pressControl(page, 'Discard and switch shop');
  await expect(
    page.getByRole('heading', { name: 'Booking', exact: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, booking.customerName)).toBeVisible();
});

test('a tap for a shop that the user left', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await tapNotification(page, {
    subject: 'booking',
    shopId: randomUUID(),
    bookingId: randomUUID(),
  });
  await expect(getVisibleText(page, "not on that shop's team")).toBeVisible();
  await captureScreen(page, 'today', 'notification-refused');
});
