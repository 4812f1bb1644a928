import {
  fillField,
  getVisibleText,
  launchAppOnTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { navigateToProfile } from '../../support/features/customer-profiles';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createEmptyShop, createLongName } from '../../support/shops';

const SCREEN = 'customer-editor';
const CUSTOMER_PATHS = /\/customers/;
const NORA = {
  name: 'Nora Whitfield',
  phone: '202 555 0143',
  email: 'nora@mail.example',
  notes: 'Sensitive scalp. Patch test done in November.',
};

async function openCustomers(page, backend) {
  const account = await createEmptyShop(backend);
  await account.api.createCustomerProfile(account.shopId, NORA);
  await launchAppOnTab(page, account, 'Customers');
}

test('a new customer', async ({ page, backend }) => {
  await openCustomers(page, backend);
  await pressControl(page, 'New customer');
  await captureScreen(page, SCREEN, 'new');

  await fillField(page, 'Email', 'nora@');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Enter an email address')).toBeVisible();
  await captureScreen(page, SCREEN, 'invalid');

  await fillField(page, 'Name', 'Nora W.');
  await fillField(page, 'Email', NORA.email);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Another customer')).toBeVisible();
  await captureScreen(page, SCREEN, 'email-taken');

  await pressControl(page, 'Close');
  await captureScreen(page, SCREEN, 'discard');
});

test('editing a customer', async ({ page, backend }) => {
  await openCustomers(page, backend);
  await navigateToProfile(page, NORA.name);
  await pressControl(page, 'Edit');
  await captureScreen(page, SCREEN, 'default');

  await fillField(page, 'Name', 'Nora Whitford');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
  await page.context().setOffline(false);

  await failRequests(page, 'PATCH', CUSTOMER_PATHS);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'PATCH', CUSTOMER_PATHS);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');

  await fillField(page, 'Name', createLongName('Alexandria'));
  await captureCrowdedScreen(page, SCREEN);
});
