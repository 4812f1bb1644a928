import { getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import {
  openProfile,
  pressProfileAction,
  searchCustomers,
} from '../../support/features/customer-profiles';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createSeededShop } from '../../support/shops';

const SCREEN = 'customer-profile';

test('merging', async ({ page, backend }) => {
  await openProfile(page, await createSeededShop(backend), 'Jo Marsh');
  await pressProfileAction(page, 'Merge with a duplicate');
  await expect(getVisibleText(page, 'Same phone')).toBeVisible();
  await captureScreen(page, SCREEN, 'duplicates');

  await searchCustomers(page, 'mar');
  await expect(getVisibleText(page, 'Joanna Marsh')).toBeVisible();
  await captureScreen(page, SCREEN, 'duplicates-search');

  await pressControl(page, /^Joanna Marsh/);
  await captureScreen(page, SCREEN, 'merge');

  await pressControl(page, 'Merge customers');
  await expect(getVisibleText(page, 'Customers merged')).toBeVisible();
  await captureScreen(page, SCREEN, 'merged');
});

test('blocking a customer who is booked', async ({ page, backend }) => {
  await openProfile(page, await createSeededShop(backend), 'Leo Park');
  await pressProfileAction(page, 'Erase customer');
  await expect(getVisibleText(page, 'is still booked')).toBeVisible();
  await captureScreen(page, SCREEN, 'erase-still-booked');
  await pressControl(page, 'Keep customer');

  await pressProfileAction(page, 'Block online booking');
  await captureScreen(page, SCREEN, 'block');

  await pressControl(page, 'Block customer');
  await pressControl(page, /^Blocked from booking online/);
  await expect(getVisibleText(page, 'Customer blocked')).toBeHidden();
  await captureScreen(page, SCREEN, 'unblock');
});

test('erasing a customer who has no duplicate', async ({ page, backend }) => {
  await openProfile(page, await createSeededShop(backend), 'Dex Harlow');
  await pressProfileAction(page, 'Merge with a duplicate');
  await expect(getVisibleText(page, 'No likely duplicates')).toBeVisible();
  await captureScreen(page, SCREEN, 'duplicates-empty');
  await pressControl(page, 'Close');

  await pressProfileAction(page, 'Erase customer');
  await expect(getVisibleText(page, 'What stays')).toBeVisible();
  await captureScreen(page, SCREEN, 'erase');

  await failRequests(page, 'DELETE', /\/customers\//);
  await pressControl(page, 'Erase for good');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'DELETE', /\/customers\//);
  await pressControl(page, 'Erase for good');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'saving');
  await captureCrowdedScreen(page, SCREEN, 'crowded-erase');
});
