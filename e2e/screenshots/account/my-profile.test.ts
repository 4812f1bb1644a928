import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
} from '../../support/app';
import { signIn } from '../../support/backend';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';
import { choosePortrait, openMyProfile } from '../../support/features/staff';

test('an owner', async ({ page, backend }) => {
  await openMyProfile(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Account name')).toBeVisible();
  await captureScreen(page, 'my-profile', 'default');

  await pressControl(page, 'Delete account');
  await expect(getVisibleText(page, 'the only owner')).toBeVisible();
  await captureScreen(page, 'my-profile', 'last-owner');

  await pressControl(page, 'Keep account');
  await failRequests(page, 'POST', /photos$/);
  await choosePortrait(page);
  await expect(getVisibleText(page, 'Retry upload')).toBeVisible();
  await captureScreen(page, 'my-profile', 'upload-failed');
});

test('the staff role', async ({ page, backend }) => {
  await openMyProfile(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await expect(getVisibleText(page, 'Account name')).toBeVisible();
  await captureScreen(page, 'my-profile', 'staff-role');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'my-profile', 'offline');
  await page.context().setOffline(false);

  await pressControl(page, 'Sign out');
  await captureScreen(page, 'my-profile', 'sign-out');

  await pressControl(page, 'Stay signed in');
  await pressControl(page, 'Delete account');
  await expect(getVisibleText(page, "can't be undone")).toBeVisible();
  await captureScreen(page, 'my-profile', 'delete-account');

  await pressControl(page, 'Delete account');
  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await captureScreen(page, 'my-profile', 'account-deleted');
});

test('changing the name', async ({ page, backend }) => {
  await openMyProfile(page, await createEmptyShop(backend));
  await pressControl(page, /^Account name/);
  await captureScreen(page, 'my-profile', 'name');

  await fillField(page, 'Your name', '');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, "can't be empty")).toBeVisible();
  await captureScreen(page, 'my-profile', 'invalid');

  await fillField(page, 'Your name', 'Maya Lin');
  await failRequests(page, 'PATCH', /me$/);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'my-profile', 'save-failed');

  await stallRequests(page, 'PATCH', /me$/);
  await pressControl(page, 'Save');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'my-profile', 'saving');
});

test('no shop', async ({ page, backend }) => {
  await launchApp(page, await signIn(backend, TEST_LOGINS.newOwner));
  await pressControl(page, 'My profile');
  await expect(getVisibleText(page, 'Account name')).toBeVisible();
  await captureScreen(page, 'my-profile', 'no-shop');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /\/staff$/);
  await openMyProfile(page, await createSeededShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'my-profile', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /\/staff$/);
  await openMyProfile(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'load your profile')).toBeVisible();
  await captureScreen(page, 'my-profile', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  await account.api.updateUser({ displayName: createLongName('Maya') });
  await openMyProfile(page, account);
  await expect(getVisibleText(page, 'Account name')).toBeVisible();
  await captureCrowdedScreen(page, 'my-profile');

  await getVisibleText(page, 'Work photos').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-profile', 'crowded-rows');

  await pressControl(page, 'Delete account');
  await expect(getVisibleText(page, 'the only owner')).toBeVisible();
  await captureCrowdedScreen(page, 'my-profile', 'crowded-last-owner');
});
