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
import { createEmptyShop } from '../../support/shops';

async function openJoinShop(page, { token }) {
  await launchApp(page, { token });
  await pressControl(page, /^Enter invite code/);
}

test('entering a code', async ({ page, backend }) => {
  await openJoinShop(page, await signIn(backend, TEST_LOGINS.newOwner));
  await expect(getVisibleText(page, 'Join shop')).toBeVisible();
  await captureScreen(page, 'join-shop', 'default');

  await fillField(page, 'Your name', 'Alex Rivera');
  await fillField(page, 'Invite code', 'K7QM 4XPD');
  await failRequests(page, 'POST', /redeem/);
  await pressControl(page, 'Join shop');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'join-shop', 'save-failed');

  await stallRequests(page, 'POST', /redeem/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'join-shop', 'saving');
});

test('an unknown code, then offline', async ({ page, backend }) => {
  await openJoinShop(page, await createEmptyShop(backend));
  await fillField(page, 'Invite code', 'K7QM 4XPD');
  await pressControl(page, 'Join shop');
  await expect(getVisibleText(page, "That code isn't right")).toBeVisible();
  await captureScreen(page, 'join-shop', 'invalid');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'join-shop', 'offline');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /^\/me$/);
  await openJoinShop(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'join-shop', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /^\/me$/);
  await openJoinShop(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'join-shop', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openJoinShop(page, await signIn(backend, TEST_LOGINS.newOwner));
  await fillField(page, 'Invite code', 'K7QM 4XPD');
  await captureCrowdedScreen(page, 'join-shop');
});
