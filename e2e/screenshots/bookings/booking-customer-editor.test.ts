import {
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createLongName, createSeededShop } from '../../support/shops';

const SCREEN = 'booking-customer-editor';
const BOOKING_PATH = /bookings\/[^/]+$/;

async function openEditor(page, account) {
  await launchApp(page, account);
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: 'Sam Ortiz' }).first().click();
  await pressControl(page, 'More actions');
  await pressMenuAction(page, 'Edit customer details');
}

test('editing a customer', async ({ page, backend }) => {
  await openEditor(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Customer name')).toBeVisible();
  await captureScreen(page, SCREEN, 'default');

  await fillField(page, 'Email', 'sam@');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Enter an email address')).toBeVisible();
  await captureScreen(page, SCREEN, 'invalid');

  await fillField(page, 'Email', 'sam@example.com');
  await pressControl(page, 'Close');
  await expect(getVisibleText(page, 'Keep editing')).toBeVisible();
  await captureScreen(page, SCREEN, 'discard');
  await pressControl(page, 'Keep editing');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'PATCH', /bookings/);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'PATCH', /bookings/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');

  await fillField(page, 'Customer name', createLongName('Alexandria'));
  await captureCrowdedScreen(page, SCREEN);
});

test('loading', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  await stallRequests(page, 'GET', BOOKING_PATH);
  await openEditor(page, account);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');

  await failRequests(page, 'GET', BOOKING_PATH);
  await openEditor(page, account);
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});
